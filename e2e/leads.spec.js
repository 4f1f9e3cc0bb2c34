import { storeLeads } from '@punchline/server/leads/store';
import { accessibilityFaults } from './support/accessibility.js';
import { choose, fillIn, openTab, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { leadRow, leadRows, leadsOf, statusIdOf } from './support/leads.js';

async function giveLeads(server, owner, count) {
  const shared = {
    orgId: owner.user.orgId,
    ownerId: owner.id,
    statusId: await statusIdOf(owner, 'New'),
  };
  const leads = Array.from({ length: count }, (_, index) => ({ ...shared, name: `Lead ${index}` }));
  storeLeads(server.context, leads);
}

test('check 9: an Employee sees only their own leads, and no Reports tab', async ({
  openApp,
  company,
}) => {
  await company.employee.post('/leads', { name: 'My own lead' });
  await company.supervisor.post('/leads', { name: "A colleague's lead" });
  const page = await openApp(company.employee);
  await openTab(page, 'Leads');
  await expect(leadRows(page)).toHaveText([/My own lead/]);
  await expect(page.getByRole('navigation').getByRole('tab')).toHaveText([
    /Home/,
    /Leads/,
    /Attendance/,
    /More/,
  ]);

  await company.supervisor.post('/leads', { name: 'Handed over', ownerId: company.employee.id });
  await expect(leadRow(page, 'Handed over')).toBeVisible();
});

test('the list is searched and filtered, and says when nothing matches', async ({
  openApp,
  company,
}) => {
  const { admin, employee } = company;
  const zoe = await employee.post('/leads', { name: 'Zoë Hart', source: 'web' });
  await employee.post('/reminders', { leadId: zoe.id, dueAt: '2027-03-02T09:00:00Z' });
  await employee.post('/leads', { name: 'Ben Costa', statusId: await statusIdOf(admin, 'Won') });
  await admin.post('/leads', { name: 'Ida Berg', source: 'web' });
  const page = await openApp(admin, { path: '/leads' });

  await fillIn(page, { 'Search leads': 'zoe' });
  await expect(leadRows(page)).toHaveText([/Zoë Hart.*New.*Tomorrow/]);
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.getByRole('radio', { name: 'Won' }).click();
  await expect(text(page, 'Nothing matches')).toBeVisible();
  await tap(page, 'Clear search and filters');
  await expect(leadRows(page)).toHaveCount(3);

  await tap(page, 'Filters');
  await choose(page, 'Owner', 'Eve Evans');
  await page.getByRole('radio', { name: 'Web' }).click();
  await tap(page, 'Done');
  await expect(leadRows(page)).toHaveText([/Zoë Hart/]);
});

test('a long list scrolls to its end with a bounded number of rows mounted', async ({
  openApp,
  server,
  company,
}) => {
  await giveLeads(server, company.employee, 300);
  const page = await openApp(company.admin, { path: '/leads' });
  await expect(text(page, '300 leads')).toBeVisible();
  await leadRows(page).first().hover();
  let mostMounted = 0;
  await expect(async () => {
    await page.mouse.wheel(0, 2500);
    mostMounted = Math.max(mostMounted, await page.getByTestId('lead-row').count());
    await expect(text(page, 'Lead 0')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(mostMounted).toBeLessThan(45);
});

test("some leads change status together, and all of a person's are reassigned", async ({
  openApp,
  server,
  company,
}) => {
  const { admin, employee, outsider } = company;
  await giveLeads(server, employee, 120);
  await admin.post('/leads', { name: 'Not hers' });
  const page = await openApp(admin, { path: `/lead-list?ownerId=${employee.id}` });
  const pick = (name) => page.getByRole('dialog').getByRole('radio', { name }).click();

  await tap(page, 'Select');
  await leadRow(page, 'Lead 119').click();
  await leadRow(page, 'Lead 118').click();
  await tap(page, 'Change status');
  await pick('Won');
  await expect(leadRows(page).filter({ hasText: 'Won' })).toHaveCount(2);

  await tap(page, 'Select');
  await tap(page, 'Select all');
  await leadRow(page, 'Lead 119').click();
  await expect(text(page, '119 selected')).toBeVisible();
  await tap(page, 'Reassign');
  await pick('Otto Olsen');
  await expect(page.getByRole('alertdialog')).toContainText('Otto Olsen becomes the owner');
  await tap(page, 'Change');
  await expect(leadRows(page)).toHaveText([/Lead 119/]);
  expect(await leadsOf(outsider)).toHaveLength(119);
  expect((await outsider.get('/notifications')).items).toMatchObject([
    { text: 'Ada Admin gave you 119 leads.' },
  ]);
});
