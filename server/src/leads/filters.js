import { addDays } from '@punchline/rules/time';
import { CONDITIONS as ATTENTION, attentionValues } from '../attention/conditions.js';
import { loadCalendar } from '../calendar/calendar.js';
import { sql } from '../db/sql.js';
import { peopleInScope, isInScope, seesEveryone } from '../scope.js';
import { statusesOf } from '../statuses/queries.js';
import { hasFewerCandidatesThan, parseSearch } from './searchIndex.js';

const RARE_SEARCH = 200;
const FEW_LEADS = 2000;

const CONDITIONS = {
  ownerId: 'leads.ownerId = @ownerId',
  ownerIds: 'leads.ownerId IN (SELECT value FROM json_each(@ownerIds))',
  statusId: 'leads.statusId = @statusId',
  statusIds: 'leads.statusId IN (SELECT value FROM json_each(@statusIds))',
  orgId: 'leads.orgId = @orgId',
  source: 'leads.source = @source',
  lostReason: 'leads.lostReason = @lostReason',
  createdFrom: 'leads.createdAt >= @createdFrom',
  createdBefore: 'leads.createdAt < @createdBefore',
  closedFrom: 'leads.closedAt >= @closedFrom',
  closedBefore: 'leads.closedAt < @closedBefore',
};

const using = (index) => ({ from: `leads INDEXED BY ${index}`, order: ['leads.seq'] });
const byDate = (index, column, start) => ({ ...using(index), order: [column, 'leads.seq'], start });
const SEARCH_FIRST = {
  from: 'leadSearch(@match) CROSS JOIN leads ON leads.seq = leadSearch.rowid',
  order: ['leadSearch.rowid'],
};

/** A single id is compared directly, so that its index gives the rows already in order. */
const oneOrMany = (name, ids) =>
  ids.length === 1 ? { [name]: ids[0] } : { [`${name}s`]: JSON.stringify(ids) };

function ownersFor(db, actor, { ownerId, attention }) {
  if (ownerId) return oneOrMany('ownerId', isInScope(db, actor, ownerId) ? [ownerId] : []);
  if (seesEveryone(actor) && !attention) return { orgId: actor.orgId };
  return oneOrMany('ownerId', peopleInScope(db, actor));
}

function statusesFor(db, actor, { statusId, kind, attention }) {
  if (!statusId && !kind && !attention) return {};
  const wanted = statusesOf(db, actor.orgId)
    .filter((status) => (!statusId || status.id === statusId) && (!kind || status.kind === kind))
    .filter((status) => !attention || status.kind === 'open')
    .map((status) => status.id);
  return oneOrMany('statusId', wanted);
}

function instantsFor(db, actor, name, from, to) {
  const startOf = (date) => loadCalendar(db, actor.orgId, Date.parse(date)).startOf(date);
  return {
    [`${name}From`]: from && startOf(from),
    [`${name}Before`]: to && startOf(addDays(to, 1)),
  };
}

// SQLite cannot know which filter leaves the fewest rows, so the order of preference is given here.
function narrowestIndex(values) {
  const has = (...names) => names.some((name) => values[name] != null);
  if (has('attention')) return using('leadsByAttention');
  if (!has('orgId')) return using('leadsByOwner');
  if (has('lostReason')) return using('leadsByLostReason');
  if (has('closedFrom', 'closedBefore'))
    return byDate('leadsByClosedAt', 'leads.closedAt', values.closedBefore);
  if (has('createdFrom', 'createdBefore'))
    return byDate('leadsByCreatedAt', 'leads.createdAt', values.createdBefore);
  if (has('statusId', 'statusIds')) return using('leadsByStatus');
  return has('source') ? using('leadsBySource') : null;
}

const ownsFewLeads = (db, ownerId) =>
  !sql(
    db,
    'SELECT 1 FROM leads INDEXED BY leadsByOwner WHERE ownerId = ? AND deleted = 0 LIMIT 1 OFFSET +?',
  ).get(ownerId, FEW_LEADS);

function startingPoint(db, values, search) {
  const index = narrowestIndex(values);
  if (search && index && values.ownerId && ownsFewLeads(db, values.ownerId)) return index;
  // A common term soon fills a page from any other index, and a rare one would never do so.
  if (search && index && hasFewerCandidatesThan(db, search, RARE_SEARCH))
    return { ...index, from: SEARCH_FIRST.from };
  return index ?? (search ? SEARCH_FIRST : using('leadsByOrganisation'));
}

function searchCondition({ readings, match }) {
  const values = { match };
  const alternatives = readings.map((terms, reading) =>
    terms
      .map((term, place) => {
        values[`term${reading}_${place}`] = term;
        return `instr(leads.searchText, @term${reading}_${place})`;
      })
      .join(' AND '),
  );
  return { condition: `(${alternatives.join(' OR ')})`, values };
}

/**
 * The parts of a query for the leads that a person may see and that match the filters: `from`,
 * `where`, the columns to `order` by, any `start` for the first of those, and the `values` to bind.
 * The `attention` filter also needs `now` among the filters.
 */
export function leadQuery(db, actor, filters) {
  const values = {
    ...ownersFor(db, actor, filters),
    ...statusesFor(db, actor, filters),
    ...instantsFor(db, actor, 'created', filters.createdFrom, filters.createdTo),
    ...instantsFor(db, actor, 'closed', filters.closedFrom, filters.closedTo),
    ...(filters.attention && attentionValues(db, actor, filters.now)),
    attention: filters.attention,
    source: filters.source,
    lostReason: filters.lostReason,
  };
  const search = parseSearch(filters.q ?? '');
  const text = search && searchCondition(search);
  const conditions = Object.keys(CONDITIONS)
    .filter((name) => values[name] != null)
    .map((name) => CONDITIONS[name]);
  if (filters.attention) conditions.push(`(${ATTENTION[filters.attention]})`);
  return {
    ...startingPoint(db, values, search),
    where: ['leads.deleted = 0', ...conditions, ...(text ? [text.condition] : [])].join(' AND '),
    values: { ...values, ...text?.values },
  };
}
