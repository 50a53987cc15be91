import { SERVER_TIME_HEADER } from '@footprint/core/contract/sync';
import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { now } from '../clock';

/** The app shows photos, fonts and PDFs that it holds in memory, and prints a report from a frame of its own. */
const OWN_CONTENT = ["'self'", 'blob:', 'data:'];

export const securityHeaders = (publicUrl: string): RequestHandler => {
  // Over plain http on an office network, upgrading requests would leave the page blank.
  const secure = publicUrl.startsWith('https:');
  return helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: OWN_CONTENT,
        fontSrc: OWN_CONTENT,
        frameSrc: OWN_CONTENT,
        connectSrc: OWN_CONTENT,
        mediaSrc: OWN_CONTENT,
        objectSrc: ['blob:'],
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
    strictTransportSecurity: secure && { includeSubDomains: false },
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
  });
};

const stampReply: RequestHandler = (_request, response, next) => {
  response.setHeader(SERVER_TIME_HEADER, now()).setHeader('cache-control', 'no-store');
  next();
};

export const apiHeaders: RequestHandler[] = [
  // Any origin may call: only a bearer token, which no browser adds by itself, carries authority.
  cors({ exposedHeaders: [SERVER_TIME_HEADER, 'content-disposition', 'retry-after'], maxAge: 7200 }),
  stampReply,
];
