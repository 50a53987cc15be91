import type { Card } from '../calculation/card';
import { Exact, type DecimalString } from '../calculation/decimal';
import { formatExact } from '../calculation/format';
import { formatQuantity } from '../calculation/workingText';
import type { Scope } from '../catalog/types';
import type { Inventory } from '../contract/assessments';
import type { SourceChange } from '../guidance/change';
import { formatShare } from '../guidance/insights';
import { reviewTexts as texts } from '../i18n/stepReview';
import type { Translate } from '../i18n/text';
import { cardName, type Summary } from './summary';

/** The arithmetic behind a figure that is not one source's, with every digit. */
export type Breakdown = {
  title: string;
  /** What adds up to the figure. */
  parts: { name: string; kg: DecimalString; cardKey: string | null }[];
  result: string | null;
  note: string | null;
};

export type FigureId = 'total' | Scope | 'perPerson' | 'estimated' | 'biogenic' | 'market_based';

const exactKg = (kg: DecimalString, t: Translate): string => t(texts.exactKg, { kg: formatExact(kg) });

export const breakdownOf = (figure: FigureId, inventory: Inventory, summary: Summary, t: Translate): Breakdown => {
  const { assessment, footprint } = inventory;
  const totalKg = formatExact(summary.totalKg);
  const partsOf = (field: 'kg' | 'estimatedKg' | 'biogenicKg', keep: (card: Card) => boolean): Breakdown['parts'] =>
    summary.sources
      .filter(({ card }) => keep(card))
      .map(({ card }) => ({ name: cardName(card, footprint.cards, t), kg: card[field], cardKey: card.key }));
  const beside = summary.beside.find(({ key }) => key === figure);
  switch (figure) {
    case 'total': {
      const parts = summary.scopes.flatMap(({ name, kg }) => (kg === null ? [] : { name, kg, cardKey: null }));
      return { title: t(texts.total), parts, result: exactKg(summary.totalKg, t), note: summary.scopesNote };
    }
    case 'perPerson': {
      const people = formatExact(String(assessment.employeeCount));
      const result = t(texts.perPersonWorking, { totalKg, people, kg: formatExact(summary.perPersonKg) });
      return { title: t(texts.perPerson), parts: [], result, note: t(texts.perPersonNote) };
    }
    case 'estimated': {
      const share = formatShare(footprint.estimatedKg, summary.totalKg);
      return {
        title: t(texts.estimatedShare),
        parts: partsOf('estimatedKg', (card) => card.estimatedKg !== '0'),
        result: t(texts.estimatedWorking, { kg: formatExact(footprint.estimatedKg), totalKg, share }),
        note: t(texts.estimatedNote),
      };
    }
    case 'biogenic':
      return {
        title: beside?.name ?? '',
        parts: partsOf('biogenicKg', (card) => card.biogenicKg !== '0'),
        result: `${formatQuantity(footprint.biogenicKg, 'kg', t)} CO₂`,
        note: t(texts.biogenicNote),
      };
    case 'market_based': {
      const { scope2Kg } = footprint;
      const kg = beside?.kg ?? scope2Kg;
      const coveredKg = formatExact(new Exact(scope2Kg).minus(kg));
      const result = t(texts.marketBasedWorking, { scope2Kg: formatExact(scope2Kg), coveredKg, kg: formatExact(kg) });
      return { title: beside?.name ?? '', parts: [], result, note: t(texts.marketBasedNote) };
    }
    default: {
      const { name = '', kg = null } = summary.scopes.find(({ scope }) => scope === figure) ?? {};
      const parts = partsOf('kg', (card) => card.source.scope === figure);
      if (kg === null) return { title: name, parts, result: null, note: t(texts.scopeNotAssessed) };
      return { title: name, parts, result: exactKg(kg, t), note: parts.length > 0 ? null : t(texts.scopeEmpty) };
    }
  }
};

export const changeBreakdown = (
  title: string,
  { beforeKg, afterKg, deltaKg }: Pick<SourceChange, 'beforeKg' | 'afterKg' | 'deltaKg'>,
  t: Translate,
): Breakdown => ({
  title,
  parts: [],
  result: t(texts.changeWorking, {
    afterKg: formatExact(afterKg ?? '0'),
    beforeKg: formatExact(beforeKg ?? '0'),
    deltaKg: formatExact(deltaKg).replace('-', '−'),
  }),
  note: null,
});
