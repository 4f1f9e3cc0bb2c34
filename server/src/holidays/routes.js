export const holidayRoutes = [];
