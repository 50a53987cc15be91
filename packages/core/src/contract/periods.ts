import { isCounted } from '../calculation/card';
import { daysIn, rangeOf, type Period } from '../calculation/dates';
import type { Footprint } from '../calculation/footprint';
import type { Assessment, PeriodResult } from './assessments';

type Dated = Period & Pick<Assessment, 'id' | 'status'>;

// Wide enough for a leap day, a 52-week year, and half-years of 181 and 184 days.
const SAME_LENGTH_DAYS = 3;

export const isFullYear = (period: Period): boolean => Math.abs(daysIn(rangeOf(period)) - 365) <= SAME_LENGTH_DAYS;

export const sameLength = (a: Period, b: Period): boolean =>
  Math.abs(daysIn(rangeOf(a)) - daysIn(rangeOf(b))) <= SAME_LENGTH_DAYS;

/** Finalized assessments that end before this one starts, oldest first. */
export const earlierPeriods = <T extends Dated>(current: Period, all: readonly T[]): T[] =>
  all
    .filter((other) => other.status !== 'draft' && other.periodEnd <= current.periodStart)
    .sort((a, b) => (a.periodEnd + a.id < b.periodEnd + b.id ? -1 : 1));

/** The last comparable period: the latest earlier one of the same length. Compare only the scopes that both cover. */
export const previousPeriod = <T extends Dated>(current: Period, all: readonly T[]): T | undefined =>
  earlierPeriods(current, all)
    .filter((other) => sameLength(current, other))
    .pop();

/** The earliest finalized full year before this period. */
export const baseYearFor = <T extends Dated>(current: Period, all: readonly T[]): T | undefined =>
  earlierPeriods(current, all).find(isFullYear);

export const periodResultOf = (assessment: Assessment, footprint: Footprint): PeriodResult => {
  const { id, title, periodStart, periodEnd, scopeMode, boundary, factorVersion, employeeCount } = assessment;
  const { totalKg, scope1Kg, scope2Kg, scope3Kg } = footprint;
  return {
    ...{ id, title, periodStart, periodEnd, scopeMode, boundary, factorVersion, employeeCount },
    ...{ totalKg, scope1Kg, scope2Kg, scope3Kg },
    cards: footprint.cards.map((card) => ({
      key: card.key,
      factorId: card.source.id,
      scope: card.source.scope,
      counted: isCounted(card),
      name: card.source.name,
      baseQuantity: card.baseQuantity,
      kg: card.kg,
    })),
  };
};
