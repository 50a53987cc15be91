import type { Assessment } from '@footprint/core/contract/assessments';
import { finalizeBlocker } from '@footprint/core/contract/status';
import { buildFinalRecord } from '@footprint/core/guidance/finalRecord';
import { now } from '../clock';
import { inTransaction } from '../db/transactions';
import { Refusal } from '../refusal';
import { lockAssessment, permitted } from './access';
import type { Backend } from './backend';
import { assessmentOf, inventoryOf } from './inventory';
import { readAssessment } from './reading';
import type { Actor } from './sessions';
import { changeStatus, requireDraft } from './writeRules';

export const finalize = ({ db }: Backend, actor: Actor, id: string, reviewedRevision: number): Promise<Assessment> =>
  inTransaction(db, async (tx) => {
    const row = permitted(actor, await lockAssessment(tx, id), 'owner');
    requireDraft(row);
    if (row.revision !== reviewedRevision) throw new Refusal('revision_changed');
    const inventory = await inventoryOf(tx, row);
    const blocker = finalizeBlocker(inventory);
    if (blocker) {
      const factorIds = [...new Set(blocker.cards.map((card) => card.source.id))];
      throw new Refusal(blocker.code, { factorIds, entryIds: blocker.entryIds });
    }
    const record = buildFinalRecord(inventory, actor.displayName);
    const { cards, ...totals } = inventory.footprint;
    await tx
      .insertInto('finals')
      .values({ assessmentId: id, totals: JSON.stringify(totals), record: JSON.stringify(record) })
      .execute();
    return assessmentOf(tx, await changeStatus(tx, row, 'finalize', { finalizedAt: now() }), totals);
  });

export const reopen = async (backend: Backend, actor: Actor, id: string): Promise<Assessment> => {
  await inTransaction(backend.db, async (tx) => {
    await changeStatus(tx, permitted(actor, await lockAssessment(tx, id), 'owner'), 'reopen', { finalizedAt: null });
    await tx.deleteFrom('finals').where('assessmentId', '=', id).execute();
  });
  return readAssessment(backend, actor, id);
};

/** Everything in it goes, with its files. Only a marker with no user's text stays. */
export const deleteAssessment = async ({ db, files }: Backend, actor: Actor, id: string): Promise<void> => {
  const { orgId } = await inTransaction(db, async (tx) => {
    const row = permitted(actor, await lockAssessment(tx, id), 'owner');
    await changeStatus(tx, row, 'delete', { deletedAt: now(), title: '', boundaryNote: '', entryCount: 0 });
    for (const table of ['records', 'finals', 'documents', 'orders'] as const) {
      await tx.deleteFrom(table).where('assessmentId', '=', id).execute();
    }
    return row;
  });
  await files.remove(`${orgId}/${id}`);
};
