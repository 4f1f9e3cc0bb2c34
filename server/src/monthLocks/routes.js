import { ADMINS } from '@punchline/rules/roles';
import { pageQuery } from '@punchline/rules/schemas/fields';
import { lockSchema, monthQuery, reopenSchema } from '@punchline/rules/schemas/payroll';
import { createdOnce, reported } from '../http/replies.js';
import closeReport from './closeReport.js';
import { listLocks, lockMonth, readLock, reopenMonth } from './service.js';

export const monthLockRoutes = [
  {
    method: 'GET',
    path: '/reports/month-close',
    roles: ADMINS,
    query: monthQuery,
    handle: ({ context, actor, query }) => reported(context, closeReport, { ...query, actor }),
  },
  {
    method: 'GET',
    path: '/month-locks',
    roles: ADMINS,
    query: pageQuery,
    handle: ({ context, actor, query }) => listLocks(context, actor, query),
  },
  {
    method: 'POST',
    path: '/month-locks',
    roles: ADMINS,
    body: lockSchema,
    handle: ({ context, actor, body }) => createdOnce(lockMonth(context, actor, body)),
  },
  {
    method: 'GET',
    path: '/month-locks/:id',
    roles: ADMINS,
    handle: ({ context, actor, params }) => readLock(context, actor, params.id),
  },
  {
    method: 'POST',
    path: '/month-locks/:id/reopen',
    roles: ADMINS,
    body: reopenSchema,
    handle: ({ context, actor, params, body }) => reopenMonth(context, actor, params.id, body),
  },
];
