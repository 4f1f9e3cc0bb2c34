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
} from './example.js';
import { SHIFT, aSchedule, idOf, repeatable } from './records.js';

const holiday = ({ newSunday }, name = 'Founders’ Day') => ({ date: newSunday(), name });
const aHoliday = (scene) =>
  idOf(scene.admin.post('/holidays', holiday(scene, scene.secrets.organisation)));

export const organisationExamples = [
  example('GET /health', ANYONE),
  example('GET /regions', ANYONE),
  example('GET /organisation', SIGNED_IN),
  example('PATCH /organisation', ANY_ADMIN, withBody({ lateGraceMin: 15 })),
  example('PATCH /organisation, previewing', ANY_ADMIN, ({ lastThirtyDays }) => ({
    query: { preview: true },
    body: { workStart: '07:00', timeZone: 'Asia/Kolkata', effectiveFrom: lastThirtyDays.from },
  })),
  example('GET /organisation/export', ANY_ADMIN),
  example('GET /backup-status', ANY_ADMIN),

  example('GET /schedules', SIGNED_IN),
  example('POST /schedules', ANY_ADMIN, ({ newName }) => ({
    body: repeatable({ name: newName('Early'), ...SHIFT }),
  })),
  example('GET /schedules/:id', THEIR_ADMIN, about(aSchedule)),
  example('PATCH /schedules/:id', THEIR_ADMIN, async (scene) => {
    const id = await aSchedule(scene);
    await scene.admin.patch(`/users/${scene.employee.id}`, { scheduleId: id });
    return { id, body: { start: '07:30', breakMin: 30 } };
  }),
  example('DELETE /schedules/:id', THEIR_ADMIN, about(aSchedule)),
  example('GET /schedule-assignment, of a person', IN_SCOPE, ({ employee }) => ({
    query: { userId: employee.id },
  })),
  example('GET /schedule-assignment, of a team', COLLEAGUES, ({ teamId }) => ({
    query: { teamId },
  })),
  example('PATCH /schedule-assignment, of a person', THEIR_ADMIN, async (scene) => ({
    body: { userId: scene.employee.id, scheduleId: await aSchedule(scene) },
  })),
  example('PATCH /schedule-assignment, of a team', THEIR_ADMIN, async (scene) => ({
    body: { teamId: scene.teamId, scheduleId: await aSchedule(scene) },
  })),

  example('GET /holidays', SIGNED_IN),
  example('POST /holidays', ANY_ADMIN, (scene) => ({ body: repeatable(holiday(scene)) })),
  example('POST /holidays/batch', ANY_ADMIN, (scene) => ({
    body: { holidays: [holiday(scene), holiday(scene)] },
  })),
  example('GET /holidays/:id', COLLEAGUES, about(aHoliday)),
  example('PATCH /holidays/:id', THEIR_ADMIN, about(aHoliday, { name: 'Spring Day' })),
  example('DELETE /holidays/:id', THEIR_ADMIN, about(aHoliday)),
  example('GET /holiday-suggestions', ANY_ADMIN, ({ year }) => ({ query: { year } })),
];
