import { assessmentInputSchema } from '@footprint/core/contract/assessments';
import { deletedEntrySchema, entrySchema } from '@footprint/core/contract/entries';
import { errorCodeField } from '@footprint/core/contract/fields';
import { answerSchema, decisionSchema } from '@footprint/core/contract/responses';
import { editSchema } from '@footprint/core/contract/sync';
import * as z from 'zod/mini';

const stepOneEditSchema = z.object({ kind: z.literal('assessment'), id: z.string(), body: assessmentInputSchema });
const localEditSchema = z.union([editSchema, stepOneEditSchema]);

/** An edit that the server has yet to answer or, with `notKept`, one whose author has yet to dismiss the answer. */
export const queuedSchema = z.object({
  key: z.string(),
  orgId: z.string(),
  assessmentId: z.string(),
  edit: localEditSchema,
  /** By the device's own clock, so that the stamp can be worked out again. */
  madeAtMs: z.number(),
  /** The stamp of the version that was edited. */
  basedOn: z.optional(z.string()),
  /** For a deletion, the source of the entry that it removes. */
  factorId: z.optional(z.string()),
  notKept: z.optional(
    z.object({
      reason: z.union([errorCodeField, z.literal('replaced')]),
      byName: z.optional(z.nullable(z.string())),
      assessmentTitle: z.string(),
    }),
  ),
});

/** One version of an entry, an answer or a decision. */
export const versionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('entry'), value: entrySchema }),
  z.object({ kind: z.literal('deletion'), value: deletedEntrySchema }),
  z.object({ kind: z.literal('answer'), value: answerSchema }),
  z.object({ kind: z.literal('decision'), value: decisionSchema }),
]);

export type LocalEdit = z.infer<typeof localEditSchema>;
export type Queued = z.infer<typeof queuedSchema>;
export type NotKept = Queued & Required<Pick<Queued, 'notKept'>>;
export type Version = z.infer<typeof versionSchema>;

/** Names what a write competes for. An entry and its deletion share one. */
export const targetOf = (kind: LocalEdit['kind'], id: string): string =>
  `${kind === 'deletion' ? 'entry' : kind}/${id}`;

const sameJson = (a: unknown, b: unknown): boolean => {
  if (!(a instanceof Object && b instanceof Object)) return a === b;
  return Object.keys({ ...a, ...b }).every((key) => sameJson(Reflect.get(a, key), Reflect.get(b, key)));
};

/** Whether `record` says all that `fields` say, whoever wrote it and when. */
export const saysTheSame = (fields: object, record: object): boolean =>
  Object.entries(fields).every(
    ([name, value]) => /^(updatedAt|editedBy|editedByName)$/.test(name) || sameJson(value, Reflect.get(record, name)),
  );
