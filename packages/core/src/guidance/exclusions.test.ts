import { expect, it } from 'vitest';
import { interview } from '../../test/interview';
import { SCOPE3_CATEGORIES } from '../catalog/catalog';
import { translators } from '../i18n/text';
import { exclusionsOf, unsureQuestions } from './exclusions';

const excluded = (step, locale = 'en') => exclusionsOf(step.inventory(), translators[locale]);
const reasonFor = (step, subject) => excluded(step).find((row) => row.subject === subject)?.reason;
const inCategory = (step, category) => excluded(step).filter((row) => row.category === category);

it('lists all 15 categories once when every question was skipped', () => {
  const scope3 = excluded(interview()).filter(({ scope }) => scope === 3);
  expect(scope3.map(({ category }) => category)).toEqual(SCOPE3_CATEGORIES);
  expect(new Set(scope3.map(({ reason }) => reason))).toEqual(new Set(['Not assessed: the question was skipped.']));
});

it('gives a No its usual reason, or the user’s own', () => {
  const step = interview([], { answers: [{ id: 'septic', value: 'no', reason: 'We are on the city sewer.' }] });
  step.answer('refrigerant', 'no');
  expect(reasonFor(step, 'Septic tank')).toBe('We are on the city sewer.');
  expect(reasonFor(step, 'Refrigerant leaks')).toBe('No refrigerant was added in the period.');
});

it('never excludes what has entries, whatever was answered', () => {
  const answers = [
    { id: 'septic', value: 'no' },
    { id: 'tenants', value: 'no' },
  ];
  const step = interview([{ factorId: 'septic_tank' }, { factorId: 'reported_scope3', category: 's3_cat13' }], {
    answers,
  });
  expect(reasonFor(step, 'Septic tank')).toBeUndefined();
  expect(inCategory(step, 's3_cat13')).toEqual([]);
});

it('names the missing part of a category that is partly counted', () => {
  const step = interview();
  step.yes('flights', 'flight_domestic');
  step.answer('trips', 'no');
  expect(inCategory(step, 's3_cat06')).toMatchObject([{ subject: 'Other work trips and hotels' }]);
});

it('tells doubt, missing figures and a harmless kind apart', () => {
  const step = interview();
  step.answer('generator', 'unsure');
  step.yes('vehicles', 'ours');
  step.yes('extinguishers', 'powder');
  expect(reasonFor(step, 'Generators and pumps')).toMatch(/not known/);
  expect(reasonFor(step, 'The organization’s vehicles')).toMatch(/no figures/);
  expect(reasonFor(step, 'Fire extinguishers')).toMatch(/^None that holds a greenhouse gas/);
});

it('reports livestock as not covered, until a figure is given for it', () => {
  const step = interview([], { sector: 'agriculture' });
  step.yes('livestock');
  step.yes('rice');
  expect(reasonFor(step, 'Livestock and manure')).toMatch(/^Not covered/);
  step.toggle('livestock', 'own_figure');
  expect(reasonFor(step, 'Livestock and manure')).toBeUndefined();
  expect(reasonFor(step, 'Rice fields')).toMatch(/^Not covered/);
});

it('reports a choice with no factor beside those that count', () => {
  const step = interview();
  step.yes('waste', 'waste_landfill', 'hazardous');
  expect(inCategory(step, 's3_cat05')).toMatchObject([{ subject: 'Waste: Hazardous or infectious waste' }]);
});

it('lists energy that category 3 does not follow', () => {
  const step = interview([{ factorId: 'biomass_charcoal' }, { factorId: 'lpg_road' }, { factorId: 'electricity' }], {
    country: 'SG',
  });
  step.yes('upstream');
  expect(inCategory(step, 's3_cat03').map(({ subject }) => subject)).toEqual([
    'Upstream emissions of: Charcoal',
    'Upstream emissions of: Electricity',
  ]);
  step.select({ remove: ['upstream_lpg'] });
  expect(reasonFor(step, 'Upstream emissions of: LPG, vehicles')).toMatch(/not selected/);
});

it('says once that Scope 3 was not assessed, and never lists solar as left out', () => {
  const rows = excluded(interview([{ factorId: 'paper_office' }], { scopeMode: '12' }));
  expect(rows.filter(({ scope }) => scope === 3)).toMatchObject([{ category: null, subject: 'Scope 3' }]);
  expect(rows.filter(({ category }) => category === 's2_memo')).toEqual([]);
});

it('is all in Thai for a Thai report', () => {
  expect(excluded(interview(), 'th').filter(({ subject, reason }) => /[a-z]/.test(subject + reason))).toEqual([]);
});

it('brings back at Review each Not sure, and each Yes that never reached a source', () => {
  const step = interview();
  step.answer('septic', 'unsure');
  step.yes('vehicles', 'ours', 'staff');
  step.yes('refrigerant', 'unnamed');
  step.yes('electricity');
  step.yes('extinguishers', 'powder');
  step.yes('upstream');
  step.answer('flights', 'unsure');
  const ids = (inventory) => unsureQuestions(inventory).map(({ id }) => id);
  expect(ids(step.inventory())).toEqual(['vehicles', 'refrigerant', 'septic', 'flights']);

  step.toggle('refrigerant', 'refrigerant_r32');
  step.toggle('vehicles', 'diesel_b7_road');
  const inventory = step.inventory();
  expect(ids({ ...inventory, assessment: { ...inventory.assessment, scopeMode: '12' } })).toEqual(['septic']);
});
