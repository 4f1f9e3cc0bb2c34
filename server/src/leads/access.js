import { mayDeleteLead } from '@punchline/rules/leads';
import { ApiError, forbidden, ruleBroken } from '../http/errors.js';
import { isInScope } from '../scope.js';
import { statusesOf } from '../statuses/queries.js';
import { findUser } from '../users/queries.js';
import { findLead } from './queries.js';

export function findVisibleLead(db, actor, id) {
  const lead = findLead(db, id, actor.id);
  return lead && isInScope(db, actor, lead.ownerId) ? lead : undefined;
}

/** The lead's stored row, or a 404 when it is absent, deleted or out of scope. */
export function requireLead(db, actor, id) {
  const lead = findVisibleLead(db, actor, id);
  if (!lead) throw new ApiError(404, 'leads:errors.not_found');
  return lead;
}

export function requireRightToDelete(actor, lead) {
  if (!mayDeleteLead(actor, lead)) throw forbidden();
}

export function requireStatus(db, actor, statusId) {
  const status = statusesOf(db, actor.orgId).find(({ id }) => id === statusId);
  if (!status) throw ruleBroken('leads:errors.unknown_status', { field: 'statusId' });
  return status;
}

export function requireReasonToFit(status, lostReason) {
  if (lostReason && status.kind !== 'lost')
    throw ruleBroken('leads:errors.not_lost', { field: 'lostReason' });
}

/** An owner must be active and in the scope of whoever assigns the lead. */
export function requireOwner(db, actor, ownerId) {
  const owner = isInScope(db, actor, ownerId) && findUser(db, ownerId);
  if (!owner) throw ruleBroken('leads:errors.invalid_owner', { field: 'ownerId' });
  if (!owner.active) throw ruleBroken('leads:errors.inactive_owner', { field: 'ownerId' });
  return owner;
}
