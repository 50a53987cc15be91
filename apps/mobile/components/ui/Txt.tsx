import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { textStyles, tones, type TextVariant, type Tone } from '@/theme';

type Props = TextProps & { variant?: TextVariant; tone?: Tone; align?: 'center' | 'right'; grow?: boolean };

// The largest faces are already easy to read, and would push a figure off the screen at 200%.
const MAX_SCALE: Partial<Record<TextVariant, number>> = { hero: 1.2, title: 1.5 };

export const Txt = ({ variant = 'body', tone = 'plain', align, grow, style, ...rest }: Props): ReactElement => (
  <Text
    maxFontSizeMultiplier={MAX_SCALE[variant]}
    style={[textStyles[variant], styles.text, { color: tones[tone], textAlign: align }, grow && styles.grow, style]}
    {...rest}
  />
);

const styles = StyleSheet.create({ text: { maxWidth: '100%' }, grow: { flex: 1 } });
