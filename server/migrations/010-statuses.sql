CREATE TABLE statuses (
  id TEXT PRIMARY KEY,
  orgId TEXT NOT NULL REFERENCES organisations (id),
  name TEXT NOT NULL,
  "order" INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('open', 'won', 'lost')),
  color TEXT NOT NULL,
  clientId TEXT
) STRICT;
CREATE INDEX statusesByOrganisation ON statuses (orgId, "order");
