import assert from 'node:assert/strict';
import { once } from 'node:events';
import test from 'node:test';
import { foundCompany, staffCompany } from '@punchline/dev/testing/company.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { signInAgain, statusOf } from '../accounts/support.js';

const names = async (viewer, query = '') =>
  (await viewer.get(`/users${query}`)).items.map(({ name }) => name);
const change = (admin, person, changes) => admin.send('PATCH', `/users/${person.id}`, changes);

test('A5: the last active Admin cannot be demoted or deactivated, even by two at once', async (t) => {
  const { admin, hire, db } = await companyFor(t);
  for (const changes of [{ role: 'supervisor' }, { active: false }]) {
    const { status, body } = await change(admin, admin, changes);
    assert.deepEqual([status, body.error.code], [422, 'last_admin']);
  }
  const second = await hire('Bea Boss', { role: 'admin' });
  await Promise.all([
    change(admin, second, { role: 'employee' }),
    change(second, admin, { active: false }),
  ]);
  assert.equal(
    db.prepare("SELECT count(*) FROM users WHERE role = 'admin' AND active").pluck().get(),
    1,
  );
});

test('A5: a change of role or team holds from the next request and on open sockets', async (t) => {
  const { admin, supervisor, employee } = await companyFor(t);
  const line = await supervisor.listen();
  async function view() {
    const { id } = await employee.post('/leads', { name: 'Zoe Hart' });
    const heard = (await line.frames()).some(({ refId }) => refId === id);
    return { heard, status: await statusOf(supervisor, 'GET', `/leads/${id}`) };
  }
  const [sees, blind] = [
    { heard: true, status: 200 },
    { heard: false, status: 404 },
  ];
  const steps = [
    [supervisor, { role: 'employee' }, blind],
    [supervisor, { role: 'supervisor' }, sees],
    [employee, { teamId: null }, blind],
  ];
  for (const [person, changes, expected] of steps) {
    const { scopeKey } = await supervisor.get('/me');
    await change(admin, person, changes);
    assert.deepEqual(
      (await line.frames()).map(({ event }) => event),
      ['people.changed'],
    );
    assert.notEqual((await supervisor.get('/me')).scopeKey, scopeKey);
    assert.deepEqual(await view(), expected);
  }
});

test('A5: deactivating signs a person out at once, and reactivating revives no old token', async (t) => {
  const { admin, employee, ...server } = await companyFor(t);
  await employee.post('/leads', { name: 'Zoe Hart' });
  const closed = once((await employee.listen()).socket, 'close');
  assert.equal((await change(admin, employee, { active: false })).body.leadCount, 1);
  await closed;
  await assert.rejects(signInAgain(server, employee), /401.*deactivated/);

  await change(admin, employee, { active: true });
  assert.equal(await statusOf(employee, 'GET', '/me'), 401);
  assert.equal((await (await signInAgain(server, employee)).get('/me')).user.teamName, 'Sales');
});

test('A5: a deactivated person stays in the reports of the days they were employed', async (t) => {
  const { admin, employee, clock } = await companyFor(t);
  await employee.post('/clock-events', { type: 'in', clientId: 'in', source: 'online' });
  clock.set('2027-03-03T08:00:00Z');
  await change(admin, employee, { active: false });
  clock.set('2027-03-05T08:00:00Z');
  async function march() {
    const { rows } = await admin.get('/reports/attendance?month=2027-03');
    const { present, absent } = rows.find(({ userId }) => userId === employee.id);
    return { present, absent };
  }
  assert.deepEqual(await march(), { present: 1, absent: 1 });
  await change(admin, employee, { active: true });
  clock.set('2027-03-05T18:00:00Z');
  assert.deepEqual(await march(), { present: 1, absent: 2 });
  await change(admin, employee, { expectedToClockIn: false });
  assert.deepEqual(await march(), { present: 1, absent: 0 });
});

test('A6: a Supervisor sees themselves and every team that they supervise', async (t) => {
  const { admin, supervisor, employee, outsider } = await companyFor(t);
  assert.deepEqual(await names(employee), ['Eve Evans']);
  assert.equal(await statusOf(supervisor, 'GET', `/users/${outsider.id}`), 404);
  assert.equal((await change(supervisor, employee, { role: 'admin' })).status, 403);

  const fitting = await admin.post('/teams', { name: 'Fitting', supervisorId: supervisor.id });
  await change(admin, outsider, { teamId: fitting.id });
  assert.deepEqual(await names(supervisor), ['Eve Evans', 'Otto Olsen', 'Sam Super']);
  await admin.patch(`/teams/${fitting.id}`, { supervisorId: null });
  assert.deepEqual(await names(supervisor), ['Eve Evans', 'Sam Super']);
});

test("A6: another organisation's id is a 404 in a path, and a 422 in a body that then saves nothing", async (t) => {
  const { admin, employee, team, url } = await companyFor(t);
  const rival = await staffCompany({ url }, { domain: 'rival.example' });
  const calls = [
    [404, 'PATCH', `/users/${rival.employee.id}`, { active: false }],
    [404, 'PATCH', `/teams/${rival.team.id}`, { name: 'Ours' }],
    [404, 'DELETE', `/teams/${rival.team.id}`],
    [422, 'PATCH', `/users/${employee.id}`, { name: 'Changed', teamId: rival.team.id }],
    [422, 'PATCH', `/users/${employee.id}`, { name: 'Changed', scheduleId: 'unknown' }],
    [422, 'PATCH', `/teams/${team.id}`, { name: 'Changed', supervisorId: rival.supervisor.id }],
    [422, 'POST', '/teams', { name: 'Changed', supervisorId: employee.id }],
    [422, 'POST', '/invites', { role: 'employee', teamId: rival.team.id }],
  ];
  for (const [status, ...call] of calls)
    assert.equal(await statusOf(admin, ...call), status, JSON.stringify(call));
  assert.doesNotMatch(
    JSON.stringify([await admin.get('/users'), await admin.get('/teams')]),
    /Changed/,
  );
});

test('A7: a staff number belongs to one person, and finds them', async (t) => {
  const { admin, employee, outsider } = await companyFor(t);
  await change(admin, employee, { staffNumber: ' HB-007 ', name: 'Éva Núñez' });
  assert.deepEqual((await change(admin, outsider, { staffNumber: 'hb-007' })).body.error.fields, {
    staffNumber: 'Éva Núñez has this staff number.',
  });
  assert.deepEqual(await names(admin, '?q=007%20nunez'), ['Éva Núñez']);
  assert.deepEqual(await names(admin), ['Ada Admin', 'Éva Núñez', 'Otto Olsen', 'Sam Super']);
  assert.equal((await change(admin, employee, { staffNumber: '' })).body.staffNumber, null);
});

test('each change of role, team, active state and Supervisor is audited once', async (t) => {
  const { admin, employee, team } = await companyFor(t);
  const changes = { role: 'supervisor', teamId: null, active: false };
  await change(admin, employee, changes);
  await change(admin, employee, changes);
  await admin.patch(`/teams/${team.id}`, { supervisorId: admin.id });
  const { items } = await admin.get('/audit-log');
  assert.deepEqual(items.map(({ text }) => text).reverse(), [
    'Supervisor of Sales: — → Sam Super',
    'Role of Eve Evans: Employee → Supervisor',
    'Team of Eve Evans: Sales → —',
    'Account of Eve Evans: active → deactivated',
    'Supervisor of Sales: Sam Super → Ada Admin',
  ]);
});

test('a team whose Supervisor has left goes to the next one invited into it', async (t) => {
  const { admin, supervisor, team, hire } = await companyFor(t);
  const supervisorId = async () => (await admin.get(`/teams/${team.id}`)).supervisorId;
  await hire('Deputy One', { role: 'supervisor', teamId: team.id });
  assert.equal(await supervisorId(), supervisor.id);
  await change(admin, supervisor, { active: false });
  assert.equal(await supervisorId(), null);
  const next = await hire('Next One', { role: 'supervisor', teamId: team.id });
  assert.equal(await supervisorId(), next.id);
});

test('A6: a Supervisor promoted in, or moved into, a team that has none takes it on', async (t) => {
  const { admin, supervisor, employee, outsider, team } = await companyFor(t);
  const supervisorOf = async ({ id }) => (await admin.get(`/teams/${id}`)).supervisorId;
  const shop = await admin.post('/teams', { name: 'Shop' });
  const yard = await admin.post('/teams', { name: 'Yard' });

  await change(admin, outsider, { teamId: shop.id });
  assert.equal(await supervisorOf(shop), null);
  await change(admin, outsider, { role: 'supervisor' });
  assert.equal(await supervisorOf(shop), outsider.id);

  await change(admin, employee, { role: 'supervisor' });
  assert.equal(await supervisorOf(team), supervisor.id);
  await change(admin, employee, { teamId: yard.id });
  assert.equal(await supervisorOf(yard), employee.id);

  await admin.patch(`/teams/${yard.id}`, { supervisorId: null });
  await change(admin, employee, { staffNumber: '7' });
  assert.equal(await supervisorOf(yard), null);
});

test('only a team with no active member can be deleted, and its announcements stay its own', async (t) => {
  const { admin, supervisor, employee, outsider, team } = await companyFor(t);
  await admin.post('/announcements', { title: 'Bonus', body: 'For Sales only', teamId: team.id });
  assert.equal((await admin.send('DELETE', `/teams/${team.id}`)).body.error.memberCount, 2);
  await change(admin, supervisor, { teamId: null });
  await change(admin, employee, { active: false });
  await admin.delete(`/teams/${team.id}`);

  assert.deepEqual((await admin.get('/teams')).items, []);
  assert.deepEqual((await outsider.get('/announcements')).items, []);
  assert.equal((await change(admin, outsider, { teamId: team.id })).status, 422);
  assert.equal((await change(admin, employee, { active: true })).body.teamId, null);
});

test('two teams of one business cannot share a name, case and accents aside', async (t) => {
  const { admin, team, url } = await companyFor(t);
  const taken = { name: 'Another team has this name.' };
  const faultsOf = async (...call) => (await admin.send(...call)).body.error?.fields;
  const cafe = await admin.post('/teams', { name: 'Café', clientId: 'cafe' });
  assert.deepEqual(await faultsOf('POST', '/teams', { name: 'CAFE' }), taken);
  assert.deepEqual(await faultsOf('PATCH', `/teams/${team.id}`, { name: 'cafe' }), taken);

  assert.equal((await admin.post('/teams', { name: 'Café', clientId: 'cafe' })).id, cafe.id);
  assert.equal((await admin.patch(`/teams/${cafe.id}`, { name: 'CAFÉ' })).name, 'CAFÉ');
  const rival = await foundCompany({ url }, { domain: 'rival.example' });
  assert.equal((await rival.admin.post('/teams', { name: 'Café' })).name, 'Café');
  await admin.delete(`/teams/${cafe.id}`);
  assert.equal((await admin.post('/teams', { name: 'Cafe' })).name, 'Cafe');
});
