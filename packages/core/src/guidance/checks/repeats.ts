import { daysIn, overlapOf } from '../../calculation/dates';
import type { Finding } from '../../contract/responses';
import { siteKey } from '../coverage';
import { entriesOf, groupsOf, type Bill, type CardCheck, type Ledger } from './ledger';
import { raise } from './raise';

/** With no site named, a figure under a tenth of another is a second meter rather than the same use again. */
const SECOND_METER_TIMES = 10;

/** Calculators that are run once for each route, group, unit or product, so that their results add up. */
const ITEMISING = new Set([
  ...['flights', 'trips', 'commuting', 'freight', 'room_nights', 'home_hours', 'people_days'],
  ...['count_size', 'top_up', 'fertiliser', 'own_share', 'lifetime_use'],
]);

/** Fuel, trips and purchases are listed one by one, and the note or the working says which is which. */
const labelOf = ({ entry }: Bill): string => JSON.stringify([entry.note.trim(), entry.working?.inputs]);

const isGuess = (bill: Bill): boolean => bill.entry.working?.estimated ?? false;

const sameFigures = ({ metered }: Ledger, site: Bill[]): Bill[][] =>
  groupsOf(site, (bill) => [bill.from, bill.to, bill.amount.toFixed(), isGuess(bill), metered || labelOf(bill)].join());

/** Three or more alike with no dates are a flat monthly figure, typed once for each month. */
const isDuplicate = (group: Bill[]): boolean => group.length === 2 || (group.length > 2 && !!group[0]?.entry.from);

const mayBeTheSameUse = (a: Bill, b: Bill): boolean => {
  if (siteKey(a.entry.site) !== '') return true;
  const [first, second] = [a.amount.times(b.days), b.amount.times(a.days)];
  return first.times(SECOND_METER_TIMES).gte(second) && second.times(SECOND_METER_TIMES).gte(first);
};

const largestOf = (bills: Bill[]): Bill => bills.reduce((most, bill) => (bill.amount.gt(most.amount) ? bill : most));

const totalsCountedTwice = ({ card, metered }: Ledger, site: Bill[]): Finding[] => {
  const totals = site.filter((bill) => bill.isTotal && !ITEMISING.has(bill.entry.working?.calculator ?? ''));
  const dated = site.filter((bill) => !bill.isTotal);
  if (totals.length === 0) return [];
  const largest = largestOf(totals);
  // Among purchases, a small undated one is a receipt without its date.
  if (dated.length > 0 && (metered || largest.amount.gt(largestOf(dated).amount))) {
    return [raise('totalBesideBills', { card, entries: entriesOf([largest, ...dated]) })];
  }
  const rivals = totals.filter((total) => total !== largest && mayBeTheSameUse(total, largest));
  const isList = !metered && (totals.length > 2 || new Set(totals.map(({ entry }) => entry.note.trim())).size > 1);
  return rivals.length > 0 && !isList ? [raise('twoTotals', { card, entries: entriesOf([largest, ...rivals]) })] : [];
};

/** Bills often share the day of the reading, so an overlap counts from half of the shorter one. */
const overlap = (a: Bill, b: Bill): boolean => {
  const shared = overlapOf(a, b);
  const shorter = Math.min(a.days, b.days);
  return (
    shared !== null && daysIn(shared) * 2 > shorter && (shorter > 1 || a.days === b.days || isGuess(a) !== isGuess(b))
  );
};

const billsCountedTwice = ({ card, metered }: Ledger, site: Bill[]): Finding[] => {
  const estimates = new Set<Bill>();
  const overlapping = new Set<Bill>();
  // In date order, a bill that overlaps any earlier one overlaps the one that reaches furthest.
  let furthest: Bill | undefined;
  for (const bill of metered ? site.filter(({ isTotal }) => !isTotal) : []) {
    if (furthest && overlap(furthest, bill)) {
      if (isGuess(furthest) !== isGuess(bill)) estimates.add(isGuess(bill) ? bill : furthest);
      else if (mayBeTheSameUse(furthest, bill)) overlapping.add(furthest).add(bill);
    }
    if (!furthest || bill.to > furthest.to) furthest = bill;
  }
  return [
    ...(estimates.size > 0 ? [raise('estimateBesideBill', { card, entries: entriesOf([...estimates]) })] : []),
    ...(overlapping.size > 0 ? [raise('overlappingBills', { card, entries: entriesOf([...overlapping]) })] : []),
  ];
};

/** The same bill twice; then, with each such pair taken as one, different entries that cover the same use. */
export const repeats: CardCheck = (ledger) =>
  ledger.sites.flatMap((site) => {
    const groups = sameFigures(ledger, site);
    const duplicates = groups.filter(isDuplicate);
    const distinct = groups.flatMap((group) => (ledger.metered || isDuplicate(group) ? group.slice(0, 1) : group));
    return [
      ...duplicates.map((group) => raise('sameBill', { card: ledger.card, entries: entriesOf(group) })),
      ...totalsCountedTwice(ledger, distinct),
      ...billsCountedTwice(ledger, distinct),
    ];
  });
