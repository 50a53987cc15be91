import { saveStateTexts } from '@footprint/core/i18n/sync';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useSaveState } from '@/store/inventory';
import { useTranslate } from '@/store/language';

type Props = { assessmentId: string; entryIds: readonly string[] };

const LOOKS = {
  saving: { name: 'sync', tone: 'muted' },
  onDevice: { name: 'pending', tone: 'muted' },
  synced: { name: 'check', tone: 'accent' },
  failed: { name: 'error', tone: 'danger' },
} as const;

/** How safe these entries are. It keeps one size, so that nothing moves while the user types. */
export const SaveMark = ({ assessmentId, entryIds }: Props): ReactElement => {
  const t = useTranslate();
  const state = useSaveState(assessmentId, entryIds);
  return (
    <View accessible role="img" aria-label={t(saveStateTexts[state])}>
      <Icon size={16} {...LOOKS[state]} />
    </View>
  );
};
