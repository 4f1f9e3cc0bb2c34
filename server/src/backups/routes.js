import { ADMINS } from '@punchline/rules/roles';
import { download } from '../http/replies.js';
import organisationExport from './organisationExport.js';
import { readBackupStatus } from './service.js';

export const backupRoutes = [
  {
    method: 'GET',
    path: '/backup-status',
    roles: ADMINS,
    handle: ({ context }) => readBackupStatus(context),
  },
  {
    method: 'GET',
    path: '/organisation/export',
    roles: ADMINS,
    handle: async ({ context, actor }) =>
      download(
        'punchline-data.zip',
        await context.runReport(organisationExport, { orgId: actor.orgId }),
      ),
  },
];
