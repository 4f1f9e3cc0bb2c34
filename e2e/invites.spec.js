import { TEST_PASSWORD } from '@punchline/dev/testing/company.js';
import { accessibilityFaults } from './support/accessibility.js';
import { button, field, fillIn, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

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

test('A2: an invite into a team made on the spot is taken up on a phone that is signed in', async ({
  openApp,
  company,
  server,
}) => {
  const office = await openApp(company.admin, { path: '/invite' });
  await office.getByRole('radio', { name: 'Supervisor' }).click();
  await tap(office, 'New team');
  await fillIn(office, { 'Team name': 'sales' });
  await tap(office, 'Save');
  await expect(text(office.getByRole('dialog'), 'Another team has this name.')).toBeVisible();
  await fillIn(office, { 'Team name': 'Shop' });
  await tap(office, 'Save');
  await expect(button(office, 'Team: Shop')).toBeVisible();
  await expect(text(office, 'They will supervise this team.')).toBeVisible();
  await fillIn(office, { 'Who is it for?': 'Nia Cole' });
  await tap(office, 'Create invite');
  await expect(office.getByRole('dialog', { name: 'Invite for Nia Cole' })).toBeVisible();
  await expect(text(office, 'Nia Cole')).toBeVisible();
  expect(await accessibilityFaults(office)).toEqual([]);
  const code = await text(office.getByRole('dialog'), /^\w{4}-\w{4}$/).textContent();

  const path = `/join?${new URLSearchParams({ server: server.url, code })}`;
  const phone = await openApp(company.employee, { path });
  await expect(text(phone, 'You are already signed in')).toBeVisible();
  // A phone has no address bar that would keep the link.
  await phone.evaluate(() => history.replaceState(null, '', '/'));
  await tap(phone, 'Sign out and join');
  await expect(field(phone, 'Invite code')).toHaveValue(code);
  await fillIn(phone, { 'Your name': 'Nia', Email: 'nia@example.com', Password: TEST_PASSWORD });
  await Promise.all([text(office, 'Nia has joined.').waitFor(), tap(phone, 'Join')]);
  await expect(text(phone, 'Hello, Nia')).toBeVisible();
  await expect(office.getByRole('dialog')).toHaveCount(0);
  expect((await company.admin.get('/teams')).items).toContainEqual(
    expect.objectContaining({ name: 'Shop', supervisorName: 'Nia' }),
  );

  await phone.goto(path);
  await expect(button(phone, 'Clock in')).toBeVisible();
});
