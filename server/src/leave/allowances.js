import { randomUUID } from 'node:crypto';
import { recordAudit } from '../audit/record.js';
import { ruleBroken } from '../http/errors.js';
import { publish } from '../notifications/publish.js';
import { requireInScope, viewersOf } from '../scope.js';
import { findUser } from '../users/queries.js';
import {
  adjustmentsIn,
  findAdjustmentByClientId,
  insertAdjustment,
  keepAllowanceThrough,
  organisationAllowanceIn,
  personalAllowanceIn,
  storePersonalAllowance,
} from './balanceQueries.js';
import { ledgerFor } from './ledger.js';
import { requirePerson } from './reviewers.js';

const MOST_ADJUSTMENTS_A_YEAR = 400;

/** Call before an organisation's allowance changes, so that past years keep the old one. */
export const keepEarlierAllowances = (context, orgId) =>
  keepAllowanceThrough(context.db, orgId, ledgerFor(context, { orgId }).thisYear - 1);

/** The year that new terms start in: this one unless a later one is asked for. */
export function startingYear({ thisYear }, fromYear = thisYear) {
  if (fromYear < thisYear) throw ruleBroken('leave:errors.past_year', { field: 'fromYear' });
  return fromYear;
}

export function readBalance(context, actor, query) {
  const { db } = context;
  const ledger = ledgerFor(context, actor);
  const { userId = actor.id, year = ledger.thisYear } = query;
  requireInScope(db, actor, userId);
  return {
    userId,
    userName: findUser(db, userId).name,
    ...ledger.balanceOf(userId, year),
    personalDays: personalAllowanceIn(db, userId, year),
    organisationDays: organisationAllowanceIn(db, actor.orgId, year),
    adjustments: adjustmentsIn(db, userId, year),
  };
}

/** Runs `change`, then tells the audit log and the person how one `figure` of a balance moved. */
function changeBalance(context, actor, { userId, year, figure, reason }, change) {
  const { db } = context;
  const ledger = ledgerFor(context, actor);
  const before = ledger.balanceOf(userId, year)[figure];
  change();
  const after = ledger.balanceOf(userId, year)[figure];
  recordAudit(context, actor, {
    area: 'balance',
    key: `leave:audit.${figure}`,
    params: { name: findUser(db, userId).name, year, before, after },
    userId,
    reason,
  });
  const notice = {
    to: [userId],
    kind: 'leave',
    key: `leave:notices.${figure}`,
    params: {
      name: actor.name,
      year,
      before,
      after,
      open: { screen: 'LeaveBalance', params: { year } },
    },
  };
  publish(context, {
    event: 'leave.changed',
    refId: userId,
    actorId: actor.id,
    viewers: viewersOf(db, userId),
    notices: before === after ? [] : [notice],
  });
}

export const setAllowance = (context, actor, { userId, days, fromYear }) =>
  context.transaction(() => {
    requirePerson(context.db, actor, userId);
    const year = startingYear(ledgerFor(context, actor), fromYear);
    changeBalance(context, actor, { userId, year, figure: 'yearlyDays' }, () =>
      storePersonalAllowance(context.db, { userId, days, fromYear: year }),
    );
    return readBalance(context, actor, { userId, year });
  });

export const adjustBalance = (context, actor, adjustment) =>
  context.transaction(() => {
    const { db, clock } = context;
    const { userId, year, clientId } = adjustment;
    requirePerson(db, actor, userId);
    const repeated = findAdjustmentByClientId(db, userId, clientId);
    if (repeated) return { record: repeated, isNew: false };
    if (adjustmentsIn(db, userId, year).length >= MOST_ADJUSTMENTS_A_YEAR) {
      throw ruleBroken('leave:errors.too_many_adjustments', {
        params: { limit: MOST_ADJUSTMENTS_A_YEAR },
      });
    }
    changeBalance(context, actor, { ...adjustment, figure: 'remaining' }, () =>
      insertAdjustment(db, { ...adjustment, id: randomUUID(), actorId: actor.id, at: clock() }),
    );
    return { record: adjustmentsIn(db, userId, year).at(-1), isNew: true };
  });
