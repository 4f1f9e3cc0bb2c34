import { ADMINS } from '@punchline/rules/roles';
import { organisationChangeSchema } from '@punchline/rules/schemas/organisation';
import { previewable } from '../calendar/preview.js';
import { listRegions } from './regions.js';
import { readOrganisation, updateOrganisation } from './service.js';

export const organisationRoutes = [
  {
    method: 'GET',
    path: '/regions',
    public: true,
    handle: ({ language }) => listRegions(language),
  },
  {
    method: 'GET',
    path: '/organisation',
    handle: ({ context, actor }) => readOrganisation(context, actor.orgId),
  },
  {
    method: 'PATCH',
    path: '/organisation',
    roles: ADMINS,
    body: organisationChangeSchema,
    ...previewable(({ context, actor, body }) => updateOrganisation(context, actor, body)),
  },
];
