import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { balanceOf, countDays, overdrawnYear, sumDays } from '../src/leave/balance.js';
import { addDays } from '../src/time.js';

const SEEDED = { seed: 2027 };
const YEARS = [2027, 2028, 2029, 2030];

const accountWith = (terms, { joinedOn = '2027-01-01', approved = [] } = {}) => ({
  joinedOn,
  termsIn: () => terms,
  adjustedIn: () => 0,
  approvedIn: (year) => countDays(approved, year),
});

const firstYear = (yearlyDays, joinedOn) =>
  balanceOf(accountWith({ yearlyDays, prorateFirstYear: true }, { joinedOn }), 2027).allowance;

test('a first year earns a twelfth a month, to the nearest half day', () => {
  assert.equal(firstYear(12, '2027-07-01'), 6);
  assert.equal(firstYear(25, '2027-07-01'), 12.5);
  assert.equal(firstYear(20, '2027-09-16'), 6);
  assert.equal(firstYear(22.2, '2027-01-01'), 22.2);
  assert.equal(firstYear(20, '2027-12-31'), 0);
});

test('joining later never earns more', () => {
  fc.assert(
    fc.property(fc.nat(400), fc.nat(363), (tenths, day) => {
      const earnedFrom = (offset) => firstYear(tenths / 10, addDays('2027-01-01', offset));
      assert.ok(earnedFrom(day + 1) <= earnedFrom(day));
    }),
    SEEDED,
  );
});

test('days add up exactly', () => {
  assert.equal(sumDays([0.1, 0.2]), 0.3);
  assert.equal(sumDays([22.4, -22]), 0.4);
});

test('V1: in any order of approvals, one is refused exactly when it would overdraw some year', () => {
  const charge = fc.record({
    date: fc.constantFrom(...YEARS.map((year) => `${year}-06-01`)),
    portion: fc.integer({ min: 1, max: 15 }),
  });
  const terms = fc.record({ yearlyDays: fc.nat(25), carryOverCap: fc.nat(30) });
  fc.assert(
    fc.property(terms, fc.array(charge, { minLength: 5, maxLength: 20 }), (policy, charges) => {
      const approved = [];
      for (const next of charges) {
        let left = 0;
        const fits = YEARS.every((year) => {
          left =
            Math.min(left, policy.carryOverCap) +
            policy.yearlyDays -
            countDays([...approved, next], year);
          return left >= 0;
        });
        assert.equal(
          overdrawnYear(accountWith(policy, { approved }), [next], YEARS.at(-1)) === null,
          fits,
        );
        if (fits) approved.push(next);
      }
    }),
    SEEDED,
  );
});
