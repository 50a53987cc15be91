import { isEmpty, type Card } from '@footprint/core/calculation/card';
import { formatKg, formatTonnes } from '@footprint/core/calculation/format';
import { formatShare } from '@footprint/core/guidance/insights';
import { reviewTexts as texts } from '@footprint/core/i18n/stepReview';
import { categoryTexts, scopeTexts, terms } from '@footprint/core/i18n/terms';
import { cardName, type Summary } from '@footprint/core/report/summary';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Term } from '@/components/sheets/GlossarySheet';
import { Gradient } from '@/components/ui/Gradient';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { radius, space } from '@/theme';
import { FigureRow } from './FigureRow';
import { Section } from './Section';
import { ShortList } from './ShortList';

type Props = {
  summary: Summary;
  cards: readonly Card[];
  onCard: (key: string) => void;
  onEmpty: (key: string) => void;
};

export const BySource = ({
  summary: { sources, sourcesNote, totalKg },
  cards,
  onCard,
  onEmpty,
}: Props): ReactElement => {
  const t = useTranslate();
  const largest = Number(sources[0]?.card.kg) || 1;
  const detailOf = ({ source, category, kg }: Card): string => {
    const tiny = kg !== '0' && formatTonnes(kg) === '0.00' && `${formatKg(kg)} ${t(terms.kg)}`;
    // "Petrol car" alone does not say whether it is commuting or business travel.
    const use = source.scope === 3 && source.categories.length > 1 && t(categoryTexts[category]);
    return [t(scopeTexts[source.scope]), use, formatShare(kg, totalKg), tiny].filter(Boolean).join(' · ');
  };
  return (
    <Section
      title={t(texts.bySource)}
      note={t(cards.length > 0 ? texts.tapForWorking : texts.noSources)}
      trailing={<Term id="co2e" iconOnly />}
      testID="by-source"
    >
      <ShortList items={sources} first={6}>
        {({ card, name }) => (
          <FigureRow
            key={card.key}
            name={name}
            detail={detailOf(card)}
            figure={formatTonnes(card.kg)}
            onPress={() => onCard(card.key)}
          >
            <Gradient
              name={card.source.scope}
              style={[styles.bar, { width: `${(Number(card.kg) / largest) * 100}%` }]}
            />
          </FigureRow>
        )}
      </ShortList>
      <ShortList items={cards.filter(isEmpty)} first={6}>
        {(card) => (
          <FigureRow
            key={card.key}
            name={cardName(card, cards, t)}
            tone="warning"
            figure={t(texts.noValue)}
            onPress={() => onEmpty(card.key)}
          />
        )}
      </ShortList>
      {sourcesNote && (
        <Txt variant="tiny" tone="muted">
          {sourcesNote}
        </Txt>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  bar: { height: 6, minWidth: 6, marginVertical: space.xs, borderRadius: radius.pill },
});
