import { randomUUID } from 'node:crypto';
import { enquire } from '@punchline/dev/testing/enquiries.js';
import { sellersFor } from '../leads/support.js';

export const TODAY = '2027-03-01';

export const punch = (person, type) =>
  person.post('/clock-events', { type, source: 'online', clientId: randomUUID() });

/** A staffed company with a `colleague` in its team, and a web `form` that feeds that team. */
export async function shopFor(test, options) {
  const company = await sellersFor(test, options);
  const { admin, hire, team } = company;
  const colleague = await hire('Cal Cole', { teamId: team.id });
  const form = await admin.post('/lead-forms', { name: 'Get a quote', teamId: team.id });
  const leads = async () => (await admin.get('/leads?limit=200')).items;
  const send = (...post) => enquire(company, form, ...post);

  /** Sends `count` enquiries, and gives the first names of those who got them. */
  async function nextOwners(count) {
    for (let sent = 0; sent < count; sent++) await send({ name: 'Visitor' });
    return (await leads())
      .slice(0, count)
      .reverse()
      .map(({ ownerName }) => ownerName.split(' ')[0]);
  }

  return { ...company, colleague, form, leads, send, nextOwners };
}
