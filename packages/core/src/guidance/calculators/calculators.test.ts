import { describe, expect, test } from 'vitest';
import { ENTERED, monthly, OFFICE_BILLS, run, sources, YEAR } from '../../../test/calculating';
import { sampleOrganizations } from '../../../test/cases';
import { entryOf, inventoryOf } from '../../../test/inventory';
import { entryInputSchema } from '../../contract/entries';
import { CALCULATORS, calculatorsFor, findCalculator } from './calculators';
import { describeWorking } from './describe';
import { overlappedEstimates, recalculations, rivalsOf } from './estimates';
import { askedFields, evaluate } from './evaluate';
import { paperOf } from './share';

const one = (...args) => run(...args).amounts[0];

describe('the sample organizations need no arithmetic', () => {
  test.each(sampleOrganizations)(
    '$id',
    ({ id, paperwork, expected, periodStart, periodEnd, scopeMode, employeeCount }) => {
      const options = { periodStart, periodEnd, scopeMode, employeeCount };
      const papers = paperwork.map(({ factorId }, index) => ENTERED[id][index](factorId, { ...YEAR, ...options }));
      const { footprint } = inventoryOf(
        papers.flat().map(({ id: _, ...fields }) => fields),
        options,
      );
      expect(footprint).toMatchObject(expected);
      paperwork.forEach(({ factorId, baseQuantity, kg }, index) => {
        if (!factorId) return;
        const { cards } = papers[index][0].quantity ? inventoryOf(papers[index], options).footprint : footprint;
        expect(cards.find(({ key }) => key === factorId)).toMatchObject({ baseQuantity, kg });
      });
    },
  );
});

test.each([
  ['diesel_b7_road', 'baht_price', { baht: '1000', price: '33' }, true, '1,000 baht ÷ 33 baht/L = 30.30303 L'],
  [
    'water_mwa',
    'meter_readings',
    { previous: '90', latest: '1090' },
    false,
    'Meter (1,090 − 90) × multiplier 1 = 1,000 m³',
  ],
  [
    'electricity',
    'time_of_use',
    { onPeak: '1', offPeak: '2', holiday: '0.5' },
    false,
    '1 on peak + 2 off peak + 0.5 on holidays = 3.5 kWh',
  ],
  [
    'electricity',
    'floor_share',
    { building: '90000', ownArea: '200', buildingArea: '2700' },
    true,
    '90,000 kWh for the building × 200 m² ÷ 2,700 m² = 6,666.666667 kWh',
  ],
  [
    'freight_6wheel',
    'freight',
    { weight: '800', weighedIn: 'kg', km: '120', loads: '5' },
    false,
    '800 kg × 120 km × 5 loads = 480,000 kg-km',
  ],
  [
    'fertiliser_nitrogen',
    'fertiliser',
    { bags: '40', bagKg: '50', nitrogen: '16' },
    false,
    '40 bags × 50 kg × 16% nitrogen = 320 kg N',
  ],
  ['waste_landfill', 'recurring', { amount: '120', per: 'month' }, true, '120 kg a month × 12 = 1,440 kg'],
  ['hotel_thailand', 'room_nights', { rooms: '3', nights: '4' }, false, '3 rooms × 4 nights = 12 room-nights'],
  [
    'homeworking',
    'home_hours',
    { people: '5', days: '100' },
    true,
    '5 people × 100 days × 8 hours = 4,000 person-hours',
  ],
  ['taxi', 'trips', { km: '18', trips: '40' }, true, '18 km × 2 (Return) × 40 trips = 1,440 km'],
  [
    'use_sold_electricity',
    'lifetime_use',
    { sold: '200', yearlyKwh: '30', years: '5' },
    true,
    '200 sold × 30 kWh a year × 5 years = 30,000 kWh',
  ],
  [
    'investments_reported',
    'own_share',
    { reported: '900', unit: 't-CO2e', share: '12.5' },
    false,
    '900 tCO₂e × 12.5% = 112.5 tCO₂e',
  ],
])('%s by %s', (factorId, id, inputs, estimated, working) => {
  const amount = one(factorId, id, inputs);
  expect(describeWorking(amount, 'en')).toBe(working);
  expect(amount.working.estimated).toBe(estimated);
});

test('every calculator gives an entry that the API takes, with a working in both languages, on each source it fits', () => {
  const used = new Set();
  for (const source of sources.values()) {
    for (const calculator of source.categories.flatMap((category) => calculatorsFor(source, category))) {
      const entries = monthly(['5', '7'], { factorId: source.id, unit: source.allowedUnits[0].unit });
      const dates = calculator.findsDates ? null : { from: '2025-12-20', to: '2026-01-19' };
      const situation = { source, assessment: YEAR, entries, dates };
      const inputs = Object.fromEntries(
        Object.entries(calculator.fields).flatMap(([name, field]) =>
          field.kind === 'unit' ? [] : [[name, field.kind === 'choice' ? Object.keys(field.options)[0] : '7']],
        ),
      );
      const [amount] = evaluate(calculator, inputs, situation).amounts;
      const [entry] = inventoryOf([amount]).entries;
      expect(entryInputSchema.safeParse(entry).success).toBe(true);
      for (const locale of ['en', 'th']) expect(describeWorking(entry, locale)).toMatch(/^[^{]+ = [\d,.]+ /);
      used.add(calculator);
    }
  }
  expect(used.size).toBe(CALCULATORS.length);
});

test('the rough figure per m² names its source, and follows the length of the period', () => {
  const year = one('electricity', 'floor_area', { ownArea: '100' });
  expect(year.quantity).toBe('28517');
  expect(describeWorking(year, 'th')).toContain('tci-thaijo.org');
  const half = one(
    'electricity',
    'floor_area',
    { ownArea: '100' },
    { assessment: { ...YEAR, periodEnd: '2026-06-30' } },
  );
  expect(half.quantity).toBe('14141.306849');
});

test.each([
  [{ route: 'HKT', cabin: 'business' }, 'flight_domestic', '1348'],
  [{ route: 'NRT', cabin: 'business', travellers: '2' }, 'flight_intl_business', '18596'],
  [{ route: 'SIN', journey: 'single' }, 'flight_intl_economy', '1417'],
  [{ route: 'SIN', cabin: 'average', km: '5' }, 'flight_intl_average', '2834'],
  [{ route: 'other_domestic', km: '1190' }, 'flight_domestic', '2380'],
  [{ route: 'other_international', km: '800', cabin: 'first' }, 'flight_intl_first', '1600'],
])('the route and class choose the flight source: %o', (inputs, factorId, quantity) => {
  expect(one('flight_domestic', 'flights', inputs)).toMatchObject({ factorId, quantity, unit: 'passenger-km' });
});

test('a domestic route asks for no class', () => {
  const situation = { source: sources.get('flight_intl_first'), assessment: YEAR, entries: [], dates: null };
  const asked = (route) =>
    askedFields(findCalculator('flights'), { route }, situation).find(({ name }) => name === 'cabin');
  expect(asked('CNX')).toBeUndefined();
  expect(asked('LHR').value).toBe('first');
});

test.each([
  ['diesel_b7_road', 'baht_price', { baht: '100', price: '0' }, 'price', /above 0/],
  ['diesel_b7_road', 'baht_price', { price: '30' }, 'baht', /Fill this in/],
  ['diesel_b7_road', 'baht_price', { baht: '1', price: '30', unit: 'kWh' }, 'unit', /does not fit/],
  ['diesel_b7_road', 'baht_price', { baht: '1000000000000', price: '0.1' }, null, /limit/],
  ['electricity', 'meter_readings', { previous: '200', latest: '100' }, 'latest', /below the earlier/],
  ['electricity', 'floor_share', { building: '1', ownArea: '300', buildingArea: '200' }, 'buildingArea', /smaller/],
  ['fertiliser_nitrogen', 'fertiliser', { bags: '1', bagKg: '50', nitrogen: '160' }, 'nitrogen', /at most 100/],
  ['septic_tank', 'people_days', { days: '6125' }, 'days', /at most 367/],
  ['electricity', 'missing_months', {}, null, /First enter/],
])('%s by %s refuses %o', (factorId, id, inputs, field, reason) => {
  expect(run(factorId, id, inputs)).toEqual({
    amounts: [],
    refusals: [{ field, reason: { en: expect.stringMatching(reason), th: expect.any(String) } }],
  });
});

describe('a bill that straddles the period', () => {
  const dates = { from: '2025-12-16', to: '2026-01-15' };

  test('becomes its share by days, with its baht, and remembers the paper', () => {
    const amount = one('electricity', 'bill', { quantity: '4100' }, { dates, paidThb: '18600' });
    expect(amount).toMatchObject({ quantity: '1983.870968', from: '2026-01-01', to: '2026-01-15', paidThb: '9000' });
    expect(describeWorking(amount, 'en')).toBe(
      '4,100 kWh for 16 Dec 2025 – 15 Jan 2026 × 15 days in the period ÷ 31 days = 1,983.870968 kWh',
    );
    expect(paperOf(amount)).toEqual({ dates, paidThb: '18600' });
  });

  test('keeps the working of its calculator too', () => {
    const amount = one('electricity', 'time_of_use', { onPeak: '1000', offPeak: '2100' }, { dates });
    expect(describeWorking(amount, 'en')).toMatch(/^1,000 on peak \+ 2,100 off peak = 3,100 kWh; .* = 1,500 kWh$/);
  });

  test('is worked out again when the period moves', () => {
    const entry = entryOf(one('electricity', 'bill', { quantity: '4100' }, { dates }));
    const redo = (periodStart) => recalculations([entry], sources.get('electricity'), { ...YEAR, periodStart });
    expect(redo('2026-01-01')).toEqual([]);
    expect(redo('2026-01-06')[0].amount).toMatchObject({ quantity: '1322.580645', from: '2026-01-06' });
  });

  test.each([
    [{ from: '2025-01-01', to: '2025-01-31' }, /outside the period/],
    [{ from: '2026-02-01', to: '2026-01-01' }, /before the first/],
  ])('is refused with the dates %o', (given, reason) => {
    const [refusal] = run('electricity', 'bill', { quantity: '1' }, { dates: given }).refusals;
    expect([refusal.field, refusal.reason.en]).toEqual(['dates', expect.stringMatching(reason)]);
  });
});

describe('missing months', () => {
  const estimate = (entries) =>
    run('electricity', 'missing_months', {}, { entries }).amounts.map((amount, index) => entryOf(amount, 50 + index));
  const estimates = estimate(OFFICE_BILLS);

  test('each take the mean of the rest', () => {
    expect(estimates.map(({ from, quantity }) => `${from} ${quantity}`)).toEqual([
      '2026-07-01 8430',
      '2026-08-01 8430',
    ]);
    expect(describeWorking(estimates[0], 'en')).toBe('Mean of the other months: 84,300 kWh ÷ 10 = 8,430 kWh');
    expect(estimate([...OFFICE_BILLS, ...estimates])).toEqual([]);
  });

  test('a month of 0 is part of the mean, and mixed units are converted', () => {
    const bills = [...monthly(['0', '1000']), ...monthly(['', '', '2'], { unit: 'MWh' })];
    expect(estimate(bills)[0]).toMatchObject({ from: '2026-04-01', quantity: '1000', unit: 'kWh' });
  });

  test('bills from mid-month to mid-month give a mean day', () => {
    const bills = [entryOf({ factorId: 'electricity', quantity: '3490', from: '2026-01-01', to: '2026-12-15' })];
    expect(estimate(bills)).toMatchObject([{ from: '2026-12-16', to: '2026-12-31', quantity: '160' }]);
  });

  test('offer to recalculate only once a bill at their site has changed', () => {
    const redo = (bills) =>
      recalculations([...bills, ...estimates], sources.get('electricity'), YEAR).map(({ amount }) => amount.quantity);
    expect(redo(OFFICE_BILLS)).toEqual([]);
    expect(redo([...OFFICE_BILLS, ...monthly(['1'], { site: 'Annex' })])).toEqual([]);
    expect(redo([{ ...OFFICE_BILLS[0], quantity: '7900' }, ...OFFICE_BILLS.slice(1)])).toEqual(['8530', '8530']);
  });

  test('give way to a bill for the same days and site', () => {
    const july = { from: '2026-07-01', to: '2026-07-31' };
    expect(overlappedEstimates({ ...july, site: null }, [...OFFICE_BILLS, ...estimates], YEAR)).toEqual([estimates[0]]);
    expect(overlappedEstimates({ ...july, site: 'Annex' }, estimates, YEAR)).toEqual([]);
  });
});

test('a new bill asks about a total typed for the same site', () => {
  const total = entryOf({ factorId: 'electricity', quantity: '6000', site: 'Plant' });
  const amount = one('electricity', 'bill', { quantity: '1000' }, { dates: { from: '2026-03-01', to: '2026-03-31' } });
  expect(rivalsOf(amount, ' plant', [total], YEAR)).toEqual([total]);
  expect(rivalsOf(amount, 'Warehouse', [total], YEAR)).toEqual([]);
});

test.each([
  { calculator: 'from_a_later_release', inputs: {} },
  { calculator: 'baht_price', inputs: { baht: '5' } },
  { calculator: 'bill', inputs: { billFrom: 'soon', billTo: 'later', daysInside: '1', billDays: '2' } },
])('a working that cannot be read is left unsaid: %o', (working) => {
  const entry = entryOf({ factorId: 'electricity', quantity: '1', working: { ...working, estimated: true } });
  expect(describeWorking(entry, 'en')).toBeNull();
  expect(recalculations([entry], sources.get('electricity'), YEAR)).toEqual([]);
});
