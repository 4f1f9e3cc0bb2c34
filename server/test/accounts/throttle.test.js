import assert from 'node:assert/strict';
import test from 'node:test';
import { hash } from '@node-rs/argon2';
import { TEST_PASSWORD } from '@punchline/dev/testing/company.js';
import { companyFor, serverFor } from '@punchline/dev/testing/serverTest.js';
import { HOUR, MINUTE } from '@punchline/rules/time';
import { insertAccount } from '../../src/accounts/queries.js';
import { addUser } from '../../src/users/service.js';
import { mailingCompanyFor, statusesOf } from './support.js';

const signIn = (guest, email, password = TEST_PASSWORD, headers = {}) =>
  guest.send('POST', '/auth/login', { email, password }, headers);

const guessInvite = (guest, email, headers) =>
  guest.send(
    'POST',
    '/auth/join',
    { code: 'AAAA-AAAA', name: 'Guess', email, password: TEST_PASSWORD },
    headers,
  );

test('A4: parallel wrong passwords stop at ten, alike for a known and an unknown email', async (t) => {
  const { guest, admin, employee, clock } = await companyFor(t);
  for (const email of [employee.email, 'nobody@example.com'])
    assert.deepEqual(await statusesOf(30, () => signIn(guest, email, 'wrong')), {
      401: 10,
      429: 20,
    });

  const held = await signIn(guest, employee.email);
  assert.deepEqual(
    [held.status, held.body.error.message],
    [429, 'Too many tries. Try again in 15 min.'],
  );
  assert.equal((await signIn(guest, admin.email)).status, 200);
  clock.advance(15 * MINUTE);
  assert.equal((await signIn(guest, employee.email)).status, 200);
});

test('A4: a reset lets in someone whose account a guesser has throttled', async (t) => {
  const { guest, employee, resetCode } = await mailingCompanyFor(t);
  const { email } = employee;
  await statusesOf(10, () => signIn(guest, email, 'wrong'));
  await guest.post('/auth/reset', {
    email,
    code: await resetCode(employee),
    password: 'a new password',
  });
  assert.equal((await signIn(guest, email, 'a new password')).status, 200);
});

test('A4: wrong invite codes, mailed codes and current passwords are throttled per account', async (t) => {
  const { guest, employee, admin } = await companyFor(t);
  const reset = (email) => () =>
    guest.send('POST', '/auth/reset', { email, code: '123456', password: TEST_PASSWORD });
  const guesses = [
    () => guessInvite(guest, 'new@example.com'),
    reset(employee.email),
    reset('nobody@example.com'),
    () => admin.send('POST', '/me/verify', { code: '123456' }),
  ];
  for (const guess of guesses) assert.deepEqual(await statusesOf(20, guess), { 422: 15, 429: 5 });
  const deleting = () => employee.send('POST', '/me/delete', { password: 'wrong' });
  assert.deepEqual(await statusesOf(12, deleting), { 422: 10, 429: 2 });
});

test('A4: an address stops at 100 failures, whatever emails it tries, and others carry on', async (t) => {
  const { guest, admin } = await companyFor(t, { environment: { TRUST_PROXY: '1' } });
  const from = (address) => ({ 'X-Forwarded-For': address });
  const guess = (index) => guessInvite(guest, `a${index}@example.com`, from(`2001:db8::${index}`));
  assert.deepEqual(await statusesOf(110, guess), { 422: 100, 429: 10 });
  assert.equal((await signIn(guest, admin.email, TEST_PASSWORD, from('2001:db8::1'))).status, 429);
  assert.equal((await signIn(guest, admin.email, TEST_PASSWORD, from('192.0.2.1'))).status, 200);
});

test('A4: 500 colleagues behind one address are never throttled, nor by slips that they put right', async (t) => {
  const { guest, admin, context, db } = await companyFor(t);
  const passwordHash = await hash(TEST_PASSWORD, { memoryCost: 1024, timeCost: 1 });
  const emails = Array.from({ length: 500 }, (_, index) => `staff${index}@example.com`);
  for (const email of emails) {
    insertAccount(db, { id: email, email, passwordHash });
    addUser(context, { ...admin.user, role: 'employee', authId: email });
  }
  assert.deepEqual(await statusesOf(500, (index) => signIn(guest, emails[index])), { 200: 500 });
  for (const email of emails.slice(0, 120)) {
    assert.equal((await signIn(guest, email, 'a slip')).status, 401);
    assert.equal((await signIn(guest, email)).status, 200);
  }
});

test('one address may sign up 60 organisations an hour', async (t) => {
  const { guest, clock } = await serverFor(t);
  const signUp = (index) =>
    guest.send('POST', '/auth/signup', {
      name: 'Owner',
      email: `owner${index}@example.com`,
      password: TEST_PASSWORD,
      organisation: { name: 'Shop', timeZone: 'UTC', workStart: '09:00' },
    });
  assert.deepEqual(await statusesOf(62, signUp), { 201: 60, 429: 2 });
  clock.advance(HOUR);
  assert.equal((await signUp(62)).status, 201);
});

test('an email gets 5 reset codes an hour and 12 a day, whether it is known or not', async (t) => {
  const { guest, employee, clock } = await mailingCompanyFor(t);
  for (const allowed of [5, 5, 2]) {
    for (const email of [employee.email, 'nobody@example.com']) {
      const statuses = await statusesOf(6, () => guest.send('POST', '/auth/forgot', { email }));
      assert.deepEqual(statuses, { 200: allowed, 429: 6 - allowed });
    }
    clock.advance(HOUR);
  }
  const askForAnyone = (index) =>
    guest.send('POST', '/auth/forgot', { email: `a${index}@example.com` });
  assert.deepEqual(await statusesOf(101, askForAnyone), { 200: 100, 429: 1 });
});
