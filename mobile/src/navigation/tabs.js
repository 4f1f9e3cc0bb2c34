import { MANAGERS } from '@punchline/rules/roles';
import AttendanceScreen from '../screens/attendance/AttendanceScreen.js';
import HomeScreen from '../screens/home/HomeScreen.js';
import LeadsScreen from '../screens/leads/LeadsScreen.js';
import MoreScreen from '../screens/more/MoreScreen.js';
import ReportsScreen from '../screens/reports/ReportsScreen.js';

export const tabs = [
  { name: 'Home', path: '', icon: 'home', getComponent: () => HomeScreen },
  { name: 'Leads', path: 'leads', icon: 'briefcase', getComponent: () => LeadsScreen },
  {
    name: 'Attendance',
    path: 'attendance',
    icon: 'calendar',
    getComponent: () => AttendanceScreen,
  },
  {
    name: 'Reports',
    path: 'reports',
    icon: 'bar-chart',
    getComponent: () => ReportsScreen,
    roles: MANAGERS,
  },
  { name: 'More', path: 'more', icon: 'grid', getComponent: () => MoreScreen },
];
