import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';

const matchedRouteSchema = z.object({ path: z.string() });

/** Logs and counts the route's pattern, never the URL or the headers, which can hold a link code or a token. */
export function createRequestLogger({
  logger,
  metrics,
}: Pick<Dependencies, 'logger' | 'metrics'>): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.once('finish', () => {
      const route = matchedRouteSchema.safeParse(request.route).data?.path ?? 'unmatched';
      const labels = { method: request.method, route, status: response.statusCode };
      const durationMs = performance.now() - startTimeMs;
      metrics.requestDuration.observe(labels, durationMs / 1000);
      logger.info({ ...labels, durationMs: Math.round(durationMs) }, 'Request completed');
    });
    next();
  };
}
