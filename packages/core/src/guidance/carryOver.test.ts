import { expect, it } from 'vitest';
import { inventoryOf } from '../../test/inventory';
import { carryOver } from './carryOver';

const bill = (site, quantity) => ({ factorId: 'electricity', site, quantity, from: '2026-01-01', to: '2026-01-31' });
const blank = (factorId, unit, fields = {}) => ({
  factorId,
  unit,
  category: null,
  quantity: null,
  site: null,
  suggested: false,
  ...fields,
});

it('copies each source, category and site as one blank entry, and nothing else of it', () => {
  const lastYear = inventoryOf([
    { factorId: 'electricity' },
    { ...bill('Plant', '5'), unit: 'MWh', note: 'Lost', documentIds: ['d'], paidThb: '9' },
    { ...bill('plant ', '6'), ownFactor: { kgCO2ePerBaseUnit: '0.4999', source: 'TGO 2022' } },
    bill('Warehouse', '7'),
    { factorId: 'taxi', category: 's3_cat07', quantity: '8', suggested: true },
    { factorId: 'electricity_upstream' },
  ]);
  expect(carryOver(lastYear, lastYear.assessment).entries).toEqual([
    blank('electricity', 'kWh', { site: 'Plant' }),
    blank('electricity', 'kWh', { site: 'Warehouse' }),
    blank('taxi', 'vehicle-km', { category: 's3_cat07' }),
    blank('electricity_upstream', 'kWh'),
  ]);
});

it('copies answers with their choices and reasons', () => {
  const answers = [
    { id: 'vehicles', value: 'yes', choices: ['staff'], reason: '' },
    { id: 'septic', value: 'no', choices: [], reason: 'City sewer' },
  ];
  const lastYear = inventoryOf([], { answers: [...answers, { id: 'paper', value: null }] });
  expect(carryOver(lastYear, lastYear.assessment).answers).toEqual(answers);
});

it('leaves behind a source that the new assessment’s country lacks', () => {
  const lastYear = inventoryOf([{ factorId: 'electricity_upstream' }]);
  expect(carryOver(lastYear, { ...lastYear.assessment, country: 'SG' }).entries).toEqual([]);
});
