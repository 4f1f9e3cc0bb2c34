CREATE TABLE clockEvents (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  type TEXT NOT NULL CHECK (type IN ('in', 'out')),
  at INTEGER NOT NULL,
  lat REAL,
  lng REAL,
  clientId TEXT NOT NULL,
  source TEXT NOT NULL,
  receivedAt INTEGER NOT NULL,
  review TEXT,
  UNIQUE (userId, clientId)
) STRICT;
CREATE INDEX clockEventsByTime ON clockEvents (userId, at, type);
