import { sql } from '../db/sql.js';

export const findStaff = (db, ids) =>
  sql(
    db,
    `SELECT id AS userId, name, staffNumber, teamId FROM users
     WHERE id IN (SELECT value FROM json_each(?)) ORDER BY id`,
  ).all(JSON.stringify(ids));
