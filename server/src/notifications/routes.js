import { pageQuery } from '@punchline/rules/schemas/fields';
import { z } from 'zod';
import { listNotifications, markNotification } from './service.js';

export const notificationRoutes = [
  {
    method: 'GET',
    path: '/notifications',
    query: pageQuery,
    handle: ({ context, actor, query, t }) => listNotifications(context, actor, query, t),
  },
  {
    method: 'PATCH',
    path: '/notifications/:id',
    body: z.object({ read: z.boolean() }),
    handle: ({ context, actor, params, body, t }) =>
      markNotification(context, actor, params.id, body, t),
  },
];
