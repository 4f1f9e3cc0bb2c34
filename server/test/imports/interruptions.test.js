import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import test from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createApiClient } from '@punchline/dev/testing/client.js';
import { staffCompany } from '@punchline/dev/testing/company.js';
import { settledImport, uploadFile } from '@punchline/dev/testing/imports.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { findImport } from '../../src/imports/queries.js';
import { readSettings } from '../../src/settings.js';
import { startServer } from '../../src/startServer.js';
import { countsOf, importCounts } from './support.js';

const ROWS = 3000;
const emailAt = (index) => (index % 10 === 0 ? 'broken' : `ann${index}@example.com`);
const FILE = [
  'Name,Email,Owner',
  ...Array.from({ length: ROWS }, (_, index) => `Ann ${index},${emailAt(index)},Eve Evans`),
].join('\n');

/** Gives the import's id as soon as its first rows are stored. */
async function startImporting(db, admin) {
  const { id } = await uploadFile(admin, FILE);
  await admin.post(`/lead-imports/${id}/commit`);
  while (findImport(db, id).created === 0) await setImmediate();
  return id;
}

test('an import carries on after a restart, and stores each row exactly once', async (t) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'punchline-'));
  const DATABASE_PATH = path.join(folder, 'test.db');
  const settings = readSettings({ DATABASE_PATH, PORT: '0', LOG_LEVEL: 'error' });
  let server = await startServer(settings);
  t.after(() => server.stop().then(() => rmSync(folder, { recursive: true })));
  const { admin, employee } = await staffCompany(server);
  const id = await startImporting(server.context.db, admin);

  await server.stop();
  server = await startServer(settings);
  assert.equal(findImport(server.context.db, id).state, 'running');

  const record = await settledImport(createApiClient(server.url, admin.token), id);
  assert.deepEqual([record.state, ...countsOf(record)], ['done', 2700, 0, 300]);
  assert.equal(server.context.db.prepare('SELECT count(*) FROM leads').pluck().get(), 2700);
  const { items } = await createApiClient(server.url, employee.token).get('/notifications');
  assert.deepEqual(
    items.map((item) => item.text),
    ['Ada Admin imported 2,700 leads for you.'],
  );
});

test('the rows of an owner who is deactivated meanwhile go to the importer', async (t) => {
  const { admin, employee, db } = await companyFor(t);
  const id = await startImporting(db, admin);
  const { created } = findImport(db, id);
  db.prepare('UPDATE users SET active = 0 WHERE id = ?').run(employee.id);

  await settledImport(admin, id);
  const owned = db.prepare('SELECT count(*) FROM leads WHERE ownerId = ?').pluck();
  assert.deepEqual([owned.get(employee.id), owned.get(admin.id)], [created, 2700 - created]);
});

test('an import that fails says so, and importing the file again adds the rest', async (t) => {
  const { admin, db } = await companyFor(t, { environment: { LOG_LEVEL: 'silent' } });
  const id = await startImporting(db, admin);
  db.exec(
    "CREATE TRIGGER fault BEFORE INSERT ON leadImportRefusals BEGIN SELECT raise(FAIL, 'full'); END",
  );
  const { state, created } = await settledImport(admin, id);
  assert.equal(state, 'failed');

  db.exec('DROP TRIGGER fault');
  assert.deepEqual(await importCounts(admin, FILE), [2700 - created, created, 300]);
});
