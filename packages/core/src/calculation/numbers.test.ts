import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plain } from '../../test/fraction';
import { formatExact, formatFixed, formatKg } from './format';
import { decimalProblem, OWN_FACTOR, QUANTITY, readNumber } from './numbers';

test.each([
  ['1,500', '1500'],
  ['1500', '1500'],
  ['๑,๕๐๐', '1500'],
  ['1 500', '1500'],
  ['1\u00a0500', '1500'],
  ['1, 500', '1500'],
  ['１，５００', '1500'],
  ['\u200b 1500\n', '1500'],
  ['1,234.5', '1234.5'],
  ['1.234,5', '1234.5'],
  ['1 234,5', '1234.5'],
  ['1’234.5', '1234.5'],
  ['1.234.567', '1234567'],
  ['1,5', '1.5'],
  ['1.500', '1.5'],
  ['0,500', '0.5'],
  ['1234,567', '1234.567'],
  ['.5', '0.5'],
  ['5.', '5'],
  ['12 .5', '12.5'],
  ['007', '7'],
  ['0', '0'],
  ['1.2500000', '1.25'],
  ['1,000,000,000,000', '1000000000000'],
])('%j is read as %s', (typed, value) => {
  expect(readNumber(typed)).toEqual({ kind: 'value', value });
});

test.each([
  ['1,23,4', 'number_grouping'],
  ['1,2345.6', 'number_grouping'],
  ['1.2.3', 'number_grouping'],
  ['12 15', 'number_grouping'],
  ['12, 15', 'number_grouping'],
  ['-5', 'number_sign'],
  ['+5', 'number_sign'],
  ['(5)', 'number_sign'],
  ['1e3', 'number_exponent'],
  ['1.2E+05', 'number_exponent'],
  ['0x10', 'number_unreadable'],
  ['1_000', 'number_unreadable'],
  ['NaN', 'number_unreadable'],
  ['Infinity', 'number_unreadable'],
  ['12²', 'number_unreadable'],
  ['.', 'number_unreadable'],
  ['1000000000001', 'quantity_too_large'],
  ['0.0000001', 'quantity_decimals'],
])('%j is refused as %s', (typed, problem) => {
  expect(readNumber(typed)).toEqual({ kind: 'refused', problem });
});

test('blank is not 0', () => {
  expect(readNumber('  ')).toEqual({ kind: 'blank' });
});

test('a device whose decimal mark is a comma is asked only about what has two readings', () => {
  const read = (typed) => readNumber(typed, { decimalMark: ',' });
  expect(read('1,500')).toEqual({ kind: 'ambiguous', readings: ['1.5', '1500'] });
  expect(read('1.500')).toEqual({ kind: 'ambiguous', readings: ['1500', '1.5'] });
  expect(read('1,5')).toEqual({ kind: 'value', value: '1.5' });
  expect(read('1500')).toEqual({ kind: 'value', value: '1500' });
});

test('an own factor may have 10 decimals', () => {
  expect(readNumber('0.0000000001', { limits: OWN_FACTOR })).toEqual({ kind: 'value', value: '0.0000000001' });
  expect(readNumber('0.00000000001', { limits: OWN_FACTOR })).toEqual({ kind: 'refused', problem: 'factor_decimals' });
});

test.each(['-5', 'NaN', 'Infinity', '1e-9000000', '1,500', '.5', ' 1', '๑'])('the API refuses %j', (text) => {
  expect(decimalProblem(text, QUANTITY)).toBe('number_not_plain');
});

test('whatever the app shows reads back as the same number', () => {
  fc.assert(
    fc.property(fc.bigInt(0n, 10n ** 18n), (n) => {
      const value = plain({ n, d: 10n ** 6n });
      expect(readNumber(formatExact(value))).toEqual({ kind: 'value', value });
    }),
    { seed: 2569, numRuns: 500 },
  );
});

test('display rounds half up, groups thousands, and never shows a small amount as 0', () => {
  expect(formatFixed('1234567.005', 2)).toBe('1,234,567.01');
  expect(formatFixed('-0.001', 2)).toBe('0.00');
  expect(formatKg('40042.5')).toBe('40,042.5');
  expect(formatKg('0.000475')).toBe('0.00048');
});
