import assert from 'node:assert/strict';
import test from 'node:test';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { publish } from '../../src/notifications/publish.js';

async function companyWithNews(t) {
  const company = await companyFor(t);
  for (const title of ['One', 'Two', 'Three'])
    await company.admin.post('/announcements', { title, body: 'News' });
  return company;
}

test('a notification is marked read and unread, by its owner alone', async (t) => {
  const { admin, employee } = await companyWithNews(t);
  const [{ id }, ...older] = (await employee.get('/notifications')).items;

  assert.equal((await admin.send('PATCH', `/notifications/${id}`, { read: true })).status, 404);
  await employee.patch(`/notifications/${id}`, { read: true });
  assert.deepEqual((await employee.get('/notifications?unread=true')).items, older);
  assert.equal((await employee.get('/notifications')).unreadCount, 2);

  await employee.patch(`/notifications/${id}`, { read: false });
  assert.equal((await employee.get('/notifications')).unreadCount, 3);
});

test("marking all as read clears one person's badge, on each of their phones", async (t) => {
  const { employee, outsider } = await companyWithNews(t);
  const otherPhone = await employee.listen();
  await employee.post('/notifications/read-all');

  const { items, unreadCount } = await employee.get('/notifications');
  assert.deepEqual([items.length, unreadCount], [3, 0]);
  assert.equal((await otherPhone.frames())[0].event, 'notification.changed');
  assert.equal((await outsider.get('/notifications')).unreadCount, 3);
});

test("N3: a notice's parameters are never read as options of the translator", async (t) => {
  const { context, employee } = await companyFor(t);
  const notice = {
    to: [employee.id],
    kind: 'attendance',
    key: 'people:notices.accountDeleted',
    params: { name: 'Otto', lng: -0.12, keySeparator: 'o', returnDetails: true },
  };
  context.transaction(() =>
    publish(context, { event: 'people.changed', refId: 'otto', viewers: [], notices: [notice] }),
  );
  const [{ text }] = (await employee.get('/notifications')).items;
  assert.match(text, /^Otto deleted their account/);
});
