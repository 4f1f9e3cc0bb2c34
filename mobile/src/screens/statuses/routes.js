export const statusRoutes = [];
