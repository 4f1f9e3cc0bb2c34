import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { chownSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import test from 'node:test';
import { runServerCommand } from '@punchline/dev/testing/serverProcess.js';
import { openDatabase } from '../../src/db/open.js';
import { siteFor } from './support.js';

const NOBODY = 65534;
const skip =
  spawnSync('test', ['-r', import.meta.filename], { uid: NOBODY, gid: NOBODY }).status !== 0 &&
  'it needs root, and a checkout that other users can read';

test("what root backs up and restores belongs to the server's user", { skip }, async (t) => {
  const { folder, settings, environment } = siteFor(t);
  (await openDatabase(settings)).close();
  for (const file of [folder, settings.databasePath]) chownSync(file, NOBODY, NOBODY);

  await runServerCommand('backup', [], environment);
  const { output } = await runServerCommand(
    'restore',
    readdirSync(settings.backupDir),
    environment,
  );
  assert.match(output, /^Restored/);
  for (const name of readdirSync(folder, { recursive: true }))
    assert.equal(statSync(path.join(folder, name)).uid, NOBODY, name);
});

test('restore answers no name, a wrong name or a folder with a command that works', async (t) => {
  const { settings, environment, start } = siteFor(t);
  const restore = (args) => runServerCommand('restore', args, environment);
  assert.match((await restore([])).output, /There are no backups in/);

  await (await start()).stop();
  const [newest] = readdirSync(settings.backupDir);
  for (const args of [[], ['yesterday.db'], [settings.backupDir]]) {
    const { code, output } = await restore(args);
    assert.deepEqual([code, output.match(/npm run restore -- (.+)/)[1]], [1, newest]);
  }
  assert.equal((await restore([newest])).code, 0);
});

test('settings that cannot be read stop the server, rather than giving an empty one', async (t) => {
  const { folder, start } = siteFor(t);
  mkdirSync(path.join(folder, '.env'));
  await assert.rejects(start(), /Cannot read .env/);
});
