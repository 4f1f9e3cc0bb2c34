import { backUp } from '../backups/folder.js';
import { runCommand } from './runCommand.js';

await runCommand(async (settings) =>
  console.log(`Backed up to ${await backUp(settings, Date.now())}`),
);
