import { formatDate } from '../calculation/dateText';
import { Exact, product, type Figure } from '../calculation/decimal';
import { formatExact, formatTonnes } from '../calculation/format';
import { groupBy } from '../calculation/groupBy';
import type { Inventory } from '../contract/assessments';
import { certificateKindsOf, type CertificateKind, type OffsetOrder } from '../contract/offsets';
import { formatBaht, formatCredits } from '../contract/pricing';
import { certificateKindTexts, certificateTexts as texts } from '../i18n/certificate';
import { aboutTexts, placesTexts, reportTexts, resultTexts } from '../i18n/report';
import { boundaryTexts, scopeModeTexts, terms } from '../i18n/terms';
import { translators, type Locale, type Translate } from '../i18n/text';
import { buildSummary, type Summary } from './summary';

export type CertificateFacts = {
  inventory: Inventory;
  order: Pick<OffsetOrder, 'type' | 'tonnes' | 'priceThbPerTonne' | 'amountThb' | 'paymentRef'>;
  number: string;
  issuedAt: string;
  /** No money moved and no credit was retired. */
  test: boolean;
};

export type Pair = [label: string, value: string];

export type CertificateBlock =
  | { kind: 'heading' | 'statement' | 'note'; text: string }
  /** `highlights` stand side by side in large type, `facts` are words and `figures` align right. */
  | { kind: 'highlights' | 'facts' | 'figures'; pairs: Pair[] };

/** One document in one language. The PDF and the app's preview only lay it out. */
export type CertificateDocument = {
  title: string;
  organization: string;
  /** These two go on every page. */
  number: string;
  notice: string | null;
  blocks: CertificateBlock[];
};

type Context = CertificateFacts & { locale: Locale; t: Translate; summary: Summary };

const inTonnes = (kg: Figure, t: Translate): string => t(texts.tonnes, { tonnes: formatTonnes(kg) });
const heading = (text: string): CertificateBlock => ({ kind: 'heading', text });
const notes = (...all: (string | null)[]): CertificateBlock[] =>
  all.flatMap((text) => (text ? { kind: 'note', text } : []));

const periodOf = ({ inventory: { assessment }, locale }: Context): { from: string; to: string } => ({
  from: formatDate(assessment.periodStart, locale, 'long'),
  to: formatDate(assessment.periodEnd, locale, 'long'),
});

const identity = (context: Context): Pair[] => {
  const { inventory, issuedAt, locale, t } = context;
  const { from, to } = periodOf(context);
  return [
    [t(aboutTexts.assessment), inventory.assessment.title],
    [t(texts.period), `${from} – ${to}`],
    [t(aboutTexts.scopes), t(scopeModeTexts[inventory.assessment.scopeMode])],
    [t(texts.issued), `${formatDate(issuedAt.slice(0, 10), locale, 'long')} ${issuedAt.slice(11, 16)} UTC`],
  ];
};

const basis = ({ inventory: { assessment }, t }: Context): Pair[] => [
  [t(aboutTexts.approach), t(boundaryTexts[assessment.boundary])],
  [t(aboutTexts.places), assessment.boundaryNote.trim() || t(placesTexts[assessment.boundary])],
  [t(aboutTexts.catalog), assessment.factorVersion],
];

const grossAndBought = ({ summary, order, t }: Context): CertificateBlock => ({
  kind: 'highlights',
  pairs: [
    [t(texts.gross), inTonnes(summary.totalKg, t)],
    [t(texts.bought), formatCredits(order.tonnes, t)],
  ],
});

const purchase = ({ summary: { totalKg }, order, t }: Context): CertificateBlock[] => {
  const uncoveredKg = Exact.max(new Exact(totalKg).minus(product(String(order.tonnes), '1000')), 0);
  const pairs: Pair[] = [
    [t(texts.exactGross), t(texts.kg, { kg: formatExact(totalKg) })],
    [t(texts.bought), formatCredits(order.tonnes, t)],
    [t(texts.uncovered), inTonnes(uncoveredKg, t)],
    [t(texts.price), formatBaht(order.priceThbPerTonne, t)],
    [t(texts.amount), formatBaht(order.amountThb, t)],
  ];
  return [heading(t(texts.purchase)), { kind: 'figures', pairs }];
};

const byScope = ({ summary, t }: Context): CertificateBlock[] => [
  heading(t(resultTexts.byScope)),
  { kind: 'figures', pairs: summary.scopes.map(({ name, kg }) => [name, kg ? inTonnes(kg, t) : t(terms.notAssessed)]) },
  ...notes(summary.scopesNote),
];

const apart = ({ summary: { beside }, t }: Context): CertificateBlock[] =>
  beside.length === 0
    ? []
    : [
        heading(t(reportTexts.inNoTotal)),
        { kind: 'figures', pairs: beside.map(({ name, kg }) => [name, inTonnes(kg, t)]) },
      ];

/** Subjects that were left out for one reason share a row. */
const exclusions = ({ summary, t }: Context): CertificateBlock[] => {
  const byReason = groupBy(summary.exclusions, ({ reason }) => reason);
  const pairs = [...byReason].map(([reason, rows]): Pair => [reason, rows.map(({ subject }) => subject).join('; ')]);
  const list: CertificateBlock =
    pairs.length > 0 ? { kind: 'facts', pairs } : { kind: 'note', text: t(texts.noExclusions) };
  return [heading(t(texts.exclusions)), list];
};

const BLOCKS: Record<CertificateKind, (context: Context, t: Translate) => CertificateBlock[]> = {
  declaration: (context, t) => [
    {
      kind: 'statement',
      text: t(texts.claim, { scopes: t(scopeModeTexts[context.inventory.assessment.scopeMode]), ...periodOf(context) }),
    },
    grossAndBought(context),
    ...notes(`${t(texts.notVerified)} ${t(texts.limits)}`, t(texts.purchaseOnly)),
    {
      kind: 'facts',
      pairs: [...identity(context), ...basis(context), [t(texts.amount), formatBaht(context.order.amountThb, t)]],
    },
    ...byScope(context),
    ...apart(context),
    ...exclusions(context),
  ],
  receipt: (context, t) => [
    {
      kind: 'highlights',
      pairs: [
        [t(texts.bought), formatCredits(context.order.tonnes, t)],
        [t(texts.amount), formatBaht(context.order.amountThb, t)],
      ],
    },
    { kind: 'facts', pairs: [...identity(context), [t(texts.paymentRef), context.order.paymentRef]] },
    ...purchase(context),
    ...notes(t(texts.purchaseOnly), t(texts.notTaxInvoice)),
  ],
  summary: (context, t) => [
    grossAndBought(context),
    ...notes(t(texts.notVerified), t(resultTexts.gross)),
    { kind: 'facts', pairs: [...identity(context), ...basis(context)] },
    ...byScope(context),
    heading(t(resultTexts.bySource)),
    { kind: 'figures', pairs: context.summary.sources.map(({ name, card }) => [name, inTonnes(card.kg, t)]) },
    ...notes(context.summary.sourcesNote),
    ...apart(context),
    ...purchase(context),
    ...exclusions(context),
  ],
};

export const buildCertificate = (
  kind: CertificateKind,
  locale: Locale,
  facts: CertificateFacts,
): CertificateDocument => {
  if (!certificateKindsOf(facts.order.type).includes(kind))
    throw new Error(`A ${facts.order.type} order has no ${kind}`);
  const t = translators[locale];
  return {
    title: t(certificateKindTexts[kind]),
    organization: facts.inventory.organization.name,
    number: t(texts.number, { number: facts.number }),
    notice: facts.test ? t(texts.testNotice) : null,
    blocks: BLOCKS[kind]({ ...facts, locale, t, summary: buildSummary(facts.inventory, locale) }, t),
  };
};
