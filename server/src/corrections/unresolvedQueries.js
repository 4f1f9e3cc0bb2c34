import { sql } from '../db/sql.js';

// A day whose person has asked for a correction is listed as that request, until it is decided.
// Someone deactivated can no longer clock out, so their open session is due at once.
const DUE = `users JOIN unresolvedEvents ON userId = users.id WHERE orgId = @orgId AND (dueAt <= @now OR NOT active)
  AND NOT EXISTS (
    SELECT 1 FROM correctionRequests asked
    WHERE status = 'pending' AND asked.userId = users.id AND asked.date = unresolvedEvents.date)`;

export const clearUnresolved = (db, userId, from, to) =>
  sql(db, 'DELETE FROM unresolvedEvents WHERE userId = ? AND date BETWEEN ? AND ?').run(
    userId,
    from,
    to,
  );

export const insertUnresolved = (db, item) =>
  sql(db, 'INSERT INTO unresolvedEvents VALUES (@userId, @date, @eventId, @cause, @dueAt)').run(
    item,
  );

export const unresolvedBefore = (db, { orgId, now, position: [date, eventId], count }) =>
  sql(
    db,
    `SELECT eventId, userId, name, date, cause FROM ${DUE} AND (date, eventId) < (@date, @eventId)
     ORDER BY date DESC, eventId DESC LIMIT @count`,
  ).all({ orgId, now, date, eventId, count });

export const countUnresolved = (db, orgId, now) =>
  sql(db, `SELECT count(*) FROM ${DUE}`).pluck().get({ orgId, now });
