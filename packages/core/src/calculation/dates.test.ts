import { afterEach, expect, test, vi } from 'vitest';
import { daysIn, monthsIn, overlapOf, periodProblem, shiftDays } from './dates';
import { formatDate, formatRange, readDate } from './dateText';

afterEach(() => vi.unstubAllEnvs());

test.each(['Asia/Bangkok', 'America/Los_Angeles', 'Pacific/Kiritimati', 'America/Santiago'])(
  'dates do not move with the time zone: %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const year = { from: '2025-01-01', to: '2025-12-31' };
    expect(formatDate(year.from, 'en')).toBe('1 Jan 2025');
    expect(daysIn(year)).toBe(365);
    expect(shiftDays(year.from, 364)).toBe(year.to);
    expect(monthsIn(year).map(daysIn)).toEqual([31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]);
  },
);

test.each([
  ['2025-01-01', null],
  ['2025-01-02', 'period_too_long'],
  ['2024-01-02', null],
  ['2024-01-01', 'period_reversed'],
  ['2023-12-31', 'period_reversed'],
])('a period from 2024-01-01 to %s: %s', (periodEnd, problem) => {
  expect(periodProblem({ periodStart: '2024-01-01', periodEnd })).toBe(problem);
});

test('a Buddhist year keeps its leap day', () => {
  expect(readDate('29 กุมภาพันธ์ 2567')).toEqual({ kind: 'value', value: '2024-02-29' });
  expect(formatDate('2024-02-29', 'th', 'long')).toBe('29 กุมภาพันธ์ 2567');
});

test.each([
  '15/01/2568',
  '15/1/2025',
  '15-01-2025',
  '15.01.2568',
  '2025-01-15',
  '2568/1/15',
  '๑๕/๐๑/๒๕๖๘',
  '15 ม.ค. 2568',
  '15มค2568',
  'วันที่ 15 มกราคม พ.ศ. 2568',
  ' 15 JAN 2025 ',
  '15th January 2025',
  'Jan 15, 2025',
  '15012568',
  '20250115',
])('%j is 15 January 2025', (typed) => {
  expect(readDate(typed)).toEqual({ kind: 'value', value: '2025-01-15' });
});

test.each([
  ['15/01/68', 'date_short_year'],
  ['29/02/2568', 'date_impossible'],
  ['01/15/2025', 'date_impossible'],
  ['15/01/1850', 'date_range'],
  ['January 2025', 'date_unreadable'],
  ['soon', 'date_unreadable'],
])('%j is refused as %s', (typed, problem) => {
  expect(readDate(typed)).toEqual({ kind: 'refused', problem });
});

test('every date that the app shows reads back', () => {
  for (const { from } of monthsIn({ from: '2024-01-01', to: '2024-12-31' })) {
    const shown = ['th', 'en'].flatMap((locale) => ['short', 'long'].map((length) => formatDate(from, locale, length)));
    expect(shown.map((text) => readDate(text).value)).toEqual([from, from, from, from]);
  }
});

test.each([
  ['2026-01-01', '2026-12-31', 'Jan – Dec 2026'],
  ['2025-10-01', '2026-09-30', 'Oct 2025 – Sep 2026'],
  ['2026-02-01', '2026-02-28', 'Feb 2026'],
  ['2025-12-16', '2026-01-15', '16 Dec 2025 – 15 Jan 2026'],
  ['2026-03-05', '2026-03-05', '5 Mar 2026'],
])('%s to %s reads %s', (from, to, text) => {
  expect(formatRange({ from, to }, 'en')).toBe(text);
});

test('both ends of an overlap count', () => {
  const year = { from: '2026-01-01', to: '2026-12-31' };
  expect(daysIn(overlapOf({ from: '2025-12-16', to: '2026-01-15' }, year))).toBe(15);
  expect(overlapOf({ from: '2025-12-01', to: '2025-12-31' }, year)).toBeNull();
});
