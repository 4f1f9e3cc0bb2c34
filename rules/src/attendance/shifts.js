import { MINUTE, toIso } from '../time.js';

export const MINUTES_IN_DAY = 24 * 60;
export const EARLY_ARRIVAL_MINUTES = 120;

const toMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const toTimeOfDay = (minutes) => toIso(minutes * MINUTE).slice(11, 16);

/** A guess at the length of a shift that has no set end. */
export const USUAL_SHIFT_MINUTES = 8 * 60;

export const usualEnd = (start) => toTimeOfDay(toMinutes(start) + USUAL_SHIFT_MINUTES);

export const isOvernight = ({ start, end }) => end !== null && end < start;

/** Midnight, or the evening before for work that starts so soon after it that people arrive then. */
function usualTurnover(start, end) {
  if (end === null) return 0;
  const midway = Math.ceil((end + start) / 2) - MINUTES_IN_DAY / 2;
  return Math.min(0, Math.max(midway, start - EARLY_ARRIVAL_MINUTES));
}

/**
 * A schedule's times as minutes after its date's midnight: when the day turns over to that date,
 * and when work starts and ends. The organisation's usual hours have no end.
 */
export function shiftMinutes(schedule) {
  const start = toMinutes(schedule.start);
  const end = schedule.end && toMinutes(schedule.end);
  if (isOvernight(schedule))
    return { turnover: Math.floor((end + start) / 2), start, end: end + MINUTES_IN_DAY };
  const turnover = schedule.turnover ? toMinutes(schedule.turnover) : usualTurnover(start, end);
  return { turnover, start, end };
}

export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
