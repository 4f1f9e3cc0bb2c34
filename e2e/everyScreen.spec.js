import { accessibilityFaults } from './support/accessibility.js';
import { button } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import {
  SIGNED_OUT_LINKS,
  tourOfNewBusiness,
  tourOfSample,
  waitUntilLoaded,
} from './support/screens.js';

const SMALL_PHONE = { width: 320, height: 568 };
const LOOKS = {
  'an Admin, dark, in Spanish, on a small phone': {
    tour: (server) => tourOfSample(server, 'admin'),
    locale: 'es-ES',
    colorScheme: 'dark',
    viewport: SMALL_PHONE,
  },
  'a Supervisor, light, in English, on a large phone': {
    tour: (server) => tourOfSample(server, 'supervisor'),
    locale: 'en-GB',
    viewport: { width: 430, height: 932 },
  },
  'an Employee, dark, in Hindi, on a small phone': {
    tour: (server) => tourOfSample(server, 'employee'),
    locale: 'hi-IN',
    colorScheme: 'dark',
    viewport: SMALL_PHONE,
  },
  'a new business, light, in Hindi, on a tablet': {
    tour: tourOfNewBusiness,
    locale: 'hi-IN',
    viewport: { width: 820, height: 1180 },
  },
};
const UNFINISHED_TEXT = /undefined|NaN|\{\{|\d{4}-\d\d-\d\d|^[a-z]\w*[.:][a-z]\w*$/m;

test.slow();

for (const [look, { tour, ...options }] of Object.entries(LOOKS)) {
  test(`every screen is accessible and fully worded: ${look}`, async ({ server, openApp }) => {
    const { person, links } = await tour(server);
    for (const [visitor, theirLinks] of [
      [null, SIGNED_OUT_LINKS],
      [person, links],
    ]) {
      const page = await openApp(visitor, options);
      page.on('console', (message) =>
        expect.soft(message.type(), `${page.url()} ${message.text()}`).not.toBe('error'),
      );
      for (const link of theirLinks) {
        await page.goto(link);
        await waitUntilLoaded(page);
        expect.soft(await accessibilityFaults(page), link).toEqual([]);
        expect.soft(await page.getByRole('main').innerText(), link).not.toMatch(UNFINISHED_TEXT);
      }
    }
  });
}

test('every screen that reads shows loading, then a retry that recovers', async ({
  server,
  openApp,
}) => {
  const { person: admin, links } = await tourOfSample(server, 'admin');
  const needingNoServer = [];
  for (const path of links) {
    let letCallsFail;
    server.faults.add({
      until: new Promise((resolve) => (letCallsFail = resolve)),
      fail: 'request',
    });
    const page = await openApp(admin, { path });
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    const reads = (await page.getByRole('progressbar', { name: 'Loading' }).count()) > 0;
    letCallsFail();
    await waitUntilLoaded(page);

    const retry = button(page, 'Retry');
    if (reads) await expect(retry.first(), path).toBeVisible();
    else needingNoServer.push(path);
    server.faults.clear();
    await expect(async () => {
      if ((await retry.count()) > 0) await retry.first().click({ timeout: 2000 });
      await waitUntilLoaded(page);
      expect(await retry.count(), path).toBe(0);
    }).toPass();
    await page.context().close();
  }
  expect(needingNoServer).toEqual([
    '/more',
    '/announcement-form',
    '/unsent-leads',
    '/overtime',
    '/organisation',
    '/account',
    '/language',
    '/account/delete',
    '/new-schedule',
  ]);
});
