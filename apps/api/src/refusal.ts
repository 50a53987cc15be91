import { problemOf, type ErrorBody } from '@footprint/core/contract/fields';
import { errorTexts, type ErrorCode } from '@footprint/core/i18n/errors';
import type * as z from 'zod/mini';

/** Every code that is not listed here is about an invalid value: 422. */
const CODES_BY_STATUS: Record<number, ErrorCode[]> = {
  400: ['malformed_request'],
  401: ['unauthenticated', 'wrong_credentials', 'link_invalid'],
  403: ['owner_only', 'no_organization', 'wrong_password'],
  404: ['not_found', 'invite_unknown'],
  409: [
    'email_taken',
    'already_member',
    'owner_must_delete_organization',
    'invite_expired',
    'invite_used',
    'invite_revoked',
    'not_draft',
    'not_finalized',
    'revision_changed',
    'order_pending',
    'order_paid',
    'document_id_taken',
  ],
  413: ['body_too_large', 'file_too_large', 'file_too_many_pixels'],
  415: ['file_type'],
  429: ['rate_limited', 'recognition_busy'],
  500: ['server_error'],
  503: ['certificate_not_ready', 'mail_failed', 'payment_unsettled'],
};

const STATUS_OF = new Map(
  Object.entries(CODES_BY_STATUS).flatMap(([status, codes]) => codes.map((code) => [code, Number(status)] as const)),
);

/** The one error that any layer throws to turn a request down. Thrown inside a transaction, it rolls it back. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details?: ErrorBody['details'],
  ) {
    super(errorTexts[code].en);
  }

  get status(): number {
    return STATUS_OF.get(this.code) ?? 422;
  }

  toJSON(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

/** The parsed value, or a refusal that names the first bad field. `within` is a prefix to leave out of that name. */
export const parseOrRefuse = <T>(schema: z.ZodMiniType<T>, value: unknown, within?: string): T => {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.slice(issue.path[0] === within ? 1 : 0).join('.');
  throw new Refusal(problemOf(issue?.message), field ? { field } : undefined);
};

export const orNotFound = <T>(row: T | undefined): T => {
  if (row === undefined) throw new Refusal('not_found');
  return row;
};

/** A refusal as a value, for work in which one refused part must not stop the rest. */
export const orRefusal = <T>(attempt: () => T): T | Refusal => {
  try {
    return attempt();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
};
