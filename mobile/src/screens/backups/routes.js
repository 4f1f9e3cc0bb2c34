import { ADMINS } from '@punchline/rules/schemas/people';
import BackupsScreen from './BackupsScreen.js';

export const backupRoutes = [
  {
    name: 'Backups',
    path: 'backups',
    getComponent: () => BackupsScreen,
    roles: ADMINS,
    menu: { section: 'organisation', icon: 'shield-checkmark-outline', label: 'backups:title' },
  },
];
