import { TEST_PASSWORD } from '@punchline/dev/testing/company.js';
import { button, field, fillIn, openFromMore, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const NEW_PASSWORD = 'a new password';

test('A3: a forgotten password is reset by mailed code, which signs the old phone out', async ({
  openApp,
  company,
  mail,
}) => {
  const oldPhone = await openApp(company.employee);
  const page = await openApp();
  await fillIn(page, { Email: company.employee.email });
  await tap(page, 'Forgot your password?');
  await tap(page, 'Send code');
  await fillIn(page, { 'Code from the email': '123', 'New password': NEW_PASSWORD });
  await tap(page, 'Save and sign in');
  await expect(page.getByRole('alert')).toContainText('Enter the 6 digits');

  await expect.poll(() => mail.inbox.length).toBe(1);
  await fillIn(page, { 'Code from the email': mail.inbox[0].text.match(/\d{6}/)[0] });
  await tap(page, 'Save and sign in');
  await expect(text(page, 'Hello, Eve')).toBeVisible();
  await expect(text(oldPhone, /^You were signed out/)).toBeVisible();
  await expect(field(oldPhone, 'Email')).toHaveValue(company.employee.email);
});

test('a person changes their name and password, then deletes their account', async ({
  openApp,
  company,
}) => {
  const page = await openApp(company.employee);
  await openFromMore(page, /^Eve Evans/);
  await tap(page, /^Your name/);
  await fillIn(page, { 'Your name': 'Eve Ito' });
  await tap(page, 'Save');
  await expect(text(page, 'Eve Ito')).toBeVisible();

  await tap(page, 'Change password');
  await fillIn(page, { 'Current password': TEST_PASSWORD, 'New password': NEW_PASSWORD });
  await tap(page, 'Save');
  await tap(page, 'Delete my account');
  await expect(text(page, 'Kept by Harbour Blinds')).toBeVisible();
  await fillIn(page, { 'Current password': TEST_PASSWORD });
  await tap(page, 'Delete for good');
  await expect(text(page, 'This is not your current password.')).toBeVisible();
  await fillIn(page, { 'Current password': NEW_PASSWORD });
  await tap(page, 'Delete for good');

  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await company.admin.get(`/users/${company.employee.id}`)).toMatchObject({
    name: 'Eve Ito',
    email: null,
  });
});

test('the language follows the phone until one is chosen, and the server learns it', async ({
  openApp,
  company,
}) => {
  const onServer = async () => (await company.employee.get('/me')).user.language;
  const page = await openApp(company.employee, { locale: 'es-MX', path: '/language' });
  await expect(page.getByRole('heading', { name: 'Idioma' })).toBeVisible();
  await expect.poll(onServer).toBe('es');

  await page.getByRole('radio', { name: 'English' }).click();
  await expect.poll(onServer).toBe('en');
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect.poll(onServer).toBe('hi');
  await page.reload();
  await page.getByRole('radio', { name: 'फ़ोन की भाषा' }).click();
  await expect(page.getByRole('heading', { name: 'Idioma' })).toBeVisible();
});

test('signing out says first that a tap is not sent yet', async ({ openApp, company, server }) => {
  server.faults.add({ method: 'POST', path: '/clock-events', fail: 'request' });
  const page = await openApp(company.employee);
  await tap(page, 'Clock in');
  await openFromMore(page, 'Sign out');
  await expect(text(page, '1 change is not sent yet')).toBeVisible();
  await tap(page, 'Stay signed in');
  await tap(page, 'Sign out');
  await tap(page, 'Sign out anyway');
  await expect(button(page, 'Sign in')).toBeVisible();
});
