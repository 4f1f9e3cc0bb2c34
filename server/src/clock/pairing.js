import { pairEvents } from '@punchline/rules/attendance/sessions';
import { addDays } from '@punchline/rules/time';
import { eventsToPair } from './queries.js';

/** A person's calendar days, both ends included, each with its `sessions` and `flagged`. */
export function pairedDays(db, calendar, userId, from, to) {
  // A session may end on the day after it began, so the days on either side are read too.
  const days = calendar.daysOf(userId, addDays(from, -1), addDays(to, 1));
  const pairs = pairEvents(days, eventsToPair(db, userId, days[0].startsAt, days.at(-1).endsAt));
  return days.slice(1, -1).map((day, index) => ({ ...day, ...pairs[index + 1] }));
}

/** The three days whose pairing an event can change. */
export function daysAround(db, calendar, { userId, at }) {
  const date = calendar.dateOf(userId, at);
  return pairedDays(db, calendar, userId, addDays(date, -1), addDays(date, 1));
}

/** Given the days around an event: the `date` it belongs to, and why it is under `review`, if so. */
export function placeIn(days, { id }) {
  for (const { date, sessions, flagged } of days) {
    const flag = flagged.find(({ event }) => event.id === id);
    if (flag || sessions.some((pair) => pair.out?.id === id)) {
      return { date, review: flag?.cause ?? null };
    }
  }
  return { date: days[1].date, review: null };
}

export const placeOf = (db, calendar, event) => placeIn(daysAround(db, calendar, event), event);
