import { sql } from '../db/sql.js';

export const insertLead = (db, lead) =>
  sql(
    db,
    `INSERT INTO leads (id, orgId, name, company, phone, email, source, valueMilli, statusId,
       ownerId, notes, closedAt, createdBy, clientId, createdAt, updatedAt)
     VALUES (@id, @orgId, @name, @company, @phone, @email, @source, @valueMilli, @statusId,
       @ownerId, @notes, @closedAt, @createdBy, @clientId, @createdAt, @createdAt)
     RETURNING *`,
  ).get({ company: null, phone: null, email: null, clientId: null, ...lead });

export const findLeadByClientId = (db, createdBy, clientId) =>
  sql(db, 'SELECT * FROM leads WHERE createdBy = ? AND clientId = ?').get(createdBy, clientId);

export const leadsOwnedBy = (db, ownerIds, [seq], count) =>
  sql(
    db,
    `SELECT * FROM leads
     WHERE deleted = 0 AND ownerId IN (SELECT value FROM json_each(?)) AND seq < ?
     ORDER BY seq DESC LIMIT ?`,
  ).all(JSON.stringify(ownerIds), seq, count);
