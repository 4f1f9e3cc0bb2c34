import assert from 'node:assert/strict';
import test from 'node:test';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { statusIdsOf } from '@punchline/dev/testing/statuses.js';
import { DAY } from '@punchline/rules/time';

const listOf = async (person) =>
  (await person.get('/statuses')).items.map(({ order, name }) => `${order} ${name}`);

test('an Admin adds, renames, recolours and reorders statuses, and every phone hears', async (t) => {
  const { admin, outsider } = await companyFor(t);
  const line = await outsider.listen();
  const { id, kind, order } = await admin.post('/statuses', { name: ' Quote ', clientId: 'a' });
  assert.deepEqual([kind, order], ['open', 4]);
  const again = await admin.send('POST', '/statuses', { name: 'Quote', clientId: 'a' });
  assert.deepEqual([again.status, again.body.id], [200, id]);

  const changed = await admin.patch(`/statuses/${id}`, { name: 'Quoted', color: '#0af', order: 2 });
  assert.deepEqual([changed.color, changed.kind], ['#0af', 'open']);
  await admin.post('/statuses', { name: 'Spam', kind: 'lost', order: 99 });
  assert.deepEqual(await listOf(outsider), [
    '0 New',
    '1 Contacted',
    '2 Quoted',
    '3 Won',
    '4 Lost',
    '5 Spam',
  ]);
  assert.deepEqual(
    (await line.frames()).map(({ event }) => event),
    Array(3).fill('status.changed'),
  );
});

test('a bad field or a name already in use is refused by name', async (t) => {
  const { admin } = await companyFor(t);
  for (const bad of [
    { name: ' ' },
    { name: 'WÓN' },
    { kind: 'maybe' },
    { color: 'url(x)' },
    { order: -1 },
  ]) {
    const { status, body } = await admin.send('POST', '/statuses', { name: 'Quoted', ...bad });
    assert.deepEqual([status, Object.keys(body.error.fields)], [422, Object.keys(bad)]);
  }
});

test("A6: only the organisation's own Admin changes its statuses", async (t) => {
  const { url, admin, supervisor } = await companyFor(t);
  const stranger = (await foundCompany({ url }, { domain: 'other.example' })).admin;
  const path = `/statuses/${(await statusIdsOf(admin)).Won}`;
  for (const method of ['PATCH', 'DELETE']) {
    assert.equal((await supervisor.send(method, path, { name: 'Mine' })).status, 403);
    assert.equal((await stranger.send(method, path, { name: 'Mine' })).status, 404);
  }
  assert.equal((await supervisor.send('POST', '/statuses', { name: 'Mine' })).status, 403);
  const foreign = (await statusIdsOf(stranger)).Won;
  assert.equal((await admin.send('DELETE', `${path}?moveTo=${foreign}`)).status, 422);
});

test('check 10: a status in use is kept, with the count, until its leads are moved', async (t) => {
  const { admin, employee } = await companyFor(t);
  const { New, Contacted } = await statusIdsOf(admin);
  for (const person of [admin, employee]) await person.post('/leads', { name: 'Lead' });
  const { status, body } = await admin.send('DELETE', `/statuses/${New}`);
  assert.deepEqual([status, body.error.leadCount], [422, 2]);
  assert.match(body.error.message, /^2 leads/);
  assert.equal((await admin.send('DELETE', `/statuses/${New}?moveTo=${New}`)).status, 422);

  await admin.delete(`/statuses/${New}?moveTo=${Contacted}`);
  assert.deepEqual(await listOf(admin), ['0 Contacted', '1 Won', '2 Lost']);
  assert.equal((await admin.get(`/leads?statusId=${Contacted}`)).items.length, 2);
});

test('L8: deleted leads do not keep a status in use', async (t) => {
  const { admin } = await companyFor(t);
  const { id, statusId } = await admin.post('/leads', { name: 'Lead' });
  await admin.delete(`/leads/${id}`);
  assert.equal((await admin.send('DELETE', `/statuses/${statusId}`)).status, 204);
});

test('L8: the last open status can be neither deleted nor changed to another kind', async (t) => {
  const { admin } = await companyFor(t);
  const { New, Contacted } = await statusIdsOf(admin);
  await admin.delete(`/statuses/${Contacted}`);
  for (const method of ['DELETE', 'PATCH']) {
    const { status, body } = await admin.send(method, `/statuses/${New}`, {
      kind: 'won',
      name: 'Sold',
    });
    assert.deepEqual([status, body.error.code], [422, 'last_open_status']);
  }
  assert.deepEqual(await listOf(admin), ['0 New', '1 Won', '2 Lost']);
});

test("L8: changing a status's kind opens or closes its leads as of that day", async (t) => {
  const { admin, clock } = await companyFor(t);
  const { Contacted } = await statusIdsOf(admin);
  const path = `/statuses/${Contacted}`;
  const wonOn = async (day) => (await admin.get(`/reports/leads?from=${day}&to=${day}`)).won;
  await admin.post('/leads', { name: 'Lead', statusId: Contacted, value: 5 });

  clock.advance(DAY);
  await admin.patch(path, { kind: 'won' });
  clock.advance(DAY);
  await admin.patch(path, { kind: 'won', name: 'Signed' });
  assert.deepEqual(
    await Promise.all(['2027-03-01', '2027-03-02', '2027-03-03'].map(wonOn)),
    [0, 1, 0],
  );

  await admin.patch(path, { kind: 'open' });
  const { won, pipelineValue } = await admin.get('/reports/leads');
  assert.deepEqual([won, pipelineValue], [0, 5]);
});
