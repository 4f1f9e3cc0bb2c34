import { DAY, toIso } from '@punchline/rules/time';
import {
  ANY_ADMIN,
  ANY_MANAGER,
  COLLEAGUES,
  IN_SCOPE,
  SIGNED_IN,
  THEIR_ADMIN,
  THEIR_MANAGERS,
  about,
  example,
} from './example.js';
import { aLead, aNewStatus, aStatus, newLead, personalIdOf, repeatable } from './records.js';

const reminderFields = async (scene) => ({
  leadId: await aLead(scene),
  dueAt: toIso(scene.clock() + DAY),
  note: scene.secrets.personal,
});

const aReminder = async (scene) =>
  personalIdOf(scene, scene.employee.post('/reminders', await reminderFields(scene)));

export const followUpExamples = [
  example('GET /statuses', SIGNED_IN),
  example('POST /statuses', ANY_ADMIN, ({ newName }) => ({
    body: repeatable({ name: newName('Quoted') }),
  })),
  example('GET /statuses/:id', COLLEAGUES, about(aStatus)),
  example('PATCH /statuses/:id', THEIR_ADMIN, about(aNewStatus, { kind: 'won', color: '#16A34A' })),
  example('DELETE /statuses/:id', THEIR_ADMIN, async (scene) => {
    const id = await aNewStatus(scene);
    await newLead(scene, { statusId: id });
    return { id, query: { moveTo: await aStatus(scene) } };
  }),

  example('GET /reminders', SIGNED_IN),
  example('GET /leads/:id/reminders', IN_SCOPE, about(aLead)),
  example('POST /reminders', IN_SCOPE, async (scene) => ({
    body: repeatable(await reminderFields(scene)),
  })),
  example('GET /reminders/:id', IN_SCOPE, about(aReminder)),
  example('PATCH /reminders/:id', IN_SCOPE, about(aReminder, { done: true })),
  example('DELETE /reminders/:id', IN_SCOPE, about(aReminder)),

  example('GET /reports/leads', ANY_MANAGER),
  example('GET /reports/leads, of one owner', THEIR_MANAGERS, ({ lastThirtyDays, employee }) => ({
    query: { ...lastThirtyDays, ownerId: employee.id },
  })),
  example('GET /reports/scorecard', ANY_MANAGER, ({ lastThirtyDays }) => ({
    query: lastThirtyDays,
  })),
  example('GET /reports/scorecard, as CSV', ANY_MANAGER, ({ lastThirtyDays }) => ({
    query: { ...lastThirtyDays, format: 'csv' },
  })),
];
