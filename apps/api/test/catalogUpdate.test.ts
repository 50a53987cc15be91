import { catalogs, latestCatalog } from '@footprint/core/catalog/catalog';
import { expect, it } from 'vitest';
import { electricity, newDraft, newFinalized, newOwner, outcomeOf, stepOne } from './client';
import { useApi } from './support';

const api = useApi();
const released = latestCatalog();

const ship = (version: string, kgPerKwh: string, dropped?: string) =>
  catalogs.push({
    ...released,
    version,
    sources: released.sources
      .filter(({ id }) => id !== dropped)
      .map((source) => (source.id === 'electricity' ? { ...source, kgCO2ePerBaseUnit: kgPerKwh } : source)),
  });

const kwh = () => electricity('1000', { ownFactor: null });
const noWater = () => electricity('0', { factorId: 'water_mwa', unit: 'm3', ownFactor: null });

it('new factors never rewrite old results, and a draft moves only when its owner asks', async () => {
  ship('test.1', '0.5');
  const owner = await newOwner(api.url);
  const old = await newFinalized(owner, [kwh(), noWater()]);
  const draft = await newDraft(owner, [kwh()]);
  const before = await owner.ok('GET', `${old.path}/changes`);

  ship('test.2', '0.4', 'water_mwa');
  expect(await owner.ok('GET', `${old.path}/changes`)).toEqual(before);
  expect(before.assessment).toMatchObject({ totalKg: '500', factorVersion: 'test.1' });
  expect(before.final.footprint.cards[1].source.name).toEqual(
    released.sources.find(({ id }) => id === 'water_mwa')!.name,
  );
  expect(await owner.ok('GET', (await newDraft(owner, [kwh()])).path)).toMatchObject({
    totalKg: '400',
    factorVersion: 'test.2',
  });

  expect((await owner.ok('PUT', draft.path, stepOne())).totalKg).toBe('500');
  expect((await owner.ok('PUT', draft.path, stepOne({ factorVersion: 'test.2' }))).totalKg).toBe('400');
  expect((await owner.send('PUT', draft.path, stepOne({ factorVersion: 'test.1' }))).status).toBe(422);

  expect((await owner.ok('POST', `${old.path}/reopen`)).totalKg).toBe('500');
  const moved = await owner.send('PUT', old.path, stepOne({ factorVersion: 'test.2' }));
  expect([outcomeOf(moved), moved.body.error.details.factorIds]).toEqual(['422 unknown_factor', ['water_mwa']]);
});
