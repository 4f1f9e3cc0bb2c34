import assert from 'node:assert/strict';
import { once } from 'node:events';
import path from 'node:path';
import test from 'node:test';
import { TEST_PASSWORD as password, foundCompany } from '@punchline/dev/testing/company.js';
import {
  runServerCommand,
  spawnServer,
  temporaryFolder,
} from '@punchline/dev/testing/serverProcess.js';
import { companyFor, serverFor } from '@punchline/dev/testing/serverTest.js';
import { signInAgain, statusOf } from './support.js';

test('a person changes their own name and language, and nothing else', async (t) => {
  const { employee } = await companyFor(t);
  const { user } = await employee.patch('/me', {
    name: ' Eve Ito ',
    language: 'hi',
    role: 'admin',
  });
  assert.deepEqual([user.name, user.language, user.role], ['Eve Ito', 'hi', 'employee']);
});

for (const [route, body] of [
  ['/auth/logout-others'],
  ['/me/password', { password, newPassword: 'a new password' }],
]) {
  test(`POST ${route} signs out the other devices and keeps this one`, async (t) => {
    const { employee, ...server } = await companyFor(t);
    const tablet = await signInAgain(server, employee);
    const phoneLine = await employee.listen();
    const closed = once((await tablet.listen()).socket, 'close');
    await employee.post(route, body);
    await closed;
    assert.equal(await statusOf(tablet, 'GET', '/me'), 401);
    assert.equal(await statusOf(employee, 'GET', '/me'), 200);
    assert.deepEqual(await phoneLine.frames(), []);
  });
}

test('changing the password needs the current one', async (t) => {
  const { employee, guest } = await companyFor(t);
  const newPassword = 'a new password';
  const signIn = () =>
    statusOf(guest, 'POST', '/auth/login', { email: employee.email, password: newPassword });
  const { status, body } = await employee.send('POST', '/me/password', {
    password: 'wrong',
    newPassword,
  });
  assert.deepEqual(
    [status, Object.keys(body.error.fields), await signIn()],
    [422, ['password'], 401],
  );
  await employee.post('/me/password', { password, newPassword });
  assert.equal(await signIn(), 200);
});

test('deleting an account removes the sign-in and email, keeps the records, and tells Admins in their language', async (t) => {
  const { admin, employee, guest, hire } = await companyFor(t);
  const lead = await employee.post('/leads', { name: 'Zoe Hart' });
  await admin.patch('/me', { language: 'es' });
  const line = await admin.listen();
  await employee.post('/me/delete', { password });

  assert.equal(await statusOf(employee, 'GET', '/me'), 401);
  assert.equal(
    await statusOf(guest, 'POST', '/auth/login', { email: employee.email, password }),
    401,
  );
  const { name, email, authId, active } = await admin.get(`/users/${employee.id}`);
  assert.deepEqual([name, email, authId, active], ['Eve Evans', null, null, false]);
  assert.equal((await admin.get(`/leads/${lead.id}`)).ownerId, employee.id);
  assert.match((await line.frames()).at(-1).notification.text, /^Eve Evans eliminó su cuenta/);

  assert.equal(await statusOf(admin, 'PATCH', `/users/${employee.id}`, { active: true }), 422);
  assert.equal((await hire('Eve Evans')).email, employee.email);
});

test('A5: the last Admin can delete their account only when no one else is active', async (t) => {
  const { admin, hire } = await foundCompany(await serverFor(t));
  const employee = await hire('Eve Evans');
  assert.equal(
    (await admin.send('POST', '/me/delete', { password })).body.error.code,
    'last_admin',
  );
  await admin.patch(`/users/${employee.id}`, { active: false });
  assert.equal(await statusOf(admin, 'POST', '/me/delete', { password }), 204);
});

test('the reset-password command works beside a running server', async (t) => {
  const environment = { DATABASE_PATH: path.join(temporaryFolder(), 'punchline.db') };
  const run = (...args) => runServerCommand('resetPassword', args, environment);
  assert.match((await run('ada@example.com')).output, /There is no database/);
  const server = await spawnServer(environment);
  t.after(() => server.stop());
  const { admin } = await foundCompany(server);

  assert.deepEqual(await run('bo@example.com'), {
    code: 1,
    output: 'No account has the email bo@example.com.\n',
  });
  const [, printed] = (await run('ADA@example.com')).output.match(/example\.com: (\S+)/);
  assert.equal(await statusOf(admin, 'GET', '/me'), 401);
  assert.equal(
    await statusOf(admin, 'POST', '/auth/login', { email: admin.email, password: printed }),
    200,
  );
});
