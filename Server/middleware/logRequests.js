/** Logs the route's pattern and never its URL, which can hold a member's search. */
export function logRequests(log) {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const level = response.statusCode >= 400 ? 'info' : 'debug';
      log[level]({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - startedAt),
      });
    });
    next();
  };
}
