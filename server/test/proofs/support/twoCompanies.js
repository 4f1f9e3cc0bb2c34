import { startMemoryServer } from '@punchline/dev/server/memoryServer.js';
import { IN_SCOPE, SIGNED_IN, THEIR_TEAM } from '@punchline/dev/testing/routes/example.js';
import { castCompany, createScene, startPostbox } from '@punchline/dev/testing/routes/scene.js';
import { strFromU8, unzipSync } from 'fflate';

export const UUIDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Everything that can be read in an answer, also inside a workbook or an archive. */
export function textOf(content) {
  if (!Buffer.isBuffer(content)) return JSON.stringify(content);
  if (content.toString('latin1', 0, 2) !== 'PK') return content.toString();
  return Object.values(unzipSync(content))
    .map((file) => strFromU8(file))
    .join('\n');
}

/** The `home` team, the `otherTeam` of its organisation and a `foreign` one, on one server. */
export async function startTwoCompanies() {
  const postbox = await startPostbox();
  const server = await startMemoryServer({ environment: postbox.environment });
  const scenesOf = async (name) =>
    (await castCompany(server, name)).map((cast) => createScene({ ...server, postbox }, cast));
  const [home, otherTeam] = await scenesOf('Harbour');
  const [foreign] = await scenesOf('Meadow');

  const people = {
    guest: home.guest,
    deactivated: await home.hire('admin'),
    admin: home.admin,
    supervisor: home.supervisor,
    employee: home.employee,
    teammate: await home.hire('employee'),
    otherSupervisor: otherTeam.supervisor,
    foreignAdmin: foreign.admin,
  };
  await home.admin.patch(`/users/${people.deactivated.id}`, { active: false });

  const sockets = new Map();
  for (const who of SIGNED_IN) sockets.set(who, await people[who].listen());
  const seenIds = { home: new Set(), foreign: new Set() };

  function hiddenFrom(who) {
    const { secrets, personalIds, employee, admin } = home;
    const [side, otherSide] = who === 'foreignAdmin' ? ['foreign', 'home'] : ['home', 'foreign'];
    const stranger = side === 'home' ? foreign : { secrets, admin };
    return {
      side,
      words: [
        ...Object.values(stranger.secrets),
        stranger.admin.organisation.name,
        ...(THEIR_TEAM.includes(who) ? [] : [secrets.team]),
        ...(IN_SCOPE.includes(who) ? [] : [secrets.personal, employee.user.name, employee.email]),
      ],
      hidesId: (id) =>
        seenIds[otherSide].has(id) || (!IN_SCOPE.includes(who) && personalIds.has(id)),
    };
  }

  return {
    db: server.db,
    home,
    otherTeam,
    foreign,
    people,
    sockets,
    /** What in an answer or a frame is not for this signed-in person. No id may reach both companies. */
    leaksTo(who, content) {
      const text = textOf(content);
      const { side, words, hidesId } = hiddenFrom(who);
      const ids = text.match(UUIDS) ?? [];
      for (const id of ids.filter((id) => !hidesId(id))) seenIds[side].add(id);
      return [...words.filter((word) => text.includes(word)), ...ids.filter(hidesId)];
    },
    stop: () => Promise.all([server.stop(), postbox.stop()]),
  };
}
