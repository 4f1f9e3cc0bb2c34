import { accessibilityFaults } from './support/accessibility.js';
import { button, choose, fillIn, openFromMore, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const announce = (admin, title) => admin.post('/announcements', { title, body: `About ${title}` });

test('check 11: an announcement to all reaches a signed-in colleague with a notification', async ({
  openApp,
  company,
}) => {
  const employee = await openApp(company.employee);
  await expect(text(employee, 'No announcements yet')).toBeVisible();

  const admin = await openApp(company.admin);
  await openFromMore(admin, 'Announcements');
  await tap(admin, 'New announcement');
  await fillIn(admin, { Title: 'Stocktake on Friday' });
  await tap(admin, 'Post');
  await expect(admin.getByRole('alert')).toContainText('Fill this in.');
  await fillIn(admin, { Message: 'We close at three.' });
  await tap(admin, 'Post');
  await expect(button(admin, /Stocktake on Friday/)).toBeVisible();

  await expect(text(employee, 'Stocktake on Friday')).toBeVisible();
  await tap(employee, 'Notifications, 1 unread');
  await tap(employee, /Ada Admin announced: Stocktake on Friday/);
  await expect(employee.getByRole('heading', { name: 'Stocktake on Friday' })).toBeVisible();
  expect(await accessibilityFaults(employee)).toEqual([]);
  await tap(employee, 'Back');
  await expect(button(employee, 'Mark as unread')).toBeVisible();
});

test("N3: a team's announcement is deleted for its readers, with its notification", async ({
  openApp,
  company,
}) => {
  const admin = await openApp(company.admin, { path: '/announcements' });
  await tap(admin, 'Write the first one');
  await fillIn(admin, { Title: 'New price list', Message: 'It starts on Monday.' });
  await choose(admin, 'Audience', 'Sales');
  await tap(admin, 'Post');
  await tap(admin, /New price list/);
  expect((await company.outsider.get('/announcements')).items).toEqual([]);

  const employee = await openApp(company.employee);
  await expect(button(employee, 'Notifications, 1 unread')).toBeVisible();
  await tap(employee, /New price list/);
  await expect(employee.getByRole('heading', { name: 'New price list' })).toBeVisible();
  await expect(button(employee, 'Delete announcement')).toHaveCount(0);

  await tap(admin, 'Delete announcement');
  await tap(admin, 'Delete');
  await expect(button(admin, 'Write the first one')).toBeVisible();
  await expect(text(employee, 'Not available')).toBeVisible();
  await tap(employee, 'Back');
  await expect(button(employee, 'Notifications')).toBeVisible();
});

test('Home shows the latest three, and notifications are marked one by one or all at once', async ({
  openApp,
  company,
}) => {
  for (const title of ['Parking', 'Uniforms', 'Training', 'Party'])
    await announce(company.admin, title);
  const page = await openApp(company.employee);
  await expect(button(page, /Parking|Uniforms|Training|Party/)).toContainText([
    'Party',
    'Training',
    'Uniforms',
  ]);
  await expect(text(page, 'Parking')).toHaveCount(0);

  await tap(page, 'Notifications, 4 unread');
  await button(page, 'Mark as read').first().click();
  await page.getByRole('tab', { name: 'Unread (3)' }).click();
  await expect(button(page, /announced: /)).toHaveCount(3);
  expect(await accessibilityFaults(page)).toEqual([]);
  await tap(page, 'Mark all as read');
  await expect(text(page, 'You are all caught up')).toBeVisible();
});

test('N4: what was missed while the phone slept is caught up on resume', async ({
  openApp,
  company,
}) => {
  const page = await openApp(company.employee);
  await expect(text(page, 'No announcements yet')).toBeVisible();
  // A sleeping phone's socket looks open, but nothing comes down it.
  await page.routeWebSocket(/\/live$/, () => {});
  await page.reload({ waitUntil: 'networkidle' });
  await announce(company.admin, 'Parking');
  await expect(button(page, 'Notifications')).toBeVisible();

  await page.locator('html').dispatchEvent('visibilitychange');
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();
  await expect(text(page, 'Parking')).toBeVisible();
});

test('web addresses in an announcement open, and the rest stays text', async ({
  openApp,
  company,
  server,
}) => {
  const prices = `${server.url}/prices?year=2027`;
  const links = [
    prices.replace('http', 'Http'),
    `${server.url}/Blind_(window)`,
    `${server.url}/नया`,
  ];
  const body = `${links[0]}, then (${links[1]}).\n${links[2]}। <b>Not</b> javascript:alert(1) or http://`;
  const { id } = await company.admin.post('/announcements', { title: 'Prices', body });
  const page = await openApp(company.employee, { path: `/announcements/${id}` });
  await expect(page.getByRole('link')).toHaveText(links);
  await expect(text(page, body)).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);

  const opened = page.waitForEvent('popup');
  await page.getByRole('link').first().click();
  await expect(await opened).toHaveURL(prices);
});

test('an edit after a failed save withdraws Retry, which would lose it', async ({
  openApp,
  company,
  server,
}) => {
  const page = await openApp(company.admin, { path: '/announcement-form' });
  await fillIn(page, { Title: 'Stocktake', Message: 'We close at three.' });
  server.faults.add({ method: 'POST', path: '/announcements', fail: 'request', times: 1 });
  await tap(page, 'Post');
  await expect(button(page, 'Retry')).toBeVisible();
  await fillIn(page, { Message: 'We close at four.' });
  // Sooner than the toast would go by itself.
  await expect(button(page, 'Retry')).toHaveCount(0, { timeout: 5000 });
  await tap(page, 'Post');
  await expect(button(page, /^Stocktake We close at four/)).toBeVisible();
});
