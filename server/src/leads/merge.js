import { fromMilli } from '@punchline/rules/money';
import { ruleBroken } from '../http/errors.js';
import { mergeReminders, moveReminders } from '../reminders/handover.js';
import { findVisibleLead, requireLead, requireRightToDelete } from './access.js';
import { addActivity, moveActivities } from './activities.js';
import { announce, noticeTo } from './notices.js';
import { presentLead } from './present.js';
import { markContacted } from './queries.js';
import { differences, removeLeads, storeEdits } from './store.js';

const isEmpty = (value) => value === null || value === '';

/** Fills the kept lead's empty fields, and gives all that the duplicate had different. */
function takeDetails(db, kept, { name, company, phone, email, valueMilli, notes }) {
  const details = { name, company, phone, email, value: fromMilli(valueMilli), notes };
  const offered = differences(kept, details).filter(({ to }) => !isEmpty(to));
  storeEdits(
    db,
    kept,
    offered.filter(({ from }) => isEmpty(from)),
  );
  return offered.map(({ field, to }) => ({ field, to }));
}

/** The kept lead takes the duplicate's timeline and reminders, and the duplicate is deleted. */
export const mergeLeads = (context, actor, id, { duplicateId }) =>
  context.transaction(() => {
    const { db } = context;
    const kept = requireLead(db, actor, id);
    const duplicate = findVisibleLead(db, actor, duplicateId);
    if (!duplicate || duplicate.id === kept.id)
      throw ruleBroken('leads:errors.invalid_duplicate', { field: 'duplicateId' });
    for (const lead of [kept, duplicate]) requireRightToDelete(actor, lead);

    const changes = takeDetails(db, kept, duplicate);
    if (duplicate.firstContactAt) markContacted(db, [kept.id], duplicate.firstContactAt);
    moveActivities(db, duplicate.id, kept.id);
    const notices = [noticeTo(kept.ownerId, 'merged', [kept])];
    if (duplicate.ownerId !== kept.ownerId) {
      const { id: leadId, ownerId: fromUserId } = duplicate;
      moveReminders(context, { leadId, fromUserId, toUserId: kept.ownerId });
      notices.push(noticeTo(fromUserId, 'mergedAway', [duplicate]));
    }
    mergeReminders(context, duplicate.id, kept.id);
    removeLeads(context, [duplicate.id]);
    addActivity(context, {
      leadId: kept.id,
      userId: actor.id,
      type: 'merged',
      key: 'leads:timeline.merged',
      params: { lead: duplicate.name, changes: changes.filter(({ field }) => field !== 'name') },
    });
    announce(context, actor, [kept, duplicate], notices);
    return presentLead(db, kept);
  });
