export const announcementRoutes = [];
