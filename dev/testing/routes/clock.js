import {
  ANY_ADMIN,
  ANY_MANAGER,
  IN_SCOPE,
  SIGNED_IN,
  THEIR_ADMIN,
  THEIR_MANAGERS,
  THE_EMPLOYEE,
  about,
  example,
} from './example.js';
import { POSITION, idOf, personalIdOf, repeatable } from './records.js';

const tapIn = (scene) =>
  repeatable({ type: 'in', source: 'queued', at: scene.newPastInstant(), ...POSITION });
const clockOut = (scene) =>
  repeatable({ type: 'out', at: scene.newPastInstant(), reason: 'Forgot' });

const anEvent = (scene) => personalIdOf(scene, scene.employee.post('/clock-events', tapIn(scene)));

async function aRequest(scene) {
  await scene.admin.patch('/organisation', { supervisorsApproveCorrections: true });
  const request = { ...tapIn(scene), reason: scene.secrets.personal };
  return personalIdOf(scene, scene.employee.post('/correction-requests', request));
}

const workplace = (name) => repeatable({ name, ...POSITION, radius: 150 });
const aWorkplace = ({ admin, newName, secrets }) =>
  idOf(admin.post('/workplaces', workplace(newName(secrets.organisation))));

export const clockExamples = [
  example('GET /clock', SIGNED_IN),
  example('GET /clock/day', IN_SCOPE, ({ today, employee }) => ({
    query: { date: today, userId: employee.id },
  })),
  example('GET /clock-events', SIGNED_IN),
  example('GET /clock-events, of the employee', IN_SCOPE, ({ lastThirtyDays, employee }) => ({
    query: { ...lastThirtyDays, userId: employee.id },
  })),
  example('POST /clock-events', SIGNED_IN, (scene) => ({ body: tapIn(scene) })),

  example('POST /clock-corrections, adding', THEIR_ADMIN, (scene) => ({
    body: { ...clockOut(scene), userId: scene.employee.id },
  })),
  example('POST /clock-corrections, changing', THEIR_ADMIN, async (scene) => ({
    body: { eventId: await anEvent(scene), at: scene.newPastInstant(), reason: 'Came earlier' },
  })),
  example('GET /clock-corrections/unresolved', ANY_ADMIN),
  example('GET /clock-corrections/waiting', ANY_MANAGER),
  example('GET /correction-requests', SIGNED_IN),
  example('POST /correction-requests, adding', SIGNED_IN, (scene) => ({ body: clockOut(scene) })),
  example('POST /correction-requests, changing', THE_EMPLOYEE, async (scene) => ({
    body: { ...clockOut(scene), eventId: await anEvent(scene) },
  })),
  example('POST /correction-requests/:id/approve', THEIR_MANAGERS, about(aRequest, {})),
  example(
    'POST /correction-requests/:id/reject',
    THEIR_MANAGERS,
    about(aRequest, { reviewNote: 'No' }),
  ),
  example('POST /correction-requests/:id/cancel', THE_EMPLOYEE, about(aRequest)),

  example('GET /workplaces', ANY_ADMIN),
  example('POST /workplaces', ANY_ADMIN, ({ newName }) => ({ body: workplace(newName('Depot')) })),
  example('GET /workplaces/:id', THEIR_ADMIN, about(aWorkplace)),
  example('PATCH /workplaces/:id', THEIR_ADMIN, about(aWorkplace, { radius: 300 })),
  example('DELETE /workplaces/:id', THEIR_ADMIN, about(aWorkplace)),
];
