import { ADMINS } from '@punchline/rules/roles';
import EditScheduleScreen from './EditScheduleScreen.js';
import HolidaysScreen from './HolidaysScreen.js';
import NewScheduleScreen from './NewScheduleScreen.js';
import PublicHolidaysScreen from './PublicHolidaysScreen.js';
import ScheduleScreen from './ScheduleScreen.js';
import SchedulesScreen from './SchedulesScreen.js';

export const scheduleRoutes = [
  {
    name: 'Schedules',
    path: 'schedules',
    getComponent: () => SchedulesScreen,
    menu: { section: 'workRules', icon: 'time-outline', label: 'schedules:title' },
  },
  { name: 'NewSchedule', path: 'new-schedule', getComponent: () => NewScheduleScreen },
  { name: 'Schedule', path: 'schedules/:id', getComponent: () => ScheduleScreen },
  { name: 'EditSchedule', path: 'schedules/:id/edit', getComponent: () => EditScheduleScreen },
  {
    name: 'Holidays',
    path: 'holidays',
    getComponent: () => HolidaysScreen,
    menu: { section: 'workRules', icon: 'star-outline', label: 'schedules:holidays.title' },
  },
  {
    name: 'PublicHolidays',
    path: 'public-holidays/:year',
    getComponent: () => PublicHolidaysScreen,
  },
].map((route) => ({ ...route, roles: ADMINS }));
