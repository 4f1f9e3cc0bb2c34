import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import test from 'node:test';
import { startMailCatcher } from '@punchline/dev/server/mailCatcher.js';
import { createApiClient } from '@punchline/dev/testing/client.js';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { spawnServer, temporaryFolder } from '@punchline/dev/testing/serverProcess.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { DAY, HOUR } from '@punchline/rules/time';
import { codeIn, queueEmptied, statusOf, until } from './support.js';

/** A real SMTP server behind a line whose `state` is up, down or stalled. */
async function unreliableMail(t, state) {
  const catcher = await startMailCatcher();
  const mail = { state, inbox: catcher.inbox, calls: 0, stalled: [] };
  mail.putThrough = (socket) => {
    const smtp = net.connect(new URL(catcher.url).port, '127.0.0.1');
    socket.pipe(smtp.on('error', () => socket.destroy())).pipe(socket);
  };
  const line = net.createServer((socket) => {
    mail.calls += 1;
    socket.on('error', () => socket.destroy());
    t.after(() => socket.destroy());
    if (mail.state === 'up') mail.putThrough(socket);
    else if (mail.state === 'stalled') mail.stalled.push(socket);
    else socket.resetAndDestroy();
  });
  await once(line.listen(0, '127.0.0.1'), 'listening');
  t.after(() => line.close());
  t.after(catcher.stop);
  return Object.assign(mail, {
    environment: { SMTP_URL: `smtp://127.0.0.1:${line.address().port}` },
  });
}

const resetWith = (guest, mail) =>
  statusOf(guest, 'POST', '/auth/reset', {
    email: mail.to[0],
    code: codeIn(mail),
    password: 'a new password',
  });

test('mail that was asked for while SMTP was down goes out once, with a fresh code', async (t) => {
  const mail = await unreliableMail(t, 'down');
  const { guest, employee, clock, db } = await companyFor(t, mail);
  await guest.post('/auth/forgot', { email: employee.email });
  await until(() => mail.calls > 0);
  clock.advance(HOUR);
  mail.state = 'up';
  await queueEmptied(db);
  assert.equal(mail.inbox.length, 1);
  assert.equal(await resetWith(guest, mail.inbox[0]), 200);
});

test('a slow mail server holds up no request', async (t) => {
  const mail = await unreliableMail(t, 'stalled');
  const { guest, admin, employee, db } = await companyFor(t, mail);
  await guest.post('/auth/forgot', { email: employee.email });
  await until(() => mail.stalled.length > 0);
  await guest.post('/auth/forgot', { email: admin.email });
  await guest.post('/auth/forgot', { email: admin.email });
  await employee.post('/leads', { name: 'Zoe Hart' });
  assert.deepEqual(mail.inbox, []);

  mail.state = 'up';
  mail.stalled.forEach(mail.putThrough);
  await queueEmptied(db);
  assert.deepEqual(
    mail.inbox.flatMap(({ to }) => to),
    [employee.email, admin.email],
  );
});

test('mail is given up after a day', async (t) => {
  const mail = await unreliableMail(t, 'down');
  const { guest, employee, clock, db } = await companyFor(t, mail);
  await guest.post('/auth/forgot', { email: employee.email });
  clock.advance(DAY + 1);
  await queueEmptied(db);
  assert.deepEqual(mail.inbox, []);
});

test('A3: mail outlasts a restart, and its code is in neither the database nor the log', async (t) => {
  const mail = await unreliableMail(t, 'stalled');
  const DATABASE_PATH = path.join(temporaryFolder(), 'punchline.db');
  const first = await spawnServer({ ...mail.environment, DATABASE_PATH });
  t.after(() => first.stop());
  const { admin } = await foundCompany(first);
  await admin.post('/auth/forgot', { email: admin.email });
  await until(() => mail.stalled.length > 0);
  assert.equal(await first.stop(), 0);

  mail.state = 'up';
  const second = await spawnServer({ ...mail.environment, DATABASE_PATH });
  t.after(() => second.stop());
  await until(() => mail.inbox.length > 0);
  const stored = [DATABASE_PATH, `${DATABASE_PATH}-wal`].map((file) =>
    readFileSync(file, 'latin1'),
  );
  assert.equal(await resetWith(createApiClient(second.url), mail.inbox[0]), 200);
  const code = new RegExp(`(?<!\\d)${codeIn(mail.inbox[0])}(?!\\d)`);
  assert.ok(![...stored, first.output(), second.output()].some((text) => code.test(text)));
});

test('a recipient refused for good is dropped, one refused for now is retried, and neither blocks the rest', async (t) => {
  const refusals = { 'eve@example.com': [550], 'sam@example.com': [451] };
  const mail = await startMailCatcher({ refusalFor: (address) => refusals[address]?.shift() });
  t.after(mail.stop);
  const { guest, db } = await companyFor(t, { environment: { SMTP_URL: mail.url } });
  for (const name of ['eve', 'sam', 'ada'])
    await guest.post('/auth/forgot', { email: `${name}@example.com` });
  await queueEmptied(db);
  assert.deepEqual(mail.inbox.flatMap(({ to }) => to).sort(), [
    'ada@example.com',
    'sam@example.com',
  ]);
});
