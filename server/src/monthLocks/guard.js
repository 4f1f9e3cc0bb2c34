import { totalDays } from '@punchline/rules/attendance/days';
import { addDays, monthRange } from '@punchline/rules/time';
import { spanOf } from '../attendance/figures.js';
import { isOnRecord } from '../attendance/team.js';
import { attendanceOfMany } from '../calendar/attendance.js';
import { loadCalendar } from '../calendar/calendar.js';
import { conflict } from '../http/errors.js';
import { everyoneIn, lockedMonths } from './queries.js';

// An event can close the session of the day before, and hours move the rest of a week's overtime.
const REACH_BACK_DAYS = 2;
const REACH_AHEAD_DAYS = 7;

export const isMonthLocked = (db, orgId, month) => lockedMonths(db, orgId).includes(month);

function isWithinReach(month, { from, to }) {
  const days = monthRange(month);
  return (
    (!from || addDays(from, -REACH_BACK_DAYS) <= days.to) &&
    (!to || addDays(to, REACH_AHEAD_DAYS) >= days.from)
  );
}

/** Everything that an export says about a day. */
const exported = (day) => [isOnRecord(day), day.status, spanOf(day), totalDays([day])];

function monthFigures(db, { orgId, userIds, month, now }) {
  const summarise = (days) => JSON.stringify(days.map(exported));
  const query = { userIds, ...monthRange(month), now, summarise };
  return [...attendanceOfMany(db, loadCalendar(db, orgId, now), query).values()].join();
}

/**
 * Runs `change()` in a transaction and gives its result, or undoes it with a 409 if a locked
 * month's figures would differ. `userIds` and the days `from` and `to` say what the change touches;
 * each one left out means all, which is slower.
 */
export function keepingLockedMonths(context, { orgId, userIds, from, to }, change) {
  const { db } = context;
  return context.transaction(() => {
    const months = lockedMonths(db, orgId).filter((month) => isWithinReach(month, { from, to }));
    if (!months.length) return change();

    const watched = { orgId, userIds: userIds ?? everyoneIn(db, orgId), now: context.clock() };
    const read = (month) => monthFigures(db, { ...watched, month });
    const before = months.map(read);
    const result = change();
    const month = months.find((locked, index) => read(locked) !== before[index]);
    if (month)
      throw conflict('payroll:errors.month_locked', { params: { month }, details: { month } });
    return result;
  });
}
