// Each reason as SQL over an open lead, so that lists, counts and bulk changes agree.
import { ATTENTION_REASONS } from '@punchline/rules/leads';
import { DAY } from '@punchline/rules/time';
import { awayAmong } from '../routing/presence.js';
import { peopleInScope } from '../scope.js';
import { statusesOf } from '../statuses/queries.js';
import { deactivatedAmong, quietDaysOf } from './queries.js';

const ownedByOneOf = (list) => `leads.ownerId IN (SELECT value FROM json_each(@${list}))`;

// Thousands of rows from a spreadsheet would bury the few leads that are really waiting.
const NOT_STARTED =
  'leads.importId IS NOT NULL AND leads.firstContactAt IS NULL AND leads.nextReminderAt IS NULL';
const onceStarted = (condition) => `${condition} AND NOT (${NOT_STARTED})`;

const REASONS = {
  owner_gone: ownedByOneOf('goneIds'),
  overdue: 'leads.nextReminderAt < @now',
  never_contacted: onceStarted('leads.firstContactAt IS NULL AND leads.statusId = @firstStatusId'),
  owner_away: onceStarted(ownedByOneOf('awayIds')),
  quiet: onceStarted('leads.updatedAt <= @quietSince'),
  no_next_step: onceStarted('leads.nextReminderAt IS NULL'),
};

export const CONDITIONS = {
  ...REASONS,
  imported: NOT_STARTED,
  // The commonest reason is tried first.
  any: Object.values(REASONS).reverse().join(' OR '),
  everyOpenLead: 'TRUE',
};

/** A result column for each reason, named after it. */
export const reasonColumns = (toColumn) =>
  ATTENTION_REASONS.map((reason) => `${toColumn(CONDITIONS[reason])} AS ${reason}`).join(', ');

/** The values that the conditions bind. */
export function attentionValues(db, actor, now) {
  const people = peopleInScope(db, actor);
  const gone = deactivatedAmong(db, people);
  const away = awayAmong({ db, clock: () => now }, actor.orgId, people);
  return {
    now,
    firstStatusId: statusesOf(db, actor.orgId).find(({ kind }) => kind === 'open').id,
    quietSince: now - quietDaysOf(db, actor.orgId) * DAY,
    goneIds: JSON.stringify(gone),
    awayIds: JSON.stringify(away.filter((id) => !gone.includes(id))),
  };
}
