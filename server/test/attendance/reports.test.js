import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { grantLeave } from '@punchline/dev/testing/leave.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { csvRows, toRecords, workAt } from '@punchline/dev/testing/timesheets.js';

const march = (day, time) => `2027-03-${String(day).padStart(2, '0')}T${time}Z`;
const namesIn = ({ rows }) => rows.map((row) => row.name);
const rowOf = ({ rows }, person) => rows.find((row) => row.userId === person.id);

test('the calendar gives every day of the month with its status, hours and totals', async (t) => {
  const { clock, employee } = await companyFor(t);
  await workAt(
    clock,
    employee,
    march(1, '09:00'),
    march(1, '17:30'),
    march(2, '09:20'),
    march(2, '17:20'),
  );
  await workAt(clock, employee, march(4, '08:55'));
  clock.set(march(5, '08:00'));

  const { days, totals, today } = await employee.get('/attendance?month=2027-03');
  assert.equal(days.length, 31);
  assert.equal(today, '2027-03-05');
  assert.deepEqual(
    days.slice(0, 5).map((day) => [day.date, day.status, day.hours, day.missingClockOut]),
    [
      ['2027-03-01', 'present', 8.5, false],
      ['2027-03-02', 'late', 8, false],
      ['2027-03-03', 'absent', 0, false],
      ['2027-03-04', 'present', 0, true],
      ['2027-03-05', null, 0, false],
    ],
  );
  const { present, late, lateMinutes, absent, hours, unresolved } = totals;
  assert.deepEqual([present, late, lateMinutes, absent, hours, unresolved], [3, 1, 20, 1, 16.5, 1]);
});

test('C1: hours are summed exactly and rounded once, and seconds add up', async (t) => {
  const { clock, admin, employee } = await companyFor(t);
  for (const day of [1, 2, 3])
    await workAt(clock, employee, march(day, '09:00'), march(day, '09:20'));

  const { days, totals } = await employee.get('/attendance');
  assert.deepEqual(
    days.slice(0, 3).map((day) => day.hours),
    [0.33, 0.33, 0.33],
  );
  assert.deepEqual([totals.hours, totals.seconds], [1, 3600]);
  assert.equal(rowOf(await admin.get('/reports/attendance?month=2027-03'), employee).hours, 1);
});

test('A6: calendars, reports, counts and files keep to the reader’s scope', async (t) => {
  const company = await companyFor(t);
  const { admin, supervisor, employee, outsider, team } = company;
  const { admin: stranger } = await foundCompany(company, { domain: 'other.example' });
  const statusFor = async (reader, path) => (await reader.send('GET', path)).status;
  const calendarOf = (person) => `/attendance?month=2027-03&userId=${person.id}`;

  assert.equal(await statusFor(supervisor, calendarOf(employee)), 200);
  assert.equal(await statusFor(supervisor, calendarOf(outsider)), 404);
  assert.equal(await statusFor(employee, calendarOf(supervisor)), 404);
  assert.equal(await statusFor(stranger, calendarOf(employee)), 404);
  assert.equal(await statusFor(stranger, `/reports/attendance?teamId=${team.id}`), 404);
  assert.equal(await statusFor(employee, '/reports/attendance'), 403);
  assert.equal(await statusFor(employee, '/reports/attendance/today'), 403);

  const sales = ['Eve Evans', 'Sam Super'];
  assert.deepEqual(namesIn(await supervisor.get('/reports/attendance')), sales);
  assert.deepEqual(namesIn(await admin.get(`/reports/attendance?teamId=${team.id}`)), sales);
  assert.equal((await supervisor.get('/reports/attendance/today')).headcount.people, 2);
  const file = toRecords(csvRows(await supervisor.get('/reports/attendance?format=csv')));
  assert.deepEqual(
    file.map((record) => record.Name),
    sales,
  );
});

test('today’s summary counts who is in now, late, absent and on leave, and holds no rows', async (t) => {
  const { clock, admin, supervisor, employee, outsider } = await companyFor(t);
  await grantLeave(admin, outsider, '2027-03-01');
  await workAt(clock, supervisor, march(1, '08:30'), march(1, '09:15'));
  await workAt(clock, employee, march(1, '09:20'));

  assert.deepEqual(await admin.get('/reports/attendance/today'), {
    date: '2027-03-01',
    headcount: { people: 4, expected: 3, clockedIn: 1, present: 2, late: 1, absent: 1, leave: 1 },
  });
  await admin.patch(`/users/${admin.id}`, { expectedToClockIn: false });
  assert.equal((await admin.get('/reports/attendance/today')).headcount.expected, 2);
});

test('someone on a night shift is in now after midnight, and the shift counts once', async (t) => {
  const { clock, admin, employee } = await companyFor(t);
  const nights = await admin.post('/schedules', {
    name: 'Nights',
    workdays: [1, 2, 3, 4, 5],
    start: '22:00',
    end: '06:00',
  });
  await admin.patch(`/users/${employee.id}`, { scheduleId: nights.id });
  await workAt(clock, employee, march(1, '22:00'));
  clock.set(march(2, '02:00'));

  const { clockedIn, inSince, present } = rowOf(await admin.get('/reports/attendance'), employee);
  assert.deepEqual([clockedIn, inSince, present], [true, '2027-03-01T22:00:00.000Z', 0]);
  assert.equal(rowOf(await admin.get('/reports/attendance?date=2027-03-01'), employee).present, 1);
});

test('someone who arrives before midnight for a midnight shift is in now', async (t) => {
  const { clock, admin, employee } = await companyFor(t);
  const bakery = { name: 'Bakery', workdays: [1, 2, 3, 4, 5], start: '00:00', end: '08:00' };
  const { id: scheduleId } = await admin.post('/schedules', bakery);
  await admin.patch(`/users/${employee.id}`, { scheduleId });
  await workAt(clock, employee, march(2, '23:55'));
  const { clockedIn, present } = rowOf(await admin.get('/reports/attendance'), employee);
  assert.deepEqual([clockedIn, present], [true, 0]);
});

test('A5: people are in the reports of the days that they were employed, and no others', async (t) => {
  const { clock, admin, hire, outsider } = await companyFor(t);
  clock.set(march(10, '18:00'));
  await admin.patch(`/users/${outsider.id}`, { active: false });
  clock.set('2027-04-05T08:00Z');
  await hire('Álvaro Ruiz');
  const listed = async (period) => namesIn(await admin.get(`/reports/attendance?${period}`));

  assert.deepEqual(await listed('month=2027-03'), [
    'Ada Admin',
    'Eve Evans',
    'Otto Olsen',
    'Sam Super',
  ]);
  assert.deepEqual(await listed('date=2027-03-11'), ['Ada Admin', 'Eve Evans', 'Sam Super']);
  assert.deepEqual(await listed('month=2027-04'), [
    'Ada Admin',
    'Álvaro Ruiz',
    'Eve Evans',
    'Sam Super',
  ]);
  assert.deepEqual(await listed('date=2027-01-05'), []);
});

test('the CSV matches the narrowed table, keeps accents, and keeps a formula as text', async (t) => {
  const { clock, admin, hire } = await companyFor(t, {
    organisation: { timeZone: 'Asia/Kathmandu' },
  });
  const [zoe, formula] = [await hire('Zoë "Z", Ñu'), await hire('=1+1')];
  await workAt(clock, formula, march(2, '03:15'));
  await workAt(clock, zoe, march(2, '03:45'), march(2, '11:15'));

  const path = '/reports/attendance?format=csv';
  const { headers, body } = await admin.send('GET', `${path}&only=present`);
  assert.match(headers.get('Content-Disposition'), /attendance-2027-03-02\.csv/);
  assert.deepEqual([...body.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
  assert.deepEqual(csvRows(body).slice(1), [
    ["'=1+1", null, 'Present', '09:00', null, 1, 0, 0, 0, 0, 0, 0, 0],
    ['Zoë "Z", Ñu', null, 'Late', '09:30', '17:00', 1, 1, 0, 0, 7.5, 27000, 0, 0],
  ]);

  const spanish = await admin.get(`${path}&month=2027-03&q=zoe`, undefined, {
    'Accept-Language': 'es',
  });
  assert.deepEqual(
    toRecords(csvRows(spanish)).map((record) => record.Horas),
    [7.5],
  );
});

test('a bad period is a 422, and the first and last months that exist are answered', async (t) => {
  const { admin } = await companyFor(t);
  for (const query of [
    'month=2027-13',
    'date=2027-02-30',
    'date=2027-03-01&month=2027-03',
    'format=pdf',
    'only=name',
  ]) {
    assert.equal((await admin.send('GET', `/reports/attendance?${query}`)).status, 422, query);
  }
  for (const month of ['1970-01', '2199-12']) {
    assert.equal((await admin.get(`/attendance?month=${month}`)).days.length, 31);
    assert.equal((await admin.get(`/reports/attendance?month=${month}`)).totals.absent, 0);
  }
});
