import assert from 'node:assert/strict';
import test from 'node:test';
import { askForLeave, grantLeave } from '@punchline/dev/testing/leave.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { leadNoticesOf, namesFor, outcomeOf } from '../leads/support.js';

const WEEK = ['2027-03-08', '2027-03-12'];
const POSTPONE = { handover: 'postpone' };

async function followUp(person, name, when, owner = person) {
  const { id: leadId } = await owner.post('/leads', { name });
  return person.post('/reminders', { leadId, dueAt: `2027-03-${when}:00Z` });
}

const diaryOf = async (person) =>
  (await person.get('/reminders')).items.map(
    ({ leadName, dueAt }) => `${leadName} ${dueAt.slice(8, 16)}`,
  );

const approve = (reviewer, { id }, body) =>
  outcomeOf(reviewer, 'POST', `/leave-requests/${id}/approve`, body);

test('asking and reviewing both show the open follow-ups due in those days', async (t) => {
  const { supervisor, employee } = await companyFor(t);
  await followUp(employee, 'Before', '07T23:59');
  await followUp(employee, 'First', '08T00:00');
  await followUp(employee, 'Last', '12T23:59');
  await followUp(employee, 'After', '13T00:00');
  await employee.patch(`/reminders/${(await followUp(employee, 'Done', '09T10:00')).id}`, {
    done: true,
  });

  const { followUps } = await employee.get(
    '/leave-preview?type=annual&start=2027-03-08&end=2027-03-12',
  );
  assert.deepEqual(
    { ...followUps, items: followUps.items.map(({ leadName }) => leadName) },
    { count: 2, leadCount: 2, returnDate: '2027-03-15', items: ['First', 'Last'] },
  );
  await askForLeave(employee, ...WEEK);
  assert.deepEqual((await supervisor.get('/leave-approvals')).items[0].followUps, followUps);
});

test('follow-ups move on approval alone, and the reviewer may decide otherwise', async (t) => {
  const { admin, supervisor, employee } = await companyFor(t);
  await followUp(employee, 'Zoë', '09T10:30');
  const rejected = await askForLeave(employee, ...WEEK, POSTPONE);
  await supervisor.post(`/leave-requests/${rejected.id}/reject`, { reviewNote: 'Too busy' });
  const overruled = await askForLeave(employee, ...WEEK, POSTPONE);
  await approve(supervisor, overruled, { handover: 'keep' });
  assert.deepEqual(await diaryOf(employee), ['Zoë 09T10:30']);

  await admin.post(`/leave-requests/${overruled.id}/revoke`, { reason: 'Asked again' });
  await grantLeave(supervisor, employee, ...WEEK, POSTPONE);
  assert.deepEqual(await diaryOf(employee), ['Zoë 15T10:30']);
  assert.equal(
    (await employee.get('/notifications')).items[0].text,
    'Sam Super moved a follow-up to Mar 15, 2027, when you are back.',
  );
});

test('the day of return skips holidays and further leave, and times survive a clock change', async (t) => {
  const { admin, employee } = await companyFor(t, {
    organisation: { timeZone: 'America/New_York' },
  });
  await admin.post('/holidays', { date: '2027-03-15', name: 'Founders’ Day' });
  await grantLeave(admin, employee, '2027-03-16');
  await followUp(employee, 'Zoë', '09T15:00');
  await approve(admin, await askForLeave(employee, ...WEEK), POSTPONE);
  assert.deepEqual(await diaryOf(employee), ['Zoë 17T14:00']);
});

test('L6: a reviewer hands those leads to a colleague, with their follow-ups', async (t) => {
  const { admin, supervisor, employee, outsider } = await companyFor(t);
  await followUp(supervisor, 'Zoë', '09T10:00');
  await followUp(supervisor, 'Yan', '10T10:00');
  await followUp(supervisor, 'Later', '22T10:00');
  await followUp(supervisor, 'Eve’s', '11T10:00', employee);
  await approve(admin, await askForLeave(supervisor, ...WEEK), {
    handover: 'colleague',
    ownerId: outsider.id,
  });

  assert.deepEqual(await diaryOf(outsider), ['Zoë 09T10:00', 'Yan 10T10:00']);
  assert.deepEqual(await leadNoticesOf(outsider), ['Ada Admin gave you 2 leads.']);
  assert.deepEqual(await diaryOf(supervisor), ['Eve’s 15T10:00', 'Later 22T10:00']);
  assert.deepEqual(await namesFor(employee), ['Eve’s']);
});

test('L2: a colleague who cannot take the leads leaves the request undecided', async (t) => {
  const { admin, supervisor, employee, outsider } = await companyFor(t);
  await followUp(employee, 'Zoë', '09T10:00');
  await grantLeave(admin, supervisor, '2027-03-09');
  const request = await askForLeave(employee, ...WEEK);
  for (const ownerId of [undefined, employee.id, outsider.id, supervisor.id])
    assert.deepEqual(await approve(supervisor, request, { handover: 'colleague', ownerId }), [
      422,
      'ownerId',
    ]);
  assert.equal((await employee.get(`/leave-requests/${request.id}`)).status, 'pending');
  assert.deepEqual(await diaryOf(employee), ['Zoë 09T10:00']);
});

test("A6: a Supervisor who reviews an Admin's leave neither sees nor takes her leads", async (t) => {
  const { admin, supervisor } = await companyFor(t);
  await followUp(admin, 'Zoë', '09T10:00');
  const request = await askForLeave(admin, ...WEEK, POSTPONE);
  const { followUps } = await supervisor.get(`/leave-requests/${request.id}`);
  assert.deepEqual([followUps.count, followUps.items], [0, []]);

  await approve(supervisor, request, { handover: 'colleague', ownerId: supervisor.id });
  assert.deepEqual(await namesFor(supervisor), []);
  assert.deepEqual(await diaryOf(admin), ['Zoë 15T10:00']);
});
