import { sql } from '../db/sql.js';

/** Rows of `{ userId, date, type, portion }` for each approved date, be it a working day or not. */
export const approvedLeaveBetween = (db, userIds, from, to) =>
  sql(
    db,
    `SELECT userId, date, type, portion FROM bookedLeave
     WHERE userId IN (SELECT value FROM json_each(?)) AND date BETWEEN ? AND ?
       AND status = 'approved'`,
  ).all(JSON.stringify(userIds), from, to);
