import { expect, it } from 'vitest';
import { latestCatalog } from '../catalog/catalog';
import { glossary } from './glossary';
import { recommendMode, sectorExamples } from './scopes';

it('recommends the essentials at first, all scopes to finance, and afterwards the same as last time', () => {
  const modes = [
    recommendMode('office'),
    recommendMode('finance'),
    recommendMode('office', '123'),
    recommendMode('finance', '12'),
  ];
  expect(modes.map(({ mode }) => mode)).toEqual(['12', '123', '123', '12']);
});

it('gives each sector examples of its own, with each language in its place', () => {
  const examples = Object.values(sectorExamples).flatMap((byScope) => Object.values(byScope));
  expect(new Set(examples.map(({ en }) => en)).size).toBe(45);
  expect(examples.filter(({ en, th }) => /[ก-๛]/.test(en) || !/[ก-๛]/.test(th))).toEqual([]);
});

it('quotes in the glossary the catalog’s own warming potential', () => {
  const { kgCO2ePerBaseUnit } = latestCatalog().sources.find(({ id }) => id === 'refrigerant_r32');
  expect(glossary.gwp.meaning.en).toContain(`R-32’s is ${kgCO2ePerBaseUnit},`);
});
