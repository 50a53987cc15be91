import { wholeMonth } from '../src/calculation/dates';
import { sourcesFor } from '../src/catalog/catalog';
import { findCalculator } from '../src/guidance/calculators/calculators';
import { evaluate } from '../src/guidance/calculators/evaluate';
import { buildFinalRecord } from '../src/guidance/finalRecord';
import { entryOf, inventoryOf } from './inventory';

const { assessment } = inventoryOf([]);

const calculated = (factorId, calculatorId, inputs, entries = []) => {
  const source = sourcesFor(assessment).get(factorId);
  const { amounts, refusals } = evaluate(findCalculator(calculatorId), inputs, {
    source,
    assessment,
    entries,
    dates: null,
  });
  if (refusals.length > 0) throw new Error(`${calculatorId}: ${JSON.stringify(refusals)}`);
  return amounts;
};

// The landlord's invoices. July and August are lost.
const bills = '6900 7400 8800 9900 9600 8900 - - 8700 8500 8000 7600'.split(' ').flatMap((quantity, month) => {
  const dates = wholeMonth(`2026-${String(month + 1).padStart(2, '0')}`);
  return quantity === '-' ? [] : { factorId: 'electricity', quantity, unit: 'kWh', ...dates };
});

/** The sample office's paperwork, entered as it comes: bills by month, and calculators for the rest. */
export const officeEntries = [
  ...bills,
  ...calculated('electricity', 'missing_months', {}, bills.map(entryOf)),
  ...calculated('diesel_b7_road', 'baht_price', { baht: '102400', price: '32' }),
  { factorId: 'refrigerant_r32', quantity: '6', unit: 'kg' },
  { factorId: 'refrigerant_r22', quantity: '2', unit: 'kg' },
  ...calculated('septic_tank', 'people_days', { people: '25', days: '245' }),
  ...calculated('flight_domestic', 'flights', { route: 'CNX', trips: '12' }),
  ...calculated('travel_car_petrol', 'commuting', { people: '10', km: '12.5', days: '245' }),
  { factorId: 'paper_office', quantity: '180', unit: 'ream-A4-80-gsm' },
  ...calculated('waste_landfill', 'recurring', { amount: '30', per: 'week', times: '52' }),
  { factorId: 'electricity_upstream', quantity: null, unit: 'kWh' },
  { factorId: 'upstream_diesel', quantity: null, unit: 'kg' },
];

const YES = {
  electricity: ['landlord'],
  vehicles: ['ours', 'diesel_b7_road'],
  refrigerant: ['refrigerant_r32', 'refrigerant_r22'],
  septic: [],
  upstream: [],
  commuting: ['travel_car_petrol'],
  waste: ['waste_landfill'],
  paper: [],
  flights: ['flight_domestic'],
};
// The paperwork says nothing of these. An office may well have the last four, so they are "Not sure".
const NO =
  'generator heating extinguishers renewables goods freight_out end_of_life product_use processing rented tenants franchises investments capital';
const UNSURE = 'water trips services freight_in';

const officeAnswers = [
  ...Object.entries(YES).map(([id, choices]) => ({ id, value: 'yes', choices })),
  ...NO.split(' ').map((id) => ({ id, value: 'no' })),
  ...UNSURE.split(' ').map((id) => ({ id, value: 'unsure' })),
];

/** The inventory as finalizing leaves it, with its record through JSON as the server stores it. */
export const finalized = (draft, byName = 'Owner') => {
  const final = JSON.parse(JSON.stringify(buildFinalRecord(draft, byName)));
  const assessment = { ...draft.assessment, status: 'finalized', finalizedAt: '2027-01-05T03:30:00.000Z' };
  return { ...draft, assessment, footprint: final.footprint, final };
};

export const sampleOffice = ({ editedByName = 'Bookkeeper', ...options } = {}) =>
  inventoryOf(
    officeEntries.map((entry) => ({ ...entry, editedByName })),
    { answers: officeAnswers, ...options },
  );
