import { formatRange } from '@footprint/core/calculation/dateText';
import { formatQuantity } from '@footprint/core/calculation/workingText';
import type { Entry } from '@footprint/core/contract/entries';
import { datesOf } from '@footprint/core/guidance/coverage';
import { entryTexts } from '@footprint/core/i18n/stepEntry';
import { terms } from '@footprint/core/i18n/terms';
import { translators, type Locale, type Translate } from '@footprint/core/i18n/text';

export const quantityOf = ({ quantity, unit }: Pick<Entry, 'quantity' | 'unit'>, t: Translate): string =>
  quantity !== null && unit !== null ? formatQuantity(quantity, unit, t) : t(entryTexts.blank);

export const daysOf = (entry: Pick<Entry, 'from' | 'to'>, locale: Locale): string => {
  const dates = datesOf(entry);
  return dates ? formatRange(dates, locale) : translators[locale](entryTexts.wholePeriod);
};

/** "8,430 kWh, Jul 2026 (Estimated)". */
export const summaryOf = (entry: Entry, locale: Locale): string => {
  const t = translators[locale];
  return `${quantityOf(entry, t)}, ${daysOf(entry, locale)}${entry.working?.estimated ? ` (${t(terms.estimated)})` : ''}`;
};
