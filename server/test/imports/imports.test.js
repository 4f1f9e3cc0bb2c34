import assert from 'node:assert/strict';
import test from 'node:test';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { importFile, settledImport, uploadFile } from '@punchline/dev/testing/imports.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import writeWorkbook from 'write-excel-file/node';
import { countsOf, fixture, importCounts, leadsOf } from './support.js';

const namesOf = async (person) => (await leadsOf(person)).map((lead) => lead.name);

test('a preview counts and explains, and stores no lead until it is committed, once', async (t) => {
  const { admin } = await companyFor(t);
  const { id, preview } = await uploadFile(admin, fixture('hand-typed.csv'));
  assert.deepEqual(preview.counts, { new: 3, duplicates: 1, invalid: 1 });
  assert.match(preview.rows.invalid[0].cause, /^Phone “555”: Enter 7 to 20 digits/);
  assert.deepEqual(await leadsOf(admin), []);

  await Promise.all([1, 2].map(() => admin.post(`/lead-imports/${id}/commit`)));
  const record = await settledImport(admin, id);
  assert.deepEqual([record.state, ...countsOf(record)], ['done', 3, 1, 1]);
  assert.equal((await admin.get('/leads?q=chloe')).items[0].value, 2480.75);
  assert.equal((await admin.send('PATCH', `/lead-imports/${id}`, {})).status, 409);
});

test('importing a file twice adds nothing, even after its leads were edited', async (t) => {
  const { admin } = await companyFor(t);
  const file = 'Name,Phone\nAnn Lee,\nBo Yang,312 555 0140\nCy Yang,312 555 0140\n';
  assert.deepEqual(await importCounts(admin, file), [3, 0, 0]);
  const [ann, bo] = await leadsOf(admin);
  await admin.patch(`/leads/${ann.id}`, { phone: '312 555 0199' });
  assert.deepEqual(await importCounts(admin, file), [0, 3, 0]);

  await admin.delete(`/leads/${bo.id}`);
  assert.deepEqual(await importCounts(admin, file), [1, 2, 0]);
});

test('namesakes are different leads unless they share a phone or an email', async (t) => {
  const { admin } = await companyFor(t);
  const file = 'Name,Email\nAnn,one@example.com\nAnn,two@example.com\nANN,One@example.com\n';
  assert.deepEqual(await importCounts(admin, file), [2, 1, 0]);
  await admin.patch(`/leads/${(await leadsOf(admin))[0].id}`, { email: 'new@example.com' });
  assert.deepEqual(await importCounts(admin, `${file}Ann,three@example.com\n`), [1, 3, 0]);
});

test("A6: an import neither notices nor names what is outside the importer's scope", async (t) => {
  const { admin, supervisor, employee, outsider } = await companyFor(t);
  const file = 'Name,Email,Owner\nAnn,ann@example.com,Otto Olsen\n';
  const { id: adminsImport } = await importFile(admin, file);
  await employee.post('/leads', { name: 'Bö', email: 'BO@example.com' });

  const { id, preview } = await uploadFile(supervisor, `${file}Bo,bo@example.com,\n`);
  assert.deepEqual(preview.counts, { new: 1, duplicates: 1, invalid: 0 });
  assert.deepEqual(preview.owners, [{ word: 'Otto Olsen', count: 1, id: supervisor.id }]);
  const owners = { 'Otto Olsen': outsider.id };
  assert.equal(
    (await supervisor.send('POST', `/lead-imports/${id}/commit`, { owners })).status,
    422,
  );
  assert.equal((await supervisor.send('GET', `/lead-imports/${adminsImport}`)).status, 404);
  assert.deepEqual((await supervisor.get('/lead-imports')).items, []);
});

test('only managers import, only Admins undo, and only in their own organisation', async (t) => {
  const server = await companyFor(t);
  const { supervisor, employee } = server;
  const { admin: stranger } = await foundCompany(server, { domain: 'example.org' });
  const { id } = await importFile(supervisor, 'Name\nAnn\n');
  const answers = await Promise.all([
    employee.send('POST', '/lead-imports?filename=a.csv', Buffer.from('Name\nAnn\n')),
    supervisor.send('POST', `/lead-imports/${id}/undo`),
    stranger.send('POST', `/lead-imports/${id}/undo`),
    stranger.send('POST', `/lead-imports/${id}/commit`),
    stranger.send('GET', `/lead-imports/${id}/refused`),
    supervisor.send('POST', '/lead-imports?filename=a.csv'),
    supervisor.send('POST', '/lead-imports?filename=a.csv', Buffer.alloc(20 * 1024 * 1024 + 1)),
  ]);
  assert.deepEqual(
    answers.map((answer) => answer.status),
    [403, 403, 404, 404, 404, 422, 413],
  );
});

test('N1: unknown statuses and owners are mapped, and each owner is told once', async (t) => {
  const { admin, employee, outsider } = await companyFor(t);
  const [fresh, contacted] = (await admin.get('/statuses')).items;
  const file =
    'Name,Stage,Rep\nAnn,Warm,EE\nBo,warm,eve evans\nCy,Cold,Gus\nDi,,otto@example.com\n';
  const { id } = await uploadFile(admin, file);
  await admin.patch(`/lead-imports/${id}`, { statuses: { Warm: contacted.id } });
  await admin.post(`/lead-imports/${id}/commit`, { owners: { EE: employee.id } });
  await settledImport(admin, id);

  assert.deepEqual(
    (await leadsOf(admin)).map(({ statusId, ownerId, notes }) => [statusId, ownerId, notes]),
    [
      [contacted.id, employee.id, ''],
      [contacted.id, employee.id, ''],
      [fresh.id, admin.id, 'Stage: Cold\nRep: Gus'],
      [fresh.id, outsider.id, ''],
    ],
  );
  const noticesOf = async (person) =>
    (await person.get('/notifications')).items
      .filter(({ kind }) => kind === 'lead')
      .map(({ text }) => text);
  assert.deepEqual(await noticesOf(employee), ['Ada Admin imported 2 leads for you.']);
  assert.deepEqual(await noticesOf(outsider), ['Ada Admin imported 1 lead for you.']);
  assert.deepEqual(await noticesOf(admin), []);
});

test('a commit waits for the answer to an ambiguous column', async (t) => {
  const { admin } = await companyFor(t);
  const { id } = await uploadFile(admin, 'Name;Value\nAnn;1.250\n');
  const { status, body } = await admin.send('POST', `/lead-imports/${id}/commit`);
  assert.deepEqual([status, body.error.questions[0].example], [422, '1.250']);

  await admin.post(`/lead-imports/${id}/commit`, { decimalMark: ',' });
  await settledImport(admin, id);
  assert.equal((await leadsOf(admin))[0].value, 1250);
});

test('L4: a won row with no closing date stays out of dated conversion rates', async (t) => {
  const { admin } = await companyFor(t);
  await importFile(admin, 'Name,Status,Close date\nAnn,Closed Won,\nBo,Lost,2027-02-10\n');
  const dated = await admin.get('/reports/leads?from=2027-01-01&to=2027-03-31');
  const always = await admin.get('/reports/leads');
  assert.deepEqual([dated.won, dated.lost, always.won, always.lost], [0, 1, 1, 1]);
});

test('refused rows download with their causes, and import once corrected', async (t) => {
  const { admin } = await companyFor(t);
  const { id } = await importFile(admin, fixture('hand-typed.csv'));
  const refused = String(await admin.get(`/lead-imports/${id}/refused`));
  assert.match(refused, /^7,The same lead as row 4\.,CHLOE BAIRD,,'\+1 312/m);

  const corrected = refused.replace(',555,', ',312 555 0142,');
  assert.deepEqual(await importCounts(admin, corrected), [1, 1, 0]);
  const { name, notes } = (await leadsOf(admin)).at(-1);
  assert.deepEqual([name, notes], ['Tom Frost', '']);
});

test('undoing an import spares the leads worked on since, and all others', async (t) => {
  const { admin, supervisor, employee } = await companyFor(t);
  await admin.post('/leads', { name: 'Earlier' });
  const file = 'Name\nNoted\nEdited\nReminded\nIdle\nIdle too\n';
  const { id } = await importFile(supervisor, file, { ownerId: employee.id });
  const [noted, edited, reminded] = await leadsOf(employee);
  await employee.post(`/leads/${noted.id}/activities`, { text: 'Rang' });
  await employee.patch(`/leads/${edited.id}`, { value: 5 });
  await employee.post('/reminders', {
    leadId: reminded.id,
    dueAt: '2027-04-01T09:00:00Z',
    note: 'Ring',
  });

  await admin.post(`/lead-imports/${id}/undo`);
  const { state, removed } = await settledImport(admin, id);
  assert.deepEqual([state, removed], ['undone', 2]);
  assert.deepEqual(await namesOf(admin), ['Earlier', 'Noted', 'Edited', 'Reminded']);
  assert.equal((await employee.get('/notifications')).unreadCount, 0);
  assert.deepEqual(await importCounts(supervisor, file), [2, 3, 0]);
});

test('a preview left for a day is dropped with its file', async (t) => {
  const { admin, clock, db } = await companyFor(t);
  const old = await uploadFile(admin, 'Name\nAnn\n');
  clock.set('2027-03-02T09:00:00Z');
  const recent = await uploadFile(admin, 'Name\nBo\n');
  assert.equal((await admin.send('GET', `/lead-imports/${old.id}`)).status, 404);
  assert.deepEqual(db.prepare('SELECT importId FROM leadImportParts').pluck().all(), [recent.id]);
});

test('each preview is of its own file, sheet and headings, whatever was read before', async (t) => {
  const { admin } = await companyFor(t);
  const shown = ({ preview }) => preview.rows.new.map((lead) => lead.name);
  const change = async ({ id }, mapping) =>
    shown(await admin.patch(`/lead-imports/${id}`, mapping));
  const workbook = await writeWorkbook([
    { sheet: 'North', data: [['Name'], ['Ann']] },
    { sheet: 'South', data: [['Name'], ['Bo']] },
  ]).toBuffer();
  const sheets = await uploadFile(admin, workbook);
  assert.deepEqual(await change(sheets, { sheet: 'South' }), ['Bo']);
  assert.deepEqual(shown(await uploadFile(admin, workbook)), ['Ann']);

  const list = await uploadFile(admin, 'Who\nCy\n');
  await uploadFile(admin, 'Who\nDee\n');
  assert.deepEqual(await change(list, { columns: { 0: 'name' } }), ['Who', 'Cy']);
  assert.deepEqual(await change(list, { hasHeadings: true }), ['Cy']);
});
