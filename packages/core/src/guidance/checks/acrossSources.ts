import { isEmpty, type Card } from '../../calculation/card';
import { Exact, percentOf, sum } from '../../calculation/decimal';
import { ELECTRICITY, findCatalog, RENEWABLE_CERTIFICATES } from '../../catalog/catalog';
import type { Inventory } from '../../contract/assessments';
import type { Finding } from '../../contract/responses';
import { kindOf } from '../sourceKinds';
import { groupsOf } from './ledger';
import { raise } from './raise';

export type InventoryCheck = (inventory: Inventory) => Finding[];

const usedCards = ({ footprint }: Inventory): Card[] =>
  footprint.cards.filter((card) => !isEmpty(card) && card.baseQuantity !== '0');

/** The fuels that a vehicle counted by distance could also have been counted by. */
const FUELS_OF_VEHICLE: Record<string, RegExp> = {
  travel_car_petrol: /^(gaso|lpg_|cng_)/,
  travel_motorcycle: /^gaso/,
  travel_pickup_diesel: /^diesel_/,
  travel_van_diesel: /^diesel_/,
};

/** Staff commute in cars and on motorcycles of their own, but a pickup or van is often the company's. */
const mayBeOwnVehicle = ({ category, source }: Card): boolean =>
  category === 's3_cat06' || source.id.endsWith('_diesel');

export const fuelAndDistance: InventoryCheck = (inventory) => {
  const cards = usedCards(inventory);
  const fuels = cards.filter((card) => kindOf(card) === 'vehicles');
  return cards.filter(mayBeOwnVehicle).flatMap((card) => {
    const fuel = fuels.find(({ source }) => FUELS_OF_VEHICLE[card.source.id]?.test(source.id));
    return fuel ? [raise('fuelAndDistance', { card, figures: { other: fuel.key, amount: card.baseQuantity } })] : [];
  });
};

/** Variants of one thing, where the very same quantity in two of them was probably typed twice. */
const VARIANTS = /^diesel(?=\w*_road)|^(water|flight_intl)(?=_)|^waste(?=_(landfill|open_dump))|electricity$/;

const variantKey = ({ source, baseQuantity, key }: Card): string => {
  // One gas bill gives a volume and a heating value, and each has its own source.
  if (source.id.startsWith('natural_gas')) return 'natural_gas';
  const family = VARIANTS.exec(source.id)?.[0];
  return family ? `${family} ${baseQuantity}` : key;
};

export const twoSources: InventoryCheck = (inventory) =>
  groupsOf(usedCards(inventory), variantKey).flatMap(([first, ...others]) =>
    others.map((card) =>
      raise('twoSources', { card, figures: { other: (first as Card).key, amount: card.baseQuantity } }),
    ),
  );

/** One file may back a landlord's power and water, or a whole year of bills. It should not back one bill twice. */
export const sameFile: InventoryCheck = ({ documents, entries, footprint }) => {
  const attached = entries.filter((entry) => entry.documentIds.length > 0 && entry.quantity !== null);
  if (attached.length < 2) return [];
  const hashes = new Map(documents.map(({ id, sha256 }) => [id, sha256]));
  const cards = new Map(footprint.cards.flatMap((card) => card.entryIds.map((id) => [id, card] as const)));
  const uses = attached
    .sort((a, b) => (`${a.from}${a.id}` < `${b.from}${b.id}` ? -1 : 1))
    .flatMap((entry) => {
      const card = cards.get(entry.id);
      const files = new Set(entry.documentIds.map((id) => hashes.get(id) ?? id));
      return card ? [...files].map((file) => ({ file, card, entry })) : [];
    });
  const findings = groupsOf(uses, ({ file, card }) => `${file} ${card.key}`).flatMap((group) => {
    const shared = group.map(({ entry }) => entry);
    const lines = new Set(shared.map(({ from, to, site, quantity }) => [from, to, site, from ?? quantity].join()));
    const isStatement = shared.length > 2 && lines.size === shared.length;
    return shared.length < 2 || isStatement ? [] : [raise('sameFile', { card: group[0]?.card, entries: shared })];
  });
  return [...new Map(findings.map((finding) => [finding.key, finding])).values()];
};

const LARGE_TOP_UP = { kg: 10, percentOfScopes: 30 };

/** What a system holds is many times what it loses in a year, so its charge, typed in, swamps everything else. */
export const largeTopUps: InventoryCheck = (inventory) => {
  const cards = usedCards(inventory);
  if (!cards.some((card) => card.key === ELECTRICITY)) return [];
  const { scope1Kg, scope2Kg, nonKyotoKg } = inventory.footprint;
  const whole = sum([scope1Kg, scope2Kg, nonKyotoKg]);
  return cards
    .filter((card) => kindOf(card) === 'refrigerant' && new Exact(card.baseQuantity).gte(LARGE_TOP_UP.kg))
    .filter((card) => new Exact(percentOf(card.kg, whole)).gte(LARGE_TOP_UP.percentOfScopes))
    .map((card) => raise('largeTopUp', { card, figures: { amount: card.baseQuantity } }));
};

export const certificatesAboveUse: InventoryCheck = ({ footprint: { cards } }) => {
  const card = cards.find(({ key }) => key === RENEWABLE_CERTIFICATES);
  const limit = cards.find(({ key }) => key === ELECTRICITY)?.baseQuantity ?? '0';
  return card && new Exact(card.baseQuantity).greaterThan(limit)
    ? [raise('certificatesAboveUse', { card, figures: { amount: card.baseQuantity, limit } })]
    : [];
};

/** Said only where it makes a difference: a factor in use had another value before this catalog. */
export const earlyPeriod: InventoryCheck = (inventory) => {
  const { factorVersion, periodStart } = inventory.assessment;
  const since = findCatalog(factorVersion)?.inForceFrom ?? periodStart;
  const revised = ({ source, lines }: Card): boolean =>
    !new Exact(source.previousKgCO2ePerBaseUnit ?? source.kgCO2ePerBaseUnit).equals(source.kgCO2ePerBaseUnit) &&
    lines.some((line) => line.ownFactorSource === null);
  return periodStart < since && usedCards(inventory).some((card) => !card.follows && revised(card))
    ? [raise('earlyPeriod', { figures: { since, version: factorVersion } })]
    : [];
};
