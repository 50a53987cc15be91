import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sampleOrganizations } from '../../test/cases';
import { idOf, inventoryOf } from '../../test/inventory';
import { finalized, sampleOffice } from '../../test/sampleOffice';
import { Exact, sum } from '../calculation/decimal';
import { latestCatalog } from '../catalog/catalog';
import { periodResultOf } from '../contract/periods';
import { findingsOf } from '../guidance/checks/findings';
import { splitByGas } from './gases';
import { buildReport } from './model';
import { isAmount } from './section';

const sectionOf = (inventory, title) =>
  buildReport(inventory, 'en').sections.find((section) => section.title.startsWith(title));
const rowOf = (section, label) => section.table.rows.find(([first]) => first.startsWith(label)).slice(1);
const kwh = (quantity, fields = {}) => ({ factorId: 'electricity', quantity, ...fields });
const own = (kgCO2ePerBaseUnit, fields = {}) => ({ kgCO2ePerBaseUnit, source: 'Supplier', ...fields });

const earlierYear = (year, entries, fields = {}) => {
  const period = { id: idOf(year), periodStart: `${year}-01-01`, periodEnd: `${year}-12-31` };
  const { assessment, footprint } = inventoryOf(entries, { ...period, ...fields });
  return periodResultOf(assessment, footprint);
};

describe('the sample office', () => {
  const office = finalized(sampleOffice());

  test('reaches its expected figures from its paperwork', () => {
    expect(office.footprint).toMatchObject(sampleOrganizations[0].expected);
    expect(sectionOf(office, 'Reported apart').table.rows).toEqual([
      ['Biogenic CO₂', { kg: '368.250624' }],
      ['Non-Kyoto gases (Refrigerant R-22)', { kg: '3520' }],
    ]);
  });

  test('TGO’s summary rounds each scope up before adding', () => {
    const { rows, total } = sectionOf(office, 'Summary as TGO').table;
    expect([...rows, total].map(([, { number }]) => number)).toEqual(['15', '49', '25', '89']);
  });

  test('Scope 1 is split by gas, without R-22', () => {
    const section = sectionOf(office, 'Scope 1 by gas');
    // 3,200 L × 0.0001384344 + 6,125 person-days × 0.012 = 73.94299008 kg of methane, at 28.
    expect(rowOf(section, 'CH₄')).toMatchObject([{ kg: '2070.40372224' }, { number: '0.07394299008' }]);
    expect(rowOf(section, 'HFCs')).toMatchObject([{ kg: '4062' }, { number: '0.006' }]);
    expect(rowOf(section, 'Rounding difference')[0]).toEqual({ kg: '0.08723456' });
    expect(rowOf(section, 'NF₃')[0]).toBe('None reported');
  });

  test('each of the 15 categories has a figure or a reason', () => {
    const { rows } = sectionOf(office, 'Scope 3 by category').table;
    expect(rows).toHaveLength(15);
    expect(rows.flatMap((row, index) => (isAmount(row[1]) ? index + 1 : []))).toEqual([1, 3, 5, 6, 7]);
    expect(rows.filter((row) => row[4].length < 10 || row[4] === 'Nothing was entered.')).toEqual([]);
  });

  test('it says who finalized it and when, and credits only the publishers that it uses', () => {
    const { status, name, credits } = buildReport(office, 'en');
    expect(status).toBe('Finalized by Owner on 5 January 2027 at 03:30 UTC.');
    expect(name).toBe('Carbon footprint 2026 - Sample Co., Ltd.');
    expect(credits.join()).toMatch(/TGO.*Open Government Licence/);
    expect(credits.join()).not.toMatch(/Ember|Environmental Protection/);
  });

  test('it reads the same whatever order its entries arrived in', () => {
    const { entries, answers } = sampleOffice();
    expect(buildReport(inventoryOf([...entries].reverse(), { answers }), 'th').ledgers[1].counted[0].entries).toEqual(
      buildReport(sampleOffice(), 'th').ledgers[1].counted[0].entries,
    );
  });
});

test('every column of amounts adds up exactly to its total, and every scope to its entries', () => {
  const anyEntry = fc
    .tuple(
      fc.constantFrom(...latestCatalog().sources),
      fc.nat(),
      fc.option(fc.nat()),
      fc.option(fc.constant(own('0.1234567891'))),
    )
    .map(([source, pick, units, ownFactor]) => ({
      factorId: source.id,
      category: source.categories[pick % source.categories.length],
      unit: source.allowedUnits[pick % source.allowedUnits.length].unit,
      quantity: units === null ? null : new Exact(units).times('0.001').toFixed(),
      ownFactor,
    }));
  const anyEntries = fc.array(anyEntry, { maxLength: 40, size: 'max' });
  const property = fc.property(anyEntries, anyEntries, fc.constantFrom('12', '123'), (entries, before, scopeMode) => {
    const report = buildReport(inventoryOf(entries, { scopeMode, baseYear: earlierYear(2024, before) }), 'th');
    for (const { rows, total = [] } of report.sections.flatMap(({ table }) => table ?? [])) {
      total.forEach((cell, column) => {
        const parts = rows.map((row) => row[column]).filter(isAmount);
        if (isAmount(cell)) expect(sum(parts.map(({ kg }) => kg)).toFixed()).toBe(cell.kg);
      });
    }
    for (const { kg, counted } of report.ledgers) {
      expect(sum(counted.flatMap(({ entries }) => entries.map(({ line }) => line.kg))).toFixed()).toBe(kg ?? '0');
    }
  });
  fc.assert(property, { seed: 4, numRuns: 50 });
});

test('the rounding difference never hides more than a publisher’s rounding', () => {
  for (const source of latestCatalog().sources.filter(({ scope }) => scope === 1)) {
    const { roundingKg } = splitByGas(inventoryOf([{ factorId: source.id, quantity: '1' }]).footprint);
    expect(new Exact(roundingKg).abs().lessThan('0.001'), source.id).toBe(true);
  }
});

test('an own factor or a reported figure is not split by gas', () => {
  const inventory = inventoryOf([
    { factorId: 'diesel_road', quantity: '100', ownFactor: own('2.7') },
    { factorId: 'reported_scope1', quantity: '30' },
    { factorId: 'refrigerant_r22', quantity: '1', ownFactor: own('1810') },
  ]);
  expect(splitByGas(inventory.footprint)).toMatchObject({ notSplitKg: '300', roundingKg: '0' });
});

test('biogenic CO2 is reported apart, with its own arithmetic', () => {
  const wood = { factorId: 'biomass_wood', quantity: '1000', ownFactor: own('0.03', { biogenicKgPerBaseUnit: '1.7' }) };
  expect(buildReport(inventoryOf([wood]), 'en').ledgers[0].counted[0].entries[0]).toMatchObject({
    arithmetic: '1,000 kg × 0.03 kg/kg = 30 kg',
    biogenic: '1,000 kg × 1.7 kg/kg = 1,700 kg',
  });
});

test('certificates give a market-based Scope 2 beside the location-based total', () => {
  const inventory = inventoryOf([kwh('1000'), { factorId: 'memo_renewable_certificates', quantity: '400' }]);
  expect(sectionOf(inventory, 'Scope 2 by method').table.rows.map(([, { kg }]) => kg)).toEqual(['475', '285']);
  expect(sectionOf(inventory, 'Totals by scope').table.total[1]).toEqual({ kg: '475' });
});

test('a note says why rounded parts do not add up, and only then', () => {
  const small = ['reported_scope1', 'reported_scope2', 'reported_scope3'].map((factorId) => ({
    factorId,
    quantity: '4',
  }));
  expect(sectionOf(inventoryOf(small), 'Totals by source').notes.join()).toContain('rounded on its own');
  expect(sectionOf(inventoryOf([kwh('1000')]), 'Totals by source').notes).toEqual([]);
});

describe('the base year', () => {
  const flights = { factorId: 'flight_domestic', quantity: '100000' };

  test('is compared on the scopes that both cover', () => {
    const baseYear = earlierYear(2024, [kwh('1000')], { scopeMode: '12' });
    const { table, notes } = sectionOf(inventoryOf([kwh('900'), flights], { baseYear }), 'Change from the base year');
    expect(table.total.slice(1)).toEqual([{ kg: '475' }, { kg: '427.5' }, { kg: '-47.5' }]);
    expect(notes[0]).toBe('On Scopes 1 and 2, which both periods cover: ↓ 10.0%');
  });

  test('is not compared with half a year', () => {
    const half = inventoryOf([kwh('500')], { periodEnd: '2026-06-30', baseYear: earlierYear(2024, [kwh('1000')]) });
    expect(sectionOf(half, 'Base year').notes[0]).toContain('not compared with the base year, Jan – Dec 2024');
  });

  test('is shown once when it is also the last period', () => {
    const baseYear = earlierYear(2025, [kwh('1000')]);
    const { sections } = buildReport(inventoryOf([kwh('900')], { baseYear, previous: baseYear }), 'en');
    expect(sections.filter(({ title }) => title.startsWith('Change from'))).toHaveLength(1);
  });
});

test('findings are printed with who confirmed them and why, or as left open', () => {
  const entries = [kwh('900000000'), { factorId: 'diesel_road', quantity: '90000000' }];
  const [first, second] = findingsOf(inventoryOf(entries));
  const decisions = [
    { id: first.key, value: 'confirmed', reason: 'We run a smelter' },
    { id: second.key, value: 'left_open', editedByName: null },
  ];
  const { rows } = sectionOf(finalized(inventoryOf(entries, { decisions })), 'Checks').table;
  expect(rows.slice(0, 2).map(([, verdict]) => verdict)).toEqual([
    'Confirmed by Bookkeeper: We run a smelter',
    'Left open by Former member',
  ]);
});

test('an entry shows its arithmetic, citation, editor and evidence', () => {
  const documents = [{ id: idOf(8), name: 'March.pdf', sha256: '0123456789abcdef' }];
  const entry = kwh('1.5', { unit: 'MWh', editedByName: null, documentIds: [idOf(8), idOf(9)] });
  expect(buildReport(inventoryOf([entry], { documents }), 'en').ledgers[1].counted[0].entries[0]).toMatchObject({
    arithmetic: '1.5 MWh × 1,000 kWh/MWh × 0.4750 kg/kWh = 712.5 kg',
    factor: { number: 1, citation: expect.stringMatching(/^TGO, .*February 2026/) },
    editor: 'Former member',
    evidence: ['March.pdf (SHA-256 01234567)', 'Document not yet uploaded'],
  });
});

test('a finalized report lists the exclusions that were stored, not what today’s questions give', () => {
  const inventory = finalized(inventoryOf([kwh('1000')]));
  const stored = [{ scope: 1, category: null, subject: 'A question since removed', reason: 'Answered No' }];
  const final = { ...inventory.final, exclusions: { en: stored, th: [] } };
  const { rows } = sectionOf({ ...inventory, final }, 'Exclusions').table;
  expect(rows).toHaveLength(1);
  expect(rows[0]).toEqual(expect.arrayContaining(['A question since removed', 'Answered No']));
});
