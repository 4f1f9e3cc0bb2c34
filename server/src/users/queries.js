import { toIso } from '@punchline/rules/time';
import { sql } from '../db/sql.js';

const USERS = `SELECT users.*, accounts.email FROM users LEFT JOIN accounts ON accounts.id = users.authId`;

const toUser = (row) =>
  row && { ...row, active: Boolean(row.active), joinedAt: toIso(row.joinedAt) };

export const findUser = (db, id) => toUser(sql(db, `${USERS} WHERE users.id = ?`).get(id));

/** In the order of their names. */
export const findUsers = (db, ids) =>
  sql(
    db,
    `${USERS} WHERE users.id IN (SELECT value FROM json_each(?)) ORDER BY name COLLATE NOCASE, users.id`,
  )
    .all(JSON.stringify(ids))
    .map(toUser);

export const insertUser = (db, user) =>
  sql(
    db,
    `INSERT INTO users (id, orgId, authId, name, role, teamId, language, joinedAt)
     VALUES (@id, @orgId, @authId, @name, @role, @teamId, @language, @joinedAt)`,
  ).run(user);

export const activeUserIds = (db, orgId) =>
  sql(db, 'SELECT id FROM users WHERE orgId = ? AND active').pluck().all(orgId);

export const activeAdminIds = (db, orgId) =>
  sql(db, "SELECT id FROM users WHERE orgId = ? AND role = 'admin' AND active").pluck().all(orgId);

/** A team's Supervisor, while they are active and may still supervise. */
export const activeSupervisorId = (db, teamId) =>
  sql(
    db,
    `SELECT users.id FROM teams JOIN users ON users.id = teams.supervisorId
     WHERE teams.id = ? AND active AND role <> 'employee'`,
  )
    .pluck()
    .get(teamId);
