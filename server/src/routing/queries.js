import { sql } from '../db/sql.js';

export const activeMemberIds = (db, teamId) =>
  sql(db, 'SELECT id FROM users WHERE teamId = ? AND active').pluck().all(teamId);

/** Whoever has waited longest. Among those yet to have a turn, Employees come first. */
export const nextInTurn = (db, userIds) =>
  sql(
    db,
    `SELECT id, name FROM users LEFT JOIN leadTurns ON userId = id
     WHERE id IN (SELECT value FROM json_each(?))
     ORDER BY seq NULLS FIRST, role <> 'employee', users.rowid LIMIT 1`,
  ).get(JSON.stringify(userIds));

export const takeTurn = (db, userId) =>
  sql(db, 'INSERT OR REPLACE INTO leadTurns (userId) VALUES (?)').run(userId);
