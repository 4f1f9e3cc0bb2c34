import { countDays } from '@punchline/rules/leave/balance';
import { toIso } from '@punchline/rules/time';
import { remembering } from '../calendar/remembering.js';
import { peopleInScope } from '../scope.js';
import { describeFollowUps } from './followUps.js';
import { balancesCharged, ledgerFor } from './ledger.js';
import { revocationsOf, unrevokedDates } from './queries.js';
import { audienceOf } from './reviewers.js';

const MOST_OTHERS_NAMED = 5;

/** Who else is off on a request's working days, its own team first. */
function othersOff(bookedOn, request, charges) {
  const booked = charges.flatMap(({ date }) => bookedOn(date));
  const people = new Map();
  for (const { userId, name, teamId, date, status } of booked) {
    if (userId === request.userId) continue;
    const person = people.get(userId) ?? {
      userId,
      name,
      sameTeam: teamId === request.teamId,
      start: date,
    };
    people.set(userId, {
      ...person,
      end: date,
      status: person.status === 'approved' ? 'approved' : status,
    });
  }
  const ordered = [...people.values()].sort((a, b) => b.sameTeam - a.sameTeam);
  return { count: people.size, people: ordered.slice(0, MOST_OTHERS_NAMED) };
}

/**
 * Gives the function that turns a stored request into what `actor` may read of it. A `brief` one
 * leaves out the facts for review, which are slow to gather.
 */
export function presenterFor(context, actor, { brief } = {}) {
  const { db } = context;
  const ledger = ledgerFor(context, actor);
  let scope;
  // Requests wait in order of date, so those on one page share most of their days.
  const bookedOn = remembering((date) =>
    ledger.bookedWorkdays((scope ??= peopleInScope(db, actor)), date, date),
  );

  const factsForReview = (request, charges, { inScope }) => ({
    balances: inScope.includes(actor.id) ? balancesCharged(ledger, request, charges) : [],
    othersOff: othersOff(bookedOn, request, charges),
    followUps: describeFollowUps(context, ledger.calendar, actor, request),
  });

  return (request) => {
    const { id, userId, userName, type, start, end, status, reviewerId, reviewerName } = request;
    const audience = audienceOf(db, request);
    const isReviewer = audience.reviewers.includes(actor.id);
    const canReview = isReviewer && status === 'pending';
    const confided = (words) => (isReviewer || userId === actor.id ? words : null);
    const charges = ledger.chargesOf(request, unrevokedDates(db, request));
    return {
      id,
      userId,
      userName,
      type,
      start,
      end,
      halfDay: Boolean(request.halfDay),
      days: countDays(charges),
      reason: confided(request.reason),
      handover: request.handover,
      recorded: Boolean(request.recorded),
      status,
      reviewerId,
      reviewerName,
      reviewNote: confided(request.reviewNote),
      createdAt: toIso(request.createdAt),
      closedAt: toIso(request.closedAt),
      revocations: revocationsOf(db, id).map((revocation) => ({
        ...revocation,
        reason: confided(revocation.reason),
        at: toIso(revocation.at),
      })),
      hasNoReviewer: status === 'pending' && audience.reviewers.length === 0,
      canReview,
      ...(canReview && !brief && factsForReview(request, charges, audience)),
    };
  };
}
