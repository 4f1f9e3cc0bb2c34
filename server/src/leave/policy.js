import { recordAudit } from '../audit/record.js';
import { publish } from '../notifications/publish.js';
import { activeUserIds } from '../users/queries.js';
import { startingYear } from './allowances.js';
import { policyIn, storePolicy } from './balanceQueries.js';
import { ledgerFor } from './ledger.js';

/** The policy last set, and the first year from this one on that it holds in. */
export function readPolicy(context, actor) {
  const policy = policyIn(context.db, actor.orgId, Infinity);
  return { ...policy, fromYear: Math.max(policy.fromYear, ledgerFor(context, actor).thisYear) };
}

const wordsFor = ({ carryOverCap, prorateFirstYear }) => ({
  carryOverCap,
  firstYear: `leave:firstYear.${prorateFirstYear ? 'prorated' : 'whole'}`,
});

export const changePolicy = (context, actor, changes) =>
  context.transaction(() => {
    const { db } = context;
    const fromYear = startingYear(ledgerFor(context, actor), changes.fromYear);
    const before = policyIn(db, actor.orgId, fromYear);
    const after = { ...before, ...changes, fromYear };
    storePolicy(db, actor.orgId, after);
    recordAudit(context, actor, {
      area: 'setting',
      key: 'leave:audit.policy',
      params: { year: fromYear, before: wordsFor(before), after: wordsFor(after) },
    });
    publish(context, {
      event: 'leave.changed',
      refId: actor.orgId,
      viewers: activeUserIds(db, actor.orgId),
    });
    return after;
  });
