import type { IsoDate } from '@footprint/core/calculation/dates';
import { formatDate, readDate } from '@footprint/core/calculation/dateText';
import { commonTexts } from '@footprint/core/i18n/common';
import { problemTexts } from '@footprint/core/i18n/errors';
import { useState, type ReactElement } from 'react';
import { CalendarSheet } from '@/components/sheets/CalendarSheet';
import { useLocale, useTranslate } from '@/store/language';
import { textWidth } from '@/theme';
import type { FieldProps } from './Field';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import { useTypedText } from './useTypedText';

type Props = FieldProps & {
  value: IsoDate | null;
  /** Called at each keystroke. The value is null unless the state is `value`. */
  onChange: (value: IsoDate | null, state: 'blank' | 'value' | 'invalid') => void;
  /** Where the calendar opens while the field is blank. */
  near?: IsoDate;
  readOnly?: boolean;
};

const dateIn = (text: string): IsoDate | null => {
  const reading = readDate(text);
  return reading.kind === 'value' ? reading.value : null;
};

export const DateField = ({ value, onChange, near, error, style, ...rest }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const [picking, setPicking] = useState(false);
  const { typed, held, focused, setTyped, setFocused } = useTypedText(value, dateIn);
  const reading = typed === null ? null : readDate(typed);

  const type = (text: string): void => {
    const { kind } = readDate(text);
    setTyped(text);
    onChange(dateIn(text), kind === 'refused' ? 'invalid' : kind);
  };

  const leave = (): void => {
    setFocused(false);
    if (reading?.kind === 'value' && reading.value === value) setTyped(null);
  };

  const pick = (date: IsoDate): void => {
    setPicking(false);
    setFocused(false);
    setTyped(null);
    onChange(date, 'value');
  };

  // Half a date is always wrong, so the refusal waits until the user moves on.
  const refusal = reading?.kind === 'refused' && (focused ? '' : t(problemTexts[reading.problem]));
  return (
    <>
      <TextField
        autoCorrect={false}
        autoComplete="off"
        placeholder={t(commonTexts.dateExample)}
        value={typed ?? (held === null ? '' : formatDate(held, locale))}
        error={refusal === false ? error : refusal}
        style={[style, { minWidth: textWidth(160) }]}
        onChangeText={type}
        onFocus={() => setFocused(true)}
        onBlur={leave}
        trailing={
          <IconButton
            icon="calendar"
            tone="muted"
            size={18}
            label={t(commonTexts.calendarFor, { label: rest.label })}
            disabled={rest.readOnly}
            onPress={() => setPicking(true)}
          />
        }
        {...rest}
      />
      {picking && (
        <CalendarSheet title={rest.label} value={value} near={near} onPick={pick} onClose={() => setPicking(false)} />
      )}
    </>
  );
};
