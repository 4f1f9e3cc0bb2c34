// A `slice` of leads is `{ statusId, ownerIds?, source?, period?, basis }`. With no `ownerIds` it
// holds everyone's. `basis`, createdAt or closedAt, names the time that must lie in the `period`.
// One status at a time, each query walks a single stretch of an index and has nothing to sort.
import { sql } from '../db/sql.js';

const WITHIN_PERIOD = {
  createdAt: 'createdAt >= @startsAt AND createdAt < @endsAt',
  closedAt: 'closedAt >= @startsAt AND closedAt < @endsAt',
};

// `total` adds whole thousandths exactly and, unlike `sum`, never fails by overflowing.
const TALLY = 'count(*) AS count, total(valueMilli) AS valueMilli';

function leadsIn({ ownerIds, source, period, basis }, indexForEveryone) {
  const conditions = [
    'NOT deleted AND statusId = @statusId',
    ownerIds && 'ownerId IN (SELECT value FROM json_each(@ownerIds))',
    source && 'source = @source',
    period && WITHIN_PERIOD[basis],
  ];
  return `leads INDEXED BY ${ownerIds ? 'leadFiguresByOwner' : indexForEveryone}
    WHERE ${conditions.filter(Boolean).join(' AND ')}`;
}

const valuesOf = ({ statusId, ownerIds, source, period }) => ({
  statusId,
  ownerIds: JSON.stringify(ownerIds),
  source,
  ...period,
});

export const tallyOf = (db, slice) =>
  sql(db, `SELECT ${TALLY} FROM ${leadsIn(slice, 'leadFiguresBySource')}`).get(valuesOf(slice));

export const talliesByOwner = (db, slice) =>
  sql(
    db,
    `SELECT ownerId AS key, (SELECT name FROM users WHERE id = ownerId) AS label, ${TALLY}
     FROM ${leadsIn(slice, 'leadFiguresByOwner')} GROUP BY ownerId`,
  ).all(valuesOf(slice));

export const countsByLostReason = (db, slice) =>
  sql(
    db,
    `SELECT lower(lostReason) AS key, lostReason AS label, count(*) AS count
     FROM ${leadsIn(slice, 'leadFiguresByReason')} AND lostReason IS NOT NULL GROUP BY lostReason`,
  ).all(valuesOf(slice));

/** A person's leads created in the period, how many were contacted, and the median wait for it. */
export const firstContactsOf = (db, { id, orgId }, period) =>
  sql(
    db,
    `SELECT count(*) AS newLeads, count(firstContactAt) AS contacted,
       round(median(max(0, firstContactAt - createdAt))) AS firstContactMs
     FROM leads INDEXED BY leadFiguresByOwner
     WHERE NOT deleted AND statusId IN (SELECT id FROM statuses WHERE orgId = @orgId)
       AND ownerId = @id AND ${WITHIN_PERIOD.createdAt}`,
  ).get({ id, orgId, ...period });

export const remindersDueIn = (db, userId, period) =>
  sql(
    db,
    `SELECT dueAt, doneAt FROM reminders
     WHERE userId = @userId AND done IN (0, 1) AND dueAt >= @startsAt AND dueAt < @endsAt`,
  ).all({ userId, ...period });
