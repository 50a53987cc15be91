import { historyTexts } from '@footprint/core/i18n/home';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/states/EmptyState';
import { FailureState } from '@/components/states/FailureState';
import { Skeleton } from '@/components/states/Skeleton';
import { Button } from '@/components/ui/Button';
import { useListState } from '@/store/inventory';
import { useTranslate } from '@/store/language';
import { useSession } from '@/store/session';
import { refreshList } from './useFreshAssessments';

type Props = { startLabel: string };

/** What stands in for an empty list. It says "none yet" only once the server has said so. */
export const NoAssessments = ({ startLabel }: Props): ReactElement => {
  const t = useTranslate();
  const state = useListState();
  const owner = useSession(({ role }) => role === 'owner');
  if (state === 'loading') return <Skeleton />;
  const start = owner && <Button icon="add" label={startLabel} onPress={() => router.push('/assessment/new')} />;
  if (state === 'failed') {
    return (
      <>
        <FailureState message={t(historyTexts.notLoaded)} onRetry={refreshList} />
        {start}
      </>
    );
  }
  const message = t(owner ? historyTexts.emptyForOwner : historyTexts.emptyForMember);
  return (
    <EmptyState icon="leaf" title={t(historyTexts.empty)} message={message}>
      {start}
    </EmptyState>
  );
};
