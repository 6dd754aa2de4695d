import express, { type Express, type Router } from 'express';
import helmet, { type HelmetOptions } from 'helmet';
import type { Dependencies } from './dependencies.js';
import { LINK_PAGE_PATH } from './features/accounts/linkPage.js';
import { ApiError } from './http/ApiError.js';
import { createErrorHandler } from './http/createErrorHandler.js';
import { createRequestLogger } from './http/createRequestLogger.js';
import { createRouter } from './http/createRouter.js';
import { routes } from './routes.js';

/** Leaves out the headers that affect only a document in a browser; the one page gets them separately. */
const API_HELMET_OPTIONS: HelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

export function createApp(dependencies: Dependencies, additionalRouters: Router[] = []): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  // Cacheable routes set their own ETag; hashing every other body would be wasted work.
  app.set('etag', false);
  app.disable('x-powered-by');
  app.use(createRequestLogger(dependencies), helmet(API_HELMET_OPTIONS));
  app.use(LINK_PAGE_PATH, helmet());
  app.use(createRouter(routes, dependencies), ...additionalRouters);
  app.use(() => {
    throw new ApiError(404, 'not_found');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
