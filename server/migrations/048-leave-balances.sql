-- A row holds from its year until the next one. Null `days` follows the organisation's allowance.
CREATE TABLE personalAllowances (
  userId TEXT NOT NULL REFERENCES users (id),
  fromYear INTEGER NOT NULL,
  days REAL,
  PRIMARY KEY (userId, fromYear)
) STRICT, WITHOUT ROWID;

CREATE TABLE leavePolicies (
  orgId TEXT NOT NULL REFERENCES organisations (id),
  fromYear INTEGER NOT NULL,
  carryOverCap REAL NOT NULL,
  prorateFirstYear INTEGER NOT NULL,
  PRIMARY KEY (orgId, fromYear)
) STRICT, WITHOUT ROWID;

CREATE TABLE leaveAdjustments (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  userId TEXT NOT NULL REFERENCES users (id),
  clientId TEXT,
  year INTEGER NOT NULL,
  days REAL NOT NULL,
  reason TEXT NOT NULL,
  actorId TEXT NOT NULL REFERENCES users (id),
  at INTEGER NOT NULL,
  UNIQUE (userId, clientId)
) STRICT;
