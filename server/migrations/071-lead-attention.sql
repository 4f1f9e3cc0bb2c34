CREATE TABLE attentionSettings (
  orgId TEXT PRIMARY KEY REFERENCES organisations (id),
  quietDays INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

-- Kept on the lead, so that every reason for attention is read from one index.
ALTER TABLE leads ADD COLUMN nextReminderAt INTEGER;

UPDATE leads
  SET nextReminderAt = (SELECT min(dueAt) FROM reminders WHERE leadId = leads.id AND done = 0)
  WHERE id IN (SELECT leadId FROM reminders WHERE done = 0);

CREATE TRIGGER followNewReminder AFTER INSERT ON reminders WHEN NOT new.done BEGIN
  UPDATE leads SET nextReminderAt = min(new.dueAt, ifnull(nextReminderAt, new.dueAt))
    WHERE id = new.leadId;
END;

CREATE TRIGGER followChangedReminder AFTER UPDATE OF leadId, dueAt, done ON reminders BEGIN
  UPDATE leads
    SET nextReminderAt = (SELECT min(dueAt) FROM reminders WHERE leadId = leads.id AND done = 0)
    WHERE id IN (old.leadId, new.leadId);
END;

CREATE TRIGGER followDeletedReminder AFTER DELETE ON reminders BEGIN
  UPDATE leads
    SET nextReminderAt = (SELECT min(dueAt) FROM reminders WHERE leadId = leads.id AND done = 0)
    WHERE id = old.leadId;
END;

CREATE INDEX leadsByAttention
  ON leads (ownerId, statusId, nextReminderAt, firstContactAt, updatedAt, importId)
  WHERE deleted = 0;
