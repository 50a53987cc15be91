import { errorTexts } from '@footprint/core/i18n/errors';
import { offsetTexts } from '@footprint/core/i18n/offset';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { errorCodeOf } from '@/lib/requestError';
import { useOnline } from '@/store/connection';
import { useTranslate } from '@/store/language';
import type { OrderSteps } from '@/store/offsets';

type Props = { steps: OrderSteps };

/** Why the last step failed, or why the next cannot be taken. It sits by the button, where it cannot be scrolled away. */
export const OrderNotices = ({ steps: { error, data, variables } }: Props): ReactElement | null => {
  const t = useTranslate();
  const online = useOnline();
  const paying = variables?.step === 'pay';
  if (error) {
    const reason = t(errorTexts[errorCodeOf(error)]);
    return <Notice tone="danger" icon="error" message={paying ? `${reason} ${t(offsetTexts.retryIsSafe)}` : reason} />;
  }
  if (!online) return <Notice icon="offline" message={t(offsetTexts.needsNetwork)} />;
  if (!paying || data?.status !== 'failed') return null;
  return <Notice tone="danger" icon="error" title={t(offsetTexts.failed)} message={t(offsetTexts.failedDetail)} />;
};
