import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type Space } from '@/theme';

type Props = ViewProps & { gap?: Space; grow?: boolean };

export const Column = ({ gap, grow, style, ...rest }: Props): ReactElement => (
  <View style={[styles.column, gap && { gap: space[gap] }, grow && styles.grow, style]} {...rest} />
);

const styles = StyleSheet.create({ column: { maxWidth: '100%' }, grow: { flex: 1 } });
