import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import test from 'node:test';
import { toTimeOfDay } from '@punchline/rules/attendance/shifts';
import { scheduleSchema } from '@punchline/rules/schemas/schedules';
import { MINUTE, addDays } from '@punchline/rules/time';
import fc from 'fast-check';
import { attendanceOfMany } from '../../src/calendar/attendance.js';
import { loadCalendar } from '../../src/calendar/calendar.js';
import { pairedDays } from '../../src/clock/pairing.js';
import { noteUnresolved } from '../../src/corrections/unresolved.js';
import { updateOrganisation } from '../../src/organisation/service.js';
import { assignSchedule } from '../../src/schedules/assignments.js';
import { createSchedule } from '../../src/schedules/service.js';
import { NIGHTS, calendarCompany } from './support.js';

// Clocks change in these weeks in London, Santiago (at midnight) and Lord Howe (by half an hour).
const [FROM, TO] = ['2027-03-24', '2027-04-08'];
const ZONES = [
  'Europe/London',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Etc/GMT+12',
];

const time = fc.integer({ min: 0, max: 47 }).map((halfHours) => toTimeOfDay(halfHours * 30));
const effectiveFrom = fc.integer({ min: 2, max: 12 }).map((days) => addDays(FROM, days));
const instant = fc
  .integer({ min: 2 * 1440, max: 14 * 1440 })
  .map((minutes) => Date.parse(FROM) + minutes * MINUTE);
const schedule = fc
  .record({
    workdays: fc.subarray(NIGHTS.workdays),
    start: time,
    end: time,
    turnover: fc.option(time),
  })
  .map((hours) => scheduleSchema.safeParse({ name: 'Any', ...hours }).data)
  .filter(Boolean);
const change = fc.oneof(
  fc.record({ effectiveFrom, schedule }),
  fc.record({ effectiveFrom, workStart: time }),
  fc.record({ effectiveFrom, timeZone: fc.constantFrom(...ZONES) }),
);

/** Checks a property of the calendar, with each run's changes undone after it. */
async function checkCalendar(t, extra, check, taps = []) {
  const { db, context, admin, employee, clock, work } = await calendarCompany(t);
  await work(employee, ...taps);
  clock.set('2027-04-12T12:00Z');
  const calendar = () => loadCalendar(db, admin.user.orgId, clock());

  function apply({ schedule: hours, ...fields }) {
    if (!hours) return updateOrganisation(context, admin.user, fields);
    const { record } = createSchedule(context, admin.user, hours);
    assignSchedule(context, admin.user, { ...fields, userId: employee.id, scheduleId: record.id });
  }

  const property = fc.property(fc.array(change, { maxLength: 8 }), extra, (changes, value) => {
    db.exec('BEGIN');
    try {
      changes.forEach(apply);
      check(value, { apply, calendar, db, userId: employee.id });
    } finally {
      db.exec('ROLLBACK');
    }
  });
  fc.assert(property, { seed: 11, numRuns: 300 });
}

test('C11: across any changes, every instant belongs to exactly one day, whatever range is read', (t) =>
  checkCalendar(t, fc.array(instant, { minLength: 5 }), (instants, { calendar, userId }) => {
    const { daysOf, dateOf } = calendar();
    const days = daysOf(userId, FROM, TO);
    const turnovers = days.slice(3, -3).flatMap(({ endsAt }) => [endsAt - 1, endsAt]);
    for (const at of [...instants, ...turnovers]) {
      const holding = days.filter((day) => day.startsAt <= at && at < day.endsAt);
      const date = dateOf(userId, at);
      assert.deepEqual(holding, daysOf(userId, date, date));
    }
  }));

test('C11: a change leaves earlier days alone, but for cutting the idle end of the last', (t) =>
  checkCalendar(t, change, (last, { apply, calendar, userId }) => {
    const earlierDays = () => calendar().daysOf(userId, FROM, addDays(last.effectiveFrom, -1));
    const before = earlierDays();
    apply(last);
    const after = earlierDays();
    const eve = after.at(-1);
    assert.deepEqual(after, before.with(-1, { ...before.at(-1), endsAt: eve.endsAt }));
    assert.ok(!eve.isScheduled || eve.endsAt >= Math.min(eve.workEndsAt, eve.outCountsUntil));
  }));

test('after any changes, what is listed as unresolved is what pairing every day would find', (t) =>
  checkCalendar(
    t,
    change,
    (last, { apply, calendar, db, userId }) => {
      const listed = () =>
        db.prepare('SELECT date, eventId, cause FROM unresolvedEvents ORDER BY 1, 2').all();
      apply(last);
      const kept = listed();
      noteUnresolved(db, userId, pairedDays(db, calendar(), userId, FROM, TO));
      assert.deepEqual(kept, listed());
    },
    fc.sample(fc.noBias(instant), { seed: 6, numRuns: 14 }).sort((a, b) => a - b),
  ));

test('reading many people at once gives the same figures as reading each alone', async (t) => {
  const { db, admin, employee, outsider, supervisor, clock, putOn, days } =
    await calendarCompany(t);
  await putOn({ ...NIGHTS, breakMin: 30 }, { userId: employee.id });
  await admin.patch('/organisation', { dailyOvertimeHours: 6, weeklyOvertimeHours: 12 });
  clock.set('2027-04-04T12:00Z');
  const people = [employee, outsider, supervisor];
  const tap = fc.record({
    person: fc.constantFrom(...people),
    type: fc.constantFrom('in', 'out'),
    at: fc.noBias(instant),
  });
  for (const { person, type, at } of fc.sample(tap, { seed: 4, numRuns: 150 }))
    await person.post('/clock-events', {
      type,
      at: new Date(at),
      source: 'queued',
      clientId: randomUUID(),
    });

  const figures = ({ sessions, flagged, ...day }) => [
    day,
    sessions.length,
    flagged.map(({ cause }) => cause),
  ];
  const range = { userIds: people.map(({ id }) => id), from: FROM, to: TO, now: clock() };
  const together = attendanceOfMany(db, loadCalendar(db, admin.user.orgId, clock()), range);
  for (const person of people) {
    const alone = days(person, FROM, TO);
    assert.ok(alone.some((day) => day.workedMs) && alone.some((day) => day.unresolved));
    assert.deepEqual(together.get(person.id).map(figures), alone.map(figures));
  }
});
