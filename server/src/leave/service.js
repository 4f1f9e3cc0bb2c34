import { randomUUID } from 'node:crypto';
import { countDays } from '@punchline/rules/leave/balance';
import { datesIn } from '@punchline/rules/time';
import { ruleBroken } from '../http/errors.js';
import { requireInScope } from '../scope.js';
import { announce } from './announce.js';
import { approveRequest } from './decisions.js';
import { describeFollowUps } from './followUps.js';
import { balancesCharged, ledgerFor } from './ledger.js';
import { readRequest } from './lists.js';
import { bookedBetween, findRequest, findRequestByClientId, insertRequest } from './queries.js';
import { requirePerson } from './reviewers.js';

/** The first booked date with no room left for the request. Two half days fit in one date. */
function findClash(db, { userId, start, end, halfDay }) {
  const booked = bookedBetween(db, [userId], start, end);
  return halfDay && countDays(booked) < 1 ? undefined : booked[0];
}

function balanceRefusal(ledger, request, charges) {
  const year = ledger.overdrawnYear(request, charges);
  if (!year) return null;
  if (request.recorded)
    return ruleBroken('leave:errors.balance_exceeded', { params: { year, context: 'recorded' } });
  const count = countDays(charges, year);
  const { remaining } = ledger.balanceOf(request.userId, year);
  return ruleBroken('leave:errors.balance_exceeded', {
    params: count > 0 ? { year, count, remaining } : { year, context: 'carried' },
  });
}

function refusalOf(db, ledger, request, charges) {
  const context = request.recorded ? 'recorded' : undefined;
  if (charges.length === 0)
    return ruleBroken('leave:errors.no_working_day', { params: { context } });
  const clash = findClash(db, request);
  if (!clash) return balanceRefusal(ledger, request, charges);
  return ruleBroken('leave:errors.overlap', {
    params: { date: clash.date, context: context ? `${clash.status}_${context}` : clash.status },
  });
}

function assess(context, actor, fields) {
  const ledger = ledgerFor(context, actor);
  const request = { ...fields, orgId: actor.orgId };
  const charges = ledger.chargesOf(request, datesIn(request.start, request.end));
  return { ledger, request, charges, refusal: refusalOf(context.db, ledger, request, charges) };
}

/** What a request would cost, and why it would be refused, if it would. */
export function previewRequest(context, actor, { userId = actor.id, ...leave }, t) {
  requireInScope(context.db, actor, userId);
  const fields = { ...leave, userId, recorded: userId !== actor.id };
  const { ledger, request, charges, refusal } = assess(context, actor, fields);
  return {
    days: countDays(charges),
    balances: balancesCharged(ledger, request, charges),
    followUps: describeFollowUps(context, ledger.calendar, actor, request),
    refusal: refusal && refusal.toBody(t).error,
  };
}

/** Stores a request that can be granted and hands it to `proceed`, once for each `clientId`. */
const submit = (context, actor, fields, proceed) =>
  context.transaction(() => {
    const { db, clock } = context;
    const repeated = findRequestByClientId(db, fields.userId, fields.clientId);
    if (repeated) return { record: readRequest(context, actor, repeated.id), isNew: false };

    const { request, refusal } = assess(context, actor, fields);
    if (refusal) throw refusal;
    const id = randomUUID();
    insertRequest(db, { ...request, id, createdAt: clock() }, datesIn(request.start, request.end));
    proceed(findRequest(db, id));
    return { record: readRequest(context, actor, id), isNew: true };
  });

export const requestLeave = (context, actor, fields) =>
  submit(context, actor, { ...fields, userId: actor.id }, (request) =>
    announce(context, actor, request, { event: 'leave.requested', notice: 'requested' }),
  );

/** A reviewer enters someone's leave and approves it in one step. */
export function recordLeave(context, actor, { handover, ...fields }) {
  requirePerson(context.db, actor, fields.userId);
  // The handover is the reviewer's choice. As the person's wish it would reach beyond their scope.
  return submit(context, actor, { ...fields, handover: 'keep', recorded: true }, ({ id }) =>
    approveRequest(context, actor, id, { handover }),
  );
}
