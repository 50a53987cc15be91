import { formatTonnes } from '@footprint/core/calculation/format';
import { reviewTexts as texts } from '@footprint/core/i18n/stepReview';
import { terms } from '@footprint/core/i18n/terms';
import type { FigureId } from '@footprint/core/report/breakdowns';
import type { Summary } from '@footprint/core/report/summary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Donut } from '@/components/data/Donut';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { colors, radius, scopeColors } from '@/theme';

type Props = { summary: Summary; onFigure: (figure: FigureId) => void };

const DONUT_SIZE = 136;

/** The ring's hole takes six characters of the largest face. A longer total goes smaller, and then above the ring. */
const faceFor = ({ length }: string): 'title' | 'heading' | null =>
  length <= 6 ? 'title' : length <= 10 ? 'heading' : null;

export const ResultHero = ({ summary, onFigure }: Props): ReactElement => {
  const t = useTranslate();
  const tonnes = formatTonnes(summary.totalKg);
  const face = faceFor(tonnes);
  const slices = summary.scopes.map(({ scope, kg }) => ({ color: scopeColors[scope], value: Number(kg) }));
  const total = (
    <Tappable aria-label={t(texts.totalLabel, { tonnes })} onPress={() => onFigure('total')}>
      <Txt variant={face ?? 'figure'} align="center" maxFontSizeMultiplier={1.1} testID="review-total">
        {tonnes}
      </Txt>
      <Txt variant="tiny" tone="muted" align="center" maxFontSizeMultiplier={1.3}>
        tCO₂e
      </Txt>
    </Tappable>
  );
  return (
    <Panel variant="hero">
      {!face && total}
      <Row wrap gap="lg" style={styles.chart}>
        <Donut slices={slices} leastSize={DONUT_SIZE}>
          {face && total}
        </Donut>
        <View style={styles.legend}>
          {summary.scopes.map(({ scope, name, kg }) => (
            <Tappable key={scope} testID={`scope-${scope}`} onPress={() => onFigure(scope)}>
              <Row wrap spread gap="xs">
                <Row>
                  <View style={[styles.dot, { backgroundColor: kg ? scopeColors[scope] : colors.track }]} />
                  <Txt variant="caption">{name}</Txt>
                </Row>
                <Txt variant={kg ? 'strong' : 'tiny'} tone={kg ? 'plain' : 'muted'}>
                  {kg ? formatTonnes(kg) : t(terms.notAssessed)}
                </Txt>
              </Row>
            </Tappable>
          ))}
        </View>
      </Row>
      <Txt>{summary.headline}</Txt>
      {summary.scopesNote && (
        <Txt variant="tiny" tone="muted">
          {summary.scopesNote}
        </Txt>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  chart: { justifyContent: 'center' },
  legend: { flexGrow: 1, flexBasis: 150 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
