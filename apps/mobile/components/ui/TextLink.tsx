import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { space, type Tone } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  centered?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  'aria-expanded'?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A lesser action, drawn as text. Its role is still `button`. */
export const TextLink = ({ label, icon, tone = 'accent', centered, style, ...rest }: Props): ReactElement => (
  <Tappable style={[styles.link, !centered && styles.leading, style]} {...rest}>
    {icon && <Icon name={icon} size={18} tone={tone} />}
    <Txt variant="label" tone={tone} align={centered ? 'center' : undefined} style={styles.label}>
      {label}
    </Txt>
  </Tappable>
);

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  leading: { justifyContent: 'flex-start' },
  label: { flexShrink: 1 },
});
