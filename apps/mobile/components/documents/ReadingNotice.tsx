import { commonTexts } from '@footprint/core/i18n/common';
import { errorTexts, type ErrorCode } from '@footprint/core/i18n/errors';
import { scanTexts } from '@footprint/core/i18n/scanning';
import type { Text } from '@footprint/core/i18n/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { useTranslate } from '@/store/language';
import type { Reading } from './useScan';

type Props = Reading & { onRetry: () => void };

const REASONS: Partial<Record<ErrorCode, Text>> = {
  timeout: scanTexts.slow,
  recognition_busy: scanTexts.busy,
  unreachable: errorTexts.unreachable,
};

export const ReadingNotice = ({ scan, pending, failure, onRetry }: Props): ReactElement => {
  const t = useTranslate();
  const reason: Text = failure ? (REASONS[failure] ?? scanTexts.notRead) : scanTexts.unsure;
  return (
    <View aria-live="polite">
      {pending && <Notice icon="scan" title={t(scanTexts.reading)} message={t(scanTexts.readingDetail)} />}
      {!!scan?.quantity && (
        <Notice
          tone="warning"
          icon="suggest"
          title={t(scanTexts.unconfirmed)}
          message={t(scanTexts.unconfirmedDetail)}
        />
      )}
      {!pending && !scan?.quantity && (
        <Notice tone="warning" icon="warning" title={t(reason)} message={t(scanTexts.typeIt)}>
          {!!failure && <TextLink icon="retry" label={t(commonTexts.retry)} onPress={onRetry} />}
        </Notice>
      )}
    </View>
  );
};
