import { announcementRoutes } from '../screens/announcements/routes.js';
import { attendanceRoutes } from '../screens/attendance/routes.js';
import { attentionRoutes } from '../screens/attention/routes.js';
import { auditRoutes } from '../screens/audit/routes.js';
import { backupRoutes } from '../screens/backups/routes.js';
import { clockRoutes } from '../screens/clock/routes.js';
import { importRoutes } from '../screens/imports/routes.js';
import { leadFormRoutes } from '../screens/leadForms/routes.js';
import { leadReportRoutes } from '../screens/leadReports/routes.js';
import { leadRoutes } from '../screens/leads/routes.js';
import { leaveRoutes } from '../screens/leave/routes.js';
import { notificationRoutes } from '../screens/notifications/routes.js';
import { organisationRoutes } from '../screens/organisation/routes.js';
import { payrollRoutes } from '../screens/payroll/routes.js';
import { peopleRoutes } from '../screens/people/routes.js';
import { profileRoutes } from '../screens/profile/routes.js';
import { reminderRoutes } from '../screens/reminders/routes.js';
import { scheduleRoutes } from '../screens/schedules/routes.js';
import { statusRoutes } from '../screens/statuses/routes.js';

/**
 * The screens above the tabs: `{ name, path, getComponent, roles?, menu? }`. `path` is the screen's
 * link, and `menu`, `{ section, icon, label }`, lists it under More.
 */
export const stackRoutes = [
  ...announcementRoutes,
  ...notificationRoutes,
  ...profileRoutes,
  ...peopleRoutes,
  ...leadRoutes,
  ...attentionRoutes,
  ...reminderRoutes,
  ...statusRoutes,
  ...leadReportRoutes,
  ...importRoutes,
  ...leadFormRoutes,
  ...attendanceRoutes,
  ...clockRoutes,
  ...payrollRoutes,
  ...leaveRoutes,
  ...scheduleRoutes,
  ...organisationRoutes,
  ...auditRoutes,
  ...backupRoutes,
];

export const routesFor = (user, routes) =>
  routes.filter(({ roles }) => !roles || roles.includes(user.role));
