import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, washes } from '@/theme';
import { Column } from './Column';
import { Txt } from './Txt';

export type FieldProps = {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

type Props = FieldProps & { noteId?: string; children: ReactNode };

/** A control with its label above, and its error or hint below. */
export const Field = ({ label, hideLabel, hint, error, noteId, style, children }: Props): ReactElement => (
  <Column gap="xs" style={style}>
    {!hideLabel && (
      <Txt variant="caption" tone="muted">
        {label}
      </Txt>
    )}
    {children}
    {!!(error || hint) && (
      <Txt id={noteId} variant="caption" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
        {error || hint}
      </Txt>
    )}
  </Column>
);

export const fieldStyles = StyleSheet.create({
  box: {
    ...washes.muted,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  focused: { borderColor: colors.accent },
  refused: { borderColor: colors.danger },
});
