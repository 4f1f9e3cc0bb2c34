/** Logs the route's pattern and never the address, which may hold a key, a code or a search. */
export const logRequests = (log) => (request, response, next) => {
  const startedAt = performance.now();
  response.on('finish', () => {
    log.info({
      method: request.method,
      route: request.route?.path ?? null,
      status: response.statusCode,
      ms: Math.round(performance.now() - startedAt),
      userId: request.actor?.id,
    });
  });
  next();
};
