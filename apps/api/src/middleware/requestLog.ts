import type { Request, RequestHandler, Response } from 'express';
import morgan, { type StreamOptions } from 'morgan';

// A URL can hold an invite code, so only the pattern of the route that matched is logged.
morgan.token<Request>('pattern', (request) => request.route?.path);

export const logRequests = (stream: StreamOptions): RequestHandler =>
  morgan<Request, Response>(':date[iso] :method :pattern :status :response-time[0] ms', {
    stream,
    skip: (request) => !request.originalUrl.startsWith('/api/'),
  });
