import assert from 'node:assert/strict';
import test from 'node:test';
import { createApiClient } from '@punchline/dev/testing/client.js';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { companyFor, serverFor } from '@punchline/dev/testing/serverTest.js';
import { HOUR } from '@punchline/rules/time';
import { publish } from '../../src/notifications/publish.js';

const clockTap = (person, type) =>
  person.post('/clock-events', { type, clientId: type, source: 'online' });

test('A6, N1, N2: a clock-in notifies the Supervisor, refreshes those in scope and reaches no one else', async (t) => {
  const { admin, supervisor, employee, outsider, url } = await companyFor(t);
  const stranger = (await foundCompany({ url }, { domain: 'other.example' })).admin;
  const lines = await Promise.all(
    [supervisor, admin, employee, outsider, stranger].map((person) => person.listen()),
  );
  await clockTap(employee, 'in');
  const heard = await Promise.all(lines.map((line) => line.frames()));
  assert.deepEqual(
    heard.map((frames) =>
      frames.map(({ event, notification }) => [event, notification?.kind ?? null]),
    ),
    [
      [['attendance.changed', 'attendance']],
      [['attendance.changed', null]],
      [['attendance.changed', null]],
      [],
      [],
    ],
  );
});

test("N1: a person's day is one row that updates, and goes to Admins when there is no Supervisor", async (t) => {
  const { admin, outsider, clock } = await companyFor(t);
  await clockTap(outsider, 'in');
  const [{ id }] = (await admin.get('/notifications')).items;
  await admin.patch(`/notifications/${id}`, { read: true });
  assert.equal((await admin.get('/notifications')).unreadCount, 0);

  clock.advance(HOUR);
  await clockTap(outsider, 'out');
  const { items, unreadCount } = await admin.get('/notifications', undefined, {
    'Accept-Language': 'es',
  });
  assert.deepEqual([items.length, items[0].id, unreadCount], [1, id, 1]);
  assert.match(items[0].text, /^Otto Olsen fichó la salida.*9:00/);
});

test('N3: a change that is rolled back sends no frame', async (t) => {
  const { context, admin } = await companyFor(t);
  const line = await admin.listen();
  const failingChange = () => {
    publish(context, { event: 'lead.updated', refId: 'lead', viewers: [admin.id] });
    throw new Error('Refused');
  };
  assert.throws(() => context.transaction(failingChange), /Refused/);
  assert.deepEqual(await line.frames(), []);
});

test('the socket refuses an unknown token', async (t) => {
  const { url } = await serverFor(t);
  await assert.rejects(createApiClient(url, 'unknown').listen(), /401/);
});
