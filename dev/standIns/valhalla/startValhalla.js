export const startValhalla = async () => ({ env: {} });
