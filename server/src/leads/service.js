import { randomUUID } from 'node:crypto';
import { toIso } from '@punchline/rules/time';
import { ruleBroken } from '../http/errors.js';
import { NEWEST, positionOf, toPage } from '../http/paging.js';
import { publish } from '../notifications/publish.js';
import { isInScope, peopleInScope, viewersOf } from '../scope.js';
import { statusesOf } from '../statuses/queries.js';
import { findLeadByClientId, insertLead, leadsOwnedBy } from './queries.js';

const presentLead = ({ seq, valueMilli, ...lead }) => ({
  ...lead,
  value: valueMilli === null ? null : valueMilli / 1000,
  createdAt: toIso(lead.createdAt),
  updatedAt: toIso(lead.updatedAt),
  closedAt: toIso(lead.closedAt),
  deleted: Boolean(lead.deleted),
});

export function listLeads({ db }, actor, { limit, cursor }) {
  const rows = leadsOwnedBy(db, peopleInScope(db, actor), positionOf(cursor, [NEWEST]), limit + 1);
  return toPage(rows, { limit, keyOf: (row) => [row.seq], present: presentLead });
}

export const createLead = (context, actor, { value, statusId, ownerId = actor.id, ...fields }) =>
  context.transaction(() => {
    const { db, clock } = context;
    const repeated = findLeadByClientId(db, actor.id, fields.clientId);
    if (repeated) return { record: presentLead(repeated), isNew: false };

    const status = statusesOf(db, actor.orgId).find(({ id, kind }) =>
      statusId ? id === statusId : kind === 'open',
    );
    if (!status) throw ruleBroken('leads:errors.unknown_status', { field: 'statusId' });
    if (!isInScope(db, actor, ownerId))
      throw ruleBroken('leads:errors.invalid_owner', { field: 'ownerId' });

    const lead = insertLead(db, {
      ...fields,
      id: randomUUID(),
      orgId: actor.orgId,
      valueMilli: value == null ? null : Math.round(value * 1000),
      statusId: status.id,
      ownerId,
      closedAt: status.kind === 'open' ? null : clock(),
      createdBy: actor.id,
      createdAt: clock(),
    });
    publish(context, {
      event: 'lead.updated',
      refId: lead.id,
      actorId: actor.id,
      viewers: viewersOf(db, ownerId),
      notices: [
        {
          to: [ownerId],
          kind: 'lead',
          key: 'leads:notices.assigned',
          params: { actor: actor.name, lead: lead.name },
        },
      ],
    });
    return { record: presentLead(lead), isNew: true };
  });
