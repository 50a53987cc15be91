import { commonTexts } from '@footprint/core/i18n/common';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useTranslate } from '@/store/language';
import { EmptyState } from './EmptyState';

type Props = { message: string; onRetry: () => void };

export const FailureState = ({ message, onRetry }: Props): ReactElement => {
  const t = useTranslate();
  return (
    <EmptyState icon="error" tint="neutral" title={t(commonTexts.failed)} message={message}>
      <Button variant="secondary" icon="retry" label={t(commonTexts.retry)} onPress={onRetry} />
    </EmptyState>
  );
};
