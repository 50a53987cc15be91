import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useOfflineExports } from '@/components/report/useOfflineExports';
import { Overlays } from '@/components/shell/Overlays';
import { useCovered } from '@/components/shell/useCovered';
import { useLaunch } from '@/components/shell/useLaunch';
import { SlowCallSpinner } from '@/components/sync/SlowCallSpinner';
import { useGate } from '@/store/gate';
import { queryClient } from '@/store/queries';
import { useUploadQueue } from '@/store/uploads';
import { colors } from '@/theme';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.ground, card: colors.bar } };

const RootLayout = (): ReactElement | null => {
  const ready = useLaunch();
  const covered = useCovered();
  const gate = useGate();
  useOfflineExports(ready && gate === '/');
  useUploadQueue();
  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={theme}>
        <StatusBar style="light" />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={gate === '/'}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="assessment/new" />
            <Stack.Screen name="assessment/[id]" />
          </Stack.Protected>
          <Stack.Protected guard={gate === '/setup'}>
            <Stack.Screen name="setup" />
            <Stack.Screen name="join" />
          </Stack.Protected>
          <Stack.Protected guard={gate === '/sign-in'}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
        <SlowCallSpinner />
        {!covered && <Overlays />}
      </ThemeProvider>
    </QueryClientProvider>
  );
};

export default RootLayout;
