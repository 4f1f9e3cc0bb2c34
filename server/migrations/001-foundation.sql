-- Instants are milliseconds since 1970, and days are 'YYYY-MM-DD'.
-- `seq` gives lists a stable order to page by.

CREATE TABLE organisations (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  timeZone TEXT NOT NULL,
  workStart TEXT NOT NULL,
  lateGraceMin INTEGER NOT NULL,
  annualLeaveDays REAL NOT NULL,
  currency TEXT NOT NULL,
  country TEXT NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE teams (
  id TEXT PRIMARY KEY,
  orgId TEXT NOT NULL REFERENCES organisations (id),
  name TEXT NOT NULL,
  supervisorId TEXT REFERENCES users (id)
) STRICT;
CREATE INDEX teamsByOrganisation ON teams (orgId);
CREATE INDEX teamsBySupervisor ON teams (supervisorId);

-- A sign-in stands apart from the person, whose records outlive it.
CREATE TABLE accounts (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  passwordHash TEXT NOT NULL,
  verifiedAt INTEGER
) STRICT;

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  orgId TEXT NOT NULL REFERENCES organisations (id),
  authId TEXT UNIQUE REFERENCES accounts (id) ON DELETE SET NULL,
  name TEXT NOT NULL,
  role TEXT NOT NULL CHECK (role IN ('admin', 'supervisor', 'employee')),
  teamId TEXT REFERENCES teams (id),
  active INTEGER NOT NULL DEFAULT 1,
  staffNumber TEXT,
  expectedToClockIn INTEGER NOT NULL DEFAULT 1,
  language TEXT NOT NULL,
  joinedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX usersByRole ON users (orgId, role);
CREATE INDEX usersByTeam ON users (teamId);

-- The times a person was deactivated. `untilAt` is null while they still are.
CREATE TABLE inactivePeriods (
  userId TEXT NOT NULL REFERENCES users (id),
  fromAt INTEGER NOT NULL,
  untilAt INTEGER
) STRICT;
CREATE INDEX inactivePeriodsByUser ON inactivePeriods (userId);

CREATE TABLE sessions (
  tokenHash TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  lastUsedAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sessionsByUser ON sessions (userId);

CREATE TABLE invites (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  orgId TEXT NOT NULL REFERENCES organisations (id),
  code TEXT NOT NULL UNIQUE,
  role TEXT NOT NULL,
  teamId TEXT REFERENCES teams (id) ON DELETE SET NULL,
  createdBy TEXT NOT NULL REFERENCES users (id),
  expiresAt INTEGER NOT NULL,
  usedBy TEXT REFERENCES users (id)
) STRICT;
CREATE INDEX invitesByOrganisation ON invites (orgId);

CREATE TABLE notifications (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  userId TEXT NOT NULL REFERENCES users (id),
  kind TEXT NOT NULL,
  refId TEXT NOT NULL,
  textKey TEXT NOT NULL,
  params TEXT NOT NULL,
  groupKey TEXT,
  read INTEGER NOT NULL DEFAULT 0,
  at INTEGER NOT NULL
) STRICT;
CREATE INDEX notificationsByUser ON notifications (userId, at);
CREATE INDEX unreadNotifications ON notifications (userId) WHERE read = 0;
CREATE UNIQUE INDEX notificationsByGroup ON notifications (groupKey, userId) WHERE groupKey IS NOT NULL;

CREATE TABLE auditEntries (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  orgId TEXT NOT NULL REFERENCES organisations (id),
  actorId TEXT NOT NULL REFERENCES users (id),
  area TEXT NOT NULL,
  userId TEXT REFERENCES users (id),
  textKey TEXT NOT NULL,
  params TEXT NOT NULL,
  reason TEXT,
  at INTEGER NOT NULL
) STRICT;
CREATE INDEX auditEntriesByOrganisation ON auditEntries (orgId);
