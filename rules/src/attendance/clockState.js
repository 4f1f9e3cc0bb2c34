import { DAY, HOUR, MINUTE, addDays } from '../time.js';
import { buildDays } from './days.js';
import { hasOutToConfirm } from './sessions.js';

const ASK_ABOUT_YESTERDAY_FOR = 18 * HOUR;
const LONG_DAY = 9 * HOUR;
const NUDGE_MARGIN = 15 * MINUTE;

/** A phone that stays offline past the days it was given carries on with plain 24-hour ones. */
function daysThrough(calendarDays, instant) {
  const days = [...calendarDays];
  while (days.at(-1).endsAt <= instant) {
    const last = days.at(-1);
    const span = { date: addDays(last.date, 1), startsAt: last.endsAt, endsAt: last.endsAt + DAY };
    days.push({ ...last, ...span, isWorkday: false, isExpected: false, holiday: null });
  }
  return days;
}

function stillFinishable(yesterday, today, now) {
  if (!yesterday?.missingClockOut || today.sessions.length > 0) return null;
  if (hasOutToConfirm(yesterday)) return null;
  const { at } = yesterday.sessions.at(-1).in;
  return now - at < ASK_ABOUT_YESTERDAY_FOR ? at : null;
}

/** Just after the shift, or a long day if it has no set end, and at the latest before it lapses. */
function nudgeTime({ clockedIn, sessions, isWorkday, workEndsAt, endsAt }) {
  if (!clockedIn) return null;
  const afterShift = ((isWorkday && workEndsAt) || sessions[0].in.at + LONG_DAY) + NUDGE_MARGIN;
  const beforeLapse = endsAt - NUDGE_MARGIN;
  return sessions.at(-1).in.at < afterShift ? Math.min(afterShift, beforeLapse) : beforeLapse;
}

/**
 * What the clock shows at an instant: `today`, the latest `dayToFix`, and `leftOpenAt`, the time of
 * yesterday's open clock-in for as long as the person may still be finishing that day. Someone who
 * is clocked in is reminded of it at `nudgeAt`.
 */
export function clockStateAt({ calendarDays, events, leave }, now) {
  const inOrder = [...events].sort((a, b) => a.at - b.at);
  const known = daysThrough(calendarDays, Math.max(now, inOrder.at(-1)?.at ?? now));
  const days = buildDays({ calendarDays: known, events: inOrder, leave, now }).map(
    (day, index) => ({ ...known[index], ...day }),
  );
  const index = days.findIndex((day) => now < day.endsAt);
  return {
    today: days[index],
    nudgeAt: nudgeTime(days[index]),
    leftOpenAt: stillFinishable(days[index - 1], days[index], now),
    // The first day is there only for the second to be paired by.
    dayToFix: days.slice(1).findLast((day) => day.missingClockOut || day.flagged.length > 0),
  };
}
