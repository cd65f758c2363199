export const garageRoutes = [];
