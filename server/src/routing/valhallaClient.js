export const createValhallaClient = () => ({});
