import { MANAGERS } from '@punchline/rules/schemas/people';
import AttendanceScreen from '../screens/attendance/AttendanceScreen.js';
import HomeScreen from '../screens/home/HomeScreen.js';
import LeadsScreen from '../screens/leads/LeadsScreen.js';
import MoreScreen from '../screens/more/MoreScreen.js';
import ReportsScreen from '../screens/reports/ReportsScreen.js';

export const tabs = [
  { name: 'Home', path: '', icon: 'home', component: HomeScreen },
  { name: 'Leads', path: 'leads', icon: 'briefcase', component: LeadsScreen },
  { name: 'Attendance', path: 'attendance', icon: 'calendar', component: AttendanceScreen },
  {
    name: 'Reports',
    path: 'reports',
    icon: 'bar-chart',
    component: ReportsScreen,
    roles: MANAGERS,
  },
  { name: 'More', path: 'more', icon: 'grid', component: MoreScreen },
];
