import { choose, fillIn, openTab, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { leadRow, leadsOf, openLead, statusIdOf } from './support/leads.js';

const savedOnPhone = (page, words) =>
  page.waitForFunction((wanted) => localStorage['punchline.cache']?.includes(wanted), words);

async function addNote(page, note) {
  await tap(page, 'Add a note');
  await fillIn(page, { Note: note });
  await tap(page, 'Save');
}

test('with no signal, own leads are searched, opened, moved, added and noted, exactly once', async ({
  openApp,
  server,
  company,
}) => {
  const { employee } = company;
  await employee.post('/leads', { name: 'Zoë Hart', notes: 'Six windows' });
  for (let number = 0; number < 60; number++)
    await employee.post('/leads', { name: `Lead ${number}` });
  const page = await openApp(employee, { path: '/leads' });
  await savedOnPhone(page, 'Six windows');
  await savedOnPhone(page, 'Contacted');
  server.faults.add({ fail: 'request' });
  await page.reload();

  await fillIn(page, { 'Search leads': 'hart' });
  await openLead(page, 'Zoë Hart');
  await expect(text(page, 'Six windows')).toBeVisible();
  await choose(page, 'Status', 'Won');
  await fillIn(page, { 'Value (optional)': '900' });
  await tap(page, 'Mark as won');
  await tap(page, 'Send later');
  await tap(page, 'Back');
  await tap(page, 'New lead');
  await fillIn(page, { Name: 'Max Hart' });
  await tap(page, 'Save');
  await tap(page, 'Send later');
  await openLead(page, 'Max Hart');
  await addNote(page, 'Her brother');
  await expect(text(page, 'Note: Her brother')).toBeVisible();

  await page.goto('/leads');
  await fillIn(page, { 'Search leads': 'hart' });
  await expect(leadRow(page, 'Max Hart')).toHaveText(/New.*Pending sync/);
  await expect(leadRow(page, 'Zoë Hart')).toHaveText(/Won.*Pending sync/);

  server.faults.clear();
  server.faults.add({ method: 'POST', path: '/leads', fail: 'reply', times: 1 });
  await page.reload();
  await expect.poll(() => leadsOf(employee)).toHaveLength(62);
  await page.reload();
  await expect(leadRow(page, 'Max Hart')).toHaveText([/New$/]);
  const leads = await leadsOf(employee);
  const typesOf = async ({ id }) =>
    (await employee.get(`/leads/${id}/activities`)).items.map(({ type }) => type);
  expect(leads).toHaveLength(62);
  expect(await typesOf(leads[0])).toEqual(['note', 'created']);
  expect(await typesOf(leads.at(-1))).toEqual(['status_change', 'edited', 'created']);
  expect(leads.at(-1).value).toBe(900);
});

test('refused changes are kept and explained, hold up no clock-in, and can be corrected', async ({
  openApp,
  company,
}) => {
  const { admin, employee } = company;
  const { id } = await employee.post('/leads', { name: 'Zoë Hart' });
  const page = await openApp(employee);
  await openTab(page, 'Leads');
  await expect(leadRow(page, 'Zoë Hart')).toContainText('New');
  await openLead(page, 'Zoë Hart');
  await page.context().setOffline(true);
  await addNote(page, 'Ring after six');
  await tap(page, 'Send later');
  await tap(page, 'Back');
  await tap(page, 'New lead');
  await fillIn(page, { Name: 'Max Hart' });
  await choose(page, 'Status', 'Contacted');
  await tap(page, 'Save');
  await tap(page, 'Send later');
  await openTab(page, 'Home');
  await tap(page, 'Clock in');

  await admin.delete(`/leads/${id}`);
  await admin.delete(`/statuses/${await statusIdOf(admin, 'Contacted')}`);
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await employee.get('/attendance?month=2027-03')).days[0].status)
    .toBe('present');
  await openTab(page, 'Leads');
  await expect(text(page, '2 changes to leads were not saved.')).toBeVisible();
  await tap(page, 'Review');
  await expect(text(page, 'Note: Ring after six')).toBeVisible();
  await expect(text(page, /deleted or given to someone else/)).toBeVisible();
  await expect(text(page, /Choose a status from the list/)).toBeVisible();

  await tap(page, 'Correct and save');
  await choose(page, 'Status', 'New');
  await tap(page, 'Save');
  await expect(text(page, 'Note: Ring after six')).toBeVisible();
  await expect(text(page, 'Max Hart')).toHaveCount(0);
  expect(await leadsOf(employee)).toMatchObject([{ name: 'Max Hart' }]);
});

test('a follow-up set after a call is kept when the signal returns after its time', async ({
  openApp,
  server,
  company,
  setTime,
}) => {
  const { employee } = company;
  const { id } = await employee.post('/leads', { name: 'Zoë Hart', phone: '020 7946 0958' });
  const page = await openApp(employee, { path: `/leads/${id}` });
  await page.evaluate(() => void (window.open = () => null));
  await tap(page, 'Call');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByRole('radio', { name: 'In an hour' }).click();
  server.faults.add({ fail: 'request' });
  await tap(page, 'Save');
  await tap(page, 'Send later');
  await expect(text(page, 'Pending sync').first()).toBeVisible();

  await setTime('2027-03-01T15:00:00Z');
  server.faults.clear();
  await page.goto('/leads');
  await expect(leadRow(page, 'Zoë Hart')).toHaveText(/Overdue$/);
});
