import { SECOND } from '../time.js';
import { clockedTime, createOvertimeCounter, unpaidBreak } from './hours.js';
import { pairEvents } from './sessions.js';

const NO_LEAVE = Object.freeze({ annual: 0, sick: 0, unpaid: 0 });

function leaveByDate(rows) {
  const byDate = new Map();
  for (const { date, type, portion } of rows) {
    const taken = byDate.get(date) ?? NO_LEAVE;
    byDate.set(date, { ...taken, [type]: taken[type] + portion });
  }
  return byDate;
}

// Clocks show whole seconds, so all of 09:10:00 is within a grace that ends at 09:10.
const isPastGrace = (day, instant) => instant >= day.lateAfter + SECOND;

/** Whether a day's first clock-in is late. It never is on a day off, or on one with any `leave`. */
export const isLate = (day, firstIn, leave) =>
  day.isWorkday && !leave && isPastGrace(day, firstIn.at);

const isOver = (day, instant) => instant >= day.endsAt;

/** All that `buildDays` takes from `now`. While this stays the same, so does its answer. */
export const progressOf = (calendarDays, now) =>
  calendarDays.map((day) => [isPastGrace(day, now), isOver(day, now)]);

// A tap that arrives after its month was locked waits for review without altering the month.
const needsAttention = ({ cause }) => cause !== 'month_locked';

function statusOf(day, leave, late, present, absent) {
  if (leave) return 'leave';
  if (present) return late ? 'late' : 'present';
  if (absent) return 'absent';
  return day.holiday === null ? null : 'holiday';
}

/**
 * Turns a person's calendar days and events, both oldest first, and their approved `leave` into
 * their attendance. Every figure in the product comes from here. `present`, `late`, `absent`,
 * `leave` and `holiday` are parts of a day: 0, 0.5 or 1.
 */
export function buildDays({ calendarDays, events, leave: approved = [], now }) {
  const leaveOn = leaveByDate(approved);
  const countOvertime = createOvertimeCounter();

  return pairEvents(calendarDays, events).map(({ sessions, flagged }, index) => {
    const day = calendarDays[index];
    const firstIn = sessions.length > 0 ? sessions[0].in : null;
    const isOpen = firstIn !== null && sessions[sessions.length - 1].out === null;
    const missingClockOut = isOpen && isOver(day, now);

    const leaveByType = (day.isWorkday && !day.hasLeft && leaveOn.get(day.date)) || NO_LEAVE;
    const leave = leaveByType.annual + leaveByType.sick + leaveByType.unpaid;
    const present = firstIn ? 1 - leave : 0;
    const late = firstIn && isLate(day, firstIn, leave) ? 1 : 0;
    const absent = !firstIn && day.isExpected && isPastGrace(day, now) ? 1 - leave : 0;

    const clockedMs = clockedTime(sessions);
    const breakMs = unpaidBreak(day, sessions, clockedMs);
    const workedMs = clockedMs - breakMs;

    return {
      date: day.date,
      status: statusOf(day, leave, late, present, absent),
      employed: day.employed,
      present,
      late,
      lateMs: late ? firstIn.at - day.workStartsAt : 0,
      absent,
      leave,
      leaveByType,
      holiday: day.holiday !== null && day.isScheduled && !firstIn ? 1 : 0,
      holidayName: day.holiday,
      workedMs,
      breakMs,
      overtimeMs: countOvertime(day, workedMs),
      clockedIn: isOpen && !missingClockOut,
      missingClockOut,
      unresolved: missingClockOut || flagged.some(needsAttention),
      sessions,
      flagged,
    };
  });
}

/** Exact sums of days from `buildDays`, or of other totals. Round them once, when they are shown. */
export function totalDays(days) {
  const total = {
    present: 0,
    late: 0,
    lateMs: 0,
    absent: 0,
    leave: 0,
    leaveByType: { ...NO_LEAVE },
    holiday: 0,
    workedMs: 0,
    breakMs: 0,
    overtimeMs: 0,
    unresolved: 0,
  };
  for (const day of days) {
    total.present += day.present;
    total.late += day.late;
    total.lateMs += day.lateMs;
    total.absent += day.absent;
    total.leave += day.leave;
    total.holiday += day.holiday;
    total.workedMs += day.workedMs;
    total.breakMs += day.breakMs;
    total.overtimeMs += day.overtimeMs;
    total.unresolved += Number(day.unresolved);
    if (day.leave) for (const type in NO_LEAVE) total.leaveByType[type] += day.leaveByType[type];
  }
  return total;
}
