import { notFound, orNotFound, ruleBroken } from '../http/errors.js';
import { isInScope, viewersOf } from '../scope.js';
import { activeAdminIds, findUser } from '../users/queries.js';
import { activeSupervisorIds, findRequest, pendingRequests } from './queries.js';

/**
 * The ids of a request's `reviewers` and `viewers`. `guests` are the Supervisors that an only
 * Admin's request goes to: they see that request, though its person may not be `inScope`.
 */
export function audienceOf(db, request) {
  const { userId, orgId } = request;
  const inScope = viewersOf(db, userId);
  const isAdmins = findUser(db, userId).role === 'admin';
  const usual = (isAdmins ? activeAdminIds(db, orgId) : inScope).filter((id) => id !== userId);
  const guests = guestsOf(db, request, usual);
  return { inScope, guests, reviewers: [...usual, ...guests], viewers: [...inScope, ...guests] };
}

function guestsOf(db, { orgId, status, guestReviewerIds }, usualReviewers) {
  if (status === 'pending') return usualReviewers.length > 0 ? [] : activeSupervisorIds(db, orgId);
  if (!guestReviewerIds) return [];
  return activeSupervisorIds(db, orgId).filter((id) => JSON.parse(guestReviewerIds).includes(id));
}

export function requirePerson(db, actor, userId) {
  if (!isInScope(db, actor, userId))
    throw ruleBroken('leave:errors.unknown_person', { field: 'userId' });
}

export function requireRequest(db, actor, id) {
  const request = orNotFound(findRequest(db, id));
  if (!audienceOf(db, request).viewers.includes(actor.id)) throw notFound();
  return request;
}

export const awaitingReviewBy = (db, actor) =>
  pendingRequests(db, actor.orgId).filter((request) =>
    audienceOf(db, request).reviewers.includes(actor.id),
  );
