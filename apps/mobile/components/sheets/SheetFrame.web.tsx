import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme';
import type { SheetFrameProps } from './SheetFrame';

/** A browser gets a plain panel: the draggable one would add Reanimated and gesture-handler to the first download. */
export const SheetFrame = ({ maxHeight, backdrop, children }: SheetFrameProps): ReactElement => (
  <View style={styles.root}>
    {backdrop}
    <View style={[styles.sheet, { maxHeight }]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.edge,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.sheet,
    // The keyframes are in public/index.html.
    ...({ animationKeyframes: 'sheet-rise', animationDuration: '160ms' } as object),
  },
});
