import assert from 'node:assert/strict';
import test from 'node:test';
import { instantOf, wallClock } from '@punchline/rules/zone';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { offsetsAround } from '../../src/calendar/zones.js';

const ZONES = [
  'Europe/London',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Africa/Casablanca',
];

test("the offsets that phones are given tell the same time as the zone's rules", () => {
  const instants = fc.integer({ min: Date.UTC(2024), max: Date.UTC(2029) });
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), instants, (zone, instant) => {
      const offsets = offsetsAround(zone, Date.UTC(2027));
      const { date, time } = wallClock(offsets, instant);
      assert.equal(
        `${date} ${time}`,
        DateTime.fromMillis(instant, { zone }).toFormat('yyyy-MM-dd HH:mm'),
      );
      assert.deepEqual(wallClock(offsets, instantOf(offsets, date, time)), { date, time });
    }),
    { seed: 1, numRuns: 2000 },
  );
});
