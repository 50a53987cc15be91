import { errorTexts } from '@footprint/core/i18n/errors';
import { syncTexts } from '@footprint/core/i18n/sync';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { FailureState } from '@/components/states/FailureState';
import { Skeleton } from '@/components/states/Skeleton';
import { Button } from '@/components/ui/Button';
import { useTranslate } from '@/store/language';
import type { Opening } from '@/store/opening';

type Props = { opening: Opening };

const goHome = (): void => router.dismissTo('/');

export const NotOpenScreen = ({ opening }: Props): ReactElement => {
  const t = useTranslate();
  return (
    <Screen onBack={goHome}>
      {opening.state !== 'failed' ? (
        <Skeleton />
      ) : opening.code === 'not_found' ? (
        <EmptyState icon="search" tint="neutral" title={t(syncTexts.notFound)} message={t(errorTexts.not_found)}>
          <Button label={t(syncTexts.goHome)} onPress={goHome} />
        </EmptyState>
      ) : (
        <FailureState message={t(errorTexts[opening.code])} onRetry={opening.retry} />
      )}
    </Screen>
  );
};
