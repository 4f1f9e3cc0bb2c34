import assert from 'node:assert/strict';
import { once } from 'node:events';
import test from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { DAY } from '@punchline/rules/time';
import { clearOldRecords } from '../../src/housekeeping.js';

test('calls are limited for each person, not for their office', async (t) => {
  const { employee, outsider } = await companyFor(t, {
    environment: { RATE_LIMIT_PER_MINUTE: '10' },
  });
  const answers = await Promise.all(Array.from({ length: 12 }, () => employee.send('GET', '/me')));
  assert.equal(answers.filter(({ status }) => status === 429).length, 2);
  assert.equal((await outsider.send('GET', '/me')).status, 200);
});

test("a person's eleventh socket replaces their oldest", async (t) => {
  const { employee } = await companyFor(t);
  const lines = [];
  while (lines.length < 10) lines.push(await employee.listen());
  await Promise.all([once(lines[0].socket, 'close'), employee.listen()]);
  assert.deepEqual(await lines[1].frames(), []);
});

test('a socket that sends a large frame, or a flood of small ones, is dropped', async (t) => {
  const { employee } = await companyFor(t);
  for (const messages of [['x'.repeat(1025)], Array(200).fill('ping')]) {
    const { socket } = await employee.listen();
    for (const message of messages) socket.send(message);
    const [code] = await once(socket, 'close');
    assert.ok([1006, 1009].includes(code));
  }
});

test('a socket that stops reading is dropped, not buffered', async (t) => {
  const { context, employee } = await companyFor(t);
  const { socket } = await employee.listen();
  socket.pause();
  for (let sent = 0; sent < 1000 && context.live.isConnected(employee.id); sent += 1) {
    context.live.send(employee.id, { event: 'lead.updated', refId: 'x'.repeat(100_000) });
    await nextTurn();
  }
  assert.equal(context.live.isConnected(employee.id), false);
  socket.terminate();
});

test('notifications are cleared after 90 days', async (t) => {
  const { context, clock, admin, employee } = await companyFor(t);
  for (const name of ['Old lead', 'Recent lead']) {
    await admin.post('/leads', { name, ownerId: employee.id });
    await employee.get('/me');
    clock.advance(46 * DAY);
  }
  clearOldRecords(context);
  const { items } = await employee.get('/notifications');
  assert.equal(items.length, 1);
  assert.match(items[0].text, /Recent lead/);
});
