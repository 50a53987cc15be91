import type { Card } from '@footprint/core/calculation/card';
import type { Assessment, Inventory } from '@footprint/core/contract/assessments';
import type { Entry } from '@footprint/core/contract/entries';
import { useMemo } from 'react';
import { getInventory, useInventory } from '@/store/inventory';

export type CardRef = { assessmentId: string; cardKey: string };

/** The part of an assessment that a card reads. Unlike the whole, it does not change with the total. */
export type Frame = Pick<Assessment, 'periodStart' | 'periodEnd' | 'employeeCount' | 'factorVersion' | 'country'> & {
  locked: boolean;
};

export type CardView = { at: CardRef; card: Card; entries: readonly Entry[]; frame: Frame };

const frameOf = ({ assessment }: Inventory): Frame => {
  const { periodStart, periodEnd, employeeCount, factorVersion, country, status } = assessment;
  return { periodStart, periodEnd, employeeCount, factorVersion, country, locked: status !== 'draft' };
};

const cardOf = ({ footprint }: Inventory, key: string): Card | undefined =>
  footprint.cards.find((card) => card.key === key);

// A card is a new object whenever one of its entries is, so each keystroke looks up the entries of one card only.
const entriesByCard = new WeakMap<Card, readonly Entry[]>();

const entriesOf = (inventory: Inventory, card: Card): readonly Entry[] => {
  let entries = entriesByCard.get(card);
  if (!entries) {
    const ids = new Set(card.entryIds);
    entries = inventory.entries.filter(({ id, factorId }) => factorId === card.source.id && ids.has(id));
    entriesByCard.set(card, entries);
  }
  return entries;
};

/** A card's entries as they stand now, for event handlers. */
export const currentEntries = (at: CardRef): readonly Entry[] => {
  const inventory = getInventory(at.assessmentId);
  const card = inventory && cardOf(inventory, at.cardKey);
  return card ? entriesOf(inventory, card) : [];
};

/** Draws again only when this card or the frame changes. Null once the source is removed. */
export const useCardView = (assessmentId: string, key: string): CardView | null => {
  const at = useMemo(() => ({ assessmentId, cardKey: key }), [assessmentId, key]);
  const frame = useInventory(assessmentId, frameOf);
  const found = useInventory(assessmentId, (inventory) => {
    const card = cardOf(inventory, key);
    return card && { card, entries: entriesOf(inventory, card) };
  });
  return found ? { at, frame, ...found } : null;
};
