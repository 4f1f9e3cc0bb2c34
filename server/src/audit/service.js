import { toIso } from '@punchline/rules/time';
import { NEWEST, positionOf, toPage } from '../http/paging.js';
import { storedText } from '../storedText.js';
import { entriesBefore } from './queries.js';

function presentEntry(row, t) {
  const { id, area, actorId, actorName, userId, userName, reason } = row;
  const params = JSON.parse(row.params);
  return {
    id,
    area,
    actorId,
    actorName,
    userId,
    userName,
    text: storedText(t, row.textKey, params),
    params,
    reason,
    at: toIso(row.at),
  };
}

export function listEntries({ db }, actor, { cursor, ...filters }, t) {
  const [before] = positionOf(cursor, [NEWEST]);
  return toPage(entriesBefore(db, { ...filters, orgId: actor.orgId, before }), {
    limit: filters.limit,
    keyOf: (row) => [row.seq],
    present: (row) => presentEntry(row, t),
  });
}
