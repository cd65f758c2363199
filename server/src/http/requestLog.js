/** Logs the route's pattern, never the URL: its query can hold a position. */
export const requestLog = log => (request, response, next) => {
  const startedAt = performance.now();
  response.on('finish', () =>
    log.info(
      {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - startedAt),
      },
      'request',
    ),
  );
  next();
};
