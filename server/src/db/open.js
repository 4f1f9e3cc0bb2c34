import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { migrate } from './migrate.js';

export async function openDatabase({ databasePath }) {
  await mkdir(path.dirname(databasePath), { recursive: true, mode: 0o700 });
  const db = new Database(databasePath);
  db.pragma('journal_mode = WAL');
  db.pragma('synchronous = FULL');
  db.pragma('foreign_keys = ON');
  migrate(db);
  return db;
}
