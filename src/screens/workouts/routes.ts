export const workoutsRoutes = {};
