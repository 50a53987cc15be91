import { isEmpty, type Card } from '../../calculation/card';
import { percentOf, sum, tonnesOf, type DecimalString } from '../../calculation/decimal';
import { formatQuantity } from '../../calculation/workingText';
import { SCOPE3_CATEGORIES, scope3Number } from '../../catalog/catalog';
import { reportTexts, resultTexts } from '../../i18n/report';
import { summaryTexts } from '../../i18n/summary';
import { categoryTexts, scopeTexts, terms } from '../../i18n/terms';
import { splitByGas } from '../gases';
import { columnsOf, present, type Cell, type ReportContext, type Section } from '../section';

// Whole grams: an office's N₂O is well under a kilogram.
const GAS_TONNE_PLACES = 6;

export const gasSection = ({ inventory: { footprint }, t }: ReportContext): Section => {
  const { gases, notSplitKg, roundingKg } = splitByGas(footprint);
  const remainder = (name: string, kg: DecimalString): Cell[][] => (kg === '0' ? [] : [[name, { kg }, '']]);
  const rows = [
    ...gases.map(({ name, emitted }): Cell[] =>
      emitted
        ? [name, { kg: emitted.kg }, { number: tonnesOf(emitted.massKg).toFixed(), places: GAS_TONNE_PLACES }]
        : [name, t(reportTexts.noneReported), ''],
    ),
    ...remainder(t(resultTexts.notSplit), notSplitKg),
    ...remainder(t(resultTexts.gasRounding), roundingKg),
  ];
  return {
    title: t(resultTexts.byGas),
    table: {
      columns: columnsOf(t, { gas: 'text', tonnes: 'amount', gasTonnes: 'number' }),
      rows,
      total: [t(reportTexts.scopeTotal, { scope: t(scopeTexts[1]) }), { kg: footprint.scope1Kg }, ''],
    },
    notes: present([
      notSplitKg !== '0' && t(resultTexts.notSplitNote),
      roundingKg !== '0' && t(resultTexts.gasRoundingNote),
    ]),
  };
};

export const scope2Section = ({ inventory: { footprint }, summary, t }: ReportContext): Section => {
  const { scope2Kg, marketBasedScope2Kg } = footprint;
  return {
    title: t(resultTexts.scope2),
    table: {
      columns: columnsOf(t, { item: 'text', tonnes: 'amount' }),
      rows: [
        [t(reportTexts.locationBased), { kg: scope2Kg }],
        ...(marketBasedScope2Kg === null ? [] : [[t(summaryTexts.marketBased), { kg: marketBasedScope2Kg }]]),
      ],
    },
    notes: [
      t(marketBasedScope2Kg === null ? resultTexts.noMarketBased : resultTexts.marketBasedNote),
      ...summary.memos.map(
        ({ source, baseQuantity }) => `${t(source.name)}: ${formatQuantity(baseQuantity, source.baseUnit, t)}`,
      ),
    ],
  };
};

/** What rests on the organization's or a supplier's own figure, and not on a published average. */
const ownDataKg = ({ source, lines }: Card): DecimalString[] =>
  lines.filter((line) => line.ownFactorSource !== null || source.baseUnit === 'kg-CO2e').map((line) => line.kg);

export const categorySection = ({ inventory: { assessment, footprint }, summary, t }: ReportContext): Section => {
  const assessed = assessment.scopeMode === '123';
  const rows = SCOPE3_CATEGORIES.map((category): Cell[] => {
    const name = `${scope3Number(category)}. ${t(categoryTexts[category])}`;
    if (!assessed) return [name, t(terms.notAssessed), '', '', t(resultTexts.outsideMode)];
    const cards = footprint.cards.filter((card) => card.category === category);
    const filled = cards.filter((card) => !isEmpty(card));
    const sources = cards.map((card) => t(card.source.name)).join('; ');
    if (filled.length === 0) {
      const reasons = summary.exclusions.filter((excluded) => excluded.category === category);
      const worded = reasons.map(({ subject, reason }) => (reasons.length > 1 ? `${subject}: ${reason}` : reason));
      const why = worded.join('\n') || t(resultTexts.nothingEntered);
      return cards.length > 0
        ? [name, t(reportTexts.noValue), '', '', sources]
        : [name, t(reportTexts.excluded), '', '', why];
    }
    const kg = sum(filled.map((card) => card.kg)).toFixed();
    const share = (partsKg: DecimalString[]): Cell => ({ percent: percentOf(sum(partsKg), kg, 1) });
    return [name, { kg }, share(filled.map((card) => card.estimatedKg)), share(filled.flatMap(ownDataKg)), sources];
  });
  return {
    title: t(resultTexts.byCategory),
    table: {
      columns: columnsOf(t, {
        category: 'text',
        tonnes: 'amount',
        estimated: 'number',
        ownData: 'number',
        basis: 'text',
      }),
      rows,
      total: [
        t(reportTexts.scopeTotal, { scope: t(scopeTexts[3]) }),
        assessed ? { kg: footprint.scope3Kg } : t(terms.notAssessed),
        '',
        '',
        '',
      ],
    },
    notes: present([assessed && t(resultTexts.categoryShares)]),
  };
};
