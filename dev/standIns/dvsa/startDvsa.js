export const startDvsa = async () => ({ env: {} });
