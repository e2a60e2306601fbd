export const hearingRoutes = {};
