import { addDays } from '@punchline/rules/time';
import { attendanceOfMany } from '../calendar/attendance.js';
import { loadCalendar } from '../calendar/calendar.js';
import { fullLeaveDays } from '../leave/approved.js';

// A night worker's own day may be the organisation's yesterday or tomorrow.
function aroundToday({ db, clock }, orgId) {
  const now = clock();
  const calendar = loadCalendar(db, orgId, now);
  const today = calendar.today();
  return { calendar, now, from: addDays(today, -1), to: addDays(today, 1) };
}

export function clockedInAmong(context, orgId, userIds) {
  const { calendar, ...range } = aroundToday(context, orgId);
  const isClockedIn = attendanceOfMany(context.db, calendar, {
    ...range,
    userIds,
    summarise: (days) => days.some((day) => day.clockedIn),
  });
  return userIds.filter((userId) => isClockedIn.get(userId));
}

/** Those with a full day's leave today. A day off in the middle of their leave counts. */
export function awayAmong(context, orgId, userIds) {
  const { calendar, now, from, to } = aroundToday(context, orgId);
  return fullLeaveDays(context.db, userIds, from, to)
    .filter(({ userId, date }) => date === calendar.dateOf(userId, now))
    .map(({ userId }) => userId);
}
