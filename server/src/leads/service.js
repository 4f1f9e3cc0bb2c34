import { AUTO_OWNER } from '@punchline/rules/leads';
import { chooseOwnerFor, recordRouting } from '../routing/service.js';
import { statusesOf } from '../statuses/queries.js';
import {
  requireLead,
  requireOwner,
  requireReasonToFit,
  requireRightToDelete,
  requireStatus,
} from './access.js';
import { addActivity } from './activities.js';
import { changeOwner, changeStatus } from './moves.js';
import { announce, noticeTo, ownerNotices, statusNotices } from './notices.js';
import { presentLead } from './present.js';
import { differences, removeLeads, storeEdits, storeLeads } from './store.js';

/** The `ownerId` that was asked for, with the `routing` that chose it if that was left to us. */
function resolveOwner(context, actor, { ownerId, teamId }) {
  if (ownerId !== AUTO_OWNER) return { ownerId };
  const routing = chooseOwnerFor(context, actor, teamId);
  return { ownerId: routing.owner.id, routing };
}

export const createLead = (context, actor, fields) =>
  context.transaction(() => {
    const { db, clock } = context;
    const firstOpen = statusesOf(db, actor.orgId).find(({ kind }) => kind === 'open');
    const status = fields.statusId ? requireStatus(db, actor, fields.statusId) : firstOpen;
    requireReasonToFit(status, fields.lostReason);
    const { ownerId = actor.id, routing } = resolveOwner(context, actor, fields);
    if (ownerId !== actor.id) requireOwner(db, actor, ownerId);

    const leads = storeLeads(context, [
      {
        ...fields,
        orgId: actor.orgId,
        statusId: status.id,
        ownerId,
        createdBy: actor.id,
        firstContactAt: status.id === firstOpen.id ? null : clock(),
      },
    ]);
    if (routing) recordRouting(context, leads[0].id, routing);
    announce(context, actor, leads, [noticeTo(ownerId, 'assigned', leads)]);
    return presentLead(db, leads[0]);
  });

function edit(context, actor, lead, details) {
  const changes = differences(lead, details);
  if (changes.length === 0) return [];
  storeEdits(context.db, lead, changes);
  addActivity(context, {
    leadId: lead.id,
    userId: actor.id,
    type: 'edited',
    key: 'leads:timeline.edited',
    params: { changes },
  });
  return [noticeTo(lead.ownerId, 'edited', [{ ...lead, ...details }])];
}

export const updateLead = (context, actor, id, changes) =>
  context.transaction(() => {
    const { db } = context;
    const { statusId, ownerId: wantedOwnerId, teamId, lostReason, ...details } = changes;
    const lead = requireLead(db, actor, id);
    const status = requireStatus(db, actor, statusId ?? lead.statusId);
    requireReasonToFit(status, lostReason);
    const isMoved = status.id !== lead.statusId;
    const { ownerId, routing } = resolveOwner(context, actor, { ownerId: wantedOwnerId, teamId });
    const newOwner = ownerId && ownerId !== lead.ownerId && requireOwner(db, actor, ownerId);
    const leads = [{ ...lead, ...details }];

    // A person is told once of a save, and of its weightiest part.
    let notices = edit(context, actor, lead, isMoved ? details : { ...details, lostReason });
    if (isMoved) {
      changeStatus(context, actor, leads, status, { lostReason, isContact: true });
      notices = statusNotices(leads, status);
    }
    if (newOwner) {
      changeOwner(context, actor, leads, newOwner);
      notices = ownerNotices(leads, newOwner);
    }
    if (routing) recordRouting(context, lead.id, routing);
    if (routing || notices.length > 0)
      announce(context, actor, [lead, { ...lead, ownerId: ownerId ?? lead.ownerId }], notices);
    return presentLead(db, lead);
  });

export const deleteLead = (context, actor, id) =>
  context.transaction(() => {
    const lead = requireLead(context.db, actor, id);
    requireRightToDelete(actor, lead);
    removeLeads(context, [lead.id]);
    announce(context, actor, [lead], [noticeTo(lead.ownerId, 'deleted', [lead])]);
  });
