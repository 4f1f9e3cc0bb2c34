export const monthLockRoutes = [];
