// Logs each request by its route's pattern, since a real path or query can hold a phone or a code.

export function logRequests(log) {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () =>
      log.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - startedAt),
        memberId: request.member?.id,
      }),
    );
    next();
  };
}
