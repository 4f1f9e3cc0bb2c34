import { accessSync, constants } from 'node:fs';
import Database from 'better-sqlite3';
import { StartupError } from '../settings.js';
import { migrations, versionOf } from './migrate.js';

/** Gives `read(db)` for a database file without changing it, unless this release cannot use the file. */
export function inspectFile(file, read) {
  let db;
  try {
    // SQLite would not say that permission is what it lacks.
    accessSync(file, constants.R_OK);
    db = new Database(file, { readonly: true });
    if (versionOf(db) > migrations.at(-1).version)
      throw new Error('it was made by a newer release of Punchline');
    return read(db);
  } catch (error) {
    throw new StartupError(`Cannot use ${file}: ${error.message}. Nothing was changed.`);
  } finally {
    db?.close();
  }
}

export const requireWholeDatabase = (file) =>
  inspectFile(file, (db) => {
    if (db.pragma('integrity_check', { simple: true }) !== 'ok') throw new Error('it is damaged');
    if (db.pragma('table_list(organisations)').length === 0)
      throw new Error('it is not a Punchline database');
  });
