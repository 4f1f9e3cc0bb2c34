import { NEWEST, pageOfAll, positionOf, toPage } from '../http/paging.js';
import { peopleInScope, requireInScope, seesEveryone } from '../scope.js';
import { presenterFor } from './present.js';
import { closedGuestRequestIds, pendingRequests, requestsBefore } from './queries.js';
import { audienceOf, requireRequest } from './reviewers.js';

const LATEST = ['9999-12-31', NEWEST];

const awaitingReviewBy = (db, actor) =>
  pendingRequests(db, actor.orgId).filter((request) =>
    audienceOf(db, request).reviewers.includes(actor.id),
  );

function whoseRequests(db, actor, userId) {
  if (userId) {
    requireInScope(db, actor, userId);
    return { userIds: [userId] };
  }
  if (seesEveryone(actor)) return { orgId: actor.orgId };
  const userIds = peopleInScope(db, actor);
  if (actor.role !== 'supervisor') return { userIds };
  const ids = [
    ...awaitingReviewBy(db, actor).map(({ id }) => id),
    ...closedGuestRequestIds(db, actor),
  ];
  return { userIds, ids };
}

export const readRequest = (context, actor, id) =>
  presenterFor(context, actor)(requireRequest(context.db, actor, id));

export function listRequests(context, actor, { userId, status, year, limit, cursor }) {
  const filters = { ...whoseRequests(context.db, actor, userId), status, year };
  return toPage(requestsBefore(context.db, filters, positionOf(cursor, LATEST), limit + 1), {
    limit,
    keyOf: ({ start, seq }) => [start, seq],
    present: presenterFor(context, actor),
  });
}

export function listApprovals(context, actor, query) {
  const waiting = awaitingReviewBy(context.db, actor);
  const { items, nextCursor } = pageOfAll(waiting, query);
  return { items: items.map(presenterFor(context, actor)), nextCursor, total: waiting.length };
}
