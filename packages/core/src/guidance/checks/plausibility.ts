import { daysIn, rangeOf } from '../../calculation/dates';
import { Exact, product, quotient, sum } from '../../calculation/decimal';
import type { Sector } from '../../contract/accounts';
import type { SourceKind } from '../sourceKinds';
import { entriesOf, type Bill, type CardCheck } from './ledger';
import { raise } from './raise';

// Every limit here is our own proposal and no benchmark. Each sits far outside ordinary use, yet near enough that
// a slip of a thousand times usually crosses it.

const DESK = 0;
const PUBLIC_FACING = 1;
const INDUSTRY = 2;

const INTENSITY: Record<Sector, typeof DESK | typeof PUBLIC_FACING | typeof INDUSTRY> = {
  office: DESK,
  finance: DESK,
  it: PUBLIC_FACING,
  retail: PUBLIC_FACING,
  hospitality: PUBLIC_FACING,
  healthcare: PUBLIC_FACING,
  education: PUBLIC_FACING,
  government: PUBLIC_FACING,
  property: INDUSTRY,
  food_manufacturing: INDUSTRY,
  manufacturing: INDUSTRY,
  construction: INDUSTRY,
  agriculture: INDUSTRY,
  logistics: INDUSTRY,
  other: INDUSTRY,
};

type ByIntensity = [desk: number, publicFacing: number, industry: number];

/** Tonnes a year for each employee, at the catalog's factor and with biogenic CO2. */
const MOST_TONNES: Partial<Record<SourceKind, ByIntensity | null>> = {
  electricity: [40, 150, 1000],
  cookingGas: [10, 50, 500],
  generator: [20, 50, 500],
  burner: [20, 100, 5000],
  vehicles: [40, 50, 300],
  machinery: [20, 50, 500],
  refrigerant: [10, 30, 100],
  storedGas: [10, 30, 100],
  septic: [2, 20, 20],
  water: [1, 10, 100],
  paper: [5, 10, 500],
  waste: [10, 50, 1000],
  flights: [100, 100, 100],
  travel: [50, 50, 50],
  commuting: [20, 20, 20],
  // What others do with a loan, a lease or a product has nothing to do with the headcount.
  partners: null,
  products: null,
  memo: null,
};
const MOST_TONNES_OTHERWISE: ByIntensity = [500, 2000, 20_000];

/** Base units a year for each employee. */
const LEAST_PER_PERSON: Partial<Record<SourceKind, string>> = { electricity: '20', water: '0.2' };

/** Base units in all. Less than this is a count of trips or people, or one day's journey. */
const LEAST_IN_ALL: Partial<Record<SourceKind, string>> = { flights: '100', commuting: '100', septic: '50' };

const DAYS_A_YEAR = '365';
const SHORTEST_BILL_DAYS = 30;

const coveredDays = (bills: Bill[], periodDays: number): number =>
  Math.min(
    periodDays,
    bills.reduce((days, bill) => days + bill.days, 0),
  );

export const plausibility: CardCheck = ({ card, kind, setting, bills }) => {
  if (bills.length === 0) return [];
  const { source } = card;
  const amount = new Exact(card.baseQuantity);
  const people = String(setting.employeeCount);
  const periodDays = daysIn(rangeOf(setting));
  const used = bills.filter((bill) => !bill.amount.isZero());
  const flag = (finding: 'tooLarge' | 'tooSmall' | 'tooShort' | 'nothingUsed', limit: Exact): ReturnType<CardCheck> => [
    raise(finding, {
      card,
      entries: entriesOf(used.length > 0 ? used : bills),
      figures: { people },
      context: { limit: limit.toFixed(), perPerson: quotient(amount, people).toFixed() },
    }),
  ];
  if (amount.isZero()) {
    return kind === 'electricity' && coveredDays(bills, periodDays) === periodDays ? flag('nothingUsed', amount) : [];
  }

  const mostTonnes = (kind in MOST_TONNES ? MOST_TONNES[kind] : MOST_TONNES_OTHERWISE)?.[INTENSITY[setting.sector]];
  const kgPerUnit = sum([source.kgCO2ePerBaseUnit, source.biogenicKgPerBaseUnit ?? '0']);
  if (mostTonnes && !kgPerUnit.isZero()) {
    // A short period can still hold a year's purchase or top-up, so only a meter's limit shrinks with it.
    const days = kind in LEAST_PER_PERSON ? String(Math.max(periodDays, SHORTEST_BILL_DAYS)) : DAYS_A_YEAR;
    const most = quotient(product(String(mostTonnes), '1000', people, days), kgPerUnit.times(DAYS_A_YEAR));
    if (amount.greaterThan(most)) return flag('tooLarge', most);
  }

  const perPerson = source.id === 'wastewater_municipal' ? undefined : LEAST_PER_PERSON[kind];
  const least = quotient(product(perPerson ?? '0', people, String(coveredDays(used, periodDays))), DAYS_A_YEAR);
  if (amount.lessThan(least)) return flag('tooSmall', least);
  const leastInAll = new Exact(LEAST_IN_ALL[kind] ?? 0);
  const typedTotal = used.some((bill) => bill.isTotal && !bill.entry.working);
  return typedTotal && amount.lessThan(leastInAll) ? flag('tooShort', leastInAll) : [];
};
