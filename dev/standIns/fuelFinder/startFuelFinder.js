export const startFuelFinder = async () => ({ env: {} });
