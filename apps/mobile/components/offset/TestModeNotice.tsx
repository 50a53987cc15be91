import { offsetTexts } from '@footprint/core/i18n/offset';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useTranslate } from '@/store/language';

export const TestModeNotice = (): ReactElement => {
  const t = useTranslate();
  return <Notice tone="warning" icon="info" title={t(offsetTexts.testMode)} message={t(offsetTexts.testModeDetail)} />;
};
