import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { settledImport } from '@punchline/dev/testing/imports.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { statusIdsOf } from '@punchline/dev/testing/statuses.js';
import { assertCollection, assertHolds, assertRecord, assertRefused } from './support/contract.js';

test('statuses, leads, notes and reminders', async (t) => {
  const { admin, employee } = await companyFor(t);
  const status = await assertCollection(admin, '/statuses', 'LeadStatus', {
    name: 'Quoted',
    order: 2,
    kind: 'open',
    color: '#123456',
  });
  assertRecord('LeadStatus', await admin.patch(`/statuses/${status.id}`, { name: 'Sent' }), {
    name: 'Sent',
  });
  const { id } = await assertCollection(admin, '/leads', 'Lead', { name: 'Pat' });
  const fields = {
    name: 'Pat Price',
    company: 'Acme',
    phone: '+12025550142',
    email: 'pat@example.com',
    source: 'walk_in',
    value: 12.5,
    statusId: status.id,
    ownerId: employee.id,
    notes: 'Keen',
  };
  assertRecord('Lead', await admin.patch(`/leads/${id}`, fields), fields);
  await admin.post('/leads', { name: 'Someone else' });
  for (const filter of [
    'q=price',
    `statusId=${status.id}`,
    `ownerId=${employee.id}`,
    'source=walk_in',
  ])
    assert.deepEqual(
      (await admin.get(`/leads?${filter}`)).items.map((lead) => lead.id),
      [id],
    );

  const note = assertRecord(
    'LeadActivity',
    await admin.post(`/leads/${id}/activities`, { text: 'Rang' }),
    { leadId: id, userId: admin.id, type: 'note', text: 'Rang' },
  );
  assert.deepEqual((await admin.get(`/leads/${id}/activities`)).items[0], note);

  const reminder = await assertCollection(employee, '/reminders', 'Reminder', {
    leadId: id,
    dueAt: '2027-03-02T10:00:00.000Z',
    note: 'Ring',
  });
  assert.deepEqual((await admin.get('/reminders')).items, []);
  assertRecord('Reminder', await employee.patch(`/reminders/${reminder.id}`, { done: true }), {
    done: true,
  });
  assert.deepEqual((await employee.get('/reminders')).items, []);

  assertHolds(await assertRefused(admin.send('DELETE', `/statuses/${status.id}`), 422), {
    leadCount: 1,
  });
  await employee.delete(`/leads/${id}`);
  await admin.delete(`/statuses/${status.id}`);
  await assertRefused(admin.send('GET', `/leads/${id}`), 404);
});

test('a repeated clientId answers 200 with the stored record', async (t) => {
  const { admin, employee } = await companyFor(t);
  const lead = await admin.post('/leads', { name: 'Pat' });
  const creates = {
    '/teams': { name: 'Field' },
    '/invites': { role: 'employee' },
    '/statuses': { name: 'Quoted' },
    '/leads': { name: 'Kim' },
    [`/leads/${lead.id}/activities`]: { text: 'Rang' },
    '/reminders': { leadId: lead.id, dueAt: '2027-03-02T10:00:00Z', note: 'Ring' },
    '/clock-events': { type: 'in', source: 'online' },
    '/clock-corrections': {
      userId: employee.id,
      type: 'in',
      at: '2027-03-01T07:00:00Z',
      reason: 'Forgot',
    },
    '/leave-requests': { type: 'annual', start: '2027-03-02', end: '2027-03-02' },
    '/announcements': { title: 'Hello', body: 'Welcome' },
    '/schedules': { name: 'Early', workdays: [1], start: '06:00', end: '14:00' },
    '/holidays': { date: '2027-12-25', name: 'Christmas' },
    '/month-locks': { month: '2027-01' },
  };
  for (const [path, fields] of Object.entries(creates)) {
    const body = { ...fields, clientId: randomUUID() };
    const [first, second] = [
      await admin.send('POST', path, body),
      await admin.send('POST', path, body),
    ];
    assert.deepEqual([first.status, second.status, second.body], [201, 200, first.body], path);
  }
});

test('the lead report', async (t) => {
  const { admin, employee } = await companyFor(t);
  assertHolds(await admin.get('/reports/leads'), {
    won: 0,
    lost: 0,
    conversionRate: null,
    pipelineValue: 0,
  });
  const { New, Won, Lost } = await statusIdsOf(admin);
  for (const statusId of [New, New, Won, Lost, Lost, Lost])
    await employee.post('/leads', { name: 'Pat', statusId, value: 10.5 });

  const report = await admin.get(
    `/reports/leads?from=2027-03-01&to=2027-03-01&ownerId=${employee.id}`,
  );
  assertHolds(report, { won: 1, lost: 3, conversionRate: 0.25, pipelineValue: 21 });
  assertHolds(report.byStatus[0], { statusId: New, count: 2, value: 21 });
});

test('an import stores nothing until it is committed', async (t) => {
  const { admin } = await companyFor(t);
  const file = 'name,email\nPat,pat@example.com\nPat,pat@example.com\nKim,nonsense\n';
  const { id } = await admin.post('/lead-imports?filename=leads.csv', Buffer.from(file));
  assert.deepEqual((await admin.get('/leads')).items, []);
  await admin.post(`/lead-imports/${id}/commit`);
  assertHolds(await settledImport(admin, id), {
    state: 'done',
    created: 1,
    duplicates: 1,
    invalid: 1,
  });
});

test('a web form takes a post from the business’s own site', async (t) => {
  const { url, admin, guest, team } = await companyFor(t);
  await admin.post('/lead-forms', { name: 'Flyer', teamId: team.id });
  const { id, key } = await admin.post('/lead-forms', { name: 'Website' });
  assert.equal(typeof id, 'string');

  const enquiry = { name: 'Vic', phone: '+12025550142', email: 'vic@example.com', notes: 'Blinds' };
  const page = String(await guest.get(`/f/${key}`));
  for (const field of Object.keys(enquiry))
    assert.match(page, new RegExp(`<form.*name="${field}"`, 's'));
  const { status } = await fetch(`${url}/f/${key}`, {
    method: 'POST',
    body: new URLSearchParams(enquiry),
    headers: { Origin: 'https://shop.example' },
  });
  assert.equal(status, 200);
  assertRecord('Lead', (await admin.get('/leads')).items[0], { ...enquiry, source: 'web' });
});
