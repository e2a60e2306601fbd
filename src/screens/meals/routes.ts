export const mealsRoutes = {};
