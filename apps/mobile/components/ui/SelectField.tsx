import { commonTexts } from '@footprint/core/i18n/common';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SelectSheet, type Option } from '@/components/sheets/SelectSheet';
import { useTranslate } from '@/store/language';
import { space } from '@/theme';
import { Field, fieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

type Props<T> = FieldProps & {
  options: readonly Option<T>[];
  value: T | null | undefined;
  onChange: (value: T) => void;
  placeholder?: string;
  disabled?: boolean;
};

export const SelectField = <T extends string>({
  options,
  value,
  onChange,
  placeholder,
  disabled,
  ...field
}: Props<T>): ReactElement => {
  const t = useTranslate();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t(commonTexts.choose);
  return (
    <Field {...field}>
      <Tappable
        aria-label={`${field.label}: ${shown}`}
        disabled={disabled}
        style={[fieldStyles.box, styles.box, !!field.error && fieldStyles.refused]}
        onPress={() => setOpen(true)}
      >
        <Txt variant={chosen ? 'input' : 'body'} tone={chosen ? 'plain' : 'muted'} style={styles.value}>
          {shown}
        </Txt>
        <Icon name="expand" size={22} />
      </Tappable>
      {open && <SelectSheet title={field.label} {...{ options, value, onChange }} onClose={() => setOpen(false)} />}
    </Field>
  );
};

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between', gap: space.xs, paddingLeft: space.md + 2, paddingRight: space.sm },
  value: { flexShrink: 1, paddingVertical: space.xs },
});
