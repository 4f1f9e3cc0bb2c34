import { LEAD_SOURCES } from '@punchline/rules/leads';
import { fromMilli } from '@punchline/rules/money';
import { loadCalendar } from '../calendar/calendar.js';
import { peopleInScope, seesEveryone } from '../scope.js';
import { statusesOf } from '../statuses/queries.js';
import { outcomesBy, periodOf, presentOutcome, presentTotalOutcome, sumOf } from './figures.js';
import { countsByLostReason, countsByOwner, tallyOf } from './queries.js';

const TOP_REASONS = 10;

const mostWonFirst = (a, b) => b.won - a.won || a.lost - b.lost;

function readPipeline(db, statuses, slice) {
  const tallies = statuses.map(({ id: statusId, name, kind, color }) => ({
    statusId,
    name,
    kind,
    color,
    ...tallyOf(db, { ...slice, statusId, basis: 'createdAt' }),
  }));
  const open = tallies.filter(({ kind }) => kind === 'open');
  return {
    byStatus: tallies.map(({ valueMilli, ...row }) => ({ ...row, value: fromMilli(valueMilli) })),
    created: sumOf(tallies, 'count'),
    open: sumOf(open, 'count'),
    pipelineValue: fromMilli(sumOf(open, 'valueMilli')),
  };
}

function readConversion(db, statuses, slice) {
  const bySource = (part) =>
    LEAD_SOURCES.map((source) => ({ key: source, ...tallyOf(db, { ...part, source }) }));
  const rows = outcomesBy(bySource, statuses, slice).sort(mostWonFirst);
  return {
    ...presentTotalOutcome(rows),
    bySource: rows.map((row) => ({ source: row.key, ...presentOutcome(row) })),
  };
}

function readOwners(db, statuses, slice) {
  return outcomesBy((part) => countsByOwner(db, part), statuses, slice)
    .sort(mostWonFirst)
    .map((row) => ({ ownerId: row.key, name: row.label, ...presentOutcome(row) }));
}

function readLostReasons(db, statuses, slice) {
  const lostStatuses = statuses.filter(({ kind }) => kind === 'lost');
  return outcomesBy((part) => countsByLostReason(db, part), lostStatuses, slice)
    .sort((a, b) => b.lost - a.lost)
    .slice(0, TOP_REASONS)
    .map(({ label, lost }) => ({ reason: label, count: lost }));
}

function read(db, { actor, ownerId, from, to }, now) {
  const statuses = statusesOf(db, actor.orgId);
  const period = (from || to) && periodOf(loadCalendar(db, actor.orgId, now), { from, to });
  const ownerIds = ownerId ? [ownerId] : peopleInScope(db, actor);
  const slice = seesEveryone(actor) && !ownerId ? { period } : { period, ownerIds };
  return {
    ...readPipeline(db, statuses, slice),
    ...readConversion(db, statuses, slice),
    byOwner: readOwners(db, statuses, { period, ownerIds }),
    lostReasons: readLostReasons(db, statuses, slice),
  };
}

export default { url: import.meta.url, read };
