import { pageQuery } from '@punchline/rules/schemas/fields';
import { listUsers } from './service.js';

export const userRoutes = [
  {
    method: 'GET',
    path: '/users',
    query: pageQuery,
    handle: ({ context, actor, query }) => listUsers(context, actor, query),
  },
];
