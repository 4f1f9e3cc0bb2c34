// A correction's `target` is an `event` to put right, or the type that it is `adding`, perhaps to
// end the session `openedBy` a clock-in. Its `day` has the person and their shift.
import { USUAL_SHIFT_MINUTES } from '@punchline/rules/attendance/shifts';
import { OPPOSITE_TYPE } from '@punchline/rules/attendance/taps';
import { HOUR, MINUTE, toIso } from '@punchline/rules/time';

/** What can be done about the target, the likeliest first. */
export function actionsFor({ event }, isAdmin) {
  if (!event) return ['add'];
  const adding = event.review === 'out_of_order' ? ['add'] : [];
  if (!isAdmin) return [...adding, 'change'];
  return [...adding, ...(event.review ? ['confirm'] : []), 'change', 'void'];
}

/** The counted time of the same type that an out-of-order one follows, if there is one. */
export function rivalOf({ sessions }, event) {
  if (event?.review !== 'out_of_order') return undefined;
  return sessions.map((pair) => pair[event.type]).findLast((other) => other?.at < event.at);
}

/** The other end of an hour's break between two times of one type, or midway if they are close. */
function timeBetween(earlier, later) {
  const [from, to] = [Date.parse(earlier.at), Date.parse(later.at)];
  const away = Math.min(HOUR, (to - from) / 2);
  return later.type === 'in' ? to - away : from + away;
}

function likelyAddition(day, { event, adding, openedBy }) {
  const shiftStart = Date.parse(day.workStartsAt);
  if (event) {
    const rival = rivalOf(day, event);
    const hourBefore = Date.parse(event.at) - HOUR;
    const at = rival ? timeBetween(rival, event) : Math.min(shiftStart, hourBefore);
    return { type: OPPOSITE_TYPE[event.type], at };
  }
  if (adding === 'in') return { type: 'in', at: Math.min(shiftStart, Date.now()) };
  const shiftEnd = day.workEndsAt
    ? Date.parse(day.workEndsAt)
    : shiftStart + USUAL_SHIFT_MINUTES * MINUTE;
  const hourIn = openedBy ? Date.parse(openedBy.at) + HOUR : 0;
  return { type: 'out', at: Math.min(Math.max(shiftEnd, hourIn), Date.now()) };
}

function onTheWall(instant, format) {
  const { date, time } = format.wallClock(instant);
  return `${date}T${time}`;
}

/** The `type`, `at` and usual `reason` that the form starts from. */
export function draftOf({ action, day, target, format, t }) {
  const { type, at } = action === 'add' ? likelyAddition(day, target) : target.event;
  const reason = t(`corrections:reasons.${action === 'add' ? type : action}`);
  return { type, at: onTheWall(at, format), reason };
}

export function bodyOf({ action, day, target: { event }, format }, { type, at, ...rest }) {
  const instant = toIso(format.instantOf(...at.split('T')));
  if (action === 'add') return { ...rest, userId: day.userId, type, at: instant };
  if (action !== 'change') return { ...rest, eventId: event.id, [action]: true };
  // A time that was left alone keeps its seconds.
  const isSameTime = at === onTheWall(event.at, format);
  return { ...rest, eventId: event.id, type, at: isSameTime ? event.at : instant };
}
