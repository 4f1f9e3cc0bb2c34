import assert from 'node:assert/strict';
import test from 'node:test';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { grantLeave, leaveFrom } from '@punchline/dev/testing/leave.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { balanceOf, outcome, withAllowance } from './support.js';

const DECEMBER = { now: '2027-12-15T08:00:00Z' };
const JANUARY = '2028-01-10T08:00:00Z';

const allowancesOf = (person) =>
  Promise.all([2027, 2028, 2029].map(async (year) => (await balanceOf(person, year)).allowance));

test('C11: a new allowance for the organisation leaves earlier years alone', async (t) => {
  const { employee, admin, clock } = await companyFor(t, DECEMBER);
  clock.set(JANUARY);
  await admin.patch('/organisation', { annualLeaveDays: 22 });
  await admin.patch('/organisation', { annualLeaveDays: 25 });
  assert.deepEqual(await allowancesOf(employee), [20, 25, 25]);
});

test('C11: a person’s own allowance holds from its year on', async (t) => {
  const { employee, outsider, admin, clock } = await companyFor(t, DECEMBER);
  const set = (fields) =>
    admin.send('POST', '/leave-allowances', { userId: employee.id, ...fields });
  clock.set(JANUARY);
  await set({ days: '12,5' });
  assert.deepEqual(await allowancesOf(employee), [20, 12.5, 12.5]);
  await set({ days: null, fromYear: 2029 });
  assert.deepEqual(await allowancesOf(employee), [20, 12.5, 20]);
  assert.deepEqual(await allowancesOf(outsider), [20, 20, 20]);
  assert.deepEqual(outcome(await set({ days: 30, fromYear: 2027 })), [422, 'past_year']);
  assert.deepEqual(outcome(await set({})), [422, 'invalid_fields']);
});

test('an adjustment is stored once, with a reason that the person sees', async (t) => {
  const { employee, admin } = await companyFor(t);
  const adjustment = {
    userId: employee.id,
    year: 2027,
    days: -4.5,
    reason: 'Opening balance',
    clientId: 'once',
  };
  const adjust = () => admin.send('POST', '/leave-adjustments', adjustment);
  const [first, second] = [await adjust(), await adjust()];
  assert.deepEqual([first.status, second.status], [201, 200]);

  const { remaining, adjustments } = await employee.get('/leave-balance');
  assert.deepEqual([remaining, adjustments], [15.5, [second.body]]);
  assert.deepEqual([first.body.reason, first.body.actorName], ['Opening balance', 'Ada Admin']);
  const [notice] = (await employee.get('/notifications')).items;
  assert.equal(notice.text, 'Ada Admin adjusted your 2027 leave balance from 20 to 15.5.');
});

test('only an Admin changes balances, and only in their own organisation', async (t) => {
  const company = await companyFor(t);
  const { employee, supervisor, admin } = company;
  const stranger = (await foundCompany(company, { domain: 'example.org' })).admin;
  const body = { userId: employee.id, year: 2027, days: 1, reason: 'Why not' };
  for (const path of ['/leave-adjustments', '/leave-allowances']) {
    assert.equal((await supervisor.send('POST', path, body)).status, 403);
    assert.deepEqual(outcome(await stranger.send('POST', path, body)), [422, 'unknown_person']);
  }
  for (const days of [0, 0.125, 367, 'two']) {
    assert.ok(
      (await admin.send('POST', '/leave-adjustments', { ...body, days })).body.error.fields.days,
    );
  }
  assert.equal((await supervisor.send('PATCH', '/leave-policy', { carryOverCap: 5 })).status, 403);
  assert.equal((await stranger.send('GET', `/leave-balance?userId=${employee.id}`)).status, 404);
});

test('unused days carry over up to the cap, and a new policy leaves earlier years alone', async (t) => {
  const { employee, outsider, admin, clock } = await companyFor(t, {
    ...DECEMBER,
    ...withAllowance(8),
  });
  await grantLeave(admin, employee, '2027-12-20', '2027-12-24');
  clock.set(JANUARY);
  await admin.patch('/leave-policy', { carryOverCap: 5, prorateFirstYear: true });
  assert.deepEqual(await allowancesOf(employee), [8, 11, 13]);
  assert.deepEqual(await allowancesOf(outsider), [8, 13, 13]);

  await admin.patch('/leave-policy', { carryOverCap: 0, fromYear: 2029 });
  assert.deepEqual(await allowancesOf(employee), [8, 11, 8]);
  assert.deepEqual(await employee.get('/leave-policy'), {
    carryOverCap: 0,
    prorateFirstYear: true,
    fromYear: 2029,
  });
});

test('V1: a day carried over and booked next year cannot be taken this year too', async (t) => {
  const { employee, admin } = await companyFor(t, withAllowance(3));
  await admin.patch('/leave-policy', { carryOverCap: 2 });
  await grantLeave(admin, employee, '2028-01-03', '2028-01-07');
  await grantLeave(admin, employee, '2027-03-10');
  const { body } = await employee.send('POST', '/leave-requests', leaveFrom('2027-03-11'));
  assert.match(body.error.message, /carried into your 2028 balance/);
});

test('a first year in proportion makes 12 days from 1 July into 6', async (t) => {
  const { admin, hire, clock } = await companyFor(t, {
    now: '2027-06-15T08:00:00Z',
    ...withAllowance(12),
  });
  await admin.patch('/leave-policy', { prorateFirstYear: true });
  clock.set('2027-07-01T08:00:00Z');
  assert.deepEqual(await allowancesOf(await hire('Nia New')), [6, 12, 12]);
});
