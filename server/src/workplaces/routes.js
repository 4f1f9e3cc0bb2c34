import { ADMINS } from '@punchline/rules/roles';
import { pageQuery } from '@punchline/rules/schemas/fields';
import { workplaceChangeSchema, workplaceSchema } from '@punchline/rules/schemas/workplaces';
import { pageOfAll } from '../http/paging.js';
import { createdOnce } from '../http/replies.js';
import { workplacesOf } from './queries.js';
import { addWorkplace, changeWorkplace, readWorkplace, removeWorkplace } from './service.js';

export const workplaceRoutes = [
  {
    method: 'GET',
    path: '/workplaces',
    query: pageQuery,
    handle: ({ context, actor, query }) => pageOfAll(workplacesOf(context.db, actor.orgId), query),
  },
  {
    method: 'POST',
    path: '/workplaces',
    body: workplaceSchema,
    handle: ({ context, actor, body }) => createdOnce(addWorkplace(context, actor, body)),
  },
  {
    method: 'GET',
    path: '/workplaces/:id',
    handle: ({ context, actor, params }) => readWorkplace(context, actor, params.id),
  },
  {
    method: 'PATCH',
    path: '/workplaces/:id',
    body: workplaceChangeSchema,
    handle: ({ context, actor, params, body }) => changeWorkplace(context, actor, params.id, body),
  },
  {
    method: 'DELETE',
    path: '/workplaces/:id',
    handle: ({ context, actor, params }) => removeWorkplace(context, actor, params.id),
  },
].map((route) => ({ ...route, roles: ADMINS }));
