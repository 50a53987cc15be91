import { describe, expect, test } from 'vitest';
import { monthly, OFFICE_KWH, POWER, WASTE, withMonth } from '../../../test/bills';
import { calculate, check, codes, lastYear } from '../../../test/findings';
import { entryOf, idOf, inventoryOf } from '../../../test/inventory';
import { readDate } from '../../calculation/dateText';
import { activityProblem } from '../../calculation/line';
import { readNumber } from '../../calculation/numbers';
import { sourcesFor } from '../../catalog/catalog';
import { entryInputSchema } from '../../contract/entries';
import { previousPeriod } from '../../contract/periods';
import { finalizeBlocker } from '../../contract/status';
import { changeFrom } from '../change';
import { generator, machinery, vehicles } from '../questions/fuels';
import { cardsUnder } from '../questions/progress';

const bills = (month, figure) => monthly('electricity', withMonth(OFFICE_KWH, month, figure));
const totalOf = (entries) => inventoryOf(entries).footprint.totalKg;

// Numbered as in docs/checks.md.
describe('the twenty mistakes of a novice', () => {
  test('1. baht entered as kWh or litres', () => {
    const [power] = check([{ ...POWER, quantity: '473428', paidThb: '473428' }]);
    expect(power).toMatchObject({ code: 'price_per_unit', title: '473,428 kWh works out at only 1 baht/kWh.' });
    expect(power.fixes).toContainEqual(expect.objectContaining({ tool: 'baht_price', entryId: idOf(1) }));
    const diesel = { factorId: 'diesel_b7_road', paidThb: '102400' };
    expect(codes([POWER, { ...diesel, quantity: '102400' }])).toEqual(['price_per_unit']);
    expect(
      codes([
        { ...POWER, paidThb: '548287' },
        { ...diesel, quantity: '3200' },
      ]),
    ).toEqual([]);
    expect(check(bills(6, 39452.4))).toMatchObject([{ code: 'outlier', title: expect.stringContaining('money') }]);
  });

  test('2. a meter reading entered as usage', () => {
    const inputs = { previous: '10450', latest: '12980', multiplier: '40' };
    expect(calculate('electricity', 'meter_readings', inputs)).toMatchObject([{ quantity: '101200' }]);
    let dial = 40_210;
    expect(
      codes(
        monthly(
          'electricity',
          OFFICE_KWH.map((used) => (dial += used)),
        ),
      ),
    ).toEqual(['meter_readings']);
    expect(check(bills(2, 148_640))[0].fixes).toContainEqual(expect.objectContaining({ tool: 'meter_readings' }));
  });

  test('3. kW of demand, or one time band only', () => {
    expect(entryInputSchema.safeParse(entryOf({ ...POWER, unit: 'kW' })).success).toBe(false);
    expect(calculate('electricity', 'time_of_use', { onPeak: '520' })).toEqual([]);
    const [finding] = check([{ ...POWER, quantity: '42000', paidThb: '455000' }]);
    expect(finding).toMatchObject({ code: 'price_per_unit', why: expect.stringContaining('off-peak') });
    expect(finding.fixes).toContainEqual(expect.objectContaining({ tool: 'time_of_use' }));
  });

  test('4. litres as m³, MWh as kWh, tonnes as kg', () => {
    const restaurant = { sector: 'hospitality', employeeCount: 12, scopeMode: '123' };
    const [water] = check([POWER, WASTE, { factorId: 'water_pwa', quantity: '1150000' }], restaurant);
    expect(water).toMatchObject({ code: 'implausible', factorId: 'water_pwa' });
    expect(water.fixes[0]).toMatchObject({ label: 'It is in litres', patch: { unit: 'L' } });
    const [power] = check([{ ...POWER, quantity: '1240' }], { sector: 'food_manufacturing', employeeCount: 200 });
    expect([power.code, power.fixes[0].patch]).toEqual(['implausible', { unit: 'MWh' }]);
    const previous = lastYear([POWER, WASTE], { scopeMode: '123' });
    const now = [
      { ...POWER, quantity: '99000' },
      { ...WASTE, quantity: '1.6' },
    ];
    expect(check(now, { previous, scopeMode: '123' })).toMatchObject([
      { code: 'changed_sharply', factorId: WASTE.factorId },
    ]);
  });

  test('5. stray digits in one month', () => {
    const [finding, ...others] = check(bills(2, 88_000));
    expect(others).toEqual([]);
    expect(finding).toMatchObject({ code: 'outlier', factorId: 'electricity', entryIds: [idOf(3)] });
    expect(finding.title).toBe('88,000 kWh (Mar 2026) is about 10 times the usual.');
    expect(finding.fixes[0]).toMatchObject({ label: 'It should be 8,800 kWh', patch: { quantity: '8800' } });
    expect(codes(bills(2, 8.8))).toEqual(['outlier']);
  });

  test('6. missing months', () => {
    const ten = monthly('electricity', withMonth(withMonth(OFFICE_KWH, 6, null), 7, null));
    const [finding] = check(ten);
    expect(finding).toMatchObject({
      code: 'missing_months',
      title: 'There is no bill for Jul – Aug 2026, so this reads low.',
    });
    expect(finding.fixes[0]).toMatchObject({ tool: 'missing_months' });
    const estimates = calculate('electricity', 'missing_months', {}, { entries: inventoryOf(ten).entries });
    expect(codes([...ten, ...estimates])).toEqual([]);
    expect(codes([{ ...ten[0], quantity: '7000' }, ...ten.slice(1), ...estimates])).toEqual(['stale_estimate']);
    expect(codes([...monthly('electricity', OFFICE_KWH), ...estimates])).toContain('double_counting');
  });

  test('7. a bill that straddles the period', () => {
    const dates = { from: '2025-12-16', to: '2026-01-15' };
    expect(calculate('electricity', 'bill', { quantity: '4100' }, { dates })).toMatchObject([
      { quantity: '1983.870968' },
    ]);
    const rest = { ...POWER, from: '2026-01-16', to: '2026-12-31' };
    const stranded = [{ ...POWER, quantity: '4100', ...dates }, rest];
    expect(codes(stranded)).toEqual(['outside_period']);
    expect(finalizeBlocker(inventoryOf(stranded))?.code).toBe('entries_outside_period');
    expect(codes([rest])).toEqual(['missing_days']);
  });

  test('8. the same bill twice', () => {
    const year = monthly('electricity', OFFICE_KWH);
    const [twice, ...others] = check([...year, { ...year[2], quantity: '8.8', unit: 'MWh' }]);
    expect(others).toEqual([]);
    expect(twice).toMatchObject({ code: 'duplicate', entryIds: [idOf(3), idOf(13)] });
    expect(twice.fixes[0]).toMatchObject({ kind: 'remove', entryIds: [idOf(13)] });
    const documents = [idOf(101), idOf(102)].map((id) => ({ id, sha256: 'same' }));
    const scanned = year.map((bill, month) => ({ ...bill, documentIds: month < 2 ? [documents[month].id] : [] }));
    expect(codes(scanned, { documents })).toEqual(['duplicate']);
    expect(codes([POWER, ...year])).toEqual(['double_counting']);
    expect(codes([POWER, { ...POWER, quantity: '98000' }])).toEqual(['double_counting']);
  });

  test('9. last year’s figures left in place', () => {
    expect(codes([POWER], { previous: lastYear([POWER]) })).toEqual(['same_as_last_period']);
  });

  test('10. a Buddhist-era year', () => {
    expect(readDate('15/01/2569')).toEqual({ kind: 'value', value: '2026-01-15' });
    expect(readDate('15/01/69')).toEqual({ kind: 'refused', problem: 'date_short_year' });
    expect(entryInputSchema.safeParse(entryOf({ ...POWER, from: '2569-01-01', to: '2569-01-31' })).success).toBe(false);
  });

  test('11. refrigerant capacity in place of the top-up', () => {
    const factory = { sector: 'food_manufacturing', employeeCount: 200 };
    const power = { ...POWER, quantity: '1341200' };
    const topUp = (added) => calculate('refrigerant_r404a', 'top_up', { added, charge: '120' });
    expect(codes([power, ...topUp('35')], factory)).toEqual([]);
    expect(codes([power, ...topUp('120')], factory)).toEqual(['refrigerant_capacity']);
    expect(codes([power, { factorId: 'refrigerant_r404a', quantity: '120' }], factory)).toEqual([
      'refrigerant_capacity',
    ]);
    expect(codes([POWER, { factorId: 'refrigerant_r32', quantity: '150', unit: 'lb' }])).toEqual([
      'refrigerant_pounds',
    ]);
  });

  test('12. R-22 or biogenic CO2 in the totals', () => {
    const { footprint } = inventoryOf([
      { factorId: 'refrigerant_r22', quantity: '2' },
      { factorId: 'diesel_b7_road', quantity: '3200' },
    ]);
    expect(footprint).toMatchObject({ totalKg: '8161.28', nonKyotoKg: '3520', biogenicKg: '368.250624' });
  });

  test('13. landlord-billed electricity left out', () => {
    const [finding] = check([{ factorId: 'diesel_b7_road', quantity: '3200' }], {
      answers: [{ id: 'electricity', value: 'no' }],
    });
    expect(finding).toMatchObject({ code: 'expected_source', why: expect.stringContaining('landlord') });
    expect(finding.fixes).toMatchObject([{ kind: 'add', cardKey: 'electricity' }]);
    const leased = [WASTE, { ...POWER, factorId: 'leased_space_electricity' }];
    expect(codes(leased, { scopeMode: '123' })).toEqual(['expected_source']);
    expect(codes(leased, { scopeMode: '123', boundary: 'financial' })).toEqual([]);
  });

  test('14. one vehicle counted by fuel and by distance', () => {
    const fuel = { factorId: 'diesel_b7_road', quantity: '3200' };
    const distance = { factorId: 'travel_pickup_diesel', category: 's3_cat06', quantity: '32000' };
    expect(check([POWER, WASTE, fuel, distance], { scopeMode: '123' })).toMatchObject([
      { code: 'double_counting', factorId: 'travel_pickup_diesel', title: expect.stringContaining('Diesel B7') },
    ]);
    expect(codes([POWER, fuel, distance], { scopeMode: '12' })).toEqual([]);
  });

  test('15. the wrong fuel grade or equipment', () => {
    expect(vehicles.adds).toBeUndefined();
    const grades = ['diesel_b7_road', 'diesel_b20_road', 'gasohol_e10_road', 'gasohol_e20_road'];
    expect(cardsUnder(vehicles)).toEqual(expect.arrayContaining(grades));
    expect(cardsUnder(generator).filter((key) => !key.endsWith('_stationary'))).toEqual([]);
    expect(cardsUnder(machinery).filter((key) => !key.endsWith('_offroad'))).toEqual([]);
    expect(codes([POWER], { answers: [{ id: vehicles.id, value: 'yes' }] })).toEqual(['unsure_answer']);
    const both = ['diesel_b7_road', 'diesel_road'].map((factorId) => ({ factorId, quantity: '3200' }));
    expect(codes([POWER, ...both])).toEqual(['double_counting']);
  });

  test('16. LPG cylinders, kg and litres confused', () => {
    const lpg = (quantity, unit, paidThb = null) => ({ factorId: 'lpg_stationary_kg', quantity, unit, paidThb });
    expect(totalOf([lpg('96', '15-kg-cylinder')])).toBe(totalOf([lpg('1440', 'kg')]));
    expect(totalOf([lpg('1000', 'L')])).toBe(totalOf([lpg('540', 'kg')]));
    expect(codes([POWER, lpg('96', 'kg', '40608')])).toEqual(['price_per_unit']);
    expect(codes([POWER, lpg('96', '15-kg-cylinder', '40608')])).toEqual([]);
  });

  test('17. one-way distance, or passengers left out', () => {
    expect(calculate('flight_domestic', 'flights', { route: 'CNX', trips: '12' })).toMatchObject([
      { quantity: '14328' },
    ]);
    const commute = { people: '10', km: '12.5', days: '245' };
    expect(calculate('travel_car_petrol', 'commuting', commute)).toMatchObject([{ quantity: '61250' }]);
    const [finding] = check([POWER, WASTE, { factorId: 'travel_car_petrol', quantity: '12.5' }], { scopeMode: '123' });
    expect([finding.code, finding.fixes[0].tool]).toEqual(['implausible', 'commuting']);
  });

  test('18. solar, recycling or credits subtracted', () => {
    expect(readNumber('-150000')).toEqual({ kind: 'refused', problem: 'number_sign' });
    const memos = ['memo_own_solar', 'memo_renewable_certificates'].map((factorId) => ({
      factorId,
      quantity: '150000',
    }));
    expect(totalOf([POWER, ...memos])).toBe(totalOf([POWER]));
    expect(codes([POWER, ...memos])).toEqual(['certificates_above_use']);
    expect(codes([{ ...POWER, ownFactor: { kgCO2ePerBaseUnit: '0', source: 'Green tariff' } }])).toEqual([
      'own_factor',
    ]);
    expect(codes([{ ...POWER, quantity: '0' }])).toEqual(['implausible']);
  });

  test('19. outdated factors', () => {
    const fiscalYear = { periodStart: '2025-10-01', periodEnd: '2026-09-30' };
    const [finding] = check([POWER], fiscalYear);
    expect(finding.code).toBe('period_predates_factors');
    expect(finding.fixes[0].patch.ownFactor.kgCO2ePerBaseUnit).toBe('0.4999');
    expect(codes([{ ...POWER, ...finding.fixes[0].patch }], fiscalYear)).toEqual([]);
    expect(codes([{ ...POWER, ownFactor: { kgCO2ePerBaseUnit: '0.5986', source: 'TGO' } }])).toEqual(['own_factor']);
    const sources = sourcesFor(inventoryOf([]).assessment);
    expect(activityProblem({ ...POWER, factorId: 'electricity_2019', unit: 'kWh' }, sources, 'TH')?.code).toBe(
      'unknown_factor',
    );
  });

  test('20. unlike years compared', () => {
    const previous = lastYear([{ ...POWER, quantity: '100000' }]);
    const options = { previous, scopeMode: '123' };
    expect(check([POWER, WASTE], options)).toMatchObject([
      { code: 'unlike_periods', why: expect.stringContaining('Scope 3') },
    ]);
    expect(changeFrom(inventoryOf([POWER, WASTE], options), previous)).toMatchObject({
      scopes: [1, 2],
      percent: '1.2',
    });
    const halfYear = { id: 'half', status: 'finalized', periodStart: '2025-07-01', periodEnd: '2025-12-31' };
    expect(previousPeriod(inventoryOf([]).assessment, [halfYear])).toBeUndefined();
  });
});
