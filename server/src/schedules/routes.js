import { ADMINS } from '@punchline/rules/roles';
import { pageQuery } from '@punchline/rules/schemas/fields';
import {
  scheduleAssignmentSchema,
  scheduleChangeSchema,
  scheduleHolderSchema,
  scheduleSchema,
} from '@punchline/rules/schemas/schedules';
import { previewable } from '../calendar/preview.js';
import { pageOfAll } from '../http/paging.js';
import { createdOnce } from '../http/replies.js';
import { assignSchedule, readAssignment } from './assignments.js';
import { schedulesOf } from './queries.js';
import { createSchedule, deleteSchedule, readSchedule, updateSchedule } from './service.js';

export const scheduleRoutes = [
  {
    method: 'GET',
    path: '/schedules',
    query: pageQuery,
    handle: ({ context, actor, query }) => pageOfAll(schedulesOf(context.db, actor.orgId), query),
  },
  {
    method: 'POST',
    path: '/schedules',
    roles: ADMINS,
    body: scheduleSchema,
    handle: ({ context, actor, body }) => createdOnce(createSchedule(context, actor, body)),
  },
  {
    method: 'GET',
    path: '/schedules/:id',
    roles: ADMINS,
    handle: ({ context, actor, params }) => readSchedule(context, actor, params.id),
  },
  {
    method: 'PATCH',
    path: '/schedules/:id',
    roles: ADMINS,
    body: scheduleChangeSchema,
    ...previewable(({ context, actor, params, body, t }) =>
      updateSchedule(context, actor, params.id, body, t),
    ),
  },
  {
    method: 'DELETE',
    path: '/schedules/:id',
    roles: ADMINS,
    handle: ({ context, actor, params }) => deleteSchedule(context, actor, params.id),
  },
  {
    method: 'GET',
    path: '/schedule-assignment',
    query: scheduleHolderSchema,
    handle: ({ context, actor, query }) => readAssignment(context, actor, query),
  },
  {
    method: 'PATCH',
    path: '/schedule-assignment',
    roles: ADMINS,
    body: scheduleAssignmentSchema,
    ...previewable(({ context, actor, body }) => {
      assignSchedule(context, actor, body);
      return readAssignment(context, actor, body);
    }),
  },
];
