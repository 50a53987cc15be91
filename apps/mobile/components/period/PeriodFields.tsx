import { localDate, partsOf } from '@footprint/core/calculation/dates';
import { formatYear } from '@footprint/core/calculation/dateText';
import type { Inventory } from '@footprint/core/contract/assessments';
import { periodPresets, periodRemarks, samePeriod } from '@footprint/core/guidance/periodPresets';
import { stepPeriodTexts as texts } from '@footprint/core/i18n/stepPeriod';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { useAssessments } from '@/store/inventory';
import { useLocale, useTranslate } from '@/store/language';
import type { PeriodForm } from './usePeriodForm';

type Props = { form: PeriodForm; inventory?: Inventory; readOnly: boolean };

const PRESETS = ['calendar', 'fiscal'] as const;

export const PeriodFields = ({ form, inventory, readOnly }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const others = useAssessments().filter(({ id }) => id !== inventory?.assessment.id);
  const [ownDates, setOwnDates] = useState(false);
  const { values, errors, period, change } = form;

  const today = localDate(new Date());
  const presets = periodPresets(today);
  const preset = !ownDates && period && PRESETS.find((name) => samePeriod(presets[name], period));
  const year = formatYear(partsOf(presets.calendar.periodEnd)[0], locale);
  const around = { ...values, today, others, entries: inventory?.entries ?? [] };

  return (
    <>
      <TextField
        label={t(texts.title)}
        value={values.title}
        error={errors.title}
        readOnly={readOnly}
        onChangeText={(title) => change({ title })}
      />
      <Field label={t(texts.period)}>
        <ChoiceChips
          label={t(texts.period)}
          options={[
            { value: 'calendar', label: t(texts.calendarYear, { year }) },
            { value: 'fiscal', label: t(texts.fiscalYear) },
            { value: 'other', label: t(texts.otherPeriod) },
          ]}
          value={preset || 'other'}
          disabled={readOnly}
          onChange={(name) => {
            setOwnDates(name === 'other');
            if (name !== 'other') change(presets[name]);
          }}
        />
      </Field>
      <Row wrap top>
        <DateField
          label={t(texts.from)}
          value={values.periodStart}
          near={values.periodEnd ?? today}
          error={errors.periodStart}
          readOnly={readOnly}
          style={styles.date}
          onChange={(periodStart) => change({ periodStart })}
        />
        <DateField
          label={t(texts.to)}
          value={values.periodEnd}
          near={values.periodStart ?? today}
          error={errors.periodEnd}
          readOnly={readOnly}
          style={styles.date}
          onChange={(periodEnd) => change({ periodEnd })}
        />
      </Row>
      {period &&
        periodRemarks(period, around, locale).map((remark) => <Notice key={remark} icon="info" message={remark} />)}
    </>
  );
};

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: 165 } });
