import { toIso } from '@punchline/rules/time';
import { NEWEST, positionOf, toPage } from '../http/paging.js';
import { entriesBefore } from './queries.js';

function presentEntry(row, t) {
  const { id, area, actorId, actorName, userId, userName, reason } = row;
  const params = JSON.parse(row.params);
  // Kept apart from i18next's own options, where a workplace's `lng` would be read as a language.
  const text = t(row.textKey, { replace: params, count: params.count, context: params.context });
  return {
    id,
    area,
    actorId,
    actorName,
    userId,
    userName,
    text,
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
