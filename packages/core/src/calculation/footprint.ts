import { existsIn, sourcesFor, type FactorChoice, type Sources } from '../catalog/catalog';
import type { Scope, Source } from '../catalog/types';
import { buildCard, buildFollowingCard, cardKey, followsOthers, isEmpty, type Card, type CardEntries } from './card';
import type { DecimalString } from './decimal';
import { calculateLine, type Activity, type Line } from './line';
import { adjustTotals, marketBasedScope2Kg, NO_TOTALS, type Totals } from './totals';

export const SCOPE_MODES = ['12', '123'] as const;
export type ScopeMode = (typeof SCOPE_MODES)[number];

export const scopesOf = (mode: ScopeMode): Scope[] => (mode === '123' ? [1, 2, 3] : [1, 2]);

/** What the calculation reads from an assessment. */
export type Basis = FactorChoice & { scopeMode: ScopeMode };

/** A whole result as plain JSON. It holds its own factors, so it reads the same whatever a later catalog says. */
export type Footprint = Totals & {
  /** In catalog order, which is by scope. */
  cards: Card[];
  marketBasedScope2Kg: DecimalString | null;
};

/** Entries of any other source are kept, but count for nothing. */
export const isAssessed = (source: Source, { scopeMode, country }: Pick<Basis, 'scopeMode' | 'country'>): boolean =>
  (scopeMode === '123' || source.scope !== 3) && existsIn(source, country);

export const sourceOf = (sources: Sources, factorId: string): Source => {
  const source = sources.get(factorId);
  if (!source) throw new Error(`Unknown factor ${factorId}`);
  return source;
};

const sameItems = <T>(a: readonly T[], b: readonly T[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

type Slot = { source: Source; rank: number; entries: Activity[]; built?: { card: Card; from: (Activity | Card)[] } };

export type FootprintCalculator = (entries: Iterable<Activity>) => Footprint;

/**
 * A calculator that remembers its last result and redoes only the cards whose entries are other objects than before.
 * An unchanged card stays the same object, so a screen can skip redrawing it. Entries must not be mutated.
 */
export const footprintCalculator = (basis: Basis, sources: Sources = sourcesFor(basis)): FootprintCalculator => {
  const catalogOrder = [...sources.keys()];
  const slotsByKey = new Map<string, Slot>();
  const slots: Slot[] = [];
  const known = new WeakMap<Activity, { slot: Slot; line: Line | null } | null>();
  let totals = NO_TOTALS;

  const place = (entry: Activity): { slot: Slot; line: Line | null } | null => {
    const source = sourceOf(sources, entry.factorId);
    if (!isAssessed(source, basis)) return null;
    const key = cardKey(source, entry.category);
    let slot = slotsByKey.get(key);
    if (!slot) {
      const category = source.categories.indexOf(entry.category ?? source.categories[0]);
      slot = { source, rank: catalogOrder.indexOf(source.id) * 100 + category, entries: [] };
      slotsByKey.set(key, slot);
      slots.push(slot);
      slots.sort((a, b) => a.rank - b.rank);
    }
    return { slot, line: calculateLine(entry, source) };
  };

  // Catalog order puts Scopes 1 and 2 first, so `earlier` holds every card that a category 3 source can follow.
  const cardFor = ({ source, entries, built }: Slot, earlier: Card[]): Slot['built'] => {
    if (entries.length === 0) return undefined;
    const follows = followsOthers(source) && entries.every((entry) => entry.quantity === null);
    const followed = follows
      ? earlier.filter((card) => card.source.upstream?.factorId === source.id && !isEmpty(card))
      : [];
    const from = follows ? [...entries, ...followed] : entries;
    if (built && sameItems(built.from, from)) return built;
    if (follows) return { from, card: buildFollowingCard(source, entries as CardEntries, followed) };
    const lines = entries.flatMap((entry) => known.get(entry)?.line ?? []);
    return { from, card: buildCard(source, entries as CardEntries, lines) };
  };

  return (entries) => {
    for (const slot of slots) slot.entries = [];
    for (const entry of entries) {
      let placed = known.get(entry);
      if (placed === undefined) known.set(entry, (placed = place(entry)));
      placed?.slot.entries.push(entry);
    }
    const cards: Card[] = [];
    const removed: Card[] = [];
    const added: Card[] = [];
    for (const slot of slots) {
      const built = cardFor(slot, cards);
      if (built !== slot.built) {
        if (slot.built) removed.push(slot.built.card);
        if (built) added.push(built.card);
        slot.built = built;
      }
      if (built) cards.push(built.card);
    }
    totals = adjustTotals(totals, removed, added);
    return { ...totals, cards, marketBasedScope2Kg: marketBasedScope2Kg(cards, totals) };
  };
};

export const calculateFootprint = (basis: Basis, entries: Iterable<Activity>, sources?: Sources): Footprint =>
  footprintCalculator(basis, sources)(entries);
