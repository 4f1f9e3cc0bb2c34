import { readFileSync, readdirSync } from 'node:fs';

const FOLDER = new URL('../../migrations/', import.meta.url);

export const migrations = readdirSync(FOLDER)
  .filter((file) => file.endsWith('.sql'))
  .sort()
  .map((file) => ({
    version: parseInt(file, 10),
    script: readFileSync(new URL(file, FOLDER), 'utf8'),
  }));

/** Applies every migration that the database lacks, or none of them. */
export function migrate(db, available = migrations) {
  const current = db.pragma('user_version', { simple: true });
  db.transaction(() => {
    for (const { version, script } of available.filter((step) => step.version > current)) {
      db.exec(script);
      db.pragma(`user_version = ${version}`);
    }
  })();
}
