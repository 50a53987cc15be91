import { expect, test } from 'vitest';
import { POWER } from '../../test/bills';
import { lastYear } from '../../test/findings';
import { inventoryOf } from '../../test/inventory';
import { latestCatalog } from '../catalog/catalog';
import { translators } from '../i18n/text';
import { changeFrom, formatChange } from './change';
import { formatShare, summarize } from './insights';
import { reductionActions } from './reductionActions';
import { reductionsOf, savedKg } from './reductions';
import { kindOf } from './sourceKinds';

const DIESEL = { factorId: 'diesel_b7_road', quantity: '3200' };
const sentence = (entries) => summarize(inventoryOf(entries).footprint, translators.en);

test('the sentence says what dominates and how much is estimated', () => {
  const guessed = { ...DIESEL, working: { calculator: 'baht_price', inputs: {}, estimated: true } };
  expect(sentence([POWER, guessed])).toBe('Electricity is 85% of your footprint. 15% of the total is estimated.');
  expect(sentence([POWER, { factorId: 'refrigerant_r22', quantity: '200' }])).toBe(
    'Electricity is your whole footprint.',
  );
  expect(sentence([{ ...POWER, quantity: '0' }])).toBe('Nothing entered adds to the footprint.');
});

test('a share reads 0% or 100% only when it is', () => {
  expect(['0', '1', '999', '1000'].map((part) => formatShare(part, '1000'))).toEqual(['0%', '<1%', '>99%', '100%']);
});

test('the change by source adds up, and marks a source that only one period counted', () => {
  const change = changeFrom(
    inventoryOf([POWER], { scopeMode: '12' }),
    lastYear([{ ...POWER, quantity: '100000' }, DIESEL]),
  );
  expect(change.sources).toMatchObject([
    { key: 'diesel_b7_road', afterKg: null, deltaKg: '-8161.28' },
    { key: 'electricity', beforeKg: '47500', deltaKg: '551' },
  ]);
  expect([change.deltaKg, formatChange(change.percent), change.caveats.length]).toEqual(['-7610.28', '↓ 13.7%', 1]);
});

test('the three largest sources are cut from her own figures, and what follows one falls with it', () => {
  const { footprint } = inventoryOf([
    ...[POWER, DIESEL, { factorId: 'electricity_upstream' }],
    { factorId: 'travel_car_petrol', quantity: '61250' },
    { factorId: 'refrigerant_r32', quantity: '6' },
  ]);
  const cuts = reductionsOf(footprint);
  expect(cuts.map(({ card }) => card.key)).toEqual(['electricity', 'travel_car_petrol', 'diesel_b7_road']);
  expect([savedKg(cuts[0].card, '12.5'), cuts[0].upstreamKg]).toEqual(['6006.375', '8214.192']);
});

test('every source has at least two actions, and none quotes a saving', () => {
  for (const source of latestCatalog().sources.filter(({ countsTowards }) => countsTowards === 'scope')) {
    for (const category of source.categories) {
      expect(reductionActions[kindOf({ source, category })].length).toBeGreaterThanOrEqual(2);
    }
  }
  expect(JSON.stringify(reductionActions)).not.toMatch(/[\d%]/);
});
