import {
  EARLY_ARRIVAL_MINUTES,
  MINUTES_IN_DAY,
  MONDAY_TO_FRIDAY,
  shiftMinutes,
} from '@punchline/rules/attendance/shifts';
import { HOUR, MINUTE } from '@punchline/rules/time';

/** A move across the date line can swallow a day, so a day's start depends on the two before it. */
export const DATES_BEFORE = 2;

const toDuration = (hours) => (hours === null ? null : Math.round(hours * HOUR));

export const toShift = (schedule) => ({
  ...shiftMinutes(schedule),
  workdays: schedule.workdays,
  unpaidBreakMs: schedule.breakMin * MINUTE,
  breakAfterMs: toDuration(schedule.breakAfterHours),
});

/** The shift of someone with no schedule. */
export const usualShift = (start) =>
  toShift({ workdays: MONDAY_TO_FRIDAY, start, end: null, breakMin: 0, breakAfterHours: 0 });

/**
 * A day ends at its own turnover, unless the person moves to a schedule that starts before it, as
 * from nights to days. Then it ends in time for an early arrival, though never during its shift.
 */
function turnoverBetween(shift, isScheduled, nextShift) {
  const shiftEnd = isScheduled ? shift.end - MINUTES_IN_DAY : -Infinity;
  const earlyArrival = nextShift.start - EARLY_ARRIVAL_MINUTES;
  return Math.min(shift.turnover, Math.max(nextShift.turnover, earlyArrival, shiftEnd));
}

/**
 * The days of someone who works `shifts` on `dates`. Each starts where the one before ends, so
 * every instant is in exactly one. The first `DATES_BEFORE` dates and the last only give context.
 */
export function workingDays(dates, shifts, holidays) {
  let previousEnd = -Infinity;
  const days = dates.slice(0, -1).map(({ date, rules, weekday, instantAt }, index) => {
    const shift = shifts[index];
    const holiday = holidays.get(date) ?? null;
    const isScheduled = shift.workdays.includes(weekday);
    const isWorkday = isScheduled && holiday === null;
    const turnover = turnoverBetween(shift, isScheduled, shifts[index + 1]);
    const startsAt = previousEnd;
    const endsAt = Math.max(startsAt, instantAt(MINUTES_IN_DAY + turnover));
    const uncutEnd = instantAt(MINUTES_IN_DAY + shift.turnover);
    const workStartsAt = instantAt(shift.start);
    const lateAfter = workStartsAt + rules.lateGraceMin * MINUTE;
    // A change can put the start of work before its own day. Nobody could have come on time.
    const canBeOnTime = startsAt <= workStartsAt;
    previousEnd = endsAt;
    return {
      date,
      startsAt,
      endsAt,
      outCountsUntil: uncutEnd,
      workStartsAt,
      workEndsAt: shift.end === null ? null : instantAt(shift.end),
      lateAfter: canBeOnTime ? lateAfter : uncutEnd,
      holiday,
      isScheduled,
      isWorkday,
      isExpected: isWorkday && canBeOnTime,
      employed: true,
      hasLeft: false,
      unpaidBreakMs: shift.unpaidBreakMs,
      breakAfterMs: shift.breakAfterMs,
      dailyOvertimeAfterMs: toDuration(rules.dailyOvertimeHours),
      weeklyOvertimeAfterMs: toDuration(rules.weeklyOvertimeHours),
      daysIntoWeek: (weekday - rules.weekStartsOn + 7) % 7,
    };
  });
  return days.slice(DATES_BEFORE);
}
