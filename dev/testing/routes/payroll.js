import { addDays } from '@punchline/rules/time';
import {
  ANY_ADMIN,
  ANY_MANAGER,
  IN_SCOPE,
  SIGNED_IN,
  THEIR_ADMIN,
  OUR_MANAGERS,
  about,
  example,
} from './example.js';
import { repeatable } from './records.js';

const REOPENING = { reason: 'A late correction' };

// Locks are on months long past, where they stand in no other example's way.
const monthOf = ({ today }, daysAgo) => addDays(today, -daysAgo).slice(0, 7);

async function aLockedMonth(scene) {
  const month = monthOf(scene, 100);
  await scene.admin.send('POST', '/month-locks', { month });
  return month;
}

async function anOpenMonth(scene) {
  const month = monthOf(scene, 150);
  await scene.admin.send('POST', `/month-locks/${month}/reopen`, REOPENING);
  return month;
}

const thisMonth =
  (query) =>
  ({ month }) => ({ query: { month, ...query } });
const lately =
  (query) =>
  ({ lastThirtyDays }) => ({ query: { ...lastThirtyDays, ...query } });

export const payrollExamples = [
  example('GET /attendance', SIGNED_IN),
  example('GET /attendance, of the employee', IN_SCOPE, ({ month, employee }) => ({
    query: { month, userId: employee.id },
  })),
  example('GET /reports/attendance, of a day', ANY_MANAGER),
  example('GET /reports/attendance, of a month', ANY_MANAGER, thisMonth()),
  example('GET /reports/attendance, as CSV', ANY_MANAGER, thisMonth({ format: 'csv' })),
  example('GET /reports/attendance, of a team', OUR_MANAGERS, ({ month, teamId }) => ({
    query: { month, teamId },
  })),
  example('GET /reports/attendance/today', ANY_MANAGER),

  example('GET /reports/month-close', ANY_ADMIN, thisMonth()),
  example('GET /reports/payroll', ANY_ADMIN, lately()),
  example('GET /reports/payroll, as CSV', ANY_ADMIN, lately({ format: 'csv', layout: 'days' })),
  example('GET /reports/payroll, as a workbook', ANY_ADMIN, lately({ format: 'xlsx' })),
  example('GET /month-locks', ANY_ADMIN),
  example('POST /month-locks', ANY_ADMIN, async (scene) => ({
    body: repeatable({ month: await anOpenMonth(scene) }),
  })),
  example('GET /month-locks/:id', THEIR_ADMIN, about(aLockedMonth)),
  example('POST /month-locks/:id/reopen', THEIR_ADMIN, about(aLockedMonth, REOPENING)),

  example('GET /audit-log', ANY_ADMIN),
  example('GET /audit-log, of the employee', ANY_ADMIN, ({ employee }) => ({
    query: { userId: employee.id },
  })),
];
