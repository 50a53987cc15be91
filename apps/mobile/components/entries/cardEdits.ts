import type { DecimalString } from '@footprint/core/calculation/decimal';
import type { Source } from '@footprint/core/catalog/types';
import type { Entry } from '@footprint/core/contract/entries';
import type { Amount } from '@footprint/core/guidance/calculators/types';
import { plainEntry, sharedOwnFactor, type MonthCell } from '@footprint/core/guidance/cardEntries';
import { errorTexts } from '@footprint/core/i18n/errors';
import type { Translate } from '@footprint/core/i18n/text';
import type { UnitId } from '@footprint/core/i18n/units';
import { errorCodeOf } from '@/lib/requestError';
import { addEntries, deleteEntries, updateEntry, updateEntries, type EntryPatch, type NewEntry } from '@/store/edits';
import { notify } from '@/store/feedback';
import { currentEntries, type CardRef } from './cardView';

/** Runs an edit, and shows why if the store refuses it. */
export const attempt = (t: Translate, edit: () => void): boolean => {
  try {
    edit();
    return true;
  } catch (error) {
    notify(t(errorTexts[errorCodeOf(error)]), { tone: 'danger' });
    return false;
  }
};

/** What every new entry of a card starts from. */
const startOf = (at: CardRef, source: Source): NewEntry => {
  const entries = currentEntries(at);
  return {
    factorId: source.id,
    category: entries[0]?.category ?? null,
    quantity: null,
    unit: source.allowedUnits[0].unit,
    ownFactor: sharedOwnFactor(entries),
  };
};

/** Changes an entry or, where there is none or a colleague has just removed it, adds one. */
export const writeEntry = (at: CardRef, source: Source, entry: Entry | undefined, patch: EntryPatch): void => {
  if (entry && updateEntry(at.assessmentId, entry.id, patch)) return;
  addEntries(at.assessmentId, [{ ...startOf(at, source), ...patch }]);
};

/** Leaves a blank entry in place of the last, so that the source stays selected. */
export const removeEntries = (at: CardRef, source: Source, entries: readonly Entry[]): void => {
  const blank = startOf(at, source);
  deleteEntries(
    at.assessmentId,
    entries.map(({ id }) => id),
  );
  if (currentEntries(at).length === 0) addEntries(at.assessmentId, [blank]);
};

type Details = Pick<Entry, 'site' | 'note' | 'ownFactor'> & { documentIds?: string[] };

/**
 * A bill is always a new entry, so that two colleagues' bills never overwrite each other. Only a total for the whole
 * card fills its blank entry, as typing would.
 */
export const addAmounts = (at: CardRef, source: Source, amounts: Amount[], details: Details): void => {
  const [first] = amounts;
  const blank = plainEntry(currentEntries(at));
  if (first?.from === null && details.site === null && blank?.quantity === null) {
    const documentIds = [...blank.documentIds, ...(details.documentIds ?? [])];
    writeEntry(at, source, blank, { ...first, ...details, note: details.note || blank.note, documentIds });
  } else {
    addEntries(
      at.assessmentId,
      amounts.map((amount) => ({ ...startOf(at, source), ...amount, ...details })),
    );
  }
};

export type MonthQuantity = { cell: MonthCell; quantity: DecimalString | null };

/** A figure that is typed or pasted over a calculated one has no working. */
export const writeMonths = (
  at: CardRef,
  source: Source,
  site: string | null,
  unit: UnitId,
  months: MonthQuantity[],
): void => {
  const fresh = months.filter(({ cell, quantity }) => !cell.entry && quantity !== null);
  if (fresh.length > 0) {
    const start = { ...startOf(at, source), site, unit };
    addEntries(
      at.assessmentId,
      fresh.map(({ cell: { from, to }, quantity }) => ({ ...start, from, to, quantity })),
    );
  }
  for (const { cell, quantity } of months) {
    if (cell.entry) updateEntry(at.assessmentId, cell.entry.id, { quantity, unit, working: null });
  }
};

export const patchEntries = (at: CardRef, entries: readonly Entry[], patch: EntryPatch): boolean =>
  updateEntries(
    at.assessmentId,
    entries.map(({ id }) => ({ entryId: id, patch })),
  );
