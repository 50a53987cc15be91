import { errorTexts } from '@footprint/core/i18n/errors';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FailureState } from '@/components/states/FailureState';
import { Skeleton } from '@/components/states/Skeleton';
import { errorCodeOf } from '@/lib/requestError';
import { useTranslate } from '@/store/language';

type Props = { queries: UseQueryResult[] };

/** Stands in for data that has not come. */
export const QueryFallback = ({ queries }: Props): ReactElement => {
  const t = useTranslate();
  const stuck = queries.find(({ isError }) => isError);
  if (!stuck) return <Skeleton />;
  return (
    <FailureState
      message={t(errorTexts[errorCodeOf(stuck.error)])}
      onRetry={() => queries.forEach((query) => void query.refetch())}
    />
  );
};
