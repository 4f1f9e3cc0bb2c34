import { TEST_PASSWORD } from '@punchline/dev/testing/company.js';
import { button, choose, fillIn, openFromMore, openTab, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

async function invite(page, role) {
  await page.getByRole('radio', { name: role }).click();
  await choose(page, 'Team', 'Sales');
  await tap(page, 'Create invite');
  const code = await text(page.getByRole('dialog'), /^\w{4}-\w{4}$/).textContent();
  await tap(page, 'Close');
  return code;
}

async function join(page, code, name, email) {
  await tap(page, 'Join with an invite code');
  await fillIn(page, {
    'Invite code': code.toLowerCase(),
    'Your name': name,
    Email: email,
    Password: TEST_PASSWORD,
  });
  await tap(page, 'Join');
  await expect(button(page, 'Clock in')).toBeVisible();
}

test('the main job: sign up, invite, add a lead, clock in, and the Supervisor sees it live', async ({
  openApp,
  setTime,
}) => {
  const office = await openApp(null, { timezoneId: 'UTC' });
  await tap(office, 'Set up a new business');
  await fillIn(office, {
    'Your name': 'Ada Admin',
    Email: 'ada@example.com',
    Password: TEST_PASSWORD,
    'Business name': 'Harbour Blinds',
  });
  await tap(office, 'Create business');

  await openFromMore(office, 'Teams');
  await tap(office, 'Add a team');
  await fillIn(office, { 'Team name': 'Sales' });
  await tap(office, 'Save');
  await expect(text(office, 'Sales')).toBeVisible();
  await tap(office, 'Back');
  await tap(office, 'Invite someone');
  const supervisorCode = await invite(office, 'Supervisor');
  const employeeCode = await invite(office, 'Employee');
  await tap(office, 'Back');
  await tap(office, 'Sign out');

  await join(office, supervisorCode, 'Sam Super', 'sam@example.com');
  await openTab(office, 'Reports');

  const phone = await openApp();
  await join(phone, employeeCode, 'Eve Evans', 'eve@example.com');
  await openTab(phone, 'Leads');
  await tap(phone, 'Add a lead');
  await fillIn(phone, { Name: 'Zoë Hart' });
  await tap(phone, 'Save');
  await expect(text(phone, 'Zoë Hart')).toBeVisible();

  await setTime('2027-03-01T09:20:00Z');
  await openTab(phone, 'Home');
  await tap(phone, 'Clock in');
  await expect(office.getByRole('group', { name: 'Eve Evans' })).toContainText('Late');

  await setTime('2027-03-01T17:00:00Z');
  await tap(phone, 'Clock out');
  await expect(button(phone, 'Clock in')).toBeVisible();
  await openTab(office, 'Home');
  await tap(office, 'Notifications, 1 unread');
  await expect(text(office, /Eve Evans clocked out at 5:00/)).toBeVisible();
});
