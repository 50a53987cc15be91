import type { Source } from '@footprint/core/catalog/types';
import { entryTexts } from '@footprint/core/i18n/stepEntry';
import { unitTexts, type UnitId } from '@footprint/core/i18n/units';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SelectField } from '@/components/ui/SelectField';
import { useTranslate } from '@/store/language';

type Props = {
  source: Source;
  value: UnitId | null;
  onChange: (unit: UnitId) => void;
  label?: string;
  hint?: string;
  error?: string;
  /** Drawn beside a quantity, with no label above. */
  beside?: boolean;
};

export const UnitSelect = memo(({ source, value, onChange, label, beside, ...field }: Props): ReactElement => {
  const t = useTranslate();
  return (
    <SelectField
      label={label ?? t(entryTexts.unit)}
      hideLabel={beside}
      options={source.allowedUnits.map(({ unit }) => ({ value: unit, label: t(unitTexts[unit].name) }))}
      value={value}
      onChange={(unit) => unit !== value && onChange(unit)}
      {...field}
      style={beside && styles.beside}
    />
  );
});

const styles = StyleSheet.create({ beside: { maxWidth: '52%', flexShrink: 1 } });
