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
    response.on('finish', () => {
      const route = matchedRouteSchema.safeParse(request.route).data?.path ?? 'unmatched';
      const { method } = request;
      const status = response.statusCode;
      const durationMs = performance.now() - startTimeMs;
      metrics.requestDuration.observe({ method, route, status }, durationMs / 1000);
      // Every open app polls, so successful reads would make up nearly all of the log.
      const level = method === 'GET' && status < 400 ? 'debug' : 'info';
      logger[level]({ method, route, status, durationMs: Math.round(durationMs) }, 'Request completed');
    });
    next();
  };
}
