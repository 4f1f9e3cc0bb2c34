import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { recordAudit } from '../audit/record.js';
import { orNotFound, ruleBroken } from '../http/errors.js';
import { publish } from '../notifications/publish.js';
import { activeAdminIds } from '../users/queries.js';
import { deleteWorkplace, findWorkplace, storeWorkplace, workplacesOf } from './queries.js';

const MOST_WORKPLACES = 200;

// Five decimals of a degree are about a metre.
const rounded = (degrees) => Number(degrees.toFixed(5));

const forAudit = ({ name, lat, lng, radius }) => ({
  name,
  lat: rounded(lat),
  lng: rounded(lng),
  radius,
});

function announce(context, actor, action, workplace, old) {
  const params = { ...forAudit(workplace), old: old && forAudit(old) };
  recordAudit(context, actor, { area: 'setting', key: `workplaces:audit.${action}`, params });
  const viewers = activeAdminIds(context.db, actor.orgId);
  publish(context, { event: 'workplace.changed', refId: workplace.id, viewers });
}

export const readWorkplace = ({ db }, actor, id) => orNotFound(findWorkplace(db, actor.orgId, id));

export const addWorkplace = (context, actor, { clientId = null, ...fields }) =>
  context.transaction(() => {
    const existing = workplacesOf(context.db, actor.orgId);
    const repeated = clientId && existing.find((workplace) => workplace.clientId === clientId);
    if (repeated) return { record: repeated, isNew: false };
    if (existing.length >= MOST_WORKPLACES) {
      throw ruleBroken('workplaces:errors.too_many', { params: { limit: MOST_WORKPLACES } });
    }
    const record = { id: randomUUID(), orgId: actor.orgId, ...fields, clientId };
    storeWorkplace(context.db, record);
    announce(context, actor, 'added', record);
    return { record, isNew: true };
  });

export const changeWorkplace = (context, actor, id, changes) =>
  context.transaction(() => {
    const old = readWorkplace(context, actor, id);
    const workplace = { ...old, ...changes };
    if (isDeepStrictEqual(workplace, old)) return old;
    storeWorkplace(context.db, workplace);
    announce(context, actor, 'changed', workplace, old);
    return workplace;
  });

export const removeWorkplace = (context, actor, id) =>
  context.transaction(() => {
    announce(context, actor, 'removed', readWorkplace(context, actor, id));
    deleteWorkplace(context.db, id);
  });
