import { DAY, addDays, datesIn, weekdayOf } from '@punchline/rules/time';
import { instantOf, wallClock } from '@punchline/rules/zone';
import { createRandom } from '../testing/random.js';
import { planAnnouncements } from './announcements.js';
import { planCalendar } from './calendar.js';
import { planLeave } from './leave.js';
import { planReminders } from './reminders.js';
import { planClock } from './clock.js';
import { planLeads } from './leads.js';
import { addPeople, planInvites } from './people.js';
import { planWebForms } from './webForms.js';

const HISTORY_DAYS = 90;
const PLANS = [
  planCalendar,
  planLeave,
  planClock,
  planLeads,
  planReminders,
  planWebForms,
  planAnnouncements,
  planInvites,
];

/**
 * Lives through a company's last months on a memory server, by way of its API. Each plan books
 * calls with `at(instant, call)`; they are made in order of time, and those still to come are not.
 */
export async function fillSampleCompany(server) {
  const now = server.clock();
  server.clock.set(now - (HISTORY_DAYS + 1) * DAY);
  const company = await addPeople(server);

  const { utcOffsets } = company.admin.organisation;
  const today = wallClock(utcOffsets, now).date;
  const days = datesIn(addDays(today, -HISTORY_DAYS), today);
  const steps = [];
  // Holds `${userId} ${date}` for each day that an earlier plan keeps someone away from work.
  const daysOff = new Set();
  for (const plan of PLANS) {
    await plan({
      ...company,
      server,
      now,
      today,
      days,
      daysOff,
      workdays: days.filter((date) => weekdayOf(date) <= 5),
      random: createRandom(2027),
      instantOf: (date, time) => instantOf(utcOffsets, date, time),
      at: (instant, call) => instant <= now && steps.push({ instant, call }),
    });
  }

  for (const { instant, call } of steps.sort((a, b) => a.instant - b.instant)) {
    server.clock.set(instant);
    await call();
  }
  server.clock.set(now);
  return company;
}
