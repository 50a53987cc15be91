import { errorTexts } from '@footprint/core/i18n/errors';
import { errorCodeOf } from '@/lib/requestError';
import { confirm, notify, type Question } from '@/store/feedback';
import { useTranslate } from '@/store/language';

/** Runs a call that cannot be undone: asks first, and says why if it fails. */
export const useConfirmedAction = (): ((action: () => Promise<void>, question?: Question) => Promise<void>) => {
  const t = useTranslate();
  return async (action, question) => {
    if (question && !(await confirm({ destructive: true, ...question }))) return;
    await action().catch((error: unknown) => notify(t(errorTexts[errorCodeOf(error)]), { tone: 'danger' }));
  };
};
