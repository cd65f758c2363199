import pino from 'pino';

// Messages from PostgreSQL, SMTP and HTTP clients can quote a driver's data,
// so an error is logged as its kind and place only.
const describeError = error => ({
  type: error?.constructor?.name,
  code: error?.code,
  status: error?.status ?? error?.responseCode,
  at: error?.stack?.match(/(?<=^ +at ).*/gm),
  cause: error?.cause && describeError(error.cause),
});

export const createLog = (level, destination) =>
  pino({ level, serializers: { err: describeError } }, destination);
