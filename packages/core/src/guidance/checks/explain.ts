import { formatDate, formatRange } from '../../calculation/dateText';
import { rangeOf } from '../../calculation/dates';
import { Exact, quotient } from '../../calculation/decimal';
import { formatExact, formatRounded } from '../../calculation/format';
import { formatFactor, formatQuantity } from '../../calculation/workingText';
import { ELECTRICITY } from '../../catalog/catalog';
import type { Inventory } from '../../contract/assessments';
import type { Finding } from '../../contract/responses';
import { defineTexts, type Locale } from '../../i18n/text';
import { unitTexts } from '../../i18n/units';
import { differenceTexts, type Difference } from '../change';
import { QUESTIONS } from '../questions/questions';
import type { Question } from '../questions/types';
import { fixesFor, type Fix } from './fixes';
import { kindOfFinding } from './raise';
import { describeBill, quantityOf, subjectOf, type Subject } from './subject';
import { findingWording } from './wording';

const texts = defineTexts({
  assessment: { en: 'The assessment', th: 'การประเมิน' },
  andMore: { en: '%{list} and %{count} more', th: '%{list} และอีก %{count} รายการ' },
  and: { en: '%{list} and %{last}', th: '%{list} และ %{last}' },
  atSite: { en: ' at %{site}', th: ' ที่ %{site}' },
  price: { en: '%{price} baht/%{unit}', th: '%{price} บาท/%{unit}' },
  timeBands: {
    en: 'Add on-peak and off-peak together, and leave out the kW of demand.',
    th: 'ให้รวมหน่วย On Peak กับ Off Peak และไม่ใช้ค่า kW',
  },
  packs: {
    en: 'Check the unit: a count of cylinders, drums or cubic metres is not kg or litres.',
    th: 'ลองตรวจหน่วยอีกครั้ง จำนวนถังหรือจำนวนคิวไม่ใช่กิโลกรัมหรือลิตร',
  },
});

export type Explanation = {
  /** The source's name, or "The assessment". */
  subject: string;
  /** What looks wrong. */
  title: string;
  why: string;
  /** Likeliest first. */
  fixes: Fix[];
};

const MOST_LISTED = 3;

const listOf = (items: string[], total: number, { t }: Subject): string => {
  if (total > items.length) return t(texts.andMore, { list: items.join(', '), count: total - items.length });
  const [last = '', ...rest] = [...items].reverse();
  return rest.length > 0 ? t(texts.and, { list: rest.reverse().join(', '), last }) : last;
};

/** In the source's base unit. A figure that we worked out is rounded, so that it does not look like one of hers. */
const amountOf = (figure: string | undefined, { source, t }: Subject, digits?: number): string => {
  const value = new Exact(figure ?? 0);
  const shown = digits ? value.toSignificantDigits(digits) : value.toDecimalPlaces(6);
  return source ? formatQuantity(shown, source.baseUnit, t) : '';
};

const factorOf = (factor: string | undefined, { source, t }: Subject): string =>
  source && factor ? formatFactor(factor, source, t) : '';

const questionOf = ({ details }: Subject): Question | undefined =>
  QUESTIONS.find(({ id }) => id === details.questionId);

/** What each placeholder of the wording stands for. Any other is a detail, printed as it is. */
const VALUES: Record<string, (subject: Subject) => string> = {
  bill: ({ entries: [entry], locale }) => (entry ? describeBill(entry, locale) : ''),
  bills: (subject) => {
    const listed = subject.entries.slice(0, MOST_LISTED).map((entry) => describeBill(entry, subject.locale));
    return listOf(listed, subject.entries.length, subject);
  },
  count: ({ entries }) => String(entries.length),
  quantity: ({ entries: [entry], t }) => (entry ? quantityOf(entry, t) : ''),
  amount: (subject) => {
    const [only, second] = subject.entries;
    return only && !second ? quantityOf(only, subject.t) : amountOf(subject.card?.baseQuantity, subject);
  },
  usual: (subject) => amountOf(subject.details.usual, subject, 3),
  perPerson: (subject) => amountOf(subject.details.perPerson, subject, 3),
  before: (subject) => amountOf(subject.details.before, subject),
  limit: (subject) => amountOf(subject.details.limit, subject),
  people: ({ details }) => formatExact(details.people ?? ''),
  times: ({ details: { size, usual, amount, before } }) =>
    formatExact(quotient(size ?? amount ?? '0', usual ?? before ?? '1').toSignificantDigits(2)),
  price: ({ details, source, t }) =>
    t(texts.price, {
      price: formatRounded(new Exact(details.price ?? 0).toSignificantDigits(3), 6),
      unit: source ? t(unitTexts[source.baseUnit].symbol) : '',
    }),
  factor: (subject) => factorOf(subject.details.factor, subject),
  catalogFactor: (subject) => factorOf(subject.source?.kgCO2ePerBaseUnit, subject),
  site: ({ details, entries: [entry], t }) => {
    const site = details.site ?? entry?.site;
    return site ? t(texts.atSite, { site }) : '';
  },
  months: (subject) => {
    const gaps = (subject.details.gaps ?? '').split(',').map((gap) => gap.split('/'));
    const listed = gaps.map(([from = '', to = '']) => formatRange({ from, to }, subject.locale));
    return listOf(listed, listed.length, subject);
  },
  other: ({ inventory, details, t }) => {
    const other = inventory.footprint.cards.find(({ key }) => key === details.other);
    return other ? t(other.source.name) : '';
  },
  period: ({ inventory, locale }) => formatRange(rangeOf(inventory.assessment), locale),
  earlier: ({ inventory: { previous }, locale }) => (previous ? formatRange(rangeOf(previous), locale) : ''),
  since: ({ details, locale }) => formatDate(details.since ?? '', locale),
  differences: ({ details, t }) =>
    ((details.differences ?? '').split(',') as Difference[]).map((each) => t(differenceTexts[each])).join(' '),
  question: (subject) => subject.t(questionOf(subject)?.ask ?? texts.assessment),
  whomToAsk: (subject) => subject.t(questionOf(subject)?.whomToAsk ?? { en: '', th: '' }),
  hint: ({ source, t }) => t(source?.id === ELECTRICITY ? texts.timeBands : texts.packs),
};

export const explainFinding = (finding: Finding, inventory: Inventory, locale: Locale): Explanation => {
  const kind = kindOfFinding(finding);
  const subject = subjectOf(finding, inventory, locale);
  const { t, source, details } = subject;
  const { title, why } = findingWording[kind];
  const names = [...(title[locale] + why[locale]).matchAll(/%\{(\w+)\}/g)].map(([, name = '']) => name);
  const values = Object.fromEntries(names.map((name) => [name, VALUES[name]?.(subject) ?? details[name] ?? '']));
  return {
    subject: t(source?.name ?? questionOf(subject)?.subject ?? texts.assessment),
    title: t(title, values),
    why: t(why, values),
    fixes: inventory.final ? [] : fixesFor(kind, subject),
  };
};
