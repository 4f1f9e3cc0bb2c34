import { ADMINS, MANAGERS } from '@punchline/rules/schemas/people';
import CorrectionsScreen from './CorrectionsScreen.js';
import DayScreen from './DayScreen.js';
import WorkplacesScreen from './WorkplacesScreen.js';

export const clockRoutes = [
  { name: 'Day', path: 'day/:date', component: DayScreen },
  {
    name: 'Corrections',
    path: 'corrections',
    component: CorrectionsScreen,
    roles: MANAGERS,
    menu: { section: 'attendance', icon: 'construct-outline', label: 'corrections:title' },
  },
  {
    name: 'Workplaces',
    path: 'workplaces',
    component: WorkplacesScreen,
    roles: ADMINS,
    menu: { section: 'workRules', icon: 'location-outline', label: 'clock:workplaces.title' },
  },
];
