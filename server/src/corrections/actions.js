// Each action rewrites events and gives its steps for the trail: `{ action, before?, after }`.
import { randomUUID } from 'node:crypto';
import { DAY } from '@punchline/rules/time';
import { daysAround, placeIn, placeOf } from '../clock/pairing.js';
import { eventsBetween, findEvent, insertEvent, updateEvent } from '../clock/queries.js';
import { conflict, ruleBroken } from '../http/errors.js';

const dated = (db, calendar, event) => ({ ...event, date: placeOf(db, calendar, event).date });

const lastCountedBefore = (days, at) =>
  days
    .flatMap((day) => day.sessions.flatMap((pair) => [pair.in, pair.out]))
    .findLast((event) => event && event.at < at);

export function requireUsableTime({ db, clock }, { id, userId, at }) {
  if (at > clock()) throw ruleBroken('corrections:errors.in_future', { field: 'at' });
  if (eventsBetween(db, userId, at, at + 1).some((other) => other.id !== id)) {
    throw ruleBroken('corrections:errors.time_taken', { field: 'at' });
  }
}

/**
 * A clock-out that a reviewer puts after the day's end needs no second look, unless the session
 * would then pass a whole day: more likely, a clock-in between the two has yet to be added.
 */
function settle(db, calendar, event) {
  const days = daysAround(db, calendar, event);
  const { date, review } = placeIn(days, event);
  if (review === 'after_day_end' && event.at - lastCountedBefore(days, event.at).at <= DAY) {
    updateEvent(db, { ...event, confirmed: 1 });
  }
  return { ...event, date };
}

function add(context, calendar, { userId, type, at }) {
  const { db } = context;
  const id = randomUUID();
  const receivedAt = context.clock();
  requireUsableTime(context, { id, userId, at });
  insertEvent(db, { id, userId, type, at, clientId: id, source: 'correction', receivedAt });
  return [{ action: 'add', after: settle(db, calendar, findEvent(db, id)) }];
}

function change(context, calendar, { event, type, at }) {
  const { db } = context;
  const before = dated(db, calendar, event);
  const changed = { ...event, type, at, held: null, confirmed: 0 };
  requireUsableTime(context, changed);
  updateEvent(db, changed);
  return [{ action: 'change', before, after: settle(db, calendar, changed) }];
}

function makeVoid({ db }, calendar, { event }) {
  const before = dated(db, calendar, event);
  updateEvent(db, { ...event, voided: 1 });
  return [{ action: 'void', before, after: before }];
}

/** Of two in a row of one type only one can count, so confirming the later voids the earlier. */
function voidRival(context, calendar, event) {
  const days = daysAround(context.db, calendar, event);
  const rival = lastCountedBefore(days, event.at);
  if (rival?.type !== event.type || rival.at < days[1].startsAt) {
    throw ruleBroken('corrections:errors.no_clock_in');
  }
  const steps = makeVoid(context, calendar, { event: findEvent(context.db, rival.id) });
  const hasAnother = placeOf(context.db, calendar, event).review === 'out_of_order';
  return hasAnother ? [...steps, ...voidRival(context, calendar, event)] : steps;
}

function confirm(context, calendar, { event }) {
  const { db } = context;
  const { date, review } = placeOf(db, calendar, event);
  if (!review) throw conflict('corrections:errors.not_under_review');
  if (event.at > context.clock()) throw ruleBroken('corrections:errors.still_ahead');
  const voided = review === 'out_of_order' ? voidRival(context, calendar, event) : [];
  const confirmed = { ...event, held: null, confirmed: Number(review === 'after_day_end') };
  updateEvent(db, confirmed);
  const after = settle(db, calendar, confirmed);
  return [...voided, { action: 'confirm', before: { ...event, date }, after }];
}

export const ACTIONS = { add, change, confirm, void: makeVoid };
