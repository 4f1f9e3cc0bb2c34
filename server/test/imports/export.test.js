import assert from 'node:assert/strict';
import test from 'node:test';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { importFile } from '@punchline/dev/testing/imports.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { leadsOf } from './support.js';

const AWKWARD_LEADS = [
  { name: '=SUM(A1:A9)', company: '@home', phone: '+44 20 7946 0000', value: 1.125, notes: '-5%' },
  { name: 'Total', value: 1250, source: 'walk_in' },
  { name: 'Name', company: '="x"', notes: 'Said "maybe",\r\nthen; left\ttwice' },
  { name: 'रीमा', company: 'N/A', phone: '0012345678', email: "o'neil+shop@example.com", value: 0 },
  { name: "'=x", company: '-', notes: "''+1" },
  { name: "'t Hoekje", company: '007', source: 'referral', value: 99999999.999 },
];

async function portableLeads(person) {
  const statuses = (await person.get('/statuses')).items;
  return (await leadsOf(person)).map((lead) => [
    statuses.find(({ id }) => id === lead.statusId).kind,
    ...['name', 'company', 'phone', 'email', 'source', 'value', 'notes'].map((key) => lead[key]),
    ...['createdAt', 'closedAt', 'lostReason'].map((key) => lead[key]),
  ]);
}

for (const [format, language] of [
  ['csv', 'en'],
  ['csv', 'hi'],
  ['xlsx', 'es'],
]) {
  test(`an export (${format}, ${language}) imports into an empty organisation unchanged`, async (t) => {
    const server = await companyFor(t, { running: true });
    const { admin, employee } = server;
    const fitted = await admin.post('/statuses', { name: 'Fitted', kind: 'won', color: '#16A34A' });
    const lost = (await admin.get('/statuses')).items.find(({ kind }) => kind === 'lost');
    for (const lead of AWKWARD_LEADS) await employee.post('/leads', lead);
    await admin.post('/leads', { name: 'Zoë', source: 'web', statusId: fitted.id });
    await admin.post('/leads', {
      name: 'Bo',
      source: 'call',
      statusId: lost.id,
      lostReason: 'Price',
    });

    const headers = { 'Accept-Language': language };
    const file = await admin.get(`/lead-export?format=${format}`, undefined, headers);
    const { admin: newcomer } = await foundCompany(server, { owner: 'Nell New' });
    await importFile(newcomer, file);
    assert.deepEqual(await portableLeads(newcomer), await portableLeads(admin));
  });
}

test('formulas stay text in both formats', async (t) => {
  const { admin } = await companyFor(t);
  await admin.post('/leads', AWKWARD_LEADS[0]);
  assert.match(
    String(await admin.get('/lead-export')),
    /^\ufeffName,.*\r\n'=SUM\(A1:A9\),'@home,'\+44/,
  );
  const [, row] = await readSheet(await admin.get('/lead-export?format=xlsx'));
  assert.deepEqual([row[0], row[5]], ['=SUM(A1:A9)', 1.125]);
});

test('A6: an export holds the filtered leads within scope', async (t) => {
  const { admin, supervisor, employee, outsider } = await companyFor(t);
  await employee.post('/leads', { name: 'Ann', source: 'web' });
  await supervisor.post('/leads', { name: 'Bo' });
  await outsider.post('/leads', { name: 'Cy', source: 'web' });
  const namesFor = async (person, query = '') =>
    Papa.parse(String(await person.get(`/lead-export?${query}`)).trim(), { header: true }).data.map(
      (row) => row.Name,
    );

  assert.deepEqual(await namesFor(employee), ['Ann']);
  assert.deepEqual(await namesFor(supervisor), ['Ann', 'Bo']);
  assert.deepEqual(await namesFor(supervisor, `ownerId=${outsider.id}`), []);
  assert.deepEqual(await namesFor(admin, 'source=web'), ['Ann', 'Cy']);
  assert.deepEqual(await namesFor(admin, 'q=cy'), ['Cy']);
});
