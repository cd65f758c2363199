export const nearbyRoutes = [];
