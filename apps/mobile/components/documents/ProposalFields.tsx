import { monthsIn, rangeOf } from '@footprint/core/calculation/dates';
import { formatMonth, formatRange } from '@footprint/core/calculation/dateText';
import { describeWorking } from '@footprint/core/guidance/calculators/describe';
import { bySite, isMetered } from '@footprint/core/guidance/coverage';
import { scanTexts } from '@footprint/core/i18n/scanning';
import type { ReactElement } from 'react';
import type { CardView } from '@/components/entries/cardView';
import { SitePicker } from '@/components/entries/SitePicker';
import { UnitSelect } from '@/components/entries/UnitSelect';
import { DateField } from '@/components/ui/DateField';
import { Notice } from '@/components/ui/Notice';
import { NumberField } from '@/components/ui/NumberField';
import { SelectField } from '@/components/ui/SelectField';
import { useLocale, useTranslate } from '@/store/language';
import { WHOLE_PERIOD, type Proposal } from './useProposal';

type Props = {
  view: CardView;
  proposal: Proposal;
  /** A blank field is not at fault until the user tries to confirm. */
  tried: boolean;
};

export const ProposalFields = ({ view: { card, entries, frame }, proposal, tried }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const { source } = card;
  const { fields, change, keyOf, outside, amount } = proposal;
  const errors = tried ? proposal.missing : {};
  const metered = isMetered(source);
  const period = formatRange(rangeOf(frame), locale);
  const months = new Set(monthsIn(rangeOf(frame)).map(({ month }) => month));
  if (fields.month && fields.month !== WHOLE_PERIOD) months.add(fields.month);
  const sites = bySite(entries).flatMap(({ site }) => site ?? []);
  const working = amount && describeWorking(amount, locale);
  return (
    <>
      <NumberField
        key={keyOf('quantity')}
        label={t(scanTexts.quantity)}
        value={fields.quantity}
        // The unit on screen is the one that she typed the figure for.
        onChange={(quantity) => change({ quantity, unit: fields.unit })}
        error={errors.quantity ?? errors.unit}
        hint={fields.unit ? undefined : t(scanTexts.unitUnread, { source: t(source.name) })}
        beside={<UnitSelect beside source={source} value={fields.unit} onChange={(unit) => change({ unit })} />}
      />
      <DateField
        key={keyOf('date')}
        label={t(scanTexts.date)}
        value={fields.date}
        near={frame.periodStart}
        onChange={(date, state) => change({ date, dateUnreadable: state === 'invalid' })}
        error={metered ? undefined : outside}
        hint={metered || fields.date ? undefined : t(scanTexts.undated, { period })}
      />
      {metered && (
        <SelectField
          label={t(scanTexts.month)}
          options={[
            ...[...months].sort().map((month) => ({ value: month, label: formatMonth(month, locale, 'long') })),
            { value: WHOLE_PERIOD, label: t(scanTexts.wholePeriod, { period }) },
          ]}
          value={fields.month}
          onChange={(month) => change({ month })}
          error={outside ?? errors.month}
        />
      )}
      {!!working && <Notice tone="accent" icon="calculator" message={working} />}
      <SitePicker known={sites.join('\n')} value={fields.site} onChange={(site) => change({ site })} />
    </>
  );
};
