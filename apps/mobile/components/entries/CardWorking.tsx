import { formatKg } from '@footprint/core/calculation/format';
import { formatArithmetic, formatCitation } from '@footprint/core/calculation/workingText';
import { mergedLines, sharedOwnFactor } from '@footprint/core/guidance/cardEntries';
import { entryTexts } from '@footprint/core/i18n/stepEntry';
import type { ReactElement } from 'react';
import { Column } from '@/components/ui/Column';
import { Txt } from '@/components/ui/Txt';
import { getInventory } from '@/store/inventory';
import { useTranslate } from '@/store/language';
import type { CardView } from './cardView';

type Props = { view: CardView };

const MOST_LINES = 4;

/** How the card's kg come about, and on whose word. */
export const CardWorking = ({ view: { at, card, entries, frame } }: Props): ReactElement => {
  const t = useTranslate();
  const { source, follows } = card;
  const merged = mergedLines(card).filter(() => follows?.length !== 0);
  const lines = merged.slice(0, MOST_LINES);
  const followed = follows?.map(({ key }) => {
    const other = getInventory(at.assessmentId)?.footprint.cards.find((candidate) => candidate.key === key);
    return other ? t(other.source.name) : key;
  });

  const ownSources =
    lines.length > 0 ? lines.map((line) => line.ownFactorSource) : [sharedOwnFactor(entries)?.source ?? null];
  const citations = [...new Set(ownSources)].map((ownFactorSource) => {
    const citation = formatCitation({ ownFactorSource }, source, t);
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
  return (
    <Column gap="xs">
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
  );
};
