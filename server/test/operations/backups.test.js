import assert from 'node:assert/strict';
import { readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import test from 'node:test';
import { createApiClient } from '@punchline/dev/testing/client.js';
import { staffCompany } from '@punchline/dev/testing/company.js';
import { runServerCommand } from '@punchline/dev/testing/serverProcess.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { DAY, HOUR } from '@punchline/rules/time';
import { backUpIfDue, readBackupStatus } from '../../src/backups/service.js';
import { readAll, siteFor } from './support.js';

async function backUpByCommand(site) {
  const { output } = await runServerCommand('backup', [], {
    ...site.environment,
    BACKUP_DIR: site.folder,
  });
  return output.match(/Backed up to (.+)/)[1];
}

test('a backup is taken once a day, kept for 30 days, and readable by its owner alone', async (t) => {
  const { settings } = siteFor(t);
  const server = await companyFor(t);
  await server.db.backup(settings.databasePath);
  const context = { ...server.context, settings };

  for (const wait of [0, HOUR, DAY, 29.5 * DAY]) {
    server.clock.advance(wait);
    await backUpIfDue(context);
  }
  const names = readdirSync(settings.backupDir);
  assert.deepEqual(names, [
    'punchline-2027-03-02T09-00-00Z.db',
    'punchline-2027-03-31T21-00-00Z.db',
  ]);
  assert.equal(statSync(path.join(settings.backupDir, names[0])).mode & 0o777, 0o600);
  assert.deepEqual(readBackupStatus(context), {
    lastBackupAt: '2027-03-31T21:00:00.000Z',
    overdue: false,
  });
});

test('Admins, and no one else, are told when a backup fails', async (t) => {
  const { settings } = siteFor(t);
  const { context, admin, supervisor } = await companyFor(t, {
    environment: { LOG_LEVEL: 'silent' },
  });
  writeFileSync(settings.databasePath, 'not a database at all, but long enough to be read as one');
  await backUpIfDue({ ...context, settings });

  assert.match((await admin.get('/notifications')).items[0].text, /backup failed/);
  assert.deepEqual((await supervisor.get('/notifications')).items, []);
  assert.deepEqual(readdirSync(settings.backupDir), []);
  assert.deepEqual(readBackupStatus({ ...context, settings }), {
    lastBackupAt: null,
    overdue: true,
  });
});

test('a backup taken under load restores to a server that gives the same reports', async (t) => {
  const site = siteFor(t);
  const { admin, employee, outsider } = await staffCompany(await site.start());
  await employee.post('/leads', { name: 'Zoë Hart', value: 1250.5 });
  const { at } = await employee.post('/clock-events', {
    type: 'in',
    clientId: 'tap',
    source: 'online',
  });
  const reportsOf = async (client) => ({
    leads: await client.get(`/reports/leads?ownerId=${employee.id}`),
    present: (await client.get(`/reports/attendance?month=${at.slice(0, 7)}`)).rows.map((row) => [
      row.name,
      row.present,
      row.late,
      row.hours,
    ]),
  });

  let backingUp = true;
  const addLeads = async () => {
    while (backingUp) await outsider.post('/leads', { name: 'Load', value: 1 });
  };
  const load = Promise.all([addLeads(), addLeads(), addLeads()]);
  const file = await backUpByCommand(site).finally(() => (backingUp = false));
  await load;

  const elsewhere = siteFor(t);
  assert.equal((await runServerCommand('restore', [file], elsewhere.environment)).code, 0);
  const restored = createApiClient((await elsewhere.start()).url, admin.token);
  assert.deepEqual(await reportsOf(restored), await reportsOf(admin));
  const leads = await readAll(restored, '/leads');
  assert.ok(leads.length > 1);
  assert.equal((await restored.get('/reports/leads')).pipelineValue, 1250.5 + leads.length - 1);
});

test('restore refuses a running server and a damaged file, and keeps what it replaces', async (t) => {
  const site = siteFor(t);
  const server = await site.start();
  const { admin } = await staffCompany(server);
  const file = await backUpByCommand(site);
  await admin.post('/leads', { name: 'After the backup' });
  const restore = (backup) => runServerCommand('restore', [backup], site.environment);
  async function leadNames() {
    const running = await site.start();
    const leads = await readAll(createApiClient(running.url, admin.token), '/leads');
    await running.stop();
    return leads.map(({ name }) => name);
  }

  assert.match((await restore(file)).output, /a Punchline server is running/);
  await server.stop('SIGKILL');

  const damaged = path.join(site.folder, 'damaged.db');
  for (const bytes of [
    readFileSync(file).fill(7, 8192, 20000),
    readFileSync(file).subarray(0, 30000),
    '',
  ]) {
    writeFileSync(damaged, bytes);
    const { code, output } = await restore(damaged);
    assert.equal(code, 1);
    assert.match(output, /^Cannot use .* Nothing was changed/);
  }

  const keptIn = (await restore(file)).output.match(/is in (.+)/)[1];
  assert.deepEqual(await leadNames(), []);
  await restore(path.join(keptIn, 'punchline.db'));
  assert.deepEqual(await leadNames(), ['After the backup']);
});
