import { ADMINS } from '@punchline/rules/roles';
import { inviteMailSchema, inviteQuery, inviteSchema } from '@punchline/rules/schemas/people';
import { createdOnce } from '../http/replies.js';
import { showJoinPage } from './joinPage.js';
import { mailInvite } from './mail.js';
import {
  createInvite,
  listInvites,
  presentInvite,
  requireInvite,
  revokeInvite,
} from './service.js';

export const inviteRoutes = [
  {
    method: 'GET',
    path: '/invites',
    roles: ADMINS,
    query: inviteQuery,
    handle: ({ context, actor, query }) => listInvites(context, actor, query),
  },
  {
    method: 'POST',
    path: '/invites',
    roles: ADMINS,
    body: inviteSchema,
    handle: ({ context, actor, body }) => createdOnce(createInvite(context, actor, body)),
  },
  {
    method: 'GET',
    path: '/invites/:id',
    roles: ADMINS,
    handle: ({ context, actor, params }) =>
      presentInvite(context, requireInvite(context, actor, params.id)),
  },
  {
    method: 'DELETE',
    path: '/invites/:id',
    roles: ADMINS,
    handle: ({ context, actor, params }) => revokeInvite(context, actor, params.id),
  },
  {
    method: 'POST',
    path: '/invites/:id/mail',
    roles: ADMINS,
    body: inviteMailSchema,
    handle: ({ context, actor, params, body, language }) =>
      mailInvite(context, actor, params.id, { ...body, language }),
  },
  {
    method: 'GET',
    path: '/join',
    public: true,
    handle: ({ language, t }) => showJoinPage(language, t),
  },
];
