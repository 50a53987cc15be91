import { errorTexts } from '@footprint/core/i18n/errors';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { errorCodeOf } from '@/lib/requestError';
import { useTranslate } from '@/store/language';

type Props = { error: unknown };

/** Why a call failed, or nothing if it did not. */
export const FailureNotice = ({ error }: Props): ReactElement | null => {
  const t = useTranslate();
  return error ? <Notice tone="danger" icon="error" message={t(errorTexts[errorCodeOf(error)])} /> : null;
};
