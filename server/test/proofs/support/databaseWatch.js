import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import Database from 'better-sqlite3';
import { sql } from '../../../src/db/sql.js';

const BACKGROUND_WORK = `SELECT 1 FROM mailQueue
  UNION ALL SELECT 1 FROM leadImports WHERE state IN ('running', 'undoing')
  UNION ALL SELECT 1 FROM leadImportParts WHERE importId NOT IN (SELECT importId FROM leadImportDrafts)`;

/** Once mail and imports are done, gives a function that names the tables changed since then. */
export async function watchDatabase(db) {
  while (sql(db, BACKGROUND_WORK).get()) await setImmediate();
  const image = db.serialize();

  return function changedTables() {
    if (image.equals(db.serialize())) return [];
    // Bytes 18 and 19 can mark an image as WAL, which SQLite cannot open in memory.
    const earlier = new Database(Buffer.from(image).fill(1, 18, 20));
    const rowsOf = (table) => (source) => source.prepare(`SELECT * FROM "${table}"`).raw().all();
    const tables = sql(db, "SELECT name FROM sqlite_schema WHERE type = 'table'").pluck().all();
    const changed = tables.filter(
      (table) => !isDeepStrictEqual(...[earlier, db].map(rowsOf(table))),
    );
    earlier.close();
    return changed;
  };
}
