import assert from 'node:assert/strict';
import { once } from 'node:events';
import test from 'node:test';
import { TEST_PASSWORD } from '@punchline/dev/testing/company.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { DAY, MINUTE } from '@punchline/rules/time';
import { clearExpiredAccountData } from '../../src/accounts/cleanUp.js';
import { anotherCode, mailingCompanyFor, statusOf, statusesOf } from './support.js';

const password = 'a new password';
const reset = (guest, { email }, code) =>
  guest.send('POST', '/auth/reset', { email, code, password });

test('A3: a reset takes a mailed code once, changes the password and signs out every device', async (t) => {
  const { guest, employee, resetCode } = await mailingCompanyFor(t);
  const closed = once((await employee.listen()).socket, 'close');
  const code = await resetCode(employee);
  const typed = ` ${code.slice(0, 3)} ${code.slice(3)}`;
  assert.deepEqual(await statusesOf(3, () => reset(guest, employee, typed)), { 200: 1, 422: 2 });

  await closed;
  assert.equal(await statusOf(employee, 'GET', '/me'), 401);
  const signIn = (tried) =>
    statusOf(guest, 'POST', '/auth/login', { email: employee.email, password: tried });
  assert.deepEqual([await signIn(TEST_PASSWORD), await signIn(password)], [401, 200]);
});

test('A3: a code is good for five tries, even when they come at once', async (t) => {
  const { guest, employee, resetCode } = await mailingCompanyFor(t);
  for (const [wrongTries, status] of [
    [5, 422],
    [4, 200],
  ]) {
    const code = await resetCode(employee);
    await statusesOf(wrongTries, () => reset(guest, employee, anotherCode(code)));
    assert.equal((await reset(guest, employee, code)).status, status);
  }
});

test('A3: a code is good for 15 minutes', async (t) => {
  const { guest, employee, resetCode, clock } = await mailingCompanyFor(t);
  for (const [wait, status] of [
    [15 * MINUTE, 422],
    [15 * MINUTE - 1, 200],
  ]) {
    const code = await resetCode(employee);
    clock.advance(wait);
    assert.equal((await reset(guest, employee, code)).status, status);
  }
});

test('A3: known, unknown and deactivated emails get one answer, and only the first gets mail', async (t) => {
  const { guest, admin, employee, outsider, delivered } = await mailingCompanyFor(t);
  await admin.patch(`/users/${outsider.id}`, { active: false });
  for (const email of [employee.email, outsider.email, 'nobody@example.com']) {
    const answer = await guest.post('/auth/forgot', { email }, { 'Accept-Language': 'es' });
    assert.deepEqual(answer, { validForMinutes: 15 });
  }
  assert.deepEqual(
    (await delivered()).map(({ to, subject }) => [to, subject]),
    [[[employee.email], 'Restablece tu contraseña de Punchline']],
  );
});

test('A3: a verification code verifies its own email and does nothing else', async (t) => {
  const { guest, employee, outsider, verificationCode } = await mailingCompanyFor(t);
  const code = await verificationCode(employee);
  assert.equal((await reset(guest, employee, code)).status, 422);
  assert.equal(await statusOf(outsider, 'POST', '/me/verify', { code }), 422);
  assert.equal(employee.user.emailVerified, false);
  assert.equal((await employee.post('/me/verify', { code })).user.emailVerified, true);
});

test('a changed email is unverified, and codes sent to the old one stop working', async (t) => {
  const { employee, admin, verificationCode } = await mailingCompanyFor(t);
  await employee.post('/me/verify', { code: await verificationCode(employee) });
  const code = await verificationCode(employee);
  const change = (email) => employee.send('POST', '/me/email', { email, password: TEST_PASSWORD });

  assert.equal((await change(admin.email)).body.error.code, 'email_in_use');
  const { user } = (await change('Evie@example.com')).body;
  assert.deepEqual([user.email, user.emailVerified], ['evie@example.com', false]);
  assert.equal(await statusOf(employee, 'POST', '/me/verify', { code }), 422);
});

test('without a mail server, asking for a code says that mail is not set up', async (t) => {
  const { guest, employee } = await companyFor(t);
  const { status, body } = await guest.send('POST', '/auth/forgot', { email: employee.email });
  assert.deepEqual([status, body.error.code], [503, 'no_mail']);
  assert.equal(await statusOf(employee, 'POST', '/me/verification-code'), 503);
});

test('clearing removes old codes, tokens and invites, and keeps live ones', async (t) => {
  const { context, db, clock, admin, employee, resetCode } = await mailingCompanyFor(t);
  await resetCode(employee);
  clock.advance(59 * DAY);
  await admin.post('/invites', { role: 'employee' });
  clock.advance(DAY);
  await resetCode(admin);
  clearExpiredAccountData(context);
  for (const table of ['accountCodes', 'sessions', 'invites'])
    assert.equal(db.prepare(`SELECT count(*) FROM ${table}`).pluck().get(), 1, table);
});
