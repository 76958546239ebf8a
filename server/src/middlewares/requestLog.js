/** Logs each response. It names the route's pattern and not the URL, which can hold a token or a search term. */
export function logRequest(request, response, next) {
  const { logger } = request.app.locals;
  const startTime = performance.now();
  response.on('close', () => {
    const entry = {
      method: request.method,
      route: request.route?.path,
      status: response.statusCode,
      durationMs: Math.round(performance.now() - startTime),
      companyId: request.user?.companyId,
      userId: request.user?.id,
    };
    logger.info(entry, response.writableFinished ? 'Request completed' : 'Request aborted');
  });
  next();
}
