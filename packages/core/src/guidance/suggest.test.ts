import { expect, it } from 'vitest';
import { interview } from '../../test/interview';
import { SECTORS } from '../contract/accounts';
import { questionsFor } from './questions/questions';
import { suggestFactorIds } from './suggest';

it.each(SECTORS)('suggests more to a larger organization in %s', (sector) => {
  const [small, medium, large] = [49, 50, 200].map((people) => suggestFactorIds(sector, people));
  expect(medium).toEqual(expect.arrayContaining(small));
  expect(large).toEqual(expect.arrayContaining(medium));
  expect(small.length < medium.length && medium.length < large.length).toBe(true);
});

it.each(SECTORS)('suggests to %s only real sources that its questions show, in every scope', (sector) => {
  const factorIds = suggestFactorIds(sector, 500);
  const step = interview([], { sector });
  step.suggest(factorIds);
  const shown = questionsFor(step.inventory()).flatMap(({ id }) => step.standing(id).cardKeys);
  expect(shown).toEqual(expect.arrayContaining(factorIds));
  expect(new Set(step.inventory().footprint.cards.map(({ source }) => source.scope))).toEqual(new Set([1, 2, 3]));
});

it('suggests something different to each sector', () => {
  expect(new Set(SECTORS.map((sector) => suggestFactorIds(sector, 10).sort().join())).size).toBe(SECTORS.length);
});

it.each([
  ['hospitality', 'lpg_stationary_kg'],
  ['agriculture', 'fertiliser_nitrogen'],
  ['construction', 'concrete'],
  ['finance', 'investments_reported'],
  ['it', 'spend_cloud'],
  ['property', 'tenant_electricity'],
])('suggests to a small business in %s its %s, which an office does not get', (sector, factorId) => {
  expect(suggestFactorIds(sector, 5)).toContain(factorId);
  expect(suggestFactorIds('office', 5)).not.toContain(factorId);
});
