// A `slice` of leads is `{ statusId, ownerIds?, source?, period?, basis }`. With no `ownerIds` it
// holds everyone's. `basis`, createdAt or closedAt, names the time that must lie in the `period`.
// One status at a time, each query walks a single stretch of an index and has nothing to sort.
import { sql } from '../db/sql.js';

const WITHIN_PERIOD = {
  createdAt: 'createdAt >= @startsAt AND createdAt < @endsAt',
  closedAt: 'closedAt >= @startsAt AND closedAt < @endsAt',
};

const conditionsOf = ({ ownerIds, source, period, basis }) =>
  [
    'statusId = @statusId',
    ownerIds && 'ownerId IN (SELECT value FROM json_each(@ownerIds))',
    source && 'source = @source',
    period && WITHIN_PERIOD[basis],
  ]
    .filter(Boolean)
    .join(' AND ');

const leadsIn = (slice, indexForEveryone) =>
  `leads INDEXED BY ${slice.ownerIds ? 'leadFiguresByOwner' : indexForEveryone}
   WHERE NOT deleted AND ${conditionsOf(slice)}`;

/** A period's leads are counted one by one. For all time, the running totals hold the answer. */
const countingFor = (slice, indexForEveryone) =>
  slice.period
    ? { count: 'count(*)', rows: leadsIn(slice, indexForEveryone) }
    : { count: 'total(leadCount)', rows: `leadTotals WHERE ${conditionsOf(slice)}` };

const valuesOf = ({ statusId, ownerIds, source, period }) => ({
  statusId,
  ownerIds: JSON.stringify(ownerIds),
  source,
  ...period,
});

export function tallyOf(db, slice) {
  const index = slice.source ? 'leadFiguresBySource' : 'leadFiguresByCreation';
  const { count, rows } = countingFor(slice, index);
  // `total` adds whole thousandths exactly and, unlike `sum`, never fails by overflowing.
  const tally = sql(db, `SELECT ${count} AS count, total(valueMilli) AS valueMilli FROM ${rows}`);
  return tally.get(valuesOf(slice));
}

// Counting person by person is faster than grouping, which compares the id on every row.
export function countsByOwner(db, slice) {
  const { count, rows } = countingFor({ ...slice, ownerIds: null }, 'leadFiguresByOwner');
  return sql(
    db,
    `SELECT id AS key, name AS label, (SELECT ${count} FROM ${rows} AND ownerId = users.id) AS count
     FROM users WHERE id IN (SELECT value FROM json_each(@ownerIds))`,
  ).all(valuesOf(slice));
}

export const countsByLostReason = (db, slice) =>
  sql(
    db,
    `SELECT lower(lostReason) AS key, lostReason AS label, count(*) AS count
     FROM ${leadsIn(slice, 'leadFiguresByReason')} AND lostReason IS NOT NULL GROUP BY lostReason`,
  ).all(valuesOf(slice));

/**
 * A person's leads created in the period, how many were contacted, and the median wait for it. An
 * imported lead may have been contacted long before, so it is left out.
 */
export const firstContactsOf = (db, { id, orgId }, period) =>
  sql(
    db,
    `SELECT count(*) AS newLeads, count(firstContactAt) AS contacted,
       round(median(max(0, firstContactAt - createdAt))) AS firstContactMs
     FROM leads INDEXED BY leadFiguresByOwner
     WHERE NOT deleted AND statusId IN (SELECT id FROM statuses WHERE orgId = @orgId)
       AND ownerId = @id AND ${WITHIN_PERIOD.createdAt} AND importId IS NULL`,
  ).get({ id, orgId, ...period });

/** One that was already overdue when it was handed over is not held against its new owner. */
export const remindersDueIn = (db, userId, period) =>
  sql(
    db,
    `SELECT dueAt, doneAt FROM reminders
     WHERE userId = @userId AND done IN (0, 1) AND dueAt >= @startsAt AND dueAt < @endsAt
       AND dueAt > ifnull(handedOverAt, 0)`,
  ).all({ userId, ...period });
