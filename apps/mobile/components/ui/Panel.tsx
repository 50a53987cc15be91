import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { colors, radius, space, type Space } from '@/theme';
import { Gradient } from './Gradient';

type Props = ViewProps & { variant?: 'plain' | 'hero' | 'selected'; gap?: Space };

/** A translucent card. A screen has at most one `hero`, for the figure that matters. */
export const Panel = ({ variant = 'plain', gap = 'md', style, ...rest }: Props): ReactElement => (
  <Gradient
    name={variant === 'plain' ? 'panel' : 'hero'}
    style={[styles.panel, { gap: space[gap] }, variant === 'selected' && styles.selected, style]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  panel: { padding: space.lg, borderRadius: radius.xl, borderWidth: 1, borderColor: colors.edge },
  selected: { borderColor: colors.accent },
});
