import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { colors, space } from '@/theme';

type Props = { locked: boolean; onPress: () => void; ruled?: boolean; children: ReactNode };

/** A row that opens its entry. Once finalized it is plain text, which a disabled button would dim. */
export const OpensEntry = ({ locked, onPress, ruled, children }: Props): ReactElement => {
  const style = [styles.row, ruled && styles.ruled];
  return locked ? (
    <View style={style}>{children}</View>
  ) : (
    <Tappable style={style} onPress={onPress}>
      {children}
      <Icon name="next" tone="muted" />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  ruled: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.hairline },
});
