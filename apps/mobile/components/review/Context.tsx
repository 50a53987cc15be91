import { formatTonnes } from '@footprint/core/calculation/format';
import { formatQuantity } from '@footprint/core/calculation/workingText';
import { formatShare } from '@footprint/core/guidance/insights';
import { reviewTexts as texts } from '@footprint/core/i18n/stepReview';
import type { FigureId } from '@footprint/core/report/breakdowns';
import type { Summary } from '@footprint/core/report/summary';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { FigureRow } from './FigureRow';
import { Section } from './Section';

type Props = {
  summary: Summary;
  estimatedKg: string;
  onFigure: (figure: FigureId) => void;
  onCard: (key: string) => void;
};

/** What puts the total in proportion, and what is reported beside it. */
export const Context = ({ summary, estimatedKg, onFigure, onCard }: Props): ReactElement => {
  const t = useTranslate();
  const { beside, memos } = summary;
  const inTonnes = (kg: string): string => t(texts.tonnes, { tonnes: formatTonnes(kg) });
  const tiles = [
    { id: 'perPerson', name: texts.perPerson, figure: inTonnes(summary.perPersonKg) },
    { id: 'estimated', name: texts.estimatedShare, figure: formatShare(estimatedKg, summary.totalKg) },
  ] as const;
  return (
    <>
      <Row wrap gap="md" style={styles.tiles}>
        {tiles.map(({ id, name, figure }) => (
          <Tappable key={id} style={styles.tile} onPress={() => onFigure(id)}>
            <Panel gap="xs" style={styles.fill}>
              <Txt variant="caption" tone="muted">
                {t(name)}
              </Txt>
              <Txt variant="figure">{figure}</Txt>
            </Panel>
          </Tappable>
        ))}
      </Row>
      {beside.length + memos.length > 0 && (
        <Section title={t(texts.beside)} note={t(texts.besideNote)} testID="beside">
          {beside.map(({ key, name, kg, cardKey }) => (
            <FigureRow
              key={key}
              name={name}
              figure={inTonnes(kg)}
              onPress={() => (cardKey ? onCard(cardKey) : onFigure(key as FigureId))}
            />
          ))}
          {memos.map(({ key, source, baseQuantity }) => (
            <FigureRow
              key={key}
              name={t(source.name)}
              figure={formatQuantity(baseQuantity, source.baseUnit, t)}
              onPress={() => onCard(key)}
            />
          ))}
        </Section>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: 120 },
  fill: { flexGrow: 1 },
});
