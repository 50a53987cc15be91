import * as z from 'zod/mini';
import { authorFields } from './entries';
import { keyField, noteField, rule, stampField } from './fields';

// What people say about an assessment besides its figures. Each is saved on its own, and the last write wins.

const answerFields = {
  /** Null takes the answer back. */
  value: z.nullable(z.enum(['yes', 'no', 'unsure'])),
  /** The follow-up choices made after a yes. */
  choices: z._default(z.array(keyField).check(z.maxLength(100)), () => []),
  /** The user's own reason for leaving something out. */
  reason: z._default(noteField, ''),
  updatedAt: stampField,
};
export const answerInputSchema = z.object(answerFields);
/** `id` is the question's. */
export const answerSchema = z.object({ id: z.string(), ...answerFields, ...authorFields });

const decisionFields = {
  /** Null takes the decision back. */
  value: z.nullable(z.enum(['confirmed', 'left_open'])),
  reason: z._default(noteField, ''),
  updatedAt: stampField,
};
export const decisionInputSchema = z
  .object(decisionFields)
  .check(
    rule(
      ({ value, reason }: { value: string | null; reason: string }) =>
        value === 'confirmed' && reason.trim() === '' ? 'required' : null,
      'reason',
    ),
  );
/** `id` is the finding's key. */
export const decisionSchema = z.object({ id: z.string(), ...decisionFields, ...authorFields });

export const findingSchema = z.object({
  /** Names the finding and the figures behind it, so that a decision lapses when they change. */
  key: z.string(),
  code: z.string(),
  factorId: z.optional(z.string()),
  cardKey: z.optional(z.string()),
  entryIds: z.optional(z.array(z.string())),
  /** Language-neutral values for the finding's wording. */
  details: z.optional(z.record(z.string(), z.string())),
});

export type AnswerInput = z.infer<typeof answerInputSchema>;
export type Answer = z.infer<typeof answerSchema>;
export type Decision = z.infer<typeof decisionSchema>;
export type Finding = z.infer<typeof findingSchema>;
