import { statSync } from 'node:fs';
import path from 'node:path';
import dotenv from 'dotenv';
import { StartupError, readSettings } from '../settings.js';

function loadSettings() {
  const { error } = dotenv.config({ quiet: true });
  // Going on with the defaults would use another database.
  if (error && error.code !== 'ENOENT')
    throw new StartupError(`Cannot read .env: ${error.message}`);
  return readSettings(process.env);
}

// The server could not open a backup or a restored database that belonged to root.
function becomeOwnerOfData({ databasePath }) {
  if (process.getuid?.() !== 0) return;
  const folder = statSync(path.dirname(databasePath), { throwIfNoEntry: false });
  if (!folder?.uid) return;
  process.setgroups([]);
  process.setgid(folder.gid);
  process.setuid(folder.uid);
}

/** Runs `command(settings)`. A fault that its user can put right is printed without a stack. */
export async function runCommand(command) {
  // The database and its backups are for the server's user alone.
  process.umask(0o077);
  try {
    const settings = loadSettings();
    becomeOwnerOfData(settings);
    await command(settings);
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
