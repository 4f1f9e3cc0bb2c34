import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findSameLead } from '../../src/leads/duplicates.js';
import { leadNoticesOf, namesFor, outcomeOf, sellersFor, timelineOf } from './support.js';

const BRITISH = { organisation: { country: 'GB' } };

test("the same email, or the same phone in the organisation's country, is a possible duplicate", async (t) => {
  const { employee } = await sellersFor(t, BRITISH);
  const lead = await employee.post('/leads', {
    name: 'Zoë',
    phone: '020 7946 0958',
    email: 'Zoe@example.com',
  });
  const found = (contact) => namesFor(employee, contact, '/leads/duplicates');

  for (const contact of [
    { phone: '+44 20 7946 0958' },
    { phone: '00442079460958' },
    { email: 'zoe@EXAMPLE.com' },
  ])
    assert.deepEqual(await found(contact), ['Zoë']);
  for (const contact of [
    {},
    { phone: 'none' },
    { phone: '+1 207 946 0958' },
    { email: lead.email, exceptId: lead.id },
  ])
    assert.deepEqual(await found(contact), []);
  await employee.delete(`/leads/${lead.id}`);
  assert.deepEqual(await found({ email: lead.email }), []);
});

test('colleagues on one switchboard are the same lead only when the name matches too', async (t) => {
  const { db, employee, outsider } = await sellersFor(t, BRITISH);
  const zoe = await employee.post('/leads', { name: 'Zoë Hart', phone: '020 7946 0958' });
  const bare = await employee.post('/leads', { name: 'Ben', company: 'Acme' });
  const sameAs = (lead, options) => findSameLead(db, zoe.orgId, lead, options)?.id;

  assert.equal(sameAs({ name: 'ZOE  HART', phone: '+442079460958' }), zoe.id);
  assert.equal(sameAs({ name: 'Max Hart', phone: zoe.phone }), undefined);
  assert.equal(sameAs(zoe, { ownerIds: [outsider.id] }), undefined);
  assert.equal(sameAs({ name: 'ben', company: 'ACME' }), bare.id);
  assert.equal(sameAs({ name: 'Ben', company: 'Other' }), undefined);
});

test('merging keeps both timelines, the reminders and every detail', async (t) => {
  const { admin, employee, outsider } = await sellersFor(t);
  const kept = await employee.post('/leads', { name: 'Zoë Hart', phone: '2025550101', value: 0 });
  const duplicate = await outsider.post('/leads', {
    name: 'Zoe H',
    phone: '2025550199',
    email: 'zoe@example.com',
    value: 9,
  });
  await outsider.post(`/leads/${duplicate.id}/activities`, { text: 'Wants shutters' });
  await outsider.post('/reminders', { leadId: duplicate.id, dueAt: '2027-03-02T09:00:00Z' });

  const merged = await admin.post(`/leads/${kept.id}/merge`, { duplicateId: duplicate.id });
  assert.deepEqual([merged.phone, merged.email, merged.value], [kept.phone, duplicate.email, 0]);
  assert.deepEqual(await namesFor(admin), ['Zoë Hart']);
  assert.deepEqual(await timelineOf(employee, kept), [
    'Merged with the duplicate Zoe H\nPhone: 2025550199\nEmail: zoe@example.com\nValue: 9',
    'Wants shutters',
    'Lead added',
    'Lead added',
  ]);
  assert.deepEqual(
    (await employee.get('/reminders')).items.map(({ leadId }) => leadId),
    [kept.id],
  );
  assert.deepEqual(await leadNoticesOf(outsider), [
    'Ada Admin merged your lead Zoe H into a colleague’s.',
  ]);
});

test('only someone who may delete both leads can merge them', async (t) => {
  const { supervisor, employee } = await sellersFor(t);
  const eves = await employee.post('/leads', { name: 'A' });
  const sams = await supervisor.post('/leads', { name: 'B' });
  const merge = (person, kept, { id }) =>
    outcomeOf(person, 'POST', `/leads/${kept.id}/merge`, { duplicateId: id });

  assert.deepEqual(await merge(supervisor, sams, eves), [403]);
  assert.deepEqual(await merge(supervisor, eves, sams), [403]);
  assert.deepEqual(await merge(employee, eves, sams), [422, 'duplicateId']);
  assert.deepEqual(await merge(employee, eves, eves), [422, 'duplicateId']);
});
