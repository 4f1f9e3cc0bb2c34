import { recordAudit } from '../audit/record.js';
import { loadCalendar } from '../calendar/calendar.js';
import { conflict, orNotFound, ruleBroken } from '../http/errors.js';
import { pageOfAll } from '../http/paging.js';
import { publish } from '../notifications/publish.js';
import { activeUserIds } from '../users/queries.js';
import { monthEndsAt } from './monthEnd.js';
import { deleteLock, findLock, findLocks, insertLock } from './queries.js';

function announce(context, actor, { key, month, reason }) {
  recordAudit(context, actor, { area: 'lock', key, params: { month }, reason });
  const viewers = activeUserIds(context.db, actor.orgId);
  publish(context, { event: 'organisation.changed', refId: actor.orgId, viewers });
}

export const listLocks = ({ db }, actor, query) => pageOfAll(findLocks(db, actor.orgId), query);

export const readLock = ({ db }, actor, month) => orNotFound(findLock(db, actor.orgId, month));

export const lockMonth = (context, actor, { month, clientId = null }) =>
  context.transaction(() => {
    const { db } = context;
    const { orgId } = actor;
    const stored = findLock(db, orgId, month);
    if (clientId && stored?.clientId === clientId) return { record: stored, isNew: false };
    if (stored) throw conflict('payroll:errors.already_locked', { params: { month } });

    const now = context.clock();
    if (now < monthEndsAt(db, loadCalendar(db, orgId, now), { orgId, month })) {
      throw ruleBroken('payroll:errors.month_not_finished', { field: 'month', params: { month } });
    }
    insertLock(db, { orgId, month, clientId, lockedBy: actor.id, lockedAt: now });
    announce(context, actor, { key: 'payroll:audit.locked', month });
    return { record: findLock(db, orgId, month), isNew: true };
  });

export const reopenMonth = (context, actor, month, { reason }) =>
  context.transaction(() => {
    readLock(context, actor, month);
    deleteLock(context.db, actor.orgId, month);
    announce(context, actor, { key: 'payroll:audit.reopened', month, reason });
  });
