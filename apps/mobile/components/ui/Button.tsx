import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, shadows, space, tones, washes } from '@/theme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  /** Where the label alone does not say which thing it acts on. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

const TONES = { primary: 'onAccent', secondary: 'plain', danger: 'danger' } as const;

export const Button = ({
  label,
  variant = 'primary',
  icon,
  busy,
  disabled,
  grow,
  style,
  ...rest
}: Props): ReactElement => {
  const primary = variant === 'primary';
  const tone = TONES[variant];
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], grow && styles.grow, style]}
      {...rest}
    >
      {primary && <Gradient name="accent" style={styles.fill} />}
      {busy ? (
        <ActivityIndicator aria-hidden color={tones[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={primary ? 22 : 18} />
      )}
      <Txt variant={primary ? 'heading' : 'label'} tone={tone} align="center" style={styles.label}>
        {label}
      </Txt>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    maxWidth: '100%',
  },
  primary: { minHeight: 54, borderRadius: radius.lg, paddingHorizontal: space.lg, boxShadow: shadows.accent },
  secondary: { ...washes.muted, borderWidth: 1, borderRadius: radius.xl },
  danger: { ...washes.danger, borderWidth: 1, borderRadius: radius.xl },
  fill: { position: 'absolute', inset: 0, borderRadius: radius.lg },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
