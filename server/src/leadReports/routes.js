import { MANAGERS } from '@punchline/rules/roles';
import { leadReportQuery, scorecardQuery } from '@punchline/rules/schemas/leadReports';
import { download, reported } from '../http/replies.js';
import { requireInScope } from '../scope.js';
import leadReport from './leadReport.js';
import scorecard from './scorecard.js';
import scorecardFile from './scorecardFile.js';

export const leadReportRoutes = [
  {
    method: 'GET',
    path: '/reports/leads',
    roles: MANAGERS,
    query: leadReportQuery,
    handle({ context, actor, query }) {
      if (query.ownerId) requireInScope(context.db, actor, query.ownerId);
      return reported(context, leadReport, { ...query, actor });
    },
  },
  {
    method: 'GET',
    path: '/reports/scorecard',
    roles: MANAGERS,
    query: scorecardQuery,
    async handle({ context, actor, query, language }) {
      if (!query.format) return reported(context, scorecard, { ...query, actor });
      const file = await context.runReport(scorecardFile, { ...query, actor, language });
      return download(`scorecard-${query.from}-${query.to}.${query.format}`, file);
    },
  },
];
