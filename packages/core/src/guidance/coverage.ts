import {
  daysIn,
  monthsIn,
  overlapOf,
  rangeOf,
  shiftDays,
  wholeMonth,
  type DateRange,
  type IsoMonth,
  type Period,
} from '../calculation/dates';
import { product, quotient, sum, type DecimalString, type Exact } from '../calculation/decimal';
import { toBaseOf } from '../calculation/line';
import type { Source } from '../catalog/types';
import type { Entry } from '../contract/entries';
import { isBilledElectricity } from './sourceTraits';

/** Billed every month from a meter, so that a month with no bill is a gap and not a month of no use. */
export const isMetered = (source: Source): boolean =>
  isBilledElectricity(source) || /^(water_|natural_gas_|purchased_heat)/.test(source.id);

/** "Plant" and "plant " are one site. No label is a site too. */
export const siteKey = (site: string | null): string => (site ?? '').trim().replace(/\s+/g, ' ').toLowerCase();

type SiteEntries = { key: string; site: string | null; entries: Entry[] };

/** One card's entries by site, the unnamed site first. */
export const bySite = (entries: readonly Entry[]): SiteEntries[] => {
  const sites = new Map<string, SiteEntries>();
  for (const entry of entries) {
    const key = siteKey(entry.site);
    const group = sites.get(key) ?? { key, site: entry.site || null, entries: [] };
    group.entries.push(entry);
    sites.set(key, group);
  }
  return [...sites.values()].sort((a, b) => (a.key < b.key ? -1 : 1));
};

export const datesOf = ({ from, to }: Pick<Entry, 'from' | 'to'>): DateRange | null =>
  from !== null && to !== null ? { from, to } : null;

/** A quantity for the whole period, as against a bill. */
export const isTotal = (entry: Entry): boolean => entry.quantity !== null && entry.from === null;

/**
 * The days of the period that an entry accounts for: all of them if it has no dates, and none if it is blank.
 * A receipt or bill with a single date stands for its month, unless that day is the share of a longer bill.
 */
export const coveredDays = (entry: Entry, period: Period): DateRange | null => {
  if (entry.quantity === null) return null;
  const dates = datesOf(entry) ?? rangeOf(period);
  const standsForMonth = dates.from === dates.to && !entry.working?.inputs.billFrom;
  return overlapOf(standsForMonth ? wholeMonth(dates.from.slice(0, 7)) : dates, rangeOf(period));
};

/** The runs of days in the period that no entry accounts for. */
export const gapsIn = (entries: readonly Entry[], period: Period): DateRange[] => {
  const covered = entries.flatMap((entry) => coveredDays(entry, period) ?? []);
  const gaps: DateRange[] = [];
  let next = period.periodStart;
  for (const { from, to } of covered.sort((a, b) => (a.from < b.from ? -1 : 1))) {
    if (from > next) gaps.push({ from: next, to: shiftDays(from, -1) });
    if (to >= next) next = shiftDays(to, 1);
  }
  return next <= period.periodEnd ? [...gaps, { from: next, to: period.periodEnd }] : gaps;
};

export type MonthCover = DateRange & {
  month: IsoMonth;
  /** `partial` has days both with and without an entry. */
  state: 'billed' | 'estimated' | 'partial' | 'missing';
  /** An entry that spans months is spread over them by days. For charts and checks, never for totals. */
  baseQuantity: DecimalString;
};

/** Each month of the period, for the entries of one card and site. */
export const monthCoverage = (entries: readonly Entry[], source: Source, period: Period): MonthCover[] => {
  const gaps = gapsIn(entries, period);
  const spans = entries.flatMap((entry) => {
    const days = coveredDays(entry, period);
    return days ? { entry, days, base: product(entry.quantity ?? '0', toBaseOf(source, entry.unit)) } : [];
  });
  return monthsIn(rangeOf(period)).map((month) => {
    const shares: Exact[] = [];
    let estimated = false;
    for (const { entry, days, base } of spans) {
      const inside = overlapOf(days, month);
      if (!inside) continue;
      const whole = inside.from === days.from && inside.to === days.to;
      shares.push(whole ? base : quotient(base.times(daysIn(inside)), String(daysIn(days))));
      estimated ||= entry.working?.estimated === true;
    }
    const filled = estimated ? 'estimated' : 'billed';
    const state = shares.length === 0 ? 'missing' : gaps.some((gap) => overlapOf(gap, month)) ? 'partial' : filled;
    return { ...month, state, baseQuantity: sum(shares).toFixed() };
  });
};
