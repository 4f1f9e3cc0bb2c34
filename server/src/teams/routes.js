import { ADMINS } from '@punchline/rules/roles';
import { pageQuery } from '@punchline/rules/schemas/fields';
import { teamChangeSchema, teamSchema } from '@punchline/rules/schemas/people';
import { pageOfAll } from '../http/paging.js';
import { createdOnce } from '../http/replies.js';
import { teamsOf } from './queries.js';
import { createTeam, deleteTeam, readTeam, updateTeam } from './service.js';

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
    handle: ({ context, actor, body }) => createdOnce(createTeam(context, actor, body)),
  },
  {
    method: 'GET',
    path: '/teams/:id',
    handle: ({ context, actor, params }) => readTeam(context, actor, params.id),
  },
  {
    method: 'PATCH',
    path: '/teams/:id',
    roles: ADMINS,
    body: teamChangeSchema,
    handle: ({ context, actor, params, body }) => updateTeam(context, actor, params.id, body),
  },
  {
    method: 'DELETE',
    path: '/teams/:id',
    roles: ADMINS,
    handle: ({ context, actor, params }) => deleteTeam(context, actor, params.id),
  },
];
