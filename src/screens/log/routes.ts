export const logRoutes = {};
