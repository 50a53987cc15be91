import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, space, textStyles } from '@/theme';
import { Field, fieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Txt } from './Txt';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    icon?: IconName;
    /** A unit, inside the box. */
    suffix?: string;
    /** A button, inside the box. */
    trailing?: ReactNode;
    /** A control beside the box, such as a unit picker. */
    beside?: ReactNode;
    ref?: Ref<TextInput>;
  };

export const TextField = (props: TextFieldProps): ReactElement => {
  const { label, hideLabel, hint, error, style, icon, suffix, trailing, beside, onFocus, onBlur, ...input } = props;
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  return (
    <Field {...{ label, hideLabel, hint, error, style, noteId }}>
      <View style={styles.line}>
        <View style={[fieldStyles.box, styles.box, focused && fieldStyles.focused, !!error && fieldStyles.refused]}>
          {icon && (
            <View style={styles.icon}>
              <Icon name={icon} tone="muted" />
            </View>
          )}
          <TextInput
            aria-label={label}
            aria-invalid={!!error}
            aria-describedby={error || hint ? noteId : undefined}
            placeholderTextColor={colors.placeholder}
            selectionColor={colors.accent}
            keyboardAppearance="dark"
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={[
              textStyles.input,
              styles.input,
              input.multiline && styles.multiline,
              input.value === '' && styles.empty,
            ]}
            {...input}
          />
          {!!suffix && (
            <Txt variant="caption" tone="muted" style={styles.suffix}>
              {suffix}
            </Txt>
          )}
          {trailing}
        </View>
        {beside}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1, minWidth: 96, paddingLeft: space.md },
  // The box's border shows the focus in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  icon: { marginRight: space.xs },
  multiline: { minHeight: 104, textAlignVertical: 'top', fontFamily: fonts.regular },
  empty: { fontFamily: fonts.regular },
  suffix: { maxWidth: '60%', paddingLeft: space.xs, paddingRight: space.md },
});
