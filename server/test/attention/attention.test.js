import assert from 'node:assert/strict';
import test from 'node:test';
import { importFile } from '@punchline/dev/testing/imports.js';
import { grantLeave } from '@punchline/dev/testing/leave.js';
import { DAY, HOUR, toIso } from '@punchline/rules/time';
import fc from 'fast-check';
import { namesFor, outcomeOf, sellersFor } from '../leads/support.js';

const reasonsSeenBy = async (person, attention = 'any') =>
  Object.fromEntries(
    (await person.get(`/leads?attention=${attention}`)).items.map((lead) => [
      lead.name,
      lead.attention,
    ]),
  );

const totalFor = async (person) => (await person.get('/lead-attention')).total;

/** A lead that was called and has a reminder. */
async function tendedLead(owner, name, dueAt = '2027-04-20T10:00:00Z') {
  const lead = await owner.post('/leads', { name });
  await owner.post(`/leads/${lead.id}/calls`, { outcome: 'answered' });
  return owner.post('/reminders', { leadId: lead.id, dueAt });
}

test('each reason is listed and counted, for open leads in scope', async (t) => {
  const { admin, supervisor, employee, outsider, status, clock } = await sellersFor(t);
  await tendedLead(employee, 'Fine');
  await tendedLead(employee, 'Late', '2027-03-01T09:00:00Z');
  await employee.patch(`/reminders/${(await tendedLead(employee, 'Adrift')).id}`, { done: true });
  await employee.post('/leads', { name: 'New' });
  await employee.post('/leads', { name: 'Won', statusId: status.Won });
  await employee.delete(`/leads/${(await employee.post('/leads', { name: 'Deleted' })).id}`);
  await tendedLead(supervisor, 'Waiting');
  await grantLeave(admin, supervisor, '2027-03-01');
  await tendedLead(outsider, 'Orphan');
  await admin.patch(`/users/${outsider.id}`, { active: false });
  clock.advance(2 * HOUR);

  const own = {
    Late: ['overdue'],
    Adrift: ['no_next_step'],
    New: ['never_contacted', 'no_next_step'],
  };
  const team = { ...own, Waiting: ['owner_away'] };
  assert.deepEqual(await reasonsSeenBy(employee), own);
  assert.deepEqual(await reasonsSeenBy(supervisor), team);
  assert.deepEqual(await reasonsSeenBy(admin), { ...team, Orphan: ['owner_gone'] });
  assert.deepEqual(await admin.get('/lead-attention'), {
    total: 5,
    reasons: {
      owner_gone: 1,
      overdue: 1,
      never_contacted: 1,
      owner_away: 1,
      quiet: 0,
      no_next_step: 2,
      imported: 0,
    },
    quietDays: 14,
  });
  assert.equal(await totalFor(employee), 3);
  assert.deepEqual(await namesFor(admin, { attention: 'no_next_step', q: 'adr' }), ['Adrift']);
  assert.deepEqual(await namesFor(admin, { attention: 'any', kind: 'won' }), []);
  assert.deepEqual(await namesFor(supervisor, { attention: 'any', ownerId: outsider.id }), []);
});

test('a lead goes quiet after the days that an Admin sets, and a note wakes it', async (t) => {
  const { admin, supervisor, employee, clock } = await sellersFor(t);
  const { leadId } = await tendedLead(employee, 'Zoë');
  clock.advance(14 * DAY - 1);
  assert.equal(await totalFor(employee), 0);
  clock.advance(1);
  assert.deepEqual(await reasonsSeenBy(employee), { Zoë: ['quiet'] });

  assert.deepEqual(
    await outcomeOf(supervisor, 'PATCH', '/lead-attention', { quietDays: 20 }),
    [403],
  );
  assert.deepEqual(await outcomeOf(admin, 'PATCH', '/lead-attention', { quietDays: 0 }), [
    422,
    'quietDays',
  ]);
  await admin.patch('/lead-attention', { quietDays: 20 });
  assert.equal(await totalFor(employee), 0);

  clock.advance(6 * DAY);
  assert.equal(await totalFor(employee), 1);
  await employee.post(`/leads/${leadId}/activities`, { text: 'Sent samples' });
  assert.equal(await totalFor(employee), 0);
});

test('imported leads stay out of the count until someone starts on them', async (t) => {
  const { admin, clock } = await sellersFor(t);
  await importFile(admin, 'Name,Email\nAna,ana@example.com\nBo,bo@example.com');
  assert.equal(await totalFor(admin), 0);
  clock.advance(30 * DAY);
  assert.equal(await totalFor(admin), 0);
  assert.deepEqual(await reasonsSeenBy(admin, 'imported'), { Ana: ['imported'], Bo: ['imported'] });

  const [{ id }] = (await admin.get('/leads?q=ana')).items;
  await admin.post(`/leads/${id}/calls`, { outcome: 'no_answer' });
  assert.deepEqual(await reasonsSeenBy(admin), { Ana: ['no_next_step'] });
});

test('a lead that arrives past the first status is not called never contacted', async (t) => {
  const { admin } = await sellersFor(t);
  await importFile(admin, 'Name,Status\nAna,Contacted\nBo,New');
  for (const { id } of (await admin.get('/leads')).items)
    await admin.post('/reminders', { leadId: id, dueAt: '2027-03-02T09:00:00Z' });
  assert.deepEqual(await reasonsSeenBy(admin), { Bo: ['never_contacted'] });
});

test('the filter pages, counts, exports and changes many at once', async (t) => {
  const { admin, employee, outsider } = await sellersFor(t);
  for (const name of ['Ana', 'Bo', 'Cy']) await tendedLead(outsider, name);
  await tendedLead(admin, 'Fine');
  await admin.patch(`/users/${outsider.id}`, { active: false });
  const filters = { attention: 'owner_gone' };

  const { nextCursor: cursor } = await admin.get('/leads?attention=owner_gone&limit=2');
  assert.deepEqual(await namesFor(admin, { ...filters, cursor }), ['Ana']);
  assert.deepEqual(await admin.get('/leads/count?attention=owner_gone'), { count: 3 });
  const csv = String(await admin.get('/lead-export?format=csv&attention=owner_gone'));
  assert.deepEqual([csv.includes('Ana'), csv.includes('Fine')], [true, false]);

  assert.deepEqual(await admin.post('/leads/bulk', { filters, ownerId: employee.id }), {
    count: 3,
  });
  assert.equal(await totalFor(admin), 0);
});

test("a lead's next reminder stays true through any changes to its reminders", async (t) => {
  const { employee, clock } = await sellersFor(t);
  const step = fc.tuple(
    fc.constantFrom('add', 'move', 'finish', 'delete', 'merge'),
    fc.integer({ min: 1, max: 99 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 8 }), async (steps) => {
      const { id: leadId } = await employee.post('/leads', { name: 'Zoë' });
      const next = async () => (await employee.get(`/leads/${leadId}/reminders`)).items[0];
      for (const [action, hours] of steps) {
        const dueAt = toIso(clock() + hours * HOUR);
        const { id } = (await next()) ?? {};
        if (action === 'merge') {
          const duplicate = await tendedLead(employee, 'Zoe', dueAt);
          await employee.post(`/leads/${leadId}/merge`, { duplicateId: duplicate.leadId });
        } else if (action === 'add' || !id) await employee.post('/reminders', { leadId, dueAt });
        else if (action === 'delete') await employee.delete(`/reminders/${id}`);
        else
          await employee.patch(`/reminders/${id}`, action === 'move' ? { dueAt } : { done: true });
        assert.equal(
          (await employee.get(`/leads/${leadId}`)).nextReminderAt,
          (await next())?.dueAt ?? null,
        );
      }
    }),
    { seed: 7, numRuns: 15 },
  );
});
