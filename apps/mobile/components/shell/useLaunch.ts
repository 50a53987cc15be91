import { IBMPlexSansThai_400Regular } from '@expo-google-fonts/ibm-plex-sans-thai/400Regular';
import { IBMPlexSansThai_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-thai/600SemiBold';
import { IBMPlexSansThai_700Bold } from '@expo-google-fonts/ibm-plex-sans-thai/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useLocale } from '@/store/language';
import { restoreSession, useSession } from '@/store/session';
import { fonts } from '@/theme';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash until the fonts are in and the disk has said who is signed in. */
export const useLaunch = (): boolean => {
  const [fontsLoaded, fontError] = useFonts({
    [fonts.regular]: IBMPlexSansThai_400Regular,
    [fonts.semibold]: IBMPlexSansThai_600SemiBold,
    [fonts.bold]: IBMPlexSansThai_700Bold,
    ...MaterialIcons.font,
  });
  const restored = useSession(({ status }) => status !== 'loading');
  const ready = restored && (fontsLoaded || !!fontError);
  const locale = useLocale();

  useEffect(() => {
    if (!restored) void restoreSession();
  }, [restored]);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  useEffect(() => {
    // A browser picks its Thai line breaking and its screen reader's voice by this.
    if (Platform.OS === 'web') document.documentElement.lang = locale;
  }, [locale]);

  return ready;
};
