// A change of status or owner, the same for one lead as for thousands.
import { groupRows } from '../db/groupRows.js';
import { moveReminders } from '../reminders/handover.js';
import { statusesOf } from '../statuses/queries.js';
import { findUser } from '../users/queries.js';
import { addActivities } from './activities.js';
import { updateOwner, updateStatus, withOpenReminders } from './queries.js';

const idsOf = (leads) => leads.map((lead) => lead.id);

export function changeStatus(context, actor, leads, status, { lostReason, isContact }) {
  const { db, clock } = context;
  const statuses = statusesOf(db, actor.orgId);
  for (const [statusId, group] of groupRows(leads, 'statusId')) {
    const before = statuses.find(({ id }) => id === statusId);
    updateStatus(db, idsOf(group), {
      statusId: status.id,
      sameKind: before.kind === status.kind,
      closedAt: status.kind === 'open' ? null : clock(),
      lostReason,
    });
    addActivities(context, idsOf(group), {
      userId: actor.id,
      type: 'status_change',
      key: lostReason ? 'leads:timeline.lost' : 'leads:timeline.statusChanged',
      params: { from: before.name, to: status.name, reason: lostReason },
      isContact,
    });
  }
}

export function changeOwner(context, actor, leads, owner) {
  const { db } = context;
  for (const [fromUserId, group] of groupRows(leads, 'ownerId')) {
    const ids = idsOf(group);
    updateOwner(db, ids, owner.id);
    for (const leadId of withOpenReminders(db, ids))
      moveReminders(context, { leadId, fromUserId, toUserId: owner.id });
    addActivities(context, ids, {
      userId: actor.id,
      type: 'reassigned',
      key: 'leads:timeline.reassigned',
      params: { from: findUser(db, fromUserId).name, to: owner.name },
    });
  }
}
