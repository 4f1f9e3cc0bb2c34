// Runs the server, a mail catcher and the app: in a browser, or with --phone for a development build.
import { once } from 'node:events';
import { existsSync, mkdirSync } from 'node:fs';
import net from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { StartupError, readSettings } from '@punchline/server/settings';
import { startServer } from '@punchline/server/startServer';
import { projectPath, startExpo } from './expo.js';
import { fillSampleCompany } from './sample/company.js';
import { SAMPLE_LOGINS } from './sample/people.js';
import { startMailCatcher } from './server/mailCatcher.js';
import { startMemoryServer } from './server/memoryServer.js';
import { TEST_PASSWORD } from './testing/company.js';

const { PORT = '4000', APP_PORT = '8081', LAN_ADDRESS } = process.env;
const DATABASE_PATH = projectPath('dev/data/punchline.db');
const forPhone = process.argv.includes('--phone');

async function requireFreePort(port, setting) {
  const probe = net.createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch(() => {
    throw new StartupError(
      `Port ${port} is in use. Stop the program that holds it, or set ${setting} to a free port.`,
    );
  });
  await once(probe.close(), 'close');
}

function findLanAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new StartupError('This computer is on no network that a phone could reach.');
  return found.address;
}

async function createSampleDatabase() {
  console.log('Filling the sample company…');
  const server = await startMemoryServer({ now: Date.now() });
  await fillSampleCompany(server);
  mkdirSync(path.dirname(DATABASE_PATH), { recursive: true });
  await server.db.backup(DATABASE_PATH);
  await server.stop();
}

const untilServing = (url) =>
  fetch(url).catch(() => sleep(250, null, { ref: false }).then(() => untilServing(url)));

function printGuide(serverUrl, appUrl) {
  const logins = Object.entries(SAMPLE_LOGINS).map(
    ([role, email]) => `  ${role.padEnd(11)}${email}`,
  );
  console.log(`
Punchline is running. The app's first load can take a minute. Ctrl-C stops it all.

  App        ${appUrl}${forPhone ? ' (enter this in the development build)' : ''}
  Server     ${serverUrl}
  Mail       is printed here
  Data       dev/data (delete it to start afresh)

Test logins, all with the password ${TEST_PASSWORD}
${logins.join('\n')}
`);
}

async function run() {
  await requireFreePort(PORT, 'PORT');
  await requireFreePort(APP_PORT, 'APP_PORT');
  if (!existsSync(DATABASE_PATH)) await createSampleDatabase();

  const host = forPhone ? (LAN_ADDRESS ?? findLanAddress()) : '127.0.0.1';
  const serverUrl = `http://${host}:${PORT}`;
  const appUrl = `http://${forPhone ? host : 'localhost'}:${APP_PORT}`;
  const mail = await startMailCatcher({
    onMail: ({ to, subject, text }) =>
      console.log(`\nMail to ${to.join(', ')}: ${subject}\n${text}`),
  });
  const server = await startServer(
    readSettings({
      HOST: host,
      PORT,
      DATABASE_PATH,
      PUBLIC_URL: serverUrl,
      SMTP_URL: mail.url,
      ALLOWED_ORIGINS: `${appUrl},http://127.0.0.1:${APP_PORT}`,
      SIGNUP: 'open',
      LOG_LEVEL: 'warn',
    }),
  );

  const [workspace, ...options] = forPhone
    ? ['mobile', '--dev-client', '--lan']
    : ['dev', '--web', '--localhost'];
  const expo = startExpo(workspace, ['start', ...options, '--port', APP_PORT], {
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    EXPO_UNSTABLE_HEADLESS: '1',
  });
  untilServing(`http://localhost:${APP_PORT}/status`).then(() => printGuide(serverUrl, appUrl));

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
  const [code] = await once(expo, 'exit');
  await server.stop();
  await mail.stop();
  process.exitCode = code ?? 0;
}

await run().catch((error) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
