import { MANAGERS } from '@punchline/rules/roles';
import { attendanceReportQuery, calendarQuery } from '@punchline/rules/schemas/attendance';
import { download, reported } from '../http/replies.js';
import csvReport from './csvReport.js';
import { readMonth, toReportQuery } from './service.js';
import teamReport from './teamReport.js';
import todayReport from './todayReport.js';

export const attendanceRoutes = [
  {
    method: 'GET',
    path: '/attendance',
    query: calendarQuery,
    handle: ({ context, actor, query }) => readMonth(context, actor, query),
  },
  {
    method: 'GET',
    path: '/reports/attendance',
    roles: MANAGERS,
    query: attendanceReportQuery,
    async handle({ context, actor, query, language }) {
      const wanted = toReportQuery(context, actor, query);
      if (query.format !== 'csv') return reported(context, teamReport, wanted);
      const file = await context.runReport(csvReport, { ...wanted, language });
      return download(`attendance-${wanted.month ?? wanted.date}.csv`, file);
    },
  },
  {
    method: 'GET',
    path: '/reports/attendance/today',
    roles: MANAGERS,
    handle: ({ context, actor }) =>
      reported(context, todayReport, toReportQuery(context, actor, {})),
  },
];
