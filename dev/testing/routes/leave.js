import { leaveFrom } from '../leave.js';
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
  withBody,
} from './example.js';
import { aLead, personalIdOf, repeatable } from './records.js';

function aDayOff({ newWorkday }, reason) {
  const date = newWorkday();
  return repeatable(leaveFrom(date, date, { type: 'unpaid', reason }));
}

const aRequest = (scene) =>
  personalIdOf(
    scene,
    scene.employee.post('/leave-requests', aDayOff(scene, scene.secrets.personal)),
  );

async function approvedLeave(scene) {
  const id = await aRequest(scene);
  await scene.admin.post(`/leave-requests/${id}/approve`);
  return id;
}

async function handingOver(scene) {
  const { employee, supervisor } = scene;
  const id = await aRequest(scene);
  const { start } = await employee.get(`/leave-requests/${id}`);
  await employee.post('/reminders', { leadId: await aLead(scene), dueAt: `${start}T15:00:00Z` });
  return { id, body: { handover: 'colleague', ownerId: supervisor.id } };
}

const ofTheEmployee = ({ employee, year }) => ({ query: { userId: employee.id, year } });

export const leaveExamples = [
  example('GET /leave-requests', SIGNED_IN),
  example('GET /leave-requests, of the employee', IN_SCOPE, ofTheEmployee),
  example('POST /leave-requests', SIGNED_IN, (scene) => ({ body: aDayOff(scene, 'Moving house') })),
  example('POST /leave-requests/record', THEIR_MANAGERS, (scene) => ({
    body: { ...aDayOff(scene, scene.secrets.personal), userId: scene.employee.id },
  })),
  example('GET /leave-requests/:id', IN_SCOPE, about(aRequest)),
  example('POST /leave-requests/:id/approve', THEIR_MANAGERS, about(aRequest, {})),
  example('POST /leave-requests/:id/approve, handing over', THEIR_MANAGERS, handingOver),
  example('POST /leave-requests/:id/reject', THEIR_MANAGERS, about(aRequest, { reviewNote: 'No' })),
  example('POST /leave-requests/:id/cancel', THE_EMPLOYEE, about(aRequest)),
  example('POST /leave-requests/:id/revoke', THEIR_ADMIN, about(approvedLeave, { reason: 'Ill' })),
  example('GET /leave-preview', SIGNED_IN, (scene) => ({ query: leaveFrom(scene.newWorkday()) })),
  example('GET /leave-preview, of the employee', IN_SCOPE, ({ employee, newWorkday }) => ({
    query: { ...leaveFrom(newWorkday()), userId: employee.id },
  })),
  example('GET /leave-approvals', ANY_MANAGER),
  example('GET /leave-calendar', ANY_MANAGER, ({ month }) => ({ query: { month } })),
  example('GET /leave-calendar, of a team', ANY_MANAGER, ({ month, teamId }) => ({
    query: { month, teamId },
  })),

  example('GET /leave-balance', SIGNED_IN),
  example('GET /leave-balance, of the employee', IN_SCOPE, ofTheEmployee),
  example('POST /leave-allowances', THEIR_ADMIN, ({ employee }) => ({
    body: { userId: employee.id, days: 25 },
  })),
  example('POST /leave-adjustments', THEIR_ADMIN, ({ employee, year }) => ({
    body: repeatable({ userId: employee.id, year, days: 1.5, reason: 'Worked a Sunday' }),
  })),
  example('GET /leave-policy', SIGNED_IN),
  example('PATCH /leave-policy', ANY_ADMIN, withBody({ carryOverCap: 5 })),
];
