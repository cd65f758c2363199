export const driveRoutes = [];
