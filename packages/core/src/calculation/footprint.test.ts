import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { publishedBills, publishedInventory, publishedPeriod, sampleOrganizations } from '../../test/cases';
import { fraction, plain, plus, times } from '../../test/fraction';
import { entryOf, inventoryOf } from '../../test/inventory';
import { sourcesFor } from '../catalog/catalog';
import { translators } from '../i18n/text';
import { wholeTonnes } from './decimal';
import { calculateFootprint, footprintCalculator } from './footprint';
import { formatTonnes, roundingDiffers } from './format';
import { formatArithmetic, formatCitation } from './workingText';

const basis = { factorVersion: '2026.1', country: 'TH', periodEnd: '2026-12-31', scopeMode: '123' };
const sources = sourcesFor(basis);
const footprintOf = (entries, options) => inventoryOf(entries, options).footprint;
const own = (kgCO2ePerBaseUnit, more) => ({ ownFactor: { kgCO2ePerBaseUnit, source: 'Test', ...more } });
const power = (quantity, more) => ({ factorId: 'electricity', quantity, ...own('0.5'), ...more });

test('Maejo University’s published 2024 inventory comes out to the last digit', () => {
  const footprint = footprintOf(publishedBills, publishedPeriod);
  expect(footprint).toMatchObject(publishedInventory.published);
  expect(formatTonnes(footprint.totalKg)).toBe('220.99');
  expect(Object.fromEntries(footprint.cards.map((card) => [card.key, card.kg]))).toEqual(
    Object.fromEntries(publishedInventory.sources.map((source) => [source.factorId, source.publishedKg])),
  );
});

test.each(sampleOrganizations)('the sample $id reaches its expected figures', ({ paperwork, expected, ...sample }) => {
  const entries = paperwork
    .filter((paper) => paper.factorId)
    .map(({ factorId, baseQuantity, has }) => {
      if (has.startsWith('Nothing to type')) return { factorId };
      return { factorId, quantity: factorId === 'spend_cleaning' ? '84000' : baseQuantity };
    });
  expect(footprintOf(entries, sample)).toMatchObject(expected);
});

describe('faults that others have shipped', () => {
  test('a result is never a thousand times off', () => {
    expect(footprintOf([power('1.5', { unit: 'MWh' })]).totalKg).toBe('750');
    expect(footprintOf([power('1500')]).totalKg).toBe('750');
    expect(formatTonnes('750')).toBe('0.75');
    const gallons = { factorId: 'diesel_road', quantity: '100', unit: 'US-gallon', ...own('2.7') };
    expect(footprintOf([gallons]).totalKg).toBe('1022.06118168');
  });

  test('half a year is never scaled to a year', () => {
    expect(footprintOf([power('6000')], { periodEnd: '2026-06-30' }).totalKg).toBe('3000');
  });

  test('rounding happens once, for display', () => {
    const small = ['reported_scope1', 'reported_scope2', 'reported_scope3'].map((factorId) => ({
      factorId,
      quantity: '4',
    }));
    expect(formatTonnes(footprintOf(small).totalKg)).toBe('0.01');
    expect(formatTonnes('4')).toBe('0.00');
    expect(roundingDiffers(['4', '4', '4'])).toBe(true);
    expect(formatTonnes('8165')).toBe('8.17');
    expect(wholeTonnes(footprintOf([power('12500', own('0.56'))]).totalKg)).toBe('7');
    expect(wholeTonnes('7000.001')).toBe('8');
  });

  test('zero is a value and blank is not', () => {
    expect(footprintOf([power('0')]).cards[0].lines).toHaveLength(1);
    expect(footprintOf([power(null)]).cards[0].lines).toEqual([]);
  });

  test('a newer catalog leaves an older result, and its names, as they were', () => {
    const withFactor = (factor) =>
      new Map([['electricity', { ...sources.get('electricity'), kgCO2ePerBaseUnit: factor }]]);
    const entries = [entryOf({ factorId: 'electricity', quantity: '1000' })];
    const stored = JSON.stringify(calculateFootprint(basis, entries, withFactor('0.5')));
    expect(calculateFootprint(basis, entries, withFactor('0.4')).totalKg).toBe('400');
    expect(JSON.parse(stored)).toMatchObject({ totalKg: '500', cards: [{ source: { name: { en: 'Electricity' } } }] });
  });

  test('biogenic CO2 stays outside the total and outside the factor shown', () => {
    const wood = { factorId: 'biomass_wood', quantity: '1000', ...own('0.03', { biogenicKgPerBaseUnit: '1.7' }) };
    const footprint = footprintOf([wood]);
    expect(footprint).toMatchObject({ scope1Kg: '30', totalKg: '30', biogenicKg: '1700' });
    expect(footprint.cards[0].lines[0].factor).toBe('0.03');
    expect(wholeTonnes(footprint.totalKg)).toBe('1');
  });
});

describe('what counts', () => {
  test('an own factor keeps R-22 outside the totals, and keeps the catalog’s biogenic CO2', () => {
    const entries = [
      { factorId: 'refrigerant_r22', quantity: '2', ...own('1810') },
      { factorId: 'biomass_wood', quantity: '10', ...own('1') },
    ];
    expect(footprintOf(entries)).toMatchObject({ totalKg: '10', nonKyotoKg: '3620', biogenicKg: '17.9088' });
  });

  test('Scopes 1 and 2 alone ignore Scope 3 entries', () => {
    const footprint = footprintOf([power('10'), { factorId: 'taxi', quantity: '99' }], { scopeMode: '12' });
    expect(footprint).toMatchObject({ totalKg: '5', scope3Kg: '0', cards: [{ key: 'electricity' }] });
  });

  test('one factor in two categories makes two cards', () => {
    const car = (category) => ({ factorId: 'travel_car_petrol', quantity: '1', category });
    const { cards } = footprintOf([car('s3_cat06'), car(null), car('s3_cat07')]);
    expect(cards.map(({ category, lines }) => [category, lines.length])).toEqual([
      ['s3_cat07', 2],
      ['s3_cat06', 1],
    ]);
  });

  test('a category 3 source follows its fuel until it has a quantity of its own', () => {
    const diesel = { factorId: 'diesel_b7_road', quantity: '0.000001', working: { estimated: true } };
    const [, following] = footprintOf([diesel, { factorId: 'upstream_diesel' }]).cards;
    expect(following).toMatchObject({
      baseQuantity: '0.000000831',
      kg: '0.0000002910993',
      estimatedKg: '0.0000002910993',
    });
    const [, typed] = footprintOf([diesel, { factorId: 'upstream_diesel', quantity: '10' }]).cards;
    expect(typed).toMatchObject({ kg: '3.503', follows: null });
  });

  test('upstream electricity is for Thailand only', () => {
    const entries = [{ factorId: 'electricity', quantity: '1000' }, { factorId: 'electricity_upstream' }];
    expect(footprintOf(entries, { country: 'SG' })).toMatchObject({ totalKg: '402', scope3Kg: '0' });
  });

  test.each([
    ['400', '300'],
    ['1000', '0'],
    ['5000', '0'],
    ['0', null],
  ])('certificates for %s of 1,000 kWh leave the total, and give a market-based %s kg', (quantity, marketBased) => {
    const memos = ['memo_renewable_certificates', 'memo_own_solar'].map((factorId) => ({ factorId, quantity }));
    expect(footprintOf([power('1000'), ...memos])).toMatchObject({ totalKg: '500', marketBasedScope2Kg: marketBased });
  });

  test('an unknown factor or unit is an error, never 0', () => {
    expect(() => footprintOf([{ factorId: 'unicorn', quantity: '1', unit: 'kg' }])).toThrow('Unknown factor');
    expect(() => footprintOf([power('1', { unit: 'L' })])).toThrow('not measured in L');
  });
});

test('a result carries its working and citation', () => {
  const [{ lines, source }] = footprintOf([{ factorId: 'food_drink', quantity: '1500', unit: 'kg' }]).cards;
  expect(formatArithmetic(lines[0], source, translators.en)).toBe(
    '1,500 kg × 0.001 t/kg × 3,701.40359 kg/t = 5,552.105385 kg',
  );
  expect(formatCitation(lines[0], source, translators.en)).toMatch(/^UK DESNZ, .* \(Foreign stand-in\)$/);
});

test.each([
  ['paper_office', '10', 'ream-A4-80-gsm', 'en', '10 reams × 2.4948 kg/ream × 2.1020 kg/kg = 52.440696 kg'],
  ['paper_office', '10', 'ream-A4-80-gsm', 'th', '10 รีม × 2.4948 กก./รีม × 2.1020 กก./กก. = 52.440696 กก.'],
  ['hotel_thailand', '1', 'room-night', 'en', '1 room-night × 43.4 kg/room-night = 43.4 kg'],
])('one of a unit is not plural: %s, %s %s, %s', (factorId, quantity, unit, locale, working) => {
  const [{ lines, source }] = footprintOf([{ factorId, quantity, unit }]).cards;
  expect(formatArithmetic(lines[0], source, translators[locale])).toBe(working);
});

describe('against BigInt arithmetic', () => {
  const decimalUpTo = (digits, places) =>
    fc
      .oneof(
        fc.bigInt(0n, 10n ** BigInt(digits + places)),
        fc.constantFrom(1n, 10n ** BigInt(digits + places) - 1n, 10n ** BigInt(digits + places)),
      )
      .map((n) => plain({ n, d: 10n ** BigInt(places) }));
  const anyEntry = fc.constantFrom(...sources.values()).chain((source) =>
    fc.record({
      id: fc.uuid(),
      factorId: fc.constant(source.id),
      category: fc.constantFrom(null, ...source.categories),
      quantity: fc.option(decimalUpTo(12, 6)),
      unit: fc.constantFrom(...source.allowedUnits.map(({ unit }) => unit)),
      ownFactor:
        source.categories[0] === 's3_cat03'
          ? fc.constant(null)
          : fc.option(
              decimalUpTo(9, 10).map((factor) => own(factor).ownFactor),
              { freq: 2 },
            ),
    }),
  );
  const anyEntries = fc.array(anyEntry, { maxLength: 120, size: 'max' });

  const reference = (entries) => {
    const totals = Object.fromEntries(
      ['totalKg', 'scope1Kg', 'scope2Kg', 'scope3Kg', 'biogenicKg', 'nonKyotoKg'].map((name) => [name, fraction('0')]),
    );
    const add = (name, kg) => (totals[name] = plus(totals[name], kg));
    for (const { factorId, quantity, unit, ownFactor } of entries.filter((entry) => entry.quantity !== null)) {
      const source = sources.get(factorId);
      const base = times(quantity, source.allowedUnits.find((allowed) => allowed.unit === unit).toBase);
      const kg = times(base, (ownFactor ?? source).kgCO2ePerBaseUnit);
      if (factorId === 'refrigerant_r22') add('nonKyotoKg', kg);
      else if (!factorId.startsWith('memo_')) ['totalKg', `scope${source.scope}Kg`].forEach((name) => add(name, kg));
      add('biogenicKg', times(base, source.biogenicKgPerBaseUnit ?? '0'));
      const upstream = entries.filter((entry) => entry.factorId === source.upstream?.factorId);
      if (upstream.length > 0 && upstream.every((entry) => entry.quantity === null)) {
        const upstreamKg = times(
          base,
          source.upstream.perBaseUnit,
          sources.get(upstream[0].factorId).kgCO2ePerBaseUnit,
        );
        ['totalKg', 'scope3Kg'].forEach((name) => add(name, upstreamKg));
      }
    }
    return Object.fromEntries(Object.entries(totals).map(([name, total]) => [name, plain(total)]));
  };

  test('any entries, in any order, agree to the last digit', () => {
    const shuffled = anyEntries.chain((entries) =>
      fc.tuple(fc.constant(entries), fc.shuffledSubarray(entries, { minLength: entries.length })),
    );
    fc.assert(
      fc.property(shuffled, ([entries, reordered]) => {
        expect(calculateFootprint(basis, entries)).toMatchObject(reference(entries));
        expect(calculateFootprint(basis, reordered)).toMatchObject(reference(entries));
      }),
      { seed: 2569, numRuns: 200 },
    );
  });

  test('5,000 of the longest permitted entries are not rounded', () => {
    const longest = { factorId: 'purchased_heat_steam', quantity: '999999999999.999999', unit: 'MMBtu' };
    const entries = Array.from({ length: 5000 }, (_, index) =>
      entryOf({ ...longest, ...own('999999999.9999999999') }, index),
    );
    expect(calculateFootprint(basis, entries)).toMatchObject(reference(entries));
  });

  test('a calculator that remembers gives what a fresh one gives, after any edits', () => {
    const edits = fc.array(fc.tuple(fc.nat(130), fc.option(anyEntry)), { maxLength: 15 });
    fc.assert(
      fc.property(anyEntries, edits, (entries, changes) => {
        const calculate = footprintCalculator(basis);
        let current = entries;
        for (const [index, replacement] of changes) {
          current = current.toSpliced(index, 1, ...(replacement ? [replacement] : []));
          expect(JSON.stringify(calculate(current))).toBe(JSON.stringify(calculateFootprint(basis, current)));
        }
      }),
      { seed: 2569, numRuns: 40 },
    );
  });
});

test('an edit replaces only its own card and the one that follows it', () => {
  const calculate = footprintCalculator(basis);
  const [taxi, upstream] = [{ factorId: 'taxi', quantity: '5' }, { factorId: 'electricity_upstream' }].map(entryOf);
  const before = calculate([taxi, upstream, entryOf(power('1'), 9)]);
  const after = calculate([taxi, upstream, entryOf(power('2'), 9)]);
  expect(after.cards.filter((card) => !before.cards.includes(card)).map((card) => card.key)).toEqual([
    'electricity',
    'electricity_upstream',
  ]);
});
