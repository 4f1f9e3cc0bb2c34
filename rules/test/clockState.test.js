import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { clockStateAt } from '../src/attendance/clockState.js';
import { pairEvents } from '../src/attendance/sessions.js';
import { DAY, HOUR, datesIn } from '../src/time.js';

const MONDAY = Date.parse('2027-03-01');
const calendarDays = datesIn('2027-02-28', '2027-03-03').map((date) => {
  const startsAt = Date.parse(date);
  return { date, startsAt, endsAt: startsAt + DAY, holiday: null, unpaidBreakMs: 0 };
});
const tap = (type, hour) => ({ type, at: MONDAY + hour * HOUR });
const stateAt = (hour, ...events) => clockStateAt({ calendarDays, events }, MONDAY + hour * HOUR);

test('C5: the clock asks about yesterday until its clock-in is 18 hours old, or is answered', () => {
  const evening = tap('in', 17);
  assert.equal(stateAt(23.9, evening).today.clockedIn, true);
  assert.equal(stateAt(34.9, evening).leftOpenAt, evening.at);
  assert.equal(stateAt(35, evening).leftOpenAt, null);
  assert.equal(stateAt(35, evening).dayToFix.date, '2027-03-01');
  assert.equal(stateAt(26, evening, tap('out', 25)).leftOpenAt, null);
  assert.equal(stateAt(26, evening, tap('in', 25)).leftOpenAt, null);
});

test('the nudge follows the shift or a long day, and comes before the session lapses', () => {
  const officeDays = calendarDays.map((day) => {
    return { ...day, isWorkday: true, workEndsAt: day.startsAt + 17 * HOUR };
  });
  const nudgeHour = (days, ...events) =>
    (clockStateAt({ calendarDays: days, events }, events.at(-1).at).nudgeAt - MONDAY) / HOUR;
  assert.equal(nudgeHour(officeDays, tap('in', 10)), 17.25);
  assert.equal(nudgeHour(officeDays, tap('in', 9), tap('out', 17), tap('in', 20)), 23.75);
  assert.equal(nudgeHour(calendarDays, tap('in', 9), tap('out', 12), tap('in', 13)), 18.25);
  assert.equal(nudgeHour(calendarDays, tap('in', 18)), 23.75);
  assert.equal(stateAt(12, tap('in', 9), tap('out', 11)).nudgeAt, null);
});

test('the clock still works on a day beyond those it was given', () => {
  const { today } = stateAt(10 * 24 + 10, tap('in', 9), tap('in', 10 * 24 + 9));
  assert.deepEqual([today.date, today.clockedIn], ['2027-03-11', true]);
});

test('pairing puts every event in exactly one session or flag, and sessions never overlap', () => {
  const event = fc.record({
    type: fc.constantFrom('in', 'out'),
    at: fc.integer({ min: MONDAY, max: MONDAY + 3 * DAY - 1 }),
    held: fc.constantFrom(null, null, null, 'too_old'),
    confirmed: fc.boolean(),
  });
  const byTime = (a, b) => a.at - b.at;
  const property = fc.property(fc.uniqueArray(event, { selector: ({ at }) => at }), (events) => {
    const days = pairEvents(calendarDays, events.sort(byTime));
    const counted = days.flatMap((day) => day.sessions.flatMap(Object.values)).filter(Boolean);
    const flagged = days.flatMap((day) => day.flagged.map((flag) => flag.event));
    assert.deepEqual([...counted].sort(byTime), counted);
    assert.deepEqual([...counted, ...flagged].sort(byTime), events);
  });
  fc.assert(property, { seed: 2027, numRuns: 500 });
});
