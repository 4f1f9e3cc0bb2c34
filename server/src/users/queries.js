import { toIso } from '@punchline/rules/time';
import { sql } from '../db/sql.js';

const USERS = `
  SELECT users.*, accounts.email, accounts.verifiedAt IS NOT NULL AS emailVerified,
    teams.name AS teamName,
    (SELECT scheduleId FROM scheduleAssignments WHERE holderId = users.id ORDER BY fromDate DESC) AS scheduleId
  FROM users
  LEFT JOIN accounts ON accounts.id = users.authId
  LEFT JOIN teams ON teams.id = users.teamId`;

const { compare } = new Intl.Collator('en');

const toUser = (row) =>
  row && {
    ...row,
    active: Boolean(row.active),
    expectedToClockIn: Boolean(row.expectedToClockIn),
    emailVerified: Boolean(row.emailVerified),
    joinedAt: toIso(row.joinedAt),
  };

export const findUser = (db, id) => toUser(sql(db, `${USERS} WHERE users.id = ?`).get(id));

/** In the order of their names. */
export const findUsers = (db, ids) =>
  sql(db, `${USERS} WHERE users.id IN (SELECT value FROM json_each(?)) ORDER BY users.id`)
    .all(JSON.stringify(ids))
    .map(toUser)
    .sort((a, b) => compare(a.name, b.name));

export const insertUser = (db, user) =>
  sql(
    db,
    `INSERT INTO users (id, orgId, authId, name, role, teamId, language, joinedAt)
     VALUES (@id, @orgId, @authId, @name, @role, @teamId, @language, @joinedAt)`,
  ).run(user);

export const saveUser = (db, user) =>
  sql(
    db,
    `UPDATE users SET name = @name, role = @role, teamId = @teamId, staffNumber = @staffNumber,
       language = @language, active = @active, expectedToClockIn = @expectedToClockIn
     WHERE id = @id`,
  ).run({
    ...user,
    active: Number(user.active),
    expectedToClockIn: Number(user.expectedToClockIn),
  });

export const startInactivePeriod = (db, userId, now) =>
  sql(db, 'INSERT INTO inactivePeriods (userId, fromAt) VALUES (?, ?)').run(userId, now);

export const endInactivePeriod = (db, userId, now) =>
  sql(db, 'UPDATE inactivePeriods SET untilAt = ? WHERE userId = ? AND untilAt IS NULL').run(
    now,
    userId,
  );

export const findByStaffNumber = (db, orgId, staffNumber) =>
  sql(db, 'SELECT id, name FROM users WHERE orgId = ? AND staffNumber = ? COLLATE NOCASE').get(
    orgId,
    staffNumber,
  );

export const countLeadsOf = (db, ownerId) =>
  sql(
    db,
    `SELECT count(*) AS leadCount, count(*) - count(closedAt) AS openLeadCount
     FROM leads WHERE ownerId = ? AND deleted = 0`,
  ).get(ownerId);

export const activeUserIds = (db, orgId) =>
  sql(db, 'SELECT id FROM users WHERE orgId = ? AND active').pluck().all(orgId);

export const activeAdminIds = (db, orgId) =>
  sql(db, "SELECT id FROM users WHERE orgId = ? AND role = 'admin' AND active").pluck().all(orgId);
