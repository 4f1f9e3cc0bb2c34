import { existsSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { claimDatabase } from '../db/claim.js';
import { inspectFile, requireWholeDatabase } from '../db/inspect.js';
import { fileStamp } from './folder.js';

// After a crash the newest writes are in the log beside the database, so the two stay together.
function setAside(databasePath, now) {
  const files = ['', '-wal', '-shm'].map((ending) => databasePath + ending).filter(existsSync);
  if (files.length === 0) return null;
  const folder = mkdtempSync(path.join(path.dirname(databasePath), `replaced-${fileStamp(now)}-`));
  for (const file of files) renameSync(file, path.join(folder, path.basename(file)));
  return folder;
}

/** Puts a backup in the database's place. Gives the folder that keeps the one it replaced, if any. */
export function restore({ databasePath }, backupFile, now) {
  requireWholeDatabase(backupFile);
  const release = claimDatabase(databasePath);
  const incoming = `${databasePath}.incoming`;
  try {
    writeFileSync(incoming, '', { mode: 0o600 });
    // Unlike a file copy, this includes any writes that are still in a log beside the file.
    inspectFile(backupFile, (db) => db.prepare('VACUUM INTO ?').run(incoming));
    const keptIn = setAside(databasePath, now);
    renameSync(incoming, databasePath);
    return keptIn;
  } finally {
    rmSync(incoming, { force: true });
    release();
  }
}
