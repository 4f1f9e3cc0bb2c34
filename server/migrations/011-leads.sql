CREATE TABLE leads (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  orgId TEXT NOT NULL REFERENCES organisations (id),
  name TEXT NOT NULL,
  company TEXT,
  phone TEXT,
  email TEXT,
  source TEXT NOT NULL,
  -- Whole thousandths, so that sums are exact.
  valueMilli INTEGER,
  statusId TEXT NOT NULL REFERENCES statuses (id),
  ownerId TEXT NOT NULL REFERENCES users (id),
  notes TEXT NOT NULL,
  -- When it last became won or lost.
  closedAt INTEGER,
  lostReason TEXT,
  firstContactAt INTEGER,
  createdBy TEXT REFERENCES users (id),
  clientId TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX leadsByOrganisation ON leads (orgId) WHERE deleted = 0;
CREATE INDEX leadsByOwner ON leads (ownerId) WHERE deleted = 0;
CREATE UNIQUE INDEX leadsByClientId ON leads (createdBy, clientId) WHERE clientId IS NOT NULL;
