import { LIMITS } from '@footprint/core/contract/limits';
import express, { type RequestHandler } from 'express';
import { Refusal } from '../refusal';
import type { Backend } from '../services/backend';
import { authenticate } from '../services/sessions';

/** Makes the middleware that stands before a controller. */
export type Guard = (backend: Backend) => RequestHandler | RequestHandler[];

export const signedIn: Guard = (backend) => async (request, response, next) => {
  const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  if (!token) throw new Refusal('unauthenticated');
  response.locals.actor = await authenticate(backend, token);
  next();
};

/** Any body is read as JSON, so that one sent under another content type is never mistaken for an empty one. */
export const json: Guard = () => express.json({ limit: LIMITS.jsonBodyBytes, type: () => true });
