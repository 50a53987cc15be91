import { Exact, quotient } from '../../calculation/decimal';
import type { Finding } from '../../contract/responses';
import type { SourceKind } from '../sourceKinds';
import { entriesOf, type Bill, type CardCheck, type Ledger } from './ledger';
import { raise } from './raise';

// The thresholds are our own, and wide on purpose: docs/checks.md gives the reasons.
const UNIT_SLIP_TIMES = 100;
const STRAY_DIGIT = { bills: 5, timesNext: 4, timesUsual: 6 };
const BAHT_TIMES_USUAL = 3;
const READINGS_IN_A_ROW = 8;
const LONGEST_MONTH_DAYS = 35;

/** Unmetered, but about the same each month when someone keeps monthly figures. */
const STEADY_KINDS: SourceKind[] = ['vehicles', 'machinery', 'cookingGas', 'septic', 'wastewater', 'waste', 'paper'];

type Sized = { bill: Bill; size: Exact };

/** A longer bill is scaled to 30 days. A shorter one is not, since a receipt or a scan gives only one date. */
const monthlySize = ({ amount, days, isTotal }: Bill): Exact =>
  isTotal || days <= LONGEST_MONTH_DAYS ? amount : quotient(amount.times(30), String(days));

/** Those in front of the first hundredfold gap, when they are at most a third: a half would be a second meter. */
const beforeGap = (sorted: Sized[]): Sized[] => {
  const last = sorted.slice(0, Math.floor(sorted.length / 3)).findIndex(({ size }, index) => {
    const next = (sorted[index + 1] as Sized).size;
    return Exact.max(size, next).greaterThanOrEqualTo(Exact.min(size, next).times(UNIT_SLIP_TIMES));
  });
  return sorted.slice(0, last + 1);
};

const hasSatang = ({ entry }: Bill): boolean => /\.\d\d?$/.test(entry.quantity ?? '');

const outliersAmong = ({ card, kind, metered }: Ledger, bills: Bill[]): Finding[] => {
  if (bills.length < 3) return [];
  const falling = bills.map((bill) => ({ bill, size: monthlySize(bill) })).sort((a, b) => b.size.comparedTo(a.size));
  const [largest, next] = falling as [Sized, Sized];
  const usual = (falling[Math.floor(falling.length / 2)] as Sized).size;
  const months = bills.filter((bill) => bill.days >= 28 && !bill.isTotal).length;
  const steady = metered
    ? !largest.bill.isTotal && bills.length >= STRAY_DIGIT.bills
    : STEADY_KINDS.includes(kind) && months >= 10;
  const flag =
    (finding: 'farAbove' | 'farBelow' | 'looksLikeBaht') =>
    ({ bill, size }: Sized): Finding =>
      raise(finding, { card, entries: [bill.entry], context: { usual: usual.toFixed(), size: size.toFixed() } });

  // A small purchase is no slip, and neither is the first or last sliver of a bill that was shared by days.
  const below = metered ? beforeGap([...falling].reverse()).filter(({ bill }) => !bill.entry.working) : [];
  const findings = [...beforeGap(falling).map(flag('farAbove')), ...below.map(flag('farBelow'))];
  if (!steady || findings.some(({ entryIds }) => entryIds?.includes(largest.bill.entry.id))) return findings;
  const aloneWithSatang =
    hasSatang(largest.bill) && bills.filter(hasSatang).length === 1 && !largest.bill.entry.working;
  if (metered && aloneWithSatang && largest.size.greaterThanOrEqualTo(next.size.times(BAHT_TIMES_USUAL))) {
    return [flag('looksLikeBaht')(largest), ...findings];
  }
  const limit = Exact.max(next.size.times(STRAY_DIGIT.timesNext), usual.times(STRAY_DIGIT.timesUsual));
  return largest.size.greaterThanOrEqualTo(limit) ? [flag('farAbove')(largest), ...findings] : findings;
};

/** An entry far from the others of its site. Totals are held against totals, and bills against bills. */
export const outliers: CardCheck = (ledger) =>
  ledger.sites.flatMap((bills) =>
    [true, false].flatMap((totals) =>
      outliersAmong(
        ledger,
        bills.filter((bill) => bill.isTotal === totals),
      ),
    ),
  );

/** A meter's dial only ever goes up, by uneven steps. Real use dips at least once in most of a year. */
export const meterReadings: CardCheck = ({ card, metered, sites }) =>
  (metered ? sites : []).flatMap((site) => {
    const bills = site.filter((bill) => !bill.isTotal && !bill.entry.working);
    if (bills.length < READINGS_IN_A_ROW) return [];
    const steps = bills.slice(1).map((bill, index) => bill.amount.minus((bills[index] as Bill).amount));
    const climbs = steps.every((step) => step.greaterThan(0)) && steps.some((step) => !step.equals(steps[0] as Exact));
    return climbs ? [raise('meterReadings', { card, entries: entriesOf(bills) })] : [];
  });
