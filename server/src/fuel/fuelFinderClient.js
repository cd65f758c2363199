export const createFuelFinderClient = () => ({});
