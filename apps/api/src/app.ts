import express, { type Express } from 'express';
import type { StreamOptions } from 'morgan';
import { answerFailure, refuseUnknownPath } from './middleware/failures';
import { apiHeaders, securityHeaders } from './middleware/headers';
import { logRequests } from './middleware/requestLog';
import { serveWebApp } from './middleware/webApp';
import { API_PREFIX, apiRouter } from './routes/router';
import type { Backend } from './services/backend';

export type AppOptions = { webDir?: string; requestLog?: StreamOptions };

export const createApp = (backend: Backend, { webDir, requestLog }: AppOptions): Express => {
  const app = express();
  app.set('trust proxy', backend.settings.TRUST_PROXY);
  // Replies are never cached, so hashing each one would be wasted.
  app.set('etag', false);
  if (requestLog) app.use(logRequests(requestLog));
  app.use(securityHeaders(backend.settings.PUBLIC_URL));
  app.use(API_PREFIX, apiHeaders, apiRouter(backend));
  app.use('/api', refuseUnknownPath);
  if (webDir) app.use(serveWebApp(webDir));
  app.use(refuseUnknownPath, answerFailure);
  return app;
};
