import type { IRoute, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route that matched, never the URL, a header or the body: any of them can hold a secret. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const route = (request.route as IRoute | undefined)?.path;
      const ms = Math.round(performance.now() - startedAt);
      logger.info({ method: request.method, route, status: response.statusCode, ms }, 'Request');
    });
    next();
  };
}
