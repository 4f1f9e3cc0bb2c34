import { findOrganisation } from '../organisation/queries.js';
import { viewersOf } from '../scope.js';
import { activeAdminIds } from '../users/queries.js';

const supervisorsApprove = (db, orgId) =>
  Boolean(findOrganisation(db, orgId).supervisorsApproveCorrections);

export const reviewersOf = (db, { id, orgId }) =>
  supervisorsApprove(db, orgId) ? viewersOf(db, id) : activeAdminIds(db, orgId);

/** Gives a test of whether the actor may decide the requests of someone in their scope. */
export function mayReview(db, actor) {
  const reviewsTeam = supervisorsApprove(db, actor.orgId);
  return (userId) => actor.role === 'admin' || (reviewsTeam && userId !== actor.id);
}

/** Gives a function that adds `canReview` to a request. */
export function presentRequestsTo(db, actor) {
  const reviews = mayReview(db, actor);
  return (request) => ({
    ...request,
    canReview: request.status === 'pending' && reviews(request.userId),
  });
}
