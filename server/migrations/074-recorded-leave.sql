-- Set when the reviewer entered the leave, and its person never asked for it in the app.
ALTER TABLE leaveRequests ADD COLUMN recorded INTEGER NOT NULL DEFAULT 0;
