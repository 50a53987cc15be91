import { isCounted, isEmpty, type Card } from '../../calculation/card';
import { Exact, percentOf, sum, wholeTonnes, type DecimalString } from '../../calculation/decimal';
import { reportTexts, resultTexts, scopeMeaningTexts } from '../../i18n/report';
import { summaryTexts } from '../../i18n/summary';
import { categoryTexts, scopeTexts, terms } from '../../i18n/terms';
import type { Translate } from '../../i18n/text';
import { columnsOf, type Cell, type ReportContext, type Section } from '../section';
import { cardName } from '../summary';

/** "Scope 3 · Employee commuting". */
export const placeOf = ({ source, category }: Card, t: Translate): string =>
  `${t(scopeTexts[source.scope])} · ${t(categoryTexts[category])}`;

const allOf = (kg: DecimalString): Cell => ({ percent: percentOf(kg, kg, 1) });

export const scopesSection = ({ summary, t }: ReportContext): Section => ({
  title: t(resultTexts.byScope),
  table: {
    columns: columnsOf(t, { scope: 'text', tonnes: 'amount', share: 'number' }),
    rows: summary.scopes.map(({ scope, name, kg, percent }) => [
      `${name}: ${t(scopeMeaningTexts[scope])}`,
      kg === null ? t(terms.notAssessed) : { kg },
      percent === null ? '' : { percent },
    ]),
    total: [t(reportTexts.total), { kg: summary.totalKg }, allOf(summary.totalKg)],
  },
  notes: [t(resultTexts.gross)],
});

export const sourcesSection = ({ inventory: { footprint }, summary, t }: ReportContext): Section => ({
  title: t(resultTexts.bySource),
  table: {
    columns: columnsOf(t, { source: 'text', tonnes: 'amount', share: 'number', scope: 'text' }),
    rows: [
      ...summary.sources.map(({ card, name, percent }) => [name, { kg: card.kg }, { percent }, placeOf(card, t)]),
      ...footprint.cards
        .filter((card) => isCounted(card) && isEmpty(card))
        .map((card) => [cardName(card, footprint.cards, t), t(reportTexts.noValue), '', placeOf(card, t)]),
    ],
    total: [t(reportTexts.total), { kg: summary.totalKg }, allOf(summary.totalKg), ''],
  },
  notes: [],
});

export const apartSection = ({ inventory: { footprint }, t }: ReportContext): Section => {
  const gases = footprint.cards.filter((card) => card.source.countsTowards === 'non_kyoto' && !isEmpty(card));
  const names = gases.length > 0 ? ` (${gases.map((card) => t(card.source.name)).join(', ')})` : '';
  return {
    title: t(reportTexts.inNoTotal),
    table: {
      columns: columnsOf(t, { item: 'text', tonnes: 'amount' }),
      rows: [
        [t(summaryTexts.biogenic), { kg: footprint.biogenicKg }],
        [t(resultTexts.nonKyoto) + names, { kg: footprint.nonKyotoKg }],
      ],
    },
    notes: [t(resultTexts.apartNote)],
  };
};

export const intensitySection = ({ inventory: { footprint }, summary, t }: ReportContext): Section => {
  const recordedKg = new Exact(footprint.totalKg).minus(footprint.estimatedKg).toFixed();
  return {
    title: t(resultTexts.intensity),
    table: {
      columns: columnsOf(t, { item: 'text', tonnes: 'amount', share: 'number' }),
      rows: [
        [t(resultTexts.perPerson), { kg: summary.perPersonKg }, ''],
        [t(resultTexts.fromRecords), { kg: recordedKg }, { percent: percentOf(recordedKg, footprint.totalKg, 1) }],
        [t(resultTexts.fromEstimates), { kg: footprint.estimatedKg }, { percent: summary.estimatedPercent }],
      ],
    },
    notes: [],
  };
};

export const tgoSection = ({ summary, t }: ReportContext): Section => ({
  title: t(resultTexts.tgo),
  table: {
    columns: columnsOf(t, { scope: 'text', wholeTonnes: 'number' }),
    rows: summary.scopes.map(({ name, kg }) => [
      name,
      kg === null ? t(terms.notAssessed) : { number: wholeTonnes(kg) },
    ]),
    total: [t(reportTexts.total), { number: sum(summary.scopes.map(({ kg }) => wholeTonnes(kg ?? '0'))).toFixed() }],
  },
  notes: [t(resultTexts.tgoNote)],
});
