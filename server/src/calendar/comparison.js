import { isDeepStrictEqual } from 'node:util';
import { addDays } from '@punchline/rules/time';
import { approvedLeaveBetween } from '../leave/approved.js';
import { attendanceOn } from './attendance.js';
import { remembering } from './remembering.js';

// A day's figures depend on the week before it, for overtime, and on the day after it.
const DAYS_BEFORE = 7;

/**
 * Notes people's days before a change. Given the calendar after it, the function that this returns
 * lists `{ userId, before, after }` for those whose days differ. Neither step reads any events.
 */
export function watchDays(calendar, { userIds, from, to }) {
  const reach = [userIds, addDays(from, -DAYS_BEFORE), addDays(to, 1)];
  const earlier = calendar.daysOfMany(...reach);
  const differsFrom = remembering((was) => remembering((day) => !isDeepStrictEqual(was, day)));
  return (changedCalendar) =>
    changedCalendar
      .daysOfMany(...reach)
      .map((after, index) => ({ userId: userIds[index], before: earlier[index], after }))
      .filter(({ before, after }) => after.some((day, index) => differsFrom(before[index])(day)));
}

/** For a person listed by `watchDays`: their attendance over its range, as `[before, after]`. */
export function attendanceBeforeAndAfter(db, { userId, before, after }, now) {
  const leave = approvedLeaveBetween(db, [userId], after[0].date, after.at(-1).date);
  return [before, after].map((calendarDays) =>
    attendanceOn(db, calendarDays, { userId, leave, now }).slice(DAYS_BEFORE, -1),
  );
}
