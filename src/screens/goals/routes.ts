export const goalsRoutes = {};
