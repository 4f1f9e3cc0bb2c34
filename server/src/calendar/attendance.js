import { buildDays } from '@punchline/rules/attendance/days';
import { addDays, daysBetween } from '@punchline/rules/time';
import { eventsBetween } from '../clock/queries.js';
import { groupRows } from '../db/groupRows.js';
import { approvedLeaveBetween } from '../leave/approved.js';
import { bareEventsBetween } from './queries.js';

/** A person's attendance on a run of calendar days. The first and last only give context. */
export function attendanceOn(db, calendarDays, options) {
  const { userId, leave, now, readEvents = bareEventsBetween } = options;
  const events = readEvents(db, userId, calendarDays[0].startsAt, calendarDays.at(-1).endsAt);
  return buildDays({ calendarDays, events, leave, now });
}

/**
 * Yields `[userId, days]` for one person at a time, both ends of the range included. Their events
 * have only `type`, `at`, `held` and `confirmed`. Given `summarise(days)`, it yields that instead.
 */
export function* attendanceInTurn(db, calendar, { userIds, from, to, now, summarise, readEvents }) {
  // A session may end on the day after it began, so the days on either side are read too.
  const first = addDays(calendar.overtimeCountsFrom(from), -1);
  const daysBefore = daysBetween(first, from);
  const calendars = calendar.daysOfMany(userIds, first, addDays(to, 1));
  const leave = groupRows(approvedLeaveBetween(db, userIds, from, to), 'userId');
  for (const [index, userId] of userIds.entries()) {
    const person = { userId, leave: leave.get(userId), now, readEvents };
    const days = attendanceOn(db, calendars[index], person).slice(daysBefore, -1);
    yield [userId, summarise ? summarise(days) : days];
  }
}

export const attendanceOfMany = (db, calendar, query) =>
  new Map(attendanceInTurn(db, calendar, query));

/** One person's days, whose events are whole records. */
export function attendanceOf(db, calendar, { userId, ...range }) {
  const query = { ...range, userIds: [userId], readEvents: eventsBetween };
  return attendanceOfMany(db, calendar, query).get(userId);
}
