import { daysIn, rangeOf } from '@footprint/core/calculation/dates';
import { formatTonnes } from '@footprint/core/calculation/format';
import type { Assessment } from '@footprint/core/contract/assessments';
import { homeTexts, unlikeTexts } from '@footprint/core/i18n/home';
import { scopeModeTexts } from '@footprint/core/i18n/terms';
import { trendOf } from '@footprint/core/report/trend';
import { useMemo, type ReactElement } from 'react';
import { periodName } from '@/components/history/periodName';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useLocale, useTranslate } from '@/store/language';
import { TrendChart } from './TrendChart';

type Props = { assessments: readonly Assessment[] };

export const Trend = ({ assessments }: Props): ReactElement | null => {
  const t = useTranslate();
  const locale = useLocale();
  const trend = useMemo(() => trendOf(assessments), [assessments]);
  if (trend.length === 0) return null;

  const points = trend.map(({ assessment, unlike }) => {
    const period = periodName(assessment, locale);
    const values = { scopes: t(scopeModeTexts[assessment.scopeMode]), days: daysIn(rangeOf(assessment)) };
    const why = unlike.map((reason) => t(unlikeTexts[reason], values)).join(', ');
    return {
      key: assessment.id,
      period,
      tonnes: formatTonnes(assessment.totalKg),
      height: Number(assessment.totalKg),
      caution: why && t(homeTexts.notComparable, { period, why }),
    };
  });
  const inWords = points.map(({ period, tonnes, caution }) => `${period}: ${tonnes} tCO₂e. ${caution}`.trim());
  return (
    <Panel gap="sm">
      <Row spread>
        <Txt variant="heading" role="heading" aria-level={2}>
          {t(homeTexts.trend)}
        </Txt>
        <Txt variant="caption" tone="muted">
          tCO₂e
        </Txt>
      </Row>
      <TrendChart points={points} label={`${t(homeTexts.trend)}. ${inWords.join(' ')}`} />
      {points.map(
        ({ key, caution }) =>
          !!caution && (
            <Txt key={key} variant="caption" tone="warning">
              * {caution}
            </Txt>
          ),
      )}
      {points.length === 1 && (
        <Txt variant="caption" tone="muted">
          {t(homeTexts.firstPoint)}
        </Txt>
      )}
    </Panel>
  );
};
