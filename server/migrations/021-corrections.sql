-- What each corrected event was, who changed it and why. The `old` columns are empty for an added event.
CREATE TABLE clockCorrections (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  userId TEXT NOT NULL REFERENCES users (id),
  eventId TEXT NOT NULL REFERENCES clockEvents (id),
  action TEXT NOT NULL CHECK (action IN ('add', 'change', 'confirm', 'void')),
  type TEXT NOT NULL,
  at INTEGER NOT NULL,
  date TEXT NOT NULL,
  oldType TEXT,
  oldAt INTEGER,
  oldDate TEXT,
  reason TEXT NOT NULL,
  actorId TEXT NOT NULL REFERENCES users (id),
  clientId TEXT,
  createdAt INTEGER NOT NULL,
  UNIQUE (actorId, clientId)
) STRICT;
CREATE INDEX clockCorrectionsByUser ON clockCorrections (userId);

-- What pairing left unresolved, rewritten with each event so that the Admin's list reads no
-- history. An open session is here from its start, and shows from `dueAt`, the end of its day.
CREATE TABLE unresolvedEvents (
  userId TEXT NOT NULL,
  date TEXT NOT NULL,
  eventId TEXT NOT NULL,
  cause TEXT NOT NULL,
  dueAt INTEGER NOT NULL,
  PRIMARY KEY (userId, date, eventId)
) STRICT, WITHOUT ROWID;
