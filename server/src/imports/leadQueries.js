import { sql } from '../db/sql.js';

/** Whether an imported lead had these details before someone edited them. */
export const wasImportedAs = (db, orgId, { searchText, email }, ownerIds) =>
  sql(
    db,
    `SELECT ownerId FROM formerLeadDetails former CROSS JOIN leads ON leads.seq = leadSeq
     WHERE former.searchText = ? AND former.emailKey = ? AND orgId = ? AND deleted = 0`,
  )
    .pluck()
    .all(searchText, email?.toLowerCase() ?? '', orgId)
    .some((ownerId) => !ownerIds || ownerIds.includes(ownerId));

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
