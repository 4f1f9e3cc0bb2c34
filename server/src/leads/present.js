import { fromMilli } from '@punchline/rules/money';
import { toIso } from '@punchline/rules/time';
import { sql } from '../db/sql.js';

// Rows come as arrays, which the driver makes several times faster than objects.
const toLead = ([
  id,
  orgId,
  name,
  company,
  phone,
  email,
  source,
  valueMilli,
  statusId,
  ownerId,
  ownerName,
  notes,
  lostReason,
  clientId,
  createdAt,
  updatedAt,
  closedAt,
  firstContactAt,
  nextReminderAt,
  deleted,
]) => ({
  id,
  orgId,
  name,
  company,
  phone,
  email,
  source,
  value: fromMilli(valueMilli),
  statusId,
  ownerId,
  ownerName,
  notes,
  lostReason,
  clientId,
  createdAt: toIso(createdAt),
  updatedAt: toIso(updatedAt),
  closedAt: toIso(closedAt),
  firstContactAt: toIso(firstContactAt),
  nextReminderAt: toIso(nextReminderAt),
  deleted: Boolean(deleted),
});

/** Leads as the API gives them, in the order of `seqs`. */
export const presentLeads = (db, seqs) =>
  sql(
    db,
    `SELECT leads.id, leads.orgId, leads.name, company, leads.phone, leads.email, source, valueMilli,
       statusId, ownerId, owner.name, notes, lostReason, leads.clientId, leads.createdAt,
       leads.updatedAt, closedAt, firstContactAt, nextReminderAt, leads.deleted
     FROM json_each(?) wanted
     CROSS JOIN leads ON leads.seq = wanted.value
     CROSS JOIN users owner ON owner.id = ownerId`,
  )
    .raw()
    .all(JSON.stringify(seqs))
    .map(toLead);

export const presentLead = (db, { seq }) => presentLeads(db, [seq])[0];
