import { restore } from '../backups/restore.js';
import { StartupError } from '../settings.js';
import { runCommand } from './runCommand.js';

await runCommand((settings) => {
  const [file] = process.argv.slice(2);
  if (!file) throw new StartupError('Name the backup: npm run restore -- <file>');
  const keptIn = restore(settings, file, Date.now());
  console.log(`Restored ${file}.`);
  if (keptIn) console.log(`The database that it replaced is in ${keptIn}`);
});
