export const notificationsRoutes = {};
