import { verificationCode } from './accounts.js';
import {
  ANYONE,
  ANY_ADMIN,
  COLLEAGUES,
  IN_SCOPE,
  SIGNED_IN,
  THEIR_ADMIN,
  about,
  example,
  withBody,
  withQuery,
} from './example.js';
import { aSchedule, idOf, repeatable } from './records.js';

const theEmployee = ({ employee }) => employee.id;
const theTeam = ({ teamId }) => teamId;
const aTeam = ({ admin, newName, secrets }) =>
  idOf(admin.post('/teams', { name: newName(secrets.organisation) }));
const anInvite = ({ admin }) => idOf(admin.post('/invites', { role: 'employee' }));

export const peopleExamples = [
  example('GET /users', SIGNED_IN),
  example('GET /users, searching', SIGNED_IN, withQuery({ q: 'eve' })),
  example('GET /users/:id', IN_SCOPE, about(theEmployee)),
  example('PATCH /users/:id', THEIR_ADMIN, async (scene) => ({
    id: scene.employee.id,
    body: {
      staffNumber: scene.newName('No.'),
      teamId: scene.teamId,
      scheduleId: await aSchedule(scene),
    },
  })),
  example('GET /checklist', ANY_ADMIN),
  example('PATCH /checklist', ANY_ADMIN, withBody({ checkedHours: true })),

  example('GET /teams', SIGNED_IN),
  example('POST /teams', THEIR_ADMIN, ({ newName, supervisor }) => ({
    body: repeatable({ name: newName('Crew'), supervisorId: supervisor.id }),
  })),
  example('GET /teams/:id', COLLEAGUES, about(theTeam)),
  example('PATCH /teams/:id', THEIR_ADMIN, async (scene) => ({
    id: await aTeam(scene),
    body: { supervisorId: scene.supervisor.id, scheduleId: await aSchedule(scene) },
  })),
  example('DELETE /teams/:id', THEIR_ADMIN, about(aTeam)),

  example('GET /invites', ANY_ADMIN),
  example('POST /invites', THEIR_ADMIN, ({ teamId }) => ({
    body: repeatable({ role: 'employee', teamId }),
  })),
  example('GET /invites/:id', THEIR_ADMIN, about(anInvite)),
  example('DELETE /invites/:id', THEIR_ADMIN, about(anInvite)),
  example('POST /invites/:id/mail', THEIR_ADMIN, async (scene) => {
    const { admin } = scene;
    const { user } = await admin.get('/me');
    if (!user.emailVerified)
      await admin.post('/me/verify', { code: await verificationCode(scene, admin) });
    return { id: await anInvite(scene), body: { email: scene.newEmail() } };
  }),
  example('GET /join', ANYONE),
];
