import fs from 'node:fs';
import { mock } from 'node:test';
import { TEST_PASSWORD } from '@punchline/dev/testing/company.js';
import {
  button,
  field,
  fillIn,
  openFromMore,
  openTab,
  pickDate,
  tap,
  text,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('check 1: a fresh install signs up, becomes Admin and has no leads yet', async ({
  openApp,
  server,
}) => {
  const page = await openApp(null, {
    freshInstall: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });
  await fillIn(page, { 'Server address': `${server.url}/elsewhere` });
  await tap(page, 'Connect');
  await expect(page.getByRole('alert')).toContainText('No Punchline server answered');
  await fillIn(page, { 'Server address': `${server.url}/` });
  await tap(page, 'Connect');

  await tap(page, 'Set up a new business');
  await fillIn(page, {
    'Your name': 'Ada Lane',
    Email: 'ada@example.com',
    Password: TEST_PASSWORD,
    'Business name': 'Lane Blinds',
  });
  await pickDate(page, 'Work starts at', '08:30');
  const answer = page.waitForResponse(
    (response) => response.url().endsWith('/auth/signup') && response.status() === 201,
  );
  await tap(page, 'Create business');
  expect((await (await answer).json()).organisation).toMatchObject({
    timeZone: 'Europe/London',
    country: 'GB',
    currency: 'GBP',
    workStart: '08:30',
  });

  await openTab(page, 'More');
  await expect(text(page, 'Admin')).toBeVisible();
  await openTab(page, 'Leads');
  await expect(text(page, 'No leads yet')).toBeVisible();
});

test('signing in lasts across a restart, and signing out leaves nothing on the phone', async ({
  openApp,
  company,
}) => {
  await company.employee.post('/leads', { name: 'Zoe Hart' });
  const page = await openApp();
  await fillIn(page, { Email: company.employee.email, Password: 'wrong password' });
  await tap(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('The email or password is wrong');
  await fillIn(page, { Password: TEST_PASSWORD });
  await tap(page, 'Sign in');
  await expect(button(page, 'Clock in')).toBeVisible();

  await page.reload();
  await openTab(page, 'Leads');
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('Zoe Hart');

  await openFromMore(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(stored).not.toMatch(/Zoe Hart|Eve Evans|token/);
});

test('a server whose disk is full is still known for a Punchline server', async ({
  openApp,
  server,
}) => {
  const page = await openApp(null, { freshInstall: true });
  await fillIn(page, { 'Server address': server.url });
  mock.method(fs, 'statfsSync', () => ({ bavail: 0, bsize: 4096 }), { times: 1 });
  const refused = page.waitForResponse((response) => response.status() === 503);
  await tap(page, 'Connect');
  expect((await refused).url()).toBe(`${server.url}/health`);
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('Change keeps the server’s address, and the return key moves through Sign in', async ({
  openApp,
  server,
  company,
}) => {
  const page = await openApp();
  await tap(page, 'Change');
  await expect(field(page, 'Server address')).toHaveValue(server.url);
  await tap(page, 'Connect');
  await fillIn(page, { Email: company.employee.email });
  await page.keyboard.press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.type(`${TEST_PASSWORD}\n`);
  await expect(text(page, 'Hello, Eve')).toBeVisible();
});
