import { isEmpty, type Card } from '../../calculation/card';
import { Exact, percentOf, product } from '../../calculation/decimal';
import { scopesOf } from '../../calculation/footprint';
import { sourcesFor } from '../../catalog/catalog';
import { differencesFrom } from '../change';
import { isMetered } from '../coverage';
import { kindOf, type SourceKind } from '../sourceKinds';
import type { InventoryCheck } from './acrossSources';
import { raise } from './raise';

// Checks against the last comparable period. The thresholds are our own.

const SHARP_TIMES = { metered: '3', usual: '10', occasional: '100' };
const DROPPED_PERCENT = 5;

/** Large in one year and nothing in the next, with nothing wrong. */
const OCCASIONAL: SourceKind[] = ['refrigerant', 'storedGas', 'capital', 'generator'];

/** Worked out from a headcount and a calendar, which may well not change. */
const COUNTED: SourceKind[] = ['septic', 'commuting'];

const sharpTimes = (card: Card): string => {
  if (isMetered(card.source)) return SHARP_TIMES.metered;
  return OCCASIONAL.includes(kindOf(card)) ? SHARP_TIMES.occasional : SHARP_TIMES.usual;
};

export const againstLastPeriod: InventoryCheck = ({ assessment, footprint, previous }) => {
  if (!previous) return [];
  const earlier = new Map(previous.cards.map((card) => [card.key, card.baseQuantity]));
  return footprint.cards.flatMap((card) => {
    const before = earlier.get(card.key) ?? '0';
    if (card.follows || isEmpty(card) || before === '0') return [];
    const amount = card.baseQuantity;
    const evidence = { card, figures: { amount, before } };
    if (new Exact(amount).equals(before)) {
      const byChance = COUNTED.includes(kindOf(card)) || (new Exact(amount).lt(100) && new Exact(amount).sd() <= 2);
      return byChance ? [] : [raise('sameAsBefore', evidence)];
    }
    if (amount === '0' && !isMetered(card.source)) return [];
    // Sharp both in all and for each person, so that an organization that grew or shrank is left alone.
    const exceeds = (a: string, aPeople: number, b: string, bPeople: number): boolean =>
      product(b, sharpTimes(card)).lte(a) &&
      product(b, sharpTimes(card), String(aPeople)).lte(product(a, String(bPeople)));
    const [people, peopleBefore] = [assessment.employeeCount, previous.employeeCount];
    if (exceeds(amount, people, before, peopleBefore)) return [raise('roseSharply', evidence)];
    return exceeds(before, peopleBefore, amount, people) ? [raise('fellSharply', evidence)] : [];
  });
};

/** A source that mattered last time and has no successor of its kind now. */
export const droppedSources: InventoryCheck = ({ assessment, footprint, previous }) => {
  if (!previous || footprint.cards.length === 0) return [];
  const kinds = new Set(footprint.cards.map(kindOf));
  return previous.cards.flatMap(({ key, factorId, counted, kg }) => {
    const source = sourcesFor(assessment).get(factorId);
    if (!source || !counted || !scopesOf(assessment.scopeMode).includes(source.scope)) return [];
    const category = source.categories.find((each) => key.endsWith(`:${each}`)) ?? source.categories[0];
    const kind = kindOf({ source, category });
    const percent = percentOf(kg, previous.totalKg);
    const expected = kind !== 'electricity' && !OCCASIONAL.includes(kind) && new Exact(percent).gte(DROPPED_PERCENT);
    return expected && !kinds.has(kind) ? [raise('droppedSource', { factorId, figures: { category, percent } })] : [];
  });
};

export const unlikePeriods: InventoryCheck = (inventory) => {
  const differences = inventory.previous ? differencesFrom(inventory, inventory.previous) : [];
  return differences.length > 0 ? [raise('unlikePeriods', { figures: { differences: differences.join() } })] : [];
};
