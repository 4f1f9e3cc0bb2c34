import { sql } from '../db/sql.js';

/** A notice with a `groupKey` replaces the person's earlier one of that group. Gives the row's id. */
export const storeNotification = (db, id, userId, notice) =>
  sql(
    db,
    `INSERT INTO notifications (id, userId, kind, refId, textKey, params, groupKey, at)
     VALUES (?, ?, @kind, @refId, @textKey, @params, @groupKey, @at)
     ON CONFLICT (groupKey, userId) WHERE groupKey IS NOT NULL
     DO UPDATE SET refId = @refId, textKey = @textKey, params = @params, at = @at, read = 0
     RETURNING id`,
  )
    .pluck()
    .get(id, userId, notice);

export const activeRecipients = (db, userIds) =>
  sql(
    db,
    'SELECT id, language FROM users WHERE active AND id IN (SELECT value FROM json_each(?))',
  ).all(JSON.stringify(userIds));

export const notificationsBefore = (db, { userId, unread }, [at, seq], count) =>
  sql(
    db,
    `SELECT * FROM notifications WHERE userId = ? AND (at, seq) < (?, ?)
       ${unread ? 'AND read = 0' : ''}
     ORDER BY at DESC, seq DESC LIMIT ?`,
  ).all(userId, at, seq, count);

export const countUnread = (db, userId) =>
  sql(db, 'SELECT count(*) FROM notifications WHERE userId = ? AND read = 0').pluck().get(userId);

export const setRead = (db, userId, id, read) =>
  sql(db, 'UPDATE notifications SET read = ? WHERE id = ? AND userId = ? RETURNING *').get(
    Number(read),
    id,
    userId,
  );

export const setAllRead = (db, userId) =>
  sql(db, 'UPDATE notifications SET read = 1 WHERE userId = ? AND read = 0').run(userId);

export const removeNotificationGroup = (db, groupKey) =>
  sql(db, 'DELETE FROM notifications WHERE groupKey = ?').run(groupKey);

export const setGroupRead = (db, groupKey) =>
  sql(db, 'UPDATE notifications SET read = 1 WHERE groupKey = ?').run(groupKey);
