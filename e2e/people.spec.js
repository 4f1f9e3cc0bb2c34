import { foundCompany } from '@punchline/dev/testing/company.js';
import { accessibilityFaults } from './support/accessibility.js';
import { button, choose, fillIn, openFromMore, openTab, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { statusIdOf } from './support/leads.js';

test('A5, A7: an Admin promotes someone and gives them a team, and their open app follows', async ({
  openApp,
  company,
}) => {
  const { admin, employee, outsider } = company;
  await outsider.post('/leads', { name: 'Zoe Hart' });
  const phone = await openApp(employee);
  await openTab(phone, 'Leads');
  await expect(text(phone, 'No leads yet')).toBeVisible();

  const office = await openApp(admin);
  await openFromMore(office, 'People');
  await fillIn(office, { 'Search people': 'ÉVANS' });
  await expect(text(office, '1 active person')).toBeVisible();
  await tap(office, /^Eve Evans/);
  await tap(office, 'Edit');
  await office.getByRole('radio', { name: 'Supervisor' }).click();
  await fillIn(office, { Name: 'Eve Evans-Ito', 'Staff number': 'HB-7' });
  expect(await accessibilityFaults(office)).toEqual([]);
  await admin.patch(`/users/${employee.id}`, { expectedToClockIn: false });
  await tap(office, 'Save');
  await expect(text(office, 'HB-7')).toBeVisible();
  await expect(text(office, 'Not expected to clock in')).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Reports' })).toBeVisible();

  await tap(office, 'Choose a team');
  await tap(office, 'New team');
  await fillIn(office, { 'Team name': 'Fitting' });
  await choose(office, 'Supervisor', 'Eve Evans-Ito');
  await tap(office, 'Save');
  await tap(office, /^Fitting/);
  await tap(office, 'Add');
  await office.getByRole('radio', { name: 'Otto Olsen' }).click();
  await expect(button(office, /^Otto Olsen/)).toBeVisible();
  await expect(text(phone, 'Zoe Hart')).toBeVisible();
});

test('A5: deactivating signs the person out and leads straight to reassigning their open leads', async ({
  openApp,
  company,
}) => {
  const { admin, employee, outsider } = company;
  const lead = await employee.post('/leads', { name: 'Zoe Hart' });
  const statusId = await statusIdOf(admin, 'Won');
  const won = await employee.post('/leads', { name: 'Wyn Owen', statusId });
  await employee.post('/clock-events', { type: 'in', clientId: 'tap', source: 'online' });
  const phone = await openApp(employee);
  const office = await openApp(admin, { path: `/people/${employee.id}` });
  await tap(office, 'Deactivate');
  await expect(office.getByRole('alertdialog')).toContainText('They are clocked in.');
  expect(await accessibilityFaults(office)).toEqual([]);
  await tap(office.getByRole('alertdialog'), 'Deactivate');
  await expect(button(phone, 'Sign in')).toBeVisible();

  await expect(text(office, 'Zoe Hart')).toBeVisible();
  await tap(office, 'Reassign');
  await office.getByRole('radio', { name: 'Otto Olsen' }).click();
  await tap(office.getByRole('alertdialog'), 'Change');
  await expect.poll(async () => (await admin.get(`/leads/${lead.id}`)).ownerId).toBe(outsider.id);
  expect((await admin.get(`/leads/${won.id}`)).ownerId).toBe(employee.id);

  await tap(office, 'Back');
  await tap(office, 'Reactivate');
  await expect(button(office, 'Deactivate')).toBeVisible();
});

test("a new Admin's checklist goes away once its steps are taken", async ({ openApp, server }) => {
  const { admin } = await foundCompany(server);
  const page = await openApp(admin);
  await page.getByRole('switch', { name: 'I clock in too' }).click();
  await expect.poll(async () => (await admin.get('/me')).user.expectedToClockIn).toBe(false);

  await tap(page, /^Invite your people/);
  await tap(page, 'Create invite');
  await tap(page, 'Close');
  await tap(page, 'Back');
  await expect(button(page, 'Invite your people Done')).toBeVisible();

  await tap(page, /^Add your first lead/);
  await fillIn(page, { Name: 'Zoe Hart' });
  await tap(page, 'Save');
  await expect(button(page, 'Add your first lead Done')).toBeVisible();

  await tap(page, /^Check the working hours/);
  await tap(page, 'Back');
  await expect(text(page, 'Hello, Ada')).toBeVisible();
  await expect(text(page, 'Get started')).toHaveCount(0);
});

test('Business settings shows the working days, and leads to the schedule that changes them', async ({
  openApp,
  company,
}) => {
  const { admin } = company;
  const page = await openApp(admin, { path: '/organisation', locale: 'en-GB' });
  await expect(button(page, 'Work starts at: 9:00')).toBeVisible();
  await tap(page, 'Working days: Mon – Fri');
  await expect(page.getByRole('heading', { name: 'Schedules', exact: true })).toBeVisible();

  const shop = { name: 'Shop', workdays: [1, 2, 3, 4, 5, 6], start: '08:00', end: '16:00' };
  const { id: scheduleId } = await admin.post('/schedules', shop);
  await admin.patch('/schedule-assignment', { scheduleId });
  await tap(page, 'Back');
  await expect(button(page, 'Working days: Mon – Sat · 8:00 – 16:00')).toBeVisible();
  await expect(button(page, /^Work starts at/)).toHaveCount(0);
});

test('a team’s screen starts an invite into that team', async ({ openApp, company }) => {
  const page = await openApp(company.admin, { path: `/teams/${company.team.id}` });
  await tap(page, 'Invite to this team');
  await tap(page, 'Create invite');
  await expect(text(page.getByRole('dialog'), 'Employee · Sales')).toBeVisible();
});
