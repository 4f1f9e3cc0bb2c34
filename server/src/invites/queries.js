import { sql } from '../db/sql.js';

const INVITES = `
  SELECT invites.*, teams.name AS teamName,
    (SELECT name FROM users WHERE id = usedBy) AS usedByName,
    CASE WHEN usedBy IS NOT NULL THEN 'used' WHEN expiresAt > @now THEN 'open' ELSE 'expired' END AS state
  FROM invites LEFT JOIN teams ON teams.id = invites.teamId`;

export const findInvite = (db, { orgId, id, now }) =>
  sql(db, `${INVITES} WHERE invites.orgId = @orgId AND invites.id = @id`).get({ orgId, id, now });

export const findInviteByClientId = (db, query) =>
  sql(db, `${INVITES} WHERE invites.orgId = @orgId AND invites.clientId = @clientId`).get(query);

export const findOpenInvite = (db, code, now) =>
  sql(db, `${INVITES} WHERE code = @code AND state = 'open'`).get({ code, now });

export const invitesBefore = (db, query) =>
  sql(
    db,
    `${INVITES} WHERE invites.orgId = @orgId AND seq < @before AND (@state IS NULL OR state = @state)
     ORDER BY seq DESC LIMIT @limit + 1`,
  ).all(query);

export const insertInvite = (db, invite) =>
  sql(
    db,
    `INSERT INTO invites (id, orgId, code, role, teamId, meantFor, createdBy, expiresAt, clientId)
     VALUES (@id, @orgId, @code, @role, @teamId, @meantFor, @createdBy, @expiresAt, @clientId)`,
  ).run(invite);

export const markInviteMailed = (db, id, email) =>
  sql(db, 'UPDATE invites SET mailedTo = ? WHERE id = ?').run(email, id);

export const markInviteUsed = (db, id, userId) =>
  sql(db, 'UPDATE invites SET usedBy = ?, mailedTo = NULL WHERE id = ?').run(userId, id);

export const deleteInvite = (db, id) => sql(db, 'DELETE FROM invites WHERE id = ?').run(id);

export const deleteInvitesFrom = (db, { orgId, id }) =>
  sql(db, 'DELETE FROM invites WHERE orgId = ? AND createdBy = ? AND usedBy IS NULL').run(
    orgId,
    id,
  );

export const deleteInvitesExpiredBy = (db, instant) =>
  sql(db, 'DELETE FROM invites WHERE expiresAt <= ?').run(instant);
