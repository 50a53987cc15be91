import { errorTexts } from '@footprint/core/i18n/errors';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/sheets/Sheet';
import { FailureState } from '@/components/states/FailureState';
import { Skeleton } from '@/components/states/Skeleton';
import { errorCodeOf } from '@/lib/requestError';
import { documentBytes } from '@/store/documents';
import { useTranslate } from '@/store/language';
import { DocumentPreview } from './DocumentPreview';

type Props = { id: string; name: string; mime: string; onClose: () => void };

export const DocumentSheet = ({ id, name, mime, onClose }: Props): ReactElement => {
  const t = useTranslate();
  const { data, error, refetch } = useQuery({
    queryKey: ['document', id],
    queryFn: async () => ({ name, mime, bytes: await documentBytes(id) }),
    // A document never changes, and is too large to keep in memory once closed.
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <Sheet title={name} onClose={onClose}>
      {data && <DocumentPreview file={data} heightShare={0.62} />}
      {!data && error && <FailureState message={t(errorTexts[errorCodeOf(error)])} onRetry={refetch} />}
      {!data && !error && <Skeleton heights={[160]} />}
    </Sheet>
  );
};
