import { formatTonnes } from '@footprint/core/calculation/format';
import type { Assessment } from '@footprint/core/contract/assessments';
import { previousPeriod } from '@footprint/core/contract/periods';
import { formatChange, totalChange } from '@footprint/core/guidance/change';
import { perPersonKg } from '@footprint/core/guidance/insights';
import { homeTexts } from '@footprint/core/i18n/home';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { coverageOf, periodName } from '@/components/history/periodName';
import { StatusBadge } from '@/components/history/StatusBadge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { useLocale, useTranslate } from '@/store/language';
import { space } from '@/theme';

type Props = { assessment: Assessment; earlier: readonly Assessment[] };

// A longer figure would not fit a small phone.
const HERO_CHARACTERS = 9;

const Progress = ({ assessment, earlier }: Props): ReactElement | null => {
  const t = useTranslate();
  const locale = useLocale();
  const previous = previousPeriod(assessment, earlier);
  const percent = previous && totalChange(assessment, previous).percent;
  if (!previous || !percent) return null;
  const wording = previous.scopeMode === assessment.scopeMode ? homeTexts.against : homeTexts.againstOnTwo;
  return (
    <Txt variant="label" tone={percent.startsWith('-') ? 'accent' : 'warning'}>
      {t(wording, { change: formatChange(percent), period: periodName(previous, locale) })}
    </Txt>
  );
};

/** A draft is compared with nothing: half of a year's bills would look like progress. */
export const LatestResult = ({ assessment, earlier }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const draft = assessment.status === 'draft';
  const tonnes = formatTonnes(assessment.totalKg);
  const open = (): void => router.push(`/assessment/${assessment.id}`);
  const figures = (
    <>
      <Row wrap spread gap="xs">
        <Txt variant="caption" tone="muted">
          {coverageOf(assessment, locale)}
        </Txt>
        <StatusBadge status={assessment.status} />
      </Row>
      <Row>
        <Row wrap style={styles.figure}>
          <Txt variant={tonnes.length > HERO_CHARACTERS ? 'title' : 'hero'}>{tonnes}</Txt>
          <Txt>tCO₂e</Txt>
        </Row>
        {!draft && <Icon name="next" tone="muted" />}
      </Row>
      <Row wrap style={styles.context}>
        {!draft && <Progress assessment={assessment} earlier={earlier} />}
        <Txt variant="caption" tone="muted">
          {draft ? t(homeTexts.soFar) : t(homeTexts.perPerson, { tonnes: formatTonnes(perPersonKg(assessment)) })}
        </Txt>
      </Row>
    </>
  );
  return draft ? (
    <Panel variant="hero" gap="xs">
      <Txt variant="strong">{assessment.title}</Txt>
      {figures}
      <Button label={t(homeTexts.continue)} style={styles.action} onPress={open} />
    </Panel>
  ) : (
    <Tappable onPress={open}>
      <Panel variant="hero" gap="xs">
        {figures}
      </Panel>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  figure: { flex: 1, alignItems: 'baseline', rowGap: 0 },
  context: { rowGap: 0, columnGap: space.md },
  action: { marginTop: space.sm },
});
