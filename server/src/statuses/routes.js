import { ADMINS } from '@punchline/rules/roles';
import { pageQuery } from '@punchline/rules/schemas/fields';
import {
  newStatusSchema,
  statusChangesSchema,
  statusRemovalSchema,
} from '@punchline/rules/schemas/statuses';
import { orNotFound } from '../http/errors.js';
import { pageOfAll } from '../http/paging.js';
import { createdOnce } from '../http/replies.js';
import { findStatus, statusesOf } from './queries.js';
import { changeStatus, createStatus, removeStatus } from './service.js';

export const statusRoutes = [
  {
    method: 'GET',
    path: '/statuses',
    query: pageQuery,
    handle: ({ context, actor, query }) => pageOfAll(statusesOf(context.db, actor.orgId), query),
  },
  {
    method: 'POST',
    path: '/statuses',
    roles: ADMINS,
    body: newStatusSchema,
    handle: ({ context, actor, body }) => createdOnce(createStatus(context, actor, body)),
  },
  {
    method: 'GET',
    path: '/statuses/:id',
    handle: ({ context, actor, params }) =>
      orNotFound(findStatus(context.db, actor.orgId, params.id)),
  },
  {
    method: 'PATCH',
    path: '/statuses/:id',
    roles: ADMINS,
    body: statusChangesSchema,
    handle: ({ context, actor, params, body }) => changeStatus(context, actor, params.id, body),
  },
  {
    method: 'DELETE',
    path: '/statuses/:id',
    roles: ADMINS,
    query: statusRemovalSchema.partial(),
    handle: ({ context, actor, params, query }) => removeStatus(context, actor, params.id, query),
  },
];
