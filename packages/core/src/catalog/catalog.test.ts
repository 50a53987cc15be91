import { createHash } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { plain, times } from '../../test/fraction';
import { calculateLine } from '../calculation/line';
import { product, sum } from '../calculation/decimal';
import { catalogs, latestCatalog, SCOPE3_CATEGORIES, sourcesFor } from './catalog';
import { catalogSchema } from './schema';

const RELEASED = { '2026.1': '38639468ecf7129cabf6a187153dbe02760ea2508c20a4b2bc5c46c41400dfa7' };

const choice = { factorVersion: '2026.1', country: 'TH', periodEnd: '2026-12-31' };
const sources = sourcesFor(choice);

test('no released catalog has changed or gone', () => {
  const checksum = (catalog) => createHash('sha256').update(JSON.stringify(catalog)).digest('hex');
  expect(Object.fromEntries(catalogs.map((catalog) => [catalog.version, checksum(catalog)]))).toEqual(RELEASED);
});

describe.each(catalogs)('catalog $version', (catalog) => {
  test('fits the schema, with unique ids in order of scope', () => {
    expect(catalogSchema.parse(catalog)).toEqual(catalog);
    expect(new Set(catalog.sources.map(({ id }) => id)).size).toBe(catalog.sources.length);
    const scopes = catalog.sources.map(({ scope }) => scope);
    expect(scopes).toEqual([...scopes].sort());
  });

  test('has a source with a real factor or pass-through for each of the 15 categories', () => {
    const covered = catalog.sources
      .filter(({ id }) => id !== 'reported_scope3')
      .flatMap(({ categories }) => categories);
    expect(SCOPE3_CATEGORIES.filter((category) => !covered.includes(category))).toEqual([]);
  });

  test('gases add up to the factor as the publisher rounds it, except charcoal, whose methane is given rounded', () => {
    const differing = catalog.sources.filter(
      ({ gases, kgCO2ePerBaseUnit }) =>
        gases &&
        !sum(gases.map((gas) => product(gas.kgPerBaseUnit, gas.gwp)))
          .toDecimalPlaces(4)
          .equals(kgCO2ePerBaseUnit),
    );
    expect(differing.map(({ id }) => id)).toEqual(['biomass_charcoal']);
  });

  test('what a fuel points upstream to is a category 3 source', () => {
    const targets = new Set(catalog.sources.flatMap(({ upstream }) => upstream?.factorId ?? []));
    const category3 = catalog.sources.filter(({ categories }) => categories[0] === 's3_cat03').map(({ id }) => id);
    expect([...targets].sort()).toEqual(category3.sort());
  });

  test('a figure from another country is labelled as a stand-in', () => {
    const foreign = catalog.sources.filter(({ region }) => region !== 'TH' && region !== 'GLOBAL');
    expect(foreign.filter(({ citation }) => !citation.provenance.includes('proxy'))).toEqual([]);
  });
});

// Each unit as a multiple of one unit of its dimension, from the units' definitions and not from the catalog.
const POUND = '0.45359237';
const A4_SHEET_M2 = times('0.21', '0.297');
const CUBIC_FOOT = times('3.048', '3.048', '3.048');
const MMBTU = '1055.05585262';
const SIZES = {
  kg: {
    kg: '1',
    g: '0.001',
    t: '1000',
    lb: POUND,
    'short-ton': times('2000', POUND),
    '7-kg-cylinder': '7',
    '15-kg-cylinder': '15',
    '48-kg-cylinder': '48',
    'sheet-A4-80-gsm': times(A4_SHEET_M2, '0.08'),
    'ream-A4-80-gsm': times(A4_SHEET_M2, '0.08', '500'),
    'ream-A4-70-gsm': times(A4_SHEET_M2, '0.07', '500'),
    'ream-A3-80-gsm': times(A4_SHEET_M2, '2', '0.08', '500'),
  },
  L: {
    L: '1',
    m3: '1000',
    'US-gallon': times('231', '0.254', '0.254', '0.254'),
    'UK-gallon': '4.54609',
    ft3: CUBIC_FOOT,
    scf: CUBIC_FOOT,
  },
  MJ: { MJ: '1', GJ: '1000', kWh: '3.6', MWh: '3600', GWh: '3600000', MMBtu: MMBTU, therm: times(MMBTU, '0.1') },
  km: { 'passenger-km': '1', 'vehicle-km': '1', mile: times('5280', '0.0003048'), 'nautical-mile': '1.852' },
  freight: { 'tonne-km': '1000', 'kg-km': '1' },
  emissions: { 'kg-CO2e': '1', 't-CO2e': '1000' },
  USD2022: { USD2022: '1', THB: '0.027783', USD: '0.8866' },
};
const KG_PER_LITRE = { lpg: '0.54', diesel: '0.831', gasoline: '0.746', fuel_oil: '0.983' };

/** The sizes of a unit and of the source's base unit, on one scale. */
const sizesOf = ({ id, baseUnit }, unit) => {
  if (unit === baseUnit) return ['1', '1'];
  if (unit === 'scf' && baseUnit === 'MJ') return ['1.02', '1'];
  const shared = Object.values(SIZES).find((sizes) => unit in sizes && baseUnit in sizes);
  if (shared) return [shared[unit], shared[baseUnit]];
  const density = Object.entries(KG_PER_LITRE).find(([fuel]) => id.includes(fuel))[1];
  return [unit, baseUnit].map((each) => SIZES.kg[each] ?? times(SIZES.L[each], density));
};

test.each([...sources.values()])('every unit of $id converts as its definition says', (source) => {
  for (const { unit, toBase } of source.allowedUnits) {
    const [size, baseSize] = sizesOf(source, unit);
    const [claimed, defined] = [times(toBase, baseSize), times(size)];
    if ((toBase.split('.')[1] ?? '').length < 11) {
      expect(plain(claimed), unit).toBe(plain(defined));
    } else {
      // A ratio with no finite decimal form is published rounded, to one part in 10^12.
      const error = claimed.n * defined.d - defined.n * claimed.d;
      expect((error < 0n ? -error : error) * 10n ** 12n < defined.n * claimed.d, unit).toBe(true);
    }
    const { kg } = calculateLine({ id: 'e', factorId: source.id, quantity: '12.5', unit }, source);
    expect(kg).toBe(plain(times('12.5', toBase, source.kgCO2ePerBaseUnit)));
  }
});

test('a gross-basis MMBtu bill cannot go into the net-basis gas row', () => {
  const units = sources.get('natural_gas_mj_ncv').allowedUnits.map(({ unit }) => unit);
  expect(units.filter((unit) => unit === 'MMBtu' || unit === 'therm')).toEqual([]);
});

test.each([
  ['TH', '0.4750', 'published'],
  ['SG', '0.402', 'published'],
  ['JP', '0.48373', 'life_cycle'],
  ['VA', '0.47294', 'life_cycle'],
])('the grid factor of %s is %s, also where Scope 3 reuses it', (country, factor, provenance) => {
  const local = sourcesFor({ ...choice, country });
  expect(local.get('electricity')).toMatchObject({ kgCO2ePerBaseUnit: factor, citation: { provenance } });
  expect(local.get('tenant_electricity').kgCO2ePerBaseUnit).toBe(factor);
});

test.each([
  ['2019-12-31', '0.028531'],
  ['2025-09-30', '0.027662'],
  ['2027-12-31', '0.027783'],
])('a period that ends on %s converts baht at %s', (periodEnd, toBase) => {
  expect(sourcesFor({ ...choice, periodEnd }).get('spend_cleaning').allowedUnits[0]).toEqual({ unit: 'THB', toBase });
});

test('an unknown catalog version is an error', () => {
  expect(() => sourcesFor({ ...choice, factorVersion: `${latestCatalog().version}.9` })).toThrow('Unknown catalog');
});
