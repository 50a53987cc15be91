import { buildFinalRecord } from '../src/guidance/finalRecord';
import { ENTERED, sources, YEAR } from './calculating';
import { sampleOrganizations } from './cases';
import { inventoryOf } from './inventory';

/** The sample office's paperwork, entered as it comes: bills by month, and calculators for the rest. */
export const officeEntries = sampleOrganizations
  .find(({ id }) => id === 'office')
  .paperwork.flatMap(({ factorId }, index) => ENTERED.office[index](factorId, YEAR))
  .map(({ id: _, ...entry }) => ({ quantity: null, unit: sources.get(entry.factorId).baseUnit, ...entry }));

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
