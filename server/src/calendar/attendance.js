import { buildDays } from '@punchline/rules/attendance/days';
import { addDays, daysBetween } from '@punchline/rules/time';
import { eventsBetween } from '../clock/queries.js';
import { groupRows } from '../db/groupRows.js';
import { approvedLeaveBetween } from '../leave/approved.js';
import { bareEventsBetween, packedEventsIn, unpackEvents } from './packedEvents.js';

const spanOf = (userId, days) => [userId, days[0].startsAt, days.at(-1).endsAt];

/** A person's attendance on a run of calendar days. The first and last only give context. */
export function attendanceOn(db, calendarDays, { userId, leave, now }) {
  const events = bareEventsBetween(db, ...spanOf(userId, calendarDays));
  return buildDays({ calendarDays, events, leave, now });
}

/** Each person's calendar and leave for a range, and `daysWith(events)`, their attendance in it. */
function plansFor(db, calendar, { userIds, from, to, now }) {
  // A session may end on the day after it began, so the days on either side are read too.
  const first = addDays(calendar.overtimeCountsFrom(from), -1);
  const daysBefore = daysBetween(first, from);
  const leaveOf = groupRows(approvedLeaveBetween(db, userIds, from, to), 'userId');
  return calendar.daysOfMany(userIds, first, addDays(to, 1)).map((calendarDays, index) => {
    const userId = userIds[index];
    const leave = leaveOf.get(userId);
    const daysWith = (events) =>
      buildDays({ calendarDays, events, leave, now }).slice(daysBefore, -1);
    return { userId, span: spanOf(userId, calendarDays), calendarDays, leave, daysWith };
  });
}

/** All that each person's days from `from` to `to` are made of. `toDays()` works them out. */
export function readTimesheets(db, calendar, query) {
  const plans = plansFor(db, calendar, query);
  const spans = plans.map((plan) => plan.span);
  return packedEventsIn(db, spans).map((packedEvents, index) => {
    const { userId, calendarDays, leave, daysWith } = plans[index];
    const toDays = () => daysWith(unpackEvents(packedEvents));
    return { userId, calendarDays, packedEvents, leave, toDays };
  });
}

/** Each person's days, by their id. Given `summarise(days)`, it keeps that instead. */
export const attendanceOfMany = (db, calendar, { summarise = (days) => days, ...query }) =>
  new Map(
    readTimesheets(db, calendar, query).map(({ userId, toDays }) => [userId, summarise(toDays())]),
  );

/** One person's days, whose events are whole records. */
export function attendanceOf(db, calendar, { userId, ...range }) {
  const [{ span, daysWith }] = plansFor(db, calendar, { ...range, userIds: [userId] });
  return daysWith(eventsBetween(db, ...span));
}
