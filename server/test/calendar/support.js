import { workAt } from '@punchline/dev/testing/timesheets.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { HOUR } from '@punchline/rules/time';
import { attendanceOf } from '../../src/calendar/attendance.js';
import { loadCalendar } from '../../src/calendar/calendar.js';

// The server's own zone must never matter, so it is one that no test's organisation is in.
process.env.TZ = 'America/St_Johns';

export const OFFICE = { name: 'Office', workdays: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' };
export const SHOP = { name: 'Shop', workdays: [2, 3, 4, 5, 6], start: '10:00', end: '18:00' };
export const NIGHTS = {
  name: 'Nights',
  workdays: [1, 2, 3, 4, 5, 6, 7],
  start: '22:00',
  end: '06:00',
};

/** A staffed company, founded on Monday 1 March 2027 at 08:00 UTC unless `now` says otherwise. */
export async function calendarCompany(test, options) {
  const company = await companyFor(test, options);
  const { db, clock, admin } = company;

  function days(person, from, to = from) {
    const now = clock();
    const calendar = loadCalendar(db, admin.user.orgId, now);
    return attendanceOf(db, calendar, { userId: person.id, from, to, now });
  }

  async function putOn(hours, assignment) {
    const schedule = await admin.post('/schedules', hours);
    await admin.patch('/schedule-assignment', { scheduleId: schedule.id, ...assignment });
    return schedule;
  }

  return {
    ...company,
    days,
    putOn,
    work: (person, ...instants) => workAt(clock, person, ...instants),
    statuses: (...range) => days(...range).map((day) => day.status),
    hours: (...range) => days(...range).map((day) => day.workedMs / HOUR),
    auditTexts: async () =>
      (await admin.get('/audit-log')).items.map(({ text }) => text.replace(/\s/g, ' ')),
  };
}

/** The status of a refusal, and the fields that it blames. */
export const refusal = ({ status, body }) => [status, ...Object.keys(body.error?.fields ?? {})];
