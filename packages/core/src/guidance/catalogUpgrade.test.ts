import { expect, it, onTestFinished } from 'vitest';
import { inventoryOf } from '../../test/inventory';
import { catalogs, latestCatalog } from '../catalog/catalog';
import { catalogUpgrade } from './catalogUpgrade';

it('offers nothing to a draft on the latest catalog', () => {
  expect(catalogUpgrade(inventoryOf([], { factorVersion: latestCatalog().version }))).toBeNull();
});

it('offers a newer catalog, and names the sources that it dropped', () => {
  const current = latestCatalog();
  catalogs.push({ ...current, version: '2099.1', sources: current.sources.filter(({ id }) => id !== 'taxi') });
  onTestFinished(() => void catalogs.pop());
  expect(catalogUpgrade(inventoryOf([{ factorId: 'electricity' }]))).toEqual({ version: '2099.1', unfit: [] });
  expect(catalogUpgrade(inventoryOf([{ factorId: 'taxi' }, { factorId: 'taxi' }])).unfit).toMatchObject([
    { id: 'taxi' },
  ]);
});
