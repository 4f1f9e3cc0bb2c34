export const leadReportRoutes = [];
