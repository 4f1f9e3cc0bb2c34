import {
  notificationChangeSchema,
  notificationQuery,
} from '@punchline/rules/schemas/notifications';
import { listNotifications, markAllRead, markNotification } from './service.js';

export const notificationRoutes = [
  {
    method: 'GET',
    path: '/notifications',
    query: notificationQuery,
    handle: ({ context, actor, query, t }) => listNotifications(context, actor, query, t),
  },
  {
    method: 'POST',
    path: '/notifications/read-all',
    handle: ({ context, actor }) => markAllRead(context, actor),
  },
  {
    method: 'PATCH',
    path: '/notifications/:id',
    body: notificationChangeSchema,
    handle: ({ context, actor, params, body, t }) =>
      markNotification(context, actor, params.id, body, t),
  },
];
