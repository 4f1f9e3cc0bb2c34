CREATE TABLE announcements (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  orgId TEXT NOT NULL REFERENCES organisations (id),
  title TEXT NOT NULL,
  body TEXT NOT NULL,
  -- Null means everyone. It outlives its team, so that a team's news never becomes public.
  teamId TEXT,
  authorId TEXT NOT NULL REFERENCES users (id),
  clientId TEXT,
  at INTEGER NOT NULL
) STRICT;
CREATE INDEX announcementsByOrganisation ON announcements (orgId);
CREATE UNIQUE INDEX announcementsByClientId ON announcements (authorId, clientId) WHERE clientId IS NOT NULL;
