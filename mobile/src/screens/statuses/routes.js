import { ADMINS } from '@punchline/rules/roles';
import StatusesScreen from './StatusesScreen.js';

export const statusRoutes = [
  {
    name: 'Statuses',
    path: 'statuses',
    getComponent: () => StatusesScreen,
    roles: ADMINS,
    menu: { section: 'leads', icon: 'pricetags-outline', label: 'statuses:title' },
  },
];
