import { clockStateAt } from '@punchline/rules/attendance/clockState';
import { addDays, monthOf } from '@punchline/rules/time';
import { attendanceOf } from '../calendar/attendance.js';
import { loadCalendar } from '../calendar/calendar.js';
import { correctionsOn } from '../corrections/queries.js';
import { datesAskedAbout, requestsOn } from '../corrections/requestQueries.js';
import { presentRequestsTo } from '../corrections/reviewers.js';
import { NEWEST, positionOf, toPage } from '../http/paging.js';
import { approvedLeaveBetween } from '../leave/approved.js';
import { isMonthLocked } from '../monthLocks/guard.js';
import { requireInScope } from '../scope.js';
import { findUser } from '../users/queries.js';
import { placeOf } from './pairing.js';
import { presentEvent, presentTimes } from './present.js';
import { eventsBefore, eventsBetween } from './queries.js';

const DAYS_EITHER_SIDE = 7;

/** All that a phone needs to work out its clock by itself, today and on the days to come. */
export function readClock({ db, clock }, actor) {
  const now = clock();
  const calendar = loadCalendar(db, actor.orgId, now);
  const date = calendar.dateOf(actor.id, now);
  const [from, to] = [addDays(date, -DAYS_EITHER_SIDE), addDays(date, DAYS_EITHER_SIDE)];
  const calendarDays = calendar.daysOf(actor.id, from, to);
  const stored = eventsBetween(db, actor.id, calendarDays[0].startsAt, calendarDays.at(-1).endsAt);
  const basis = {
    calendarDays,
    events: stored.map(({ clientId, type, at, held, confirmed }) => {
      return { clientId, type, at, held, confirmed };
    }),
    leave: approvedLeaveBetween(db, [actor.id], from, to),
  };
  const { status, clockedIn } = clockStateAt(basis, now).today;
  const requestedDates = datesAskedAbout(db, actor.id, from);
  return { now, date, status, clockedIn, requestedDates, ...basis };
}

export function readDay({ db, clock }, actor, { date, userId = actor.id }) {
  requireInScope(db, actor, userId);
  const now = clock();
  const calendar = loadCalendar(db, actor.orgId, now);
  const [figures] = attendanceOf(db, calendar, { userId, from: date, to: date, now });
  const [day] = calendar.daysOf(userId, date, date);
  return {
    ...figures,
    ...presentTimes(day, figures),
    userId,
    name: findUser(db, userId).name,
    isWorkday: day.isWorkday,
    hasBegun: day.startsAt <= now,
    locked: isMonthLocked(db, actor.orgId, monthOf(date)),
    flagged: figures.flagged.map(({ event, cause }) =>
      presentEvent(event, { date, review: cause }),
    ),
    corrections: correctionsOn(db, userId, date),
    requests: requestsOn(db, userId, date).map(presentRequestsTo(db, actor)),
  };
}

export function listEvents({ db, clock }, actor, { userId = actor.id, from, to, limit, cursor }) {
  requireInScope(db, actor, userId);
  const calendar = loadCalendar(db, actor.orgId, clock());
  const dayOn = (date) => calendar.daysOf(userId, date, date)[0];
  const since = from ? dayOn(from).startsAt : -NEWEST;
  const position = positionOf(cursor, [to ? dayOn(to).endsAt : NEWEST, '']);
  return toPage(eventsBefore(db, { userId, since, position, count: limit + 1 }), {
    limit,
    keyOf: ({ at, id }) => [at, id],
    present: (event) => presentEvent(event, placeOf(db, calendar, event)),
  });
}
