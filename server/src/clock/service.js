import { randomUUID } from 'node:crypto';
import { DOUBLE_TAP, LONGEST_WAIT, doubtAbout } from '@punchline/rules/attendance/taps';
import { matchWorkplace } from '@punchline/rules/attendance/workplaces';
import { monthOf } from '@punchline/rules/time';
import { loadCalendar } from '../calendar/calendar.js';
import { noteUnresolved } from '../corrections/unresolved.js';
import { ruleBroken } from '../http/errors.js';
import { isMonthLocked, keepingLockedMonths } from '../monthLocks/guard.js';
import { workplacesOf } from '../workplaces/queries.js';
import { announceTap } from './notices.js';
import { daysAround, placeIn, placeOf } from './pairing.js';
import { presentEvent } from './present.js';
import { eventsBetween, findEventByClientId, insertEvent } from './queries.js';

function eventFrom(db, actor, tap, now) {
  const isQueued = tap.source === 'queued';
  return {
    ...tap,
    ...matchWorkplace(tap.lat === null ? [] : workplacesOf(db, actor.orgId), tap),
    id: randomUUID(),
    userId: actor.id,
    at: isQueued ? tap.at : now - Math.round(Math.min(tap.waitedMs, LONGEST_WAIT)),
    receivedAt: now,
    held: isQueued ? doubtAbout(tap.at, now) : null,
  };
}

const findRepeated = (db, { userId, clientId, at, held }) =>
  findEventByClientId(db, userId, clientId) ??
  // A true tap must not be swallowed by one that a wrong clock had put at the same time.
  eventsBetween(db, userId, at - DOUBLE_TAP, at + DOUBLE_TAP + 1).find(
    (neighbour) => held || neighbour.held !== 'future_time',
  );

function storeOnline({ db }, calendar, event) {
  insertEvent(db, event);
  const days = daysAround(db, calendar, event);
  const breaksOrder = (flag) => flag.cause === 'out_of_order' && flag.event.at >= event.at;
  if (days.some((day) => day.flagged.some(breaksOrder))) {
    throw ruleBroken(`clock:errors.already_${event.type}`);
  }
  return days;
}

function storeQueued(context, calendar, event, orgId) {
  const { db } = context;
  const date = calendar.dateOf(event.userId, event.at);
  const setAside = { ...event, held: 'month_locked' };
  try {
    keepingLockedMonths(context, { orgId, userIds: [event.userId], from: date, to: date }, () =>
      insertEvent(db, isMonthLocked(db, orgId, monthOf(date)) ? setAside : event),
    );
  } catch (error) {
    if (error.status !== 409) throw error;
    insertEvent(db, setAside);
  }
  return daysAround(db, calendar, event);
}

export const recordClockEvent = (context, actor, tap) =>
  context.sharedTransaction(() => {
    const { db } = context;
    const now = context.clock();
    const calendar = loadCalendar(db, actor.orgId, now);
    const event = eventFrom(db, actor, tap, now);
    const repeated = findRepeated(db, event);
    if (repeated) {
      return { record: presentEvent(repeated, placeOf(db, calendar, repeated)), isNew: false };
    }

    const store = tap.source === 'queued' ? storeQueued : storeOnline;
    const days = store(context, calendar, event, actor.orgId);
    const place = placeIn(days, event);
    noteUnresolved(db, actor.id, days);
    announceTap(context, actor, calendar, { event, days, place });
    return { record: presentEvent(event, place), isNew: true };
  });
