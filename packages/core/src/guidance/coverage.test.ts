import { expect, test } from 'vitest';
import { entryOf, inventoryOf } from '../../test/inventory';
import { sourcesFor } from '../catalog/catalog';
import { bySite, gapsIn, isMetered, monthCoverage } from './coverage';

const { assessment: YEAR } = inventoryOf([]);
const sources = sourcesFor(YEAR);
const bill = (from, to, fields = {}) => entryOf({ factorId: 'electricity', quantity: '310', from, to, ...fields });
const cover = (entries) => monthCoverage(entries, sources.get('electricity'), YEAR);

test('electricity, water and piped gas are metered, and diesel is not', () => {
  const metered = [
    'electricity',
    'water_pwa',
    'natural_gas_scf',
    'diesel_b7_road',
    'use_sold_electricity',
    'wastewater_anaerobic',
  ];
  expect(metered.map((id) => isMetered(sources.get(id)))).toEqual([true, true, true, false, false, false]);
});

test('a site is the same in any case and spacing', () => {
  const sites = bySite(['Plant  A', null, 'plant a', ''].map((site) => bill(null, null, { site })));
  expect(sites.map(({ site, entries }) => [site, entries.length])).toEqual([
    [null, 2],
    ['Plant  A', 2],
  ]);
});

test('each month is billed, estimated, partly covered or missing', () => {
  const months = cover([
    bill('2026-01-01', '2026-01-31', { quantity: '0' }),
    bill('2026-02-01', '2026-02-28', { working: { calculator: 'missing_months', inputs: {}, estimated: true } }),
    bill('2026-03-16', '2026-04-15', { quantity: '0.31', unit: 'MWh' }),
    bill('2026-05-01', '2026-05-31', { quantity: null }),
  ]);
  expect(months.slice(0, 5).map(({ state, baseQuantity }) => `${state} ${baseQuantity}`)).toEqual([
    'billed 0',
    'estimated 310',
    'partial 160',
    'partial 150',
    'missing 0',
  ]);
});

test('a total covers the period, and a receipt with one date its month', () => {
  expect(gapsIn([bill(null, null)], YEAR)).toEqual([]);
  expect(gapsIn([bill('2026-02-10', '2026-02-10')], YEAR)).toEqual([
    { from: '2026-01-01', to: '2026-01-31' },
    { from: '2026-03-01', to: '2026-12-31' },
  ]);
});

test('bills in any order, overlapping or outside the period, leave the right gaps', () => {
  const bills = [
    bill('2026-06-01', '2026-12-31'),
    bill('2026-07-01', '2026-07-31'),
    bill('2025-01-01', '2025-12-31'),
    bill('2026-01-01', '2026-05-15'),
  ];
  expect(gapsIn(bills, YEAR)).toEqual([{ from: '2026-05-16', to: '2026-05-31' }]);
});
