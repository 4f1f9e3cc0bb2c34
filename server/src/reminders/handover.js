// What becomes of reminders when their lead changes. Call these in that change's transaction.
import { sql } from '../db/sql.js';
import { publish } from '../notifications/publish.js';
import { viewersOf } from '../scope.js';

const refreshPhones = (context, leadId, viewers) =>
  publish(context, { event: 'reminder.changed', refId: leadId, viewers });

/** The new owner takes the old owner's open reminders, and those of anyone losing sight of the lead. */
export function moveReminders(context, { leadId, fromUserId, toUserId }) {
  const { db } = context;
  const leaving = sql(db, 'SELECT DISTINCT userId FROM reminders WHERE leadId = ? AND done = 0')
    .pluck()
    .all(leadId)
    .filter((userId) => userId === fromUserId || !viewersOf(db, toUserId).includes(userId));
  for (const userId of leaving) {
    sql(
      db,
      `UPDATE reminders INDEXED BY remindersByLead SET userId = ?, handedOverAt = ?
       WHERE leadId = ? AND done = 0 AND userId = ?`,
    ).run(toUserId, context.clock(), leadId, userId);
  }
  if (leaving.length > 0) refreshPhones(context, leadId, [...leaving, toUserId]);
}

export function cancelReminders(context, leadId) {
  const holders = sql(
    context.db,
    'DELETE FROM reminders WHERE leadId = ? AND done = 0 RETURNING userId',
  )
    .pluck()
    .all(leadId);
  refreshPhones(context, leadId, holders);
}

export function mergeReminders(context, fromLeadId, toLeadId) {
  const holders = sql(
    context.db,
    'UPDATE reminders SET leadId = ? WHERE leadId = ? RETURNING userId',
  )
    .pluck()
    .all(toLeadId, fromLeadId);
  refreshPhones(context, toLeadId, holders);
}
