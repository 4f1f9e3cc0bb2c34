import assert from 'node:assert/strict';
import fs from 'node:fs';
import test from 'node:test';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { MINUTE, toIso } from '@punchline/rules/time';
import { backUpIfDue } from '../../src/backups/service.js';
import { siteFor } from './support.js';

test('a full disk is a 503, and the same tap is stored once there is room', async (t) => {
  const { db, clock, employee } = await companyFor(t, { environment: { LOG_LEVEL: 'silent' } });
  db.pragma('max_page_count = 1');
  let tap, answer;
  for (let count = 0; count < 500 && answer?.status !== 503; count += 1) {
    clock.advance(MINUTE);
    tap = {
      type: count % 2 ? 'out' : 'in',
      clientId: `tap-${count}`,
      source: 'queued',
      at: toIso(clock()),
    };
    answer = await employee.send('POST', '/clock-events', tap);
  }
  assert.deepEqual([answer.status, answer.body.error?.code], [503, 'no_storage']);

  db.pragma('max_page_count = 100000');
  assert.equal((await employee.send('POST', '/clock-events', tap)).status, 201);
});

test('the health check fails while the disk is full', async (t) => {
  const { admin } = await companyFor(t);
  const disk = t.mock.method(fs, 'statfsSync', () => ({ bavail: 0, bsize: 4096 }));
  const { status, body } = await admin.send('GET', '/health');
  assert.deepEqual([status, body.error.service], [503, 'punchline']);
  disk.mock.restore();
  assert.equal((await admin.send('GET', '/health')).status, 200);
});

test('room is held back, and given up to tell of a failed backup and to open the database', async (t) => {
  const { settings, start } = siteFor(t);
  const reserve = `${settings.databasePath}.reserve`;
  async function holdRoomBack() {
    await (await start()).stop();
    assert.equal(fs.statSync(reserve).size, 2 * 1024 * 1024);
  }

  await holdRoomBack();
  const { context } = await companyFor(t, { environment: { LOG_LEVEL: 'silent' } });
  await backUpIfDue({ ...context, settings: { ...settings, backupDir: settings.databasePath } });
  assert.equal(fs.existsSync(reserve), false);

  await holdRoomBack();
  fs.writeFileSync(settings.databasePath, 'not a database, so the start ends where it is opened');
  await assert.rejects(start(), /not a database/);
  assert.equal(fs.existsSync(reserve), false);
});
