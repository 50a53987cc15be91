import { rangeOf } from '../calculation/dates';
import { formatDate } from '../calculation/dateText';
import type { Inventory } from '../contract/assessments';
import { reportTexts } from '../i18n/report';
import { summaryTexts } from '../i18n/summary';
import { scopeModeTexts } from '../i18n/terms';
import { translators, type Locale } from '../i18n/text';
import { listFactors, type FactorUse } from './factors';
import { buildLedgers, type Ledger } from './ledger';
import { roundsApart, type ReportContext, type Section } from './section';
import { aboutSection, methodSection } from './sections/about';
import { exclusionsSection, findingsSection } from './sections/completeness';
import { changeSections, cutsSection } from './sections/progress';
import { categorySection, gasSection, scope2Section } from './sections/scopes';
import { apartSection, intensitySection, scopesSection, sourcesSection, tgoSection } from './sections/totals';
import { buildSummary, type Summary } from './summary';

/** All that chapter 9 of the GHG Protocol Corporate Standard asks for. The PDF and the workbook only lay it out. */
export type Report = {
  locale: Locale;
  /** What the files are called, before `safeFileName`. */
  name: string;
  title: string;
  organization: string;
  /** The period and the scopes, in one line. */
  coverage: string;
  /** Who finalized it and when, or that it is a draft. */
  status: string;
  summary: Summary;
  sections: Section[];
  ledgers: Ledger[];
  factors: FactorUse[];
  credits: string[];
};

/** The instant is printed in UTC, so that the report reads the same wherever it is made. */
const statusOf = ({ inventory: { assessment, final }, locale, t }: ReportContext): string =>
  final && assessment.finalizedAt
    ? t(reportTexts.finalizedBy, {
        name: final.finalizedByName,
        date: formatDate(assessment.finalizedAt.slice(0, 10), locale, 'long'),
        time: assessment.finalizedAt.slice(11, 16),
      })
    : t(reportTexts.draftNotice);

const withRoundingNote = (section: Section, { t }: ReportContext): Section =>
  section.table && roundsApart(section.table)
    ? { ...section, notes: [...section.notes, t(summaryTexts.rounding)] }
    : section;

/** Factors and names come from the result's own cards, so a later catalog never changes a finalized report. */
export const buildReport = (inventory: Inventory, locale: Locale): Report => {
  const t = translators[locale];
  const { assessment, organization, footprint } = inventory;
  const summary = buildSummary(inventory, locale);
  const context = { inventory, summary, locale, t };
  const factors = listFactors(footprint.cards, t);
  const period = Object.values(rangeOf(assessment)).map((date) => formatDate(date, locale, 'long'));

  return {
    locale,
    name: `${summary.draft ? `${t(reportTexts.draft)} - ` : ''}${assessment.title} - ${organization.name}`,
    title: assessment.title,
    organization: organization.name,
    coverage: `${period.join(' – ')} · ${t(scopeModeTexts[assessment.scopeMode])}`,
    status: statusOf(context),
    summary,
    sections: [
      scopesSection(context),
      aboutSection(context),
      methodSection(context, factors.uses),
      sourcesSection(context),
      gasSection(context),
      scope2Section(context),
      categorySection(context),
      apartSection(context),
      intensitySection(context),
      tgoSection(context),
      ...changeSections(context),
      exclusionsSection(context),
      findingsSection(context),
      ...cutsSection(context),
    ].map((section) => withRoundingNote(section, context)),
    ledgers: buildLedgers(context, factors),
    factors: factors.uses,
    credits: factors.credits,
  };
};
