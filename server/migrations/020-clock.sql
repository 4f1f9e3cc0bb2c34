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
  -- Why it was set aside on arrival. Causes that depend on its neighbours are worked out on reading.
  held TEXT,
  confirmed INTEGER NOT NULL DEFAULT 0,
  voided INTEGER NOT NULL DEFAULT 0,
  UNIQUE (userId, clientId)
) STRICT;
CREATE INDEX clockEventsByTime ON clockEvents (userId, at, type, held, confirmed) WHERE voided = 0;
