import { overlapOf, rangeOf, type Period } from '../../calculation/dates';
import type { Source } from '../../catalog/types';
import type { Entry } from '../../contract/entries';
import { bySite, coveredDays, datesOf, isTotal, siteKey } from '../coverage';
import { findCalculator } from './calculators';
import { evaluate } from './evaluate';
import { paperOf } from './share';
import type { Amount, Situation } from './types';

/** The estimates, among one card's entries, that a real bill for this site would count on top of. */
export const overlappedEstimates = (
  bill: Pick<Entry, 'from' | 'to' | 'site'>,
  entries: readonly Entry[],
  period: Period,
): Entry[] =>
  entries.filter((entry) => {
    if (!entry.working?.estimated || siteKey(entry.site) !== siteKey(bill.site)) return false;
    const days = coveredDays(entry, period);
    return days && overlapOf(days, datesOf(bill) ?? rangeOf(period));
  });

/** What a new amount may be meant to replace: a total typed for the whole period and, if it is no guess, estimates. */
export const rivalsOf = (amount: Amount, site: string | null, entries: readonly Entry[], period: Period): Entry[] => [
  ...entries.filter((entry) => isTotal(entry) && !entry.working && siteKey(entry.site) === siteKey(site)),
  ...(amount.working?.estimated ? [] : overlappedEstimates({ ...amount, site }, entries, period)),
];

type Recalculation = { entry: Entry; amount: Amount };

/** One card's calculated entries that would now come out otherwise, because other bills or the period changed. */
export const recalculations = (
  entries: readonly Entry[],
  source: Source,
  assessment: Situation['assessment'],
): Recalculation[] =>
  bySite(entries).flatMap((site) =>
    site.entries.flatMap((entry) => {
      const calculator = findCalculator(entry.working?.calculator);
      if (!entry.working || !calculator || entry.quantity === null) return [];
      const { dates, paidThb } = paperOf(entry);
      const situation = { source, assessment, entries: site.entries, dates };
      const [amount] = evaluate(calculator, entry.working.inputs, situation, paidThb).amounts;
      return amount && (amount.quantity !== entry.quantity || amount.unit !== entry.unit) ? { entry, amount } : [];
    }),
  );
