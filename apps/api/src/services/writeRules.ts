import { LIMITS } from '@footprint/core/contract/limits';
import { transition, type StatusEvent } from '@footprint/core/contract/status';
import { instantIn, now } from '../clock';
import type { AssessmentRow, Db } from '../db/tables';
import { Refusal } from '../refusal';

export const requireDraft = ({ status }: AssessmentRow): void => {
  if (status !== 'draft') throw new Refusal('not_draft');
};

/** A stamp from the future would win against every honest edit until that time came. */
export const requireHonestStamp = ({ updatedAt }: { updatedAt: string }): void => {
  if (updatedAt > instantIn(LIMITS.clockAheadMs))
    throw new Refusal('clock_ahead', { field: 'updatedAt', serverTime: now() });
};

/** Moves a locked assessment on, or refuses. The revision rises, so that devices pull the new status. */
export const changeStatus = (
  tx: Db,
  row: AssessmentRow,
  event: StatusEvent,
  also?: Partial<AssessmentRow>,
): Promise<AssessmentRow> => {
  const next = transition(row.status, event);
  if ('refused' in next) throw new Refusal(next.refused);
  return tx
    .updateTable('assessments')
    .set({ ...also, status: next.status, revision: row.revision + 1 })
    .where('id', '=', row.id)
    .returningAll()
    .executeTakeFirstOrThrow();
};
