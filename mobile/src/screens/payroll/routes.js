import { ADMINS } from '@punchline/rules/roles';
import MonthCloseScreen from './MonthCloseScreen.js';
import PayrollExportScreen from './PayrollExportScreen.js';

export const payrollRoutes = [
  {
    name: 'MonthClose',
    path: 'month-close',
    getComponent: () => MonthCloseScreen,
    roles: ADMINS,
    menu: { section: 'attendance', icon: 'lock-closed-outline', label: 'payroll:close.title' },
  },
  {
    name: 'PayrollExport',
    path: 'payroll-export',
    getComponent: () => PayrollExportScreen,
    roles: ADMINS,
    menu: { section: 'attendance', icon: 'cash-outline', label: 'payroll:export.title' },
  },
];
