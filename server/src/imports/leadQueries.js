import { sql } from '../db/sql.js';

export const wasImported = (db, orgId, fingerprint, ownerIds) =>
  sql(
    db,
    `SELECT ownerId FROM importedRows CROSS JOIN leads ON leads.seq = leadSeq
     WHERE fingerprint = ? AND orgId = ? AND deleted = 0`,
  )
    .pluck()
    .all(fingerprint, orgId)
    .some((ownerId) => !ownerIds || ownerIds.includes(ownerId));

/** `rows` are `[fingerprint, leadSeq]`. */
export const rememberRows = (db, rows) =>
  sql(
    db,
    `INSERT INTO importedRows (fingerprint, leadSeq)
     SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
  ).run(JSON.stringify(rows));

/** An import's remaining leads after `seq`. One is `untouched` until someone works on it. */
export const importedLeadsAfter = (db, importId, seq, count) =>
  sql(
    db,
    `SELECT seq, id,
       (SELECT count(*) FROM leadActivities WHERE leadId = leads.id) = 1
       AND NOT EXISTS (SELECT 1 FROM reminders WHERE leadId = leads.id) AS untouched
     FROM leads WHERE importId = ? AND deleted = 0 AND seq > ? ORDER BY seq LIMIT ?`,
  ).all(importId, seq, count);

/** How many of an import's leads each owner has, as `{ ownerId, total }`. */
export const importedByOwner = (db, importId) =>
  sql(
    db,
    `SELECT ownerId, count(*) AS total FROM leads INDEXED BY leadsByImport
     WHERE importId = ? AND deleted = 0 GROUP BY ownerId`,
  ).all(importId);
