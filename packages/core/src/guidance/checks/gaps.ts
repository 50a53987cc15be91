import { daysIn, type DateRange } from '../../calculation/dates';
import { recalculations } from '../calculators/estimates';
import { bySite, gapsIn } from '../coverage';
import { entriesOf, type CardCheck } from './ledger';
import { raise } from './raise';

/** A shorter gap is the meter reader coming late. One of four weeks is a bill. */
const LEAST_GAP_DAYS = 8;
const MONTH_DAYS = 26;

const joined = (gaps: DateRange[]): string => gaps.map(({ from, to }) => `${from}/${to}`).join();

export const missingBills: CardCheck = ({ card, metered, bills, setting }) =>
  (metered ? bySite(entriesOf(bills)) : []).flatMap(({ key, site, entries }) => {
    const gaps = gapsIn(entries, setting).filter((gap) => daysIn(gap) >= LEAST_GAP_DAYS);
    if (gaps.length === 0) return [];
    const kind = gaps.some((gap) => daysIn(gap) >= MONTH_DAYS) ? 'missingMonths' : 'missingDays';
    const context = { site: site ?? '', entryId: entries[0]?.id ?? '' };
    return [raise(kind, { card, figures: { gaps: joined(gaps), siteKey: key }, context })];
  });

export const staleEstimates: CardCheck = ({ card, bills, setting }) => {
  const entries = recalculations(entriesOf(bills), card.source, setting).map(({ entry }) => entry);
  return entries.length > 0 ? [raise('staleEstimate', { card, entries })] : [];
};
