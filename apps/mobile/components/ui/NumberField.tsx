import type { DecimalString } from '@footprint/core/calculation/decimal';
import { formatExact } from '@footprint/core/calculation/format';
import { readNumber, type NumberLimits, type NumberReading } from '@footprint/core/calculation/numbers';
import { commonTexts } from '@footprint/core/i18n/common';
import { problemTexts } from '@footprint/core/i18n/errors';
import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslate } from '@/store/language';
import { Chip } from './Chip';
import { Column } from './Column';
import { Row } from './Row';
import { TextField, type TextFieldProps } from './TextField';
import { useTypedText } from './useTypedText';

export type NumberState = 'blank' | 'value' | 'invalid';

type Props = Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> & {
  value: DecimalString | null;
  /** Called at each keystroke. The value is null unless the state is `value`. */
  onChange: (value: DecimalString | null, state: NumberState) => void;
  limits?: NumberLimits;
  /** Sees pasted text first. Returning true takes it, and the field stays as it was. */
  onPaste?: (text: string) => boolean;
};

export const deviceDecimalMark = getLocales()[0]?.decimalSeparator === ',' ? ',' : '.';

/** Ungrouped, because one more digit after "3,200" would turn its comma into a decimal mark. */
const editable = (value: DecimalString): string =>
  // A last zero keeps 1,234 from reading as a thousand.
  deviceDecimalMark === ',' ? value.replace('.', ',').replace(/^[1-9]\d{0,2},\d{3}$/, '$&0') : value;

const valueIn = (reading: NumberReading): DecimalString | null => (reading.kind === 'value' ? reading.value : null);

export const NumberField = ({
  value,
  onChange,
  onPaste,
  limits,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...rest
}: Props): ReactElement => {
  const t = useTranslate();
  const read = (text: string): NumberReading => readNumber(text, { decimalMark: deviceDecimalMark, limits });
  const { typed, held, setTyped, setFocused } = useTypedText(value, (text) => valueIn(read(text)));
  const reading = typed === null ? null : read(typed);

  const shown = typed ?? (held === null ? '' : editable(held));

  const type = (text: string): void => {
    const next = read(text);
    setTyped(text);
    onChange(valueIn(next), next.kind === 'blank' || next.kind === 'value' ? next.kind : 'invalid');
  };

  const problem = reading?.kind === 'refused' ? reading.problem : reading?.kind === 'ambiguous' && 'number_ambiguous';
  const echo = reading?.kind === 'value' && formatExact(reading.value);
  return (
    <Column gap="xs" style={style}>
      <TextField
        inputMode="decimal"
        autoCorrect={false}
        autoComplete="off"
        value={shown}
        hint={echo && echo !== typed ? t(commonTexts.readAs, { value: echo }) : hint}
        error={problem ? t(problemTexts[problem]) : error}
        onChangeText={(text) => {
          const pasted = text.length > shown.length + 1 && onPaste?.(text);
          if (!pasted) type(text);
        }}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
      {reading?.kind === 'ambiguous' && (
        <Row wrap>
          {reading.readings.map((choice) => (
            <Chip key={choice} grow label={editable(choice)} onPress={() => type(editable(choice))} />
          ))}
        </Row>
      )}
    </Column>
  );
};
