import { isCounted, isEmpty, type Card } from '../calculation/card';
import { Exact, percentOf, quotient, type DecimalString, type Figure } from '../calculation/decimal';
import type { Footprint } from '../calculation/footprint';
import { defineTexts, type Translate } from '../i18n/text';

const texts = defineTexts({
  only: { en: '%{name} is your whole footprint.', th: 'การปล่อยทั้งหมดมาจาก %{name}' },
  dominates: {
    en: '%{name} is %{share} of your footprint.',
    th: '%{name} คิดเป็น %{share} ของการปล่อยทั้งหมด',
  },
  leads: {
    en: '%{name} is your largest source at %{share}, then %{second} at %{secondShare}.',
    th: 'แหล่งที่ปล่อยมากที่สุดคือ %{name} (%{share}) รองลงมาคือ %{second} (%{secondShare})',
  },
  estimated: { en: '%{share} of the total is estimated.', th: 'และ %{share} ของยอดรวมเป็นค่าประมาณ' },
  nothing: { en: 'Nothing entered adds to the footprint.', th: 'ยังไม่มีรายการที่นับเข้าคาร์บอนฟุตพริ้นท์' },
});

/** The sources that add to the total and have a quantity, largest first. */
export const rankedCards = ({ cards }: Pick<Footprint, 'cards'>): Card[] =>
  cards.filter((card) => isCounted(card) && !isEmpty(card)).sort((a, b) => new Exact(b.kg).comparedTo(a.kg));

export const perPersonKg = ({ totalKg, employeeCount }: { totalKg: Figure; employeeCount: number }): DecimalString =>
  quotient(totalKg, String(employeeCount)).toFixed();

/** A whole percentage that reads 0% only for nothing and 100% only for everything. */
export const formatShare = (part: Figure, whole: Figure): string => {
  const percent = percentOf(part, whole);
  if (percent === '0' && !new Exact(part).isZero()) return '<1%';
  return percent === '100' && !new Exact(part).equals(whole) ? '>99%' : `${percent}%`;
};

/** What dominates, and how much is estimated. */
export const summarize = (footprint: Footprint, t: Translate): string => {
  const { totalKg, estimatedKg } = footprint;
  const [first, second] = rankedCards(footprint).filter((card) => card.kg !== '0');
  if (!first) return t(texts.nothing);
  const lead = { name: t(first.source.name), share: formatShare(first.kg, totalKg) };
  const estimate = estimatedKg === '0' ? '' : ` ${t(texts.estimated, { share: formatShare(estimatedKg, totalKg) })}`;
  if (!second) return t(texts.only, lead) + estimate;
  if (new Exact(first.kg).times(2).greaterThan(totalKg)) return t(texts.dominates, lead) + estimate;
  const next = { second: t(second.source.name), secondShare: formatShare(second.kg, totalKg) };
  return t(texts.leads, { ...lead, ...next }) + estimate;
};
