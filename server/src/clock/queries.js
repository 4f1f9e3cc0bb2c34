import { sql } from '../db/sql.js';

const UNLESS_GIVEN = {
  lat: null,
  lng: null,
  accuracy: null,
  workplace: null,
  metresAway: null,
  held: null,
};

export const insertEvent = (db, event) =>
  sql(
    db,
    `INSERT INTO clockEvents
       (id, userId, type, at, clientId, source, receivedAt,
        lat, lng, accuracy, workplace, metresAway, held)
     VALUES (@id, @userId, @type, @at, @clientId, @source, @receivedAt,
        @lat, @lng, @accuracy, @workplace, @metresAway, @held)`,
  ).run({ ...UNLESS_GIVEN, ...event });

export const updateEvent = (db, event) =>
  sql(
    db,
    `UPDATE clockEvents SET type = @type, at = @at, held = @held, confirmed = @confirmed,
       voided = @voided WHERE id = @id`,
  ).run(event);

export const findEvent = (db, id) => sql(db, 'SELECT * FROM clockEvents WHERE id = ?').get(id);

export const findEventByClientId = (db, userId, clientId) =>
  sql(db, 'SELECT * FROM clockEvents WHERE userId = ? AND clientId = ?').get(userId, clientId);

export const eventsBetween = (db, userId, from, until) =>
  sql(
    db,
    'SELECT * FROM clockEvents WHERE userId = ? AND at >= ? AND at < ? AND voided = 0 ORDER BY at',
  ).all(userId, from, until);

/** Only what pairing reads, since it runs with every tap. */
export const eventsToPair = (db, userId, from, until) =>
  sql(
    db,
    `SELECT id, type, at, held, confirmed FROM clockEvents
     WHERE userId = ? AND at >= ? AND at < ? AND voided = 0 ORDER BY at`,
  ).all(userId, from, until);

/** A person's active `supervisorId` and whether a date `hasLeave`: one read, as every tap makes it. */
export const factsForNotice = (db, { id, teamId }, date) =>
  sql(
    db,
    `SELECT
       (SELECT users.id FROM teams JOIN users ON users.id = teams.supervisorId
        WHERE teams.id = ? AND active AND role <> 'employee') AS supervisorId,
       EXISTS (SELECT 1 FROM bookedLeave
               WHERE userId = ? AND date = ? AND status = 'approved') AS hasLeave`,
  ).get(teamId, id, date);

export const eventsBefore = (db, { userId, since, position: [at, id], count }) =>
  sql(
    db,
    `SELECT * FROM clockEvents WHERE userId = ? AND at >= ? AND (at, id) < (?, ?) AND voided = 0
     ORDER BY at DESC, id DESC LIMIT ?`,
  ).all(userId, since, at, id, count);
