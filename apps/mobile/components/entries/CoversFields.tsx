import { monthsIn, rangeOf } from '@footprint/core/calculation/dates';
import { formatRange } from '@footprint/core/calculation/dateText';
import { isMetered } from '@footprint/core/guidance/coverage';
import { billTexts, entryTexts } from '@footprint/core/i18n/stepEntry';
import type { ReactElement } from 'react';
import { DateField } from '@/components/ui/DateField';
import { SelectField } from '@/components/ui/SelectField';
import { useLocale, useTranslate } from '@/store/language';
import type { CardView } from './cardView';
import type { EntryForm } from './useEntryForm';

type Props = { view: CardView; form: EntryForm; errorIn: (field: string) => string | undefined };

/** Which days the entry is for: all of them, a month, or the dates on the bill. */
export const CoversFields = ({ view: { card, frame }, form: { draft, change }, errorIn }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const options = [
    { value: 'period', label: t(entryTexts.wholePeriod), detail: formatRange(rangeOf(frame), locale) },
    { value: 'dates', label: t(billTexts.exactDates) },
    ...monthsIn(rangeOf(frame)).map((month) => ({ value: month.month, label: formatRange(month, locale) })),
  ];
  return (
    <>
      <SelectField
        label={t(billTexts.covers)}
        options={options}
        value={draft.covers}
        onChange={(covers) => change({ covers })}
      />
      {draft.covers === 'dates' && (
        <>
          <DateField
            label={t(billTexts.firstDay)}
            near={frame.periodStart}
            value={draft.from}
            error={errorIn('from')}
            onChange={(from, state) => change({ from }, 'from', state)}
          />
          <DateField
            label={t(billTexts.lastDay)}
            hint={t(isMetered(card.source) ? billTexts.straddleHint : billTexts.lastDayHint)}
            near={draft.from ?? frame.periodStart}
            value={draft.to}
            error={errorIn('to') ?? errorIn('dates')}
            onChange={(to, state) => change({ to }, 'to', state)}
          />
        </>
      )}
    </>
  );
};
