import { button, openTab, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { waitUntilLoaded } from './support/screens.js';

const STAFF = 500;
const CALLS_ALLOWED_A_MINUTE = 600;

const holdEveryCall = (server) => server.faults.add({ until: new Promise(() => {}) });

const isSaved = (page, words) =>
  page.evaluate((part) => localStorage.getItem('punchline.cache')?.includes(part), words);

function recordReads(page) {
  const paths = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  return paths;
}

async function openWithSocket({ openApp, server }, person) {
  const page = await openApp(person);
  await expect.poll(() => server.context.live.isConnected(person.id)).toBe(true);
  await expect(button(page, 'Clock in')).toBeVisible();
  const sendFrame = (event) =>
    server.context.live.send(person.id, { event, refId: person.id, notification: null });
  return { page, sendFrame };
}

test('Home draws from the cache and the clock button changes while no call returns', async ({
  openApp,
  company,
  server,
}) => {
  await company.admin.post('/announcements', { title: 'Van keys', body: 'On the hook.' });
  const page = await openApp(company.employee);
  for (const words of ['Van keys', '"/clock"'])
    await expect.poll(() => isSaved(page, words)).toBe(true);

  holdEveryCall(server);
  await page.reload();
  await expect(text(page, 'Van keys')).toBeVisible();
  await tap(page, 'Clock in');
  await expect(button(page, 'Clock out')).toBeVisible();
  expect(server.db.prepare('SELECT * FROM clockEvents').all()).toEqual([]);
});

test('a burst of 500 live frames causes a handful of refetches', async ({
  openApp,
  company,
  server,
}) => {
  const { page, sendFrame } = await openWithSocket({ openApp, server }, company.admin);
  await openTab(page, 'Leads');
  await waitUntilLoaded(page);

  const reads = recordReads(page);
  for (let sent = 0; sent < STAFF; sent += 1) sendFrame('lead.updated');
  await company.employee.post('/leads', { name: 'Ann Lee' });
  await expect(text(page, 'Ann Lee')).toBeVisible();
  expect(reads.filter((path) => path === '/leads').length).toBeLessThanOrEqual(4);
});

test('500 clock-ins in a minute leave hidden screens alone and stay inside the rate limit', async ({
  openApp,
  company,
  server,
}) => {
  const { page, sendFrame } = await openWithSocket({ openApp, server }, company.admin);
  const reads = recordReads(page);
  const hidden = ['/reports/attendance', '/attendance'];
  for (const tab of ['Reports', 'Attendance', 'Home']) {
    await openTab(page, tab);
    await waitUntilLoaded(page);
  }
  expect(reads.splice(0)).toEqual(expect.arrayContaining(hidden));

  const startedAt = await page.evaluate(() => Date.now());
  for (let sent = 1; sent <= STAFF; sent += 1) {
    sendFrame('attendance.changed');
    if (sent % 4 === 0) await page.clock.runFor((4 * 60_000) / STAFF);
  }
  const minutes = ((await page.evaluate(() => Date.now())) - startedAt) / 60_000;
  expect(reads).toContain('/reports/attendance/today');
  expect(reads.filter((path) => hidden.includes(path))).toEqual([]);
  expect(reads.length / minutes).toBeLessThan(CALLS_ALLOWED_A_MINUTE / 3);

  await openTab(page, 'Reports');
  await expect.poll(() => reads).toContain('/reports/attendance');
});

test('a sheet that is closed the moment it opens does not stay behind', async ({
  openApp,
  company,
}) => {
  await company.employee.post('/leads', { name: 'Zoë Hart' });
  const page = await openApp(company.employee, { path: '/leads', reducedMotion: 'no-preference' });
  await button(page, 'Export leads').evaluate(
    (opener) =>
      new Promise((closed) => {
        new MutationObserver((changes, observer) => {
          const close = document.querySelector('[role=dialog] [aria-label=Close]');
          if (!close) return;
          observer.disconnect();
          closed(close.click());
        }).observe(document.body, { childList: true, subtree: true });
        opener.click();
      }),
  );
  await expect(page.locator('[role=dialog]')).toHaveCount(0);
});
