import { shellTexts } from '@footprint/core/i18n/account';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FailureState } from '@/components/states/FailureState';
import { useTranslate } from '@/store/language';
import { colors, space } from '@/theme';

export const CrashScreen = ({ retry }: ErrorBoundaryProps): ReactElement => {
  const t = useTranslate();
  return (
    <View style={styles.screen}>
      <FailureState message={t(shellTexts.crashed)} onRetry={retry} />
    </View>
  );
};

const styles = StyleSheet.create({ screen: { flex: 1, padding: space.xl, backgroundColor: colors.ground } });
