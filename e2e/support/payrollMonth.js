// March 2027 at a hotel in London. It begins on a Monday, Friday the 26th is a holiday, and the
// clocks go forward at 01:00 on Sunday the 28th.
import { foundCompany } from '@punchline/dev/testing/company.js';
import { grantLeave } from '@punchline/dev/testing/leave.js';
import { workAt } from '@punchline/dev/testing/timesheets.js';

const CLOCKS_GO_FORWARD = Date.UTC(2027, 2, 28, 1);

function london(day, time) {
  const shown = Date.UTC(2027, 2, day, ...time.split(':').map(Number));
  return shown < CLOCKS_GO_FORWARD ? shown : shown - 3_600_000;
}

/** `usual` and the `odd` days' times are `[in, out]`. An out before its in is the next morning's. */
async function work(clock, person, { days, usual, odd = {} }) {
  for (const day of days) {
    const times = odd[day] ?? usual;
    await workAt(
      clock,
      person,
      ...times.map((time) => london(time < times[0] ? day + 1 : day, time)),
    );
  }
}

async function setUp(server) {
  server.clock.set('2027-02-28T10:00Z');
  const { admin, hire } = await foundCompany(server, {
    organisation: { timeZone: 'Europe/London' },
  });
  await admin.patch('/organisation', { dailyOvertimeHours: 8, weeklyOvertimeHours: 40 });
  await admin.patch(`/users/${admin.id}`, { expectedToClockIn: false });

  const shop = await admin.post('/schedules', {
    name: 'Shop',
    workdays: [2, 3, 4, 5, 6],
    start: '10:00',
    end: '18:30',
    breakMin: 30,
  });
  const nights = await admin.post('/schedules', {
    name: 'Nights',
    workdays: [3, 4, 5, 6],
    start: '22:00',
    end: '06:00',
  });
  const security = await admin.post('/teams', { name: 'Security' });
  await admin.patch(`/teams/${security.id}`, { scheduleId: nights.id });

  async function employ(name, fields) {
    const person = await hire(name);
    await admin.patch(`/users/${person.id}`, fields);
    return person;
  }

  return {
    ...{ admin, hire, employ, shop, nights, security },
    holiday: await admin.post('/holidays', { date: '2027-03-26', name: 'Good Friday' }),
    olivia: await employ('Olivia Office', { staffNumber: 'E-01' }),
    tom: await employ('Tom Sábado', { staffNumber: 'E-02', scheduleId: shop.id }),
    nina: await employ('Nina Night', { staffNumber: 'E-03', teamId: security.id }),
    lena: await employ('Lena Leaver', { staffNumber: 'E-04' }),
  };
}

/** Lives the month through the API, and leaves the clock on 2 April. */
export async function liveMarch(server) {
  const { clock } = server;
  const hotel = await setUp(server);
  const { admin, olivia, tom, nina, lena } = hotel;
  const office = ['09:00', '17:00'];

  await grantLeave(admin, olivia, '2027-03-12', '2027-03-12', { halfDay: true });
  await grantLeave(admin, lena, '2027-03-05', '2027-03-07', { type: 'unpaid' });
  const sickLeave = await grantLeave(admin, tom, '2027-03-18', '2027-03-19', { type: 'sick' });

  await work(clock, lena, { days: [1, 2, 3, 4, 8, 9, 10], usual: office });
  clock.set(london(11, '08:00'));
  await admin.patch(`/users/${lena.id}`, { active: false });

  clock.set(london(15, '08:00'));
  const joe = await hotel.employ('Joe Joiner', { staffNumber: 'E-05' });
  await work(clock, joe, { days: [15, 16, 17, 18, 19, 22, 23, 24, 25, 29, 30, 31], usual: office });

  await work(clock, olivia, {
    days: [1, 2, 3, 4, 5, 8, 9, 10, 11, 12, 15, 16, 17, 18, 19, 23, 24, 25, 29, 30, 31],
    usual: office,
    odd: { 3: ['09:25', '17:00'], 12: ['13:00', '17:00'], 16: ['09:00'] },
  });
  await work(clock, tom, {
    days: [2, 3, 4, 5, 6, 8, 9, 10, 11, 12, 13, 16, 17, 20, 23, 24, 25, 27, 30, 31],
    usual: ['10:00', '18:30'],
    odd: { 8: ['12:00', '16:00'], 23: ['10:00', '20:30'] },
  });
  await work(clock, nina, {
    days: [3, 4, 5, 6, 10, 11, 12, 13, 17, 18, 19, 20, 24, 25, 27, 31],
    usual: ['22:00', '06:00'],
    odd: { 11: ['22:15', '06:00'] },
  });

  clock.set('2027-04-02T09:00Z');
  return { ...hotel, joe, sickLeave };
}
