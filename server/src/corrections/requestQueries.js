import { sql } from '../db/sql.js';
import { toRecord } from './queries.js';

const REQUESTS = `SELECT correctionRequests.*, person.name, reviewer.name AS reviewerName
  FROM correctionRequests JOIN users person ON person.id = userId
  LEFT JOIN users reviewer ON reviewer.id = reviewerId`;

export const insertRequest = (db, request) =>
  sql(
    db,
    `INSERT INTO correctionRequests
       (id, userId, eventId, type, at, date, oldType, oldAt, reason, clientId, createdAt)
     VALUES (@id, @userId, @eventId, @type, @at, @date,
       @oldType, @oldAt, @reason, @clientId, @createdAt)`,
  ).run(request);

export const closeRequest = (db, decision) =>
  sql(
    db,
    `UPDATE correctionRequests SET status = @status, reviewerId = @reviewerId,
       reviewNote = @reviewNote WHERE id = @id`,
  ).run(decision);

export const findRequest = (db, id) =>
  toRecord(sql(db, `${REQUESTS} WHERE correctionRequests.id = ?`).get(id));

export const findRequestByClientId = (db, userId, clientId) =>
  toRecord(sql(db, `${REQUESTS} WHERE userId = ? AND clientId = ?`).get(userId, clientId));

export const requestsOn = (db, userId, date) =>
  sql(db, `${REQUESTS} WHERE userId = ? AND date = ? ORDER BY seq`).all(userId, date).map(toRecord);

export const datesAskedAbout = (db, userId, from) =>
  sql(
    db,
    "SELECT DISTINCT date FROM correctionRequests WHERE userId = ? AND date >= ? AND status = 'pending'",
  )
    .pluck()
    .all(userId, from);

/** Gives rows, which still have the `seq` to page by. */
export const requestsBefore = (db, { userIds, status, seq, count }) =>
  sql(
    db,
    `${REQUESTS} WHERE status = ? AND userId IN (SELECT value FROM json_each(?)) AND seq < ?
     ORDER BY seq DESC LIMIT ?`,
  ).all(status, JSON.stringify(userIds), seq, count);

export const countPending = (db, userIds) =>
  sql(
    db,
    `SELECT count(*) FROM correctionRequests
     WHERE status = 'pending' AND userId IN (SELECT value FROM json_each(?))`,
  )
    .pluck()
    .get(JSON.stringify(userIds));
