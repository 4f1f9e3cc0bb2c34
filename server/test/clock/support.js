import { randomUUID } from 'node:crypto';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { toHours } from '@punchline/rules/time';

/** '02T09:00' is nine in the morning on Tuesday 2 March 2027. */
export const march = (when) => new Date(`2027-03-${when}Z`).toISOString();

/** A staffed company, with short ways to work and read its employee's clock. */
export async function clockFor(test, options) {
  const company = await companyFor(test, options);
  const { admin, employee, clock } = company;
  const post = (tap) => employee.send('POST', '/clock-events', { clientId: randomUUID(), ...tap });
  const day = (number) => employee.get(`/clock/day?date=2027-03-${number}`);
  return {
    ...company,
    day,
    hours: async (number) => toHours((await day(number)).workedMs),
    queued: (type, when, more) => post({ type, source: 'queued', at: march(when), ...more }),
    online(type, when, more) {
      clock.set(march(when));
      return post({ type, source: 'online', ...more });
    },
    correct: (body) => admin.send('POST', '/clock-corrections', { reason: 'Checked', ...body }),
    async unresolved() {
      const { items } = await admin.get('/clock-corrections/unresolved');
      return items.map(({ date, cause }) => `${date.slice(8)} ${cause}`).sort();
    },
  };
}
