import { workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';
import { requireWholeDatabase } from '../db/inspect.js';

// A copy made in steps starts over at every write, and might never end on a busy server.
const ALL_PAGES = 2 ** 31 - 1;

const { source, target } = workerData;

try {
  const db = new Database(source, { readonly: true });
  await db.backup(target, { progress: () => ALL_PAGES });
  db.close();

  // Without a write-ahead log, the backup is one file that can be copied anywhere.
  const copy = new Database(target);
  copy.pragma('journal_mode = DELETE');
  copy.close();
  requireWholeDatabase(target);
} catch (error) {
  // SQLite's errors lose their message between threads.
  throw new Error(error.message);
}
