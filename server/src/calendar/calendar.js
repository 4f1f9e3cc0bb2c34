import { MINUTE, addDays, datesIn, weekdayOf } from '@punchline/rules/time';
import { instantOf, wallClock } from '@punchline/rules/zone';
import { findOrganisation } from '../organisation/queries.js';
import { findUser } from '../users/queries.js';
import { offsetsAround } from './zones.js';

const FRIDAY = 5;

/** An organisation's days: when each begins and ends, and who is expected at work on it. */
export function loadCalendar(db, orgId, now) {
  const { timeZone, workStart, lateGraceMin } = findOrganisation(db, orgId);
  const offsets = offsetsAround(timeZone, now);
  const startOf = (date) => instantOf(offsets, date, '00:00');

  function dayFor(joinedAt, date) {
    const workStartsAt = instantOf(offsets, date, workStart);
    const isWorkday = weekdayOf(date) <= FRIDAY;
    return {
      date,
      startsAt: startOf(date),
      endsAt: startOf(addDays(date, 1)),
      workStartsAt,
      lateAfter: workStartsAt + lateGraceMin * MINUTE,
      isWorkday,
      isExpected: isWorkday && joinedAt <= workStartsAt,
    };
  }

  return {
    /** `{ date, time }` on the organisation's wall at an instant. */
    wallClock: (instant) => wallClock(offsets, instant),
    /** The instant of a date's midnight. */
    startOf,
    /** The person's working day that an instant belongs to. */
    dateOf: (userId, instant) => wallClock(offsets, instant).date,
    /** The person's days, both ends included. */
    daysOf(userId, from, to) {
      const joinedAt = Date.parse(findUser(db, userId).joinedAt);
      return datesIn(from, to).map((date) => dayFor(joinedAt, date));
    },
  };
}
