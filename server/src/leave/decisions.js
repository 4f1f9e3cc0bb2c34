import { randomUUID } from 'node:crypto';
import { countDays } from '@punchline/rules/leave/balance';
import { recordAudit } from '../audit/record.js';
import { ApiError, conflict, forbidden, ruleBroken } from '../http/errors.js';
import { keepingLockedMonths } from '../monthLocks/guard.js';
import { setGroupRead } from '../notifications/queries.js';
import { announce, noticeGroupOf, wordsFor } from './announce.js';
import { handOver } from './handover.js';
import { ledgerFor } from './ledger.js';
import { readRequest } from './lists.js';
import {
  closeRequest,
  insertRevocation,
  markWhollyRevoked,
  revocationsOf,
  unrevokedDates,
} from './queries.js';
import { audienceOf, requireRequest } from './reviewers.js';

/** Makes a service that changes one request in one transaction, and answers with the result. */
const changingRequest = (change) => (context, actor, id, body) =>
  context.transaction(() => {
    change(context, actor, requireRequest(context.db, actor, id), body);
    return readRequest(context, actor, id);
  });

function requirePending({ status }) {
  if (status !== 'pending')
    throw conflict('leave:errors.already_decided', { params: { context: status } });
}

function requireReviewable(db, actor, request) {
  if (request.userId === actor.id) throw new ApiError(403, 'leave:errors.own_request');
  requirePending(request);
  if (!audienceOf(db, request).reviewers.includes(actor.id)) throw forbidden();
}

const close = ({ db, clock }, request, outcome) =>
  closeRequest(db, {
    ...outcome,
    id: request.id,
    guestReviewerIds: audienceOf(db, request).guests,
    closedAt: clock(),
  });

function decide(context, actor, request, status, reviewNote) {
  close(context, request, { status, reviewerId: actor.id, reviewNote });
  setGroupRead(context.db, noticeGroupOf(request));
  const notice = request.recorded ? 'recorded' : status;
  announce(context, actor, request, { event: 'leave.reviewed', notice });
}

/** For a change that puts `charges` on someone's calendar or takes them off it. */
function changeCalendar(context, actor, request, { key, charges, reason }, change) {
  const { orgId, userId, userName, start, end } = request;
  keepingLockedMonths(context, { orgId, userIds: [userId], from: start, to: end }, change);
  const params = { ...wordsFor(request), name: userName, days: countDays(charges) };
  recordAudit(context, actor, { area: 'balance', key, params, userId, reason });
}

export const approveRequest = changingRequest((context, actor, request, body) => {
  requireReviewable(context.db, actor, request);
  const ledger = ledgerFor(context, actor);
  const charges = ledger.chargesOf(request, unrevokedDates(context.db, request));
  const year = ledger.overdrawnYear(request, charges);
  if (year) {
    throw ruleBroken('leave:errors.balance_exceeded', {
      params: { year, name: request.userName, context: 'review' },
    });
  }
  changeCalendar(context, actor, request, { key: 'leave:audit.approved', charges }, () =>
    decide(context, actor, request, 'approved', body.reviewNote),
  );
  handOver(context, actor, request, body);
});

export const rejectRequest = changingRequest((context, actor, request, { reviewNote }) => {
  requireReviewable(context.db, actor, request);
  decide(context, actor, request, 'rejected', reviewNote);
});

export const cancelRequest = changingRequest((context, actor, request) => {
  if (request.userId !== actor.id) throw new ApiError(403, 'leave:errors.not_yours');
  requirePending(request);
  close(context, request, { status: 'cancelled' });
  announce(context, actor, request, { event: 'leave.changed', notice: 'cancelled' });
});

export const revokeLeave = changingRequest((context, actor, request, body) => {
  const { db, clock } = context;
  const { start = request.start, end = request.end, reason, clientId } = body;
  if (revocationsOf(db, request.id).some((earlier) => earlier.clientId === clientId)) return;
  if (request.status !== 'approved') throw conflict('leave:errors.not_approved');
  for (const [field, date] of Object.entries({ start, end })) {
    if (date < request.start || date > request.end)
      throw ruleBroken('leave:errors.outside_leave', { field });
  }

  const ledger = ledgerFor(context, actor);
  const dates = unrevokedDates(db, { ...request, start, end });
  if (dates.length === 0) throw conflict('leave:errors.already_revoked');
  const span = { start: dates[0], end: dates.at(-1) };
  const entry = { key: 'leave:audit.revoked', charges: ledger.chargesOf(request, dates), reason };
  changeCalendar(context, actor, { ...request, ...span }, entry, () => {
    insertRevocation(db, request, {
      ...span,
      id: randomUUID(),
      clientId,
      reason,
      actorId: actor.id,
      at: clock(),
    });
    if (ledger.chargesOf(request, unrevokedDates(db, request)).length === 0)
      markWhollyRevoked(db, request.id);
  });
  announce(context, actor, request, { event: 'leave.reviewed', notice: 'revoked', dates: span });
});
