import { sql } from '../db/sql.js';

export const workplacesOf = (db, orgId) =>
  sql(db, 'SELECT * FROM workplaces WHERE orgId = ? ORDER BY name COLLATE NOCASE, id').all(orgId);

export const findWorkplace = (db, orgId, id) =>
  sql(db, 'SELECT * FROM workplaces WHERE orgId = ? AND id = ?').get(orgId, id);

export const storeWorkplace = (db, workplace) =>
  sql(
    db,
    `INSERT INTO workplaces (id, orgId, name, lat, lng, radius, clientId)
     VALUES (@id, @orgId, @name, @lat, @lng, @radius, @clientId)
     ON CONFLICT (id) DO UPDATE SET name = @name, lat = @lat, lng = @lng, radius = @radius`,
  ).run(workplace);

export const deleteWorkplace = (db, id) => sql(db, 'DELETE FROM workplaces WHERE id = ?').run(id);
