import { randomUUID } from 'node:crypto';
import { DAY, monthOf } from '@punchline/rules/time';
import { loadCalendar } from '../calendar/calendar.js';
import { publishAttendance } from '../clock/notices.js';
import { daysAround, placeOf } from '../clock/pairing.js';
import { conflict, forbidden, orNotFound, ruleBroken } from '../http/errors.js';
import { isMonthLocked } from '../monthLocks/guard.js';
import { setGroupRead } from '../notifications/queries.js';
import { requireInScope } from '../scope.js';
import { requireUsableTime } from './actions.js';
import * as requests from './requestQueries.js';
import { mayReview, reviewersOf } from './reviewers.js';
import { correctEvent, requireEvent } from './service.js';

const MOST_PENDING = 100;

const noticeGroupOf = (id) => `correction ${id}`;

/** A clock-out that would close the session left open the day before is a matter of that day. */
function dateOfProposal(db, calendar, { id, userId, type, at }) {
  const [dayBefore, day] = daysAround(db, calendar, { userId, at });
  const last = dayBefore.sessions.at(-1);
  const wasLeftOpen = last && (!last.out || last.out.id === id) && at - last.in.at <= DAY;
  const isFirstOfDay = day.sessions.every((pair) => pair.in.at > at);
  return type === 'out' && wasLeftOpen && isFirstOfDay ? dayBefore.date : day.date;
}

/** A time under review may be proposed as it stands, which asks for it to count. */
function requireChange(db, calendar, event, { type, at }) {
  if (event.type === type && event.at === at && !placeOf(db, calendar, event).review) {
    throw ruleBroken('corrections:errors.unchanged', { field: 'at' });
  }
}

export const requestCorrection = (context, actor, proposal) =>
  context.transaction(() => {
    const { db } = context;
    const { type, at, reason, eventId = null, clientId = null } = proposal;
    const userId = actor.id;
    const repeated = requests.findRequestByClientId(db, userId, clientId);
    if (repeated) return { record: repeated, isNew: false };

    const event = eventId && requireEvent(db, actor, { eventId, userId });
    const proposed = { id: eventId, userId, type, at };
    requireUsableTime(context, proposed);
    if (requests.countPending(db, [userId]) >= MOST_PENDING) {
      throw ruleBroken('corrections:errors.too_many_requests', { params: { limit: MOST_PENDING } });
    }
    const createdAt = context.clock();
    const calendar = loadCalendar(db, actor.orgId, createdAt);
    if (event) requireChange(db, calendar, event, proposed);
    const date = dateOfProposal(db, calendar, proposed);
    if (isMonthLocked(db, actor.orgId, monthOf(date))) {
      throw conflict('payroll:errors.month_locked', { params: { month: monthOf(date) } });
    }

    const id = randomUUID();
    const old = { oldType: event && event.type, oldAt: event && event.at };
    const request = { ...proposed, ...old, id, eventId, date, reason, clientId, createdAt };
    requests.insertRequest(db, request);
    publishAttendance(context, actor, userId, {
      to: reviewersOf(db, actor),
      key: 'corrections:notices.requested',
      params: { name: actor.name, date },
      groupKey: noticeGroupOf(id),
    });
    return { record: requests.findRequest(db, id), isNew: true };
  });

function close(db, actor, id, { status, reviewNote = null }) {
  const request = orNotFound(requests.findRequest(db, id));
  requireInScope(db, actor, request.userId);
  const isReview = status !== 'cancelled';
  const isAllowed = isReview ? mayReview(db, actor)(request.userId) : request.userId === actor.id;
  if (!isAllowed) throw forbidden();
  if (request.status !== 'pending') throw conflict('corrections:errors.already_decided');
  requests.closeRequest(db, { id, status, reviewNote, reviewerId: isReview ? actor.id : null });
  setGroupRead(db, noticeGroupOf(id));
  return requests.findRequest(db, id);
}

export const approveRequest = (context, actor, id, { reviewNote }) =>
  context.transaction(() => {
    const request = close(context.db, actor, id, { status: 'approved', reviewNote });
    const { userId, eventId, type, reason } = request;
    correctEvent(context, actor, { userId, eventId, type, at: Date.parse(request.at), reason });
    return request;
  });

export const rejectRequest = (context, actor, id, { reviewNote }) =>
  context.transaction(() => {
    const request = close(context.db, actor, id, { status: 'rejected', reviewNote });
    publishAttendance(context, actor, request.userId, {
      to: [request.userId],
      key: 'corrections:notices.rejected',
      params: { name: actor.name, date: request.date },
    });
    return request;
  });

export const cancelRequest = (context, actor, id) =>
  context.transaction(() => {
    const request = close(context.db, actor, id, { status: 'cancelled' });
    publishAttendance(context, actor, request.userId);
    return request;
  });
