import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import test from 'node:test';
import { createApiClient } from '@punchline/dev/testing/client.js';
import { staffCompany } from '@punchline/dev/testing/company.js';
import { readSettings } from '../../src/settings.js';
import { startServer } from '../../src/startServer.js';

test('after a restart everything is still there and everyone is still signed in', async (t) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'punchline-'));
  const settings = readSettings({
    PORT: '0',
    DATABASE_PATH: path.join(folder, 'test.db'),
    LOG_LEVEL: 'error',
  });
  let server = await startServer(settings);
  t.after(async () => {
    await server.stop();
    rmSync(folder, { recursive: true });
  });
  const { employee, supervisor } = await staffCompany(server);
  await employee.post('/leads', { name: 'Zoë Hart' });
  const { at } = await employee.post('/clock-events', {
    type: 'in',
    clientId: 'tap',
    source: 'online',
  });

  await server.stop();
  server = await startServer(settings);

  const leads = await createApiClient(server.url, employee.token).get('/leads');
  assert.equal(leads.items[0].name, 'Zoë Hart');
  const { rows } = await createApiClient(server.url, supervisor.token).get(
    `/reports/attendance?date=${at.slice(0, 10)}`,
  );
  assert.equal(rows.find((row) => row.userId === employee.id).present, 1);
});

test('a bad setting is named at start', () => {
  assert.throws(() => readSettings({ PORT: 'eighty', SIGNUP: 'always' }), /PORT: .*\n.*SIGNUP: /);
});
