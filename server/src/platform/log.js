import pino from 'pino';

// A stack opens with its message, which may have lines that look like frames.
const framesOf = ({ stack, message }) =>
  stack?.replace(message, '').match(/(?<=^ +at ).*/gm);

// Messages from PostgreSQL, SMTP and HTTP clients can quote a driver's data,
// so an error is logged as its kind and place only.
const describeError = error =>
  error && {
    type: error.constructor?.name,
    code: error.code,
    status: error.status ?? error.responseCode,
    at: framesOf(error),
    cause: describeError(error.cause),
  };

export const createLog = (level, destination) =>
  pino({ level, serializers: { err: describeError } }, destination);

/** Node would print these errors whole, with any keys or addresses they hold. */
export function logStrayErrors(log) {
  // Not fatal, as pg-boss leaves one when a job ends while the database is away.
  process.on('unhandledRejection', err =>
    log.error({ err }, 'unhandled rejection'),
  );
  process.on('uncaughtException', err => {
    log.fatal({ err }, 'uncaught exception');
    process.exit(1);
  });
}
