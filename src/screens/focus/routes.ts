export const focusRoutes = {};
