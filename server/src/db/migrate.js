import { readFileSync, readdirSync } from 'node:fs';
import { StartupError } from '../settings.js';

const FOLDER = new URL('../../migrations/', import.meta.url);

export const migrations = readdirSync(FOLDER)
  .filter((file) => file.endsWith('.sql'))
  .sort()
  .map((file) => ({
    version: parseInt(file, 10),
    script: readFileSync(new URL(file, FOLDER), 'utf8'),
  }));

export const versionOf = (db) => db.pragma('user_version', { simple: true });

/** Applies every migration that the database lacks, or none of them. */
export function migrate(db, available = migrations) {
  const missing = available.filter(({ version }) => version > versionOf(db));
  try {
    db.transaction(() => {
      for (const { version, script } of missing)
        db.exec(script).pragma(`user_version = ${version}`);
    })();
  } catch (error) {
    throw new StartupError(`The upgrade failed, and the database is as it was: ${error.message}`);
  }
}
