import { listRegions } from './regions.js';
import { readOrganisation } from './service.js';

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
];
