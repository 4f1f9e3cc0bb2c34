import assert from 'node:assert/strict';
import test from 'node:test';
import { askForLeave, grantLeave } from '@punchline/dev/testing/leave.js';
import { MINUTE } from '@punchline/rules/time';
import fc from 'fast-check';
import { leadNoticesOf, outcomeOf, timelineOf } from '../leads/support.js';
import { TODAY, punch, shopFor } from './support.js';

const lastReason = async ({ admin, leads }) => (await timelineOf(admin, (await leads())[0]))[0];
const automatic = (fields) => ({ name: 'Zoë Hart', ownerId: 'auto', ...fields });

test('web leads go in turn to the members who are clocked in', async (t) => {
  const shop = await shopFor(t);
  const { employee, colleague, outsider, clock, nextOwners } = shop;
  for (const person of [employee, colleague, outsider]) await punch(person, 'in');
  assert.deepEqual(await nextOwners(3), ['Eve', 'Cal', 'Eve']);
  assert.equal(
    await lastReason(shop),
    'Assigned to Eve Evans: clocked in, and next in turn in Sales',
  );

  clock.advance(MINUTE);
  await punch(colleague, 'out');
  assert.deepEqual(await nextOwners(2), ['Eve', 'Eve']);

  clock.set('2027-03-02T08:00:00Z');
  await punch(colleague, 'in');
  assert.deepEqual(await nextOwners(2), ['Cal', 'Cal'], "yesterday's open session has lapsed");
});

test('with nobody in: those not on leave, then the Supervisor, then an Admin', async (t) => {
  const shop = await shopFor(t);
  const { admin, supervisor, employee, colleague, team, hire, nextOwners } = shop;
  await admin.patch(`/users/${supervisor.id}`, { teamId: null });
  await admin.patch(`/teams/${team.id}`, { supervisorId: supervisor.id });
  const halfDay = () => grantLeave(admin, colleague, TODAY, TODAY, { halfDay: true });

  const pending = await askForLeave(employee, TODAY);
  await halfDay();
  assert.deepEqual(await nextOwners(2), ['Eve', 'Cal']);
  assert.match(await lastReason(shop), /nobody in Sales was clocked in/);

  await admin.post(`/leave-requests/${pending.id}/approve`);
  assert.deepEqual(await nextOwners(2), ['Cal', 'Cal']);

  await halfDay();
  assert.deepEqual(await nextOwners(1), ['Sam']);
  assert.match(await lastReason(shop), /the Supervisor/);

  await grantLeave(admin, supervisor, TODAY);
  await grantLeave(supervisor, admin, TODAY);
  assert.deepEqual(await nextOwners(1), ['Ada'], 'the last resort, though she is away too');
  await hire('Bea Boss', { role: 'admin' });
  assert.deepEqual(await nextOwners(2), ['Bea', 'Bea']);
});

test('a deactivated person gets none, even while clocked in', async (t) => {
  const { admin, supervisor, employee, colleague, nextOwners } = await shopFor(t);
  await punch(employee, 'in');
  for (const { id } of [employee, colleague, supervisor])
    await admin.patch(`/users/${id}`, { active: false });
  assert.deepEqual(await nextOwners(2), ['Ada', 'Ada']);
});

test('a weekend in the middle of leave counts as away', async (t) => {
  const { admin, employee, clock, nextOwners } = await shopFor(t);
  await grantLeave(admin, employee, '2027-03-04', '2027-03-09');
  clock.set('2027-03-06T12:00:00Z');
  assert.deepEqual(await nextOwners(3), ['Cal', 'Sam', 'Cal']);
});

test('a night worker is still clocked in after midnight', async (t) => {
  const { admin, colleague, clock, nextOwners } = await shopFor(t);
  const nights = await admin.post('/schedules', {
    name: 'Nights',
    workdays: [1, 2, 3, 4, 5],
    start: '22:00',
    end: '06:00',
  });
  await admin.patch(`/users/${colleague.id}`, { scheduleId: nights.id });
  clock.set('2027-03-02T22:00:00Z');
  await punch(colleague, 'in');
  clock.set('2027-03-03T03:00:00Z');
  assert.deepEqual(await nextOwners(2), ['Cal', 'Cal']);
});

test('a form with no team, or a deleted one, sends its leads to an Admin', async (t) => {
  const shop = await shopFor(t);
  const { admin, employee, form, nextOwners } = shop;
  await punch(employee, 'in');
  await admin.patch(`/lead-forms/${form.id}`, { teamId: null });
  assert.deepEqual(await nextOwners(1), ['Ada']);

  const { id: teamId } = await admin.post('/teams', { name: 'Pop-up' });
  await admin.patch(`/lead-forms/${form.id}`, { teamId });
  await admin.delete(`/teams/${teamId}`);
  assert.deepEqual(await nextOwners(1), ['Ada']);
  assert.match(await lastReason(shop), /no team/);
});

test('"Assign automatically" routes a new or edited lead, and a retry uses no turn', async (t) => {
  const { supervisor, employee, colleague } = await shopFor(t);
  for (const person of [employee, colleague]) await punch(person, 'in');
  const first = await supervisor.post('/leads', automatic({ clientId: 'one' }));
  assert.equal(first.ownerId, employee.id);
  assert.deepEqual(await supervisor.post('/leads', automatic({ clientId: 'one' })), first);
  assert.deepEqual(await leadNoticesOf(employee), ['Sam Super gave you the lead Zoë Hart.']);

  const own = await supervisor.post('/leads', { name: 'Yan Ito' });
  const routed = await supervisor.patch(`/leads/${own.id}`, { ownerId: 'auto' });
  assert.equal(routed.ownerId, colleague.id);
  assert.match((await timelineOf(colleague, own))[0], /^Assigned to Cal Cole: clocked in/);
});

test('L2: "Assign automatically" is not for Employees, and stays in the assigner\'s scope', async (t) => {
  const { admin, supervisor, employee, colleague, team } = await shopFor(t);
  const own = await employee.post('/leads', { name: 'Yan Ito' });
  assert.deepEqual(await outcomeOf(employee, 'POST', '/leads', automatic()), [422, 'ownerId']);
  assert.deepEqual(await outcomeOf(employee, 'PATCH', `/leads/${own.id}`, automatic()), [
    422,
    'ownerId',
  ]);

  const { id: teamId } = await admin.post('/teams', { name: 'Fitting' });
  assert.deepEqual(await outcomeOf(supervisor, 'POST', '/leads', automatic({ teamId })), [
    422,
    'teamId',
  ]);
  assert.deepEqual(await outcomeOf(admin, 'POST', '/leads', automatic()), [422, 'teamId']);

  for (const person of [employee, colleague, supervisor]) await grantLeave(admin, person, TODAY);
  assert.equal((await supervisor.post('/leads', automatic())).ownerId, supervisor.id);
  assert.equal((await admin.post('/leads', automatic({ teamId: team.id }))).ownerId, admin.id);
});

test('whoever comes and goes, a lead goes to the one at work who has waited longest', async (t) => {
  const { admin, supervisor, employee, colleague, clock } = await shopFor(t);
  const people = [employee, colleague, supervisor];
  const queue = [...people];
  const atWork = new Set();
  const comingsAndGoings = fc.subarray([0, 1, 2]);
  await fc.assert(
    fc.asyncProperty(comingsAndGoings, async (places) => {
      clock.advance(MINUTE);
      for (const person of places.map((place) => people[place])) {
        await punch(person, atWork.has(person) ? 'out' : 'in');
        if (!atWork.delete(person)) atWork.add(person);
      }
      const next = queue.find((person) => atWork.has(person)) ?? queue[0];
      queue.push(...queue.splice(queue.indexOf(next), 1));
      assert.equal((await admin.post('/leads', automatic())).ownerId, next.id);
    }),
    { seed: 7, numRuns: 40, endOnFailure: true },
  );
});
