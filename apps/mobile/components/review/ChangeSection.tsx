import { Exact } from '@footprint/core/calculation/decimal';
import { formatTonnes } from '@footprint/core/calculation/format';
import { formatChange, type Change, type SourceChange } from '@footprint/core/guidance/change';
import { reviewTexts as texts } from '@footprint/core/i18n/stepReview';
import { categoryTexts } from '@footprint/core/i18n/terms';
import { changeBreakdown, type Breakdown } from '@footprint/core/report/breakdowns';
import type { ReactElement } from 'react';
import { periodName } from '@/components/history/periodName';
import { Divider } from '@/components/ui/Divider';
import { useLocale, useTranslate } from '@/store/language';
import { FigureRow } from './FigureRow';
import { Section } from './Section';
import { ShortList } from './ShortList';

type Props = { change: Change; draft: boolean; onBreakdown: (breakdown: Breakdown) => void };
type Figures = Pick<SourceChange, 'beforeKg' | 'afterKg' | 'deltaKg'>;

export const ChangeSection = ({ change, draft, onBreakdown }: Props): ReactElement => {
  const t = useTranslate();
  const title = t(texts.against, { period: periodName(change.earlier, useLocale()) });
  const notes = [...change.caveats, ...(draft ? [texts.draftChange] : [])].map((note) => t(note));
  const row = (key: string, name: string, figures: Figures, percent?: string | null): ReactElement => {
    const { beforeKg, afterKg, deltaKg } = figures;
    const delta = new Exact(deltaKg);
    const both = beforeKg !== null && afterKg !== null;
    const tonnes = t(texts.tonnes, { tonnes: formatTonnes(delta.abs()) });
    const sign = delta.isZero() ? '' : delta.isNegative() ? '−' : '+';
    const onlyOnce = beforeKg === null ? texts.newSource : texts.goneSource;
    return (
      <FigureRow
        key={key}
        name={name}
        detail={both ? t(texts.fromTo, { before: formatTonnes(beforeKg), after: formatTonnes(afterKg) }) : t(onlyOnce)}
        figure={percent ? formatChange(percent) : sign + tonnes}
        tone={!both || delta.isZero() ? 'muted' : delta.isNegative() ? 'accent' : 'warning'}
        onPress={() => onBreakdown(changeBreakdown(name, figures, t))}
      />
    );
  };
  return (
    <Section title={title} note={notes.join(' ')} testID="change">
      {row('total', t(texts.total), change, change.percent)}
      <Divider />
      <ShortList items={change.sources} first={3}>
        {(source) =>
          row(source.key, t(source.name) + (source.category ? ` (${t(categoryTexts[source.category])})` : ''), source)
        }
      </ShortList>
    </Section>
  );
};
