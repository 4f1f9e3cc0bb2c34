import { companyFor } from '@punchline/dev/testing/serverTest.js';

/** A staffed company, with the id of each `status` by its name. */
export async function sellersFor(test, options) {
  const company = await companyFor(test, options);
  const { items } = await company.admin.get('/statuses');
  return { ...company, status: Object.fromEntries(items.map(({ id, name }) => [name, id])) };
}

export const namesFor = async (person, query = {}, path = '/leads') =>
  (await person.get(`${path}?${new URLSearchParams(query)}`)).items.map(({ name }) => name);

export const timelineOf = async (person, lead) =>
  (await person.get(`/leads/${lead.id}/activities`)).items.map(({ text }) => text);

export const leadNoticesOf = async (person) =>
  (await person.get('/notifications')).items
    .filter(({ kind }) => kind === 'lead')
    .map(({ text }) => text);

/** The status of a call, followed by the fields that it was refused for. */
export async function outcomeOf(person, ...call) {
  const { status, body } = await person.send(...call);
  return [status, ...Object.keys(body.error?.fields ?? {})];
}
