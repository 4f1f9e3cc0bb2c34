import { ADMINS, MANAGERS } from '@punchline/rules/roles';
import CorrectionsScreen from './CorrectionsScreen.js';
import DayScreen from './DayScreen.js';
import WorkplacesScreen from './WorkplacesScreen.js';

export const clockRoutes = [
  { name: 'Day', path: 'day/:date', getComponent: () => DayScreen },
  {
    name: 'Corrections',
    path: 'corrections',
    getComponent: () => CorrectionsScreen,
    roles: MANAGERS,
    menu: { section: 'attendance', icon: 'construct-outline', label: 'corrections:title' },
  },
  {
    name: 'Workplaces',
    path: 'workplaces',
    getComponent: () => WorkplacesScreen,
    roles: ADMINS,
    menu: { section: 'workRules', icon: 'location-outline', label: 'clock:workplaces.title' },
  },
];
