import { activityProblem } from '@footprint/core/calculation/line';
import { sourcesFor } from '@footprint/core/catalog/catalog';
import { LIMITS } from '@footprint/core/contract/limits';
import { supersedes, type Edit } from '@footprint/core/contract/sync';
import type { AssessmentRow, Db, RecordKind, RecordRow } from '../db/tables';
import { Refusal } from '../refusal';
import { authoredRecords, standingOf, type Authored, type Standing } from './records';
import type { Actor } from './sessions';
import { requireHonestStamp } from './writeRules';

const kindOf = ({ kind }: Edit): RecordKind => (kind === 'deletion' ? 'entry' : kind);

/** An id that no document has yet is one still waiting on a phone, and it must not hold the quantity back. */
const foreignDocuments = async (tx: Db, assessmentId: string, edits: Edit[]): Promise<Set<string>> => {
  const ids = [...new Set(edits.flatMap((edit) => (edit.kind === 'entry' ? edit.body.documentIds : [])))];
  if (ids.length === 0) return new Set();
  const rows = await tx
    .selectFrom('documents')
    .select('id')
    .where('id', 'in', ids)
    .where('assessmentId', '<>', assessmentId)
    .execute();
  return new Set(rows.map(({ id }) => id));
};

type DraftWriter = {
  /** Last write wins. Answers with the version that stands, or throws a refusal and changes nothing. */
  apply: (actor: Actor, edit: Edit) => Standing;
  store: () => Promise<void>;
};

/** Reads what `edits` touch in a locked draft, so that they can be judged in memory and stored in one statement. */
export const draftWriter = async (tx: Db, draft: AssessmentRow, edits: Edit[]): Promise<DraftWriter> => {
  const ids = edits.map(({ id }) => id);
  const rows =
    ids.length === 0
      ? []
      : await authoredRecords(tx).where('records.id', 'in', ids).where('assessmentId', '=', draft.id).execute();
  const standing = new Map<string, Authored>(rows.map((row) => [`${row.kind} ${row.id}`, row]));
  const foreign = await foreignDocuments(tx, draft.id, edits);
  const written = new Map<string, RecordRow>();
  let { revision, entryCount } = draft;

  const apply = (actor: Actor, edit: Edit): Standing => {
    requireHonestStamp(edit.body);
    if (edit.kind === 'entry') {
      const problem = activityProblem(edit.body, sourcesFor(draft), draft.country);
      if (problem) throw new Refusal(problem.code, { field: problem.field });
      if (edit.body.documentIds.some((id) => foreign.has(id))) throw new Refusal('not_found', { field: 'documentIds' });
    }
    const kind = kindOf(edit);
    const key = `${kind} ${edit.id}`;
    const before = standing.get(key);
    if (before && !supersedes(edit.body, before)) return standingOf(draft.id, before);

    const body = edit.kind === 'deletion' ? null : JSON.stringify(edit.body);
    const added = kind === 'entry' ? Number(body !== null) - Number(Boolean(before?.body)) : 0;
    if (entryCount + added > LIMITS.entriesPerAssessment) throw new Refusal('entry_limit');
    entryCount += added;
    revision += 1;
    const record = { kind, id: edit.id, body, updatedAt: edit.body.updatedAt, editedBy: actor.userId };
    const firstRevision = written.get(key)?.firstRevision ?? revision;
    written.set(key, { ...record, assessmentId: draft.id, revision, firstRevision });
    const after = { ...record, editedByName: actor.displayName };
    standing.set(key, after);
    return standingOf(draft.id, after);
  };

  const store = async (): Promise<void> => {
    if (written.size === 0) return;
    await tx
      .insertInto('records')
      .values([...written.values()])
      .onConflict((conflict) =>
        conflict.columns(['assessmentId', 'id', 'kind']).doUpdateSet(({ ref }) => ({
          body: ref('excluded.body'),
          updatedAt: ref('excluded.updatedAt'),
          editedBy: ref('excluded.editedBy'),
          revision: ref('excluded.revision'),
        })),
      )
      .execute();
    await tx.updateTable('assessments').set({ revision, entryCount }).where('id', '=', draft.id).execute();
  };

  return { apply, store };
};
