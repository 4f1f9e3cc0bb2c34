// The part of the API that other programs rely on, called with no more than its required fields.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createApiClient } from '@punchline/dev/testing/client.js';
import { startPostbox } from '@punchline/dev/testing/routes/scene.js';
import { companyFor, serverFor } from '@punchline/dev/testing/serverTest.js';
import { readSettings } from '../../src/settings.js';
import { assertCollection, assertHolds, assertRecord, assertRefused } from './support/contract.js';

const ADA = { name: 'Ada', email: 'ada@example.com', password: 'a long phrase' };
const ACME = { name: 'Acme', timeZone: 'Asia/Kolkata', workStart: '09:30' };
const SIGN_UP = { ...ADA, organisation: ACME };

test('every setting has a default', () => {
  assertHolds(readSettings({}), {
    host: '127.0.0.1',
    port: 4000,
    allowedOrigins: [],
    signup: 'first',
    rateLimitPerMinute: 600,
    databasePath: 'data/punchline.db',
    backupDir: 'data/backups',
  });
});

test('signing up, signing in, teams, invites, joining and users', async (t) => {
  const { url, guest } = await serverFor(t, { environment: { SIGNUP: 'first' } });
  const { token, user } = assertRecord('Session', await guest.post('/auth/signup', SIGN_UP));
  assertRecord('User', user, { name: 'Ada', email: ADA.email, role: 'admin', active: true });
  await assertRefused(
    guest.send('POST', '/auth/signup', { ...SIGN_UP, email: 'b@example.com' }),
    403,
  );
  const again = await guest.post('/auth/login', { email: ADA.email, password: ADA.password });
  assertRecord('Session', again, { user });

  const admin = createApiClient(url, token);
  assertRecord('Organisation', await admin.get('/organisation'), {
    ...ACME,
    lateGraceMin: 10,
    annualLeaveDays: 20,
  });
  const settings = {
    name: 'Acme Ltd',
    timeZone: 'Europe/Madrid',
    workStart: '08:00',
    lateGraceMin: 5,
    annualLeaveDays: 22.5,
    currency: 'EUR',
    country: 'ES',
  };
  assertRecord('Organisation', await admin.patch('/organisation', settings), settings);

  const team = await assertCollection(admin, '/teams', 'Team', {
    name: 'Sales',
    supervisorId: user.id,
  });
  const place = { role: 'supervisor', teamId: team.id };
  const invite = await assertCollection(admin, '/invites', 'Invite', place);
  assert.equal(invite.code.length, 8);
  await assertRefused(
    guest.send('POST', '/auth/join', { ...ADA, code: invite.code }),
    422,
    'email',
  );
  const sam = { ...ADA, email: 'sam@example.com' };
  await assertRefused(guest.send('POST', '/auth/join', { ...sam, code: 'AAAAAAAA' }), 422, 'code');
  const joined = assertRecord(
    'Session',
    await guest.post('/auth/join', { ...sam, code: invite.code }),
  );
  const { id } = assertRecord('User', joined.user, place);
  assertRecord('Invite', await admin.get(`/invites/${invite.id}`), { usedBy: id });

  const renamed = { name: 'Field', supervisorId: id };
  assertRecord('Team', await admin.patch(`/teams/${team.id}`, renamed), renamed);
  const changes = { name: 'Sam', role: 'employee', teamId: null, active: false };
  assertRecord('User', await admin.patch(`/users/${id}`, changes), changes);
  assertRecord('User', await admin.get(`/users/${id}`), changes);
  assertRecord('User', (await admin.get('/users')).items[1], changes);
});

test('a forgotten password is reset with the six digits from the mail', async (t) => {
  const postbox = await startPostbox();
  t.after(postbox.stop);
  const { guest } = await serverFor(t, postbox);
  const optional = { lateGraceMin: 0, annualLeaveDays: 12, currency: 'INR', country: 'IN' };
  const { organisation } = await guest.post('/auth/signup', {
    ...ADA,
    organisation: { ...ACME, ...optional },
  });
  assertHolds(organisation, optional);

  const { email } = ADA;
  const code = await postbox.codeAfter(() => guest.post('/auth/forgot', { email }), email);
  await guest.post('/auth/reset', { email, code, password: 'another phrase' });
  assertRecord('Session', await guest.post('/auth/login', { email, password: 'another phrase' }));
});

test('a refusal has its status, a code and a message', async (t) => {
  const { guest, employee, db } = await companyFor(t, {
    environment: { RATE_LIMIT_PER_MINUTE: '4' },
  });
  await assertRefused(guest.send('GET', '/leads'), 401);
  await assertRefused(employee.send('GET', '/reports/leads'), 403);
  await assertRefused(employee.send('POST', '/leads', Buffer.from('{')), 400);
  await assertRefused(employee.send('GET', `/leads/${randomUUID()}`), 404);
  await assertRefused(employee.send('POST', '/leads', { name: 'x'.repeat(2 ** 20) }), 413);
  await assertRefused(employee.send('POST', '/leads', {}), 422, 'name');
  await assertRefused(employee.send('GET', '/leads'), 429);
  await assertRefused(guest.send('POST', '/auth/forgot', { email: ADA.email }), 503);

  assert.equal((await guest.send('GET', '/health')).status, 200);
  db.close();
  await assertRefused(guest.send('GET', '/health'), 503);
});

test('a list gives 50 records, or up to 200, and a cursor to the rest', async (t) => {
  const { admin } = await companyFor(t);
  for (let count = 0; count < 51; count += 1) await admin.post('/leads', { name: `Lead ${count}` });
  const first = await admin.get('/leads');
  const rest = await admin.get(`/leads?cursor=${first.nextCursor}`);
  assert.deepEqual([first.items.length, rest.nextCursor], [50, null]);
  assert.deepEqual((await admin.get('/leads?limit=200')).items, [...first.items, ...rest.items]);
  await assertRefused(admin.send('GET', '/leads?limit=201'), 422, 'limit');
});

test('/live sends each event with its record’s id and a notification', async (t) => {
  const { admin, supervisor, employee } = await companyFor(t);
  const [employees, supervisors] = [await employee.listen(), await supervisor.listen()];
  assert.equal(employees.socket.protocol, 'bearer');
  async function assertSent(socket, event, refId, kind) {
    const frame = (await socket.frames()).find((sent) => sent.event === event);
    assert.deepEqual(Object.keys(frame), ['event', 'refId', 'notification']);
    assert.equal(frame.refId, refId);
    assertRecord('Notification', frame.notification, { kind, refId, read: false });
  }

  const lead = await admin.post('/leads', { name: 'Pat', ownerId: employee.id });
  await assertSent(employees, 'lead.updated', lead.id, 'lead');
  await employee.post('/clock-events', { type: 'in', clientId: randomUUID(), source: 'online' });
  await assertSent(supervisors, 'attendance.changed', employee.id, 'attendance');
  const leave = await employee.post('/leave-requests', {
    type: 'sick',
    start: '2027-03-02',
    end: '2027-03-02',
  });
  await assertSent(supervisors, 'leave.requested', leave.id, 'leave');
  await supervisor.post(`/leave-requests/${leave.id}/approve`);
  await assertSent(employees, 'leave.reviewed', leave.id, 'leave');
  const news = await assertCollection(admin, '/announcements', 'Announcement', {
    title: 'Hello',
    body: 'Welcome',
    teamId: null,
  });
  await assertSent(employees, 'announcement.created', news.id, 'announcement');

  const { id } = assertRecord('Notification', (await employee.get('/notifications')).items[0]);
  assertRecord('Notification', await employee.patch(`/notifications/${id}`, { read: true }), {
    read: true,
  });
  await admin.delete(`/announcements/${news.id}`);
  await assertRefused(admin.send('GET', `/announcements/${news.id}`), 404);
});
