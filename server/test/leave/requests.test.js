import assert from 'node:assert/strict';
import test from 'node:test';
import { askForLeave, grantLeave, leaveFrom } from '@punchline/dev/testing/leave.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { act, balanceOf, idsIn, outcome, withAllowance } from './support.js';

const tryAsking = (person, ...leave) => person.send('POST', '/leave-requests', leaveFrom(...leave));

test('check 7: three weekdays on a balance of two are refused with a balance message', async (t) => {
  const { employee } = await companyFor(t, withAllowance(2));
  const refused = await tryAsking(employee, '2027-03-08', '2027-03-10');
  assert.deepEqual(outcome(refused), [422, 'balance_exceeded']);
  assert.equal(refused.body.error.message, 'This takes 3 days, but your 2027 balance is 2.');
  assert.deepEqual(await idsIn(employee, '/leave-requests'), []);
});

test('V1: pending days stand beside the balance, and only annual leave has one', async (t) => {
  const { employee, supervisor } = await companyFor(t, withAllowance(10));
  const approved = await grantLeave(supervisor, employee, '2027-03-05', '2027-03-09');
  await askForLeave(employee, '2027-04-01', '2027-04-01', { halfDay: true });
  await grantLeave(supervisor, employee, '2027-05-01', '2027-05-31', { type: 'sick' });
  await grantLeave(supervisor, employee, '2027-06-01', '2027-06-30', { type: 'unpaid' });
  assert.deepEqual(
    [approved.days, approved.status, approved.reviewerId],
    [3, 'approved', supervisor.id],
  );
  assert.deepEqual(await balanceOf(employee), {
    allowance: 10,
    approved: 3,
    pending: 0.5,
    remaining: 7,
  });
});

test('V1: two approvals at once cannot overdraw a balance', async (t) => {
  const { employee, supervisor, admin } = await companyFor(t, withAllowance(5));
  const first = await askForLeave(employee, '2027-03-08', '2027-03-10');
  const second = await askForLeave(employee, '2027-03-15', '2027-03-17');
  const answers = await Promise.all([
    act(supervisor, 'approve', first),
    act(admin, 'approve', second),
  ]);
  assert.deepEqual(answers.map(outcome).sort(), [
    [200, undefined],
    [422, 'balance_exceeded'],
  ]);
  assert.deepEqual(await balanceOf(employee), {
    allowance: 5,
    approved: 3,
    pending: 3,
    remaining: 2,
  });
});

test('V2: leave across New Year is charged to each year by its own days', async (t) => {
  const { employee, supervisor } = await companyFor(t, withAllowance(3));
  const preview = await employee.get('/leave-preview?type=annual&start=2027-12-30&end=2028-01-05');
  assert.deepEqual([preview.days, preview.refusal], [5, null]);
  assert.deepEqual(
    preview.balances.map(({ year, requested }) => `${year}: ${requested}`),
    ['2027: 2', '2028: 3'],
  );
  const tooLong = await tryAsking(employee, '2027-12-30', '2028-01-06');
  assert.match(tooLong.body.error.message, /4 days, but your 2028 balance is 3/);

  await grantLeave(supervisor, employee, '2027-12-30', '2028-01-05');
  assert.equal((await balanceOf(employee, 2027)).remaining, 1);
  assert.equal((await balanceOf(employee, 2028)).remaining, 0);
  assert.equal((await idsIn(employee, '/leave-requests?year=2028')).length, 1);
  assert.equal((await idsIn(employee, '/leave-requests?year=2029')).length, 0);
});

test('the balance turns to the new year by the organisation’s clock, and 29 February counts', async (t) => {
  const { employee } = await companyFor(t, {
    now: '2027-12-31T11:30:00Z',
    organisation: { timeZone: 'Pacific/Auckland' },
  });
  await askForLeave(employee, '2028-02-28', '2028-03-01');
  const { year, pending } = await employee.get('/leave-balance');
  assert.deepEqual([year, pending], [2028, 3]);
});

test('V3: a request with no working day or an overlap is refused with the cause', async (t) => {
  const { employee, supervisor } = await companyFor(t);
  assert.deepEqual(outcome(await tryAsking(employee, '2027-03-06', '2027-03-07')), [
    422,
    'no_working_day',
  ]);

  const request = await askForLeave(employee, '2027-03-10', '2027-03-12');
  const clash = async () =>
    (await tryAsking(employee, '2027-03-08', '2027-03-10', { type: 'sick' })).body.error.message;
  assert.equal(await clash(), 'This overlaps your pending request on Mar 10, 2027.');
  await act(supervisor, 'approve', request);
  assert.equal(await clash(), 'This overlaps your approved leave on Mar 10, 2027.');
});

test('V3: two half days share a date, and a closed request frees its own', async (t) => {
  const { employee, supervisor } = await companyFor(t);
  const half = () => tryAsking(employee, '2027-03-10', '2027-03-10', { halfDay: true });
  const morning = (await half()).body;
  assert.equal(morning.days, 0.5);
  assert.deepEqual(outcome(await tryAsking(employee, '2027-03-10')), [422, 'overlap']);
  const afternoon = (await half()).body;
  assert.deepEqual(outcome(await half()), [422, 'overlap']);

  await act(employee, 'cancel', morning);
  await act(supervisor, 'reject', afternoon, { reviewNote: 'Stocktake' });
  assert.equal((await tryAsking(employee, '2027-03-10')).status, 201);
});

test('a bad field is refused by name', async (t) => {
  const { employee } = await companyFor(t);
  const cases = [
    ['end', { end: '2027-03-09' }],
    ['end', { end: '2028-03-10', type: 'unpaid' }],
    ['start', { start: '2027-02-30' }],
    ['start', { start: undefined }],
    ['end', { end: 'soon' }],
    ['halfDay', { end: '2027-03-11', halfDay: true }],
    ['type', { type: 'garden' }],
    ['reason', { reason: 'x'.repeat(1001) }],
  ];
  for (const [field, change] of cases) {
    const { status, body } = await tryAsking(employee, '2027-03-10', '2027-03-10', change);
    assert.deepEqual([status, Object.keys(body.error.fields)], [422, [field]]);
  }
});

test('a repeated clientId answers with the stored request', async (t) => {
  const { employee } = await companyFor(t);
  const send = () => tryAsking(employee, '2027-03-10', '2027-03-11', { clientId: 'once' });
  const [first, second] = [await send(), await send()];
  assert.deepEqual([first.status, second.status], [201, 200]);
  assert.deepEqual(second.body, first.body);
});

test('only its requester cancels a request, and only while it is pending', async (t) => {
  const { employee, supervisor } = await companyFor(t);
  const request = await askForLeave(employee, '2027-03-10');
  assert.equal((await act(supervisor, 'cancel', request)).status, 403);
  assert.equal((await act(employee, 'cancel', request)).body.status, 'cancelled');
  assert.equal((await act(supervisor, 'approve', request)).status, 409);
  assert.equal(
    (await act(employee, 'cancel', await grantLeave(supervisor, employee, '2027-03-10'))).status,
    409,
  );
});

test('the list pages by latest start, within the caller’s scope', async (t) => {
  const { employee, supervisor, outsider, admin } = await companyFor(t);
  const second = await askForLeave(employee, '2027-03-10');
  const third = await grantLeave(admin, employee, '2027-03-09');
  const first = await askForLeave(outsider, '2027-03-11');

  const page = await admin.get('/leave-requests?limit=2');
  assert.deepEqual(
    page.items.map(({ id }) => id),
    [first.id, second.id],
  );
  assert.deepEqual(await idsIn(admin, `/leave-requests?cursor=${page.nextCursor}`), [third.id]);
  assert.deepEqual(await idsIn(supervisor, '/leave-requests?status=pending'), [second.id]);
  assert.deepEqual(await idsIn(outsider, '/leave-requests'), [first.id]);
  assert.equal((await supervisor.send('GET', `/leave-requests?userId=${outsider.id}`)).status, 404);
});
