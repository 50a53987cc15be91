import { isAssessed, sourceOf } from '@footprint/core/calculation/footprint';
import { calculateLine } from '@footprint/core/calculation/line';
import { sourcesFor } from '@footprint/core/catalog/catalog';
import type { DeletedEntry, Entry, EntryReply } from '@footprint/core/contract/entries';
import type { Answer, Decision } from '@footprint/core/contract/responses';
import { editSchema, type Edit, type EditOutcome } from '@footprint/core/contract/sync';
import { inGroups } from '../db/inGroups';
import type { AssessmentRow, Db } from '../db/tables';
import { inTransaction } from '../db/transactions';
import { orNotFound, orRefusal, parseOrRefuse, Refusal } from '../refusal';
import { lockAssessment, permitted } from './access';
import type { Backend } from './backend';
import { draftWriter } from './draftWriter';
import type { Standing } from './records';
import type { Actor } from './sessions';
import { requireDraft } from './writeRules';

/** One request's edits. One that could not be parsed keeps its place as a refusal. */
type Submission = { actor: Actor; edits: (Edit | Refusal)[] };
type Accepted = { draft: AssessmentRow; outcomes: (Standing | Refusal)[] };

export type EditQueue = (assessmentId: string, submission: Submission) => Promise<Accepted | Refusal>;

const isEdit = (edit: Edit | Refusal): edit is Edit => !(edit instanceof Refusal);

const commit = (db: Db, id: string, submissions: Submission[]): Promise<(Accepted | Refusal)[]> =>
  inTransaction(db, async (tx) => {
    const draft = orNotFound(await lockAssessment(tx, id));
    const writer = await draftWriter(
      tx,
      draft,
      submissions.flatMap(({ edits }) => edits.filter(isEdit)),
    );
    const results = submissions.map(({ actor, edits }) =>
      orRefusal(() => {
        requireDraft(permitted(actor, draft, 'member'));
        return {
          draft,
          outcomes: edits.map((edit) => (isEdit(edit) ? orRefusal(() => writer.apply(actor, edit)) : edit)),
        };
      }),
    );
    await writer.store();
    return results;
  });

/** Single edits to one assessment would queue for its lock anyway, so they share a commit. A batch has its own. */
export const createEditQueue = (db: Db): EditQueue => inGroups((id, submissions) => commit(db, id, submissions));

const unlessRefused = <T>(result: T | Refusal | undefined): T => {
  if (result instanceof Refusal) throw result;
  return orNotFound(result);
};

/** The entry's own result. That of a category 3 entry which follows others comes with the whole assessment. */
const withResult = (draft: AssessmentRow, entry: Entry): EntryReply => {
  const source = sourceOf(sourcesFor(draft), entry.factorId);
  return { ...entry, resultKg: (isAssessed(source, draft) && calculateLine(entry, source)?.kg) || '0' };
};

type Replies = Record<'entry' | 'deletion', EntryReply | DeletedEntry> & { answer: Answer; decision: Decision };

export const saveEdit = async <E extends Edit>(
  backend: Backend,
  actor: Actor,
  id: string,
  edit: E,
): Promise<Replies[E['kind']]> => {
  const { draft, outcomes } = unlessRefused(await backend.editQueue(id, { actor, edits: [edit] }));
  const stands = unlessRefused(outcomes[0]);
  return ('factorId' in stands ? withResult(draft, stands) : stands) as Replies[E['kind']];
};

/** Each edit is parsed and judged alone, so that a refused one holds up no other. */
export const saveEdits = async (
  backend: Backend,
  actor: Actor,
  id: string,
  unparsed: unknown[],
): Promise<EditOutcome[]> => {
  const edits = unparsed.map((edit) => orRefusal(() => parseOrRefuse(editSchema, edit, 'body')));
  const [result] = await commit(backend.db, id, [{ actor, edits }]);
  const { outcomes } = unlessRefused(result);
  return outcomes.map((outcome) => (outcome instanceof Refusal ? { error: outcome.toJSON() } : { stands: outcome }));
};
