import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, radius, space, washes, type Wash } from '@/theme';
import { Txt } from './Txt';

type Props = { label: string; tone?: Wash };

export const Badge = ({ label, tone = 'muted' }: Props): ReactElement => (
  <View style={[styles.badge, washes[tone]]}>
    <Txt variant="tiny" tone={tone} style={styles.label}>
      {label}
    </Txt>
  </View>
);

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm + 2, paddingVertical: 1, borderRadius: radius.md, maxWidth: '100%' },
  label: { fontFamily: fonts.semibold },
});
