import type { Assessment, AssessmentDetail } from '@footprint/core/contract/assessments';
import type { Changes } from '@footprint/core/contract/sync';
import { findingsOf } from '@footprint/core/guidance/checks/findings';
import type { AssessmentRow, Db } from '../db/tables';
import { inSnapshot } from '../db/transactions';
import { findAssessment } from './access';
import type { Backend } from './backend';
import { assessmentOf, assessmentRowsOf, documentsOf, finalRecordOf, finalTotalsOf, inventoryOf } from './inventory';
import { recordsSince } from './records';
import type { Actor } from './sessions';

const withTotals = async ({ draftTotals }: Backend, tx: Db, row: AssessmentRow): Promise<Assessment> =>
  assessmentOf(tx, row, await (row.status === 'draft' ? draftTotals.of(tx, row) : finalTotalsOf(tx, row.id)));

export const listAssessments = async (backend: Backend, { orgId }: Actor): Promise<Assessment[]> => {
  if (orgId === null) return [];
  return inSnapshot(backend.db, async (tx) => {
    const assessments = [];
    for (const row of await assessmentRowsOf(tx, orgId)) assessments.push(await withTotals(backend, tx, row));
    return assessments;
  });
};

export const readAssessment = (backend: Backend, actor: Actor, id: string): Promise<Assessment> =>
  inSnapshot(backend.db, async (tx) => withTotals(backend, tx, await findAssessment(tx, actor, id, 'member')));

export const readDetail = async ({ db }: Backend, actor: Actor, id: string): Promise<AssessmentDetail> => {
  const inventory = await inSnapshot(db, async (tx) => inventoryOf(tx, await findAssessment(tx, actor, id, 'member')));
  const { assessment, entries, answers, decisions, documents, footprint } = inventory;
  const kgByEntry = new Map(footprint.cards.flatMap((card) => card.lines.map((line) => [line.entryId, line.kg])));
  return {
    ...assessment,
    marketBasedScope2Kg: footprint.marketBasedScope2Kg,
    entries: entries.map((entry) => ({ ...entry, resultKg: kgByEntry.get(entry.id) ?? '0' })),
    answers: [...answers],
    decisions: [...decisions],
    documents: [...documents],
    findings: findingsOf(inventory),
  };
};

export const readChanges = (backend: Backend, actor: Actor, id: string, since: number): Promise<Changes> =>
  inSnapshot(backend.db, async (tx) => {
    const row = await findAssessment(tx, actor, id, 'member');
    return {
      assessment: await withTotals(backend, tx, row),
      ...(await recordsSince(tx, id, since)),
      documents: await documentsOf(tx, id),
      final: row.status !== 'draft' && row.revision > since ? await finalRecordOf(tx, id) : undefined,
    };
  });
