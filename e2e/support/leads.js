import { button } from './actions.js';

export const leadRows = (page) => page.getByTestId('lead-row').filter({ visible: true });

export const leadRow = (page, name) => leadRows(page).filter({ hasText: name });

export async function openLead(page, name) {
  await leadRow(page, name).click();
  await button(page, 'Edit lead').waitFor();
}

export const leadsOf = async (person) => (await person.get('/leads?limit=200')).items;

export const statusIdOf = async (person, name) =>
  (await person.get('/statuses')).items.find((status) => status.name === name).id;
