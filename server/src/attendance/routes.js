import { date } from '@punchline/rules/schemas/fields';
import { MANAGERS } from '@punchline/rules/schemas/people';
import { z } from 'zod';
import dayReport from './dayReport.js';

export const attendanceRoutes = [
  {
    method: 'GET',
    path: '/reports/attendance',
    roles: MANAGERS,
    query: z.object({ date: date.optional() }),
    handle: ({ context, actor, query }) => context.runReport(dayReport, { ...query, actor }),
  },
];
