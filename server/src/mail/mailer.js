export const createMailer = () => ({});
