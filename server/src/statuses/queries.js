import { sql } from '../db/sql.js';

export const statusesOf = (db, orgId) =>
  sql(db, 'SELECT * FROM statuses WHERE orgId = ? ORDER BY "order"').all(orgId);

export const findStatus = (db, orgId, id) =>
  sql(db, 'SELECT * FROM statuses WHERE orgId = ? AND id = ?').get(orgId, id);

export const insertStatus = (db, status) =>
  sql(
    db,
    `INSERT INTO statuses (id, orgId, name, "order", kind, color, clientId)
     VALUES (@id, @orgId, @name, @order, @kind, @color, @clientId)`,
  ).run({ clientId: null, ...status });

export const updateStatus = (db, status) =>
  sql(
    db,
    'UPDATE statuses SET name = @name, "order" = @order, kind = @kind, color = @color WHERE id = @id',
  ).run(status);

/** Deleted leads still name their status, so they pass to its `heir`. */
export function deleteStatus(db, id, heirId) {
  sql(db, 'UPDATE leads SET statusId = ? WHERE statusId = ? AND deleted = 1').run(heirId, id);
  sql(db, 'DELETE FROM statuses WHERE id = ?').run(id);
}

export const countLeadsIn = (db, statusId) =>
  sql(db, 'SELECT count(*) FROM leads WHERE statusId = ? AND NOT deleted').pluck().get(statusId);

/** For a change of kind, after which no earlier reason for losing holds. */
export const setLeadsClosedAt = (db, statusId, closedAt) =>
  sql(db, 'UPDATE leads SET closedAt = ?, lostReason = NULL WHERE statusId = ?').run(
    closedAt,
    statusId,
  );
