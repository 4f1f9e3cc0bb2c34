import { sql } from '../db/sql.js';

/** Oldest first. */
export const lockedMonths = (db, orgId) =>
  sql(db, 'SELECT month FROM monthLocks WHERE orgId = ? ORDER BY month').pluck().all(orgId);

/** Deactivated people too, since a lock covers the days that they worked. */
export const everyoneIn = (db, orgId) =>
  sql(db, 'SELECT id FROM users WHERE orgId = ?').pluck().all(orgId);
