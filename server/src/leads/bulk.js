import { createQueue, pause } from '../db/pacing.js';
import { ruleBroken } from '../http/errors.js';
import { peopleInScope } from '../scope.js';
import { requireOwner, requireReasonToFit, requireStatus } from './access.js';
import matchingLeads from './matchingReport.js';
import { changeOwner, changeStatus } from './moves.js';
import { announce, ownerNotices, statusNotices } from './notices.js';
import { keepReceipt, receiptOf } from './receipts.js';
import { findLeads } from './queries.js';

// There is one writer, so a clock-in waits for the turn that is under way.
const LEADS_A_TURN = 200;

const inTurn = createQueue();

/** Checks a change of owner or status, and says which `field` it sets, how, and who is told. */
function planOf(context, actor, { ownerId, statusId, lostReason, isContact = true }) {
  if (ownerId) {
    const owner = requireOwner(context.db, actor, ownerId);
    return {
      field: 'ownerId',
      apply: (leads) => changeOwner(context, actor, leads, owner),
      tell: (leads) =>
        announce(context, actor, [...leads, { ...leads[0], ownerId }], ownerNotices(leads, owner)),
    };
  }
  const status = requireStatus(context.db, actor, statusId);
  requireReasonToFit(status, lostReason);
  return {
    field: 'statusId',
    apply: (leads) => changeStatus(context, actor, leads, status, { lostReason, isContact }),
    tell: (leads) => announce(context, actor, leads, statusNotices(leads, status)),
  };
}

function leadsWithIds(db, actor, ids) {
  const owners = new Set(peopleInScope(db, actor));
  const leads = findLeads(db, ids).filter((lead) => owners.has(lead.ownerId));
  if (leads.length < new Set(ids).size)
    throw ruleBroken('leads:errors.unknown_leads', { field: 'ids' });
  return leads;
}

/** Gives the leads that it changed. What a colleague did to one since it was `chosen` stands. */
function applyChange(context, actor, change, chosen) {
  const { field, apply } = planOf(context, actor, change);
  const whenChosen = new Map(chosen.map((lead) => [lead.id, lead[field]]));
  const leads = findLeads(context.db, [...whenChosen.keys()]).filter(
    (lead) => lead[field] === whenChosen.get(lead.id) && lead[field] !== change[field],
  );
  apply(leads);
  return leads;
}

/** Gives the leads with these `ids` one owner or one status, as part of the caller's transaction. */
export function changeLeads(context, actor, change) {
  const leads = applyChange(context, actor, change, leadsWithIds(context.db, actor, change.ids));
  if (leads.length > 0) planOf(context, actor, change).tell(leads);
}

/** Each turn is a transaction. The last one tells the owners. */
async function changeInTurns(context, actor, change, write) {
  const { ids, filters, exceptIds } = change;
  const waiting = ids
    ? leadsWithIds(context.db, actor, ids)
    : await context.runReport(matchingLeads, { actor, filters, exceptIds });
  const changed = [];

  function takeTurn() {
    changed.push(...applyChange(context, actor, change, waiting.splice(0, LEADS_A_TURN)));
    if (waiting.length > 0) return;
    if (changed.length > 0) planOf(context, actor, change).tell(changed);
    keepReceipt(context.db, actor, write, { count: changed.length });
  }

  context.transaction(takeTurn);
  while (waiting.length > 0) {
    await pause(context);
    context.transaction(takeTurn);
  }
  return { count: changed.length };
}

/** Changes any number of leads, and counts them. Repeating a `write` that was cut short ends it. */
export const changeManyLeads = (context, actor, change, write) =>
  inTurn(
    context,
    () => receiptOf(context.db, actor, write) ?? changeInTurns(context, actor, change, write),
  );

/** Moves every lead of one status to another. Tidying up is not contact. */
export function moveLeadsToStatus(context, actor, fromStatusId, statusId) {
  const change = { filters: { statusId: fromStatusId }, statusId, isContact: false };
  return changeManyLeads(context, actor, change, {});
}
