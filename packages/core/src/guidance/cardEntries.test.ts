import { expect, test } from 'vitest';
import { entryOf, inventoryOf } from '../../test/inventory';
import { sourcesFor } from '../catalog/catalog';
import {
  earlierFactor,
  isFarFromCatalog,
  isPlain,
  mergedLines,
  monthCells,
  plainEntry,
  sharedOwnFactor,
} from './cardEntries';

const { assessment: YEAR } = inventoryOf([]);
const electricity = sourcesFor(YEAR).get('electricity');
const entry = (fields = {}, index = 1) => entryOf({ factorId: 'electricity', ...fields }, index);
const JANUARY = { from: '2026-01-01', to: '2026-01-31' };
const OWN = { kgCO2ePerBaseUnit: '0.5', source: 'Supplier' };

test('a card stays plain beside blank entries, and not beside a bill or a second total', () => {
  const total = entry({ quantity: '0' });
  expect(isPlain([entry(), total, entry(JANUARY)])).toBe(true);
  expect(plainEntry([entry(), total, entry(JANUARY)])).toBe(total);
  expect(isPlain([entry({ ...JANUARY, quantity: '1' })])).toBe(false);
  expect(isPlain([total, entry({ quantity: '2' })])).toBe(false);
});

test('a cleared total is still the entry that the card edits', () => {
  const cleared = entry({ updatedAt: '2027-01-06T00:00:00.000Z' }, 2);
  expect(plainEntry([entry(), cleared, entry({}, 3)])).toBe(cleared);
});

test('an own factor is the card’s only when every entry has it', () => {
  expect(sharedOwnFactor([entry({ ownFactor: OWN }), entry({ ownFactor: { ...OWN } })])).toEqual(OWN);
  expect(sharedOwnFactor([entry({ ownFactor: OWN }), entry()])).toBeNull();
});

test('a factor per MWh is far from one per kWh', () => {
  expect(['475', '0.000475', '0.5', '0'].map((factor) => isFarFromCatalog(factor, electricity))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('the earlier grid factor is offered only to a Thai period that starts before the catalog', () => {
  const fiscal = { ...YEAR, periodStart: '2025-10-01' };
  expect(earlierFactor(electricity, fiscal)).toEqual({ kgCO2ePerBaseUnit: '0.4999', until: '2026-01-01' });
  expect(earlierFactor(electricity, YEAR)).toBeNull();
  expect(earlierFactor(sourcesFor({ ...YEAR, country: 'SG' }).get('electricity'), fiscal)).toBeNull();
});

test('bills read as one sum for each unit and factor', () => {
  const bills = [
    { quantity: '100' },
    { quantity: '2', unit: 'MWh' },
    { quantity: '300' },
    { quantity: '10', ownFactor: OWN },
  ];
  const [card] = inventoryOf(bills.map((fields) => ({ factorId: 'electricity', ...fields }))).footprint.cards;
  expect(mergedLines(card).map(({ quantity, unit, kg }) => `${quantity} ${unit} ${kg}`)).toEqual([
    '400 kWh 190',
    '2 MWh 950',
    '10 kWh 5',
  ]);
});

test('a month that another bill reaches into cannot be typed again', () => {
  const [january, straddling] = [
    entry({ ...JANUARY, quantity: '1' }),
    entry({ from: '2026-02-16', to: '2026-03-15', quantity: '1' }, 2),
  ];
  const cells = monthCells([entry(), january, straddling], YEAR).slice(0, 4);
  expect(cells.map((cell) => [cell.entry, cell.takenBy])).toEqual([
    [january, undefined],
    [undefined, straddling],
    [undefined, straddling],
    [undefined, undefined],
  ]);
});
