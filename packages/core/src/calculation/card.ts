import type { Category, Source } from '../catalog/types';
import { product, sum, type DecimalString } from './decimal';
import { calculateLine, type Activity, type Line } from './line';

/** The result of one source in one category. */
export type Card = {
  key: string;
  source: Source;
  category: Category;
  /** Blank entries too. */
  entryIds: string[];
  /** One for each entry with a quantity. None means that the source is empty. */
  lines: Line[];
  /** For a category 3 source with no quantity of its own: what it follows. Its one line is derived from these. */
  follows: { key: string; baseQuantity: DecimalString; perBaseUnit: DecimalString }[] | null;
  baseQuantity: DecimalString;
  kg: DecimalString;
  biogenicKg: DecimalString;
  estimatedKg: DecimalString;
};

/** Names the card of a source and category. For the source's default category it is the factor id. */
export const cardKey = (source: Source, category?: Category | null): string =>
  !category || category === source.categories[0] ? source.id : `${source.id}:${category}`;

export const isEmpty = (card: Card): boolean => card.lines.length === 0;

/** Whether the card adds to a scope, unlike R-22 and the memos. */
export const isCounted = (card: Card): boolean => card.source.countsTowards === 'scope';

export const followsOthers = (source: Source): boolean => source.categories[0] === 's3_cat03';

export type CardEntries = [Activity, ...Activity[]];

export const buildCard = (source: Source, entries: CardEntries, lines: Line[]): Card => {
  const total = (field: 'baseQuantity' | 'kg' | 'biogenicKg' | 'estimatedKg'): DecimalString =>
    sum(lines.map((line) => line[field]).filter((figure) => figure !== '0')).toFixed();
  return {
    key: cardKey(source, entries[0].category),
    source,
    category: entries[0].category ?? source.categories[0],
    entryIds: entries.map((entry) => entry.id),
    lines,
    follows: null,
    baseQuantity: total('baseQuantity'),
    kg: total('kg'),
    biogenicKg: total('biogenicKg'),
    estimatedKg: total('estimatedKg'),
  };
};

/** The card of a category 3 source whose quantity is the fuel or electricity in `followed`, unrounded. */
export const buildFollowingCard = (source: Source, entries: CardEntries, followed: Card[]): Card => {
  const ratio = (card: Card): DecimalString => card.source.upstream?.perBaseUnit ?? '0';
  const quantity = sum(followed.map((card) => product(card.baseQuantity, ratio(card))));
  const estimated = sum(
    followed.flatMap((card) =>
      card.lines.filter((line) => line.estimatedKg !== '0').map((line) => product(line.baseQuantity, ratio(card))),
    ),
  );
  // Two colleagues may each have added the blank entry. The choice must not depend on their order.
  const byId = [...entries].sort((a, b) => (a.id < b.id ? -1 : 1));
  const entry = byId.find((candidate) => candidate.ownFactor) ?? (byId[0] as Activity);
  const line = calculateLine({ ...entry, quantity: quantity.toFixed(), unit: source.baseUnit }, source) as Line;
  return {
    ...buildCard(source, entries, [{ ...line, estimatedKg: estimated.times(line.factor).toFixed() }]),
    follows: followed.map((card) => ({ key: card.key, baseQuantity: card.baseQuantity, perBaseUnit: ratio(card) })),
  };
};
