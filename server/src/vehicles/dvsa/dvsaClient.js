export const createDvsaClient = () => ({});
