import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import test from 'node:test';
import { createApiClient } from '@punchline/dev/testing/client.js';
import { staffCompany } from '@punchline/dev/testing/company.js';
import { spawnServer } from '@punchline/dev/testing/serverProcess.js';
import { MINUTE } from '@punchline/rules/time';
import { inspectFile } from '../../src/db/inspect.js';
import { migrations, versionOf } from '../../src/db/migrate.js';
import { openDatabase } from '../../src/db/open.js';
import { siteFor } from './support.js';

const LATEST = migrations.at(-1).version;
const withNextMigration = (script) => [...migrations, { version: LATEST + 1, script }];

test('after a restart everything is still there and everyone is still signed in', async (t) => {
  const site = siteFor(t);
  const first = await site.start();
  const { employee, supervisor } = await staffCompany(first);
  await employee.post('/leads', { name: 'Zoë Hart' });
  const { at } = await employee.post('/clock-events', {
    type: 'in',
    clientId: 'tap',
    source: 'online',
  });
  await assert.rejects(site.start(), /a Punchline server is running/);
  await first.stop();

  const { url } = await site.start();
  assert.equal(
    (await createApiClient(url, employee.token).get('/leads')).items[0].name,
    'Zoë Hart',
  );
  const { rows } = await createApiClient(url, supervisor.token).get(
    `/reports/attendance?date=${at.slice(0, 10)}`,
  );
  assert.equal(rows.find((row) => row.userId === employee.id).present, 1);
  assert.equal(statSync(site.settings.databasePath).mode & 0o777, 0o600);
});

test('SIGTERM closes sockets and finishes the request under way', async (t) => {
  const server = await siteFor(t).start();
  const { admin } = await staffCompany(server);
  const { socket } = await admin.listen();
  const request = http.request(`${server.url}/leads`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${admin.token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const exitCode = server.stop();
  assert.equal((await once(socket, 'close'))[0], 1001);
  const [response] = await once(request.end('{"name":"Just in time"}'), 'response');
  assert.equal(response.resume().statusCode, 201);
  assert.equal(await exitCode, 0);
});

test('a bad setting is named at start', async (t) => {
  await assert.rejects(
    spawnServer({
      ...siteFor(t).environment,
      PORT: 'eighty',
      TRUST_PROXY: 'true',
      SIGNUP: 'always',
    }),
    /PORT: .*\n.*TRUST_PROXY: .*\n.*SIGNUP: /,
  );
});

test('a database from a newer release is refused untouched', async (t) => {
  const site = siteFor(t);
  (await openDatabase(site.settings, withNextMigration('CREATE TABLE future (id)'))).close();
  const before = readFileSync(site.settings.databasePath);
  await assert.rejects(site.start(), /newer release/);
  assert.ok(before.equals(readFileSync(site.settings.databasePath)));
});

test('an upgrade that keeps failing leaves the database whole, and one backup', async (t) => {
  const { settings } = siteFor(t);
  (await openDatabase(settings)).close();
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-03-01T03:00:00Z') });
  for (let tries = 0; tries < 3; tries += 1) {
    t.mock.timers.tick(MINUTE);
    await assert.rejects(
      openDatabase(settings, withNextMigration('DROP TABLE invites; SELECT * FROM missing')),
      /The upgrade failed/,
    );
  }

  const backup = `punchline-2027-03-01T03-03-00Z-before-upgrade-${LATEST + 1}.db`;
  assert.deepEqual(readdirSync(settings.backupDir), [backup]);
  for (const file of [settings.databasePath, path.join(settings.backupDir, backup)]) {
    assert.deepEqual(
      inspectFile(file, (db) => [versionOf(db), db.prepare('SELECT * FROM invites').all()]),
      [LATEST, []],
    );
  }
});
