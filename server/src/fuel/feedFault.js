/** The log keeps an error's code, and an import command prints its message. */
export const feedFault = (code, message) =>
  Object.assign(new Error(message), { code });
