import { randomUUID } from 'node:crypto';
import { STATUS_COLORS } from '@punchline/rules/schemas/statuses';
import { recordAudit } from '../audit/record.js';
import { orNotFound } from '../http/errors.js';
import { translatorFor } from '../i18n.js';
import { moveLeadsToStatus } from '../leads/bulk.js';
import { publish } from '../notifications/publish.js';
import { activeUserIds } from '../users/queries.js';
import { requireFreeName, requireHomeForLeads, requireOpenStatus, requireRoom } from './checks.js';
import {
  countLeadsIn,
  deleteStatus,
  findStatus,
  insertStatus,
  setLeadsClosedAt,
  statusesOf,
  updateStatus,
} from './queries.js';

const DEFAULT_STATUSES = [
  { key: 'new', kind: 'open', color: STATUS_COLORS.blue },
  { key: 'contacted', kind: 'open', color: STATUS_COLORS.orange },
  { key: 'won', kind: 'won', color: STATUS_COLORS.green },
  { key: 'lost', kind: 'lost', color: STATUS_COLORS.red },
];

export function addDefaultStatuses({ db }, orgId, language) {
  const t = translatorFor(language);
  DEFAULT_STATUSES.forEach(({ key, ...status }, order) => {
    const name = t(`statuses:defaults.${key}`);
    insertStatus(db, { ...status, id: randomUUID(), orgId, order, name });
  });
}

const othersThan = (db, { id, orgId }) => statusesOf(db, orgId).filter((other) => other.id !== id);

const storeInOrder = (db, statuses) =>
  statuses.forEach((status, order) => updateStatus(db, { ...status, order }));

const audit = (context, actor, change, params) =>
  recordAudit(context, actor, { area: 'setting', key: `statuses:audit.${change}`, params });

const refreshPhones = (context, { id, orgId }) =>
  publish(context, {
    event: 'status.changed',
    refId: id,
    viewers: activeUserIds(context.db, orgId),
  });

export const createStatus = (context, actor, fields) =>
  context.transaction(() => {
    const { db } = context;
    const others = statusesOf(db, actor.orgId);
    const repeated = others.find(({ clientId }) => clientId === fields.clientId);
    if (repeated) return { record: repeated, isNew: false };
    requireRoom(others);
    requireFreeName(others, fields.name);

    const status = { order: others.length, ...fields, id: randomUUID(), orgId: actor.orgId };
    insertStatus(db, status);
    storeInOrder(db, others.toSpliced(status.order, 0, status));
    audit(context, actor, 'added', { name: status.name });
    refreshPhones(context, status);
    return { record: findStatus(db, actor.orgId, status.id), isNew: true };
  });

export const changeStatus = (context, actor, id, changes) =>
  context.transaction(() => {
    const { db, clock } = context;
    const before = orNotFound(findStatus(db, actor.orgId, id));
    const status = { ...before, ...changes };
    const others = othersThan(db, status);
    requireFreeName(others, status.name);
    requireOpenStatus([...others, status], { field: 'kind' });

    storeInOrder(db, others.toSpliced(status.order, 0, status));
    if (status.name !== before.name)
      audit(context, actor, 'renamed', { from: before.name, to: status.name });
    if (status.kind !== before.kind) {
      setLeadsClosedAt(db, id, status.kind === 'open' ? null : clock());
      const [from, to] = [before, status].map(({ kind }) => `statuses:kinds.${kind}`);
      audit(context, actor, 'kindChanged', { name: status.name, from, to });
    }
    refreshPhones(context, status);
    return findStatus(db, actor.orgId, id);
  });

function checkRemoval(db, actor, id, moveTo) {
  const status = orNotFound(findStatus(db, actor.orgId, id));
  const others = othersThan(db, status);
  const leadCount = countLeadsIn(db, id);
  requireOpenStatus(others, { details: { leadCount } });
  requireHomeForLeads(others, moveTo, leadCount);
  return { status, others, leadCount };
}

export async function removeStatus(context, actor, id, { moveTo }) {
  const { db } = context;
  const { status, others, leadCount } = checkRemoval(db, actor, id, moveTo);
  if (leadCount > 0) {
    await moveLeadsToStatus(context, actor, id, moveTo);
    // Other writes got through meanwhile, so everything is checked again.
    return removeStatus(context, actor, id, { moveTo });
  }
  context.transaction(() => {
    deleteStatus(db, id, moveTo ?? others[0].id);
    storeInOrder(db, others);
    audit(context, actor, 'deleted', { name: status.name });
    refreshPhones(context, status);
  });
}
