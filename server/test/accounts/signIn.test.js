import assert from 'node:assert/strict';
import test from 'node:test';
import { TEST_PASSWORD } from '@punchline/dev/testing/company.js';
import { companyFor, serverFor } from '@punchline/dev/testing/serverTest.js';
import { DAY } from '@punchline/rules/time';
import { statusOf, statusesOf } from './support.js';

const organisation = { name: 'Lane Blinds', timeZone: 'Asia/Kolkata', workStart: '09:00' };
const founder = { name: 'Ada', email: 'ada@example.com', password: TEST_PASSWORD, organisation };

test('A1: an email is trimmed and compared without case', async (t) => {
  const { guest } = await serverFor(t);
  const { user } = await guest.post('/auth/signup', { ...founder, email: ' Ada@Example.COM ' });
  const again = await guest.post('/auth/login', { ...founder, email: 'ADA@example.com\n' });
  assert.equal(again.user.id, user.id);
  const twin = await guest.send('POST', '/auth/signup', founder);
  assert.deepEqual([twin.status, twin.body.error.code], [422, 'email_taken']);
});

test('A1: a password has 8 to 128 characters, however its accents were typed', async (t) => {
  const { guest } = await serverFor(t);
  const signUp = (password) =>
    statusOf(guest, 'POST', '/auth/signup', {
      ...founder,
      email: `a${password.length}@example.com`,
      password,
    });
  const statuses = await Promise.all([7, 8, 128, 129].map((length) => signUp('ñ'.repeat(length))));
  assert.deepEqual(statuses, [422, 201, 201, 422]);
  const decomposed = { email: 'a8@example.com', password: 'n\u0303'.repeat(8) };
  assert.equal(await statusOf(guest, 'POST', '/auth/login', decomposed), 200);
});

test('A1: the database holds an argon2id hash, and no password or token', async (t) => {
  const { guest, db } = await serverFor(t);
  const { token } = await guest.post('/auth/signup', founder);
  const stored = db.serialize();
  assert.ok(stored.includes('$argon2id$'));
  assert.ok(!stored.includes(TEST_PASSWORD) && !stored.includes(token));
});

test('A1: a token lapses after 60 days unused', async (t) => {
  const { admin, employee, clock } = await companyFor(t);
  clock.advance(59 * DAY);
  await admin.get('/me');
  clock.advance(DAY);
  assert.equal(await statusOf(employee, 'GET', '/me'), 401);
  assert.equal(await statusOf(admin, 'GET', '/me'), 200);
});

test('a database that cannot be written still lets a token read', async (t) => {
  const { admin, clock, db } = await companyFor(t);
  clock.advance(2 * DAY);
  db.pragma('query_only = ON');
  assert.equal(await statusOf(admin, 'GET', '/me'), 200);
});

test('A7: a new organisation starts with 10 minutes of grace and 20 days, and all of it can change', async (t) => {
  const { admin } = await companyFor(t, { organisation: { country: 'IN', currency: 'INR' } });
  const settingsOf = ({ timeZone, country, currency, lateGraceMin, annualLeaveDays }) => ({
    timeZone,
    country,
    currency,
    lateGraceMin,
    annualLeaveDays,
  });
  assert.deepEqual(Object.values(settingsOf(admin.organisation)), ['UTC', 'IN', 'INR', 10, 20]);
  const changes = {
    timeZone: 'Europe/Madrid',
    country: 'ES',
    currency: 'EUR',
    lateGraceMin: 5,
    annualLeaveDays: 22,
  };
  assert.deepEqual(settingsOf(await admin.patch('/organisation', changes)), changes);
});

test('by default only one of several simultaneous sign-ups gets the server', async (t) => {
  const { guest } = await serverFor(t, { environment: { SIGNUP: 'first' } });
  const signUp = (index) =>
    guest.send('POST', '/auth/signup', { ...founder, email: `a${index}@example.com` });
  assert.deepEqual(await statusesOf(4, signUp), { 201: 1, 403: 3 });
  assert.equal((await guest.get('/auth/options')).signUpOpen, false);
});

test('a repeated sign-up or join signs in to the account that it made, given its password', async (t) => {
  const { guest, admin } = await companyFor(t);
  const { code } = await admin.post('/invites', { role: 'employee' });
  for (const way of ['signup', 'join']) {
    const body = { ...founder, code, email: `${way}@example.com`, clientId: 'tap-1' };
    const first = await guest.post(`/auth/${way}`, body);
    const second = await guest.send('POST', `/auth/${way}`, body);
    assert.deepEqual([second.status, second.body.user.id], [200, first.user.id]);
    assert.equal(
      await statusOf(guest, 'POST', `/auth/${way}`, { ...body, password: 'not the same' }),
      401,
    );
  }
});
