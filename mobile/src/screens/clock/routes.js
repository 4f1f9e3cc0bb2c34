export const clockRoutes = [];
