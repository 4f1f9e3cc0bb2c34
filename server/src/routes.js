import { accountRoutes } from './accounts/routes.js';
import { announcementRoutes } from './announcements/routes.js';
import { attendanceRoutes } from './attendance/routes.js';
import { attentionRoutes } from './attention/routes.js';
import { auditRoutes } from './audit/routes.js';
import { backupRoutes } from './backups/routes.js';
import { clockRoutes } from './clock/routes.js';
import { correctionRoutes } from './corrections/routes.js';
import { healthRoutes } from './health/routes.js';
import { holidayRoutes } from './holidays/routes.js';
import { importRoutes } from './imports/routes.js';
import { inviteRoutes } from './invites/routes.js';
import { leadExportRoutes } from './leadExport/routes.js';
import { enquiryRoutes } from './leadForms/publicRoutes.js';
import { leadFormRoutes } from './leadForms/routes.js';
import { leadReportRoutes } from './leadReports/routes.js';
import { leadRoutes } from './leads/routes.js';
import { leaveRoutes } from './leave/routes.js';
import { monthLockRoutes } from './monthLocks/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { organisationRoutes } from './organisation/routes.js';
import { payrollRoutes } from './payroll/routes.js';
import { reminderRoutes } from './reminders/routes.js';
import { scheduleRoutes } from './schedules/routes.js';
import { statusRoutes } from './statuses/routes.js';
import { teamRoutes } from './teams/routes.js';
import { userRoutes } from './users/routes.js';
import { workplaceRoutes } from './workplaces/routes.js';

export const routes = [
  ...accountRoutes,
  ...announcementRoutes,
  ...attendanceRoutes,
  ...attentionRoutes,
  ...auditRoutes,
  ...backupRoutes,
  ...clockRoutes,
  ...correctionRoutes,
  ...enquiryRoutes,
  ...healthRoutes,
  ...holidayRoutes,
  ...importRoutes,
  ...inviteRoutes,
  ...leadExportRoutes,
  ...leadFormRoutes,
  ...leadReportRoutes,
  ...leadRoutes,
  ...leaveRoutes,
  ...monthLockRoutes,
  ...notificationRoutes,
  ...organisationRoutes,
  ...payrollRoutes,
  ...reminderRoutes,
  ...scheduleRoutes,
  ...statusRoutes,
  ...teamRoutes,
  ...userRoutes,
  ...workplaceRoutes,
];
