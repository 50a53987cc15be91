import * as z from 'zod/mini';
import { dateProblem } from '../calculation/dates';
import { Exact } from '../calculation/decimal';
import { decimalProblem, OWN_FACTOR, QUANTITY, type NumberLimits } from '../calculation/numbers';
import { errorTexts, problemTexts, type ErrorCode, type ProblemCode } from '../i18n/errors';
import { LIMITS } from './limits';

// Each refinement's message is a ProblemCode, so that a form and the API word it in the user's language.

export const problem = (code: ProblemCode): { error: ProblemCode } => ({ error: code });

/** The code in a zod issue's message, or `invalid` for zod's own complaints about a type. */
export const problemOf = (message: string | undefined): ProblemCode =>
  message && Object.hasOwn(problemTexts, message) ? (message as ProblemCode) : 'invalid';

/** A check from one of the core's rules. A failure stops later checks, which may rely on this one. */
export const rule = <T>(problemWith: (value: T) => ProblemCode | null, field?: string): z.core.$ZodCheck<T> =>
  z.check<T>(({ value, issues }) => {
    const message = problemWith(value);
    if (message) issues.push({ code: 'custom', message, input: value, path: field ? [field] : [] });
  });

// PostgreSQL refuses NUL, and half a surrogate pair would be stored as another character.
const UNSTORABLE = /\0|\p{Surrogate}/u;

const textUpTo = (max: number, tooLong: ProblemCode): z.ZodMiniString<string> =>
  z.string(problem('required')).check(
    rule((text: string) => {
      if (UNSTORABLE.test(text)) return 'text_control';
      return text.length > max && [...text].length > max ? tooLong : null;
    }),
  );

export const noteField = textUpTo(LIMITS.noteCharacters, 'note_length');
export const labelField = textUpTo(LIMITS.labelCharacters, 'label_length').check(z.trim());
export const nameField = labelField.check(z.minLength(1, problem('required')));
export const titleField = textUpTo(LIMITS.titleCharacters, 'title_length').check(
  z.trim(),
  z.minLength(1, problem('title_length')),
);

/** A key made by our own code, such as a factor, question or finding key. */
export const keyField = z.string().check(z.regex(/^[\w.:-]{1,160}$/));
export const idField = z.guid().check(z.toLowerCase());

const decimalWithin = (limits: NumberLimits): z.ZodMiniString<string> =>
  z.string(problem('number_not_plain')).check(
    rule((plain: string) => decimalProblem(plain, limits)),
    z.overwrite((plain) => new Exact(plain).toFixed()),
  );

export const quantityField = decimalWithin(QUANTITY);
export const ownFactorField = decimalWithin(OWN_FACTOR);

export const dateField = z.string(problem('required')).check(rule(dateProblem));

/** An instant, rewritten in UTC to the millisecond so that stamps compare as strings. */
export const stampField = z.iso.datetime({ offset: true, abort: true }).check(
  z.overwrite((stamp) => new Date(stamp).toISOString()),
  z.regex(/^\d/),
);

export const errorCodeField = z.enum(Object.keys(errorTexts) as [ErrorCode]);

export const errorSchema = z.object({
  code: errorCodeField,
  message: z.string(),
  details: z.optional(
    z.object({
      /** The field that a 422 is about, as a dotted path. */
      field: z.optional(z.string()),
      factorIds: z.optional(z.array(z.string())),
      entryIds: z.optional(z.array(z.string())),
      serverTime: z.optional(z.string()),
    }),
  ),
});
export type ErrorBody = z.infer<typeof errorSchema>;
