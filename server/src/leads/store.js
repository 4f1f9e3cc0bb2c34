// Writes that tell nobody. Their callers check rights and publish.
import { randomUUID } from 'node:crypto';
import { fromMilli, toMilli } from '@punchline/rules/money';
import { cancelReminders } from '../reminders/handover.js';
import { statusesOf } from '../statuses/queries.js';
import { insertActivities } from './activities.js';
import { keysOf } from './duplicates.js';
import { insertLeads } from './insert.js';
import { markDeleted, updateDetails, withOpenReminders } from './queries.js';
import { indexLeads, unindexLeads } from './searchIndex.js';

const CREATED = { key: 'leads:timeline.created' };
const DETAILS = ['name', 'company', 'phone', 'email', 'source', 'value', 'notes', 'lostReason'];

function toRow(lead, isOpen, now) {
  const { closedAt = now } = lead;
  return {
    id: lead.id ?? randomUUID(),
    orgId: lead.orgId,
    name: lead.name,
    company: lead.company,
    phone: lead.phone,
    email: lead.email,
    source: lead.source ?? 'other',
    valueMilli: toMilli(lead.value),
    statusId: lead.statusId,
    ownerId: lead.ownerId,
    notes: lead.notes ?? '',
    closedAt: isOpen ? null : closedAt,
    lostReason: lead.lostReason,
    firstContactAt: lead.firstContactAt,
    createdBy: lead.createdBy,
    clientId: lead.clientId,
    importId: lead.importId,
    createdAt: lead.createdAt ?? now,
    updatedAt: now,
    ...keysOf(lead),
  };
}

/**
 * Stores checked leads that share an `orgId` and a `createdBy`, and gives their rows. A won or lost
 * one closes now, unless it has a `closedAt`, which may be null. `origin`, `{ key, params? }`,
 * words the first entry of each timeline.
 */
export const storeLeads = (context, leads, origin = CREATED) =>
  context.transaction(() => {
    if (leads.length === 0) return [];
    const { db } = context;
    const now = context.clock();
    const [{ orgId, createdBy }] = leads;
    const kinds = new Map(statusesOf(db, orgId).map(({ id, kind }) => [id, kind]));
    const rows = insertLeads(
      db,
      leads.map((lead) => toRow(lead, kinds.get(lead.statusId) === 'open', now)),
    );
    indexLeads(db, rows);
    const ids = rows.map((row) => row.id);
    insertActivities(db, ids, { ...origin, userId: createdBy, type: 'created', at: now });
    return rows;
  });

/** `{ field, from, to }` for each of the `details` that differs from the stored row. */
export function differences(lead, details) {
  const stored = { ...lead, value: fromMilli(lead.valueMilli) };
  return DETAILS.filter((field) => details[field] !== undefined)
    .map((field) => ({ field, from: stored[field], to: details[field] }))
    .filter(({ from, to }) => from !== to);
}

export function storeEdits(db, lead, edits) {
  const edited = { ...lead, ...Object.fromEntries(edits.map(({ field, to }) => [field, to])) };
  const row = { ...edited, ...keysOf(edited) };
  if ('value' in edited) row.valueMilli = toMilli(edited.value);
  updateDetails(db, row);
  if (row.searchText !== lead.searchText) indexLeads(db, [row]);
}

/** The soft delete: hides leads everywhere and cancels their reminders. */
export const removeLeads = (context, ids) =>
  context.transaction(() => {
    const { db, clock } = context;
    for (const leadId of withOpenReminders(db, ids)) cancelReminders(context, leadId);
    unindexLeads(db, markDeleted(db, ids, clock()));
  });
