import { readFileSync, readdirSync } from 'node:fs';
import { projectPath } from '@punchline/dev/expo.js';
import { fillSampleCompany } from '@punchline/dev/sample/company.js';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { ADMINS, MANAGERS, ROLES } from '@punchline/rules/roles';
import { expect } from './fixtures.js';

const MID_MORNING = '2027-03-17T11:00:00Z';
const ROLE_LISTS = { ADMINS, MANAGERS, ROLES };

function routesIn(file) {
  const source = readFileSync(projectPath(`mobile/src/${file}`), 'utf8');
  const rolesOfAll = source.match(/\.\.\.route, roles: (\w+)/)?.[1] ?? 'ROLES';
  return source
    .split("path: '")
    .slice(1)
    .map((route) => ({
      path: route.split("'")[0],
      roles: ROLE_LISTS[route.match(/roles: (\w+)/)?.[1] ?? rolesOfAll],
    }));
}

const routeFiles = readdirSync(projectPath('mobile/src'), { recursive: true }).filter((file) =>
  /^screens\/(?!accounts\/).*routes\.js$/.test(file),
);

/** Read from the app's own route lists, so that a new screen cannot be left out. */
const SIGNED_IN_ROUTES = ['navigation/tabs.js', ...routeFiles].flatMap(routesIn);

export const SIGNED_OUT_LINKS = routesIn('screens/accounts/routes.js').map(
  ({ path }) => `/${path.replace(':email', 'ada@example.com')}`,
);

/** `records` fills in each path's parameter, by the path's first part. Null leaves the screen out. */
const linksFor = ({ user }, records) =>
  SIGNED_IN_ROUTES.filter(({ roles }) => roles.includes(user.role)).flatMap(({ path }) => {
    const record = records[path.split('/')[0]];
    if (path.includes(':') && record === null) return [];
    return `/${path.replace(/:\w+\??/, () => record.toString())}`;
  });

/** Fills the sample company. Gives a `person` of this role, and `links` to all of their screens. */
export async function tourOfSample(server, role) {
  server.clock.set(MID_MORNING);
  const { admin, people, teams } = await fillSampleCompany(server);
  const person = { admin, supervisor: people.daniel, employee: people.lucas }[role];
  const firstOf = async (list, reader = person) => (await reader.get(list)).items[0].id;
  const manager = role === 'employee' ? null : person;
  const file = Buffer.from('Name,Phone,Stage\nZoë Hart,202 555 0199,Quoted\nSam Lee,12,New\n');
  const links = linksFor(person, {
    announcements: await firstOf('/announcements'),
    attendance: people.lucas.id,
    day: `2027-03-16?userId=${people.lucas.id}`,
    imports: manager && (await manager.post('/lead-imports?filename=spring-fair.csv', file)).id,
    'lead-form': await firstOf('/leads'),
    leads: await firstOf('/leads?kind=won'),
    leave: await firstOf(manager ? '/leave-approvals' : '/leave-requests'),
    people: people.priya.id,
    'public-holidays': 2027,
    schedules: await firstOf('/schedules', admin),
    teams: teams.sales.id,
    'web-forms': await firstOf('/lead-forms', admin),
  });
  return { person, people, links };
}

/** The same for the Admin of a business that has only just signed up. */
export async function tourOfNewBusiness(server) {
  server.clock.set(MID_MORNING);
  const { admin } = await foundCompany(server);
  const links = linksFor(admin, {
    announcements: null,
    attendance: admin.id,
    day: '2027-03-17',
    imports: null,
    'lead-form': '',
    leads: null,
    leave: null,
    people: admin.id,
    'public-holidays': 2027,
    schedules: null,
    teams: null,
    'web-forms': null,
  });
  return { person: admin, links };
}

export async function waitUntilLoaded(page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}
