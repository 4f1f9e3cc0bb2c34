import { sql } from '../db/sql.js';

export const hasOrganisations = (db) =>
  Boolean(sql(db, 'SELECT 1 FROM organisations LIMIT 1').get());

export const findOrganisation = (db, id) =>
  sql(db, 'SELECT * FROM organisations WHERE id = ?').get(id);

export const insertOrganisation = (db, organisation) =>
  sql(
    db,
    `INSERT INTO organisations
       (id, name, timeZone, workStart, lateGraceMin, annualLeaveDays, currency, country, createdAt)
     VALUES (@id, @name, @timeZone, @workStart, @lateGraceMin, @annualLeaveDays, @currency,
       @country, @createdAt)`,
  ).run(organisation);
