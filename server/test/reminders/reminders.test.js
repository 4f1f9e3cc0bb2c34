import assert from 'node:assert/strict';
import test from 'node:test';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { DAY, HOUR, toIso } from '@punchline/rules/time';

const NOON = '2027-03-01T12:00:00.000Z';

async function companyWithLead(t) {
  const company = await companyFor(t);
  const lead = await company.employee.post('/leads', { name: 'Zoë Hart' });
  const remind = (person, fields) =>
    person.post('/reminders', { leadId: lead.id, dueAt: NOON, note: 'Call', ...fields });
  return { ...company, lead, remind };
}

const notesOf = async (person, path = '/reminders') =>
  (await person.get(path)).items.map(({ note }) => note);

test("the list holds the caller's open reminders, soonest first, page by page", async (t) => {
  const { employee, supervisor, lead, remind } = await companyWithLead(t);
  await remind(employee, { note: 'third', dueAt: '2027-03-02T09:00:00+05:30' });
  const first = await remind(employee, { note: 'first' });
  await remind(employee, { note: 'second' });
  await remind(supervisor, { note: 'theirs' });

  assert.deepEqual(
    [first.leadId, first.leadName, first.userId, first.dueAt, first.done],
    [lead.id, 'Zoë Hart', employee.id, NOON, false],
  );
  const { items, nextCursor } = await employee.get('/reminders?limit=1');
  assert.deepEqual(items, [first]);
  assert.deepEqual(await notesOf(employee, `/reminders?cursor=${nextCursor}`), ['second', 'third']);
  assert.deepEqual(await notesOf(supervisor), ['theirs']);
});

test('L7: a follow-up that fell due while it waited on the phone arrives as overdue', async (t) => {
  const { admin, employee, outsider, lead, remind, clock } = await companyWithLead(t);
  const queued = { queuedAt: toIso(clock()), clientId: 'a' };
  clock.set('2027-03-02T09:00:00Z');
  const { id } = await remind(employee, queued);
  assert.deepEqual(await notesOf(employee), ['Call']);
  await assert.rejects(remind(employee, { queuedAt: toIso(clock()) }), /time_passed/);

  await admin.patch(`/leads/${lead.id}`, { ownerId: outsider.id });
  assert.deepEqual(await remind(employee, queued), { id });
});

test('a bad field, a time that has passed or a lead out of scope is refused by name', async (t) => {
  const { employee, outsider, lead, clock } = await companyWithLead(t);
  const hidden = await outsider.post('/leads', { name: 'Hidden' });
  for (const bad of [
    { dueAt: toIso(clock()) },
    { dueAt: 'tomorrow' },
    { dueAt: undefined },
    { note: 'x'.repeat(2001) },
    { leadId: hidden.id },
  ]) {
    const answer = await employee.send('POST', '/reminders', {
      leadId: lead.id,
      dueAt: NOON,
      ...bad,
    });
    assert.deepEqual(
      [answer.status, Object.keys(answer.body.error.fields)],
      [422, Object.keys(bad)],
    );
  }
  assert.deepEqual(await notesOf(employee), []);
});

test('L3: a retried create makes one reminder, even after its time has passed', async (t) => {
  const { employee, lead, clock } = await companyWithLead(t);
  const send = () =>
    employee.send('POST', '/reminders', { leadId: lead.id, dueAt: NOON, clientId: 'a' });
  const first = await send();
  clock.advance(DAY);
  const again = await send();
  assert.deepEqual([first.status, again.status, again.body], [201, 200, first.body]);
});

test('L7: an overdue reminder stays until done, which the timeline records once', async (t) => {
  const { employee, lead, remind, clock } = await companyWithLead(t);
  const { id } = await remind(employee);
  clock.advance(30 * DAY);
  assert.deepEqual(await notesOf(employee), ['Call']);

  const done = await employee.patch(`/reminders/${id}`, { done: true });
  clock.advance(HOUR);
  assert.deepEqual(await employee.patch(`/reminders/${id}`, { done: true }), done);
  assert.deepEqual(await notesOf(employee), []);
  const { items } = await employee.get(`/leads/${lead.id}/activities`);
  assert.deepEqual(
    items.filter(({ type }) => type === 'reminder_done').map(({ text }) => text),
    ['Reminder done: Call'],
  );

  await employee.patch(`/reminders/${id}`, { done: false });
  assert.deepEqual(await notesOf(employee), ['Call']);
});

test('an overdue reminder can be reworded or put off, but not moved into the past', async (t) => {
  const { employee, remind, clock } = await companyWithLead(t);
  const path = `/reminders/${(await remind(employee)).id}`;
  clock.advance(DAY);
  assert.equal((await employee.patch(path, { note: 'Visit', dueAt: NOON })).note, 'Visit');
  assert.equal((await employee.send('PATCH', path, { dueAt: toIso(clock() - 1) })).status, 422);
  const dueAt = toIso(clock() + HOUR);
  const moved = await employee.patch(path, { dueAt });
  assert.deepEqual([moved.dueAt, moved.note], [dueAt, 'Visit']);
  await employee.delete(path);
  assert.equal((await employee.send('GET', path)).status, 404);
});

test('A6: a reminder is seen with its lead, and changed only by its holder or their managers', async (t) => {
  const { url, employee, supervisor, outsider, lead, remind } = await companyWithLead(t);
  const stranger = (await foundCompany({ url }, { domain: 'other.example' })).admin;
  const own = `/reminders/${(await remind(employee)).id}`;
  const managers = `/reminders/${(await remind(supervisor)).id}`;
  const onLead = `/leads/${lead.id}/reminders`;

  for (const person of [outsider, stranger]) {
    for (const call of [
      ['GET', own],
      ['PATCH', own, { done: true }],
      ['DELETE', own],
      ['GET', onLead],
    ])
      assert.equal((await person.send(...call)).status, 404);
  }
  assert.deepEqual(
    (await employee.get(onLead)).items.map(({ canChange }) => canChange),
    [true, false],
  );
  assert.equal((await employee.send('DELETE', managers)).status, 403);
  assert.equal((await supervisor.patch(own, { done: true })).done, true);
});

test('A6: a reminder leaves the list when a change of team takes its lead out of sight', async (t) => {
  const { admin, employee, supervisor, remind } = await companyWithLead(t);
  await remind(supervisor);
  await admin.patch(`/users/${employee.id}`, { teamId: null });
  assert.deepEqual(await notesOf(supervisor), []);
});

test('L6: reassigning moves open reminders to the new owner, and refreshes both phones', async (t) => {
  const { admin, employee, supervisor, outsider, lead, remind } = await companyWithLead(t);
  const finished = `/reminders/${(await remind(employee)).id}`;
  await employee.patch(finished, { done: true });
  await remind(employee, { note: 'owner' });
  await remind(supervisor, { note: 'loses sight' });
  await remind(admin, { note: 'still sees it' });
  const lines = await Promise.all([employee.listen(), outsider.listen()]);

  await admin.patch(`/leads/${lead.id}`, { ownerId: outsider.id });
  assert.deepEqual(
    await Promise.all([employee, supervisor, outsider, admin].map((person) => notesOf(person))),
    [[], [], ['owner', 'loses sight'], ['still sees it']],
  );
  assert.equal((await admin.get(finished)).userId, employee.id);
  for (const line of lines)
    assert.ok((await line.frames()).some(({ event }) => event === 'reminder.changed'));
});

test('deleting a lead cancels its reminders', async (t) => {
  const { employee, supervisor, lead, remind } = await companyWithLead(t);
  await remind(employee);
  await remind(supervisor);
  await employee.delete(`/leads/${lead.id}`);
  assert.deepEqual([await notesOf(employee), await notesOf(supervisor)], [[], []]);
  await assert.rejects(remind(employee), /422/);
});

test('N2: a new reminder refreshes those who see the lead, with no notice, and no one else', async (t) => {
  const { employee, supervisor, outsider, lead, remind } = await companyWithLead(t);
  const lines = await Promise.all([supervisor.listen(), outsider.listen()]);
  await remind(employee);
  assert.deepEqual(await Promise.all(lines.map((line) => line.frames())), [
    [{ event: 'reminder.changed', refId: lead.id, notification: null }],
    [],
  ]);
});
