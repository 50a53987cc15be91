import type { DeletedEntry, Entry } from '@footprint/core/contract/entries';
import type { Answer, Decision } from '@footprint/core/contract/responses';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, RecordRow, Tables } from '../db/tables';

export type Authored = Pick<RecordRow, 'kind' | 'id' | 'body' | 'updatedAt' | 'editedBy'> & {
  editedByName: string | null;
};

export type Standing = Entry | DeletedEntry | Answer | Decision;
type Records = { entries: (Entry | DeletedEntry)[]; answers: Answer[]; decisions: Decision[] };

export const authoredRecords = (tx: Db): SelectQueryBuilder<Tables, 'records', Authored> =>
  tx
    .selectFrom('records')
    .select(['kind', 'id', 'body', 'updatedAt', 'editedBy'])
    .select((row) =>
      row.selectFrom('users').select('displayName').whereRef('users.id', '=', 'editedBy').as('editedByName'),
    );

export const standingOf = (assessmentId: string, row: Authored): Standing => {
  const { kind, id, body, updatedAt, editedBy, editedByName } = row;
  if (body === null) return { id, deleted: true, updatedAt, editedBy, editedByName };
  return { id, ...(kind === 'entry' && { assessmentId }), ...JSON.parse(body), editedBy, editedByName };
};

export const isLive = (entry: Entry | DeletedEntry): entry is Entry => !('deleted' in entry);

/** What was written after revision `since`, deletions included, in the order in which it was first written. */
export const recordsSince = async (tx: Db, assessmentId: string, since: number): Promise<Records> => {
  const rows = await authoredRecords(tx)
    .where('assessmentId', '=', assessmentId)
    .where('revision', '>', since)
    .orderBy('firstRevision')
    .execute();
  const ofKind = <T extends Standing>(kind: RecordRow['kind']): T[] =>
    rows.filter((row) => row.kind === kind).map((row) => standingOf(assessmentId, row) as T);
  return { entries: ofKind('entry'), answers: ofKind('answer'), decisions: ofKind('decision') };
};

export const liveEntries = async (tx: Db, assessmentId: string): Promise<Entry[]> =>
  (await recordsSince(tx, assessmentId, 0)).entries.filter(isLive);
