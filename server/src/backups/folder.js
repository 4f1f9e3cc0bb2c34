import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { DAY, toIso } from '@punchline/rules/time';
import { StartupError } from '../settings.js';

const KEPT_FOR = 30 * DAY;
const NAME = /^punchline-(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d)Z[\w-]*\.db(\.partial)?$/;

export const fileStamp = (instant) => `${toIso(instant).slice(0, 19).replaceAll(':', '-')}Z`;

function backupsIn(folder) {
  const names = existsSync(`${folder}/.`) ? readdirSync(folder) : [];
  return names
    .filter((name) => NAME.test(name))
    .sort()
    .map((name) => ({
      file: path.join(folder, name),
      at: Date.parse(name.replace(NAME, '$1:$2:$3Z')),
      isWhole: name.endsWith('.db'),
    }));
}

export const lastBackup = ({ backupDir }) =>
  backupsIn(backupDir).findLast(({ isWhole }) => isWhole);

async function writeChecked(source, file) {
  const target = `${file}.partial`;
  await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  try {
    await writeFile(target, '', { mode: 0o600 });
    await once(
      new Worker(new URL('./copyWorker.js', import.meta.url), { workerData: { source, target } }),
      'exit',
    );
    await rename(target, file);
  } finally {
    await rm(target, { force: true });
  }
}

/**
 * Writes and checks a backup, and only then clears old ones. Gives its path.
 * One backup is kept for each `occasion`, so that retrying an upgrade cannot fill the disk.
 */
export async function backUp({ databasePath, backupDir }, now, occasion) {
  const ending = occasion ? `-${occasion}.db` : '.db';
  const file = path.join(backupDir, `punchline-${fileStamp(now)}${ending}`);
  await writeChecked(databasePath, file).catch((error) => {
    throw new StartupError(`Cannot back up ${databasePath} to ${backupDir}: ${error.message}`);
  });
  for (const other of backupsIn(backupDir)) {
    const isEarlierTry = occasion && other.file !== file && other.file.endsWith(ending);
    if (isEarlierTry || other.at < now - KEPT_FOR) await rm(other.file);
  }
  return file;
}
