import { ADMINS } from '@punchline/rules/roles';
import WebFormScreen from './WebFormScreen.js';
import WebFormsScreen from './WebFormsScreen.js';

export const leadFormRoutes = [
  {
    name: 'WebForms',
    path: 'web-forms',
    getComponent: () => WebFormsScreen,
    roles: ADMINS,
    menu: { section: 'leads', icon: 'globe-outline', label: 'leadForms:title' },
  },
  { name: 'WebForm', path: 'web-forms/:id', getComponent: () => WebFormScreen, roles: ADMINS },
];
