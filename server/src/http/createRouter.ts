import { Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import type { Route } from './defineRoute.js';

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path.replace(/\{(\w+)\}/g, ':$1'), route.createHandler(dependencies));
  }
  return router;
}
