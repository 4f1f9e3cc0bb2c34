import { pageQuery } from '@punchline/rules/schemas/fields';
import { ADMINS, teamSchema } from '@punchline/rules/schemas/people';
import { pageOfAll } from '../http/paging.js';
import { created } from '../http/replies.js';
import { teamsOf } from './queries.js';
import { createTeam } from './service.js';

export const teamRoutes = [
  {
    method: 'GET',
    path: '/teams',
    query: pageQuery,
    handle: ({ context, actor, query }) => pageOfAll(teamsOf(context.db, actor.orgId), query),
  },
  {
    method: 'POST',
    path: '/teams',
    roles: ADMINS,
    body: teamSchema,
    handle: ({ context, actor, body }) => created(createTeam(context, actor, body)),
  },
];
