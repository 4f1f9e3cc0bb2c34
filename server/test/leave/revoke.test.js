import assert from 'node:assert/strict';
import test from 'node:test';
import { askForLeave, grantLeave } from '@punchline/dev/testing/leave.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { act, balanceOf, outcome } from './support.js';

const reason = 'Fell ill';

test('V6: revoked days return to the balance, leave the calendar and can be asked for again', async (t) => {
  const { employee, admin } = await companyFor(t);
  const leave = await grantLeave(admin, employee, '2027-03-08', '2027-03-12');
  const { body } = await act(admin, 'revoke', leave, {
    start: '2027-03-09',
    end: '2027-03-10',
    reason,
  });
  assert.deepEqual([body.status, body.days, body.revocations[0].reason], ['approved', 3, reason]);
  assert.equal((await balanceOf(employee)).remaining, 17);

  const [notice] = (await employee.get('/notifications')).items;
  assert.equal(notice.text, 'Ada Admin revoked the annual leave from Mar 9, 2027 to Mar 10, 2027.');
  const { days } = await employee.get('/attendance?month=2027-03');
  assert.deepEqual(
    days.filter(({ status }) => status === 'leave').map(({ date }) => date),
    ['2027-03-08', '2027-03-11', '2027-03-12'],
  );
  assert.equal((await askForLeave(employee, '2027-03-09', '2027-03-10', { type: 'sick' })).days, 2);
});

test('V6: leave with no working day left is cancelled', async (t) => {
  const { employee, admin } = await companyFor(t);
  const leave = await grantLeave(admin, employee, '2027-03-08', '2027-03-14');
  const revocation = { end: '2027-03-12', reason, clientId: 'once' };
  const { body } = await act(admin, 'revoke', leave, revocation);
  assert.deepEqual([body.status, body.days], ['cancelled', 0]);
  assert.equal((await balanceOf(employee)).remaining, 20);
  assert.deepEqual((await act(admin, 'revoke', leave, revocation)).body, body);
  assert.deepEqual(outcome(await act(admin, 'revoke', leave, { reason })), [409, 'not_approved']);
});

test('V6: revoking takes an Admin, a reason and days that are still leave', async (t) => {
  const { employee, supervisor, admin } = await companyFor(t);
  const leave = await grantLeave(admin, employee, '2027-03-08', '2027-03-12');
  const revoke = async (fields) =>
    outcome(await act(admin, 'revoke', leave, { reason, ...fields }));
  assert.equal((await act(supervisor, 'revoke', leave, { reason })).status, 403);
  assert.deepEqual(await revoke({ reason: '' }), [422, 'invalid_fields']);
  assert.deepEqual(await revoke({ start: '2027-03-15' }), [422, 'outside_leave']);
  assert.deepEqual(await revoke({ start: '2027-03-12' }), [200, undefined]);
  assert.deepEqual(await revoke({ start: '2027-03-12' }), [409, 'already_revoked']);
});

test('V6: no reason appears in an export or a notification', async (t) => {
  const { employee, admin } = await companyFor(t);
  const leave = await grantLeave(admin, employee, '2027-03-01', '2027-03-02', { reason });
  await act(admin, 'revoke', leave, { start: '2027-03-02', reason });
  const texts = [
    await admin.get('/reports/attendance?month=2027-03&format=csv'),
    await admin.get('/reports/payroll?from=2027-03-01&to=2027-03-31&format=csv&layout=days'),
    JSON.stringify([await admin.get('/notifications'), await employee.get('/notifications')]),
  ];
  for (const text of texts.map(String)) {
    assert.deepEqual([text.includes('Eve Evans'), text.includes(reason)], [true, false]);
  }
});
