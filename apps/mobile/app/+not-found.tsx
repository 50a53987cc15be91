import { shellTexts as texts } from '@footprint/core/i18n/account';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { Button } from '@/components/ui/Button';
import { useGate } from '@/store/gate';
import { useTranslate } from '@/store/language';

const NotFound = (): ReactElement => {
  const t = useTranslate();
  const gate = useGate();
  return (
    <Screen>
      <EmptyState icon="search" tint="neutral" title={t(texts.notFound)} message={t(texts.notFoundHint)}>
        <Button label={t(texts.goHome)} onPress={() => router.replace(gate)} />
      </EmptyState>
    </Screen>
  );
};

export default NotFound;
