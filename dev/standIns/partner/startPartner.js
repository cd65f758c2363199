export const startPartner = async () => ({ env: {} });
