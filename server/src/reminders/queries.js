import { sql } from '../db/sql.js';

const REMINDERS = `
  SELECT reminders.*, leads.name AS leadName, users.name AS userName
  FROM reminders
  CROSS JOIN leads ON leads.id = reminders.leadId
  CROSS JOIN users ON users.id = reminders.userId`;

const OPEN_AFTER_POSITION = `done = 0 AND (dueAt, reminders.seq) > (?, ?)
  ORDER BY dueAt, reminders.seq LIMIT ?`;

export const findReminder = (db, id) => sql(db, `${REMINDERS} WHERE reminders.id = ?`).get(id);

export const findReminderByClientId = (db, createdBy, clientId) =>
  sql(db, `${REMINDERS} WHERE reminders.createdBy = ? AND reminders.clientId = ?`).get(
    createdBy,
    clientId,
  );

/** `ownerIds` keeps to the leads of those people. Null allows any. */
export const openRemindersOf = (db, { userId, ownerIds }, position, count) =>
  sql(
    db,
    `${REMINDERS}
     WHERE userId = @userId
       AND (@owners = 'null' OR ownerId IN (SELECT value FROM json_each(@owners)))
       AND ${OPEN_AFTER_POSITION}`,
  ).all({ userId, owners: JSON.stringify(ownerIds) }, ...position, count);

export const openRemindersOn = (db, leadId, position, count) =>
  sql(db, `${REMINDERS} WHERE leadId = ? AND ${OPEN_AFTER_POSITION}`).all(
    leadId,
    ...position,
    count,
  );

/** A person's open reminders due from `from` until `until`, with the `ownerId` of each lead. */
export const openRemindersDue = (db, userId, from, until) =>
  sql(
    db,
    `SELECT reminders.*, leads.name AS leadName, ownerId
     FROM reminders CROSS JOIN leads ON leads.id = leadId
     WHERE userId = ? AND done = 0 AND dueAt >= ? AND dueAt < ? ORDER BY dueAt, reminders.seq`,
  ).all(userId, from, until);

export const insertReminder = (db, reminder) =>
  sql(
    db,
    `INSERT INTO reminders (id, leadId, userId, dueAt, note, createdBy, clientId)
     VALUES (@id, @leadId, @userId, @dueAt, @note, @userId, @clientId)`,
  ).run(reminder);

export const updateReminder = (db, { id, dueAt, note, doneAt }) =>
  sql(
    db,
    `UPDATE reminders SET dueAt = @dueAt, note = @note, doneAt = @doneAt, done = @doneAt IS NOT NULL
     WHERE id = @id`,
  ).run({ id, dueAt, note, doneAt });

export const deleteReminder = (db, id) => sql(db, 'DELETE FROM reminders WHERE id = ?').run(id);
