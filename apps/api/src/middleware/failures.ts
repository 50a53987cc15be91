import type { ErrorRequestHandler, RequestHandler } from 'express';
import { logFailure } from '../log';
import { Refusal } from '../refusal';

export const refuseUnknownPath: RequestHandler = () => {
  throw new Refusal('not_found');
};

const refusalFor = (error: unknown): Refusal => {
  if (error instanceof Refusal) return error;
  // Express and its body parser give the client's own mistakes a 4xx status.
  const { status = 500 } = error as { status?: number };
  if (status === 404) return new Refusal('not_found');
  if (status === 413) return new Refusal('body_too_large');
  if (status < 500) return new Refusal('malformed_request');
  logFailure('A request', error);
  return new Refusal('server_error');
};

export const answerFailure: ErrorRequestHandler = (error, _request, response, _next) => {
  const refusal = refusalFor(error);
  if (response.headersSent) response.destroy();
  else response.status(refusal.status).json({ error: refusal });
};
