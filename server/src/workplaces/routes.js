export const workplaceRoutes = [];
