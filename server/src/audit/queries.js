import { sql } from '../db/sql.js';

/** Newest first. `userId` finds the changes that concern a person and those that they made. */
export const entriesBefore = (db, { area, userId, ...page }) =>
  sql(
    db,
    `SELECT entry.*, actor.name AS actorName, person.name AS userName FROM auditEntries entry
       JOIN users actor ON actor.id = entry.actorId
       LEFT JOIN users person ON person.id = entry.userId
     WHERE entry.orgId = @orgId AND entry.seq < @before
       ${area ? 'AND entry.area = @area' : ''}
       ${userId ? 'AND @userId IN (entry.userId, entry.actorId)' : ''}
     ORDER BY entry.seq DESC LIMIT @limit + 1`,
  ).all({ ...page, area, userId });
