import { hash, randomBytes } from 'node:crypto';
import { DAY } from '@punchline/rules/time';
import { sql } from '../db/sql.js';

export const SESSION_IDLE_LIMIT = 60 * DAY;

const hashOf = (token) => hash('sha256', token, 'base64url');

export function startSession({ db, clock }, userId) {
  const token = randomBytes(32).toString('base64url');
  sql(db, 'INSERT INTO sessions (tokenHash, userId, lastUsedAt) VALUES (?, ?, ?)').run(
    hashOf(token),
    userId,
    clock(),
  );
  return token;
}

/** The person behind a token, read afresh each time so that a change of role holds at once. */
export function actorFor({ db, clock }, token) {
  if (!token) return undefined;
  const now = clock();
  const actor = sql(
    db,
    `SELECT id, orgId, name, role, teamId, tokenHash, lastUsedAt
     FROM sessions JOIN users ON users.id = sessions.userId
     WHERE tokenHash = ? AND lastUsedAt > ? AND active`,
  ).get(hashOf(token), now - SESSION_IDLE_LIMIT);
  // Noting each use would make every read a write to disk.
  if (actor && now - actor.lastUsedAt > DAY) {
    sql(db, 'UPDATE sessions SET lastUsedAt = ? WHERE tokenHash = ?').run(now, actor.tokenHash);
  }
  return actor;
}

export function endSession({ db, live }, actor) {
  sql(db, 'DELETE FROM sessions WHERE tokenHash = ?').run(actor.tokenHash);
  live.disconnect(actor.id, (tokenHash) => tokenHash === actor.tokenHash);
}
