import { SECOND } from '@punchline/rules/time';
import { button, field, fillIn, openFromMore, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a timeout shows the retry toast and keeps the input, and the retry saves it once', async ({
  openApp,
  company,
  server,
}) => {
  const page = await openApp(company.employee, { path: '/lead-form' });
  server.faults.add({ method: 'POST', path: '/leads', delayMs: 11 * SECOND, times: 1 });
  await fillIn(page, { Name: 'Zoë Hart' });
  await tap(page, 'Save');
  await expect(button(page, 'Save')).toHaveAttribute('aria-busy', 'true');
  await expect(page.getByRole('alert')).toContainText('Cannot reach the server');
  await expect(field(page, 'Name')).toHaveValue('Zoë Hart');

  await tap(page, 'Retry');
  await expect(button(page, 'Save')).toBeHidden();
  expect((await company.employee.get('/leads')).items).toHaveLength(1);
});

test("a 403 or 422 shows the server's message, and a 401 returns to Sign in", async ({
  openApp,
  company,
  server,
}) => {
  const page = await openApp(company.employee, { path: '/lead-form' });
  await fillIn(page, { Name: 'Zoë Hart' });
  for (const status of [403, 422]) {
    server.faults.add({
      method: 'POST',
      path: '/leads',
      status,
      message: `Refused with ${status}`,
      times: 1,
    });
    await tap(page, 'Save');
    await expect(page.getByRole('alert')).toContainText(`Refused with ${status}`);
  }
  server.faults.add({ method: 'POST', path: '/leads', status: 401 });
  await tap(page, 'Save');
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a dropped socket reconnects and fetches what it missed', async ({
  openApp,
  company: { admin, employee },
  server,
}) => {
  const { live } = server.context;
  const page = await openApp(employee, { path: '/leads' });
  await expect(text(page, 'No leads yet')).toBeVisible();
  await expect.poll(() => live.isConnected(employee.id)).toBe(true);

  live.disconnect(employee.id);
  await admin.post('/leads', { name: 'While the line was down', ownerId: employee.id });
  await expect(text(page, 'While the line was down')).toBeVisible();
  await admin.post('/leads', { name: 'After it came back', ownerId: employee.id });
  await expect(text(page, 'After it came back')).toBeVisible();
});

test('a render error shows a way back', async ({ openApp, company }) => {
  const page = await openApp(company.admin);
  await page.route('**/backup-status', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { lastBackupAt: 'not a time' } }),
  );
  await openFromMore(page, 'Backups and data');
  await expect(page.getByRole('heading', { name: 'This screen ran into a problem' })).toBeVisible();
  await tap(page, 'Go back');
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
});

test('Back from a screen that a link opened shows Home', async ({ openApp, company }) => {
  const page = await openApp(company.employee, { path: '/notifications' });
  await tap(page, 'Back');
  await expect(button(page, 'Clock in')).toBeVisible();
});
