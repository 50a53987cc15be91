import type { Card } from '../../calculation/card';
import type { Inventory } from '../../contract/assessments';
import type { Entry } from '../../contract/entries';
import type { Decision, Finding } from '../../contract/responses';
import { expectedSources, unsureAnswers } from './absent';
import {
  certificatesAboveUse,
  earlyPeriod,
  fuelAndDistance,
  largeTopUps,
  sameFile,
  twoSources,
  type InventoryCheck,
} from './acrossSources';
import { ownFactors, pricePerUnit, refrigerantPounds, strandedBills, wholeCharge } from './entrySlips';
import { missingBills, staleEstimates } from './gaps';
import { againstLastPeriod, droppedSources, unlikePeriods } from './lastPeriod';
import { ledgerOf, type CardCheck, type Setting } from './ledger';
import { meterReadings, outliers } from './outliers';
import { plausibility } from './plausibility';
import { CODES, kindOfFinding, type FindingKind } from './raise';
import { repeats } from './repeats';

const CARD_CHECKS: CardCheck[] = [
  ...[strandedBills, repeats, outliers, meterReadings, plausibility, missingBills, staleEstimates],
  ...[pricePerUnit, refrigerantPounds, wholeCharge, ownFactors],
];

const INVENTORY_CHECKS: InventoryCheck[] = [
  ...[sameFile, fuelAndDistance, twoSources, largeTopUps, certificatesAboveUse, earlyPeriod],
  ...[againstLastPeriod, droppedSources, unlikePeriods, expectedSources, unsureAnswers],
];

/** One slip is reported once: a finding gives way to another on its card that says more exactly what is wrong. */
const GIVES_WAY_TO: Partial<Record<FindingKind, FindingKind[]>> = {
  tooLarge: ['farAbove', 'meterReadings'],
  largeTopUp: ['tooLarge', 'wholeCharge', 'pounds'],
  fellSharply: ['missingMonths', 'nothingUsed'],
};

const ORDER = Object.keys(CODES);

// An unchanged card stays the same object, so an edit checks only its own card again.
const checkedCards = new WeakMap<Card, { setting: string; findings: Finding[] }>();
const checkedInventories = new WeakMap<Inventory, Finding[]>();

const cardFindings = ({ assessment, organization, entries, footprint }: Inventory): Finding[] => {
  const { periodStart, periodEnd, employeeCount, country, factorVersion } = assessment;
  const setting: Setting = {
    periodStart,
    periodEnd,
    employeeCount,
    country,
    factorVersion,
    sector: organization.sector,
  };
  const settingKey = JSON.stringify(setting);
  let entriesById: Map<string, Entry> | undefined;
  return footprint.cards.flatMap((card) => {
    const checked = checkedCards.get(card);
    if (checked?.setting === settingKey) return checked.findings;
    entriesById ??= new Map(entries.map((entry) => [entry.id, entry]));
    const ledger = ledgerOf(card, entriesById, setting);
    const findings = CARD_CHECKS.flatMap((check) => check(ledger));
    checkedCards.set(card, { setting: settingKey, findings });
    return findings;
  });
};

const withoutEchoes = (findings: Finding[]): Finding[] => {
  const raised = new Set(findings.map((finding) => `${finding.cardKey} ${kindOfFinding(finding)}`));
  const duplicated = new Set(findings.flatMap((each) => (kindOfFinding(each) === 'sameBill' && each.entryIds) || []));
  return findings.filter((finding) => {
    const kind = kindOfFinding(finding);
    if (kind === 'sameFile') return !finding.entryIds?.every((id) => duplicated.has(id));
    return !GIVES_WAY_TO[kind]?.some((better) => raised.has(`${finding.cardKey} ${better}`));
  });
};

/** What looks wrong, the most telling first. A finalized assessment keeps those that it was finalized with. */
export const findingsOf = (inventory: Inventory): Finding[] => {
  if (inventory.final) return inventory.final.findings;
  const findings =
    checkedInventories.get(inventory) ??
    withoutEchoes([...cardFindings(inventory), ...INVENTORY_CHECKS.flatMap((check) => check(inventory))]).sort(
      (a, b) => ORDER.indexOf(kindOfFinding(a)) - ORDER.indexOf(kindOfFinding(b)),
    );
  checkedInventories.set(inventory, findings);
  return findings;
};

/** What someone decided about this finding, unless it was taken back or its figures have changed since. */
export const decisionOn = (finding: Finding, { decisions }: Pick<Inventory, 'decisions'>): Decision | undefined =>
  decisions.find((decision) => decision.id === finding.key && decision.value !== null);

export const isConfirmed = (finding: Finding, inventory: Pick<Inventory, 'decisions'>): boolean =>
  decisionOn(finding, inventory)?.value === 'confirmed';

/** A bill outside the period stops finalizing, so it cannot be confirmed or left open. */
export const mustBeFixed = (finding: Finding): boolean => kindOfFinding(finding) === 'outsidePeriod';
