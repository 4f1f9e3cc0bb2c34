import assert from 'node:assert/strict';
import test from 'node:test';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { askForLeave, grantLeave } from '@punchline/dev/testing/leave.js';
import { companyFor, serverFor } from '@punchline/dev/testing/serverTest.js';
import { act, idsIn, outcome } from './support.js';

const statusOf = async (person, path) => (await person.send('GET', path)).status;

test('V5: the team’s Supervisor or an Admin reviews, once', async (t) => {
  const company = await companyFor(t);
  const { employee, supervisor, outsider, admin, hire } = company;
  const stranger = (await foundCompany(company, { domain: 'example.org' })).admin;
  const otherSupervisor = await hire('Tess Tran', { role: 'supervisor' });
  const request = await askForLeave(employee, '2027-03-10');

  assert.equal((await act(employee, 'approve', request)).status, 403);
  assert.equal((await act(otherSupervisor, 'approve', request)).status, 404);
  assert.equal((await act(stranger, 'approve', request)).status, 404);
  assert.equal(await statusOf(outsider, `/leave-requests/${request.id}`), 404);
  assert.ok(
    (await act(supervisor, 'reject', request, { reviewNote: ' ' })).body.error.fields.reviewNote,
  );

  const answers = await Promise.all([
    act(supervisor, 'approve', request),
    act(admin, 'reject', request, { reviewNote: 'Too busy' }),
  ]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test('a decided request is no longer unread for any of its reviewers', async (t) => {
  const { employee, supervisor, admin } = await companyFor(t);
  const unread = () =>
    Promise.all(
      [supervisor, admin, employee].map(
        async (person) =>
          (await person.get('/notifications')).items.filter(
            ({ kind, read }) => kind === 'leave' && !read,
          ).length,
      ),
    );
  const request = await askForLeave(employee, '2027-03-10');
  await askForLeave(employee, '2027-03-11');
  assert.deepEqual(await unread(), [2, 2, 0]);
  await act(supervisor, 'approve', request);
  assert.deepEqual(await unread(), [1, 1, 1]);
});

test('V5: nobody approves their own leave', async (t) => {
  const { supervisor, admin } = await companyFor(t);
  for (const person of [supervisor, admin]) {
    const request = await askForLeave(person, '2027-03-10');
    assert.deepEqual(outcome(await act(person, 'approve', request)), [403, 'own_request']);
    assert.ok(!(await idsIn(person, '/leave-approvals')).includes(request.id));
  }
});

test('V5: an only Admin’s request waits, then goes to a Supervisor, then to a second Admin', async (t) => {
  const { admin, hire } = await foundCompany(await serverFor(t));
  const request = await askForLeave(admin, '2027-03-10');
  assert.equal(request.hasNoReviewer, true);

  const supervisor = await hire('Sam Super', { role: 'supervisor' });
  assert.equal((await admin.get(`/leave-requests/${request.id}`)).hasNoReviewer, false);
  assert.deepEqual(await idsIn(supervisor, '/leave-approvals'), [request.id]);

  const secondAdmin = await hire('Bo Boss', { role: 'admin' });
  assert.equal((await act(supervisor, 'approve', request)).status, 404);
  assert.equal((await act(secondAdmin, 'approve', request)).status, 200);
});

test('V5: a Supervisor sees the Admin’s request that came to them, and nothing else of theirs', async (t) => {
  const { admin, supervisor, employee, hire } = await companyFor(t);
  const secondAdmin = await hire('Bo Boss', { role: 'admin' });
  const earlier = await grantLeave(secondAdmin, admin, '2027-03-03');
  await admin.patch(`/users/${secondAdmin.id}`, { role: 'supervisor' });
  const request = await askForLeave(admin, '2027-03-10', '2027-03-10', { reason: 'Wedding' });

  const seen = await supervisor.get(`/leave-requests/${request.id}`);
  assert.deepEqual([seen.reason, seen.canReview, seen.balances], ['Wedding', true, []]);
  assert.deepEqual(await idsIn(supervisor, '/leave-requests'), [request.id]);
  assert.equal((await act(supervisor, 'approve', request)).status, 200);
  assert.equal((await act(secondAdmin, 'approve', request)).status, 409);

  assert.deepEqual(await idsIn(supervisor, '/leave-requests'), [request.id]);
  assert.deepEqual((await supervisor.get('/leave-calendar?month=2027-03')).rows, []);
  assert.equal(await statusOf(supervisor, `/leave-requests/${earlier.id}`), 404);
  assert.equal(await statusOf(supervisor, `/leave-balance?userId=${admin.id}`), 404);
  assert.equal(await statusOf(employee, `/leave-requests/${request.id}`), 404);

  await admin.patch(`/users/${secondAdmin.id}`, { role: 'employee' });
  assert.equal(await statusOf(secondAdmin, `/leave-requests/${request.id}`), 404);
  assert.deepEqual(await idsIn(secondAdmin, '/leave-requests'), []);
});

test('V6: someone who sees a request but does not review it reads none of its reasons', async (t) => {
  const { admin, supervisor, team, hire } = await companyFor(t);
  const adminInTeam = await hire('Bo Boss', { role: 'admin', teamId: team.id });
  const request = await askForLeave(adminInTeam, '2027-03-10', '2027-03-11', {
    reason: 'private 1',
  });
  assert.equal((await act(supervisor, 'approve', request)).status, 403);
  await act(admin, 'approve', request, { reviewNote: 'private 2' });
  await act(admin, 'revoke', request, { start: '2027-03-11', reason: 'private 3' });

  const reasonsFor = async (person) =>
    JSON.stringify(await person.get(`/leave-requests/${request.id}`)).match(/private/g);
  assert.equal(await reasonsFor(supervisor), null);
  assert.equal((await reasonsFor(adminInTeam)).length, 3);
  assert.equal((await reasonsFor(admin)).length, 3);
});

test('N1: a request goes to its reviewers and the decision to the requester', async (t) => {
  const { employee, supervisor, admin, outsider } = await companyFor(t);
  const phones = await Promise.all(
    [employee, supervisor, admin, outsider].map((person) => person.listen()),
  );
  const heard = () =>
    Promise.all(
      phones.map(async (phone) =>
        (await phone.frames()).map(({ event, notification }) => notification?.text ?? event),
      ),
    );

  const request = await askForLeave(employee, '2027-03-10', '2027-03-11');
  const asked = 'Eve Evans asked for annual leave from Mar 10, 2027 to Mar 11, 2027.';
  assert.deepEqual(await heard(), [['leave.requested'], [asked], [asked], []]);

  await act(supervisor, 'approve', request);
  const approved = 'Sam Super approved your annual leave from Mar 10, 2027 to Mar 11, 2027.';
  assert.deepEqual(await heard(), [[approved], ['leave.reviewed'], ['leave.reviewed'], []]);

  await act(admin, 'approve', request);
  assert.deepEqual(await heard(), [[], [], [], []]);
});

test('N1: a cancellation replaces the request among a reviewer’s notices', async (t) => {
  const { employee, supervisor } = await companyFor(t);
  await act(employee, 'cancel', await askForLeave(employee, '2027-03-10'));
  const { items } = await supervisor.get('/notifications', undefined, { 'Accept-Language': 'es' });
  assert.deepEqual(
    items.map(({ text }) => text),
    ['Eve Evans canceló su solicitud de vacaciones para el 10 mar 2027.'],
  );
});

test('a reviewer sees the balance and who else in their scope is off', async (t) => {
  const { employee, supervisor, admin, outsider } = await companyFor(t);
  await grantLeave(admin, outsider, '2027-03-08', '2027-03-10');
  await askForLeave(supervisor, '2027-03-11', '2027-03-16');
  const { id } = await askForLeave(employee, '2027-03-10', '2027-03-14');

  async function othersFor(reviewer) {
    const { othersOff, balances } = await reviewer.get(`/leave-requests/${id}`);
    assert.deepEqual([balances[0].requested, balances[0].remaining], [3, 20]);
    return othersOff.people.map(
      ({ name, start, end, status }) => `${name} ${start} ${end} ${status}`,
    );
  }
  const teammate = 'Sam Super 2027-03-11 2027-03-12 pending';
  assert.deepEqual(await othersFor(supervisor), [teammate]);
  assert.deepEqual(await othersFor(admin), [teammate, 'Otto Olsen 2027-03-10 2027-03-10 approved']);
});

test('who else is off follows a request across the end of a month', async (t) => {
  const { employee, admin, outsider } = await companyFor(t);
  await grantLeave(admin, outsider, '2027-03-29', '2027-04-09');
  await askForLeave(employee, '2027-03-31', '2027-04-02');
  const [{ othersOff }] = (await admin.get('/leave-approvals')).items;
  const spans = othersOff.people.map(({ start, end }) => [start, end]);
  assert.deepEqual(spans, [['2027-03-31', '2027-04-02']]);
});

test('the leave calendar holds the month’s working dates, by scope and team', async (t) => {
  const { employee, supervisor, admin, outsider, team } = await companyFor(t);
  await grantLeave(admin, employee, '2027-03-26', '2027-04-02');
  await askForLeave(outsider, '2027-03-10');
  const rowsFor = async (person, filter = '') =>
    (await person.get(`/leave-calendar?month=2027-03${filter}`)).rows.map(
      ({ name, status, dates }) => `${name} ${status} ${dates.map((date) => date.slice(8))}`,
    );
  const eve = 'Eve Evans approved 26,29,30,31';
  assert.deepEqual(await rowsFor(admin), ['Otto Olsen pending 10', eve]);
  assert.deepEqual(await rowsFor(admin, `&teamId=${team.id}`), [eve]);
  assert.deepEqual(await rowsFor(supervisor), [eve]);
  assert.equal(await statusOf(employee, '/leave-calendar?month=2027-03'), 403);
});
