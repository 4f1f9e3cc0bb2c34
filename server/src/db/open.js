import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { backUp } from '../backups/folder.js';
import { inspectFile } from './inspect.js';
import { migrate, migrations, versionOf } from './migrate.js';

/** Opens the database, creating or upgrading it. An upgrade starts with a backup. */
export async function openDatabase(settings, available = migrations) {
  const { databasePath } = settings;
  const version = existsSync(databasePath) ? inspectFile(databasePath, versionOf) : 0;
  const latest = available.at(-1).version;
  if (version > 0 && version < latest)
    await backUp(settings, Date.now(), `before-upgrade-${latest}`);

  const db = new Database(databasePath);
  db.pragma('journal_mode = WAL');
  db.pragma('synchronous = FULL');
  db.pragma('foreign_keys = ON');
  db.pragma('temp_store = MEMORY');
  migrate(db, available);
  return db;
}
