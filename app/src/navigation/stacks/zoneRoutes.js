export const zoneRoutes = [];
