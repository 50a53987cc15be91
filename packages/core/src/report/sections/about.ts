import { isEmpty } from '../../calculation/card';
import { formatDate } from '../../calculation/dateText';
import { formatExact } from '../../calculation/format';
import { findCatalog } from '../../catalog/catalog';
import { countryTexts } from '../../i18n/countries';
import { aboutTexts, methodTexts, placesTexts } from '../../i18n/report';
import { boundaryTexts, scopeModeTexts, sectorTexts } from '../../i18n/terms';
import type { FactorUse } from '../factors';
import { gasName } from '../gases';
import { present, type ReportContext, type Section } from '../section';

export const aboutSection = ({ inventory: { assessment, organization }, locale, t }: ReportContext): Section => {
  const country = countryTexts[assessment.country];
  const facts: [string, string][] = [
    [t(aboutTexts.assessment), assessment.title],
    [t(aboutTexts.organization), organization.name],
    [t(aboutTexts.sector), t(sectorTexts[organization.sector])],
    [t(aboutTexts.country), country ? t(country) : assessment.country],
    [t(aboutTexts.employees), formatExact(String(assessment.employeeCount))],
    [t(aboutTexts.periodStart), `${formatDate(assessment.periodStart, locale, 'long')} (${assessment.periodStart})`],
    [t(aboutTexts.periodEnd), `${formatDate(assessment.periodEnd, locale, 'long')} (${assessment.periodEnd})`],
    [t(aboutTexts.scopes), t(scopeModeTexts[assessment.scopeMode])],
    [t(aboutTexts.approach), t(boundaryTexts[assessment.boundary])],
    [t(aboutTexts.places), assessment.boundaryNote.trim() || t(placesTexts[assessment.boundary])],
    [t(aboutTexts.catalog), assessment.factorVersion],
  ];
  return { title: t(aboutTexts.title), facts, notes: [] };
};

export const methodSection = ({ inventory, locale, t }: ReportContext, factors: readonly FactorUse[]): Section => {
  const { factorVersion, periodStart } = inventory.assessment;
  const published = factors.filter((use) => !use.own).map((use) => use.source);
  const potentials = new Set(
    published.flatMap(({ name, gases = [] }) =>
      gases.map(({ gas, gwp }) => {
        // HFCs and HCFCs are families, each member with its own value.
        const label = gas === 'HFCs' || gas === 'HCFCs' ? t(name) : gasName(gas);
        return `${label} = ${formatExact(gwp)}`;
      }),
    ),
  );
  const older = published.filter((source) => source.gwpSet === 'AR4').map((source) => t(source.name));
  // A released catalog never changes, so this is as fixed as the stored result.
  const inForceFrom = findCatalog(factorVersion)?.inForceFrom ?? periodStart;
  const usesSpend = inventory.footprint.cards.some((card) => card.source.baseUnit === 'USD2022' && !isEmpty(card));
  const paragraphs = [
    [t(methodTexts.standard)],
    [
      t(methodTexts.potentials),
      potentials.size > 0 && t(methodTexts.potentialsUsed, { values: [...potentials].join('; ') }),
      older.length > 0 && t(methodTexts.olderPotentials, { sources: older.join('; ') }),
    ],
    [
      t(methodTexts.oneVersion, { version: factorVersion }),
      periodStart < inForceFrom && t(methodTexts.beforeInForce, { date: formatDate(inForceFrom, locale, 'long') }),
    ],
    [usesSpend && t(methodTexts.spend)],
  ];
  return {
    title: t(methodTexts.title),
    notes: present(paragraphs.map((sentences) => present(sentences).join(' '))),
  };
};
