import { isEmpty } from '@footprint/core/calculation/card';
import type { Inventory } from '@footprint/core/contract/assessments';
import { finalizeTexts } from '@footprint/core/i18n/stepReview';
import { breakdownOf, type Breakdown, type FigureId } from '@footprint/core/report/breakdowns';
import { buildSummary } from '@footprint/core/report/summary';
import { useMemo, useState, type ReactElement } from 'react';
import { OffsetButton } from '@/components/offset/OffsetButton';
import { ExportButtons } from '@/components/report/ExportButtons';
import { Notice } from '@/components/ui/Notice';
import { useLocale, useTranslate } from '@/store/language';
import { BreakdownSheet } from './BreakdownSheet';
import { BySource } from './BySource';
import { ChangeSection } from './ChangeSection';
import { Checks } from './Checks';
import { Context } from './Context';
import { Exclusions } from './Exclusions';
import { ResultHero } from './ResultHero';
import { SourceSheet } from './SourceSheet';
import { goToStep } from './steps';
import { WhereToCut } from './WhereToCut';

type Props = { inventory: Inventory; editable: boolean };

/** Lays out the report's summary. Each figure opens a sheet with its arithmetic. */
export const ResultSections = ({ inventory, editable }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const summary = useMemo(() => buildSummary(inventory, locale), [inventory, locale]);
  const [breakdown, setBreakdown] = useState<Breakdown | null>(null);
  const [cardKey, setCardKey] = useState<string | null>(null);
  const { id } = inventory.assessment;
  const { cards, estimatedKg } = inventory.footprint;
  const card = cards.find(({ key }) => key === cardKey);
  const emptyCount = cards.filter(isEmpty).length;
  const onFigure = (figure: FigureId): void => setBreakdown(breakdownOf(figure, inventory, summary, t));
  const onCard = (key: string): void => {
    setBreakdown(null);
    setCardKey(key);
  };
  return (
    <>
      <ResultHero summary={summary} onFigure={onFigure} />
      {emptyCount > 0 && (
        <Notice tone="warning" icon="warning" message={t(finalizeTexts.emptyCount, { count: emptyCount })} />
      )}
      <Checks inventory={inventory} editable={editable} />
      <BySource {...{ summary, cards, onCard }} onEmpty={(key) => goToStep(id, { step: 'entries', card: key })} />
      <ExportButtons assessmentId={id} />
      <OffsetButton assessmentId={id} />
      <Context {...{ summary, estimatedKg, onFigure, onCard }} />
      {summary.change && <ChangeSection change={summary.change} draft={summary.draft} onBreakdown={setBreakdown} />}
      {summary.reductions.length > 0 && <WhereToCut reductions={summary.reductions} />}
      {summary.exclusions.length > 0 && <Exclusions exclusions={summary.exclusions} />}
      {breakdown && <BreakdownSheet breakdown={breakdown} onCard={onCard} onClose={() => setBreakdown(null)} />}
      {card && <SourceSheet inventory={inventory} card={card} onClose={() => setCardKey(null)} />}
    </>
  );
};
