CREATE TABLE workplaces (
  id TEXT PRIMARY KEY,
  orgId TEXT NOT NULL REFERENCES organisations (id),
  name TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  radius INTEGER NOT NULL,
  clientId TEXT,
  UNIQUE (orgId, clientId)
) STRICT;

-- An event keeps the name of its nearest workplace, so that moving one rewrites no history.
ALTER TABLE clockEvents ADD COLUMN accuracy REAL;
ALTER TABLE clockEvents ADD COLUMN workplace TEXT;
ALTER TABLE clockEvents ADD COLUMN metresAway INTEGER;
