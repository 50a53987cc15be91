import type { RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';
import type { ServerResponse } from 'node:http';
import { extname } from 'node:path';

const CONTENT_HASH = /[.-][\da-f]{32}[.@]/;

const setCaching = (response: ServerResponse, file: string): void => {
  response.setHeader('cache-control', CONTENT_HASH.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache');
};

/** The built app. Any path that names no file is one of its screens, and gets the page that starts it. */
export const serveWebApp = (folder: string): RequestHandler[] => [
  (request, _response, next) => {
    if (!extname(request.path)) request.url = '/index.html';
    next();
  },
  expressStaticGzip(folder, { enableBrotli: true, orderPreference: ['br'], serveStatic: { setHeaders: setCaching } }),
];
