import assert from 'node:assert/strict';
import test from 'node:test';
import { NIGHTS, OFFICE, calendarCompany } from './support.js';

const inLondon = (now) => ({ now, organisation: { timeZone: 'Europe/London' } });

test('a night belongs to the day it began, which turns over midway to the next start', async (t) => {
  const { employee, clock, putOn, work, days, statuses, hours } = await calendarCompany(t);
  await putOn(NIGHTS, { userId: employee.id });
  await work(employee, '2027-03-01T22:00Z', '2027-03-02T06:00Z', '2027-03-03T00:30Z');
  assert.deepEqual(statuses(employee, '2027-03-01', '2027-03-03'), ['present', 'late', null]);
  assert.deepEqual(hours(employee, '2027-03-01', '2027-03-02'), [8, 0]);

  clock.set('2027-03-03T13:59:59Z');
  assert.equal(days(employee, '2027-03-02')[0].clockedIn, true);
  clock.set('2027-03-03T14:00:00Z');
  assert.equal(days(employee, '2027-03-02')[0].missingClockOut, true);
});

test('C1: the night on which clocks go forward is an hour shorter', async (t) => {
  const { employee, putOn, work, statuses, hours } = await calendarCompany(
    t,
    inLondon('2027-03-27T08:00Z'),
  );
  await putOn(NIGHTS, { userId: employee.id });
  await work(
    employee,
    '2027-03-27T22:00Z',
    '2027-03-28T06:00+01:00',
    '2027-03-28T22:15+01:00',
    '2027-03-29T06:00+01:00',
  );
  assert.deepEqual(hours(employee, '2027-03-27', '2027-03-28'), [7, 7.75]);
  assert.deepEqual(statuses(employee, '2027-03-27', '2027-03-28'), ['present', 'late']);
});

test('C1: the night on which clocks go back is an hour longer, and so is the day', async (t) => {
  const { employee, outsider, putOn, work, statuses, hours } = await calendarCompany(
    t,
    inLondon('2027-10-30T08:00Z'),
  );
  await putOn(NIGHTS, { userId: employee.id });
  await work(
    employee,
    '2027-10-30T22:00+01:00',
    '2027-10-31T06:00Z',
    '2027-10-31T22:00Z',
    '2027-11-01T06:00Z',
  );
  assert.deepEqual(hours(employee, '2027-10-30', '2027-11-01'), [9, 8, 0]);
  assert.deepEqual(statuses(employee, '2027-10-30', '2027-10-31'), ['present', 'present']);

  await work(outsider, '2027-10-31T00:00+01:00', '2027-10-31T23:30Z');
  assert.deepEqual(hours(outsider, '2027-10-30', '2027-10-31'), [0, 24.5]);
});

test('a later turnover lets staff who close late clock out after midnight', async (t) => {
  const { employee, putOn, work, hours } = await calendarCompany(t);
  await putOn(
    { ...OFFICE, start: '16:00', end: '23:30', turnover: '04:00' },
    { userId: employee.id },
  );
  await work(employee, '2027-03-01T16:00Z', '2027-03-02T01:30Z');
  assert.deepEqual(hours(employee, '2027-03-01', '2027-03-02'), [9.5, 0]);
});

test('C11: on a move from nights to days, the last night and the first day both count', async (t) => {
  const { employee, putOn, work, statuses, hours } = await calendarCompany(t);
  await putOn(NIGHTS, { userId: employee.id });
  await work(employee, '2027-03-01T22:00Z', '2027-03-02T08:00Z');
  await putOn(OFFICE, { userId: employee.id });
  await work(employee, '2027-03-02T09:00Z', '2027-03-02T17:00Z');
  assert.deepEqual(statuses(employee, '2027-03-01', '2027-03-02'), ['present', 'present']);
  assert.deepEqual(hours(employee, '2027-03-01', '2027-03-02'), [10, 8]);
});

test('arriving just before a shift that starts at midnight counts for that shift', async (t) => {
  const { employee, putOn, work, statuses, hours } = await calendarCompany(t);
  const fromMonday = { userId: employee.id, effectiveFrom: '2027-03-08' };
  await putOn({ ...OFFICE, start: '00:00', end: '08:00' }, fromMonday);
  await work(employee, '2027-03-07T23:45Z', '2027-03-08T08:00Z');
  await work(employee, '2027-03-08T23:30Z', '2027-03-09T08:00Z');
  await work(employee, '2027-03-10T00:15Z', '2027-03-10T08:00Z');
  const range = [employee, '2027-03-07', '2027-03-10'];
  assert.deepEqual(statuses(...range), [null, 'present', 'present', 'late']);
  assert.deepEqual(hours(...range), [0, 8.25, 8.5, 7.75]);
});

test('a schedule that fills the whole day still turns over at midnight', async (t) => {
  const { employee, putOn, work, hours } = await calendarCompany(t);
  await putOn({ ...OFFICE, start: '00:00', end: '23:59' }, { userId: employee.id });
  await work(employee, '2027-03-02T15:59Z', '2027-03-02T23:59Z');
  assert.deepEqual(hours(employee, '2027-03-02', '2027-03-03'), [8, 0]);
});
