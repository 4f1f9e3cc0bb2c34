import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { StartupError } from '../settings.js';

/**
 * Keeps a second server or a restore away from the database, until the function it gives is called.
 * The claim is a lock on a file beside it, which the system lets go of even after a crash.
 */
export function claimDatabase(databasePath) {
  try {
    mkdirSync(path.dirname(databasePath), { recursive: true });
    const lock = new Database(`${databasePath}.lock`, { timeout: 0 });
    lock.pragma('journal_mode = MEMORY');
    lock.exec('BEGIN EXCLUSIVE');
    return () => lock.close();
  } catch (error) {
    const cause =
      error.code === 'SQLITE_BUSY'
        ? 'a Punchline server is running on it. Stop that first.'
        : error.message;
    throw new StartupError(`Cannot use ${databasePath}: ${cause}`);
  }
}
