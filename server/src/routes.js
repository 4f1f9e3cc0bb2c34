import { accountRoutes } from './accounts/routes.js';
import { attendanceRoutes } from './attendance/routes.js';
import { clockRoutes } from './clock/routes.js';
import { healthRoutes } from './health/routes.js';
import { inviteRoutes } from './invites/routes.js';
import { leadRoutes } from './leads/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { organisationRoutes } from './organisation/routes.js';
import { statusRoutes } from './statuses/routes.js';
import { teamRoutes } from './teams/routes.js';
import { userRoutes } from './users/routes.js';

export const routes = [
  ...accountRoutes,
  ...attendanceRoutes,
  ...clockRoutes,
  ...healthRoutes,
  ...inviteRoutes,
  ...leadRoutes,
  ...notificationRoutes,
  ...organisationRoutes,
  ...statusRoutes,
  ...teamRoutes,
  ...userRoutes,
];
