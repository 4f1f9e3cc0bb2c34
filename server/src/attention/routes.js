import { ADMINS } from '@punchline/rules/roles';
import { attentionSettingsSchema } from '@punchline/rules/schemas/attention';
import attentionCounts from './countsReport.js';
import { changeQuietDays } from './service.js';

export const attentionRoutes = [
  {
    method: 'GET',
    path: '/lead-attention',
    handle: ({ context, actor }) => context.runReport(attentionCounts, { actor }),
  },
  {
    method: 'PATCH',
    path: '/lead-attention',
    roles: ADMINS,
    body: attentionSettingsSchema,
    handle: ({ context, actor, body }) => changeQuietDays(context, actor, body),
  },
];
