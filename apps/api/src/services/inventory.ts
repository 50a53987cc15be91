import type { Totals } from '@footprint/core/calculation/totals';
import { calculateFootprint } from '@footprint/core/calculation/footprint';
import type { Assessment, FinalRecord, Inventory, PeriodResult } from '@footprint/core/contract/assessments';
import type { Document } from '@footprint/core/contract/documents';
import { baseYearFor, periodResultOf, previousPeriod } from '@footprint/core/contract/periods';
import type { AssessmentRow, Db } from '../db/tables';
import { isLive, recordsSince } from './records';

export const DOCUMENT_COLUMNS = [
  'id',
  'assessmentId',
  'storageKey',
  'name',
  'mime',
  'sha256',
  'ocrStatus',
  'uploadedBy',
] as const;

export const documentsOf = (tx: Db, assessmentId: string): Promise<Document[]> =>
  tx
    .selectFrom('documents')
    .select(DOCUMENT_COLUMNS)
    .where('assessmentId', '=', assessmentId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

export const finalRecordOf = async (tx: Db, assessmentId: string): Promise<FinalRecord> => {
  const { record } = await tx
    .selectFrom('finals')
    .select('record')
    .where('assessmentId', '=', assessmentId)
    .executeTakeFirstOrThrow();
  return JSON.parse(record);
};

export const finalTotalsOf = async (tx: Db, assessmentId: string): Promise<Totals> => {
  const { totals } = await tx
    .selectFrom('finals')
    .select('totals')
    .where('assessmentId', '=', assessmentId)
    .executeTakeFirstOrThrow();
  return JSON.parse(totals);
};

export const assessmentOf = async (tx: Db, row: AssessmentRow, totals: Totals): Promise<Assessment> => {
  const { entryCount, deletedAt, ...fields } = row;
  const { totalKg, scope1Kg, scope2Kg, scope3Kg, biogenicKg, nonKyotoKg } = totals;
  const editor = await tx.selectFrom('users').select('displayName').where('id', '=', row.editedBy).executeTakeFirst();
  const editedByName = editor?.displayName ?? null;
  return { ...fields, editedByName, totalKg, scope1Kg, scope2Kg, scope3Kg, biogenicKg, nonKyotoKg };
};

/** Latest period first. */
export const assessmentRowsOf = (tx: Db, orgId: string): Promise<AssessmentRow[]> =>
  tx
    .selectFrom('assessments')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('deletedAt', 'is', null)
    .orderBy('periodEnd', 'desc')
    .orderBy('id')
    .execute();

/** What a draft reads from the organization as it is today, and a finalized assessment from its record. */
const surroundingsOf = async (
  tx: Db,
  draft: AssessmentRow,
): Promise<Pick<Inventory, 'organization' | 'previous' | 'baseYear'>> => {
  const resultOf = async (row: AssessmentRow | undefined): Promise<PeriodResult | null> => {
    // On PostgreSQL, an earlier period can be reopened while this one is being finalized.
    const final =
      row && (await tx.selectFrom('finals').select('record').where('assessmentId', '=', row.id).executeTakeFirst());
    if (!final) return null;
    const { footprint }: FinalRecord = JSON.parse(final.record);
    return periodResultOf(await assessmentOf(tx, row, footprint), footprint);
  };
  const all = await assessmentRowsOf(tx, draft.orgId);
  return {
    organization: await tx
      .selectFrom('organizations')
      .select(['name', 'sector'])
      .where('id', '=', draft.orgId)
      .executeTakeFirstOrThrow(),
    previous: await resultOf(previousPeriod(draft, all)),
    baseYear: await resultOf(baseYearFor(draft, all)),
  };
};

export const inventoryOf = async (tx: Db, row: AssessmentRow): Promise<Inventory> => {
  const { answers, decisions, ...records } = await recordsSince(tx, row.id, 0);
  const entries = records.entries.filter(isLive);
  const final = row.status === 'draft' ? null : await finalRecordOf(tx, row.id);
  const footprint = final?.footprint ?? calculateFootprint(row, entries);
  const { organization, previous, baseYear } = final ?? (await surroundingsOf(tx, row));
  const assessment = await assessmentOf(tx, row, footprint);
  const documents = await documentsOf(tx, row.id);
  return { assessment, organization, entries, answers, decisions, documents, footprint, previous, baseYear, final };
};
