import { syncTexts } from '@footprint/core/i18n/sync';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { useOnline } from '@/store/connection';
import { useTranslate } from '@/store/language';
import { useNotKept, useWriteFailed } from '@/store/notices';
import { useSession } from '@/store/session';
import { column, GUTTER, space } from '@/theme';
import { NotKeptNotice } from './NotKeptNotice';
import { OfflineBanner } from './OfflineBanner';

/** What every screen must say about unsent work. Takes no room when all is well. */
export const SyncNotices = (): ReactElement | null => {
  const t = useTranslate();
  const signedIn = useSession(({ status }) => status === 'signedIn');
  const online = useOnline();
  const writeFailed = useWriteFailed();
  const notKept = useNotKept();
  const latest = notKept.at(-1);
  if (!signedIn || (online && !writeFailed && !latest)) return null;
  return (
    <Column gap="xs" style={styles.notices}>
      {!online && <OfflineBanner />}
      {writeFailed && (
        <Notice tone="danger" icon="error" title={t(syncTexts.writeFailed)} message={t(syncTexts.writeFailedHelp)} />
      )}
      {latest && <NotKeptNotice edits={notKept} latest={latest} />}
    </Column>
  );
};

const styles = StyleSheet.create({ notices: { ...column, paddingHorizontal: GUTTER, paddingVertical: space.xs } });
