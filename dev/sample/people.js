import { DAY } from '@punchline/rules/time';
import { foundCompany } from '../testing/company.js';

export const SAMPLE_LOGINS = {
  Admin: 'maya@example.com',
  Supervisor: 'daniel@example.com',
  Employee: 'priya@example.com',
};

const TEAMS = {
  Sales: ['Daniel Okafor', 'Priya Nair', 'Lucas Peña', 'Hannah Weiss'],
  Fitting: ['Grace Lindqvist', 'Omar Haddad', 'Wei Chen'],
};

/** Gives `admin`, `hire`, `teams` and `people` by lower-case first name, and `everyone`. */
export async function addPeople(server) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { admin, hire } = await foundCompany(server, {
    owner: 'Maya Brooks',
    organisation: { timeZone },
  });
  const everyone = [admin];
  const teams = {};
  for (const [name, [supervisor, ...employees]] of Object.entries(TEAMS)) {
    const team = await admin.post('/teams', { name });
    teams[name.toLowerCase()] = team;
    everyone.push(await hire(supervisor, { role: 'supervisor', teamId: team.id }));
    for (const employee of employees) everyone.push(await hire(employee, { teamId: team.id }));
  }
  for (const [index, { id }] of everyone.entries())
    await admin.patch(`/users/${id}`, { staffNumber: `HB-${101 + index}` });
  const people = Object.fromEntries(everyone.map((person) => [person.email.split('@')[0], person]));
  return { admin, hire, teams, people, everyone };
}

export function planInvites({ admin, teams, now, at }) {
  at(now - 2 * DAY, () => admin.post('/invites', { role: 'employee', teamId: teams.fitting.id }));
}
