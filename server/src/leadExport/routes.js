export const leadExportRoutes = [];
