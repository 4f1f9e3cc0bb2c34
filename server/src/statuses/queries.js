import { sql } from '../db/sql.js';

export const statusesOf = (db, orgId) =>
  sql(db, 'SELECT * FROM statuses WHERE orgId = ? ORDER BY "order"').all(orgId);

export const insertStatus = (db, status) =>
  sql(
    db,
    `INSERT INTO statuses (id, orgId, name, "order", kind, color)
     VALUES (@id, @orgId, @name, @order, @kind, @color)`,
  ).run(status);
