import { MANAGERS } from '@punchline/rules/roles';
import ImportLeadsScreen from './ImportLeadsScreen.js';
import LeadImportScreen from './LeadImportScreen.js';

export const importRoutes = [
  {
    name: 'ImportLeads',
    path: 'imports',
    getComponent: () => ImportLeadsScreen,
    roles: MANAGERS,
    menu: { section: 'leads', icon: 'cloud-upload-outline', label: 'imports:title' },
  },
  {
    name: 'LeadImport',
    path: 'imports/:id',
    getComponent: () => LeadImportScreen,
    roles: MANAGERS,
  },
];
