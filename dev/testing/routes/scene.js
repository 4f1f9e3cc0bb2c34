import { EventEmitter, once } from 'node:events';
import { SECOND, addDays, toIso, weekdayOf } from '@punchline/rules/time';
import { startMailCatcher } from '../../server/mailCatcher.js';
import { createApiClient } from '../client.js';
import { TEST_PASSWORD, foundCompany } from '../company.js';

const used = { names: 0, workdays: 0, sundays: 0, instants: 0 };

/** A mail server, the `environment` that points a server at it, and `codeAfter(ask, email)`. */
export async function startPostbox() {
  const arrivals = new EventEmitter();
  const { url, inbox, stop } = await startMailCatcher({
    onMail: ({ to, text }) => arrivals.emit(to[0], text),
  });
  return {
    inbox,
    stop,
    environment: { SMTP_URL: url, PUBLIC_URL: 'https://punchline.example', SIGNUP: 'open' },
    async codeAfter(ask, email) {
      const [[text]] = await Promise.all([once(arrivals, email), ask()]);
      return text.match(/\b\d{6}\b/)[0];
    },
  };
}

/** Founds a company, and gives a cast for each of its two teams. */
export async function castCompany(server, name) {
  const { admin, hire } = await foundCompany(server, {
    domain: `${name}.example`.toLowerCase(),
    organisation: { name },
  });
  async function castTeam(teamName) {
    const { id: teamId } = await admin.post('/teams', { name: teamName });
    return {
      admin,
      teamId,
      supervisor: await hire(`Sam${teamName} ${name}`, { role: 'supervisor', teamId }),
      employee: await hire(`Eve${teamName} ${name}`, { teamId }),
    };
  }
  return [await castTeam('North'), await castTeam('South')];
}

/** What examples are prepared in: a server, and the people of one team as its clients. */
export function createScene({ url, clock, postbox }, { teamId, admin, supervisor, employee }) {
  const connect = (person) => ({ ...person, ...createApiClient(url, person.token) });
  const today = toIso(clock()).slice(0, 10);
  const nextMonday = addDays(today, 8 - weekdayOf(today));
  const startedAt = clock();

  const scene = {
    clock,
    postbox,
    teamId,
    today,
    month: today.slice(0, 7),
    year: Number(today.slice(0, 4)),
    lastThirtyDays: { from: addDays(today, -29), to: today },
    guest: createApiClient(url),
    admin: connect(admin),
    supervisor: connect(supervisor),
    employee: connect(employee),

    /** Words for the text of records, by who alone may read them. */
    secrets: {
      organisation: `Org${admin.id.slice(0, 8)}`,
      team: `Team${teamId.slice(0, 8)}`,
      personal: `Own${employee.id.slice(0, 8)}`,
    },
    /** The employee's id, and those of the records that only people in scope may see. */
    personalIds: new Set([employee.id]),

    // Each gives a value that no earlier call has.
    newName: (word) => `${word} ${++used.names}`,
    newEmail: () => `person${++used.names}@example.com`,
    newSunday: () => addDays(nextMonday, 6 + 7 * used.sundays++),
    newWorkday: () => addDays(nextMonday, 2 * Math.floor(used.workdays / 5) + used.workdays++),
    newPastInstant: () => toIso(startedAt - 61 * SECOND * ++used.instants),

    async hire(role) {
      const { code } = await scene.admin.post('/invites', { role, teamId });
      const account = { name: 'Nina New', email: scene.newEmail(), password: TEST_PASSWORD };
      const { token, user } = await scene.guest.post('/auth/join', { code, ...account });
      return connect({ token, id: user.id, email: user.email });
    },
  };
  return scene;
}
