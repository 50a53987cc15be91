import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, washes } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

type Props = {
  label: string;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'tab' | 'button';
  selected?: boolean;
  icon?: IconName;
  grow?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
};

export const Chip = ({ label, role = 'button', selected = false, icon, grow, ...rest }: Props): ReactElement => {
  const checkable = role === 'radio' || role === 'checkbox';
  const tone = selected ? 'accent' : 'plain';
  const shown = checkable && selected ? 'check' : icon;
  return (
    <Tappable
      role={role}
      aria-checked={checkable ? selected : undefined}
      aria-selected={role === 'tab' ? selected : undefined}
      style={[styles.chip, washes[selected ? 'accent' : 'muted'], grow && styles.grow]}
      {...rest}
    >
      {shown && <Icon name={shown} size={18} tone={tone} />}
      <Txt variant="label" tone={tone} align="center" style={styles.label}>
        {label}
      </Txt>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.xl,
  },
  grow: { flexGrow: 1, minWidth: 72 },
  label: { flexShrink: 1 },
});
