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
import { announce, noticeTo } from './notices.js';
import { presentLead } from './present.js';
import { differences, removeLeads, storeEdits, storeLeads } from './store.js';

export const createLead = (context, actor, { ownerId = actor.id, ...fields }) =>
  context.transaction(() => {
    const { db, clock } = context;
    const firstOpen = statusesOf(db, actor.orgId).find(({ kind }) => kind === 'open');
    const status = fields.statusId ? requireStatus(db, actor, fields.statusId) : firstOpen;
    requireReasonToFit(status, fields.lostReason);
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

export const updateLead = (context, actor, id, { statusId, ownerId, lostReason, ...details }) =>
  context.transaction(() => {
    const { db } = context;
    const lead = requireLead(db, actor, id);
    const status = requireStatus(db, actor, statusId ?? lead.statusId);
    requireReasonToFit(status, lostReason);
    const isMoved = status.id !== lead.statusId;
    const newOwner = ownerId && ownerId !== lead.ownerId && requireOwner(db, actor, ownerId);
    const leads = [{ ...lead, ...details }];

    // A person is told once of a save, and of its weightiest part.
    let notices = edit(context, actor, lead, isMoved ? details : { ...details, lostReason });
    if (isMoved)
      notices = changeStatus(context, actor, leads, status, { lostReason, isContact: true });
    if (newOwner) notices = changeOwner(context, actor, leads, newOwner);
    if (notices.length > 0)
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
