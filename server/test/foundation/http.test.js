import assert from 'node:assert/strict';
import test from 'node:test';
import { companyFor } from '@punchline/dev/testing/serverTest.js';

const JSON_TYPE = { 'Content-Type': 'application/json' };

test('every refusal has the one error shape', async (t) => {
  const { guest, employee, admin } = await companyFor(t);
  const refusals = [
    [400, 'unreadable', await admin.send('POST', '/teams', Buffer.from('{"name":'), JSON_TYPE)],
    [401, 'signed_out', await guest.send('GET', '/teams')],
    [403, 'forbidden', await employee.send('POST', '/teams', { name: 'Mine' })],
    [404, 'not_found', await admin.send('GET', '/nowhere')],
    [413, 'too_large', await admin.send('POST', '/teams', { name: 'x'.repeat(2 ** 20) })],
    [422, 'invalid_fields', await admin.send('POST', '/teams', { name: ' ' })],
    [422, 'bad_cursor', await admin.send('GET', '/notifications?cursor=nonsense')],
  ];
  for (const [status, code, answer] of refusals) {
    assert.deepEqual([answer.status, answer.body.error.code], [status, code]);
    assert.match(answer.body.error.message, /\w+ \w+/);
  }
});

test("a bad field is named, in the caller's language", async (t) => {
  const { admin } = await companyFor(t);
  const { body } = await admin.send(
    'POST',
    '/teams',
    { name: 'x'.repeat(121) },
    { 'Accept-Language': 'es-MX' },
  );
  assert.deepEqual(body.error.fields, { name: 'Usa como máximo 120 caracteres.' });
});

test('a list pages to its end without skipping or repeating', async (t) => {
  const { admin } = await companyFor(t);
  const first = await admin.get('/users?limit=3');
  const second = await admin.get(`/users?limit=3&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ name }) => name),
    ['Ada Admin', 'Eve Evans', 'Otto Olsen', 'Sam Super'],
  );
  assert.equal(second.nextCursor, null);
});

test('text that cannot be seen is not a name, and half an emoji does not spoil a repeat', async (t) => {
  const { admin } = await companyFor(t);
  assert.deepEqual((await admin.send('POST', '/teams', { name: '\u200b' })).body.error.fields, {
    name: 'Fill this in.',
  });
  const workplace = { name: 'Shop', lat: 1, lng: 1, radius: 100, clientId: '\ud800' };
  assert.equal((await admin.send('POST', '/workplaces', workplace)).status, 201);
  assert.equal((await admin.send('POST', '/workplaces', workplace)).status, 200);
});

test('a change is saved whatever its content type says', async (t) => {
  const { admin, team } = await companyFor(t);
  const saved = await admin.patch(
    `/teams/${team.id}`,
    { name: 'Field' },
    { 'Content-Type': 'text/plain' },
  );
  assert.equal(saved.name, 'Field');
});
