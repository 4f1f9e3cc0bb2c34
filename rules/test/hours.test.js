import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { clockedTime, createOvertimeCounter, unpaidBreak } from '../src/attendance/hours.js';

const sum = (values) => values.reduce((total, value) => total + value, 0);

test("a week's plain hours stop at both thresholds, and no hour is overtime twice", () => {
  const week = fc.array(fc.nat(24), { minLength: 7, maxLength: 7 });
  const threshold = (max) => fc.option(fc.integer({ min: 1, max }));
  const property = fc.property(
    fc.array(week),
    threshold(24),
    threshold(100),
    (weeks, daily, weekly) => {
      const count = createOvertimeCounter();
      const limits = { dailyOvertimeAfterMs: daily, weeklyOvertimeAfterMs: weekly };
      for (const worked of weeks) {
        const plain = worked.map(
          (time, daysIntoWeek) => time - count({ ...limits, daysIntoWeek }, time),
        );
        const underDaily = sum(worked.map((time) => Math.min(time, daily ?? Infinity)));
        assert.equal(sum(plain), Math.min(underDaily, weekly ?? Infinity));
        assert.ok(plain.every((time, index) => time >= 0 && time <= worked[index]));
      }
    },
  );
  fc.assert(property, { seed: 6 });
});

test('on a long day, clocking out for some or all of the unpaid break pays the same as not', () => {
  const day = { unpaidBreakMs: 45, breakAfterMs: 360 };
  const session = (from, to) => ({ in: { at: from }, out: { at: to } });
  const property = fc.property(fc.integer({ min: 500, max: 900 }), fc.nat(120), (end, away) => {
    const sessions = [session(0, 200), session(200 + away, end)];
    const clocked = clockedTime(sessions);
    assert.equal(clocked - unpaidBreak(day, sessions, clocked), end - Math.max(45, away));
  });
  fc.assert(property, { seed: 6 });
});
