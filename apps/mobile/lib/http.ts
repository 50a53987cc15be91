import { errorSchema } from '@footprint/core/contract/fields';
import axios, { type AxiosError, type AxiosInstance, type CreateAxiosDefaults } from 'axios';
import * as z from 'zod/mini';
import { RequestError } from './requestError';

const TIMEOUT_MS = 15_000;

const errorReplySchema = z.object({ error: errorSchema });

const bodyOf = async (data: unknown): Promise<unknown> => {
  // A failed download carries its JSON in the binary form that was asked for.
  if (!(data instanceof Blob || data instanceof ArrayBuffer)) return data;
  return new Response(data).json().catch(() => null);
};

const explain = async ({ response, code }: AxiosError): Promise<RequestError> => {
  if (!response) return new RequestError(code === 'ECONNABORTED' || code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
  const reply = errorReplySchema.safeParse(await bodyOf(response.data));
  // A proxy's or a Wi-Fi portal's 404 says nothing about our data, so it gets no status.
  if (!reply.success) return new RequestError(response.status === 413 ? 'file_too_large' : 'unreachable');
  return new RequestError(reply.data.error.code, response.status, reply.data.error.details);
};

/** An axios client whose every failure is a `RequestError`. */
export const createHttp = (defaults: CreateAxiosDefaults): AxiosInstance => {
  const http = axios.create({ timeout: TIMEOUT_MS, ...defaults });
  http.interceptors.response.use(undefined, async (error: AxiosError) => {
    throw Object.assign(await explain(error), { cause: error });
  });
  return http;
};
