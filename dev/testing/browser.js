import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { SESSION_KEY, TOKEN_KEY } from '@punchline/mobile/src/store/savedSession.js';
import express from 'express';
import { projectPath } from '../expo.js';

function findChromium() {
  const found = process.env.PATH.split(path.delimiter)
    .flatMap((folder) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
    )
    .find(existsSync);
  if (!found) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const launchOptions = () => ({
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ['--disable-gpu'],
});

// The phone is in another zone than the company, as it may well be.
export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Denver',
  reducedMotion: 'reduce',
};

/** The storage of a browser that knows its server and, given a person, is signed in. */
export function savedState(origin, serverUrl, { token, user, organisation } = {}) {
  const localStorage = [
    { name: SESSION_KEY, value: JSON.stringify({ serverUrl, user, organisation }) },
  ];
  if (token) localStorage.push({ name: TOKEN_KEY, value: token });
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** Serves what `npm run build:web` made. */
export async function serveWebBuild() {
  const root = projectPath('dev/dist');
  const site = express()
    .use(express.static(root), (request, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(site, 'listening');
  return { url: `http://127.0.0.1:${site.address().port}`, stop: () => site.close() };
}
