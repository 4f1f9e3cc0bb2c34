import { presetRange } from '../src/components/ui/RangeField.js';

test.each([
  ['a Monday, when weeks start on Monday', '2027-03-15', 1, '2027-03-08', '2027-03-14'],
  ['a Sunday, when weeks start on Monday', '2027-03-14', 1, '2027-03-01', '2027-03-07'],
  ['a Sunday, when weeks start on Sunday', '2027-03-14', 7, '2027-03-07', '2027-03-13'],
  ['a Friday, when weeks start on Saturday', '2027-01-01', 6, '2026-12-19', '2026-12-25'],
])('last week is the last whole one on %s', (_, today, weekStartsOn, from, to) => {
  expect(presetRange('lastWeek', today, weekStartsOn)).toEqual({ preset: 'lastWeek', from, to });
});
