import assert from 'node:assert/strict';
import test from 'node:test';
import { fillSampleCompany } from '@punchline/dev/sample/company.js';
import { companyFor, serverFor } from '@punchline/dev/testing/serverTest.js';
import { unzipSync } from 'fflate';
import { ORGANISATION_TABLES } from '../../src/backups/organisationTables.js';

// Sign-in secrets, each person's own notices, and what the server works out from the rest.
const LEFT_OUT = [
  'accountCodes',
  'checklists',
  'expectationStarts',
  'formerLeadDetails',
  'leadImportDrafts',
  'leadImportParts',
  'leadImportRefusals',
  'leadTotals',
  'leadTurns',
  'leadWrites',
  'leaveDates',
  'lockedExpectations',
  'mailQueue',
  'notifications',
  'sessions',
  'unresolvedEvents',
];

test("an Admin downloads their organisation's data, without secrets or anyone else's", async (t) => {
  const server = await companyFor(t, { domain: 'own.example' });
  const { admin, employee } = server;
  await employee.post('/leads', { name: 'Zoë Hart', company: '=1+1', value: 1250.5 });
  await employee.post('/leave-requests', {
    type: 'sick',
    start: '2027-03-02',
    end: '2027-03-02',
    reason: 'Migraine',
  });
  const { code } = await admin.post('/invites', { role: 'admin' });
  const other = await fillSampleCompany(server);

  const files = unzipSync(await admin.get('/organisation/export'));
  const everything = Buffer.concat(Object.values(files)).toString();
  assert.match(
    Buffer.from(files['leads.csv']).toString(),
    /^\ufeff.*\r\n.*,1250\.5,2027-03-01T08:00:00.000Z,.*Zoë Hart,'=1\+1/,
  );
  assert.match(everything, /sick,2027-03-02/);
  assert.match(everything, /eve@own.example/);
  const hidden = [
    'argon2',
    'Migraine',
    code,
    other.admin.organisation.id,
    ...other.everyone.flatMap(({ id, email }) => [id, email]),
  ];
  assert.deepEqual(
    hidden.filter((text) => everything.includes(text)),
    [],
  );
});

test('every table is either in the download or left out on purpose', async (t) => {
  const { db } = await serverFor(t);
  const tables = db
    .pragma('table_list')
    .filter(({ type, name }) => type === 'table' && !name.startsWith('sqlite_'));
  assert.deepEqual(
    tables.map(({ name }) => name).sort(),
    [...Object.keys(ORGANISATION_TABLES), ...LEFT_OUT].sort(),
  );
});
