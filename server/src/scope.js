// Who may see whose records. Lists, single records, reports, notices and frames all ask here.
import { sql } from './db/sql.js';
import { notFound } from './http/errors.js';

const VIEWERS_AND_PEOPLE = `(
  SELECT id AS viewerId, id AS personId FROM users WHERE active
  UNION ALL
  SELECT viewer.id, person.id FROM users viewer
    JOIN teams team ON team.supervisorId = viewer.id
    JOIN users person ON person.teamId = team.id
    WHERE viewer.role = 'supervisor' AND viewer.active
  UNION ALL
  SELECT viewer.id, person.id FROM users viewer
    JOIN users person ON person.orgId = viewer.orgId
    WHERE viewer.role = 'admin' AND viewer.active
)`;

/** The ids of everyone whose records the viewer may see, deactivated people included. */
export const peopleInScope = (db, viewer) =>
  sql(db, `SELECT DISTINCT personId FROM ${VIEWERS_AND_PEOPLE} WHERE viewerId = ?`)
    .pluck()
    .all(viewer.id);

/** The ids of everyone who may see a person's records. */
export const viewersOf = (db, personId) =>
  sql(db, `SELECT DISTINCT viewerId FROM ${VIEWERS_AND_PEOPLE} WHERE personId = ?`)
    .pluck()
    .all(personId);

export const isInScope = (db, viewer, personId) => viewersOf(db, personId).includes(viewer.id);

/** A record outside scope answers as if it did not exist. */
export function requireInScope(db, viewer, personId) {
  if (!isInScope(db, viewer, personId)) throw notFound();
}

/** When true, a query may filter by organisation instead of listing `peopleInScope`. */
export const seesEveryone = (viewer) => viewer.role === 'admin';
