import { ADMINS } from '@punchline/rules/roles';
import { announcementSchema } from '@punchline/rules/schemas/announcements';
import { pageQuery } from '@punchline/rules/schemas/fields';
import { createdOnce } from '../http/replies.js';
import {
  deleteAnnouncement,
  listAnnouncements,
  postAnnouncement,
  readAnnouncement,
} from './service.js';

export const announcementRoutes = [
  {
    method: 'GET',
    path: '/announcements',
    query: pageQuery,
    handle: ({ context, actor, query }) => listAnnouncements(context, actor, query),
  },
  {
    method: 'POST',
    path: '/announcements',
    roles: ADMINS,
    body: announcementSchema,
    handle: ({ context, actor, body }) => createdOnce(postAnnouncement(context, actor, body)),
  },
  {
    method: 'GET',
    path: '/announcements/:id',
    handle: ({ context, actor, params }) => readAnnouncement(context, actor, params.id),
  },
  {
    method: 'DELETE',
    path: '/announcements/:id',
    roles: ADMINS,
    handle: ({ context, actor, params }) => deleteAnnouncement(context, actor, params.id),
  },
];
