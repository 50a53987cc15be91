import { monthsIn, rangeOf } from '../src/calculation/dates';
import { sourcesFor } from '../src/catalog/catalog';
import { calculatorsFor, findCalculator } from '../src/guidance/calculators/calculators';
import { evaluate } from '../src/guidance/calculators/evaluate';
import { entryOf, inventoryOf } from './inventory';

export const { assessment: YEAR } = inventoryOf([]);
export const sources = sourcesFor(YEAR);

export const run = (
  factorId,
  id,
  inputs = {},
  { dates = null, entries = [], assessment = YEAR, paidThb = null } = {},
) => {
  const source = sources.get(factorId);
  if (!calculatorsFor(source, source.categories[0]).includes(findCalculator(id)))
    throw new Error(`${factorId} does not offer ${id}`);
  return evaluate(findCalculator(id), inputs, { source, assessment, entries, dates }, paidThb);
};

export const monthly = (figures, fields = {}) =>
  monthsIn(rangeOf(YEAR)).flatMap(({ from, to }, month) =>
    figures[month]
      ? entryOf({ factorId: 'electricity', quantity: figures[month], from, to, ...fields }, month + 1)
      : [],
  );
export const OFFICE_BILLS = monthly([
  '6900',
  '7400',
  '8800',
  '9900',
  '9600',
  '8900',
  '',
  '',
  '8700',
  '8500',
  '8000',
  '7600',
]);

const typed = (quantity, unit) => (factorId) => [{ factorId, quantity, unit }];
const by = (id, inputs, dates) => (factorId, assessment) => run(factorId, id, inputs, { assessment, dates }).amounts;
const follows = (factorId) => [{ factorId }];

/** How each paper of each sample organization is entered, in the order of its paperwork. */
export const ENTERED = {
  office: [
    () => [...OFFICE_BILLS, ...run('electricity', 'missing_months', {}, { entries: OFFICE_BILLS }).amounts],
    by('baht_price', { baht: '102400', price: '32' }),
    typed('6', 'kg'),
    typed('2', 'kg'),
    by('people_days', { days: '245' }),
    by('flights', { route: 'CNX', trips: '12' }),
    by('commuting', { people: '10', km: '12.5', days: '245' }),
    typed('180', 'ream-A4-80-gsm'),
    by('recurring', { amount: '30', per: 'week' }),
    follows,
    follows,
  ],
  'food-factory': [
    by('time_of_use', { onPeak: '520', offPeak: '720', unit: 'MWh' }),
    by('meter_readings', { previous: '10450', latest: '12980', multiplier: '40' }),
    () => [{ factorId: 'memo_own_solar', quantity: '150000' }],
    typed('120', '48-kg-cylinder'),
    typed('18000', 'L'),
    typed('2400', 'L'),
    by('top_up', { added: '35', charge: '120' }),
    by('count_size', { pieces: '4', size: '10', unit: 'lb' }),
    by('wastewater_cod', { volume: '9000', cod: '1800' }),
  ],
  restaurant: [
    by('bill', { quantity: '4100' }, { from: '2025-12-16', to: '2026-01-15' }),
    by('bill', { quantity: '52300' }, { from: '2026-01-16', to: '2026-12-15' }),
    by('bill', { quantity: '3900' }, { from: '2026-12-16', to: '2027-01-15' }),
    typed('96', '15-kg-cylinder'),
    typed('1200', 'kg'),
    typed('310', 'L'),
    typed('1150000', 'L'),
    typed('14', 't'),
    typed('84000', 'THB'),
    follows,
    follows,
    follows,
  ],
};
