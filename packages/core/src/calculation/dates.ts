import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import type { ProblemCode } from '../i18n/errors';

/** `YYYY-MM-DD` in the common era, with no time zone. These compare correctly as strings. */
export type IsoDate = string;
/** `YYYY-MM`. */
export type IsoMonth = string;
/** Both ends count. */
export type DateRange = { from: IsoDate; to: IsoDate };
export type Period = { periodStart: IsoDate; periodEnd: IsoDate };

export const partsOf = (date: IsoDate | IsoMonth): [year: number, month: number, day: number] => [
  Number(date.slice(0, 4)),
  Number(date.slice(5, 7)),
  Number(date.slice(8, 10) || 1),
];

export const isoDate = (year: number, month: number, day: number): IsoDate =>
  `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;

// Local noon, which no change of clocks skips. The Date never leaves this file.
const atNoon = (date: IsoDate): Date => {
  const [year, month, day] = partsOf(date);
  return new Date(year, month - 1, day, 12);
};

/** The calendar day that an instant falls on, on this device. */
export const localDate = (instant: Date): IsoDate => lightFormat(instant, 'yyyy-MM-dd');

export const shiftDays = (date: IsoDate, days: number): IsoDate => localDate(addDays(atNoon(date), days));

export const daysIn = ({ from, to }: DateRange): number => differenceInCalendarDays(atNoon(to), atNoon(from)) + 1;

export const rangeOf = ({ periodStart, periodEnd }: Period): DateRange => ({ from: periodStart, to: periodEnd });

export const overlapOf = (a: DateRange, b: DateRange): DateRange | null => {
  const from = a.from > b.from ? a.from : b.from;
  const to = a.to < b.to ? a.to : b.to;
  return from <= to ? { from, to } : null;
};

export const wholeMonth = (month: IsoMonth): DateRange => ({
  from: `${month}-01`,
  to: `${month}-${getDaysInMonth(atNoon(month))}`,
});

/** The calendar months that a range touches, each cut to the range. */
export const monthsIn = (range: DateRange): (DateRange & { month: IsoMonth })[] => {
  const months = [];
  for (let from = range.from; from <= range.to;) {
    const month = from.slice(0, 7);
    const last = wholeMonth(month).to;
    months.push({ month, from, to: last < range.to ? last : range.to });
    from = shiftDays(last, 1);
  }
  return months;
};

export const dateProblem = (date: string): ProblemCode | null => {
  if (!/^\d{4}-\d\d-\d\d$/.test(date)) return 'date_unreadable';
  const [year, month, day] = partsOf(date);
  if (year < 1990 || year > 2100) return 'date_range';
  return isExists(year, month - 1, day) ? null : 'date_impossible';
};

export const periodProblem = (period: Period): ProblemCode | null => {
  if (period.periodEnd <= period.periodStart) return 'period_reversed';
  return daysIn(rangeOf(period)) - 1 > 366 ? 'period_too_long' : null;
};
