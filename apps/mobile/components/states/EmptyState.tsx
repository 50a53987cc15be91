import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconChip } from '@/components/ui/IconChip';
import type { IconName } from '@/components/ui/icons';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/theme';

type Props = {
  icon: IconName;
  tint?: 'accent' | 'neutral';
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
};

export const EmptyState = ({ icon, tint, title, message, children }: Props): ReactElement => (
  <View style={styles.state}>
    <IconChip icon={icon} tint={tint} size={64} />
    <Txt variant="heading" role="heading" aria-level={2} align="center">
      {title}
    </Txt>
    {!!message && (
      <Txt tone="muted" align="center">
        {message}
      </Txt>
    )}
    {!!children && <View style={styles.actions}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, paddingVertical: space.xxl },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.sm },
});
