import * as z from 'zod/mini';
import { assessmentSchema, finalRecordSchema } from './assessments';
import { documentSchema } from './documents';
import { deletedEntrySchema, entryInputSchema, entrySchema } from './entries';
import { errorSchema, idField, keyField, stampField } from './fields';
import { answerInputSchema, answerSchema, decisionInputSchema, decisionSchema } from './responses';

/** Every reply carries the server's clock in this header, as an ISO instant. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** Last write wins. Stamps are in one format, so they compare as strings; of equal ones, the first to arrive stays. */
export const supersedes = (write: { updatedAt: string }, standing: { updatedAt: string } | undefined): boolean =>
  !standing || write.updatedAt > standing.updatedAt;

export const deletionSchema = z.object({ updatedAt: stampField });

export const editSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('entry'), id: idField, body: entryInputSchema }),
  z.object({ kind: z.literal('deletion'), id: idField, body: deletionSchema }),
  z.object({ kind: z.literal('answer'), id: keyField, body: answerInputSchema }),
  z.object({ kind: z.literal('decision'), id: keyField, body: decisionInputSchema }),
]);

export const MAX_EDITS_PER_BATCH = 250;

/** `POST /assessments/{id}/edits`. Each edit is parsed and judged alone, so that a refused one holds up no other. */
export const editBatchSchema = z.object({ edits: z.array(z.unknown()).check(z.maxLength(MAX_EDITS_PER_BATCH)) });

/** The version that stands after an edit, whether or not it won; or why the edit was refused. */
const editOutcomeSchema = z.union([
  z.object({ stands: z.union([deletedEntrySchema, entrySchema, answerSchema, decisionSchema]) }),
  z.object({ error: errorSchema }),
]);

/** Outcomes come in the order of the edits. A 404 or 409 for the whole call refuses them all. */
export const editBatchReplySchema = z.object({ outcomes: z.array(editOutcomeSchema) });

export const changesQuerySchema = z.object({
  since: z._default(z.pipe(z.string().check(z.regex(/^\d{1,9}$/)), z.transform(Number)), 0),
});

/** `GET /assessments/{id}/changes?since={revision}`: one consistent view of what changed, up to `assessment.revision`. */
export const changesSchema = z.object({
  assessment: assessmentSchema,
  entries: z.array(z.union([deletedEntrySchema, entrySchema])),
  answers: z.array(answerSchema),
  decisions: z.array(decisionSchema),
  /** All of them: an upload does not raise the revision. */
  documents: z.array(documentSchema),
  /** Sent when the assessment is not a draft and its revision is later than `since`. */
  final: z.optional(finalRecordSchema),
});

export type Edit = z.infer<typeof editSchema>;
export type EditOutcome = z.infer<typeof editOutcomeSchema>;
export type Changes = z.infer<typeof changesSchema>;
