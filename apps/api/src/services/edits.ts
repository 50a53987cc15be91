import { isAssessed, sourceOf } from '@footprint/core/calculation/footprint';
import { activityProblem, calculateLine } from '@footprint/core/calculation/line';
import { sourcesFor } from '@footprint/core/catalog/catalog';
import type { DeletedEntry, Entry, EntryInput, EntryReply } from '@footprint/core/contract/entries';
import { LIMITS } from '@footprint/core/contract/limits';
import type { Answer, Decision } from '@footprint/core/contract/responses';
import { editSchema, supersedes, type Edit } from '@footprint/core/contract/sync';
import type { AssessmentRow, Db } from '../db/tables';
import { inTransaction } from '../db/transactions';
import { parseOrRefuse, Refusal } from '../refusal';
import { lockAssessment, permitted } from './access';
import type { Backend } from './backend';
import { standingOf, type Standing } from './records';
import type { Actor } from './sessions';
import { requireDraft, requireHonestStamp } from './writeRules';

const requireFit = async (tx: Db, draft: AssessmentRow, entry: EntryInput): Promise<void> => {
  const problem = activityProblem(entry, sourcesFor(draft), draft.country);
  if (problem) throw new Refusal(problem.code, { field: problem.field });
  if (entry.documentIds.length === 0) return;
  // An id that no document has yet is one that is still waiting on a phone, and it must not hold the quantity back.
  const foreign = await tx
    .selectFrom('documents')
    .select('id')
    .where('id', 'in', entry.documentIds)
    .where('assessmentId', '<>', draft.id)
    .executeTakeFirst();
  if (foreign) throw new Refusal('not_found', { field: 'documentIds' });
};

/** Last write wins. Advances the counters of `draft`, which the caller stores. A refusal comes before any write. */
const applyEdit = async (tx: Db, draft: AssessmentRow, actor: Actor, edit: Edit): Promise<Standing> => {
  requireHonestStamp(edit.body);
  if (edit.kind === 'entry') await requireFit(tx, draft, edit.body);
  const kind = edit.kind === 'deletion' ? 'entry' : edit.kind;
  const standing = await tx
    .selectFrom('records')
    .leftJoin('users', 'users.id', 'editedBy')
    .select(['kind', 'records.id', 'body', 'updatedAt', 'editedBy', 'displayName as editedByName'])
    .where('records.id', '=', edit.id)
    .where('kind', '=', kind)
    .where('assessmentId', '=', draft.id)
    .executeTakeFirst();
  if (standing && !supersedes(edit.body, standing)) return standingOf(draft.id, standing);

  const body = edit.kind === 'deletion' ? null : JSON.stringify(edit.body);
  const added = kind === 'entry' ? Number(body !== null) - Number(Boolean(standing?.body)) : 0;
  if (draft.entryCount + added > LIMITS.entriesPerAssessment) throw new Refusal('entry_limit');
  draft.entryCount += added;
  draft.revision += 1;
  const written = { body, updatedAt: edit.body.updatedAt, editedBy: actor.userId, revision: draft.revision };
  await tx
    .insertInto('records')
    .values({ assessmentId: draft.id, kind, id: edit.id, firstRevision: draft.revision, ...written })
    .onConflict((conflict) => conflict.columns(['id', 'kind', 'assessmentId']).doUpdateSet(written))
    .execute();
  return standingOf(draft.id, { kind, id: edit.id, ...written, editedByName: actor.displayName });
};

const editDraft = <T>(
  db: Db,
  actor: Actor,
  id: string,
  edit: (tx: Db, draft: AssessmentRow) => Promise<T>,
): Promise<T> =>
  inTransaction(db, async (tx) => {
    const draft = permitted(actor, await lockAssessment(tx, id), 'member');
    requireDraft(draft);
    const result = await edit(tx, draft);
    const { revision, entryCount } = draft;
    await tx.updateTable('assessments').set({ revision, entryCount }).where('id', '=', id).execute();
    return result;
  });

/** The entry's own result. That of a category 3 entry which follows others comes with the whole assessment. */
const withResult = (draft: AssessmentRow, entry: Entry): EntryReply => {
  const source = sourceOf(sourcesFor(draft), entry.factorId);
  return { ...entry, resultKg: (isAssessed(source, draft) && calculateLine(entry, source)?.kg) || '0' };
};

type Replies = {
  entry: EntryReply | DeletedEntry;
  deletion: EntryReply | DeletedEntry;
  answer: Answer;
  decision: Decision;
};

export const saveEdit = <E extends Edit>(
  { db }: Backend,
  actor: Actor,
  id: string,
  edit: E,
): Promise<Replies[E['kind']]> =>
  editDraft(db, actor, id, async (tx, draft) => {
    const stands = await applyEdit(tx, draft, actor, edit);
    return ('factorId' in stands ? withResult(draft, stands) : stands) as Replies[E['kind']];
  });

/** Each edit is parsed and judged alone, so that a refused one holds up no other. */
export const saveEdits = (
  { db }: Backend,
  actor: Actor,
  id: string,
  edits: unknown[],
): Promise<({ stands: Standing } | { error: Refusal })[]> =>
  editDraft(db, actor, id, async (tx, draft) => {
    const outcomes = [];
    for (const edit of edits) {
      try {
        outcomes.push({ stands: await applyEdit(tx, draft, actor, parseOrRefuse(editSchema, edit, 'body')) });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        outcomes.push({ error });
      }
    }
    return outcomes;
  });
