import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { leadNoticesOf, outcomeOf, sellersFor, timelineOf } from './support.js';

test('L1: phones and emails are taken as people type and paste them', async (t) => {
  const { employee } = await sellersFor(t);
  for (const phone of [
    '\u202a+1 (202) 555‑0101\u202c',
    '020.7946.0958',
    '(+34) 612 34 56 78',
    '[022] 1234567',
  ]) {
    const lead = await employee.post('/leads', {
      name: 'A',
      phone,
      email: " o'neil+shop@example.com ",
    });
    assert.equal(lead.phone, phone.replace(/[\u202a\u202c]/g, ''));
    assert.equal(lead.email, "o'neil+shop@example.com");
  }
});

test('a bad field is a 422 that names it, and nothing is half saved', async (t) => {
  const company = await sellersFor(t);
  const { admin } = company;
  const stranger = (await foundCompany(company, { domain: 'other.example' })).admin;
  const lead = await admin.post('/leads', { name: 'Zoë' });
  const faults = [
    ['name', ' '],
    ['name', null],
    ['name', 'x'.repeat(121)],
    ['email', 'zoe@example'],
    ['phone', '12-34-56'],
    ['phone', '1'.repeat(21)],
    ['value', -1],
    ['value', 1.2345],
    ['value', '1,250'],
    ['value', {}],
    ['source', 'pigeon'],
    ['lostReason', 'Price'],
    ['statusId', (await stranger.get('/statuses')).items[0].id],
    ['ownerId', stranger.id],
  ];
  for (const [field, value] of faults) {
    const body = { name: 'Other', company: 'Acme', [field]: value };
    assert.deepEqual(await outcomeOf(admin, 'POST', '/leads', body), [422, field]);
    assert.deepEqual(await outcomeOf(admin, 'PATCH', `/leads/${lead.id}`, body), [422, field]);
  }
  assert.deepEqual((await admin.get('/leads')).items, [lead]);
});

test('L3: edits to different fields both stand, with old and new values on the timeline', async (t) => {
  const { employee, supervisor } = await sellersFor(t);
  const lead = await employee.post('/leads', { name: 'Zoë', source: 'web', value: 5, notes: 'Hi' });
  await supervisor.patch(`/leads/${lead.id}`, { company: 'Acme' });
  await supervisor.patch(`/leads/${lead.id}`, { company: 'Acme' });
  const saved = await employee.patch(`/leads/${lead.id}`, { value: 1200.5 });

  assert.deepEqual(saved, { ...lead, company: 'Acme', value: 1200.5 });
  const [latest] = (await employee.get(`/leads/${lead.id}/activities`)).items;
  assert.equal(latest.type, 'edited');
  assert.deepEqual(latest.changes, [{ field: 'value', from: 5, to: 1200.5 }]);
  assert.deepEqual(await timelineOf(employee, lead), [
    'Details edited\nValue: 5 → 1,200.5',
    'Details edited\nCompany: (empty) → Acme',
    'Lead added',
  ]);
  assert.deepEqual(await leadNoticesOf(employee), ['Sam Super edited your lead Zoë.']);
});

test('L3: a repeated clientId makes one record, and undoes nothing done since', async (t) => {
  const { employee, supervisor, status } = await sellersFor(t);
  const writes = [
    ['POST', '/leads', { name: 'Zoë', clientId: 'made-offline' }],
    ['POST', '/leads/made-offline/activities', { text: 'Rang', clientId: 'b' }],
    ['PATCH', '/leads/made-offline', { statusId: status.Contacted, clientId: 'c' }],
  ];
  const first = [];
  for (const write of writes) first.push(await employee.send(...write));
  assert.deepEqual(
    first.map((answer) => answer.status),
    [201, 201, 200],
  );
  const lead = await supervisor.patch(`/leads/${first[0].body.id}`, { statusId: status.Won });

  const stored = [lead, first[1].body, lead];
  for (const [index, write] of writes.entries()) {
    const again = await employee.send(...write);
    assert.deepEqual([again.status, again.body], [200, stored[index]]);
  }
  assert.deepEqual((await employee.get('/leads')).items, [lead]);
  assert.equal((await timelineOf(employee, lead)).length, 4);
  assert.deepEqual(await outcomeOf(supervisor, 'GET', '/leads/made-offline'), [404]);
});

test('L3: a repeat shows nothing of a lead that has left, and no copy of it is kept', async (t) => {
  const { db, admin, employee, outsider } = await sellersFor(t);
  const create = () => employee.post('/leads', { name: 'Private', clientId: 'a' });
  const note = () => employee.post('/leads/a/activities', { text: 'Private', clientId: 'b' });
  const [lead, activity] = [await create(), await note()];
  await admin.patch(`/leads/${lead.id}`, { ownerId: outsider.id });

  assert.deepEqual(await create(), { id: lead.id });
  assert.deepEqual(await note(), { id: activity.id, leadId: lead.id });
  assert.doesNotMatch(JSON.stringify(db.prepare('SELECT * FROM leadWrites').all()), /Private/);
});

test('L5: a value keeps three decimals, and 0 differs from empty', async (t) => {
  const { employee } = await sellersFor(t);
  const { id } = await employee.post('/leads', { name: 'Zoë' });
  const stored = [];
  for (const value of [1.005, 0.1 + 0.2, '1,12', 0, ''])
    stored.push((await employee.patch(`/leads/${id}`, { value })).value);
  assert.deepEqual(stored, [1.005, 0.3, 1.12, 0, null]);
});

test('closing is dated, a reason lasts while the lead is lost, and reopening clears both', async (t) => {
  const { employee, status, clock } = await sellersFor(t);
  const { id } = await employee.post('/leads', { name: 'Zoë' });
  async function on(day, change) {
    clock.set(`2027-03-${day}T10:00:00Z`);
    const lead = await employee.patch(`/leads/${id}`, change);
    return [lead.closedAt?.slice(8, 10), lead.lostReason];
  }
  assert.deepEqual(await on('02', { statusId: status.Lost, lostReason: 'Price' }), ['02', 'Price']);
  assert.deepEqual(await on('03', { lostReason: 'Timing' }), ['02', 'Timing']);
  assert.deepEqual(await on('04', { statusId: status.Won }), ['04', null]);
  assert.deepEqual(await on('05', { statusId: status.New }), [undefined, null]);
});

test("first contact is a call or the owner's note, not a manager's note or an edit", async (t) => {
  const { employee, supervisor, clock } = await sellersFor(t);
  const path = `/leads/${(await employee.post('/leads', { name: 'Zoë' })).id}`;
  await supervisor.post(`${path}/activities`, { text: 'Please ring her' });
  assert.equal((await employee.patch(path, { company: 'Acme' })).firstContactAt, null);
  clock.set('2027-03-02T10:00:00Z');
  await employee.post(`${path}/calls`, { outcome: 'answered' });
  clock.set('2027-03-03T10:00:00Z');
  await employee.post(`${path}/activities`, { text: 'Quoted' });
  assert.equal((await employee.get(path)).firstContactAt, '2027-03-02T10:00:00.000Z');
});

test("N3: the timeline is read in the reader's language, and a note stays as typed", async (t) => {
  const { employee } = await sellersFor(t);
  const path = `/leads/${(await employee.post('/leads', { name: 'Zoë' })).id}`;
  const text = '{{actor}} $t(leads:timeline.created) <b>$&';
  await employee.post(`${path}/calls`, { outcome: 'no_answer', text });
  const spanish = { 'Accept-Language': 'es' };
  const page = await employee.get(`${path}/activities?limit=1`, undefined, spanish);
  const next = await employee.get(
    `${path}/activities?cursor=${page.nextCursor}`,
    undefined,
    spanish,
  );
  assert.deepEqual(
    [...page.items, ...next.items].map((entry) => entry.text),
    [`Llamada sin respuesta\n${text}`, 'Prospecto añadido'],
  );
});
