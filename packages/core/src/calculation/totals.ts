import { ELECTRICITY, RENEWABLE_CERTIFICATES } from '../catalog/catalog';
import type { Scope } from '../catalog/types';
import type { Card } from './card';
import { Exact, product, quotient, type DecimalString } from './decimal';

export type Totals = {
  totalKg: DecimalString;
  scope1Kg: DecimalString;
  /** Location-based. */
  scope2Kg: DecimalString;
  scope3Kg: DecimalString;
  /** Reported beside the scopes, in no total. */
  biogenicKg: DecimalString;
  nonKyotoKg: DecimalString;
  /** The part of `totalKg` that rests on estimates. */
  estimatedKg: DecimalString;
};

export const NO_TOTALS: Totals = {
  totalKg: '0',
  scope1Kg: '0',
  scope2Kg: '0',
  scope3Kg: '0',
  biogenicKg: '0',
  nonKyotoKg: '0',
  estimatedKg: '0',
};

export const scopeKg = (totals: Pick<Totals, `scope${Scope}Kg`>, scope: Scope): DecimalString =>
  totals[`scope${scope}Kg`];

const contributions = ({ source, kg, biogenicKg, estimatedKg }: Card): [keyof Totals, DecimalString][] => {
  if (source.countsTowards === 'memo') return [];
  if (source.countsTowards === 'non_kyoto') return [['nonKyotoKg', kg]];
  return [
    ['totalKg', kg],
    [`scope${source.scope}Kg`, kg],
    ['biogenicKg', biogenicKg],
    ['estimatedKg', estimatedKg],
  ];
};

/** Totals with some cards taken out and others put in. Nothing rounds, so this equals adding all cards afresh. */
export const adjustTotals = (totals: Totals, removed: Card[], added: Card[]): Totals => {
  const next = { ...totals };
  const apply = (cards: Card[], operation: 'plus' | 'minus'): void => {
    for (const [field, kg] of cards.flatMap(contributions)) {
      if (kg !== '0') next[field] = new Exact(next[field])[operation](kg).toFixed();
    }
  };
  apply(added, 'plus');
  apply(removed, 'minus');
  return next;
};

/**
 * Scope 2 with the kWh under renewable certificates counted as zero, or null without certificates.
 * Thailand publishes no residual mix, so the rest keeps its grid factor. Certificates cover no more than was used.
 */
export const marketBasedScope2Kg = (cards: readonly Card[], { scope2Kg }: Totals): DecimalString | null => {
  const certificates = cards.find((card) => card.key === RENEWABLE_CERTIFICATES);
  if (!certificates || certificates.baseQuantity === '0') return null;
  const used = cards.find((card) => card.key === ELECTRICITY);
  if (!used || used.baseQuantity === '0') return scope2Kg;
  const uncoveredKwh = Exact.max(new Exact(used.baseQuantity).minus(certificates.baseQuantity), 0);
  return quotient(product(used.kg, uncoveredKwh), used.baseQuantity).plus(scope2Kg).minus(used.kg).toFixed();
};
