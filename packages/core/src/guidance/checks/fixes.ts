import { cardKey } from '../../calculation/card';
import { Exact, product, quotient } from '../../calculation/decimal';
import { toBaseOf } from '../../calculation/line';
import { ELECTRICITY } from '../../catalog/catalog';
import type { Category } from '../../catalog/types';
import type { Entry, EntryInput } from '../../contract/entries';
import { defineTexts, type Text } from '../../i18n/text';
import { unitTexts, type UnitId } from '../../i18n/units';
import { calculatorsFor } from '../calculators/calculators';
import type { FindingKind } from './raise';
import { describeBill, quantityOf, type Subject } from './subject';

/** A way out of a finding, as data: the screen only carries it out. */
export type Fix = { label: string } & (
  | { kind: 'open'; cardKey: string; entryId?: string; tool?: string }
  | { kind: 'change'; entryIds: string[]; patch: Partial<Pick<EntryInput, 'quantity' | 'unit' | 'ownFactor'>> }
  | { kind: 'remove'; entryIds: string[] }
  | { kind: 'add' | 'removeSource'; cardKey: string }
  | { kind: 'question'; questionId?: string }
  | { kind: 'period' }
);

const texts = defineTexts({
  openEntry: { en: 'Open this entry', th: 'เปิดรายการนี้' },
  openCard: { en: 'See the entries', th: 'ดูรายการทั้งหมด' },
  changeUnit: { en: 'It is in %{unit}', th: 'แก้หน่วยเป็น %{unit}' },
  changeQuantity: { en: 'It should be %{quantity}', th: 'แก้เป็น %{quantity}' },
  remove: { en: 'Remove %{bill}', th: 'ลบ %{bill}' },
  removeCopy: { en: 'Keep only one', th: 'เก็บไว้รายการเดียว' },
  removeEstimate: { en: 'Remove the estimate', th: 'ลบค่าประมาณ' },
  removeSource: { en: 'Remove this source', th: 'ลบแหล่งนี้ออก' },
  estimate: { en: 'Estimate from the other bills', th: 'ประมาณจากบิลใบอื่น' },
  enterMonths: { en: 'Enter the months', th: 'กรอกรายเดือน' },
  addBill: { en: 'Add the bill', th: 'เพิ่มบิล' },
  recalculate: { en: 'Go and recalculate', th: 'ไปคำนวณใหม่' },
  catalogFactor: { en: 'Use the app’s factor', th: 'ใช้ค่าการปล่อยของแอป' },
  earlierFactor: { en: 'Use the earlier grid factor', th: 'ใช้ค่าการปล่อยไฟฟ้าฉบับก่อน' },
  add: { en: 'Add “%{name}”', th: 'เพิ่ม “%{name}”' },
  questions: { en: 'Go to the questions', th: 'ไปที่คำถาม' },
  answer: { en: 'Answer it now', th: 'ตอบคำถามนี้' },
  period: { en: 'Check Step 1', th: 'ตรวจขั้นที่ 1' },
});

type Offer = (subject: Subject) => Fix[];

const open: Offer = ({ card, entries: [first, second], t }) => {
  if (!card) return [];
  const entryId = second ? undefined : first?.id;
  return [{ kind: 'open', label: t(entryId ? texts.openEntry : texts.openCard), cardKey: card.key, entryId }];
};

const openFirst: Offer = (subject) => open({ ...subject, entries: subject.entries.slice(0, 1) });

const openWith =
  (label: Text, tool?: string): Offer =>
  ({ card, details: { entryId }, t }) =>
    card
      ? [{ kind: 'open', label: t(label), cardKey: card.key, entryId: tool === 'bill' ? undefined : entryId, tool }]
      : [];

/** Those of these calculators that fit the source, each to redo the finding's one entry. */
const calculators =
  (...ids: string[]): Offer =>
  ({ card, entries: [entry, second], t }) =>
    card && entry && !second && !entry.working
      ? calculatorsFor(card.source, card.category)
          .filter(({ id }) => ids.includes(id))
          .map(({ id, title }) => ({ kind: 'open', label: t(title), cardKey: card.key, entryId: entry.id, tool: id }))
      : [];

/** Units that are taken for each other, the larger first. */
const LOOK_ALIKES: [UnitId, UnitId][] = [
  ['MWh', 'kWh'],
  ['GWh', 'MWh'],
  ['GJ', 'MJ'],
  ['m3', 'L'],
  ['t', 'kg'],
  ['kg', 'g'],
  ['t-CO2e', 'kg-CO2e'],
  ['tonne-km', 'kg-km'],
  ['ream-A4-80-gsm', 'sheet-A4-80-gsm'],
  ['USD', 'THB'],
];

/** The same figures in a look-alike unit, where `fits` says that the result would be ordinary. */
const otherUnit = (subject: Subject, fits: (times: Exact) => boolean): Fix[] => {
  const { source, entries, t } = subject;
  const unit = entries[0]?.unit;
  if (!source || !unit || entries.some((entry) => entry.unit !== unit || entry.working)) return [];
  return LOOK_ALIKES.flatMap(([larger, smaller]) => (unit === larger ? [smaller] : unit === smaller ? [larger] : []))
    .filter((other) => source.allowedUnits.some((allowed) => allowed.unit === other))
    .filter((other) => fits(quotient(toBaseOf(source, other), toBaseOf(source, unit))))
    .map((other) => ({
      kind: 'change',
      label: t(texts.changeUnit, { unit: t(unitTexts[other].name) }),
      entryIds: entries.map(({ id }) => id),
      patch: { unit: other },
    }));
};

const unitWithinLimit =
  (side: 'lte' | 'gte'): Offer =>
  (subject) =>
    otherUnit(subject, (times) => times.times(subject.card?.baseQuantity ?? 0)[side](subject.details.limit ?? 0));

/** The unit, or else the shift of the decimal point, that brings an outlier back among the others. */
const backToUsual: Offer = (subject) => {
  const { details, entries, t } = subject;
  const [entry] = entries as [Entry?];
  const fits = (times: Exact): boolean => {
    const [size, usual] = [times.times(details.size ?? 0), new Exact(details.usual ?? 0)];
    return size.lte(usual.times(3)) && size.times(3).gte(usual);
  };
  const units = otherUnit(subject, fits);
  const shift = ['0.001', '0.01', '0.1', '100', '1000'].find((times) => fits(new Exact(times)));
  if (units.length > 0 || !shift || !entry?.quantity || entry.working) return units;
  const quantity = product(entry.quantity, shift);
  if (quantity.decimalPlaces() > 2 || quantity.gt('1e12')) return [];
  const patch = { quantity: quantity.toFixed() };
  const label = t(texts.changeQuantity, { quantity: quantityOf({ ...entry, ...patch }, t) });
  return [{ kind: 'change', label, entryIds: [entry.id], patch }];
};

const remove =
  (label: Text, pick: (subject: Subject) => string[]): Offer =>
  (subject) => [{ kind: 'remove', label: subject.t(label), entryIds: pick(subject) }];

const idsOf = (entries: readonly Entry[]): string[] => entries.map(({ id }) => id);

/** The copy that stays is the one with the most evidence. */
const copies = ({ entries }: Subject): string[] => {
  const weight = (entry: Entry): number => entry.documentIds.length * 2 + (entry.note ? 1 : 0);
  return idsOf([...entries].sort((a, b) => weight(b) - weight(a)).slice(1));
};

const removeEach =
  (most: number): Offer =>
  ({ entries, locale, t }) =>
    entries.slice(0, most).map((entry) => ({
      kind: 'remove',
      label: t(texts.remove, { bill: describeBill(entry, locale) }),
      entryIds: [entry.id],
    }));

const removeSource: Offer = ({ card, t }) =>
  card ? [{ kind: 'removeSource', label: t(texts.removeSource), cardKey: card.key }] : [];

const catalogFactor: Offer = ({ entries, t }) => [
  { kind: 'change', label: t(texts.catalogFactor), entryIds: idsOf(entries), patch: { ownFactor: null } },
];

const earlierGridFactor: Offer = ({ inventory, t }) => {
  const card = inventory.footprint.cards.find(({ key }) => key === ELECTRICITY);
  const factor = card?.source.previousKgCO2ePerBaseUnit;
  const entryIds = card?.lines.filter((line) => !line.ownFactorSource).map((line) => line.entryId) ?? [];
  if (!card || !factor || entryIds.length === 0) return [];
  const ownFactor = { kgCO2ePerBaseUnit: factor, source: card.source.citation.publisher };
  return [{ kind: 'change', label: t(texts.earlierFactor), entryIds, patch: { ownFactor } }];
};

const add: Offer = ({ source, details, t }) => {
  const category = (details.category ?? null) as Category | null;
  return source
    ? [{ kind: 'add', label: t(texts.add, { name: t(source.name) }), cardKey: cardKey(source, category) }]
    : [];
};

const question: Offer = ({ details: { questionId }, t }) => [
  { kind: 'question', label: t(questionId ? texts.answer : texts.questions), questionId },
];

const period: Offer = ({ t }) => [{ kind: 'period', label: t(texts.period) }];

const notUse = calculators('baht_price', 'meter_readings');

const OFFERS: Record<FindingKind, Offer[]> = {
  outsidePeriod: [openFirst, removeEach(1), period],
  sameBill: [remove(texts.removeCopy, copies), open],
  sameFile: [open, removeEach(2)],
  farAbove: [backToUsual, open, notUse],
  farBelow: [backToUsual, open],
  looksLikeBaht: [open, calculators('baht_price')],
  meterReadings: [open],
  tooLarge: [unitWithinLimit('lte'), open, notUse, period],
  tooSmall: [unitWithinLimit('gte'), open, period],
  tooShort: [calculators('flights', 'commuting', 'people_days'), open],
  nothingUsed: [open, calculators('floor_share', 'floor_area')],
  tooCheap: [openFirst, notUse],
  tooDear: [openFirst, calculators('time_of_use')],
  totalBesideBills: [openFirst, removeEach(1)],
  twoTotals: [openFirst, removeEach(2)],
  estimateBesideBill: [remove(texts.removeEstimate, ({ entries }) => idsOf(entries)), open],
  overlappingBills: [openFirst],
  fuelAndDistance: [open, removeSource],
  twoSources: [open, removeSource],
  missingMonths: [openWith(texts.estimate, 'missing_months'), openWith(texts.enterMonths, 'months')],
  missingDays: [openWith(texts.addBill, 'bill'), openWith(texts.estimate, 'missing_months')],
  staleEstimate: [openWith(texts.recalculate)],
  wholeCharge: [open],
  largeTopUp: [open],
  pounds: [openFirst],
  farFactor: [openFirst, catalogFactor],
  productFactor: [catalogFactor, openFirst],
  certificatesAboveUse: [open],
  roseSharply: [open],
  fellSharply: [open],
  sameAsBefore: [open],
  noElectricity: [add],
  leasedElectricity: [add],
  noFleet: [question],
  noWaste: [add],
  droppedSource: [add],
  notSure: [question],
  earlyPeriod: [earlierGridFactor, period],
  unlikePeriods: [period],
};

export const fixesFor = (kind: FindingKind, subject: Subject): Fix[] => OFFERS[kind].flatMap((offer) => offer(subject));
