import { syncTexts } from '@footprint/core/i18n/sync';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline, useSlowCall } from '@/store/connection';
import { useTranslate } from '@/store/language';
import { colors, radius, shadows, space } from '@/theme';

/** Floats over the screen and blocks nothing. Offline, the banner says it all. */
export const SlowCallSpinner = (): ReactElement | null => {
  const t = useTranslate();
  const { top } = useSafeAreaInsets();
  const slow = useSlowCall();
  const online = useOnline();
  if (!slow || !online) return null;
  return (
    <View style={[styles.spinner, { top: top + space.xs }]}>
      <ActivityIndicator aria-label={t(syncTexts.slow)} color={colors.accent} />
    </View>
  );
};

const styles = StyleSheet.create({
  spinner: {
    position: 'absolute',
    alignSelf: 'center',
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.sheet,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
