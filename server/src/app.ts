import compression from 'compression';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { ApiError } from './http/ApiError.js';
import { createErrorHandler } from './http/createErrorHandler.js';
import { createRequestLogger } from './http/createRequestLogger.js';
import { createRouter } from './http/createRouter.js';
import { routes } from './routes.js';

export function createApp(dependencies: Dependencies, additionalRouters: Router[] = []): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  // Cacheable routes set their own ETag; hashing every other body would be wasted work.
  app.set('etag', false);
  app.use(createRequestLogger(dependencies), helmet(), compression());
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(createRouter(routes, dependencies), ...additionalRouters);
  app.use(() => {
    throw new ApiError(404, 'not_found');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
