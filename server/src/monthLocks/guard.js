import { totalDays } from '@punchline/rules/attendance/days';
import { addDays, monthRange } from '@punchline/rules/time';
import { spanOf } from '../attendance/figures.js';
import { isOnRecord } from '../attendance/totals.js';
import { attendanceOfMany } from '../calendar/attendance.js';
import { loadCalendar } from '../calendar/calendar.js';
import { attendanceBeforeAndAfter, watchDays } from '../calendar/comparison.js';
import { everyoneIn } from '../calendar/queries.js';
import { conflict } from '../http/errors.js';
import { lockedMonths } from './queries.js';

// An event can close the session of the day before, and hours move the rest of a week's overtime.
const REACH_BACK_DAYS = 2;
const REACH_AHEAD_DAYS = 7;

export const isMonthLocked = (db, orgId, month) => lockedMonths(db, orgId).includes(month);

function isWithinReach(month, { from, to }) {
  const days = monthRange(month);
  return (
    addDays(from, -REACH_BACK_DAYS) <= days.to &&
    (!to || addDays(to, REACH_AHEAD_DAYS) >= days.from)
  );
}

/** Everything that an export says about some days. */
const exported = (days) =>
  JSON.stringify(days.map((day) => [isOnRecord(day), day.status, spanOf(day), totalDays([day])]));

// A watcher notes a month before a change, and gives a test of whether it differs afterwards.

function watchRecords(db, calendar, month) {
  const query = { ...month, summarise: exported };
  const read = (current) => [...attendanceOfMany(db, current, query).values()].join();
  const before = read(calendar);
  return (changedCalendar) => read(changedCalendar) !== before;
}

function watchCalendar(db, calendar, month) {
  const changedIn = watchDays(calendar, month);
  return (changedCalendar) =>
    changedIn(changedCalendar).some((person) => {
      const [before, after] = attendanceBeforeAndAfter(db, person, month.now);
      return exported(before) !== exported(after);
    });
}

const guardWith = (watch) => (context, reach, change) =>
  context.transaction(() => {
    const { db } = context;
    const { orgId } = reach;
    const months = lockedMonths(db, orgId).filter((month) => isWithinReach(month, reach));
    if (!months.length) return change();

    const now = context.clock();
    const userIds = reach.userIds ?? everyoneIn(db, orgId);
    const before = loadCalendar(db, orgId, now);
    const differs = months.map((month) =>
      watch(db, before, { ...monthRange(month), userIds, now }),
    );
    const result = change();
    const after = loadCalendar(db, orgId, now);
    const month = months.find((_, index) => differs[index](after));
    if (month)
      throw conflict('payroll:errors.month_locked', { params: { month }, details: { month } });
    return result;
  });

/**
 * `(context, { orgId, userIds?, from, to? }, change)` runs `change()` in a transaction and gives its
 * result, or undoes it with a 409 if a locked month's figures would differ. The people and days say
 * what the change touches.
 */
export const keepingLockedMonths = guardWith(watchRecords);

/** The same for a change that touches no event or leave. It reads only those whose days it alters. */
export const keepingLockedCalendar = guardWith(watchCalendar);
