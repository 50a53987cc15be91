import type { Card } from '../../calculation/card';
import { daysIn, rangeOf, type DateRange } from '../../calculation/dates';
import { Exact } from '../../calculation/decimal';
import { groupBy } from '../../calculation/groupBy';
import type { Inventory } from '../../contract/assessments';
import type { Entry } from '../../contract/entries';
import type { Finding } from '../../contract/responses';
import { isStranded } from '../../contract/status';
import { isMetered, siteKey } from '../coverage';
import { kindOf, type SourceKind } from '../sourceKinds';

/** An entry with a quantity. `amount` is in the source's base unit; a total's range is the whole period. */
export type Bill = DateRange & { entry: Entry; amount: Exact; days: number; isTotal: boolean };

/** What the checks of one card may read besides the card. Their results are kept until one of these changes. */
export type Setting = Pick<
  Inventory['assessment'],
  'periodStart' | 'periodEnd' | 'employeeCount' | 'country' | 'factorVersion'
> &
  Pick<Inventory['organization'], 'sector'>;

/** One card, laid out for the checks. Bills are in date order, whatever order the entries came in. */
export type Ledger = {
  card: Card;
  kind: SourceKind;
  metered: boolean;
  setting: Setting;
  bills: Bill[];
  /** The bills above zero and inside the period, by site. A zero is never suspect beside other bills. */
  sites: Bill[][];
};

export type CardCheck = (ledger: Ledger) => Finding[];

export const entriesOf = (bills: readonly Bill[]): Entry[] => bills.map((bill) => bill.entry);

export const groupsOf = <T>(items: readonly T[], keyOf: (item: T) => string): T[][] => [
  ...groupBy(items, keyOf).values(),
];

const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);

export const ledgerOf = (card: Card, entriesById: ReadonlyMap<string, Entry>, setting: Setting): Ledger => {
  const period = rangeOf(setting);
  // Thousands of bills share a dozen ranges, and counting days is the slowest step.
  const lengths = new Map<string, number>();
  const daysOf = (range: DateRange): number => {
    const key = range.from + range.to;
    return lengths.get(key) ?? (lengths.set(key, daysIn(range)).get(key) as number);
  };
  const bills = (card.follows ? [] : card.lines)
    .map((line): Bill => {
      const entry = entriesById.get(line.entryId) as Entry;
      const range = entry.from && entry.to ? { from: entry.from, to: entry.to } : period;
      const isTotal = range.from === period.from && range.to === period.to;
      return { ...range, entry, amount: new Exact(line.baseQuantity), days: daysOf(range), isTotal };
    })
    .sort((a, b) => compare(a.from, b.from) || compare(a.to, b.to) || compare(a.entry.id, b.entry.id));
  const used = bills.filter(({ amount, entry }) => !amount.isZero() && !isStranded(entry, setting));
  const sites = groupsOf(used, ({ entry }) => siteKey(entry.site));
  return { card, kind: kindOf(card), metered: isMetered(card.source), setting, bills, sites };
};
