import { sql } from '../db/sql.js';

export const insertEvent = (db, event) =>
  sql(
    db,
    `INSERT INTO clockEvents (id, userId, type, at, clientId, source, receivedAt)
     VALUES (@id, @userId, @type, @at, @clientId, @source, @receivedAt) RETURNING *`,
  ).get(event);

export const findEventByClientId = (db, userId, clientId) =>
  sql(db, 'SELECT * FROM clockEvents WHERE userId = ? AND clientId = ?').get(userId, clientId);

export const eventsBetween = (db, userId, from, until) =>
  sql(
    db,
    'SELECT * FROM clockEvents WHERE userId = ? AND at >= ? AND at < ? AND voided = 0 ORDER BY at',
  ).all(userId, from, until);
