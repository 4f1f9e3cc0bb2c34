import { MINUTE, toIso } from '../time.js';

export const MINUTES_IN_DAY = 24 * 60;

const toMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const toTimeOfDay = (minutes) => toIso(minutes * MINUTE).slice(11, 16);

export const isOvernight = ({ start, end }) => end !== null && end < start;

/**
 * A schedule's times as minutes after its date's midnight: when the day turns over to that date,
 * and when work starts and ends. The organisation's usual hours have no end.
 */
export function shiftMinutes(schedule) {
  const start = toMinutes(schedule.start);
  const end = schedule.end && toMinutes(schedule.end);
  return isOvernight(schedule)
    ? { turnover: Math.floor((end + start) / 2), start, end: end + MINUTES_IN_DAY }
    : { turnover: toMinutes(schedule.turnover ?? '00:00'), start, end };
}
