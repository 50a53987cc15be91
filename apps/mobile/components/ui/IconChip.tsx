import type { Scope } from '@footprint/core/catalog/types';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import type { IconName } from './icons';

type Props = { icon: IconName; tint?: Scope | 'accent' | 'neutral'; size?: number; round?: boolean };

export const IconChip = ({ icon, tint = 'accent', size = 44, round }: Props): ReactElement => (
  <Gradient name={tint} style={[styles.chip, { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.32) }]}>
    <Icon name={icon} size={Math.round(size / 2)} tone="onAccent" />
  </Gradient>
);

const styles = StyleSheet.create({ chip: { alignItems: 'center', justifyContent: 'center' } });
