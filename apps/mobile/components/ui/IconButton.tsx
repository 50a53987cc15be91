import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Tappable } from './Tappable';

type Props = {
  icon: IconName;
  /** Spoken, not shown. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const IconButton = ({ icon, label, tone, size = 24, style, ...rest }: Props): ReactElement => (
  <Tappable aria-label={label} style={[styles.button, style]} {...rest}>
    <Icon name={icon} size={size} tone={tone} />
  </Tappable>
);

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
