import { sql } from '../db/sql.js';

const APPROVED = `bookedLeave WHERE status = 'approved'
  AND userId IN (SELECT value FROM json_each(?)) AND date BETWEEN ? AND ?`;

/** Rows of `{ userId, date, type, portion }` for each approved date, be it a working day or not. */
export const approvedLeaveBetween = (db, userIds, from, to) =>
  sql(db, `SELECT userId, date, type, portion FROM ${APPROVED}`).all(
    JSON.stringify(userIds),
    from,
    to,
  );

/** The `{ userId, date }` of each day that approved leave fills. Two halves make a whole. */
export const fullLeaveDays = (db, userIds, from, to) =>
  sql(
    db,
    `SELECT userId, date FROM ${APPROVED} GROUP BY userId, date HAVING sum(portion) >= 1`,
  ).all(JSON.stringify(userIds), from, to);
