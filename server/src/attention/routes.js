import { ADMINS } from '@punchline/rules/roles';
import { attentionSettingsSchema } from '@punchline/rules/schemas/attention';
import { reported } from '../http/replies.js';
import attentionCounts from './countsReport.js';
import { changeQuietDays } from './service.js';

export const attentionRoutes = [
  {
    method: 'GET',
    path: '/lead-attention',
    handle: ({ context, actor }) => reported(context, attentionCounts, { actor }),
  },
  {
    method: 'PATCH',
    path: '/lead-attention',
    roles: ADMINS,
    body: attentionSettingsSchema,
    handle: ({ context, actor, body }) => changeQuietDays(context, actor, body),
  },
];
