import { createApiClient } from './client.js';

export const TEST_PASSWORD = 'punchline-test';

/**
 * Signs up an organisation through the API. Each person, `admin` and those from `hire`, is an API
 * client with their `id`, `email`, `token`, `user` and `organisation`.
 */
export async function foundCompany(
  { url },
  { owner = 'Ada Admin', domain = 'example.com', organisation } = {},
) {
  async function enter(path, name, fields) {
    const email = `${encodeURIComponent(name.split(' ')[0].toLowerCase())}@${domain}`;
    const session = await createApiClient(url).post(path, {
      name,
      email,
      password: TEST_PASSWORD,
      ...fields,
    });
    return { ...session, id: session.user.id, email, ...createApiClient(url, session.token) };
  }

  const admin = await enter('/auth/signup', owner, {
    organisation: { name: 'Harbour Blinds', timeZone: 'UTC', workStart: '09:00', ...organisation },
  });

  async function hire(name, { role = 'employee', teamId } = {}) {
    const { code } = await admin.post('/invites', { role, teamId });
    return enter('/auth/join', name, { code });
  }

  return { admin, hire };
}

/** A company with a `team`, its `supervisor` and `employee`, and an `outsider` who is in no team. */
export async function staffCompany(server, options) {
  const { admin, hire } = await foundCompany(server, options);
  const team = await admin.post('/teams', { name: 'Sales' });
  return {
    admin,
    hire,
    team,
    supervisor: await hire('Sam Super', { role: 'supervisor', teamId: team.id }),
    employee: await hire('Eve Evans', { teamId: team.id }),
    outsider: await hire('Otto Olsen'),
  };
}
