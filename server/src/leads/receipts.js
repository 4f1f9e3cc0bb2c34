import { sql } from '../db/sql.js';

/** What is kept of the write that this person sent with this `clientId`, if they sent one. */
export function receiptOf(db, actor, { action, clientId }) {
  const answer = sql(
    db,
    'SELECT answer FROM leadWrites WHERE userId = ? AND clientId = ? AND action = ?',
  )
    .pluck()
    .get(actor.id, clientId, action);
  return answer && JSON.parse(answer);
}

/** A phone may repeat a write months later, so receipts stay. They hold nothing that was typed. */
export function keepReceipt(db, actor, { action, clientId }, { id, leadId, count }) {
  if (!clientId) return;
  sql(db, 'INSERT INTO leadWrites (userId, clientId, action, answer) VALUES (?, ?, ?, ?)').run(
    actor.id,
    clientId,
    action,
    JSON.stringify({ id, leadId, count }),
  );
}
