import { groupRows } from '../db/groupRows.js';
import { sql } from '../db/sql.js';

const LISTED = 'IN (SELECT value FROM json_each(?))';

/** Since when a row of `users` is expected to clock in, or null. */
const EXPECTED_SINCE = `iif(expectedToClockIn,
  coalesce((SELECT since FROM expectationStarts WHERE userId = users.id), joinedAt), NULL)`;

/** Deactivated people too, since the days that they worked still count. */
export const everyoneIn = (db, orgId) =>
  sql(db, 'SELECT id FROM users WHERE orgId = ?').pluck().all(orgId);

/** All that makes one person's calendar differ from another's. */
export function calendarPeople(db, userIds) {
  const ids = JSON.stringify(userIds);
  const byPerson = (query) => groupRows(sql(db, query).all(ids), 'userId');
  const inactive = byPerson(`SELECT * FROM inactivePeriods WHERE userId ${LISTED}`);
  const locked = byPerson(
    `SELECT userId, month, since FROM lockedExpectations WHERE userId ${LISTED}`,
  );
  const teams = byPerson(
    `SELECT userId, fromDate, teamId AS value FROM teamHistory WHERE userId ${LISTED}
     ORDER BY userId, fromDate`,
  );
  return sql(db, `SELECT id, teamId, joinedAt, ${EXPECTED_SINCE} FROM users WHERE id ${LISTED}`)
    .raw()
    .all(ids)
    .map(([id, teamId, joinedAt, expectedSince]) => ({
      id,
      joinedAt,
      expectedSince,
      teams: teams.get(id) ?? [{ fromDate: '', value: teamId }],
      inactivePeriods: inactive.get(id) ?? [],
      lockedExpectations: locked.get(id) ?? [],
    }));
}

/**
 * A person's events with only what pairing needs. Crossing from SQLite costs far more for each row
 * than for each byte, so they come as one list in which a plain event is its time, less than zero
 * for an "out".
 */
export function bareEventsBetween(db, userId, from, until) {
  const packed = sql(
    db,
    `SELECT json_group_array(iif(held IS NULL AND NOT confirmed, iif(type = 'in', at, -at),
       json_object('type', type, 'at', at, 'held', held, 'confirmed', confirmed)))
     FROM clockEvents INDEXED BY clockEventsByTime
     WHERE userId = ? AND at >= ? AND at < ? AND voided = 0`,
  )
    .pluck()
    .get(userId, from, until);
  return JSON.parse(packed).map((event) =>
    typeof event === 'number'
      ? { type: event < 0 ? 'out' : 'in', at: Math.abs(event), held: null, confirmed: 0 }
      : event,
  );
}

export function storeTeamChange(db, change) {
  sql(db, "INSERT OR IGNORE INTO teamHistory VALUES (@userId, '', @earlierTeamId)").run(change);
  sql(db, 'DELETE FROM teamHistory WHERE userId = @userId AND fromDate >= @fromDate').run(change);
  sql(db, 'INSERT INTO teamHistory VALUES (@userId, @fromDate, @teamId)').run(change);
}

/** Each month that is locked now keeps what is expected of the person now. */
export const pinExpectation = (db, userId) =>
  sql(
    db,
    `INSERT OR IGNORE INTO lockedExpectations
     SELECT users.id, orgId, month, ${EXPECTED_SINCE} FROM users JOIN monthLocks USING (orgId)
     WHERE users.id = ?`,
  ).run(userId);

export const storeExcusal = (db, userId, at) =>
  sql(
    db,
    `INSERT OR REPLACE INTO expectationStarts
     SELECT id, ${EXPECTED_SINCE}, ? FROM users WHERE id = ?`,
  ).run(at, userId);

export const restartExpectation = (db, userId, { since, ifExcusedBefore }) =>
  sql(db, 'UPDATE expectationStarts SET since = ? WHERE userId = ? AND excusedAt < ?').run(
    since,
    userId,
    ifExcusedBefore,
  );
