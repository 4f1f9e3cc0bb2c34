import { ADMINS } from '@punchline/rules/roles';
import { payrollQuery } from '@punchline/rules/schemas/payroll';
import { download, reported } from '../http/replies.js';
import fileReport from './fileReport.js';
import payrollReport from './payrollReport.js';

function fileName({ from, to, format, layout }) {
  const title = format === 'csv' && layout === 'days' ? 'payroll-days' : 'payroll';
  return `${title}-${from}-to-${to}.${format}`;
}

export const payrollRoutes = [
  {
    method: 'GET',
    path: '/reports/payroll',
    roles: ADMINS,
    query: payrollQuery,
    async handle({ context, actor, query, language }) {
      if (query.format === 'json') return reported(context, payrollReport, { ...query, actor });
      return download(
        fileName(query),
        await context.runReport(fileReport, { ...query, actor, language }),
      );
    },
  },
];
