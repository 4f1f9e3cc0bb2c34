import { groupRows } from '../db/groupRows.js';
import { sql } from '../db/sql.js';

// Joining from the list spares SQLite the index that it would first build for `IN`.
const ofListed = (table, column = 'userId') =>
  `json_each(?) listed CROSS JOIN ${table} ON ${table}.${column} = listed.value`;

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
  const inactive = byPerson(`SELECT inactivePeriods.* FROM ${ofListed('inactivePeriods')}`);
  const locked = byPerson(`SELECT userId, month, since FROM ${ofListed('lockedExpectations')}`);
  const teams = byPerson(
    `SELECT userId, fromDate, teamId AS value FROM ${ofListed('teamHistory')} ORDER BY fromDate`,
  );
  return sql(
    db,
    `SELECT users.id, teamId, joinedAt, ${EXPECTED_SINCE} FROM ${ofListed('users', 'id')}`,
  )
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
