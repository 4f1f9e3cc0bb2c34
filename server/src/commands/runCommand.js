import dotenv from 'dotenv';
import { StartupError, readSettings } from '../settings.js';

/** Runs `command(settings)`. A fault that its user can put right is printed without a stack. */
export async function runCommand(command) {
  // The database and its backups are for the server's user alone.
  process.umask(0o077);
  dotenv.config({ quiet: true });
  try {
    await command(readSettings(process.env));
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
