import { groupRows } from '../db/groupRows.js';
import { sql } from '../db/sql.js';

/** A timeline of a schedule's hours. */
export const versionsOf = (db, scheduleId) =>
  sql(
    db,
    `SELECT fromDate, workdays, start, end, turnover, breakMin, breakAfterHours
     FROM scheduleVersions WHERE scheduleId = ? ORDER BY fromDate`,
  )
    .all(scheduleId)
    .map(({ fromDate, ...hours }) => ({
      fromDate,
      value: { ...hours, workdays: JSON.parse(hours.workdays) },
    }));

export function storeVersion(db, scheduleId, fromDate, hours) {
  sql(db, 'DELETE FROM scheduleVersions WHERE scheduleId = ? AND fromDate >= ?').run(
    scheduleId,
    fromDate,
  );
  sql(
    db,
    `INSERT INTO scheduleVersions VALUES
       (@scheduleId, @fromDate, @workdays, @start, @end, @turnover, @breakMin, @breakAfterHours)`,
  ).run({ ...hours, scheduleId, fromDate, workdays: JSON.stringify(hours.workdays) });
}

const SCHEDULES = 'SELECT id, orgId, name FROM schedules WHERE orgId = ?';

const withHours = (db, row) => row && { ...row, ...versionsOf(db, row.id).at(-1).value };

export const schedulesOf = (db, orgId) =>
  sql(db, `${SCHEDULES} AND NOT deleted ORDER BY name COLLATE NOCASE, id`)
    .all(orgId)
    .map((row) => withHours(db, row));

export const findSchedule = (db, orgId, id) =>
  withHours(db, sql(db, `${SCHEDULES} AND id = ? AND NOT deleted`).get(orgId, id));

export const findScheduleByClientId = (db, orgId, clientId) =>
  withHours(db, sql(db, `${SCHEDULES} AND clientId = ?`).get(orgId, clientId));

export const scheduleName = (db, id) =>
  sql(db, 'SELECT name FROM schedules WHERE id = ?').pluck().get(id);

export const insertSchedule = (db, schedule) =>
  sql(
    db,
    'INSERT INTO schedules (id, orgId, name, clientId) VALUES (@id, @orgId, @name, @clientId)',
  ).run(schedule);

export const renameSchedule = (db, id, name) =>
  sql(db, 'UPDATE schedules SET name = ? WHERE id = ?').run(name, id);

/** Nobody holds it from `fromDate` on. Earlier days keep it. */
export function retireSchedule(db, scheduleId, fromDate) {
  const change = { scheduleId, fromDate };
  sql(db, 'UPDATE schedules SET deleted = 1 WHERE id = ?').run(scheduleId);
  sql(
    db,
    `INSERT OR IGNORE INTO scheduleAssignments
     SELECT holderId, @fromDate, NULL FROM scheduleAssignments held
     WHERE scheduleId = @scheduleId AND fromDate = (SELECT max(fromDate) FROM scheduleAssignments
       WHERE holderId = held.holderId AND fromDate < @fromDate)`,
  ).run(change);
  sql(
    db,
    `UPDATE scheduleAssignments SET scheduleId = NULL
     WHERE scheduleId = @scheduleId AND fromDate >= @fromDate`,
  ).run(change);
}

/** A timeline of schedule ids for each holder that has ever had one. */
export const assignmentsOf = (db, holderIds) =>
  groupRows(
    sql(
      db,
      `SELECT holderId, fromDate, scheduleId AS value FROM scheduleAssignments
       WHERE holderId IN (SELECT value FROM json_each(?)) ORDER BY holderId, fromDate`,
    ).all(JSON.stringify(holderIds)),
    'holderId',
  );

export function storeAssignment(db, holderId, fromDate, scheduleId) {
  sql(db, 'DELETE FROM scheduleAssignments WHERE holderId = ? AND fromDate >= ?').run(
    holderId,
    fromDate,
  );
  sql(db, 'INSERT INTO scheduleAssignments VALUES (?, ?, ?)').run(holderId, fromDate, scheduleId);
}

/** Who holds a schedule on a date, or is to later: the organisation, then teams, then people. */
export const holdersOf = (db, scheduleId, date) =>
  sql(
    db,
    `SELECT users.id AS userId, teams.id AS teamId, min(fromDate) AS effectiveFrom,
       coalesce(users.name, teams.name, organisations.name) AS name
     FROM scheduleAssignments held
       LEFT JOIN users ON users.id = holderId AND users.active
       LEFT JOIN teams ON teams.id = holderId
       LEFT JOIN organisations ON organisations.id = holderId
     WHERE scheduleId = @scheduleId AND coalesce(users.id, teams.id, organisations.id) IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM scheduleAssignments
         WHERE holderId = held.holderId AND fromDate > held.fromDate AND fromDate <= @date)
     GROUP BY holderId
     ORDER BY organisations.id IS NULL, teams.id IS NULL, 4 COLLATE NOCASE`,
  ).all({ scheduleId, date });
