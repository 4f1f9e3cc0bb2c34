import assert from 'node:assert/strict';
import test from 'node:test';
import { TEST_PASSWORD, foundCompany } from '@punchline/dev/testing/company.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { DAY } from '@punchline/rules/time';
import { readableCode } from '../../src/invites/service.js';
import { PUBLIC_URL, mailingCompanyFor, statusOf, statusesOf } from '../accounts/support.js';

const invite = (admin, fields) => admin.post('/invites', { role: 'employee', ...fields });
const join = (guest, code, who = 'new') =>
  guest.send('POST', '/auth/join', {
    code,
    name: 'New Hire',
    email: `${who}@example.com`,
    password: TEST_PASSWORD,
  });
const openIds = async (admin) => (await admin.get('/invites?state=open')).items.map(({ id }) => id);

test('A2: a code has no look-alike characters, and is accepted in any case with spaces or a dash', async (t) => {
  assert.doesNotMatch(readableCode(5000), /[0O1IL2Z5S8BUV]/);
  const { admin, guest, team } = await companyFor(t);
  for (const [index, gap] of [' ', '-', ' – '].entries()) {
    const { code } = await invite(admin, { teamId: team.id });
    assert.match(code, /^[A-Z\d]{8}$/);
    const typed = ` ${code.slice(0, 4).toLowerCase()}${gap}${code.slice(4)} `;
    assert.equal((await join(guest, typed, index)).body.user.teamId, team.id);
  }
});

test('A2: a code admits one person, and a refused join does not spend it', async (t) => {
  const { admin, guest } = await companyFor(t);
  const { id, code } = await invite(admin);
  assert.equal((await join(guest, code, 'ada')).body.error.code, 'email_taken');
  assert.deepEqual(await statusesOf(5, (index) => join(guest, code, index)), { 201: 1, 422: 4 });
  assert.equal((await admin.get(`/invites/${id}`)).state, 'used');
  assert.equal(await statusOf(admin, 'DELETE', `/invites/${id}`), 409);
});

test('A2: a code can be revoked, by its own organisation only, and is good for 7 days', async (t) => {
  const { admin, guest, clock, url } = await companyFor(t);
  const rival = (await foundCompany({ url }, { domain: 'rival.example' })).admin;
  const [revoked, prompt, late] = [await invite(admin), await invite(admin), await invite(admin)];
  assert.equal(await statusOf(rival, 'DELETE', `/invites/${revoked.id}`), 404);
  await admin.delete(`/invites/${revoked.id}`);
  assert.deepEqual([await openIds(admin), await openIds(rival)], [[late.id, prompt.id], []]);
  assert.equal((await join(guest, revoked.code)).status, 422);

  clock.advance(7 * DAY - 1);
  assert.equal((await join(guest, prompt.code)).status, 201);
  clock.advance(1);
  assert.equal((await join(guest, late.code, 'late')).status, 422);
  assert.deepEqual(await openIds(admin), []);
});

test('an Admin who loses the role loses the invites that they made', async (t) => {
  const { admin, hire } = await companyFor(t);
  const second = await hire('Bea Boss', { role: 'admin' });
  await invite(second, { role: 'admin' });
  const kept = await invite(admin);
  await admin.patch(`/users/${second.id}`, { role: 'employee' });
  assert.deepEqual(await openIds(admin), [kept.id]);
});

test('a repeated create gives the stored invite or team', async (t) => {
  const { admin } = await companyFor(t);
  const fields = { role: 'employee', name: 'Fitting', clientId: 'tap-1' };
  for (const route of ['/invites', '/teams']) {
    const first = await admin.post(route, fields);
    const { status, body } = await admin.send('POST', route, fields);
    assert.deepEqual([status, body], [200, first]);
  }
});

test('A3: only a verified Admin mails an invite, whose link carries the server and the code', async (t) => {
  const { admin, verificationCode, delivered } = await mailingCompanyFor(t);
  const { id, code, link } = await invite(admin);
  const email = "o'neil+work@example.com";
  const send = () => admin.send('POST', `/invites/${id}/mail`, { email });
  assert.equal((await send()).body.error.code, 'unverified');

  await admin.post('/me/verify', { code: await verificationCode(admin) });
  await admin.patch('/organisation', { name: 'Blinds {{code}}\r\nBcc: other@example.com' });
  assert.equal((await send()).body.mailedTo, email);
  const [mail] = await delivered();
  assert.deepEqual(mail.to, [email]);
  assert.equal(link, `${PUBLIC_URL}/join#${code.slice(0, 4)}-${code.slice(4)}`);
  assert.ok(mail.text.includes(`\n${link}\n`));
  assert.match(mail.subject, /^Join Blinds {{code}}/);
  assert.deepEqual(await statusesOf(6, send), { 200: 4, 429: 2 });
});
