export const startMail = async () => ({ env: {} });
