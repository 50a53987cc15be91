import { Exact, quotient } from '../../calculation/decimal';
import { decimalProblem, QUANTITY } from '../../calculation/numbers';
import { ELECTRICITY } from '../../catalog/catalog';
import { isStranded } from '../../contract/status';
import type { UnitId } from '../../i18n/units';
import { floorShare } from '../calculators/floorArea';
import type { SourceKind } from '../sourceKinds';
import { entriesOf, groupsOf, type Bill, type CardCheck } from './ledger';
import { raise } from './raise';

// Checks that need only one entry to notice something.

export const strandedBills: CardCheck = ({ card, bills, setting }) => {
  const entries = entriesOf(bills).filter((entry) => isStranded(entry, setting));
  return entries.length > 0 ? [raise('outsidePeriod', { card, entries })] : [];
};

type PriceRange = [least: string, most: string];

const PUMP: Partial<Record<UnitId, PriceRange>> = { L: ['8', '70'], kg: ['8', '70'] };

/** Baht for one base unit in Thailand. Our own wide ranges: they only have to tell baht from units. */
const PRICES: Partial<Record<SourceKind, Partial<Record<UnitId, PriceRange>>>> = {
  electricity: { kWh: ['3', '8'] },
  water: { m3: ['3', '80'] },
  vehicles: PUMP,
  machinery: PUMP,
  generator: PUMP,
  cookingGas: { L: ['8', '35'], kg: ['15', '60'] },
};

/** On a bill below this, the standing charge outweighs the units. */
const SMALL_BILL_THB = 500;

export const pricePerUnit: CardCheck = ({ card, kind, setting, sites }) => {
  const range = setting.country === 'TH' ? PRICES[kind]?.[card.source.baseUnit] : undefined;
  if (!range) return [];
  const [least, most] = range;
  // A tenant's share by floor area is no longer the quantity that was paid for.
  const priced = sites
    .flat()
    .filter(({ entry }) => (entry.paidThb ?? '0') !== '0' && entry.working?.calculator !== floorShare.id);
  const paid = (bill: Bill): Exact => new Exact(bill.entry.paidThb ?? 0);
  const wrong = {
    tooCheap: priced.filter((bill) => paid(bill).lt(bill.amount.times(least))),
    tooDear: priced.filter((bill) => paid(bill).gt(bill.amount.times(most)) && paid(bill).gt(SMALL_BILL_THB)),
  };
  return (['tooCheap', 'tooDear'] as const).flatMap((finding) => {
    const [first] = wrong[finding];
    if (!first) return [];
    const figures = { price: quotient(paid(first), first.amount).toFixed() };
    return [raise(finding, { card, entries: entriesOf(wrong[finding]), figures, context: { least, most } })];
  });
};

/** On a Thai service slip, ปอนด์ is more often the pressure than the weight. */
export const refrigerantPounds: CardCheck = ({ card, kind, sites }) => {
  const entries = kind === 'refrigerant' ? entriesOf(sites.flat()).filter((entry) => entry.unit === 'lb') : [];
  return entries.length > 0 ? [raise('pounds', { card, entries })] : [];
};

/** The service report calculator keeps the charge on the unit's plate, when it is given, beside what was added. */
export const wholeCharge: CardCheck = ({ card, sites }) =>
  entriesOf(sites.flat()).flatMap((entry) => {
    const charge = entry.working?.inputs.charge ?? '';
    const refilled = !decimalProblem(charge, QUANTITY) && new Exact(charge).lte(entry.quantity ?? 0);
    return refilled ? [raise('wholeCharge', { card, entries: [entry] })] : [];
  });

/** TGO's grid factors with the fuel supply added in, which are for product footprints. */
const PRODUCT_GRID_FACTORS = ['0.5562', '0.5986'];
const FAR_FACTOR_TIMES = 10;

export const ownFactors: CardCheck = ({ card, sites, setting }) => {
  const { id, baseUnit, kgCO2ePerBaseUnit } = card.source;
  const usual = new Exact(kgCO2ePerBaseUnit);
  if (baseUnit === 'kg-CO2e' || usual.isZero()) return [];
  const own = entriesOf(sites.flat()).filter((entry) => entry.ownFactor);
  return groupsOf(own, (entry) => entry.ownFactor?.kgCO2ePerBaseUnit ?? '').flatMap((entries) => {
    const factor = new Exact(entries[0]?.ownFactor?.kgCO2ePerBaseUnit ?? 0);
    const evidence = { card, entries, figures: { factor: factor.toFixed() } };
    if (id === ELECTRICITY && setting.country === 'TH' && PRODUCT_GRID_FACTORS.includes(factor.toFixed())) {
      return [raise('productFactor', evidence)];
    }
    const far = factor.gte(usual.times(FAR_FACTOR_TIMES)) || factor.times(FAR_FACTOR_TIMES).lte(usual);
    return far ? [raise('farFactor', evidence)] : [];
  });
};
