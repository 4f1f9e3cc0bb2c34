import { ADMINS } from '@punchline/rules/schemas/people';
import MonthCloseScreen from './MonthCloseScreen.js';
import PayrollExportScreen from './PayrollExportScreen.js';

export const payrollRoutes = [
  {
    name: 'MonthClose',
    path: 'month-close',
    component: MonthCloseScreen,
    roles: ADMINS,
    menu: { section: 'attendance', icon: 'lock-closed-outline', label: 'payroll:close.title' },
  },
  {
    name: 'PayrollExport',
    path: 'payroll-export',
    component: PayrollExportScreen,
    roles: ADMINS,
    menu: { section: 'attendance', icon: 'cash-outline', label: 'payroll:export.title' },
  },
];
