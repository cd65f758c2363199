/** The checked settings; see settings.js. */
export const SETTINGS = Symbol('settings');

/** `{ now() }`, in epoch milliseconds. */
export const CLOCK = Symbol('clock');

/** A pino logger. Positions, tokens and email addresses never go to it. */
export const LOG = Symbol('log');

/** The clients of outside services; see clients.js. */
export const CLIENTS = Symbol('clients');
