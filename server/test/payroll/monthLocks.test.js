import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { workAt } from '@punchline/dev/testing/timesheets.js';

const month = '2027-03';
const IN_APRIL = '2027-04-02T08:00Z';

const correct = (admin, person, type, at) =>
  admin.send('POST', '/clock-corrections', { userId: person.id, type, at, reason: 'Forgot' });

async function lockedWithOpenDay(t) {
  const company = await companyFor(t);
  await workAt(company.clock, company.employee, '2027-03-30T09:00Z');
  company.clock.set(IN_APRIL);
  await company.admin.post('/month-locks', { month, clientId: 'first' });
  return company;
}

test('a month can be locked only once its last night shift’s day has ended', async (t) => {
  const { clock, admin, employee } = await companyFor(t);
  const nights = await admin.post('/schedules', {
    name: 'Nights',
    workdays: [3],
    start: '22:00',
    end: '06:00',
  });
  await admin.patch(`/users/${employee.id}`, { scheduleId: nights.id });

  clock.set('2027-04-01T13:59:59Z');
  const early = await admin.send('POST', '/month-locks', { month });
  assert.deepEqual([early.status, early.body.error.code], [422, 'month_not_finished']);
  assert.equal((await admin.get(`/reports/month-close?month=${month}`)).state, 'running');

  clock.advance(1000);
  assert.equal((await admin.send('POST', '/month-locks', { month })).status, 201);
  assert.equal((await employee.get(`/attendance?month=${month}`)).locked, true);
});

test('what is unresolved is listed, and does not block the lock', async (t) => {
  const { clock, admin, employee } = await companyFor(t);
  await workAt(clock, employee, '2027-03-02T09:00Z');
  clock.set(IN_APRIL);
  await employee.post('/correction-requests', {
    type: 'out',
    at: '2027-03-02T17:00:00Z',
    reason: 'Forgot',
  });
  await employee.post('/leave-requests', { type: 'sick', start: '2027-03-31', end: '2027-04-01' });
  await employee.post('/leave-requests', { type: 'sick', start: '2027-04-05', end: '2027-04-05' });

  const review = await admin.get(`/reports/month-close?month=${month}`);
  assert.deepEqual(review.unresolvedDays, [
    { userId: employee.id, name: 'Eve Evans', date: '2027-03-02', missingClockOut: true },
  ]);
  assert.deepEqual([review.state, review.pendingLeave, review.pendingCorrections], ['open', 1, 1]);
  assert.equal((await admin.post('/month-locks', { month })).lockedByName, 'Ada Admin');
});

test('a repeated lock answers with the stored one, and a second lock is a 409', async (t) => {
  const { admin } = await lockedWithOpenDay(t);
  assert.equal(
    (await admin.send('POST', '/month-locks', { month, clientId: 'first' })).status,
    200,
  );
  assert.equal((await admin.send('POST', '/month-locks', { month })).status, 409);
  assert.deepEqual((await admin.get('/month-locks')).items, [
    await admin.get(`/month-locks/${month}`),
  ]);
});

test('a change to a locked month leaves no trace, and works after reopening with a reason', async (t) => {
  const { admin, employee } = await lockedWithOpenDay(t);
  const live = await employee.listen();
  const log = await admin.get('/audit-log');

  const refused = await correct(admin, employee, 'out', '2027-03-30T17:00:00Z');
  assert.deepEqual([refused.status, refused.body.error.code], [409, 'month_locked']);
  assert.match(refused.body.error.message, /March 2027/);
  assert.deepEqual(await live.frames(), []);
  assert.deepEqual(await admin.get('/audit-log'), log);

  const reopen = async (reason) =>
    (await admin.send('POST', `/month-locks/${month}/reopen`, { reason })).status;
  assert.deepEqual(
    [await reopen(' '), await reopen('A missed day'), await reopen('Again')],
    [422, 204, 404],
  );
  assert.equal((await correct(admin, employee, 'out', '2027-03-30T17:00:00Z')).status, 201);
  assert.equal((await employee.get(`/attendance?month=${month}`)).totals.hours, 8);
});

test('hours in an open month may not move a locked month’s weekly overtime', async (t) => {
  const { clock, admin, employee } = await companyFor(t, { now: '2027-03-22T08:00Z' });
  await admin.patch('/organisation', { weeklyOvertimeHours: 10 });
  await workAt(clock, employee, '2027-03-26T09:00Z');
  await workAt(clock, employee, '2027-03-29T09:00Z');
  await workAt(clock, employee, '2027-04-02T09:00Z', '2027-04-02T17:00Z');
  clock.set('2027-05-03T08:00Z');
  await admin.post('/month-locks', { month: '2027-04' });

  assert.equal((await correct(admin, employee, 'out', '2027-03-29T17:00:00Z')).status, 409);
  assert.equal((await correct(admin, employee, 'out', '2027-03-26T17:00:00Z')).status, 201);
});

test('locks are for Admins, and for their own organisation alone', async (t) => {
  const company = await lockedWithOpenDay(t);
  const { admin: stranger } = await foundCompany(company, { domain: 'other.example' });
  const reopen = ['POST', `/month-locks/${month}/reopen`, { reason: 'Mine' }];

  for (const call of [
    reopen,
    ['POST', '/month-locks', { month }],
    ['GET', `/reports/month-close?month=${month}`],
  ]) {
    assert.equal((await company.supervisor.send(...call)).status, 403);
  }
  assert.equal((await stranger.send(...reopen)).status, 404);
  assert.deepEqual((await stranger.get('/month-locks')).items, []);
});

test('month close counts the taps that arrived after the lock, also once it is reopened', async (t) => {
  const { admin, employee } = await lockedWithOpenDay(t);
  const count = async () => (await admin.get(`/reports/month-close?month=${month}`)).tapsAfterLock;
  assert.equal(await count(), 0);
  const tap = { type: 'in', at: '2027-03-31T09:00:00Z', source: 'queued', clientId: 'late' };
  await employee.post('/clock-events', tap);
  assert.equal(await count(), 1);
  await admin.post(`/month-locks/${month}/reopen`, { reason: 'A late tap' });
  assert.equal(await count(), 1);
});
