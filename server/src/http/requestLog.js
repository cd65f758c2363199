/** The route's pattern, never the URL, which can hold a token or registration. */
export const routeOf = ({ method, route }) => ({ method, route: route?.path });

/** A request whose caller left before the answer has no status. */
export const requestLog = log => (request, response, next) => {
  const startedAt = performance.now();
  response.on('close', () =>
    log.info(
      {
        ...routeOf(request),
        status: response.headersSent ? response.statusCode : null,
        ms: Math.round(performance.now() - startedAt),
      },
      'request',
    ),
  );
  next();
};
