import { attendanceOf } from '../calendar/attendance.js';
import { loadCalendar } from '../calendar/calendar.js';
import { presentEvent, presentTimes } from '../clock/present.js';
import { findEvent } from '../clock/queries.js';
import { NEWEST, positionOf, toPage } from '../http/paging.js';
import { peopleInScope } from '../scope.js';
import { toRecord } from './queries.js';
import { countPending, requestsBefore } from './requestQueries.js';
import { mayReview, presentRequestsTo } from './reviewers.js';
import { countUnresolved, unresolvedBefore } from './unresolvedQueries.js';

const AFTER_EVERY_DAY = ['9999', ''];

/** How much waits for the actor. */
export const countWaiting = ({ db, clock }, actor) => ({
  requests: countPending(db, peopleInScope(db, actor).filter(mayReview(db, actor))),
  unresolved: actor.role === 'admin' ? countUnresolved(db, actor.orgId, clock()) : 0,
});

export function listUnresolved({ db, clock }, { orgId }, { limit, cursor }) {
  const now = clock();
  const calendar = loadCalendar(db, orgId, now);
  const position = positionOf(cursor, AFTER_EVERY_DAY);
  return toPage(unresolvedBefore(db, { orgId, now, position, count: limit + 1 }), {
    limit,
    keyOf: ({ date, eventId }) => [date, eventId],
    present({ eventId, userId, name, date, cause }) {
      const review = cause === 'missing_clock_out' ? null : cause;
      const event = presentEvent(findEvent(db, eventId), { date, review });
      const [day] = calendar.daysOf(userId, date, date);
      const [figures] = attendanceOf(db, calendar, { userId, from: date, to: date, now });
      return { id: eventId, userId, name, date, cause, event, ...presentTimes(day, figures) };
    },
  });
}

export function listRequests({ db }, actor, { status, limit, cursor }) {
  const [seq] = positionOf(cursor, [NEWEST]);
  const userIds = peopleInScope(db, actor);
  const present = presentRequestsTo(db, actor);
  return toPage(requestsBefore(db, { userIds, status, seq, count: limit + 1 }), {
    limit,
    keyOf: (row) => [row.seq],
    present: (row) => present(toRecord(row)),
  });
}
