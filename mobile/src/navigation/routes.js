import { leadRoutes } from '../screens/leads/routes.js';
import { notificationRoutes } from '../screens/notifications/routes.js';
import { peopleRoutes } from '../screens/people/routes.js';

/**
 * The screens above the tabs: `{ name, path, component, roles?, menu? }`. `path` is the screen's
 * link, and `menu`, `{ section, icon, label }`, lists it under More.
 */
export const stackRoutes = [...leadRoutes, ...notificationRoutes, ...peopleRoutes];

export const routesFor = (user, routes) =>
  routes.filter(({ roles }) => !roles || roles.includes(user.role));
