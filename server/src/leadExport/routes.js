import { leadExportQuery } from '@punchline/rules/schemas/imports';
import { download } from '../http/replies.js';
import report from './report.js';

export const leadExportRoutes = [
  {
    method: 'GET',
    path: '/lead-export',
    query: leadExportQuery,
    async handle({ context, actor, query: { format, ...filters }, language }) {
      const content = await context.runReport(report, { actor, filters, format, language });
      return download(`leads.${format}`, content);
    },
  },
];
