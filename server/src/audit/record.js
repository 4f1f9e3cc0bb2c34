import { randomUUID } from 'node:crypto';
import { sql } from '../db/sql.js';

/**
 * Keeps who changed what, inside the change's own transaction. `area` is time, balance, role,
 * setting or lock. The message `key` with its `params` says what it was and what it became, and
 * `userId` is the person it concerns, if any.
 */
export function recordAudit(
  { db, clock },
  actor,
  { area, key, params = {}, userId = null, reason = null },
) {
  sql(
    db,
    `INSERT INTO auditEntries (id, orgId, actorId, area, userId, textKey, params, reason, at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
  ).run(
    randomUUID(),
    actor.orgId,
    actor.id,
    area,
    userId,
    key,
    JSON.stringify(params),
    reason,
    clock(),
  );
}
