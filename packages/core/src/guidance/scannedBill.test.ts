import { describe, expect, it } from 'vitest';
import { entryOf } from '../../test/inventory';
import { latestCatalog } from '../catalog/catalog';
import { datesOfBill, monthOfBill, rivalsOfBill } from './scannedBill';

const [electricity, diesel] = ['electricity', 'diesel_b7_road'].map((id) =>
  latestCatalog().sources.find((source) => source.id === id),
);
const period = { periodStart: '2025-01-01', periodEnd: '2025-06-30' };
const january = { from: '2025-01-01', to: '2025-01-31' };
const filled = (fields) => entryOf({ factorId: 'electricity', quantity: '6000', unit: 'kWh', ...fields });

describe('a scanned bill', () => {
  it('counts for the month that it names, or else that of its date', () => {
    expect(monthOfBill({ date: '2025-02-03', month: '2025-01' })).toBe('2025-01');
    expect(monthOfBill({ date: '2025-02-03', month: null })).toBe('2025-02');
    expect(datesOfBill(electricity, '2024-03-03', '2024-02')).toEqual({ from: '2024-02-01', to: '2024-02-29' });
  });

  it('counts for its day when it is a receipt', () => {
    expect(datesOfBill(diesel, '2025-02-03', '2025-02')).toEqual({ from: '2025-02-03', to: '2025-02-03' });
  });

  it("asks about a total for the period and about the same month's figure", () => {
    const entries = [filled({}), filled(january)];
    expect(rivalsOfBill(january, null, entries, electricity, period)).toEqual(entries);
  });

  it('has no rival in another month, another site, a blank entry or another receipt', () => {
    const others = [
      filled({ from: '2025-02-01', to: '2025-02-28' }),
      filled({ ...january, site: 'Plant' }),
      filled({ ...january, quantity: null }),
    ];
    expect(rivalsOfBill(january, null, others, electricity, period)).toEqual([]);
    const day = { from: '2025-01-15', to: '2025-01-15' };
    expect(rivalsOfBill(day, null, [filled({ factorId: diesel.id, unit: 'L', ...day })], diesel, period)).toEqual([]);
  });
});
