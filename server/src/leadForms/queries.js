import { sql } from '../db/sql.js';

// A form whose team was deleted reads as having none.
const COLUMNS = `form.id, form.orgId, key, form.name, teams.id AS teamId, teams.name AS teamName,
  active, enquiryCount, form.clientId`;
const FORMS = 'leadForms form LEFT JOIN teams ON teams.id = form.teamId AND NOT teams.deleted';

export const formsOf = (db, orgId) =>
  sql(db, `SELECT ${COLUMNS} FROM ${FORMS} WHERE form.orgId = ? ORDER BY seq DESC`).all(orgId);

export const findFormByKey = (db, key) =>
  sql(
    db,
    `SELECT ${COLUMNS}, organisations.name AS organisationName
     FROM ${FORMS} JOIN organisations ON organisations.id = form.orgId WHERE key = ?`,
  ).get(key);

export const storeForm = (db, form) =>
  sql(
    db,
    `INSERT INTO leadForms (id, orgId, key, name, teamId, active, clientId)
     VALUES (@id, @orgId, @key, @name, @teamId, @active, @clientId)
     ON CONFLICT (id) DO UPDATE SET name = @name, teamId = @teamId, active = @active`,
  ).run({ ...form, active: Number(form.active) });

export const countEnquiry = (db, id) =>
  sql(db, 'UPDATE leadForms SET enquiryCount = enquiryCount + 1 WHERE id = ?').run(id);

export const deleteForm = (db, id) => sql(db, 'DELETE FROM leadForms WHERE id = ?').run(id);
