import type { Decision } from '../../contract/responses';
import { explainFinding } from '../../guidance/checks/explain';
import { decisionOn, findingsOf } from '../../guidance/checks/findings';
import { completenessTexts } from '../../i18n/report';
import { scopeTexts, terms } from '../../i18n/terms';
import type { Translate } from '../../i18n/text';
import { columnsOf, present, type ReportContext, type Section } from '../section';

export const exclusionsSection = ({ inventory: { footprint }, summary, t }: ReportContext): Section => {
  // A Scope 3 category with no source at all has its reason in the table of categories.
  const listed = summary.exclusions.filter(
    ({ scope, category }) => scope !== 3 || !category || footprint.cards.some((card) => card.category === category),
  );
  const rows = listed.map(({ scope, subject, reason }) => [subject, t(scopeTexts[scope]), reason]);
  const columns = columnsOf(t, { leftOut: 'text', scope: 'text', reason: 'text' });
  return {
    title: t(completenessTexts.exclusions),
    table: rows.length > 0 ? { columns, rows } : undefined,
    notes: present([
      summary.exclusions.length === 0 && t(completenessTexts.noExclusions),
      listed.length < summary.exclusions.length && t(completenessTexts.seeCategories),
    ]),
  };
};

const verdictOf = (decision: Decision | undefined, t: Translate): string => {
  if (!decision) return t(completenessTexts.open);
  const wording = decision.value === 'confirmed' ? completenessTexts.confirmed : completenessTexts.leftOpenBy;
  return present([t(wording, { name: decision.editedByName ?? t(terms.formerMember) }), decision.reason]).join(': ');
};

export const findingsSection = ({ inventory, locale, t }: ReportContext): Section => {
  const rows = findingsOf(inventory).map((finding) => {
    const { subject, title } = explainFinding(finding, inventory, locale);
    return [`${subject}: ${title}`, verdictOf(decisionOn(finding, inventory), t)];
  });
  const title = t(completenessTexts.findings);
  if (rows.length === 0) return { title, notes: [t(completenessTexts.noFindings)] };
  const columns = columnsOf(t, { finding: 'text', decision: 'text' });
  return { title, table: { columns, rows }, notes: [] };
};
