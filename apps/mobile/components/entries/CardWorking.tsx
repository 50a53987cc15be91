import { formatKg } from '@footprint/core/calculation/format';
import { formatArithmetic, formatCitation } from '@footprint/core/calculation/workingText';
import type { Source } from '@footprint/core/catalog/types';
import { hasFigure, mergedLines, sharedOwnFactor } from '@footprint/core/guidance/cardEntries';
import type { TermId } from '@footprint/core/guidance/glossary';
import { entryTexts } from '@footprint/core/i18n/stepEntry';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Term } from '@/components/sheets/GlossarySheet';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { getInventory } from '@/store/inventory';
import { useTranslate } from '@/store/language';
import { space } from '@/theme';
import type { CardView } from './cardView';

type Props = { view: CardView };

const MOST_LINES = 4;

/** A long title is cut to its edition, such as "February 2026". The card's menu gives it whole. */
const briefly = (source: Source): Source => {
  const { publication } = source.citation;
  const edition = publication.length > 40 && /([A-Z][a-z]+ )?20\d\d(?!.*20\d\d)/.exec(publication)?.[0];
  return edition ? { ...source, citation: { ...source.citation, publication: edition } } : source;
};

/** How the card's kg come about, and on whose word. */
export const CardWorking = ({ view: { at, card, entries, frame } }: Props): ReactElement => {
  const t = useTranslate();
  const { source, follows } = card;
  const merged = hasFigure(card) ? mergedLines(card) : [];
  const lines = merged.slice(0, MOST_LINES);
  const followed = follows?.map(({ key }) => {
    const other = getInventory(at.assessmentId)?.footprint.cards.find((candidate) => candidate.key === key);
    return other ? t(other.source.name) : key;
  });

  const ownSources =
    lines.length > 0 ? lines.map((line) => line.ownFactorSource) : [sharedOwnFactor(entries)?.source ?? null];
  const citations = [...new Set(ownSources)].map((ownFactorSource) => {
    const citation = formatCitation({ ownFactorSource }, briefly(source), t);
    return ownFactorSource ? citation : t(entryTexts.factorFrom, { citation });
  });

  const facts =
    source.countsTowards === 'memo'
      ? [t(entryTexts.memoHelp)]
      : [
          ...lines.map((line) => formatArithmetic(line, source, t)),
          merged.length > MOST_LINES && t(entryTexts.otherFactors, { kg: formatKg(card.kg) }),
          card.biogenicKg !== '0' && t(entryTexts.biogenic, { kg: formatKg(card.biogenicKg) }),
          source.countsTowards === 'non_kyoto' && t(entryTexts.nonKyoto),
          ...(source.baseUnit === 'kg-CO2e' ? [] : citations),
        ];
  const term =
    source.countsTowards === 'non_kyoto'
      ? 'non_kyoto'
      : follows
        ? 'upstream'
        : card.biogenicKg !== '0'
          ? 'biogenic'
          : 'factor';
  const explained = source.countsTowards !== 'memo' && lines.length > 0;
  return (
    <Row top gap="xs">
      <Column grow>
        {followed && !frame.locked && (
          <Txt>
            {followed.length > 0 ? t(entryTexts.follows, { sources: followed.join(', ') }) : t(entryTexts.followsLater)}
          </Txt>
        )}
        {facts.filter(Boolean).map((fact, index) => (
          <Txt key={index} variant="caption" tone="muted">
            {fact}
          </Txt>
        ))}
      </Column>
      {explained && <TermMark id={term} />}
    </Row>
  );
};

const TermMark = memo(({ id }: { id: TermId }): ReactElement => (
  <View style={styles.mark}>
    <Term iconOnly id={id} />
  </View>
));

const styles = StyleSheet.create({ mark: { margin: -space.md, marginLeft: -space.sm } });
