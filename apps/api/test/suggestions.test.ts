import { latestCatalog } from '@footprint/core/catalog/catalog';
import { expect, it } from 'vitest';
import { signUp } from './client';
import { useApi } from './support';

const local = useApi({ AI_PROVIDER: 'local' });
const fixed = useApi({ AI_PROVIDER: 'fixed' });

const suggestionsFrom = async ({ url }) => {
  const user = await signUp(url);
  const suggest = async (sector: string) =>
    (await user.ok('POST', '/ai/suggest', { sector, employeeCount: 40 })).factorIds;
  const [office, logistics] = [await suggest('office'), await suggest('logistics')];
  expect(latestCatalog().sources.map(({ id }) => id)).toEqual(expect.arrayContaining([...office, ...logistics]));
  expect(office).toContain('electricity');
  return { office, logistics };
};

it('suggests catalog sources that depend on the sector', async () => {
  const { office, logistics } = await suggestionsFrom(local);
  expect(office).not.toEqual(logistics);
});

it('has a stand-in that always suggests the same', async () => {
  const { office, logistics } = await suggestionsFrom(fixed);
  expect(office).toEqual(logistics);
});
