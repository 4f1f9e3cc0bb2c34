import { ADMINS, inviteSchema } from '@punchline/rules/schemas/people';
import { created } from '../http/replies.js';
import { createInvite } from './service.js';

export const inviteRoutes = [
  {
    method: 'POST',
    path: '/invites',
    roles: ADMINS,
    body: inviteSchema,
    handle: ({ context, actor, body }) => created(createInvite(context, actor, body)),
  },
];
