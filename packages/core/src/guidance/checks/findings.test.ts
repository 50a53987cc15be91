import { describe, expect, test } from 'vitest';
import { publishedBills, publishedInventory, publishedPeriod, sampleOrganizations } from '../../../test/cases';
import { monthly, OFFICE_KWH, POWER, WASTE, withMonth } from '../../../test/bills';
import { calculate, check, codes, lastYear } from '../../../test/findings';
import { idOf, inventoryOf } from '../../../test/inventory';
import { product } from '../../calculation/decimal';
import { buildFinalRecord } from '../finalRecord';
import { decisionOn, findingsOf } from './findings';

const power = (figures, fields) => monthly('electricity', figures, fields);
const diesel = (quantity, date, fields) => ({ factorId: 'diesel_b7_road', quantity, from: date, to: date, ...fields });

describe('the published inventory, month by month', () => {
  const { sector, employeeCount } = publishedInventory;
  const options = { ...publishedPeriod, sector, employeeCount, scopeMode: '123' };

  test('raises nothing', () => expect(codes(publishedBills, options)).toEqual([]));

  test('raises one outlier when any one figure is a thousand times too large', () => {
    publishedBills.forEach((bill, index) => {
      const slipped = withMonth(publishedBills, index, { ...bill, quantity: product(bill.quantity, '1000').toFixed() });
      expect(check(slipped, options)).toMatchObject([
        { code: 'outlier', factorId: bill.factorId, entryIds: [idOf(index + 1)] },
      ]);
    });
  });
});

describe('a false alarm is a fault', () => {
  const midMonth = OFFICE_KWH.slice(1).map((kwh, index) => {
    const [from, to] = [index + 1, index + 2].map((month) => `2026-${String(month).padStart(2, '0')}`);
    return { ...POWER, quantity: String(kwh), from: `${from}-15`, to: `${to}-15` };
  });
  const shareOf = (from, to) => calculate('electricity', 'bill', { quantity: '7000' }, { dates: { from, to } });

  test.each(
    Object.entries({
      'seasonal swings': power([3000, 3500, 9000, 15000, 14000, 8000, 5000, 4000, 3500, 3000, 2500, 2800]),
      'a mill that runs for three months': power([
        90000, 95000, 80000, 4000, 3900, 4100, 4000, 3800, 4200, 4000, 4100, 4000,
      ]),
      'a zero month': power(withMonth(OFFICE_KWH, 3, 0)),
      'a month on standby': power(withMonth(OFFICE_KWH, 3, 400)),
      'flat monthly figures': power(Array(12).fill(8000)),
      'steady growth': power(OFFICE_KWH.map((_, month) => 8000 + month * 100)),
      'a small site beside a large one': [
        ...power(OFFICE_KWH, { site: 'Plant' }),
        ...power(Array(12).fill(20), { site: 'Gate' }),
      ],
      'a small meter with no name': [...power(OFFICE_KWH), ...power(OFFICE_KWH.map((kwh) => kwh / 200))],
      'one site’s total beside another’s bills': [{ ...POWER, site: 'Plant' }, ...power(OFFICE_KWH, { site: 'Shop' })],
      'mid-month bills that share the day of the reading': [
        ...shareOf('2025-12-15', '2026-01-15'),
        ...midMonth,
        ...shareOf('2026-12-15', '2027-01-15'),
      ],
      'a quarterly bill among monthly ones': [
        ...power(OFFICE_KWH.slice(0, 9)),
        { ...POWER, quantity: '24100', from: '2026-10-01', to: '2026-12-31' },
      ],
      'bills with one date each': power(OFFICE_KWH).map((bill) => ({ ...bill, from: bill.to })),
      'occasional fuel': [
        POWER,
        diesel('40', '2026-02-03'),
        diesel('40', '2026-02-20'),
        diesel('5', '2026-06-01'),
        diesel('2000', '2026-09-09'),
      ],
      'two vans filled alike on one day': [
        POWER,
        ...['Van 1', 'Van 2'].map((note) => diesel('40', '2026-02-03', { note })),
      ],
      'two top-ups': [POWER, ...['2', '3'].flatMap((added) => calculate('refrigerant_r32', 'top_up', { added }))],
      'one statement attached to every month': power(OFFICE_KWH, { documentIds: [idOf(101)] }),
      'extinguishers in pounds': [POWER, { factorId: 'extinguisher_co2', quantity: '40', unit: 'lb' }],
      'a blank entry beside bills': [{ factorId: 'electricity' }, ...power(OFFICE_KWH)],
    }),
  )('%s', (_, entries) => expect(codes(entries)).toEqual([]));

  test('an organization that tripled may use three times as much', () => {
    const previous = lastYear([{ ...POWER, quantity: '30000' }], { employeeCount: 8 });
    expect(codes([POWER], { previous })).toEqual([]);
    expect(codes([POWER], { previous: { ...previous, employeeCount: 25 } })).toEqual(['changed_sharply']);
  });

  test.each(sampleOrganizations)('the $id, with neither dates nor sites', ({ id, paperwork, ...options }) => {
    const entries = paperwork
      .filter(({ factorId }) => factorId)
      .map(({ factorId, baseQuantity, baseUnit, has }) => {
        if (has.startsWith('Nothing to type')) return { factorId };
        return baseUnit === 'USD2022' ? { factorId, quantity: '84000' } : { factorId, quantity: baseQuantity };
      });
    // The factory's year does start in 2025, and the restaurant does list no waste.
    const trueAlarms = { office: [], 'food-factory': ['period_predates_factors'], restaurant: ['expected_source'] };
    expect(codes(entries, options)).toEqual(trueAlarms[id]);
  });
});

describe('what is absent', () => {
  test('a Not sure comes back, with whom to ask', () => {
    const [finding] = check([POWER], { answers: [{ id: 'refrigerant', value: 'unsure' }] });
    expect(finding).toMatchObject({ code: 'unsure_answer', fixes: [{ kind: 'question', questionId: 'refrigerant' }] });
  });

  test('waste is expected in the full mode, unless the answer was No', () => {
    expect(codes([POWER], { scopeMode: '123' })).toEqual(['expected_source']);
    expect(codes([POWER], { scopeMode: '123', answers: [{ id: 'waste', value: 'no' }] })).toEqual([]);
    expect(codes([POWER, WASTE], { scopeMode: '123' })).toEqual([]);
  });

  test('a haulier has fuel, and last year’s large source is missed', () => {
    expect(codes([POWER], { sector: 'logistics' })).toEqual(['expected_source']);
    const previous = lastYear([{ ...POWER, quantity: '99000' }, diesel('3200', null)]);
    expect(check([POWER], { previous })).toMatchObject([{ code: 'expected_source', factorId: 'diesel_b7_road' }]);
    expect(codes([POWER, { factorId: 'diesel_b20_road', quantity: '3000' }], { previous })).toEqual([]);
  });
});

describe('decisions', () => {
  const slipped = withMonth(OFFICE_KWH, 2, 88_000);

  test('one stands while other bills change, and lapses when its own figure does', () => {
    const decisions = [{ id: check(power(slipped))[0].key, value: 'confirmed', reason: 'A trade fair' }];
    const reasonFor = (figures) => {
      const inventory = inventoryOf(power(figures), { decisions, scopeMode: '12' });
      return decisionOn(findingsOf(inventory)[0], inventory)?.reason;
    };
    expect(reasonFor(withMonth(slipped, 5, 7000))).toBe('A trade fair');
    expect(reasonFor(withMonth(slipped, 2, 99_000))).toBeUndefined();
  });

  test('the phone and the server find the same, in any order of entries', () => {
    const entries = [POWER, ...power(withMonth(slipped, 7, null)), ...power([6900])].map((entry, index) => ({
      ...entry,
      id: idOf(index + 1),
    }));
    expect(codes(entries)).toEqual(['duplicate', 'outlier', 'double_counting']);
    expect(check([...entries].reverse())).toEqual(check(entries));
  });

  test('a finalized assessment keeps the findings that it had', () => {
    const draft = inventoryOf(power(slipped), { scopeMode: '12' });
    const later = { ...inventoryOf([POWER]), final: buildFinalRecord(draft, 'Owner') };
    expect(findingsOf(later)).toMatchObject([{ code: 'outlier' }]);
  });
});
