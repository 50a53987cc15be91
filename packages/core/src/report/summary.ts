import { isEmpty, type Card } from '../calculation/card';
import { percentOf, type DecimalString } from '../calculation/decimal';
import { scopesOf } from '../calculation/footprint';
import { roundingDiffers } from '../calculation/format';
import { scopeKg } from '../calculation/totals';
import type { Scope } from '../catalog/types';
import type { Inventory, PeriodResult } from '../contract/assessments';
import { isFullYear } from '../contract/periods';
import { changeFrom, type Change } from '../guidance/change';
import { exclusionsOf, type Exclusion } from '../guidance/exclusions';
import { perPersonKg, rankedCards, summarize } from '../guidance/insights';
import { reductionsOf, type Reduction } from '../guidance/reductions';
import { summaryTexts } from '../i18n/summary';
import { categoryTexts, scopeTexts } from '../i18n/terms';
import { translators, type Locale, type Translate } from '../i18n/text';

/** The result as a whole. It reads no entry's details, so a screen can build it on every change. */
export type Summary = {
  draft: boolean;
  totalKg: DecimalString;
  headline: string;
  perPersonKg: DecimalString;
  estimatedPercent: DecimalString;
  /** All three. The figures are null for a scope that was not assessed. */
  scopes: { scope: Scope; name: string; kg: DecimalString | null; percent: DecimalString | null }[];
  /** The sources in the total, largest first. */
  sources: { card: Card; name: string; percent: DecimalString }[];
  /** Says why the rounded scopes, or sources, do not add up to the total. Null when they do. */
  scopesNote: string | null;
  sourcesNote: string | null;
  /** Figures that are reported beside the scopes and are in no total. */
  beside: { key: string; name: string; kg: DecimalString; cardKey: string | null }[];
  memos: Card[];
  change: Change | null;
  /** Null also when this period is not a full year, since the two would not compare. */
  baseYearChange: Change | null;
  exclusions: Exclusion[];
  reductions: Reduction[];
};

/** A source that can serve several categories is named with the one that it serves here. */
export const cardName = ({ source, category }: Card, cards: readonly Card[], t: Translate): string =>
  cards.some((other) => other.source.id === source.id && other.category !== category)
    ? `${t(source.name)} (${t(categoryTexts[category])})`
    : t(source.name);

export const buildSummary = (inventory: Inventory, locale: Locale): Summary => {
  const t = translators[locale];
  const { assessment, footprint } = inventory;
  const { cards, totalKg, biogenicKg, marketBasedScope2Kg } = footprint;
  const share = (kg: DecimalString): DecimalString => percentOf(kg, totalKg, 1);
  const noteOn = (partsKg: DecimalString[]): string | null =>
    roundingDiffers(partsKg) ? t(summaryTexts.rounding) : null;
  const since = (earlier: PeriodResult | null): Change | null => earlier && changeFrom(inventory, earlier);
  const assessed = scopesOf(assessment.scopeMode);
  const ranked = rankedCards(footprint);
  const filled = cards.filter((card) => !isEmpty(card));

  return {
    draft: assessment.status === 'draft',
    totalKg,
    headline: summarize(footprint, t),
    perPersonKg: perPersonKg({ totalKg, employeeCount: assessment.employeeCount }),
    estimatedPercent: share(footprint.estimatedKg),
    scopes: scopesOf('123').map((scope) => {
      const kg = assessed.includes(scope) ? scopeKg(footprint, scope) : null;
      return { scope, name: t(scopeTexts[scope]), kg, percent: kg && share(kg) };
    }),
    sources: ranked.map((card) => ({ card, name: cardName(card, cards, t), percent: share(card.kg) })),
    scopesNote: noteOn(assessed.map((scope) => scopeKg(footprint, scope))),
    sourcesNote: noteOn(ranked.map((card) => card.kg)),
    beside: [
      ...(biogenicKg === '0'
        ? []
        : [{ key: 'biogenic', name: t(summaryTexts.biogenic), kg: biogenicKg, cardKey: null }]),
      ...filled
        .filter((card) => card.source.countsTowards === 'non_kyoto')
        .map(({ key, source, kg }) => ({ key, name: t(source.name), kg, cardKey: key })),
      ...(marketBasedScope2Kg === null
        ? []
        : [{ key: 'market_based', name: t(summaryTexts.marketBased), kg: marketBasedScope2Kg, cardKey: null }]),
    ],
    memos: filled.filter((card) => card.source.countsTowards === 'memo'),
    change: since(inventory.previous),
    baseYearChange: isFullYear(assessment) ? since(inventory.baseYear) : null,
    exclusions: inventory.final?.exclusions[locale] ?? exclusionsOf(inventory, t),
    reductions: reductionsOf(footprint),
  };
};
