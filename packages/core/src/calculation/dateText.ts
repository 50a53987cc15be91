import type { ProblemCode } from '../i18n/errors';
import { BUDDHIST_ERA_OFFSET, monthNames } from '../i18n/months';
import type { Locale } from '../i18n/text';
import { dateProblem, isoDate, partsOf, wholeMonth, type DateRange, type IsoDate, type IsoMonth } from './dates';
import { plainCharacters } from './numbers';

type Length = 'short' | 'long';

/** Only the printed year moves to the Buddhist era: moving the date itself would lose 29 February. */
export const formatYear = (year: number, locale: Locale): string =>
  String(locale === 'th' ? year + BUDDHIST_ERA_OFFSET : year);

export const formatMonthName = (month: IsoMonth | IsoDate, locale: Locale, length: Length = 'short'): string =>
  monthNames[locale][length][partsOf(month)[1] - 1] ?? '';

export const formatMonth = (month: IsoMonth | IsoDate, locale: Locale, length: Length = 'short'): string =>
  `${formatMonthName(month, locale, length)} ${formatYear(partsOf(month)[0], locale)}`;

export const formatDate = (date: IsoDate, locale: Locale, length: Length = 'short'): string =>
  `${partsOf(date)[2]} ${formatMonth(date, locale, length)}`;

/** "Jan – Dec 2026" for whole months, else "16 Dec 2025 – 15 Jan 2026". */
export const formatRange = ({ from, to }: DateRange, locale: Locale): string => {
  const wholeMonths = from.endsWith('-01') && to === wholeMonth(to.slice(0, 7)).to;
  const format = wholeMonths ? formatMonth : formatDate;
  const [first, last] = [format(from, locale), format(to, locale)];
  if (first === last) return last;
  return `${from.slice(0, 4) === to.slice(0, 4) ? first.slice(0, -5) : first} – ${last}`;
};

const withoutDots = (word: string): string => word.toLowerCase().replace(/[. ]/g, '');

const MONTH_NUMBERS = new Map(
  Object.values(monthNames)
    .flatMap(({ long, short }) => [long, short])
    .flatMap((names) => names.map((name, index) => [withoutDots(name), index + 1] as const)),
).set('sept', 9);

/** 1 to 12 for a month's name, long or short, in either language. */
export const readMonthName = (word: string): number | undefined => MONTH_NUMBERS.get(withoutDots(word));

/** No common-era year that we take comes near 2400, so a larger one is Buddhist. */
export const commonEraYear = (year: number): number => (year > 2400 ? year - BUDDHIST_ERA_OFFSET : year);

type DateReading = { kind: 'blank' } | { kind: 'value'; value: IsoDate } | { kind: 'refused'; problem: ProblemCode };

/** Year, month and day from three fields: year first, month name first, or the Thai order of day first. */
const arrange = (fields: string[]): string[] => {
  const [a = '', b = '', c = ''] = fields;
  if (/^\d{4}$/.test(a)) return [a, b, c];
  return readMonthName(a) ? [c, a, b] : [c, b, a];
};

/** Reads a date as people type it. A two-digit year could be either era, so it is refused. */
export const readDate = (typed: string): DateReading => {
  const text = plainCharacters(typed)
    .replace(/วันที่|[พค]\.? ?ศ\.?|\b(B\.?E|A\.?D)\b\.?/gi, ' ')
    .replace(/(\d)(st|nd|rd|th)\b/gi, '$1')
    .replace(/^((?:19|20|25|26)\d\d)(0\d|1[0-2])(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d\d)(\d\d)(\d{4})$/, '$1-$2-$3');
  if (typed.trim() === '') return { kind: 'blank' };
  const fields = text.match(/\d+|[a-z]+|[ก-๛][ก-๛.]*/gi) ?? [];
  const [year = '', month = '', day = ''] = arrange(fields);
  const monthNumber = /^\d\d?$/.test(month) ? Number(month) : readMonthName(month);
  if (fields.length !== 3 || monthNumber === undefined || !/^\d\d?$/.test(day) || !/^\d{1,4}$/.test(year)) {
    return { kind: 'refused', problem: 'date_unreadable' };
  }
  if (year.length < 4) return { kind: 'refused', problem: 'date_short_year' };
  const value = isoDate(commonEraYear(Number(year)), monthNumber, Number(day));
  const problem = dateProblem(value);
  return problem ? { kind: 'refused', problem } : { kind: 'value', value };
};
