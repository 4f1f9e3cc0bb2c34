import { once } from 'node:events';
import { test as base, expect } from '@playwright/test';
import { projectPath } from '@punchline/dev/expo.js';
import { startMailCatcher } from '@punchline/dev/server/mailCatcher.js';
import { startMemoryServer } from '@punchline/dev/server/memoryServer.js';
import { staffCompany } from '@punchline/dev/testing/company.js';
import { SESSION_KEY, TOKEN_KEY } from '@punchline/mobile/src/store/savedSession.js';
import express from 'express';

// The phone is in another zone than the company, as it may well be.
const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Denver',
  reducedMotion: 'reduce',
};

function savedState(origin, serverUrl, { token, user, organisation } = {}) {
  const localStorage = [
    { name: SESSION_KEY, value: JSON.stringify({ serverUrl, user, organisation }) },
  ];
  if (token) localStorage.push({ name: TOKEN_KEY, value: token });
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = base.extend({
  appUrl: [
    async ({}, provide) => {
      const root = projectPath('dev/dist');
      const site = express()
        .use(express.static(root), (request, response) => response.sendFile('index.html', { root }))
        .listen(0, '127.0.0.1');
      await once(site, 'listening');
      await provide(`http://127.0.0.1:${site.address().port}`);
      site.close();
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
      server.clock.set(instant);
      await Promise.all(browser.contexts().map((phone) => phone.clock.setSystemTime(instant)));
    }),
});

export { expect };
