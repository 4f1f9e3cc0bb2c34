import { ADMINS } from '@punchline/rules/roles';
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
