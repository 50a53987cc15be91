import type { ErrorBody } from '@footprint/core/contract/fields';
import { errorTexts, type ErrorCode } from '@footprint/core/i18n/errors';

/** Why a call or an edit failed. `status` is set only when our own server gave the reason. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly status?: number,
    readonly details?: ErrorBody['details'],
  ) {
    super(errorTexts[code].en);
  }
}

export const errorCodeOf = (error: unknown): ErrorCode => (error instanceof RequestError ? error.code : 'server_error');

/** Whether the server judged the request and said no, so that sending it again would not help. */
export const isRefusal = (error: unknown): error is RequestError =>
  error instanceof RequestError &&
  error.status !== undefined &&
  error.status < 500 &&
  ![400, 401, 408, 429].includes(error.status);
