import assert from 'node:assert/strict';
import test from 'node:test';
import { grantLeave } from '@punchline/dev/testing/leave.js';
import { totalDays } from '@punchline/rules/attendance/days';
import { HOUR, SECOND } from '@punchline/rules/time';
import { calendarCompany } from './support.js';

test('C4: 09:10:00 is on time, 09:10:01 is late, and only the first "in" of a working day counts', async (t) => {
  const { employee, work, days } = await calendarCompany(t);
  await work(
    employee,
    '2027-03-01T09:10:00.900Z',
    '2027-03-01T12:00Z',
    '2027-03-01T14:00Z',
    '2027-03-01T17:00Z',
  );
  await work(employee, '2027-03-02T09:10:01Z', '2027-03-02T17:00Z');
  await work(employee, '2027-03-06T13:00Z', '2027-03-06T15:00Z');

  const week = days(employee, '2027-03-01', '2027-03-07');
  assert.deepEqual(
    week.map((day) => day.status),
    ['present', 'late', 'absent', 'absent', 'absent', 'present', null],
  );
  const { present, late, lateMs, absent } = totalDays(week);
  assert.deepEqual([present, late, lateMs, absent], [3, 1, 601 * SECOND, 3]);
});

test('C5: an "in" that is open when its day ends counts no hours', async (t) => {
  const { employee, clock, work, days } = await calendarCompany(t);
  await work(employee, '2027-03-01T09:00Z', '2027-03-01T12:00Z', '2027-03-01T13:00Z');
  const stateAt = (instant) => {
    clock.set(instant);
    const [day] = days(employee, '2027-03-01');
    return [day.clockedIn, day.missingClockOut, day.unresolved, day.workedMs / HOUR];
  };
  assert.deepEqual(stateAt('2027-03-01T23:59:59Z'), [true, false, false, 3]);
  assert.deepEqual(stateAt('2027-03-02T00:00:00Z'), [false, true, true, 3]);
});

test('C9: nobody is absent in the future, before the grace has run out or before they joined', async (t) => {
  const { employee, hire, clock, statuses } = await calendarCompany(t);
  clock.set('2027-03-01T09:10:00Z');
  const joiner = await hire('Jo Joiner');
  assert.deepEqual(statuses(employee, '2027-03-01'), [null]);

  clock.set('2027-03-02T09:10:01Z');
  assert.deepEqual(statuses(employee, '2027-02-26'), [null]);
  assert.deepEqual(statuses(employee, '2027-03-01', '2027-03-03'), ['absent', 'absent', null]);
  assert.deepEqual(statuses(joiner, '2027-03-01', '2027-03-03'), [null, 'absent', null]);
});

test('C9: nobody is absent or on leave from the day they were deactivated until they are back', async (t) => {
  const { admin, employee, clock, days } = await calendarCompany(t);
  await grantLeave(admin, employee, '2027-03-03');
  clock.set('2027-03-02T16:00Z');
  await admin.patch(`/users/${employee.id}`, { active: false });
  clock.set('2027-03-04T11:00Z');
  await admin.patch(`/users/${employee.id}`, { active: true });
  clock.set('2027-03-06T00:00Z');

  const week = days(employee, '2027-03-01', '2027-03-05');
  assert.deepEqual(
    week.map((day) => day.status),
    ['absent', null, null, null, 'absent'],
  );
  assert.deepEqual(
    week.map((day) => day.employed),
    [true, true, false, true, true],
  );
});

test('C10, V4: a full day of leave stays leave if worked, and a half day shares its day', async (t) => {
  const { admin, employee, clock, work, days } = await calendarCompany(t);
  const half = (date, type = 'annual') =>
    grantLeave(admin, employee, date, date, { halfDay: true, type });
  await grantLeave(admin, employee, '2027-03-01');
  await half('2027-03-02');
  await half('2027-03-03');
  await half('2027-03-04');
  await half('2027-03-04', 'sick');
  await grantLeave(admin, employee, '2027-03-05', '2027-03-08', { type: 'unpaid' });
  await work(
    employee,
    '2027-03-01T10:00Z',
    '2027-03-01T12:00Z',
    '2027-03-02T13:00Z',
    '2027-03-02T17:00Z',
  );
  clock.set('2027-03-09T00:00Z');

  const week = days(employee, '2027-03-01', '2027-03-06');
  assert.deepEqual(
    week.map((day) => [
      day.status,
      day.leave,
      day.present,
      day.late,
      day.absent,
      day.workedMs / HOUR,
    ]),
    [
      ['leave', 1, 0, 0, 0, 2],
      ['leave', 0.5, 0.5, 0, 0, 4],
      ['leave', 0.5, 0, 0, 0.5, 0],
      ['leave', 1, 0, 0, 0, 0],
      ['leave', 1, 0, 0, 0, 0],
      [null, 0, 0, 0, 0, 0],
    ],
  );
  assert.deepEqual(totalDays(week).leaveByType, { annual: 2.5, sick: 0.5, unpaid: 1 });
});

const FAR_ZONES = {
  'Asia/Kathmandu': '+05:45',
  'Pacific/Tongatapu': '+13:00',
  'Pacific/Honolulu': '-10:00',
};

for (const [timeZone, offset] of Object.entries(FAR_ZONES)) {
  for (const [eve, date] of [
    ['2026-12-31', '2027-01-01'],
    ['2028-02-28', '2028-02-29'],
    ['2028-02-29', '2028-03-01'],
  ]) {
    test(`C1: at ${offset}, ${eve} turns to ${date} at the organisation's midnight`, async (t) => {
      const at = (day, time) => `${day}T${time}${offset}`;
      const { employee, work, statuses, hours } = await calendarCompany(t, {
        now: at(eve, '08:00'),
        organisation: { timeZone },
      });
      await work(
        employee,
        at(eve, '09:15'),
        at(eve, '23:45'),
        at(date, '00:00'),
        at(date, '06:00'),
      );
      assert.deepEqual(statuses(employee, eve, date), ['late', 'present']);
      assert.deepEqual(hours(employee, eve, date), [14.5, 6]);
    });
  }
}
