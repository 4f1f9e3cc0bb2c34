import assert from 'node:assert/strict';
import test from 'node:test';
import { grantLeave } from '@punchline/dev/testing/leave.js';
import { HOUR } from '@punchline/rules/time';
import Database from 'better-sqlite3';
import { attendanceOf } from '../../src/calendar/attendance.js';
import { loadCalendar } from '../../src/calendar/calendar.js';
import { migrate, migrations } from '../../src/db/migrate.js';
import { calendarCompany } from './support.js';

const SCHEDULES_VERSION = 40;

/** A database from before schedules, with every row and column of `source` that it has room for. */
function olderCopyOf(source) {
  const older = new Database(':memory:');
  migrate(
    older,
    migrations.filter(({ version }) => version < SCHEDULES_VERSION),
  );
  older.pragma('foreign_keys = OFF');
  const tables = older
    .pragma('main.table_list')
    .filter(({ type, name }) => type === 'table' && !name.startsWith('sqlite_'));
  for (const { name } of tables) {
    const columns = older.pragma(`table_info(${name})`).map((column) => `"${column.name}"`);
    const insert = older.prepare(
      `INSERT INTO ${name} (${columns}) VALUES (${columns.map(() => '?')})`,
    );
    for (const row of source.prepare(`SELECT ${columns} FROM ${name}`).raw().all()) insert.run(row);
  }
  older.pragma('foreign_keys = ON');
  return older;
}

test('a database from before schedules opens with the same figures', async (t) => {
  const { db, admin, employee, clock, work, days } = await calendarCompany(t);
  await grantLeave(admin, employee, '2027-03-04');
  await work(employee, '2027-03-01T09:15Z', '2027-03-01T19:00Z', '2027-03-02T09:15Z');
  await admin.patch('/organisation', { lateGraceMin: 20 });
  await work(employee, '2027-03-06T11:00Z', '2027-03-06T13:00Z');

  const upgraded = olderCopyOf(db);
  assert.deepEqual(upgraded.pragma('table_info(schedules)'), []);
  migrate(upgraded);

  const range = { userId: employee.id, from: '2027-03-01', to: '2027-03-06', now: clock() };
  const week = attendanceOf(upgraded, loadCalendar(upgraded, admin.user.orgId, clock()), range);
  assert.deepEqual(week, days(employee, range.from, range.to));
  assert.deepEqual(
    week.map((day) => [day.status, day.workedMs / HOUR, day.overtimeMs, day.missingClockOut]),
    [
      ['late', 9.75, 0, false],
      ['present', 0, 0, true],
      ['absent', 0, 0, false],
      ['leave', 0, 0, false],
      ['absent', 0, 0, false],
      ['present', 2, 0, false],
    ],
  );
});
