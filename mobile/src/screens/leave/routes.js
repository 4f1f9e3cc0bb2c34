import { ADMINS, MANAGERS } from '@punchline/rules/roles';
import LeaveBalanceScreen from './LeaveBalanceScreen.js';
import LeaveDetailScreen from './LeaveDetailScreen.js';
import LeavePolicyScreen from './LeavePolicyScreen.js';
import LeaveRequestScreen from './LeaveRequestScreen.js';
import LeaveScreen from './LeaveScreen.js';
import WhoIsOutScreen from './WhoIsOutScreen.js';

const listed = (icon, label) => ({ section: 'attendance', icon, label });

export const leaveRoutes = [
  {
    name: 'Leave',
    path: 'leave',
    getComponent: () => LeaveScreen,
    menu: listed('airplane-outline', 'leave:title'),
  },
  { name: 'LeaveRequest', path: 'leave-request', getComponent: () => LeaveRequestScreen },
  { name: 'LeaveDetail', path: 'leave/:id', getComponent: () => LeaveDetailScreen },
  { name: 'LeaveBalance', path: 'leave-balance', getComponent: () => LeaveBalanceScreen },
  {
    name: 'WhoIsOut',
    path: 'who-is-out',
    getComponent: () => WhoIsOutScreen,
    roles: MANAGERS,
    menu: listed('calendar-outline', 'leave:out.title'),
  },
  {
    name: 'LeavePolicy',
    path: 'leave-policy',
    getComponent: () => LeavePolicyScreen,
    roles: ADMINS,
    menu: { section: 'workRules', icon: 'options-outline', label: 'leave:policy.title' },
  },
];
