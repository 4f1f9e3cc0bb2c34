import {
  ANYONE,
  ANY_ADMIN,
  SIGNED_IN,
  THEIR_ADMIN,
  THEIR_MANAGERS,
  about,
  example,
  withBody,
  withQuery,
} from './example.js';
import { aLead, idOf, repeatable } from './records.js';

const newForm = ({ admin, newName, secrets, teamId }) =>
  admin.post('/lead-forms', { name: newName(secrets.organisation), teamId });
const aForm = (scene) => idOf(newForm(scene));
const aKey = async (scene) => (await newForm(scene)).key;

export const routingExamples = [
  example('GET /lead-forms', ANY_ADMIN),
  example('POST /lead-forms', THEIR_ADMIN, ({ newName, teamId }) => ({
    body: repeatable({ name: newName('Website'), teamId }),
  })),
  example('GET /lead-forms/:id', THEIR_ADMIN, about(aForm)),
  example('PATCH /lead-forms/:id', THEIR_ADMIN, async (scene) => ({
    id: await aForm(scene),
    body: { teamId: scene.teamId, active: false },
  })),
  example('DELETE /lead-forms/:id', THEIR_ADMIN, about(aForm)),
  example('GET /f/:key', ANYONE, about(aKey)),
  example('POST /f/:key', ANYONE, async (scene) => ({
    id: await aKey(scene),
    body: { name: 'Vic Visitor', email: scene.newEmail(), phone: '', notes: 'Two blinds, please' },
  })),

  example('POST /leads, assigned automatically', THEIR_MANAGERS, ({ teamId }) => ({
    body: { name: 'Pat Price', ownerId: 'auto', teamId },
  })),
  example('PATCH /leads/:id, assigned automatically', THEIR_MANAGERS, async (scene) => ({
    id: await aLead(scene),
    body: { ownerId: 'auto', teamId: scene.teamId },
  })),

  example('GET /lead-attention', SIGNED_IN),
  example('PATCH /lead-attention', ANY_ADMIN, withBody({ quietDays: 10 })),
  example('GET /leads, needing attention', SIGNED_IN, withQuery({ attention: 'any' })),
];
