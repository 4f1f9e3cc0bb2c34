CREATE TABLE correctionRequests (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  userId TEXT NOT NULL REFERENCES users (id),
  eventId TEXT REFERENCES clockEvents (id),
  type TEXT NOT NULL,
  at INTEGER NOT NULL,
  date TEXT NOT NULL,
  oldType TEXT,
  oldAt INTEGER,
  reason TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'pending',
  reviewerId TEXT REFERENCES users (id),
  reviewNote TEXT,
  clientId TEXT,
  createdAt INTEGER NOT NULL,
  UNIQUE (userId, clientId)
) STRICT;
CREATE INDEX correctionRequestsByStatus ON correctionRequests (status, userId);
