import { sql } from '../db/sql.js';

export const insertInvite = (db, invite) =>
  sql(
    db,
    `INSERT INTO invites (id, orgId, code, role, teamId, createdBy, expiresAt)
     VALUES (@id, @orgId, @code, @role, @teamId, @createdBy, @expiresAt) RETURNING *`,
  ).get(invite);

export const findOpenInvite = (db, code, now) =>
  sql(db, 'SELECT * FROM invites WHERE code = ? AND usedBy IS NULL AND expiresAt > ?').get(
    code,
    now,
  );

export const markInviteUsed = (db, id, userId) =>
  sql(db, 'UPDATE invites SET usedBy = ? WHERE id = ?').run(userId, id);
