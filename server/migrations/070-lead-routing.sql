CREATE TABLE leadForms (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  orgId TEXT NOT NULL REFERENCES organisations (id),
  key TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  teamId TEXT REFERENCES teams (id),
  active INTEGER NOT NULL,
  enquiryCount INTEGER NOT NULL DEFAULT 0,
  clientId TEXT,
  UNIQUE (orgId, clientId)
) STRICT;

-- The queue for routed leads. Getting one replaces a person's row, which puts them at the back.
CREATE TABLE leadTurns (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  userId TEXT NOT NULL UNIQUE REFERENCES users (id)
) STRICT;
