import { test as base, expect } from '@playwright/test';
import { startMailCatcher } from '@punchline/dev/server/mailCatcher.js';
import { startMemoryServer } from '@punchline/dev/server/memoryServer.js';
import { PHONE, savedState, serveWebBuild } from '@punchline/dev/testing/browser.js';
import { staffCompany } from '@punchline/dev/testing/company.js';

export const test = base.extend({
  appUrl: [
    async ({}, provide) => {
      const site = await serveWebBuild();
      await provide(site.url);
      site.stop();
    },
    { scope: 'worker' },
  ],

  async mail({}, provide) {
    const mail = await startMailCatcher();
    await provide(mail);
    await mail.stop();
  },

  async server({ appUrl, mail }, provide) {
    const server = await startMemoryServer({
      running: true,
      environment: { ALLOWED_ORIGINS: appUrl, SMTP_URL: mail.url },
    });
    await provide(server);
    await server.stop();
  },

  company: async ({ server }, provide) => provide(await staffCompany(server)),

  /** `openApp(person?, { path, freshInstall, ...browserOptions })` opens one more phone. */
  async openApp({ browser, appUrl, server }, provide) {
    const phones = [];
    const crashes = [];
    await provide(async (person, { path = '/', freshInstall, ...options } = {}) => {
      const storageState = freshInstall
        ? undefined
        : savedState(appUrl, server.url, person ?? undefined);
      const phone = await browser.newContext({
        ...PHONE,
        baseURL: appUrl,
        storageState,
        ...options,
      });
      phones.push(phone);
      await phone.clock.setSystemTime(server.clock());
      const page = await phone.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack));
      await page.goto(path);
      return page;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(crashes).toEqual([]);
  },

  /** Moves the server and every open phone to an instant. */
  setTime: ({ browser, server }, provide) =>
    provide(async (instant) => {
      await Promise.all(browser.contexts().map((phone) => phone.clock.setSystemTime(instant)));
      server.clock.set(instant);
    }),
});

export { expect };
