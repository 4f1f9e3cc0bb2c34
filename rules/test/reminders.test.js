import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { QUICK_TIMES, groupReminders } from '../src/reminders.js';
import { DAY, toIso } from '../src/time.js';
import { wallClock } from '../src/zone.js';

const SPRING_FORWARD = Date.parse('2027-03-14T07:00:00Z');
const NEW_YORK = [
  { from: 0, minutes: -300 },
  { from: SPRING_FORWARD, minutes: -240 },
];
const nearTheChange = fc.integer({ min: SPRING_FORWARD - 8 * DAY, max: SPRING_FORWARD + DAY });

test('quick choices lie ahead, and mornings stay at nine when the clocks change', () => {
  fc.assert(
    fc.property(nearTheChange, (now) => {
      const [inAnHour, ...mornings] = Object.values(QUICK_TIMES).map((time) => time(NEW_YORK, now));
      assert.ok(now < inAnHour && inAnHour < mornings[0] && mornings[0] < mornings[1]);
      for (const morning of mornings) assert.equal(wallClock(NEW_YORK, morning).time, '09:00');
    }),
    { seed: 7 },
  );
});

test('L7: every open reminder falls in exactly one group', () => {
  fc.assert(
    fc.property(fc.array(nearTheChange), nearTheChange, (instants, now) => {
      const reminders = instants.toSorted().map((instant) => ({ dueAt: toIso(instant) }));
      const { overdue, laterToday, upcoming } = groupReminders(reminders, NEW_YORK, now);
      assert.deepEqual([...overdue, ...laterToday, ...upcoming], reminders);
    }),
    { seed: 7 },
  );
});

test("today ends with the organisation's day", () => {
  const reminders = ['02-28T23:59', '03-01T00:00', '03-01T23:59', '03-02T00:00'].map((time) => ({
    dueAt: `2027-${time}:00-05:00`,
  }));
  assert.deepEqual(groupReminders(reminders, NEW_YORK, Date.parse('2027-03-01T17:00Z')), {
    overdue: reminders.slice(0, 2),
    laterToday: [reminders[2]],
    upcoming: [reminders[3]],
  });
});
