import { randomUUID } from 'node:crypto';
import { askForLeave, leaveFrom } from '@punchline/dev/testing/leave.js';

const reason = 'After the lock';
const effectiveFrom = '2027-03-01';

/**
 * Each way to reach into the hotel's locked March, as `[status, person, route, id, body]`. What
 * would change it is a 409. The rest go through, and must leave it alone.
 */
export async function attemptsOnMarch(hotel) {
  const { admin, olivia, tom, nina, lena, joe, shop, nights, security, holiday, sickLeave } = hotel;
  const [event] = (await admin.get(`/clock-events?userId=${nina.id}`)).items;
  const missedDay = { type: 'in', at: '2027-03-22T09:00:00Z', reason };
  const lateTap = (type, at) => ({ type, at, source: 'queued', clientId: randomUUID() });
  const leave = () => askForLeave(joe, '2027-03-17', '2027-03-17', { halfDay: true });
  const [firstLeave, secondLeave] = [await leave(), await leave()];
  const firstRequest = await olivia.post('/correction-requests', missedDay);
  const secondRequest = await tom.post('/correction-requests', missedDay);
  const feast = { date: '2027-03-22', name: 'Feast' };

  return [
    [201, joe, 'POST /clock-events', null, lateTap('in', '2027-03-28T09:00:00Z')],
    [201, joe, 'POST /clock-events', null, lateTap('out', '2027-03-28T12:00:00Z')],
    [201, nina, 'POST /clock-events', null, lateTap('out', '2027-04-01T02:00:00Z')],
    [409, admin, 'POST /clock-corrections', null, { ...missedDay, userId: olivia.id }],
    [409, admin, 'POST /clock-corrections', null, { eventId: event.id, void: true, reason }],
    [
      409,
      admin,
      'POST /clock-corrections',
      null,
      { eventId: event.id, at: '2027-04-01T20:00:00Z', reason },
    ],
    [409, joe, 'POST /correction-requests', null, { ...missedDay, at: '2027-03-20T09:00:00Z' }],
    [409, admin, 'POST /correction-requests/:id/approve', firstRequest.id],
    [200, admin, 'POST /correction-requests/:id/reject', firstRequest.id, { reviewNote: reason }],
    [200, tom, 'POST /correction-requests/:id/cancel', secondRequest.id],

    [201, olivia, 'POST /leave-requests', null, leaveFrom('2027-03-22')],
    [
      409,
      admin,
      'POST /leave-requests/record',
      null,
      { ...leaveFrom('2027-03-23'), userId: joe.id },
    ],
    [409, admin, 'POST /leave-requests/:id/approve', firstLeave.id],
    [200, admin, 'POST /leave-requests/:id/reject', firstLeave.id, { reviewNote: reason }],
    [200, joe, 'POST /leave-requests/:id/cancel', secondLeave.id],
    [409, admin, 'POST /leave-requests/:id/revoke', sickLeave.id, { reason }],

    [409, admin, 'POST /holidays', null, feast],
    [409, admin, 'POST /holidays/batch', null, { holidays: [feast] }],
    [409, admin, 'PATCH /holidays/:id', holiday.id, { date: '2027-05-03' }],
    [409, admin, 'DELETE /holidays/:id', holiday.id],

    [
      201,
      admin,
      'POST /schedules',
      null,
      { name: 'Early', workdays: [1], start: '06:00', end: '14:00', effectiveFrom },
    ],
    [409, admin, 'PATCH /schedules/:id', shop.id, { breakMin: 60, effectiveFrom }],
    [409, admin, 'PATCH /schedule-assignment', null, { scheduleId: shop.id, effectiveFrom }],
    [409, admin, 'PATCH /users/:id', olivia.id, { scheduleId: shop.id, effectiveFrom }],
    [409, admin, 'PATCH /teams/:id', security.id, { scheduleId: shop.id, effectiveFrom }],
    [409, admin, 'PATCH /organisation', null, { lateGraceMin: 30, effectiveFrom }],
    [409, admin, 'PATCH /organisation', null, { workStart: '08:00', effectiveFrom }],
    [409, admin, 'PATCH /organisation', null, { timeZone: 'Asia/Tokyo', effectiveFrom }],
    [409, admin, 'PATCH /organisation', null, { weeklyOvertimeHours: 30, effectiveFrom }],

    [
      200,
      admin,
      'PATCH /organisation',
      null,
      { workStart: '08:00', lateGraceMin: 0, timeZone: 'Asia/Tokyo' },
    ],
    [200, admin, 'PATCH /organisation', null, { dailyOvertimeHours: 6, weekStartsOn: 3 }],
    [200, admin, 'PATCH /schedules/:id', shop.id, { workdays: [1], breakMin: 60 }],
    [
      200,
      admin,
      'PATCH /schedules/:id',
      nights.id,
      { start: '01:00', end: '09:00', effectiveFrom: '2027-04-01' },
    ],
    [200, admin, 'PATCH /users/:id', olivia.id, { expectedToClockIn: false }],
    [200, admin, 'PATCH /users/:id', nina.id, { teamId: null }],
    [200, admin, 'PATCH /users/:id', admin.id, { expectedToClockIn: true }],
    [200, admin, 'PATCH /users/:id', lena.id, { active: true }],
    [200, admin, 'PATCH /users/:id', tom.id, { active: false, scheduleId: null }],
    [201, admin, 'POST /teams', null, { name: 'Kitchen' }],
    [204, admin, 'DELETE /teams/:id', security.id],
    [204, admin, 'DELETE /schedules/:id', shop.id],
  ];
}
