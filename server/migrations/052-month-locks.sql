-- A month is locked for as long as it has a row here. The audit log keeps the history.
CREATE TABLE monthLocks (
  orgId TEXT NOT NULL REFERENCES organisations (id),
  month TEXT NOT NULL,
  lockedBy TEXT NOT NULL REFERENCES users (id),
  lockedAt INTEGER NOT NULL,
  clientId TEXT,
  PRIMARY KEY (orgId, month)
) STRICT, WITHOUT ROWID;
