ALTER TABLE accounts ADD COLUMN clientId TEXT;

CREATE UNIQUE INDEX usersByStaffNumber ON users (orgId, staffNumber COLLATE NOCASE)
  WHERE staffNumber IS NOT NULL;

-- A deleted team keeps its row, so that its announcements never become everyone's.
ALTER TABLE teams ADD COLUMN deleted INTEGER NOT NULL DEFAULT 0;
ALTER TABLE teams ADD COLUMN clientId TEXT;
CREATE UNIQUE INDEX teamsByClientId ON teams (orgId, clientId) WHERE clientId IS NOT NULL;

ALTER TABLE invites ADD COLUMN mailedTo TEXT;
ALTER TABLE invites ADD COLUMN clientId TEXT;
CREATE UNIQUE INDEX invitesByClientId ON invites (orgId, clientId) WHERE clientId IS NOT NULL;

CREATE TABLE accountCodes (
  accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  purpose TEXT NOT NULL CHECK (purpose IN ('reset', 'verify')),
  codeHash TEXT NOT NULL,
  triesLeft INTEGER NOT NULL,
  expiresAt INTEGER NOT NULL,
  PRIMARY KEY (accountId, purpose)
) STRICT, WITHOUT ROWID;

-- Holds what was asked for, never the text: a mail and its code are made as it goes out.
CREATE TABLE mailQueue (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  kind TEXT NOT NULL,
  recipient TEXT NOT NULL,
  params TEXT NOT NULL,
  queuedAt INTEGER NOT NULL,
  UNIQUE (recipient, kind, params)
) STRICT;

CREATE TABLE checklists (
  orgId TEXT PRIMARY KEY REFERENCES organisations (id),
  checkedHours INTEGER NOT NULL,
  dismissed INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
