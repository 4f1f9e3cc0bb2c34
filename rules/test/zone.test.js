import assert from 'node:assert/strict';
import test from 'node:test';
import { addMonths, monthRange, weekdayOf } from '../src/time.js';
import { instantOf, wallClock } from '../src/zone.js';

const LONDON = [
  { from: 0, minutes: 0 },
  { from: Date.parse('2027-03-28T01:00Z'), minutes: 60 },
  { from: Date.parse('2027-10-31T01:00Z'), minutes: 0 },
];

test('a skipped time moves on with the clocks, and a repeated one means the first', () => {
  assert.deepEqual(wallClock(LONDON, instantOf(LONDON, '2027-03-28', '01:30')), {
    date: '2027-03-28',
    time: '02:30',
  });
  assert.equal(instantOf(LONDON, '2027-10-31', '01:30'), Date.parse('2027-10-31T00:30Z'));
});

test('months know leap years and New Year', () => {
  assert.deepEqual(monthRange('2028-02'), { from: '2028-02-01', to: '2028-02-29' });
  assert.equal(addMonths('2027-01', -1), '2026-12');
  assert.equal(weekdayOf('2027-03-07'), 7);
});
