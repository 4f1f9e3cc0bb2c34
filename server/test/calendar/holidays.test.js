import assert from 'node:assert/strict';
import test from 'node:test';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { grantLeave } from '@punchline/dev/testing/leave.js';
import { NIGHTS, calendarCompany, refusal } from './support.js';

const FOUNDERS_DAY = { date: '2027-03-02', name: "Founder's Day" };

test('C9: nobody is absent or late on a holiday, and work on one shows as present', async (t) => {
  const { admin, employee, outsider, supervisor, clock, putOn, work, days } =
    await calendarCompany(t);
  await admin.post('/holidays', FOUNDERS_DAY);
  await admin.post('/holidays', { date: '2027-03-06', name: 'A Saturday' });
  await putOn(NIGHTS, { userId: supervisor.id });
  await work(supervisor, '2027-03-02T01:00Z', '2027-03-02T06:00Z');
  await work(employee, '2027-03-02T11:00Z', '2027-03-02T13:00Z');
  clock.set('2027-03-08T00:00Z');

  const shown = (person, date) => days(person, date).flatMap((day) => [day.status, day.holiday]);
  assert.deepEqual(shown(employee, '2027-03-02'), ['present', 0]);
  assert.deepEqual(shown(outsider, '2027-03-02'), ['holiday', 1]);
  assert.deepEqual(shown(outsider, '2027-03-06'), ['holiday', 0]);
  assert.deepEqual(shown(supervisor, '2027-03-01'), ['late', 0]);
  assert.deepEqual(shown(supervisor, '2027-03-02'), ['holiday', 1]);
});

test('adding, moving or removing a holiday recounts the leave that covers it', async (t) => {
  const { admin, employee, statuses } = await calendarCompany(t);
  await grantLeave(admin, employee, '2027-03-02', '2027-03-03');
  const counted = async () => [
    (await employee.get('/leave-balance?year=2027')).approved,
    ...statuses(employee, '2027-03-02', '2027-03-03'),
  ];
  const { id } = await admin.post('/holidays', FOUNDERS_DAY);
  assert.deepEqual(await counted(), [1, 'holiday', 'leave']);
  await admin.patch(`/holidays/${id}`, { date: '2027-03-03' });
  assert.deepEqual(await counted(), [1, 'leave', 'holiday']);
  await admin.delete(`/holidays/${id}`);
  assert.deepEqual(await counted(), [2, 'leave', 'leave']);
});

test('a date has one holiday, however often it is sent', async (t) => {
  const { admin, employee } = await calendarCompany(t);
  const send = (fields) => admin.send('POST', '/holidays', { ...FOUNDERS_DAY, ...fields });
  assert.equal((await send({ clientId: 'once' })).status, 201);
  assert.equal((await send({ clientId: 'once' })).status, 200);
  assert.deepEqual(refusal(await send()), [422, 'date']);
  assert.deepEqual(refusal(await send({ date: '2027-02-29' })), [422, 'date']);

  const holidays = [
    { ...FOUNDERS_DAY, name: 'Again' },
    { date: '2028-01-01', name: 'New Year' },
  ];
  await admin.post('/holidays/batch', { holidays });
  await admin.post('/holidays/batch', { holidays });
  const names = async (path) => (await employee.get(path)).items.map(({ name }) => name);
  assert.deepEqual(await names('/holidays'), ["Founder's Day", 'New Year']);
  assert.deepEqual(await names('/holidays?year=2028'), ['New Year']);
});

test('A6: holidays stay inside their organisation, and only its Admins change them', async (t) => {
  const company = await calendarCompany(t);
  const { admin: stranger } = await foundCompany(company, { domain: 'other.example' });
  const { id } = await company.admin.post('/holidays', FOUNDERS_DAY);
  for (const method of ['PATCH', 'DELETE']) {
    assert.equal((await stranger.send(method, `/holidays/${id}`)).status, 404);
    assert.equal((await company.supervisor.send(method, `/holidays/${id}`)).status, 403);
  }
  company.clock.set('2027-03-03T00:00Z');
  assert.equal((await stranger.get('/attendance?month=2027-03')).days[1].status, 'absent');
});

test("the country's list is offered by region, a day at a time, with those already added marked", async (t) => {
  const { admin } = await calendarCompany(t, { organisation: { country: 'GB' } });
  await admin.post('/holidays', { date: '2027-12-25', name: 'Christmas' });
  const offered = async (query = '') =>
    (await admin.get(`/holiday-suggestions?year=2027${query}`)).holidays;
  const on = (holidays, date) => holidays.find((holiday) => holiday.date === date);

  assert.equal(on(await offered(), '2027-03-26').name, 'Good Friday');
  assert.equal(on(await offered(), '2027-12-25').isAdded, true);
  assert.equal(on(await offered(), '2027-11-30'), undefined);
  assert.match(on(await offered('&region=SCT'), '2027-11-30').name, /Andrew/);
  assert.deepEqual(refusal(await admin.send('GET', '/holiday-suggestions?year=2027&region=ZZ')), [
    422,
    'region',
  ]);

  await admin.patch('/organisation', { country: 'TR' });
  assert.equal((await offered()).filter(({ name }) => name.includes('Eid al-Fitr')).length, 3);
  await admin.patch('/organisation', { country: 'TV' });
  assert.deepEqual(await offered(), []);
});

test('a holiday counts for nobody who was deactivated that day, or joined after work would have begun', async (t) => {
  const { admin, employee, outsider, hire, clock, days } = await calendarCompany(t);
  await admin.post('/holidays', FOUNDERS_DAY);
  clock.set('2027-03-02T07:00Z');
  await admin.patch(`/users/${outsider.id}`, { active: false });
  clock.set('2027-03-02T19:00Z');
  const joiner = await hire('Joe Joiner');
  const counted = (person) => days(person, FOUNDERS_DAY.date)[0].holiday;
  assert.deepEqual([employee, outsider, joiner].map(counted), [1, 0, 0]);
});
