import { expect, test } from 'vitest';
import { priceOrder } from './pricing';

test.each([
  ['12300', 13],
  ['7000', 7],
  ['7000.001', 8],
  ['0.000001', 1],
])('Neutral for %s kg is %d t, whatever is asked for', (totalKg, tonnes) => {
  expect(priceOrder({ type: 'neutral', tonnes: 2 }, totalKg, 200)).toEqual({ tonnes, amountThb: tonnes * 200 });
});

test('Partial is whole tonnes from 1 to the total rounded up', () => {
  const priced = (tonnes) => priceOrder({ type: 'partial', tonnes }, '12300', 200);
  expect([1, 13].map(priced)).toMatchObject([{ amountThb: 200 }, { amountThb: 2600 }]);
  for (const tonnes of [undefined, 0, -1, 1.5, 14, NaN])
    expect(priced(tonnes)).toEqual({ refused: 'tonnes_out_of_range' });
});

test('nothing, and more than an integer can hold exactly, are refused', () => {
  expect(priceOrder({ type: 'neutral' }, '0', 200)).toEqual({ refused: 'nothing_to_offset' });
  expect(priceOrder({ type: 'neutral' }, '1000000000000000000', 200)).toEqual({ refused: 'order_too_large' });
});
