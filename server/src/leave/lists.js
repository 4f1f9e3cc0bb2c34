import { NEWEST, positionOf, toPage } from '../http/paging.js';
import { peopleInScope, requireInScope, seesEveryone } from '../scope.js';
import { presenterFor } from './present.js';
import { closedGuestRequestIds, requestsBefore } from './queries.js';
import { awaitingReviewBy, requireRequest } from './reviewers.js';

const LATEST = ['9999-12-31', NEWEST];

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
    present: presenterFor(context, actor, { brief: true }),
  });
}
