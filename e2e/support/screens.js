import { readFileSync, readdirSync } from 'node:fs';
import { projectPath } from '@punchline/dev/expo.js';
import { fillSampleCompany } from '@punchline/dev/sample/company.js';
import { expect } from './fixtures.js';

const MID_MORNING = '2027-03-17T11:00:00Z';

const pathsIn = (file) =>
  [...readFileSync(projectPath(`mobile/src/${file}`), 'utf8').matchAll(/path: '(.*?)'/g)].map(
    ([, path]) => path,
  );

const routeFiles = readdirSync(projectPath('mobile/src'), { recursive: true }).filter((file) =>
  /^screens\/(?!accounts\/).*routes\.js$/.test(file),
);

/** Read from the app's own route lists, so that a new screen cannot be left out. */
const SIGNED_IN_PATHS = ['navigation/tabs.js', ...routeFiles].flatMap(pathsIn);

export const SIGNED_OUT_LINKS = pathsIn('screens/accounts/routes.js').map(
  (path) => `/${path.replace(':email', 'ada@example.com')}`,
);

/** Fills the sample company, and gives it with a link to every screen that an Admin can open. */
export async function sampleWithLinks(server) {
  server.clock.set(MID_MORNING);
  const company = await fillSampleCompany(server);
  const { admin, people } = company;
  const firstOf = async (list) => (await admin.get(list)).items[0].id;
  const file = Buffer.from('Name,Phone,Stage\nZoë Hart,202 555 0199,Quoted\nSam Lee,12,New\n');
  const values = {
    announcements: await firstOf('/announcements'),
    attendance: people.lucas.id,
    day: `2027-03-16?userId=${people.lucas.id}`,
    imports: (await admin.post('/lead-imports?filename=spring-fair.csv', file)).id,
    'lead-form': await firstOf('/leads'),
    leads: await firstOf('/leads?kind=won'),
    leave: await firstOf('/leave-approvals'),
    people: people.priya.id,
    'public-holidays': 2027,
    schedules: await firstOf('/schedules'),
    teams: company.teams.sales.id,
    'web-forms': await firstOf('/lead-forms'),
  };
  const links = SIGNED_IN_PATHS.map(
    (path) => `/${path.replace(/:\w+\??/, () => values[path.split('/')[0]].toString())}`,
  );
  return { ...company, links };
}

export async function waitUntilLoaded(page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}
