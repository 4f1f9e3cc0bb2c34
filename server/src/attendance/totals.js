import { hash } from 'node:crypto';
import { progressOf, totalDays } from '@punchline/rules/attendance/days';
import { remembering } from '../calendar/remembering.js';

/** False for a day outside someone's employment on which nothing was recorded. */
export const isOnRecord = (day) =>
  day.employed || day.sessions.length > 0 || day.leave > 0 || day.unresolved;

/** Null for someone with no day on record. */
export const totalsOf = (days) => (days.some(isOnRecord) ? totalDays(days) : null);

const lastByPerson = new Map();

/**
 * Gives the function that totals a timesheet of the range. An open report is read again at every
 * tap, so a person's last totals are used again when all that they were made of is still the same.
 */
export function createTotaller({ from, now }) {
  const describeDays = remembering((days) =>
    hash('sha256', JSON.stringify([from, days, progressOf(days, now)])),
  );
  return ({ userId, calendarDays, packedEvents, leave, toDays }) => {
    // Former staff have calendars of their own, which take longer to describe than to add up.
    if (packedEvents === '[]') return totalsOf(toDays());
    const madeOf = [describeDays(calendarDays), packedEvents, JSON.stringify(leave)];
    const isKnown = lastByPerson.get(userId)?.madeOf.every((part, place) => part === madeOf[place]);
    if (!isKnown) lastByPerson.set(userId, { madeOf, totals: totalsOf(toDays()) });
    return lastByPerson.get(userId).totals;
  };
}
