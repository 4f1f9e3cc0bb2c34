CREATE TABLE leaveRequests (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  orgId TEXT NOT NULL REFERENCES organisations (id),
  userId TEXT NOT NULL REFERENCES users (id),
  clientId TEXT,
  type TEXT NOT NULL CHECK (type IN ('annual', 'sick', 'unpaid')),
  start TEXT NOT NULL,
  end TEXT NOT NULL,
  halfDay INTEGER NOT NULL,
  reason TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
  reviewerId TEXT REFERENCES users (id),
  reviewNote TEXT,
  -- The Supervisors whom an Admin's request had gone to when it was closed, as a JSON list.
  guestReviewerIds TEXT,
  createdAt INTEGER NOT NULL,
  closedAt INTEGER,
  UNIQUE (userId, clientId)
) STRICT;
CREATE INDEX leaveRequestsByUser ON leaveRequests (userId, start);
CREATE INDEX leaveRequestsByOrganisation ON leaveRequests (orgId, start);
CREATE INDEX pendingLeaveRequests ON leaveRequests (orgId, start) WHERE status = 'pending';
CREATE INDEX guestLeaveRequests ON leaveRequests (orgId, guestReviewerIds, id)
  WHERE guestReviewerIds IS NOT NULL;

CREATE TABLE leaveRevocations (
  id TEXT PRIMARY KEY,
  requestId TEXT NOT NULL REFERENCES leaveRequests (id),
  clientId TEXT,
  actorId TEXT NOT NULL REFERENCES users (id),
  start TEXT NOT NULL,
  end TEXT NOT NULL,
  reason TEXT NOT NULL,
  at INTEGER NOT NULL,
  UNIQUE (requestId, clientId)
) STRICT;

-- Every date of a request, days off too. The working calendar says which are charged, when read.
CREATE TABLE leaveDates (
  userId TEXT NOT NULL REFERENCES users (id),
  date TEXT NOT NULL,
  requestSeq INTEGER NOT NULL REFERENCES leaveRequests (seq),
  revoked INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (userId, date, requestSeq)
) STRICT, WITHOUT ROWID;

CREATE VIEW bookedLeave AS
  SELECT leaveDates.userId, date, id AS requestId, type, status, iif(halfDay, 0.5, 1) AS portion
  FROM leaveDates JOIN leaveRequests ON seq = requestSeq
  WHERE NOT revoked AND status IN ('pending', 'approved');

-- What an organisation's allowance was, up to and including a year, before it was changed.
CREATE TABLE earlierAllowances (
  orgId TEXT NOT NULL REFERENCES organisations (id),
  throughYear INTEGER NOT NULL,
  days REAL NOT NULL,
  PRIMARY KEY (orgId, throughYear)
) STRICT, WITHOUT ROWID;
