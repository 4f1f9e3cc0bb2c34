import { sql } from '../db/sql.js';

const HOLIDAYS = 'SELECT id, orgId, date, name FROM holidays WHERE orgId = ?';

export const holidaysBetween = (db, orgId, from, to) =>
  sql(db, `${HOLIDAYS} AND date BETWEEN ? AND ? ORDER BY date`).all(orgId, from, to);

export const holidayNamesBetween = (db, orgId, from, to) =>
  new Map(holidaysBetween(db, orgId, from, to).map(({ date, name }) => [date, name]));

export const findHoliday = (db, orgId, id) => sql(db, `${HOLIDAYS} AND id = ?`).get(orgId, id);

export const findHolidayOn = (db, orgId, date) => holidaysBetween(db, orgId, date, date)[0];

export const findHolidayByClientId = (db, orgId, clientId) =>
  sql(db, `${HOLIDAYS} AND clientId = ?`).get(orgId, clientId);

export const insertHoliday = (db, holiday) =>
  sql(db, 'INSERT INTO holidays VALUES (@id, @orgId, @date, @name, @clientId)').run(holiday);

export const storeHoliday = (db, holiday) =>
  sql(db, 'UPDATE holidays SET date = @date, name = @name WHERE id = @id').run(holiday);

export const removeHoliday = (db, id) => sql(db, 'DELETE FROM holidays WHERE id = ?').run(id);
