import { createdOnce } from '../http/replies.js';
import { findVisibleLead } from './access.js';
import { presentLead } from './present.js';
import { keepReceipt, receiptOf } from './receipts.js';
import { findNote } from './timeline.js';

/** What tells one write to a route from another. */
export const writeOf = ({ method, path }, { params, body }) => ({
  action: `${method} ${path} ${params.id ?? ''}`,
  clientId: body.clientId,
});

/** The lead or note as it is now. Once the lead is out of sight, there is only the receipt. */
function recordFor({ context: { db }, actor, t }, receipt) {
  const lead = findVisibleLead(db, actor, receipt.leadId ?? receipt.id);
  if (!lead) return receipt;
  return receipt.leadId ? findNote(db, receipt, t) : presentLead(db, lead);
}

/** A route whose body may hold a `clientId`. A repeat writes nothing, so it undoes no later change. */
export const repeatable = ({ handle, creates, ...route }) => ({
  ...route,
  handle(call) {
    const { context, actor } = call;
    const write = writeOf(route, call);
    return context.transaction(() => {
      const receipt = receiptOf(context.db, actor, write);
      if (receipt) return recordFor(call, receipt);
      const record = handle(call);
      keepReceipt(context.db, actor, write, record);
      return createdOnce({ record, isNew: creates });
    });
  },
});
