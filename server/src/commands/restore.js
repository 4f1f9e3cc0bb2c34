import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { lastBackup } from '../backups/folder.js';
import { restore } from '../backups/restore.js';
import { StartupError } from '../settings.js';
import { runCommand } from './runCommand.js';

const isFile = (file) => existsSync(file) && statSync(file).isFile();

function findBackup(settings, typed = '') {
  const file = [typed, path.join(settings.backupDir, typed)].find(isFile);
  if (file) return file;
  const cause = typed ? `The server's user finds no file at ${typed}.` : 'Name the backup.';
  const newest = lastBackup(settings);
  const advice = newest
    ? `For the newest: npm run restore -- ${path.basename(newest.file)}`
    : `There are no backups in ${settings.backupDir}.`;
  throw new StartupError(`${cause}\n${advice}`);
}

await runCommand((settings) => {
  const file = findBackup(settings, process.argv[2]);
  const keptIn = restore(settings, file, Date.now());
  console.log(`Restored ${file}.`);
  if (keptIn) console.log(`The database that it replaced is in ${keptIn}`);
});
