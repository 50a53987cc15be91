import { deletedEntrySchema, entryInputSchema, entryReplySchema } from '@footprint/core/contract/entries';
import { idField, keyField } from '@footprint/core/contract/fields';
import {
  answerInputSchema,
  answerSchema,
  decisionInputSchema,
  decisionSchema,
} from '@footprint/core/contract/responses';
import { deletionSchema, editBatchReplySchema, editBatchSchema } from '@footprint/core/contract/sync';
import * as z from 'zod/mini';
import { saveEdit, saveEdits } from '../services/edits';
import { controller } from './controller';
import { byId } from './params';

const byEntry = z.extend(byId, { entryId: idField });
const standingEntry = z.union([entryReplySchema, deletedEntrySchema]);

export const saveEntry = controller(
  {
    summary: 'Write an entry; answers with the version that stands',
    params: byEntry,
    body: entryInputSchema,
    reply: standingEntry,
  },
  ({ backend, actor, params, body }) =>
    saveEdit(backend, actor, params.id, { kind: 'entry', id: params.entryId, body }),
);

export const deleteEntry = controller(
  {
    summary: 'Delete an entry, unless a later write stands',
    params: byEntry,
    query: deletionSchema,
    reply: standingEntry,
  },
  ({ backend, actor, params, query }) =>
    saveEdit(backend, actor, params.id, { kind: 'deletion', id: params.entryId, body: query }),
);

export const saveAnswer = controller(
  {
    summary: 'Answer one of Step 2’s questions',
    params: z.extend(byId, { questionId: keyField }),
    body: answerInputSchema,
    reply: answerSchema,
  },
  ({ backend, actor, params, body }) =>
    saveEdit(backend, actor, params.id, { kind: 'answer', id: params.questionId, body }),
);

export const saveDecision = controller(
  {
    summary: 'Confirm a finding or leave it open',
    params: z.extend(byId, { findingKey: keyField }),
    body: decisionInputSchema,
    reply: decisionSchema,
  },
  ({ backend, actor, params, body }) =>
    saveEdit(backend, actor, params.id, { kind: 'decision', id: params.findingKey, body }),
);

export const saveBatch = controller(
  {
    summary: 'Replay several edits; each has its own outcome',
    params: byId,
    body: editBatchSchema,
    reply: editBatchReplySchema,
  },
  async ({ backend, actor, params, body }) => ({ outcomes: await saveEdits(backend, actor, params.id, body.edits) }),
);
