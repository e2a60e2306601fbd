export const reportsRoutes = {};
