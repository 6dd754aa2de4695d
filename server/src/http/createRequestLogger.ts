import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

const matchedRouteSchema = z.object({ path: z.string() });

/** Logs the route's pattern, never the URL or the headers, which can hold a link code or a token. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.once('finish', () => {
      const route = matchedRouteSchema.safeParse(request.route).data?.path;
      const durationMs = Math.round(performance.now() - startTimeMs);
      logger.info(
        { method: request.method, route, status: response.statusCode, durationMs },
        'Request completed',
      );
    });
    next();
  };
}
