import { randomUUID } from 'node:crypto';
import { MONDAY_TO_FRIDAY, isOvernight } from '@punchline/rules/attendance/shifts';
import { MINUTE, addDays, weekdayOf } from '@punchline/rules/time';

const FITTERS = {
  name: 'Fitters',
  workdays: MONDAY_TO_FRIDAY,
  start: '09:00',
  end: '17:00',
  breakMin: 30,
};

const SHIFT_WORKERS = {
  'Elena Rossi': {
    name: 'Showroom',
    workdays: [2, 3, 4, 5, 6],
    start: '10:00',
    end: '18:30',
    breakMin: 30,
  },
  'Tom Adeyemi': { name: 'Night workshop', workdays: [1, 2, 3, 4], start: '22:00', end: '06:00' },
};

/** Adds the country's public holidays for the years that `days` touch, and gives their dates. */
async function addHolidays({ admin, days, today }) {
  const offered = [];
  for (const year of new Set(days.map((date) => date.slice(0, 4))))
    offered.push(...(await admin.get(`/holiday-suggestions?year=${year}`)).holidays);
  // Today stays a working day, so that there is something to see.
  const holidays = offered.filter(({ date, isPublic }) => isPublic && date !== today);
  await admin.post('/holidays/batch', { holidays });
  return holidays.map(({ date }) => date);
}

function planShifts({ days, at, instantOf, random }, person, schedule, holidays) {
  const tap = (type) => () =>
    person.post('/clock-events', { type, source: 'online', clientId: randomUUID() });
  for (const date of days) {
    if (!schedule.workdays.includes(weekdayOf(date)) || holidays.includes(date)) continue;
    const endDate = isOvernight(schedule) ? addDays(date, 1) : date;
    at(instantOf(date, schedule.start) + random.between(-15, 12) * MINUTE, tap('in'));
    at(instantOf(endDate, schedule.end) + random.between(-5, 25) * MINUTE, tap('out'));
  }
}

export async function planCalendar(company) {
  const { admin, hire, teams, everyone, daysOff } = company;
  async function putOn(schedule, holder) {
    const { id } = await admin.post('/schedules', schedule);
    await admin.patch('/schedule-assignment', { ...holder, scheduleId: id });
  }

  await admin.patch('/organisation', { weeklyOvertimeHours: 40 });
  const holidays = await addHolidays(company);
  for (const date of holidays) for (const { id } of everyone) daysOff.add(`${id} ${date}`);

  await putOn(FITTERS, { teamId: teams.fitting.id });
  for (const [name, schedule] of Object.entries(SHIFT_WORKERS)) {
    const person = await hire(name);
    await putOn(schedule, { userId: person.id });
    planShifts(company, person, schedule, holidays);
  }
}
