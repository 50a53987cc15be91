import { isCounted, isEmpty } from '../calculation/card';
import { Exact, percentOf, sum, type DecimalString } from '../calculation/decimal';
import { scopesOf } from '../calculation/footprint';
import { formatExact } from '../calculation/format';
import { scopeKg } from '../calculation/totals';
import type { Category, Scope } from '../catalog/types';
import type { Inventory, PeriodResult } from '../contract/assessments';
import { sameLength } from '../contract/periods';
import { defineTexts, type Text } from '../i18n/text';

/** Why a change between two periods may not be a change in what the organization did. */
export const differenceTexts = defineTexts({
  scopes: {
    en: 'Only one period covers Scope 3, so this compares Scopes 1 and 2.',
    th: 'มีเพียงช่วงเดียวที่ประเมินขอบเขตที่ 3 จึงเทียบเฉพาะขอบเขตที่ 1 และ 2',
  },
  length: { en: 'The periods differ in length.', th: 'สองช่วงนี้ยาวไม่เท่ากัน' },
  factors: {
    en: 'The periods use different editions of the factors.',
    th: 'สองช่วงนี้ใช้ค่าการปล่อยคนละฉบับ',
  },
  boundary: {
    en: 'The periods count places and vehicles by different rules.',
    th: 'สองช่วงนี้ใช้เกณฑ์นับสถานที่และยานพาหนะต่างกัน',
  },
  sources: {
    en: 'Some sources were counted in one period only.',
    th: 'แหล่งปล่อยบางแหล่งถูกนับเพียงช่วงเดียว',
  },
});

export type Difference = keyof typeof differenceTexts;

type Totalled = Pick<PeriodResult, 'scopeMode' | `scope${Scope}Kg`>;

type TotalChange = {
  /** Those that both periods cover. */
  scopes: Scope[];
  beforeKg: DecimalString;
  afterKg: DecimalString;
  /** Negative for a fall. */
  deltaKg: string;
  /** Signed, with one decimal. Null when the earlier figure is 0. */
  percent: string | null;
};

/** A null figure means that the source was not counted in that period. */
export type SourceChange = {
  key: string;
  name: Text;
  scope: Scope;
  /** Given where the key names another category than the source's usual one. */
  category: Category | null;
  beforeKg: DecimalString | null;
  afterKg: DecimalString | null;
  deltaKg: string;
};

/** `sources` has the largest change first. */
export type Change = TotalChange & { earlier: PeriodResult; sources: SourceChange[]; caveats: Text[] };

export const totalChange = (current: Totalled, earlier: Totalled): TotalChange => {
  const scopes = scopesOf(current.scopeMode === earlier.scopeMode ? current.scopeMode : '12');
  const before = sum(scopes.map((scope) => scopeKg(earlier, scope)));
  const after = sum(scopes.map((scope) => scopeKg(current, scope)));
  const delta = after.minus(before);
  return {
    scopes,
    beforeKg: before.toFixed(),
    afterKg: after.toFixed(),
    deltaKg: delta.toFixed(),
    percent: before.isZero() ? null : percentOf(delta, before, 1),
  };
};

/** "↓ 6.3%". */
export const formatChange = (percent: string): string => {
  const size = `${formatExact(percent.replace('-', ''))}%`;
  if (new Exact(percent).isZero()) return size;
  return `${percent.startsWith('-') ? '↓' : '↑'} ${size}`;
};

/** How the two periods were set up differently in Step 1. */
export const differencesFrom = ({ assessment }: Pick<Inventory, 'assessment'>, earlier: PeriodResult): Difference[] => {
  const differs = {
    scopes: assessment.scopeMode !== earlier.scopeMode,
    length: !sameLength(assessment, earlier),
    factors: assessment.factorVersion !== earlier.factorVersion,
    boundary: assessment.boundary !== earlier.boundary,
  };
  return (Object.keys(differs) as (keyof typeof differs)[]).filter((difference) => differs[difference]);
};

export const changeFrom = (inventory: Pick<Inventory, 'assessment' | 'footprint'>, earlier: PeriodResult): Change => {
  const { assessment, footprint } = inventory;
  const total = totalChange({ ...footprint, scopeMode: assessment.scopeMode }, earlier);
  const before = new Map(earlier.cards.filter((card) => card.counted).map((card) => [card.key, card]));
  const after = new Map(
    footprint.cards
      .filter((card) => isCounted(card) && !isEmpty(card))
      .map(({ key, source, kg }) => [key, { key, name: source.name, scope: source.scope, kg }]),
  );
  const sources = [...new Map([...before, ...after]).values()]
    .filter(({ scope }) => total.scopes.includes(scope))
    .map(({ key, name, scope }): SourceChange => {
      const [beforeKg, afterKg] = [before.get(key)?.kg ?? null, after.get(key)?.kg ?? null];
      const category = (key.split(':')[1] ?? null) as Category | null;
      const deltaKg = new Exact(afterKg ?? 0).minus(beforeKg ?? 0).toFixed();
      return { key, name, scope, category, beforeKg, afterKg, deltaKg };
    })
    .sort((a, b) => new Exact(b.deltaKg).abs().comparedTo(new Exact(a.deltaKg).abs()));
  const differences = differencesFrom(inventory, earlier);
  if (sources.some(({ beforeKg, afterKg }) => beforeKg === null || afterKg === null)) differences.push('sources');
  return { ...total, earlier, sources, caveats: differences.map((difference) => differenceTexts[difference]) };
};
