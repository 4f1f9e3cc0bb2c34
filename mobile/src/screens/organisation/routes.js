import { ADMINS } from '@punchline/rules/schemas/people';
import OrganisationSettingsScreen from './OrganisationSettingsScreen.js';
import OvertimeScreen from './OvertimeScreen.js';

export const organisationRoutes = [
  {
    name: 'Overtime',
    path: 'overtime',
    component: OvertimeScreen,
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
    component: OrganisationSettingsScreen,
    roles: ADMINS,
    menu: { section: 'organisation', icon: 'business-outline', label: 'organisation:title' },
  },
];
