import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { leadNoticesOf, namesFor, outcomeOf, sellersFor, timelineOf } from './support.js';

const dueAt = '2027-03-02T09:00:00.000Z';

test('A6: a lead out of scope is absent from every route', async (t) => {
  const company = await sellersFor(t);
  const { admin, supervisor, employee, outsider } = company;
  const stranger = (await foundCompany(company, { domain: 'other.example' })).admin;
  const lead = await outsider.post('/leads', { name: 'Hidden', email: 'h@example.com' });
  const path = `/leads/${lead.id}`;
  const calls = [
    ['GET', path],
    ['PATCH', path, { name: 'Mine' }],
    ['DELETE', path],
    ['GET', `${path}/activities`],
    ['POST', `${path}/activities`, { text: 'Hi' }],
    ['POST', `${path}/calls`, { outcome: 'answered' }],
    ['POST', `${path}/merge`, { duplicateId: lead.id }],
  ];
  for (const person of [supervisor, employee, stranger]) {
    for (const call of calls) assert.deepEqual(await outcomeOf(person, ...call), [404]);
    for (const query of [{}, { q: 'hid' }, { ownerId: outsider.id }, { statusId: lead.statusId }])
      assert.deepEqual(await namesFor(person, query), []);
    assert.deepEqual(await namesFor(person, { email: lead.email }, '/leads/duplicates'), []);
    assert.deepEqual(await person.get('/leads/count'), { count: 0 });
  }
  await employee.post('/leads', { name: 'Team' });
  assert.deepEqual(await namesFor(supervisor), ['Team']);
  assert.deepEqual(await namesFor(admin), ['Team', 'Hidden']);
});

test("L2: by every route, an owner must be active and in the assigner's scope", async (t) => {
  const { admin, supervisor, employee, outsider, hire } = await sellersFor(t);
  const leaver = await hire('Lee Leaver');
  await admin.patch(`/users/${leaver.id}`, { active: false });
  for (const [person, { id: ownerId }] of [
    [employee, supervisor],
    [supervisor, outsider],
    [admin, leaver],
  ]) {
    const { id } = await person.post('/leads', { name: 'Zoë', ownerId: person.id });
    for (const call of [
      ['POST', '/leads', { name: 'Zoë', ownerId }],
      ['PATCH', `/leads/${id}`, { ownerId }],
      ['POST', '/leads/bulk', { ids: [id], ownerId }],
    ])
      assert.deepEqual(await outcomeOf(person, ...call), [422, 'ownerId']);
  }
});

test('L6: reassigning moves reminders, and the old owner is told once and no more', async (t) => {
  const { admin, supervisor, employee, outsider } = await sellersFor(t);
  const lead = await employee.post('/leads', { name: 'Zoë' });
  await employee.post('/reminders', { leadId: lead.id, dueAt });
  const phones = await Promise.all([employee.listen(), supervisor.listen()]);

  const moved = await admin.patch(`/leads/${lead.id}`, { ownerId: outsider.id });
  assert.equal(moved.nextReminderAt, dueAt);
  assert.deepEqual((await employee.get('/reminders')).items, []);
  assert.equal((await outsider.get('/reminders')).items.length, 1);
  for (const phone of phones)
    assert.equal((await phone.frames()).filter(({ event }) => event === 'lead.updated').length, 1);

  await outsider.post(`/leads/${lead.id}/activities`, { text: 'Mine now' });
  for (const phone of phones) assert.deepEqual(await phone.frames(), []);
  assert.deepEqual(await leadNoticesOf(employee), ['Ada Admin gave your lead Zoë to Otto Olsen.']);
  assert.deepEqual(await leadNoticesOf(outsider), ['Ada Admin gave you the lead Zoë.']);
});

test('the owner or an Admin deletes a lead, which hides it and cancels its reminders', async (t) => {
  const { admin, supervisor, employee } = await sellersFor(t);
  for (const person of [employee, admin]) {
    const lead = await employee.post('/leads', { name: 'Zoë' });
    await employee.post('/reminders', { leadId: lead.id, dueAt });
    assert.deepEqual(await outcomeOf(supervisor, 'DELETE', `/leads/${lead.id}`), [403]);
    await person.delete(`/leads/${lead.id}`);
    assert.deepEqual(await outcomeOf(admin, 'GET', `/leads/${lead.id}`), [404]);
  }
  assert.deepEqual(await namesFor(admin), []);
  assert.deepEqual(await namesFor(admin, { q: 'zoe' }), []);
  assert.deepEqual((await employee.get('/reminders')).items, []);
});

test('reassigning all that match sends each owner one notice', async (t) => {
  const { admin, supervisor, employee, outsider } = await sellersFor(t);
  const add = (person, name) => person.post('/leads', { name, source: 'web' });
  const lead = await add(employee, 'A');
  await add(employee, 'B');
  await add(supervisor, 'C');
  const spared = await add(employee, 'Spared');
  await employee.post('/leads', { name: 'Walk-in' });
  await employee.post('/reminders', { leadId: lead.id, dueAt });

  const change = {
    filters: { source: 'web' },
    exceptIds: [spared.id],
    ownerId: outsider.id,
    clientId: 'a',
  };
  assert.deepEqual(await admin.post('/leads/bulk', change), { count: 3 });
  assert.deepEqual(await admin.post('/leads/bulk', change), { count: 3 });

  assert.deepEqual(await namesFor(outsider), ['C', 'B', 'A']);
  assert.equal((await outsider.get('/reminders')).items.length, 1);
  assert.deepEqual(await timelineOf(admin, lead), [
    'Reassigned from Eve Evans to Otto Olsen',
    'Lead added',
  ]);
  assert.deepEqual(await leadNoticesOf(outsider), ['Ada Admin gave you 3 leads.']);
  assert.deepEqual(await leadNoticesOf(employee), [
    'Ada Admin gave 2 of your leads to Otto Olsen.',
  ]);
  assert.deepEqual(await leadNoticesOf(supervisor), ['Ada Admin gave your lead C to Otto Olsen.']);
});

test('a change to many leads is all or nothing, and stays in scope', async (t) => {
  const { admin, supervisor, employee, outsider, status } = await sellersFor(t);
  const ours = await employee.post('/leads', { name: 'Ours' });
  const theirs = await outsider.post('/leads', { name: 'Theirs' });
  const lose = (chosen) =>
    outcomeOf(supervisor, 'POST', '/leads/bulk', {
      ...chosen,
      statusId: status.Lost,
      lostReason: 'Price',
    });

  assert.deepEqual(await lose({ ids: [ours.id, theirs.id] }), [422, 'ids']);
  assert.deepEqual(await lose({}), [422, 'ids']);
  assert.deepEqual(await lose({ filters: { owner: outsider.id } }), [422, 'filters']);
  assert.deepEqual(await namesFor(admin, { kind: 'lost' }), []);
  assert.deepEqual(await lose({ filters: {} }), [200]);
  assert.deepEqual(await namesFor(admin, { lostReason: 'price' }), ['Ours']);
});
