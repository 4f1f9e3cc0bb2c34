import { hash, randomBytes } from 'node:crypto';
import { DAY } from '@punchline/rules/time';
import { sql } from '../db/sql.js';

const SESSION_IDLE_LIMIT = 60 * DAY;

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

function noteUse({ db, clock, log }, { tokenHash }) {
  try {
    sql(db, 'UPDATE sessions SET lastUsedAt = ? WHERE tokenHash = ?').run(clock(), tokenHash);
  } catch (error) {
    // A full disk must not stop anyone from reading.
    log.warn({ cause: error.code }, 'the use of a session could not be stored');
  }
}

/** The person behind a token, read afresh each time so that a change of role holds at once. */
export function actorFor(context, token) {
  if (!token) return undefined;
  const now = context.clock();
  const actor = sql(
    context.db,
    `SELECT id, orgId, name, role, teamId, tokenHash, lastUsedAt
     FROM sessions JOIN users ON users.id = sessions.userId
     WHERE tokenHash = ? AND lastUsedAt > ? AND active`,
  ).get(hashOf(token), now - SESSION_IDLE_LIMIT);
  // Noting each use would make every read a write to disk.
  if (actor && now - actor.lastUsedAt > DAY) noteUse(context, actor);
  return actor;
}

export function endSession({ db, live }, actor) {
  sql(db, 'DELETE FROM sessions WHERE tokenHash = ?').run(actor.tokenHash);
  live.disconnect(actor.id, (tokenHash) => tokenHash === actor.tokenHash);
}

/** Signs a person out everywhere, except on the device whose `keptTokenHash` is given. */
export function endSessions({ db, live, afterCommit }, userId, keptTokenHash = null) {
  sql(db, 'DELETE FROM sessions WHERE userId = ? AND tokenHash IS NOT ?').run(
    userId,
    keptTokenHash,
  );
  afterCommit(() => live.disconnect(userId, (tokenHash) => tokenHash !== keptTokenHash));
}

export const deleteLapsedSessions = ({ db, clock }) =>
  sql(db, 'DELETE FROM sessions WHERE lastUsedAt <= ?').run(clock() - SESSION_IDLE_LIMIT);
