import {
  IN_SCOPE,
  SIGNED_IN,
  THEIR_ADMIN,
  THEIR_MANAGERS,
  THE_EMPLOYEE,
  about,
  example,
  withQuery,
} from './example.js';
import { aLead, aStatus, newLead, repeatable } from './records.js';

const OWNER_OR_ADMIN = [...THEIR_ADMIN, ...THE_EMPLOYEE];

async function filters(scene) {
  const statusId = await aStatus(scene);
  await newLead(scene, { statusId });
  return { statusId, ownerId: scene.employee.id };
}

const filtered = async (scene) => ({ query: await filters(scene) });

export const leadExamples = [
  example('GET /leads', SIGNED_IN),
  example('GET /leads, searching', SIGNED_IN, withQuery({ q: '5550142' })),
  example('GET /leads, filtered', SIGNED_IN, filtered),
  example('GET /leads/count', SIGNED_IN),
  example('GET /leads/count, filtered', SIGNED_IN, filtered),
  example('GET /leads/own', SIGNED_IN),
  example('GET /leads/duplicates', SIGNED_IN, async (scene) => ({
    query: { phone: '(202) 555-0142', exceptId: await aLead(scene) },
  })),
  example('GET /lead-export', SIGNED_IN),
  example('GET /lead-export, as a workbook', SIGNED_IN, withQuery({ format: 'xlsx' })),
  example('GET /lead-export, filtered', SIGNED_IN, filtered),

  example('POST /leads', SIGNED_IN, () => ({
    body: repeatable({ name: 'Pat Price', email: 'pat@example.com', value: 250.5 }),
  })),
  example('POST /leads, for the employee', IN_SCOPE, async (scene) => ({
    body: { name: 'Pat Price', ownerId: scene.employee.id, statusId: await aStatus(scene) },
  })),
  example('POST /leads/bulk, by ids', IN_SCOPE, async (scene) => ({
    body: repeatable({
      ids: [await aLead(scene), await aLead(scene)],
      statusId: await aStatus(scene),
    }),
  })),
  example('POST /leads/bulk, by filters', THEIR_MANAGERS, async (scene) => ({
    body: {
      filters: await filters(scene),
      exceptIds: [await aLead(scene)],
      ownerId: scene.supervisor.id,
    },
  })),
  example('GET /leads/:id', IN_SCOPE, about(aLead)),
  example('PATCH /leads/:id', IN_SCOPE, async (scene) => ({
    id: await aLead(scene),
    body: repeatable({ company: 'Acme', value: 99, statusId: await aStatus(scene) }),
  })),
  example('PATCH /leads/:id, reassigning', THEIR_MANAGERS, async (scene) => ({
    id: await aLead(scene),
    body: { ownerId: scene.supervisor.id },
  })),
  example('DELETE /leads/:id', OWNER_OR_ADMIN, about(aLead)),
  example('POST /leads/:id/merge', OWNER_OR_ADMIN, async (scene) => ({
    id: await aLead(scene),
    body: repeatable({ duplicateId: await aLead(scene) }),
  })),
  example('GET /leads/:id/activities', IN_SCOPE, about(aLead)),
  example('POST /leads/:id/activities', IN_SCOPE, about(aLead, { text: 'Sent the quote' })),
  example('POST /leads/:id/calls', IN_SCOPE, about(aLead, { outcome: 'answered', text: 'Keen' })),
];
