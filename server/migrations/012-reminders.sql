CREATE TABLE reminders (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  leadId TEXT NOT NULL REFERENCES leads (id),
  -- Who is reminded. It changes when the lead is handed over; `createdBy` does not.
  userId TEXT NOT NULL REFERENCES users (id),
  dueAt INTEGER NOT NULL,
  note TEXT NOT NULL DEFAULT '',
  done INTEGER NOT NULL DEFAULT 0,
  doneAt INTEGER,
  handedOverAt INTEGER,
  createdBy TEXT REFERENCES users (id),
  clientId TEXT
) STRICT;
CREATE INDEX remindersByLead ON reminders (leadId, done, dueAt);
CREATE INDEX remindersByUser ON reminders (userId, done, dueAt);
CREATE UNIQUE INDEX remindersByClientId ON reminders (createdBy, clientId) WHERE clientId IS NOT NULL;
