import assert from 'node:assert/strict';
import test from 'node:test';
import { grantLeave } from '@punchline/dev/testing/leave.js';
import { SHOP, calendarCompany } from '../calendar/support.js';

test('a month report that is read again follows every kind of change, and time itself', async (t) => {
  const { admin, employee, clock, work, putOn } = await calendarCompany(t);
  const effectiveFrom = '2027-03-01';
  async function moveLastTap() {
    const [{ id: eventId }] = (await employee.get('/clock-events')).items;
    await admin.post('/clock-corrections', {
      eventId,
      at: '2027-03-01T18:20:00Z',
      reason: 'Stayed',
    });
  }
  async function figures() {
    const { rows } = await admin.get('/reports/attendance?month=2027-03');
    const { late, absent, leave, holidays, hours, unresolved } = rows.find(
      ({ userId }) => userId === employee.id,
    );
    return { late, absent, leave, holidays, hours, unresolved };
  }

  const expected = { late: 0, absent: 0, leave: 0, holidays: 0, hours: 0, unresolved: 0 };
  for (const [change, effect] of [
    [() => work(employee, '2027-03-01T09:20Z', '2027-03-01T17:20Z'), { late: 1, hours: 8 }],
    [() => clock.set('2027-03-02T09:10:00Z'), {}],
    [() => clock.set('2027-03-02T09:10:01Z'), { absent: 1 }],
    [moveLastTap, { hours: 9 }],
    [() => grantLeave(admin, employee, '2027-03-10'), { leave: 1 }],
    [
      () => admin.post('/holidays', { date: '2027-03-02', name: 'Fair' }),
      { absent: 0, holidays: 1 },
    ],
    [() => admin.patch('/organisation', { lateGraceMin: 30, effectiveFrom }), { late: 0 }],
    [
      () => putOn({ ...SHOP, breakMin: 30 }, { userId: employee.id, effectiveFrom }),
      { hours: 8.5 },
    ],
    [() => work(employee, '2027-03-03T10:00Z'), {}],
    [() => clock.set('2027-03-03T23:59:59Z'), {}],
    [() => clock.set('2027-03-04T00:00:00Z'), { unresolved: 1 }],
  ]) {
    await change();
    assert.deepEqual(await figures(), Object.assign(expected, effect), String(change));
  }
});
