import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, washes, type Wash } from '@/theme';
import { Column } from './Column';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row } from './Row';
import { Txt } from './Txt';

type Props = {
  /** `danger` is announced as an alert. */
  tone?: Wash;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Under the message: links, or more text. */
  children?: ReactNode;
  trailing?: ReactNode;
};

export const Notice = ({ tone = 'muted', icon, title, message, children, trailing }: Props): ReactElement => (
  <Row gap="md" role={tone === 'danger' ? 'alert' : undefined} style={[styles.notice, washes[tone]]}>
    {icon && <Icon name={icon} size={22} tone={tone} />}
    <Column grow>
      {!!title && <Txt variant="label">{title}</Txt>}
      {!!message && <Txt variant="caption">{message}</Txt>}
      {children}
    </Column>
    {trailing}
  </Row>
);

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, paddingVertical: space.sm + 2, borderWidth: 1, borderRadius: radius.md },
});
