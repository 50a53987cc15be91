import type { Request, Response } from 'express';
import type * as z from 'zod/mini';
import type { StoredFile } from '../providers/files';
import { parseOrRefuse, Refusal } from '../refusal';
import type { Backend } from '../services/backend';
import type { Actor } from '../services/sessions';

/** What a call takes and gives. Parsing, the reply's type and the OpenAPI description all come from it. */
type Signature = {
  summary: string;
  params?: z.ZodMiniObject;
  query?: z.ZodMiniObject;
  body?: z.ZodMiniType;
  /** Absent for 204. */
  reply?: z.ZodMiniType | 'file';
  status?: number;
};

type Parsed<Schema> = Schema extends z.ZodMiniType ? z.output<Schema> : undefined;

type Call<S extends Signature> = {
  backend: Backend;
  /** Present behind the sign-in guard. */
  actor: Actor;
  params: Parsed<S['params']>;
  query: Parsed<S['query']>;
  body: Parsed<S['body']>;
  file?: Express.Multer.File;
};

type Reply<S extends Signature> = S['reply'] extends 'file'
  ? StoredFile
  : S['reply'] extends z.ZodMiniType
    ? z.output<S['reply']>
    : unknown;

export type Controller = Signature & {
  handle: (backend: Backend, request: Request, response: Response) => Promise<void>;
};

/** A malformed id names nothing that exists, except in a PUT, where the client chose it. */
const parseParams = (schema: z.ZodMiniObject, { method, params }: Request): unknown => {
  if (method !== 'PUT' && !schema.safeParse(params).success) throw new Refusal('not_found');
  return parseOrRefuse(schema, params);
};

/** Users' files are never rendered on the app's origin, where a script in one could read the token. */
const sendFile = (response: Response, { name, mime, bytes }: StoredFile): void => {
  response.attachment(name).type(mime).set('content-security-policy', "default-src 'none'; sandbox").send(bytes);
};

export const controller = <const S extends Signature>(
  signature: S,
  answer: (call: Call<S>) => Promise<Reply<S>> | Reply<S>,
): Controller => ({
  ...signature,
  handle: async (backend, request, response) => {
    const { params, query, body, reply, status = 200 } = signature;
    const result = await answer({
      backend,
      actor: response.locals.actor,
      params: params && parseParams(params, request),
      query: query && parseOrRefuse(query, request.query),
      body: body && parseOrRefuse(body, request.body ?? {}),
      file: request.file,
    } as Call<S>);
    if (reply === 'file') sendFile(response, result as StoredFile);
    else if (reply) response.status(status).json(result);
    else response.status(204).end();
  },
});
