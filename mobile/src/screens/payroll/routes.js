export const payrollRoutes = [];
