import type { Card } from '../../calculation/card';
import type { Entry } from '../../contract/entries';
import type { Finding } from '../../contract/responses';

/** Each thing that a check can notice, with the code that the API gives it. The most telling come first. */
export const CODES = {
  outsidePeriod: 'outside_period',
  sameBill: 'duplicate',
  sameFile: 'duplicate',
  farAbove: 'outlier',
  farBelow: 'outlier',
  looksLikeBaht: 'outlier',
  meterReadings: 'meter_readings',
  tooLarge: 'implausible',
  tooSmall: 'implausible',
  tooShort: 'implausible',
  nothingUsed: 'implausible',
  tooCheap: 'price_per_unit',
  tooDear: 'price_per_unit',
  totalBesideBills: 'double_counting',
  twoTotals: 'double_counting',
  estimateBesideBill: 'double_counting',
  overlappingBills: 'double_counting',
  fuelAndDistance: 'double_counting',
  twoSources: 'double_counting',
  missingMonths: 'missing_months',
  missingDays: 'missing_days',
  staleEstimate: 'stale_estimate',
  wholeCharge: 'refrigerant_capacity',
  largeTopUp: 'refrigerant_capacity',
  pounds: 'refrigerant_pounds',
  farFactor: 'own_factor',
  productFactor: 'own_factor',
  certificatesAboveUse: 'certificates_above_use',
  roseSharply: 'changed_sharply',
  fellSharply: 'changed_sharply',
  sameAsBefore: 'same_as_last_period',
  noElectricity: 'expected_source',
  leasedElectricity: 'expected_source',
  noFleet: 'expected_source',
  noWaste: 'expected_source',
  droppedSource: 'expected_source',
  notSure: 'unsure_answer',
  earlyPeriod: 'period_predates_factors',
  unlikePeriods: 'unlike_periods',
} as const;

export type FindingKind = keyof typeof CODES;

type Details = Record<string, string>;

type Evidence = {
  card?: Card;
  /** For a source that has no card. */
  factorId?: string;
  entries?: readonly Entry[];
  /** What a decision on the finding vouches for, besides the entries. A change here opens it again. */
  figures?: Details;
  /** For the wording and the fixes only, such as the usual size of the other bills. */
  context?: Details;
};

/** 32-bit FNV-1a. A key only has to tell one assessment's findings apart, and Hermes has no crypto. */
const fingerprint = (text: string): string => {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36);
};

const figuresOf = ({ id, quantity, unit, from, to }: Entry): string => [id, quantity, unit, from, to].join();

export const raise = (kind: FindingKind, evidence: Evidence): Finding => {
  const { card, factorId = card?.source.id, entries, figures, context } = evidence;
  const print = fingerprint(JSON.stringify([figures, entries?.map(figuresOf).sort()]));
  return {
    key: [kind, card?.key ?? factorId, print].filter(Boolean).join(':'),
    code: CODES[kind],
    ...(factorId && { factorId }),
    ...(card && { cardKey: card.key }),
    ...(entries && { entryIds: entries.map((entry) => entry.id) }),
    details: { kind, ...figures, ...context },
  };
};

export const kindOfFinding = (finding: Finding): FindingKind => finding.details?.kind as FindingKind;
