import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '@/theme';
import { Column } from './Column';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

type Props = {
  label: string;
  onPress: () => void;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** A radio or checkbox row draws its mark in place of the icon, and no chevron. */
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  trailing?: ReactNode;
  disabled?: boolean;
};

const MARKS = { radio: ['radioOff', 'radioOn'], checkbox: ['boxOff', 'boxOn'] } as const;

export const ListRow = ({
  label,
  detail,
  icon,
  tone,
  role = 'button',
  selected = false,
  trailing,
  ...rest
}: Props): ReactElement => {
  const leading = role === 'button' ? icon : MARKS[role][selected ? 1 : 0];
  return (
    <Tappable role={role} aria-checked={role === 'button' ? undefined : selected} style={styles.row} {...rest}>
      {leading && <Icon name={leading} size={22} tone={tone ?? (selected ? 'accent' : 'muted')} />}
      <Column grow>
        <Txt variant="strong" tone={tone}>
          {label}
        </Txt>
        {!!detail && (
          <Txt variant="caption" tone="muted">
            {detail}
          </Txt>
        )}
      </Column>
      {trailing ?? (role === 'button' && <Icon name="next" tone="muted" />)}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
});
