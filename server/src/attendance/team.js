import { readTimesheets } from '../calendar/attendance.js';
import { peopleInScope } from '../scope.js';
import { findStaff } from './queries.js';
import { createTotaller, totalsOf } from './totals.js';

const { compare } = new Intl.Collator('en');

/**
 * The actor's people who were employed in a range, by name, each with their `totals` and `days`.
 * With `totalsOnly`, which is much faster, the days are left for `toDays()` to give.
 */
export function teamAttendance(db, calendar, { actor, teamId, totalsOnly, from, to, now }) {
  const staff = findStaff(db, peopleInScope(db, actor).sort()).filter(
    (person) => !teamId || person.teamId === teamId,
  );
  const userIds = staff.map((person) => person.userId);
  const total = createTotaller({ from, now });
  return readTimesheets(db, calendar, { userIds, from, to, now })
    .map((timesheet, index) => {
      const { userId, name, staffNumber } = staff[index];
      const days = totalsOnly ? null : timesheet.toDays();
      const totals = days ? totalsOf(days) : total(timesheet);
      return { userId, name, staffNumber, totals, days, toDays: timesheet.toDays };
    })
    .filter(({ totals }) => totals)
    .sort((a, b) => compare(a.name, b.name));
}
