import assert from 'node:assert/strict';
import test from 'node:test';
import { totalDays } from '@punchline/rules/attendance/days';
import { MINUTE, monthRange } from '@punchline/rules/time';
import { calendarCompany } from './support.js';

/** Someone who has never come in: 5 working days in January, 20 in February and 2 in March. */
async function absentee(t) {
  const company = await calendarCompany(t, { now: '2027-01-25T08:00Z' });
  const { admin, employee, clock, days } = company;
  clock.set('2027-03-02T12:00Z');
  const absencesIn = (month) =>
    totalDays(days(employee, ...Object.values(monthRange(month)))).absent;
  return {
    ...company,
    absences: () => ['2027-01', '2027-02', '2027-03'].map(absencesIn),
    expect: (expectedToClockIn) => admin.patch(`/users/${employee.id}`, { expectedToClockIn }),
  };
}

test('C9: someone not expected to clock in is never absent, and counts afresh once they are', async (t) => {
  const { clock, absences, expect } = await absentee(t);
  assert.deepEqual(absences(), [5, 20, 2]);
  await expect(false);
  assert.deepEqual(absences(), [0, 0, 0]);

  clock.set('2027-03-04T12:00Z');
  await expect(true);
  clock.set('2027-03-05T12:00Z');
  assert.deepEqual(absences(), [0, 0, 1]);
});

test('C9: a switch that is put straight back loses no absences', async (t) => {
  const { clock, absences, expect } = await absentee(t);
  await expect(false);
  clock.advance(5 * MINUTE);
  await expect(true);
  assert.deepEqual(absences(), [5, 20, 2]);
});

test('C9: a locked month keeps its absences through every switch, until it is reopened', async (t) => {
  const { admin, clock, absences, expect } = await absentee(t);
  await admin.post('/month-locks', { month: '2027-02' });
  await expect(false);
  assert.deepEqual(absences(), [0, 20, 0]);

  await admin.post('/month-locks', { month: '2027-01' });
  await expect(true);
  assert.deepEqual(absences(), [0, 20, 2]);

  clock.set('2027-03-04T12:00Z');
  await expect(false);
  assert.deepEqual(absences(), [0, 20, 0]);
  await admin.post('/month-locks/2027-02/reopen', { reason: 'She was never meant to clock in' });
  await admin.post('/month-locks', { month: '2027-02' });
  assert.deepEqual(absences(), [0, 0, 0]);
});
