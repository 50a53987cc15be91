import { commonTexts } from '@footprint/core/i18n/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { colors, radius, space } from '@/theme';
import { Screen, type ScreenProps } from './Screen';

const STEPS = [1, 2, 3, 4] as const;

type Props = Omit<ScreenProps, 'header' | 'inTabs'> & { step: (typeof STEPS)[number]; onBack: () => void };

export const WizardScreen = ({ step, ...screen }: Props): ReactElement => {
  const t = useTranslate();
  const progress = (
    <Row style={styles.progress}>
      {STEPS.map((each) => (
        <View key={each} style={[styles.segment, each <= step && styles.reached]} />
      ))}
      <Txt variant="caption" tone="muted" style={styles.count}>
        {t(commonTexts.step, { step })}
      </Txt>
    </Row>
  );
  return <Screen header={progress} {...screen} />;
};

const styles = StyleSheet.create({
  progress: { flex: 1, columnGap: 6 },
  segment: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.track },
  reached: { backgroundColor: colors.accent },
  count: { marginLeft: space.xs },
});
