import { toIso } from '@punchline/rules/time';
import { sql } from '../db/sql.js';

const CORRECTIONS = `SELECT clockCorrections.*, users.name AS actorName
  FROM clockCorrections JOIN users ON users.id = actorId`;

/** A correction or a request for one, with its instants as text. */
export function toRecord(row) {
  if (!row) return undefined;
  const { seq, at, oldAt, createdAt, ...rest } = row;
  return { ...rest, at: toIso(at), oldAt: toIso(oldAt), createdAt: toIso(createdAt) };
}

export const insertCorrection = (db, correction) =>
  sql(
    db,
    `INSERT INTO clockCorrections (id, userId, eventId, action, type, at, date,
       oldType, oldAt, oldDate, reason, actorId, clientId, createdAt)
     VALUES (@id, @userId, @eventId, @action, @type, @at, @date,
       @oldType, @oldAt, @oldDate, @reason, @actorId, @clientId, @createdAt)`,
  ).run(correction);

export const findCorrection = (db, id) =>
  toRecord(sql(db, `${CORRECTIONS} WHERE clockCorrections.id = ?`).get(id));

export const findCorrectionByClientId = (db, actorId, clientId) =>
  toRecord(sql(db, `${CORRECTIONS} WHERE actorId = ? AND clientId = ?`).get(actorId, clientId));

export const correctionsOn = (db, userId, date) =>
  sql(db, `${CORRECTIONS} WHERE userId = ? AND ? IN (date, oldDate) ORDER BY seq`)
    .all(userId, date)
    .map(toRecord);
