import { sql } from '../db/sql.js';

const DEFAULT_QUIET_DAYS = 14;

export const quietDaysOf = (db, orgId) =>
  sql(db, 'SELECT quietDays FROM attentionSettings WHERE orgId = ?').pluck().get(orgId) ??
  DEFAULT_QUIET_DAYS;

export const storeQuietDays = (db, orgId, quietDays) =>
  sql(db, 'INSERT OR REPLACE INTO attentionSettings (orgId, quietDays) VALUES (?, ?)').run(
    orgId,
    quietDays,
  );

export const deactivatedAmong = (db, userIds) =>
  sql(db, 'SELECT id FROM users WHERE id IN (SELECT value FROM json_each(?)) AND NOT active')
    .pluck()
    .all(JSON.stringify(userIds));
