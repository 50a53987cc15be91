import { wholeMonth, type DateRange, type IsoDate, type IsoMonth, type Period } from '../calculation/dates';
import type { Source } from '../catalog/types';
import type { Scan } from '../contract/documents';
import type { Entry } from '../contract/entries';
import { rivalsOf } from './calculators/estimates';
import type { Amount } from './calculators/types';
import { isMetered, siteKey } from './coverage';

/** A bill that is issued on 3 February may say that it is January's. */
export const monthOfBill = ({ date, month }: Pick<Scan, 'date' | 'month'>): IsoMonth | null =>
  month ?? date?.slice(0, 7) ?? null;

/** A metered bill counts for its month and a receipt for its day. Null is the whole period. */
export const datesOfBill = (source: Source, date: IsoDate | null, month: IsoMonth | null): DateRange | null => {
  if (isMetered(source)) return month ? wholeMonth(month) : null;
  return date ? { from: date, to: date } : null;
};

/** What the bill may be meant to replace: a total, an estimate, or a figure for the same meter and days. */
export const rivalsOfBill = (
  bill: Amount,
  site: string | null,
  entries: readonly Entry[],
  source: Source,
  period: Period,
): Entry[] => {
  const isSameBill = (entry: Entry): boolean =>
    entry.quantity !== null &&
    entry.from === bill.from &&
    entry.to === bill.to &&
    siteKey(entry.site) === siteKey(site);
  // A fleet has many receipts on one day.
  return [
    ...new Set([...rivalsOf(bill, site, entries, period), ...(isMetered(source) ? entries.filter(isSameBill) : [])]),
  ];
};
