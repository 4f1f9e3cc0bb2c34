import { ADMINS } from '@punchline/rules/roles';
import { checklistSchema, userChangeSchema, userQuery } from '@punchline/rules/schemas/people';
import { readChecklist, tickChecklist } from './checklist.js';
import { listUsers, readUser, updateUser } from './service.js';

export const userRoutes = [
  {
    method: 'GET',
    path: '/users',
    query: userQuery,
    handle: ({ context, actor, query }) => listUsers(context, actor, query),
  },
  {
    method: 'GET',
    path: '/users/:id',
    handle: ({ context, actor, params }) => readUser(context, actor, params.id),
  },
  {
    method: 'PATCH',
    path: '/users/:id',
    roles: ADMINS,
    body: userChangeSchema,
    handle: ({ context, actor, params, body }) => updateUser(context, actor, params.id, body),
  },
  {
    method: 'GET',
    path: '/checklist',
    roles: ADMINS,
    handle: ({ context, actor }) => readChecklist(context.db, actor.orgId),
  },
  {
    method: 'PATCH',
    path: '/checklist',
    roles: ADMINS,
    body: checklistSchema,
    handle: ({ context, actor, body }) => tickChecklist(context.db, actor.orgId, body),
  },
];
