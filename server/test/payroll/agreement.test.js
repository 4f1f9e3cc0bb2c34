import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createRandom } from '@punchline/dev/testing/random.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { csvRows, toRecords, workbookRows } from '@punchline/dev/testing/timesheets.js';
import { DAY, HOUR, MINUTE, datesIn, monthRange, toIso } from '@punchline/rules/time';

const RUNS = [
  { seed: 11, month: '2027-03', timeZone: 'Europe/London' },
  { seed: 22, month: '2027-11', timeZone: 'America/New_York' },
  { seed: 33, month: '2028-02', timeZone: 'Asia/Kathmandu' },
  { seed: 44, month: '2027-12', timeZone: 'Pacific/Auckland' },
];
const SCHEDULES = [
  { name: 'Shop', workdays: [2, 3, 4, 5, 6], start: '10:00', end: '18:00', breakMin: 30 },
  { name: 'Nights', workdays: [1, 3, 5, 6, 7], start: '22:00', end: '06:00' },
];

const EXACT_COLUMNS = {
  'Days worked': (figures) => figures.present,
  'Late days': (figures) => figures.late,
  Absences: (figures) => figures.absent,
  'Annual leave': (figures) => figures.leaveByType.annual,
  'Sick leave': (figures) => figures.leaveByType.sick,
  'Unpaid leave': (figures) => figures.leaveByType.unpaid,
  Holidays: (figures) => figures.holidays,
  Seconds: (figures) => figures.seconds,
  'Overtime seconds': (figures) => figures.overtimeSeconds,
  'Unresolved days': (figures) => figures.unresolved,
};

const sumOf = (values) => values.reduce((sum, value) => sum + Math.round(value * 1000), 0) / 1000;
const withoutPerson = ({ userId, name, staffNumber, ...figures }) => figures;

async function tapAtRandom({ clock }, person, random, dates) {
  let type = 'in';
  const end = Date.parse(dates.at(-1)) + 2 * DAY;
  for (let at = Date.parse(dates[0]) - DAY; at < end;) {
    clock.set(at);
    const tap = { type, at: toIso(at), source: 'queued', clientId: randomUUID() };
    if (random.chance(0.93)) await person.post('/clock-events', tap);
    at += random.between(10 * MINUTE, (type === 'in' ? 11 : 30) * HOUR);
    type = type === 'in' ? 'out' : 'in';
  }
}

async function takeLeaveAtRandom({ admin }, person, random, dates) {
  for (const type of ['annual', 'sick', 'unpaid']) {
    const first = random.between(0, dates.length - 3);
    const halfDay = random.chance(0.5);
    const request = { type, halfDay, start: dates[first], end: dates[first + (halfDay ? 0 : 2)] };
    const { status, body } = await person.send('POST', '/leave-requests', request);
    if (status === 201) await admin.post(`/leave-requests/${body.id}/approve`);
  }
}

async function liveRandomMonth(t, { seed, month, timeZone }) {
  const { from, to } = monthRange(month);
  const dates = datesIn(from, to);
  const random = createRandom(seed);
  const company = await companyFor(t, {
    now: Date.parse(from) - 3 * DAY,
    organisation: { timeZone },
  });
  const { admin, employee, outsider, supervisor } = company;
  const staff = [employee, outsider, supervisor];

  await admin.patch('/organisation', {
    dailyOvertimeHours: 8,
    weeklyOvertimeHours: 20,
    weekStartsOn: random.between(1, 7),
  });
  await admin.post('/holidays', { date: random.pick(dates), name: 'Feast' });
  for (const [index, schedule] of SCHEDULES.entries()) {
    const { id } = await admin.post('/schedules', schedule);
    await admin.patch(`/users/${staff[index].id}`, { scheduleId: id });
  }
  for (const person of staff) await takeLeaveAtRandom(company, person, random, dates);
  for (const person of staff) await tapAtRandom(company, person, random, dates);
  company.clock.set(Date.parse(to) + 5 * DAY);
  return { admin, from, to, date: random.pick(dates) };
}

for (const run of RUNS) {
  test(`calendar, report and export agree on a random ${run.month} in ${run.timeZone}`, async (t) => {
    const { admin, from, to, date } = await liveRandomMonth(t, run);
    const payroll = (rest) => admin.get(`/reports/payroll?from=${from}&to=${to}&${rest}`);
    const report = await admin.get(`/reports/attendance?month=${run.month}`);
    const reportFile = toRecords(
      csvRows(await admin.get(`/reports/attendance?month=${run.month}&format=csv`)),
    );
    const oneDay = await admin.get(`/reports/attendance?date=${date}`);
    const summary = csvRows(await payroll('format=csv'));
    const dayByDay = csvRows(await payroll('format=csv&layout=days'));

    for (const figure of ['late', 'absent', 'leave', 'overtimeSeconds', 'unresolved']) {
      assert.ok(report.totals[figure] > 0, `the month has some ${figure}`);
      assert.equal(sumOf(report.rows.map((row) => row[figure])), report.totals[figure], figure);
    }
    assert.deepEqual(await workbookRows(await payroll('format=xlsx')), {
      Summary: summary,
      'Day by day': dayByDay,
    });
    assert.deepEqual((await payroll('format=json')).rows, report.rows);

    for (const [index, row] of report.rows.entries()) {
      const { days, totals } = await admin.get(
        `/attendance?month=${run.month}&userId=${row.userId}`,
      );
      const exported = toRecords(summary)[index];
      const exportedDays = toRecords(dayByDay).filter((record) => record.Name === row.name);
      assert.deepEqual(withoutPerson(row), totals);
      assert.deepEqual([exported.Hours, reportFile[index].Hours], [totals.hours, totals.hours]);

      for (const [column, figureIn] of Object.entries(EXACT_COLUMNS)) {
        const cells = exportedDays.map((record) => record[column]);
        assert.deepEqual(cells, days.map(figureIn), column);
        assert.equal(exported[column], figureIn(totals), column);
        assert.equal(sumOf(cells), exported[column], column);
        assert.equal(
          figureIn(oneDay.rows[index]),
          figureIn(days.find((day) => day.date === date)),
          column,
        );
      }
    }
  });
}
