import { LIMITS } from '@footprint/core/contract/limits';
import express, { type RequestHandler } from 'express';
import { readUpload } from '../middleware/upload';
import { Refusal } from '../refusal';
import type { Backend } from '../services/backend';
import { expireOrders } from '../services/orders';
import { authenticate, type Actor } from '../services/sessions';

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

export const multipart: Guard = () => readUpload;

/** For calls that a pending order affects: one that has run out fails first, without waiting for the next upkeep. */
export const ordersCurrent: Guard = (backend) => async (_request, response, next) => {
  const { orgId }: Actor = response.locals.actor;
  if (orgId) await expireOrders(backend, orgId);
  next();
};
