import { buildDays } from '@punchline/rules/attendance/days';
import { eventsBetween } from '../clock/queries.js';

/** A person's attendance, day by day, both ends included. */
export function attendanceOf(db, calendar, { userId, from, to, now }) {
  const calendarDays = calendar.daysOf(userId, from, to);
  const events = eventsBetween(db, userId, calendarDays[0].startsAt, calendarDays.at(-1).endsAt);
  return buildDays({ calendarDays, events, now });
}
