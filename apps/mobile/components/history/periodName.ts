import { partsOf, rangeOf, type Period } from '@footprint/core/calculation/dates';
import { formatRange, formatYear } from '@footprint/core/calculation/dateText';
import type { Assessment } from '@footprint/core/contract/assessments';
import { scopeModeTexts } from '@footprint/core/i18n/terms';
import { translators, type Locale } from '@footprint/core/i18n/text';

/** An assessment is filed under the year in which it ends. */
export const filingYear = ({ periodEnd }: Period): number => partsOf(periodEnd)[0];

/** "2026" for a calendar year, else its months or dates. */
export const periodName = (period: Period, locale: Locale): string => {
  const year = filingYear(period);
  const calendarYear = period.periodStart === `${year}-01-01` && period.periodEnd === `${year}-12-31`;
  return calendarYear ? formatYear(year, locale) : formatRange(rangeOf(period), locale);
};

/** "Jan – Dec 2026 · Scopes 1 and 2". */
export const coverageOf = (assessment: Assessment, locale: Locale): string =>
  `${formatRange(rangeOf(assessment), locale)} · ${translators[locale](scopeModeTexts[assessment.scopeMode])}`;
