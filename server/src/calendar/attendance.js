import { buildDays } from '@punchline/rules/attendance/days';
import { addDays, daysBetween } from '@punchline/rules/time';
import { eventsBetween } from '../clock/queries.js';
import { approvedLeaveBetween } from '../leave/approved.js';
import { bareEventsBetween } from './queries.js';
import { groupRows } from './timelines.js';

function readAttendance(db, calendar, readEvents, { userIds, from, to, now, summarise }) {
  // A session may end on the day after it began, so the days on either side are read too.
  const first = addDays(calendar.overtimeCountsFrom(from), -1);
  const daysBefore = daysBetween(first, from);
  const leave = groupRows(approvedLeaveBetween(db, userIds, from, to), 'userId');
  return new Map(
    calendar.daysOfMany(userIds, first, addDays(to, 1)).map((calendarDays, index) => {
      const userId = userIds[index];
      const events = readEvents(db, userId, calendarDays[0].startsAt, calendarDays.at(-1).endsAt);
      const built = buildDays({ calendarDays, events, leave: leave.get(userId), now });
      const days = built.slice(daysBefore, -1);
      return [userId, summarise ? summarise(days) : days];
    }),
  );
}

/** A person's attendance, day by day, both ends included. Its events are whole records. */
export const attendanceOf = (db, calendar, { userId, ...range }) =>
  readAttendance(db, calendar, eventsBetween, { ...range, userIds: [userId] }).get(userId);

/**
 * A Map from each person's id to their days, whose events have only `type`, `at`, `held` and
 * `confirmed`. Given `summarise(days)`, it holds that instead, and saves keeping everyone's days.
 */
export const attendanceOfMany = (db, calendar, query) =>
  readAttendance(db, calendar, bareEventsBetween, query);
