// Keeps this release's database, a phone's unsent writes and their figures, for later ones to open.
import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync } from 'node:zlib';
import { tapClock } from '@punchline/mobile/src/outbox/clockTap.js';
import { HOUR } from '@punchline/rules/time';
import { projectPath } from './expo.js';
import { fillSampleCompany } from './sample/company.js';
import { startMemoryServer } from './server/memoryServer.js';
import { TEST_PASSWORD } from './testing/company.js';
import { KEPT_RELEASES, openPhone } from './testing/keptRelease.js';
import { createMemoryStorage } from './testing/memoryStorage.js';

// The sample company takes the machine's zone. In this one, its history spans a clock change.
process.env.TZ = 'America/New_York';
const SUNDAY_EVENING = '2027-03-28T22:00:00Z';
const QUARTER = 'from=2027-01-01&to=2027-03-28';

const figurePaths = ({ id }) => [
  `/reports/payroll?${QUARTER}`,
  `/reports/scorecard?${QUARTER}`,
  '/reports/leads',
  '/leads/count?q=den',
  `/attendance?month=2027-03&userId=${id}`,
  `/leave-balance?year=2027&userId=${id}`,
];

/** Works two hours and takes a lead, with no line to the server. */
async function workOffline(outbox, now) {
  const location = { askPermission: async () => false };
  await tapClock({ outbox, location, clock: () => now - 3 * HOUR }, 'in');
  await tapClock({ outbox, location, clock: () => now - HOUR }, 'out');

  const lead = { id: randomUUID(), name: 'Denise Holt' };
  const write = { lane: 'leads', lead, method: 'POST', changes: ['lead.updated'] };
  await outbox.add({
    ...write,
    action: 'create',
    path: '/leads',
    body: { name: lead.name, value: 420.5, clientId: lead.id },
  });
  await outbox.add({
    ...write,
    action: 'note',
    path: `/leads/${lead.id}/activities`,
    body: { text: 'Met at the fair', clientId: randomUUID() },
  });
  await outbox.drain();
}

const server = await startMemoryServer({ now: SUNDAY_EVENING });
const { admin, people } = await fillSampleCompany(server);
const readFigures = (stage) =>
  Promise.all(
    figurePaths(people.priya).map(async (path) => ({ stage, path, answer: await admin.get(path) })),
  );

const phone = {
  accountKey: `https://punchline.example|${people.priya.id}`,
  token: people.priya.token,
  storage: {},
};
const storage = createMemoryStorage();
server.faults.add({ fail: 'request' });
await workOffline(openPhone(server.url, phone, storage), server.clock());
server.faults.clear();
for (const key of await storage.getAllKeys()) phone.storage[key] = await storage.getItem(key);

const database = server.db.exec('VACUUM').serialize();
const figures = await readFigures('opened');
await openPhone(server.url, phone, storage).drain();
figures.push(...(await readFigures('synced')));
await server.stop();

const { version } = JSON.parse(readFileSync(projectPath('package.json')));
const folder = `${KEPT_RELEASES}/${version}`;
const release = {
  now: SUNDAY_EVENING,
  admin: { email: admin.email, password: TEST_PASSWORD },
  phone,
};
mkdirSync(folder, { recursive: true });
writeFileSync(`${folder}/punchline.db.br`, brotliCompressSync(database));
writeFileSync(`${folder}/release.json`, `${JSON.stringify(release, null, 2)}\n`);
writeFileSync(
  `${folder}/figures.jsonl`,
  figures.map((line) => `${JSON.stringify(line)}\n`).join(''),
);
console.log(`Kept release ${version} in ${folder}`);
