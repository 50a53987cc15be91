import { expect, test } from 'vitest';
import { inventoryOf } from '../../test/inventory';
import { trendOf } from './trend';

const year = (number, fields = {}) =>
  inventoryOf([], {
    title: `${number}`,
    periodStart: `${number}-01-01`,
    periodEnd: `${number}-12-31`,
    status: 'finalized',
    ...fields,
  }).assessment;

const marks = (...assessments) =>
  trendOf(assessments).map(({ assessment, unlike }) => [assessment.title, ...unlike].join(' '));

test('the trend has finalized periods only, oldest first', () => {
  expect(marks(year(2026, { status: 'draft' }), year(2025, { status: 'offset' }), year(2024))).toEqual([
    '2024',
    '2025',
  ]);
  expect(marks(year(2026, { status: 'draft' }))).toEqual([]);
});

test('half a year, or a year without Scope 3, is not shown as progress', () => {
  expect(
    marks(year(2023), year(2024), year(2025, { scopeMode: '12' }), year(2026, { periodEnd: '2026-06-30' })),
  ).toEqual(['2023', '2024', '2025 scopes', '2026 length']);
});

test('of two unlike periods, the line keeps the later', () => {
  expect(marks(year(2025, { boundary: 'financial' }), year(2026))).toEqual(['2025 boundary', '2026']);
});

test('a year assessed twice is on the line once, as last finalized', () => {
  const again = year(2025, { title: 'again', finalizedAt: '2026-03-01T00:00:00.000Z' });
  expect(marks(again, year(2025, { finalizedAt: '2026-02-01T00:00:00.000Z' }), year(2024))).toEqual([
    '2024',
    '2025 overlap',
    'again',
  ]);
});

test('a new edition of the factors does not break the line', () => {
  expect(marks({ ...year(2025), factorVersion: '2025.1' }, year(2026))).toEqual(['2025', '2026']);
});
