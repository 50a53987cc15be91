import { expect, it } from 'vitest';
import { entryOf } from '../../test/inventory';
import { defaultTitle, periodPresets, periodRemarks, yearAfter } from './periodPresets';

const period = (periodStart, periodEnd) => ({ periodStart, periodEnd });

it.each([
  ['2027-01-01', '2026', '2025-10-01', '2026-09-30'],
  ['2027-09-30', '2026', '2025-10-01', '2026-09-30'],
  ['2027-10-01', '2026', '2026-10-01', '2027-09-30'],
])('offers on %s the years that have ended', (today, year, start, end) => {
  expect(periodPresets(today)).toEqual({
    calendar: period(`${year}-01-01`, `${year}-12-31`),
    fiscal: period(start, end),
  });
});

it.each([
  ['2025-12-31', '2026-01-01', '2026-12-31'],
  ['2026-09-30', '2026-10-01', '2027-09-30'],
  ['2023-02-28', '2023-03-01', '2024-02-29'],
  ['2024-02-28', '2024-02-29', '2025-02-28'],
])('follows a period that ends on %s with no gap', (lastEnd, start, end) => {
  expect(yearAfter(period('2020-01-01', lastEnd))).toEqual(period(start, end));
});

it.each([
  ['2026-01-01', '2026-12-31', 'Carbon footprint 2026', 'คาร์บอนฟุตพริ้นท์ ปี 2569'],
  ['2025-10-01', '2026-09-30', 'Carbon footprint, fiscal 2026', 'คาร์บอนฟุตพริ้นท์ ปีงบประมาณ 2569'],
  ['2026-01-01', '2026-06-30', 'Carbon footprint, Jan – Jun 2026', 'คาร์บอนฟุตพริ้นท์ ม.ค. – มิ.ย. 2569'],
])('titles %s to %s', (start, end, en, th) => {
  expect([defaultTitle(period(start, end), 'en'), defaultTitle(period(start, end), 'th')]).toEqual([en, th]);
});

const YEAR = period('2026-01-01', '2026-12-31');
const AROUND = { today: '2027-01-06', factorVersion: '2026.1', country: 'TH', others: [], entries: [] };
const BILL = entryOf({ factorId: 'electricity', quantity: '1', from: '2025-12-01', to: '2025-12-31' });

it('has nothing to say about last year', () => {
  const others = [{ title: '2025', ...period('2025-01-01', '2025-12-31') }];
  expect(periodRemarks(YEAR, { ...AROUND, others }, 'en')).toEqual([]);
});

it.each([
  [/1 bill is dated outside/, YEAR, { entries: [BILL] }],
  [/“First try” already covers/, YEAR, { others: [{ title: 'First try', ...YEAR }] }],
  [/has not ended/, YEAR, { today: '2026-11-01' }],
  [/not scaled up/, period('2026-01-01', '2026-06-30'), {}],
  [/came into force in 2026/, period('2025-10-01', '2026-09-30'), {}],
])('remarks %s', (remark, chosen, around) => {
  expect(periodRemarks(chosen, { ...AROUND, ...around }, 'en')).toEqual([expect.stringMatching(remark)]);
});
