import { totalDays } from '@punchline/rules/attendance/days';
import { attendanceOfMany } from '../calendar/attendance.js';
import { peopleInScope } from '../scope.js';
import { findStaff } from './queries.js';

const { compare } = new Intl.Collator('en');

/** False for a day outside someone's employment on which nothing was recorded. */
export const isOnRecord = (day) =>
  day.employed || day.sessions.length > 0 || day.leave > 0 || day.unresolved;

/**
 * The actor's people who were employed in a range, by name, each with their `totals` and `days`.
 * With `totalsOnly` the days are let go at once, which is much faster.
 */
export function teamAttendance(db, calendar, { actor, teamId, totalsOnly, from, to, now }) {
  const staff = findStaff(db, peopleInScope(db, actor)).filter(
    (person) => !teamId || person.teamId === teamId,
  );
  const userIds = staff.map((person) => person.userId);
  const summarise = (days) =>
    days.some(isOnRecord) && { totals: totalDays(days), days: totalsOnly ? null : days };
  const found = attendanceOfMany(db, calendar, { userIds, from, to, now, summarise });
  return staff
    .filter(({ userId }) => found.get(userId))
    .map(({ userId, name, staffNumber }) => ({ userId, name, staffNumber, ...found.get(userId) }))
    .sort((a, b) => compare(a.name, b.name));
}
