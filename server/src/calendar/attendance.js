import { buildDays } from '@punchline/rules/attendance/days';
import { addDays } from '@punchline/rules/time';
import { eventsBetween } from '../clock/queries.js';

/** A person's attendance, day by day, both ends included. */
export function attendanceOf(db, calendar, { userId, from, to, now }) {
  // A session may end on the day after it began, so the days on either side are read too.
  const calendarDays = calendar.daysOf(userId, addDays(from, -1), addDays(to, 1));
  const events = eventsBetween(db, userId, calendarDays[0].startsAt, calendarDays.at(-1).endsAt);
  return buildDays({ calendarDays, events, now }).slice(1, -1);
}
