import { formatTonnes } from '@footprint/core/calculation/format';
import type { Assessment } from '@footprint/core/contract/assessments';
import { historyTexts } from '@footprint/core/i18n/home';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { useLocale, useTranslate } from '@/store/language';
import { space } from '@/theme';
import { coverageOf } from './periodName';
import { StatusBadge } from './StatusBadge';

type Props = { assessment: Assessment };

export const AssessmentRow = ({ assessment }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const { id, title, status, totalKg } = assessment;
  return (
    <Panel gap="sm" style={styles.panel}>
      <Tappable onPress={() => router.push(`/assessment/${id}/review?readOnly=1`)}>
        <Row>
          <Txt variant="strong" grow>
            {title}
          </Txt>
          <Icon name="next" tone="muted" />
        </Row>
        <Txt variant="caption" tone="muted">
          {coverageOf(assessment, locale)}
        </Txt>
        <Row wrap spread>
          <Txt variant="figure">
            {formatTonnes(totalKg)} <Txt variant="caption">tCO₂e</Txt>
          </Txt>
          <StatusBadge status={status} />
        </Row>
      </Tappable>
      {status === 'offset' && (
        <Chip
          selected
          icon="certificate"
          label={t(historyTexts.certificate)}
          aria-label={t(historyTexts.certificateOf, { title })}
          onPress={() => router.push(`/assessment/${id}/certificate`)}
        />
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({ panel: { marginBottom: space.md } });
