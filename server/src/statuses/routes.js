import { pageQuery } from '@punchline/rules/schemas/fields';
import { pageOfAll } from '../http/paging.js';
import { statusesOf } from './queries.js';

export const statusRoutes = [
  {
    method: 'GET',
    path: '/statuses',
    query: pageQuery,
    handle: ({ context, actor, query }) => pageOfAll(statusesOf(context.db, actor.orgId), query),
  },
];
