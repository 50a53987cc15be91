import { isEmpty, type Card } from '../calculation/card';
import { monthsIn, overlapOf, rangeOf, type DateRange, type IsoMonth, type Period } from '../calculation/dates';
import { product, sum, type DecimalString } from '../calculation/decimal';
import type { Line, OwnFactor } from '../calculation/line';
import { findCatalog } from '../catalog/catalog';
import type { Source } from '../catalog/types';
import type { Assessment } from '../contract/assessments';
import type { Entry } from '../contract/entries';
import { coveredDays } from './coverage';

/** Whether the user would miss it. Any other entry only keeps its source selected, or its month's place. */
export const hasContent = ({ quantity, note, documentIds }: Entry): boolean =>
  quantity !== null || note !== '' || documentIds.length > 0;

/** A category 3 source is never empty, but has nothing to show until what it follows is entered. */
export const hasFigure = (card: Card): boolean => !isEmpty(card) && card.follows?.length !== 0;

export const lastEdited = (entries: readonly Entry[]): Entry | undefined =>
  entries.reduce<Entry | undefined>(
    (last, entry) => (last && last.updatedAt >= entry.updatedAt ? last : entry),
    undefined,
  );

/** Whether a card is just a quantity, a unit and a note: it holds no bill, and at most one total. */
export const isPlain = (entries: readonly Entry[]): boolean => {
  const filled = entries.filter(hasContent);
  return filled.length <= 1 && filled.every((entry) => entry.from === null);
};

/** The entry that a plain card edits. Of several blank ones it is the last edited, so that it stays put when cleared. */
export const plainEntry = (entries: readonly Entry[]): Entry | undefined => {
  const undated = entries.filter((entry) => entry.from === null);
  return undated.find(hasContent) ?? lastEdited(undated);
};

const factorKey = (factor: OwnFactor | null): string =>
  factor ? `${factor.kgCO2ePerBaseUnit} ${factor.biogenicKgPerBaseUnit} ${factor.source}` : '';

/** The own factor that all of a card's entries have, which a new entry takes too. */
export const sharedOwnFactor = (entries: readonly Entry[]): OwnFactor | null => {
  const first = entries[0]?.ownFactor ?? null;
  return first && entries.every(({ ownFactor }) => factorKey(ownFactor) === factorKey(first)) ? first : null;
};

/** Nobody has a factor per 2022 dollar, and a figure in CO2e needs none. */
export const takesOwnFactor = ({ baseUnit, countsTowards }: Source): boolean =>
  countsTowards !== 'memo' && baseUnit !== 'USD2022' && baseUnit !== 'kg-CO2e';

/** A hundred times off, as a factor per MWh or in grams would be. Zero is a claim of its own. */
export const isFarFromCatalog = (factor: DecimalString, { kgCO2ePerBaseUnit }: Source): boolean =>
  factor !== '0' &&
  (product(kgCO2ePerBaseUnit, '100').lessThan(factor) || product(factor, '100').lessThan(kgCO2ePerBaseUnit));

/** The publisher's earlier figure, for a period that starts before the catalog came into force. */
export const earlierFactor = (
  source: Source,
  { factorVersion, periodStart }: Pick<Assessment, 'factorVersion' | 'periodStart'>,
): { kgCO2ePerBaseUnit: string; until: string } | null => {
  const until = findCatalog(factorVersion)?.inForceFrom;
  const kgCO2ePerBaseUnit = source.previousKgCO2ePerBaseUnit;
  return until && kgCO2ePerBaseUnit && periodStart < until ? { kgCO2ePerBaseUnit, until } : null;
};

/** A card's lines with those of one unit and factor added together, so that twelve bills read as one sum. */
export const mergedLines = ({ lines }: Card): Line[] => {
  const groups = new Map<string, [Line, ...Line[]]>();
  for (const line of lines) {
    const key = `${line.unit} ${line.factor} ${line.ownFactorSource}`;
    if (!groups.get(key)?.push(line)) groups.set(key, [line]);
  }
  return [...groups.values()].map((group) => {
    const total = (field: 'quantity' | 'kg'): string => sum(group.map((line) => line[field])).toFixed();
    return { ...group[0], quantity: total('quantity'), kg: total('kg') };
  });
};

export type MonthCell = DateRange & {
  month: IsoMonth;
  /** The entry for exactly this month, which the cell edits. */
  entry: Entry | undefined;
  /** Another entry that already accounts for some of the month, so that typing here would count it twice. */
  takenBy: Entry | undefined;
};

/** The month grid of one card and site. */
export const monthCells = (entries: readonly Entry[], period: Period): MonthCell[] => {
  const spans = entries.map((entry) => ({ entry, days: coveredDays(entry, period) }));
  return monthsIn(rangeOf(period)).map((month) => {
    const exact = entries.filter(({ from, to }) => from === month.from && to === month.to);
    const entry = exact.find(({ quantity }) => quantity !== null) ?? lastEdited(exact);
    const other = spans.find((span) => span.entry !== entry && span.days && overlapOf(span.days, month));
    return { ...month, entry, takenBy: other?.entry };
  });
};
