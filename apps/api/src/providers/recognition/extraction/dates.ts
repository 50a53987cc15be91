import { daysIn, partsOf, shiftDays, type IsoDate, type IsoMonth } from '@footprint/core/calculation/dates';
import { readDate } from '@footprint/core/calculation/dateText';
import { BUDDHIST_ERA_OFFSET } from '@footprint/core/i18n/months';
import type { Value } from './values';
import { DATE_ROLES, firstMatch } from './vocabulary';

const OLDEST_YEARS = 20;

/** Bills print 68 for 2568 and 25 for 2025. The two readings lie 43 years apart, so at most one is recent. */
const dateOf = ({ form, text }: Value, today: IsoDate): IsoDate | null => {
  const printed = form === 'month' ? `1 ${text}` : text;
  const [thisYear] = partsOf(today);
  const centuries = [thisYear, thisYear + BUDDHIST_ERA_OFFSET].map((year) => String(year).slice(0, 2));
  const spellings = /\d{4}/.test(printed)
    ? [printed]
    : centuries.map((century) => printed.replace(/\d\d$/, `${century}$&`));
  const dates = spellings.map(readDate).flatMap((reading) => (reading.kind === 'value' ? reading.value : []));
  return dates.find((date) => partsOf(date)[0] >= thisYear - OLDEST_YEARS && partsOf(date)[0] <= thisYear + 1) ?? null;
};

/** The day that the bill is dated, and the month that it says it is for. A due date is neither. */
export const datesIn = (values: Value[], today: IsoDate): { date: IsoDate | null; month: IsoMonth | null } => {
  const dated = values.flatMap((value) => {
    const date = (value.form === 'date' || value.form === 'month') && !value.inHistory && dateOf(value, today);
    const role = [value.label, value.heading, value.stub].reduce<keyof typeof DATE_ROLES | null>(
      (found, words) => found ?? firstMatch(DATE_ROLES, words),
      null,
    );
    return date ? [{ ...value, date, role }] : [];
  });
  const days = dated.filter(({ form }) => form === 'date');
  const withRole = (wanted: string | null): IsoDate[] =>
    days.filter(({ role }) => role === wanted).map(({ date }) => date);

  const [from, to] = withRole('period');
  const length = from && to ? daysIn({ from, to }) : 0;
  const middle = from && length >= 20 && length <= 40 ? shiftDays(from, length >> 1) : undefined;
  const named = dated.find(({ form, role }) => form === 'month' && role === 'period')?.date;
  const unlabelled = new Set(withRole(null));
  const date =
    withRole('issue')[0] ??
    withRole('reading').sort().at(-1) ??
    to ??
    (unlabelled.size === 1 ? [...unlabelled][0] : null);
  return { date: date ?? null, month: (named ?? middle)?.slice(0, 7) ?? null };
};
