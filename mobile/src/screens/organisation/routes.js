import { ADMINS } from '@punchline/rules/roles';
import OrganisationSettingsScreen from './OrganisationSettingsScreen.js';
import OvertimeScreen from './OvertimeScreen.js';

export const organisationRoutes = [
  {
    name: 'Overtime',
    path: 'overtime',
    getComponent: () => OvertimeScreen,
    roles: ADMINS,
    menu: {
      section: 'workRules',
      icon: 'hourglass-outline',
      label: 'organisation:overtime.title',
    },
  },
  {
    name: 'OrganisationSettings',
    path: 'organisation',
    getComponent: () => OrganisationSettingsScreen,
    roles: ADMINS,
    menu: { section: 'organisation', icon: 'business-outline', label: 'organisation:title' },
  },
];
