-- What becomes of the follow-ups due in the leave: the requester's wish, then what was approved.
ALTER TABLE leaveRequests ADD COLUMN handover TEXT NOT NULL DEFAULT 'keep'
  CHECK (handover IN ('keep', 'postpone', 'colleague'));
