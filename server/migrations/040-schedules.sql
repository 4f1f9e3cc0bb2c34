ALTER TABLE organisations ADD COLUMN supervisorsApproveCorrections INTEGER NOT NULL DEFAULT 0;
ALTER TABLE organisations ADD COLUMN dailyOvertimeHours REAL;
ALTER TABLE organisations ADD COLUMN weeklyOvertimeHours REAL;
ALTER TABLE organisations ADD COLUMN weekStartsOn INTEGER NOT NULL DEFAULT 1;

-- A deleted schedule stays, for the days that were worked on it.
CREATE TABLE schedules (
  id TEXT PRIMARY KEY,
  orgId TEXT NOT NULL REFERENCES organisations (id),
  name TEXT NOT NULL,
  clientId TEXT,
  deleted INTEGER NOT NULL DEFAULT 0,
  UNIQUE (orgId, clientId)
) STRICT;

-- In the next three tables a row holds from its date until the next row's. '' is the first date.
CREATE TABLE scheduleVersions (
  scheduleId TEXT NOT NULL REFERENCES schedules (id),
  fromDate TEXT NOT NULL,
  workdays TEXT NOT NULL,
  start TEXT NOT NULL,
  end TEXT NOT NULL,
  turnover TEXT,
  breakMin INTEGER NOT NULL,
  breakAfterHours REAL NOT NULL,
  PRIMARY KEY (scheduleId, fromDate)
) STRICT, WITHOUT ROWID;

-- The holder is a person, a team or the organisation. With no schedule it follows the next of these.
CREATE TABLE scheduleAssignments (
  holderId TEXT NOT NULL,
  fromDate TEXT NOT NULL,
  scheduleId TEXT REFERENCES schedules (id),
  PRIMARY KEY (holderId, fromDate)
) STRICT, WITHOUT ROWID;
CREATE INDEX scheduleAssignmentsBySchedule ON scheduleAssignments (scheduleId);

-- Someone who has never changed teams has no rows.
CREATE TABLE teamHistory (
  userId TEXT NOT NULL REFERENCES users (id),
  fromDate TEXT NOT NULL,
  teamId TEXT,
  PRIMARY KEY (userId, fromDate)
) STRICT, WITHOUT ROWID;

CREATE TABLE holidays (
  id TEXT PRIMARY KEY,
  orgId TEXT NOT NULL REFERENCES organisations (id),
  date TEXT NOT NULL,
  name TEXT NOT NULL,
  clientId TEXT,
  UNIQUE (orgId, date),
  UNIQUE (orgId, clientId)
) STRICT;

-- Since when a person was expected to clock in (null: not at all) as a locked month knows it.
CREATE TABLE lockedExpectations (
  userId TEXT NOT NULL REFERENCES users (id),
  orgId TEXT NOT NULL,
  month TEXT NOT NULL,
  since INTEGER,
  PRIMARY KEY (userId, month),
  FOREIGN KEY (orgId, month) REFERENCES monthLocks (orgId, month) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
