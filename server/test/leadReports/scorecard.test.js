import assert from 'node:assert/strict';
import test from 'node:test';
import { importFile } from '@punchline/dev/testing/imports.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { statusIdsOf } from '@punchline/dev/testing/statuses.js';
import { HOUR } from '@punchline/rules/time';

const WEEK = '/reports/scorecard?from=2027-03-01&to=2027-03-05';
const namesOn = async (person, path = WEEK) =>
  (await person.get(path)).rows.map(({ name }) => name);

async function workAWeek({ employee, clock }) {
  const at = (day, time) => clock.set(`2027-03-0${day}T${time}:00Z`);
  const tap = (type) =>
    employee.post('/clock-events', { type, source: 'online', clientId: `${clock()}` });
  const { Won, Lost } = await statusIdsOf(employee);
  const add = (value) => employee.post('/leads', { name: 'Lead', value });
  const [won, lost, slow] = [await add(1200.5), await add(70), await add(5), await add(9)];
  const remind = (day) =>
    employee.post('/reminders', { leadId: slow.id, dueAt: `2027-03-0${day}T10:00:00Z` });
  const finish = ({ id }) => employee.patch(`/reminders/${id}`, { done: true });
  const [dayLate, sameDay] = [await remind(1), await remind(2), await remind(3), await remind(4)];

  at(1, '09:00');
  await tap('in');
  await employee.patch(`/leads/${won.id}`, { statusId: Won });
  at(1, '11:00');
  await employee.patch(`/leads/${lost.id}`, { statusId: Lost });
  at(1, '17:00');
  await tap('out');
  at(2, '09:30');
  await tap('in');
  at(2, '17:00');
  await finish(dayLate);
  await finish(sameDay);
  await tap('out');
  at(4, '18:00');
}

test("the scorecard sets a person's attendance beside their sales and follow-ups", async (t) => {
  const company = await companyFor(t);
  await workAWeek(company);
  assert.deepEqual((await company.supervisor.get(WEEK)).rows[0], {
    userId: company.employee.id,
    name: 'Eve Evans',
    staffNumber: null,
    active: true,
    present: 2,
    late: 1,
    absent: 2,
    leave: 0,
    hours: 15.5,
    attendanceRate: 0.5,
    punctualityRate: 0.5,
    won: 1,
    lost: 1,
    conversionRate: 0.5,
    wonValue: 1200.5,
    newLeads: 4,
    contacted: 3,
    firstContactMs: 3 * HOUR,
    followUpsDue: 3,
    followUpsOnTime: 1,
    followUpRate: 1 / 3,
  });
});

test('imported leads are not counted as waiting for a first contact', async (t) => {
  const company = await companyFor(t);
  await workAWeek(company);
  const file = 'Name,Status,Owner\nOld Client,Contacted,Eve Evans\nCold Lead,New,Eve Evans\n';
  assert.equal((await importFile(company.admin, file)).created, 2);
  const { newLeads, contacted } = (await company.supervisor.get(WEEK)).rows[0];
  assert.deepEqual({ newLeads, contacted }, { newLeads: 4, contacted: 3 });
});

test('L6: nobody is marked down for follow-ups that were overdue when they took over', async (t) => {
  const company = await companyFor(t);
  const { admin, supervisor, employee, clock } = company;
  await workAWeek(company);
  const [{ leadId }] = (await employee.get('/reminders')).items;
  await employee.post('/reminders', { leadId, dueAt: '2027-03-05T10:00:00Z' });
  await admin.patch(`/leads/${leadId}`, { ownerId: supervisor.id });
  clock.set('2027-03-06T10:00:00Z');

  assert.equal((await supervisor.get('/reminders')).items.length, 3);
  const { name, followUpsDue } = (await supervisor.get(WEEK)).rows[1];
  assert.deepEqual([name, followUpsDue], ['Sam Super', 1]);
});

test('the CSV holds the same figures, leaves a rate with no divisor blank and keeps a name as text', async (t) => {
  const company = await companyFor(t);
  await workAWeek(company);
  await company.hire('=SUM1', { teamId: company.team.id });
  const { body, headers } = await company.supervisor.send('GET', `${WEEK}&format=csv`);
  const [header, newcomer, employee] = body.toString().split('\r\n');
  assert.match(headers.get('Content-Disposition'), /scorecard-2027-03-01-2027-03-05\.csv/);
  assert.match(header, /^\ufeffName,Staff number,Days present,.*,Follow-ups on time \(%\)$/);
  assert.equal(newcomer, "'=SUM1,,0,0,0,0,0,,,0,0,,0,0,0,,0,0,");
  assert.equal(employee, 'Eve Evans,,2,1,2,0,15.5,50,50,1,1,50,1200.5,4,3,3,3,1,33.3');
});

test('A5, A6: it lists those in scope, and someone who has left only while they took part', async (t) => {
  const company = await companyFor(t);
  const { admin, supervisor, employee } = company;
  await workAWeek(company);
  assert.equal((await employee.send('GET', WEEK)).status, 403);
  await admin.patch(`/users/${employee.id}`, { active: false });
  assert.deepEqual(await namesOn(supervisor), ['Eve Evans', 'Sam Super']);
  assert.deepEqual(await namesOn(admin, '/reports/scorecard?from=2027-03-08&to=2027-03-12'), [
    'Ada Admin',
    'Otto Olsen',
    'Sam Super',
  ]);
});

test('the range is required, in order and at most 366 days', async (t) => {
  const { admin } = await companyFor(t);
  const ask = async (range) => (await admin.send('GET', `/reports/scorecard?${range}`)).status;
  const ranges = [
    '',
    'from=x&to=y',
    'from=2027-03-02&to=2027-03-01',
    'from=2027-01-01&to=2028-01-02',
  ];
  assert.deepEqual(await Promise.all(ranges.map(ask)), [422, 422, 422, 422]);
  assert.equal(await ask('from=2028-01-01&to=2028-12-31'), 200);
});
