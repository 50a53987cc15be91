import { useEffect } from 'react';
import { Platform } from 'react-native';
import { loadExporters } from '@/lib/exporters';
import { useOnline } from '@/store/connection';

// Lets the first screen's own requests go first.
const AFTER_MS = 500;

/** A browser fetches the exports in the background, to have them offline. A phone has them in the app. */
export const useOfflineExports = (wanted: boolean): void => {
  const online = useOnline();
  useEffect(() => {
    if (Platform.OS !== 'web' || !wanted || !online) return;
    // On a failure this runs again when the connection is back, and an export says why it cannot start.
    const timer = setTimeout(() => loadExporters().catch(() => {}), AFTER_MS);
    return () => clearTimeout(timer);
  }, [wanted, online]);
};
