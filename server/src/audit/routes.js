import { ADMINS } from '@punchline/rules/roles';
import { auditQuery } from '@punchline/rules/schemas/audit';
import { listEntries } from './service.js';

export const auditRoutes = [
  {
    method: 'GET',
    path: '/audit-log',
    roles: ADMINS,
    query: auditQuery,
    handle: ({ context, actor, query, t }) => listEntries(context, actor, query, t),
  },
];
