import { syncTexts } from '@footprint/core/i18n/sync';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { useUnsentCount } from '@/store/notices';
import { radius, space, washes } from '@/theme';

export const OfflineBanner = (): ReactElement => {
  const t = useTranslate();
  const count = useUnsentCount();
  return (
    <Row style={styles.banner}>
      <Icon name="offline" size={18} tone="warning" />
      <Txt variant="caption" role="status" grow>
        {t(syncTexts.offline)}
      </Txt>
      {count > 0 && (
        <Txt variant="caption" tone="muted">
          {t(syncTexts.waiting, { count })}
        </Txt>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: {
    ...washes.warning,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
