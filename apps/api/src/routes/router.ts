import { Router } from 'express';
import type { Backend } from '../services/backend';
import { ROUTES } from './table';

export const API_PREFIX = '/api/v1';

export const apiRouter = (backend: Backend): Router => {
  const router = Router();
  for (const [method, path, guards, { handle }] of ROUTES) {
    const middleware = guards.flatMap((guard) => guard(backend));
    router[method](path, ...middleware, (request, response) => handle(backend, request, response));
  }
  return router;
};
