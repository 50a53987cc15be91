import {
  assessmentDetailSchema,
  assessmentInputSchema,
  assessmentSchema,
  finalizeInputSchema,
} from '@footprint/core/contract/assessments';
import { changesQuerySchema, changesSchema } from '@footprint/core/contract/sync';
import * as z from 'zod/mini';
import * as lifecycle from '../services/lifecycle';
import { listAssessments, readChanges, readDetail } from '../services/reading';
import { saveStepOne } from '../services/stepOne';
import { controller } from './controller';
import { byId } from './params';

export const list = controller(
  { summary: 'The organization’s assessments with totals, latest period first', reply: z.array(assessmentSchema) },
  ({ backend, actor }) => listAssessments(backend, actor),
);

export const save = controller(
  {
    summary: 'Create a draft or change its Step 1 (owner)',
    params: byId,
    body: assessmentInputSchema,
    reply: assessmentSchema,
  },
  ({ backend, actor, params, body }) => saveStepOne(backend, actor, params.id, body),
);

export const show = controller(
  { summary: 'One assessment with its live entries and findings', params: byId, reply: assessmentDetailSchema },
  ({ backend, actor, params }) => readDetail(backend, actor, params.id),
);

export const changes = controller(
  {
    summary: 'What changed after a revision, deletions included',
    params: byId,
    query: changesQuerySchema,
    reply: changesSchema,
  },
  ({ backend, actor, params, query }) => readChanges(backend, actor, params.id, query.since),
);

export const finalize = controller(
  {
    summary: 'Lock the reviewed revision and store its result (owner)',
    params: byId,
    body: finalizeInputSchema,
    reply: assessmentSchema,
  },
  ({ backend, actor, params, body }) => lifecycle.finalize(backend, actor, params.id, body.revision),
);

export const reopen = controller(
  { summary: 'Make it a draft again (owner)', params: byId, reply: assessmentSchema },
  ({ backend, actor, params }) => lifecycle.reopen(backend, actor, params.id),
);

export const remove = controller(
  { summary: 'Delete it with its entries and files (owner)', params: byId },
  ({ backend, actor, params }) => lifecycle.deleteAssessment(backend, actor, params.id),
);
