export const cycleRoutes = {};
