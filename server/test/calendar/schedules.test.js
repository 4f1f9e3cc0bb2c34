import assert from 'node:assert/strict';
import test from 'node:test';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { NIGHTS, OFFICE, SHOP, calendarCompany, refusal } from './support.js';

const only = (weekday) => ({ ...OFFICE, name: `Day ${weekday}`, workdays: [weekday] });

test("lateness and absence follow the person's schedule", async (t) => {
  const { admin, employee, clock, work, statuses } = await calendarCompany(t);
  const { id } = await admin.post('/schedules', SHOP);
  await admin.patch(`/users/${employee.id}`, { scheduleId: id });
  await work(employee, '2027-03-02T10:10Z', '2027-03-02T18:00Z', '2027-03-03T10:11Z');
  clock.set('2027-03-08T00:00Z');
  assert.deepEqual(statuses(employee, '2027-03-01', '2027-03-03'), [null, 'present', 'late']);
  assert.deepEqual(statuses(employee, '2027-03-06', '2027-03-07'), ['absent', null]);
});

test("a person's own schedule comes before their team's, and that before the organisation's", async (t) => {
  const { admin, employee, supervisor, outsider, team, clock, putOn, statuses } =
    await calendarCompany(t);
  await putOn(only(1), { userId: employee.id });
  await putOn(only(2), { teamId: team.id });
  await putOn(only(3));
  clock.set('2027-03-04T00:00Z');

  const people = [employee, supervisor, outsider];
  assert.deepEqual(
    people.map((person) => statuses(person, '2027-03-01', '2027-03-03')),
    [
      ['absent', null, null],
      [null, 'absent', null],
      [null, null, 'absent'],
    ],
  );
  const sourceOf = async (person) =>
    (await person.get(`/schedule-assignment?userId=${person.id}`)).source;
  assert.deepEqual(await Promise.all(people.map(sourceOf)), ['person', 'team', 'organisation']);
  await admin.patch(`/users/${employee.id}`, { scheduleId: null });
  assert.equal(await sourceOf(employee), 'team');
});

test('a schedule made for everyone holds from today, and a repeat of it assigns nothing', async (t) => {
  const { admin, employee, clock, putOn, statuses } = await calendarCompany(t);
  const mondays = { ...only(1), forEveryone: true, clientId: 'usual week' };
  clock.set('2027-03-03T08:00Z');
  await admin.post('/schedules', mondays);
  clock.set('2027-03-04T08:00Z');
  await putOn(only(4));
  await admin.post('/schedules', mondays);
  clock.set('2027-03-05T08:00Z');
  assert.deepEqual(statuses(employee, '2027-03-02', '2027-03-04'), ['absent', null, 'absent']);
});

const WAYS_OFF_SATURDAYS = {
  'editing a schedule': ({ admin }, id) => admin.patch(`/schedules/${id}`, { workdays: [1, 2] }),
  'deleting a schedule': ({ admin }, id) => admin.delete(`/schedules/${id}`),
  'assigning another': ({ putOn, team }) => putOn(OFFICE, { teamId: team.id }),
  'leaving a team': ({ admin, employee }) => admin.patch(`/users/${employee.id}`, { teamId: null }),
};

for (const [way, change] of Object.entries(WAYS_OFF_SATURDAYS)) {
  test(`C11: ${way} applies from today and rewrites no earlier day`, async (t) => {
    const company = await calendarCompany(t);
    const { employee, team, clock, putOn, days, statuses } = company;
    const { id } = await putOn(SHOP, { teamId: team.id });
    clock.set('2027-03-08T07:00Z');
    const before = days(employee, '2027-03-01', '2027-03-07');
    await change(company, id);
    clock.set('2027-03-14T00:00Z');

    assert.deepEqual(days(employee, '2027-03-01', '2027-03-07'), before);
    assert.deepEqual(statuses(employee, '2027-03-06', '2027-03-08'), ['absent', null, 'absent']);
    assert.deepEqual(statuses(employee, '2027-03-13'), [null]);
  });
}

test("C11: deleting a team leaves the days of its former staff on the team's schedule", async (t) => {
  const { admin, employee, supervisor, team, clock, putOn, days } = await calendarCompany(t);
  await putOn(SHOP, { teamId: team.id });
  clock.set('2027-03-08T07:00Z');
  const before = days(employee, '2027-03-01', '2027-03-07');
  for (const { id } of [employee, supervisor]) await admin.patch(`/users/${id}`, { active: false });
  await admin.delete(`/teams/${team.id}`);
  assert.deepEqual(days(employee, '2027-03-01', '2027-03-07'), before);
});

test('C11: a schedule can start on an earlier day, after a preview, or on a later one', async (t) => {
  const { admin, employee, clock, work, putOn, hours } = await calendarCompany(t);
  await work(employee, '2027-03-01T22:00Z', '2027-03-02T06:00Z');
  const { id } = await admin.post('/schedules', NIGHTS);
  const backdated = { userId: employee.id, scheduleId: id, effectiveFrom: '2027-03-01' };
  const { people } = await admin.patch('/schedule-assignment?preview=true', backdated);
  assert.deepEqual(people[0].changes.slice(-2), [
    { figure: 'hours', before: 0, after: 8 },
    { figure: 'unresolved', before: 1, after: 0 },
  ]);
  await admin.patch('/schedule-assignment', backdated);
  assert.deepEqual(hours(employee, '2027-03-01'), [8]);
  assert.deepEqual((await admin.get('/clock-corrections/unresolved')).items, []);

  const shop = await putOn(SHOP, { userId: employee.id, effectiveFrom: '2027-03-08' });
  const assignment = () => admin.get(`/schedule-assignment?userId=${employee.id}`);
  assert.equal((await assignment()).scheduleId, id);
  assert.deepEqual((await assignment()).planned, [{ effectiveFrom: '2027-03-08', schedule: shop }]);
  clock.set('2027-03-08T00:00Z');
  assert.equal((await assignment()).scheduleId, shop.id);
  assert.deepEqual((await admin.get(`/schedules/${id}`)).holders, []);
});

test('each change to a schedule is audited with what it was', async (t) => {
  const { admin, team, putOn, auditTexts } = await calendarCompany(t);
  const { id } = await putOn(only(1), { teamId: team.id });
  await admin.patch(`/schedules/${id}`, { workdays: [7, 6], end: '18:00' });
  assert.deepEqual((await auditTexts()).slice(0, 4), [
    'Changed the hours of Day 1 from 9:00 AM–5:00 PM to 9:00 AM–6:00 PM, starting Mar 1, 2027',
    'Changed the working days of Day 1 from Monday to Saturday and Sunday, starting Mar 1, 2027',
    'Put Sales on the schedule Day 1, starting Mar 1, 2027',
    'Added the schedule Day 1, 9:00 AM to 5:00 PM',
  ]);
});

test('a bad schedule is refused by field, whether new or edited, and a repeat makes no second', async (t) => {
  const { admin } = await calendarCompany(t);
  const stored = await admin.post('/schedules', { ...OFFICE, clientId: 'once' });
  for (const [field, value] of [
    ['workdays', []],
    ['end', '09:00'],
    ['start', '9am'],
    ['turnover', '10:00'],
    ['breakMin', 1.5],
  ]) {
    const bad = { [field]: value };
    assert.deepEqual(refusal(await admin.send('POST', '/schedules', { ...OFFICE, ...bad })), [
      422,
      field,
    ]);
    assert.deepEqual(refusal(await admin.send('PATCH', `/schedules/${stored.id}`, bad)), [
      422,
      field,
    ]);
  }
  assert.equal(
    (await admin.send('POST', '/schedules', { ...OFFICE, clientId: 'once' })).status,
    200,
  );
  assert.deepEqual((await admin.get('/schedules')).items, [stored]);
});

test('A6: schedules stay inside their organisation, and only its Admins change them', async (t) => {
  const company = await calendarCompany(t);
  const { admin, supervisor, employee, outsider, team } = company;
  const { admin: stranger } = await foundCompany(company, { domain: 'other.example' });
  const { id } = await admin.post('/schedules', OFFICE);

  for (const method of ['GET', 'PATCH', 'DELETE']) {
    assert.equal((await stranger.send(method, `/schedules/${id}`)).status, 404);
    assert.equal((await supervisor.send(method, `/schedules/${id}`)).status, 403);
  }
  for (const [field, value] of Object.entries({
    scheduleId: id,
    userId: employee.id,
    teamId: team.id,
  })) {
    const body = { scheduleId: null, [field]: value };
    assert.deepEqual(refusal(await stranger.send('PATCH', '/schedule-assignment', body)), [
      422,
      field,
    ]);
  }
  assert.deepEqual((await stranger.get('/schedules')).items, []);
  assert.equal(
    (await supervisor.send('GET', `/schedule-assignment?userId=${outsider.id}`)).status,
    404,
  );
});
