/** Logs the route pattern only: with the URL, IP address or user id, logs would reveal attendance. */
export const createRequestLogger = logger => (request, response, next) => {
  const startTimeMs = performance.now();
  response.on('finish', () => {
    const entry = {
      method: request.method,
      route: request.route?.path,
      status: response.statusCode,
      durationMs: Math.round(performance.now() - startTimeMs),
    };
    logger.info(entry, 'request');
  });
  next();
};
