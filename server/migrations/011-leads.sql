CREATE TABLE leads (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  orgId TEXT NOT NULL REFERENCES organisations (id),
  deleted INTEGER NOT NULL DEFAULT 0,
  statusId TEXT NOT NULL REFERENCES statuses (id),
  ownerId TEXT NOT NULL REFERENCES users (id),
  source TEXT NOT NULL,
  -- Whole thousandths, so that sums are exact.
  valueMilli INTEGER,
  createdAt INTEGER NOT NULL,
  -- Every timeline entry moves it.
  updatedAt INTEGER NOT NULL,
  -- When it last became won or lost.
  closedAt INTEGER,
  lostReason TEXT COLLATE NOCASE,
  firstContactAt INTEGER,
  -- These four are worked out from the name, company, phone and email.
  searchText TEXT NOT NULL,
  nameKey TEXT NOT NULL,
  phoneKey TEXT,
  emailKey TEXT,
  name TEXT NOT NULL,
  company TEXT,
  phone TEXT,
  email TEXT,
  createdBy TEXT REFERENCES users (id),
  clientId TEXT,
  importId TEXT,
  notes TEXT NOT NULL
) STRICT;

-- One for each way that leads/filters.js starts a list. The owner's holds every filter's column,
-- so a team's leads are sifted without reading their rows.
CREATE INDEX leadsByOwner ON leads
  (ownerId, seq, statusId, source, createdAt, closedAt, lostReason, valueMilli, searchText)
  WHERE deleted = 0;
CREATE INDEX leadsByOrganisation ON leads (orgId) WHERE deleted = 0;
CREATE INDEX leadsByStatus ON leads (statusId, deleted, seq, source);
CREATE INDEX leadsBySource ON leads (orgId, source) WHERE deleted = 0;
CREATE INDEX leadsByLostReason ON leads (orgId, lostReason)
  WHERE deleted = 0 AND lostReason IS NOT NULL;
CREATE INDEX leadsByCreatedAt ON leads (orgId, createdAt, seq, statusId, source) WHERE deleted = 0;
CREATE INDEX leadsByClosedAt ON leads (orgId, closedAt, seq, statusId, source)
  WHERE deleted = 0 AND closedAt IS NOT NULL;

CREATE UNIQUE INDEX leadsByClientId ON leads (createdBy, clientId) WHERE clientId IS NOT NULL;
CREATE INDEX leadsByPhone ON leads (phoneKey, nameKey) WHERE deleted = 0 AND phoneKey IS NOT NULL;
CREATE INDEX leadsByEmail ON leads (emailKey, nameKey) WHERE deleted = 0 AND emailKey IS NOT NULL;
CREATE INDEX leadsWithoutContact ON leads (searchText)
  WHERE deleted = 0 AND phoneKey IS NULL AND emailKey IS NULL;

-- Narrows a search to a few candidates. Its rowid is the lead's `seq`.
CREATE VIRTUAL TABLE leadSearch USING fts5 (
  text,
  tokenize = 'trigram case_sensitive 1',
  detail = none,
  content = '',
  contentless_delete = 1
);
-- Merging its parts half as eagerly speeds up an import, and a search barely notices.
INSERT INTO leadSearch (leadSearch, rank) VALUES ('automerge', 8);
-- Reading newest first decodes a whole page for each term, so pages are kept small.
INSERT INTO leadSearch (leadSearch, rank) VALUES ('pgsz', 990);

CREATE TABLE leadActivities (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL DEFAULT (lower(hex(randomblob(16)))),
  leadId TEXT NOT NULL REFERENCES leads (id),
  -- Null for what no signed-in person did.
  userId TEXT REFERENCES users (id),
  type TEXT NOT NULL,
  -- Null for a plain note, whose words are the `text` in its params.
  textKey TEXT,
  params TEXT NOT NULL,
  at INTEGER NOT NULL
) STRICT;
CREATE INDEX leadActivitiesByLead ON leadActivities (leadId, at);

-- A receipt for each write that had a `clientId`. Its `answer` holds only ids or a count.
CREATE TABLE leadWrites (
  userId TEXT NOT NULL REFERENCES users (id),
  clientId TEXT NOT NULL,
  action TEXT NOT NULL,
  answer TEXT NOT NULL,
  PRIMARY KEY (userId, clientId, action)
) STRICT;
