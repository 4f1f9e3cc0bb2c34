import { TEST_PASSWORD, foundCompany } from '@punchline/dev/testing/company.js';
import { accessibilityFaults } from './support/accessibility.js';
import {
  button,
  choose,
  field,
  fillIn,
  openFromMore,
  openTab,
  tap,
  text,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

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
  await fillIn(office, { 'Staff number': 'HB-7' });
  await admin.patch(`/users/${employee.id}`, { expectedToClockIn: false });
  await tap(office, 'Save');
  await expect(text(office, 'HB-7')).toBeVisible();
  await expect(text(office, 'Not expected to clock in')).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Reports' })).toBeVisible();

  await tap(office, 'Choose a team');
  await tap(office, 'New team');
  await fillIn(office, { 'Team name': 'Fitting' });
  await choose(office, 'Supervisor', 'Eve Evans');
  await tap(office, 'Save');
  await tap(office, /^Fitting/);
  await tap(office, 'Add');
  await office.getByRole('radio', { name: 'Otto Olsen' }).click();
  await expect(button(office, /^Otto Olsen/)).toBeVisible();
  await expect(text(phone, 'Zoe Hart')).toBeVisible();
});

test('A5: deactivating signs the person out and leads straight to reassigning their leads', async ({
  openApp,
  company,
}) => {
  const { admin, employee, outsider } = company;
  const lead = await employee.post('/leads', { name: 'Zoe Hart' });
  const phone = await openApp(employee);
  const office = await openApp(admin, { path: `/people/${employee.id}` });
  await tap(office, 'Deactivate');
  await tap(office.getByRole('alertdialog'), 'Deactivate');
  await expect(button(phone, 'Sign in')).toBeVisible();

  await expect(text(office, 'Zoe Hart')).toBeVisible();
  await tap(office, 'Reassign');
  await office.getByRole('radio', { name: 'Otto Olsen' }).click();
  await tap(office.getByRole('alertdialog'), 'Change');
  await expect.poll(async () => (await admin.get(`/leads/${lead.id}`)).ownerId).toBe(outsider.id);

  await tap(office, 'Back');
  await tap(office, 'Reactivate');
  await expect(button(office, 'Deactivate')).toBeVisible();
});

test('A2, A3: a mailed invite link shows its server, then joins on a fresh install', async ({
  openApp,
  company,
  server,
  mail,
}) => {
  server.context.settings.publicUrl = server.url;
  const office = await openApp(company.admin, { path: '/invite' });
  await tap(office, 'Create invite');
  await tap(office, 'Send by email');
  await tap(office, 'Send code');
  await expect.poll(() => mail.inbox.length).toBe(1);
  await fillIn(office, { 'Code from the email': mail.inbox[0].text.match(/\d{6}/)[0] });
  await tap(office, 'Verify');
  await fillIn(office, { 'Their email': 'nia@example.com' });
  await tap(office, 'Send invite');
  await expect(office.getByRole('dialog')).toHaveCount(0);
  await expect(text(office, 'nia@example.com')).toBeVisible();
  await expect.poll(() => mail.inbox.length).toBe(2);

  const [link] = mail.inbox[1].text.match(/\S+\/join#\S+/);
  const phone = await openApp(null, { freshInstall: true, path: link });
  expect(await accessibilityFaults(phone)).toEqual([]);
  const appLink = await phone.getByRole('link', { name: 'Open in Punchline' }).getAttribute('href');
  await phone.goto(appLink.replace('punchline://', '/'));
  await expect(text(phone, server.url)).toBeVisible();
  await expect(field(phone, 'Password')).toHaveCount(0);
  await tap(phone, 'Continue');
  await fillIn(phone, {
    'Your name': 'Nia Cole',
    Email: 'nia@example.com',
    Password: TEST_PASSWORD,
  });
  await tap(phone, 'Join');
  await expect(text(phone, 'Hello, Nia')).toBeVisible();
  await expect(text(office, /^None right now/)).toBeVisible();
});

test('A2: a shared invite can be pasted into the app, and stops working once revoked', async ({
  openApp,
  company,
}) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const office = await openApp(company.admin, { path: '/invite', permissions });
  await tap(office, 'Create invite');
  await tap(office, 'Share link');
  const message = await office.evaluate(() => navigator.clipboard.readText());
  await tap(office, 'Revoke');
  await tap(office.getByRole('alertdialog'), 'Revoke');
  await expect(office.getByRole('dialog')).toHaveCount(0);

  const phone = await openApp(null, { freshInstall: true });
  await fillIn(phone, { 'Server address': message.replaceAll('\n', ' ') });
  await tap(phone, 'Connect');
  await expect(field(phone, 'Invite code')).toHaveValue(message.slice(-9));
  await fillIn(phone, { 'Your name': 'Nia', Email: 'nia@example.com', Password: TEST_PASSWORD });
  await tap(phone, 'Join');
  await expect(phone.getByRole('alert')).toContainText('This code is wrong, used or expired');
});

test("a new Admin's checklist goes away once its steps are taken", async ({ openApp, server }) => {
  const page = await openApp((await foundCompany(server)).admin);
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
