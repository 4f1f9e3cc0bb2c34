import { ruleBroken } from '../http/errors.js';
import { peopleInScope } from '../scope.js';
import { requireOwner, requireReasonToFit, requireStatus } from './access.js';
import { filteredLeads } from './list.js';
import { changeOwner, changeStatus } from './moves.js';
import { announce } from './notices.js';
import { findLeads } from './queries.js';

const matching = (db, actor, filters) =>
  filteredLeads(db, actor, filters, 'id, name, ownerId, statusId');

function chosenLeads({ db, clock }, actor, { ids, filters, exceptIds }) {
  if (filters) {
    const spared = new Set(exceptIds);
    return matching(db, actor, { ...filters, now: clock() }).filter(({ id }) => !spared.has(id));
  }
  const owners = new Set(peopleInScope(db, actor));
  const leads = findLeads(db, ids).filter((lead) => owners.has(lead.ownerId));
  if (leads.length < new Set(ids).size)
    throw ruleBroken('leads:errors.unknown_leads', { field: 'ids' });
  return leads;
}

function reassign(context, actor, chosen, { ownerId }) {
  const owner = requireOwner(context.db, actor, ownerId);
  const leads = chosen.filter((lead) => lead.ownerId !== ownerId);
  if (leads.length > 0) {
    const notices = changeOwner(context, actor, leads, owner);
    announce(context, actor, [...leads, { ...leads[0], ownerId }], notices);
  }
  return leads;
}

function move(context, actor, chosen, { statusId, lostReason }) {
  const status = requireStatus(context.db, actor, statusId);
  requireReasonToFit(status, lostReason);
  const leads = chosen.filter((lead) => lead.statusId !== statusId);
  const notices = changeStatus(context, actor, leads, status, { lostReason, isContact: true });
  announce(context, actor, leads, notices);
  return leads;
}

/** Gives many leads one owner or one status, all or none. Counts those that changed. */
export const changeLeads = (context, actor, change) =>
  context.transaction(() => {
    const apply = change.ownerId ? reassign : move;
    return { count: apply(context, actor, chosenLeads(context, actor, change), change).length };
  });

/** Empties a status, and gives the number of leads moved. Tidying up is not contact. */
export const moveLeadsToStatus = (context, actor, fromStatusId, toStatusId) =>
  context.transaction(() => {
    const status = requireStatus(context.db, actor, toStatusId);
    const leads = matching(context.db, actor, { statusId: fromStatusId });
    const notices = changeStatus(context, actor, leads, status, { isContact: false });
    announce(context, actor, leads, notices);
    return leads.length;
  });
