import { matchesSearch, readingsOf } from '@punchline/rules/leadSearch';

/** Until the server has answered, a lead goes by its `clientId`. */
export const entriesAbout = (lead, entries) =>
  entries.filter((entry) => [lead.id, lead.clientId].includes(entry.lead.id));

function applyEntries(lead, entries) {
  const own = entriesAbout(lead, entries);
  if (own.length === 0) return lead;
  const updates = own.filter(({ action }) => action === 'update').map(({ body }) => body);
  return Object.assign({}, lead, ...updates, { clientId: lead.clientId, hasQueuedChanges: true });
}

/** Leads as they will be once the outbox is sent, after those that only it holds yet. */
export function withQueuedChanges(leads, entries) {
  const pending = entries.filter(({ state }) => state === 'pending');
  const unsent = pending
    .filter(({ action }) => action === 'create')
    .filter(({ body }) => !leads.some((lead) => lead.clientId === body.clientId))
    .map(({ lead, body }) => ({ ...lead, ...body, isUnsent: true }))
    .reverse();
  return [...unsent, ...leads].map((lead) => applyEntries(lead, pending));
}

/** The leads that match, or null when only the server can apply these filters. */
export function filterLeads(leads, { q = '', statusId, ownerId, source, ...others }) {
  if (Object.values(others).some(Boolean)) return null;
  const readings = readingsOf(q);
  const wanted = Object.entries({ statusId, ownerId, source }).filter(([, value]) => value);
  return leads.filter(
    (lead) =>
      wanted.every(([name, value]) => lead[name] === value) && matchesSearch(lead, readings),
  );
}
