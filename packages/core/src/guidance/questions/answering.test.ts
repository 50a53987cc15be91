import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { interview } from '../../../test/interview';
import { sourcesFor } from '../../catalog/catalog';
import { activityProblem } from '../../calculation/line';
import { choicesUnder } from './progress';
import { QUESTIONS } from './questions';

const DIESEL = { factorId: 'diesel_b7_road', quantity: '3200' };
const chosenIn = (step, id) => step.standing(id).chosen.map((choice) => choice.id);

describe('Yes', () => {
  it('adds a blank entry in the usual unit, once', () => {
    const step = interview();
    step.yes('paper');
    step.yes('paper');
    expect(step.inventory().entries).toMatchObject([
      { factorId: 'paper_office', quantity: null, unit: 'ream-A4-80-gsm' },
    ]);
  });

  it('does not bring back a source that was removed elsewhere, until it is tapped again', () => {
    const step = interview();
    step.yes('septic');
    step.select({ remove: ['septic_tank'] });
    expect([step.keys(), step.standing('septic').value]).toEqual([[], null]);
    step.yes('septic');
    expect(step.keys()).toEqual(['septic_tank']);
  });

  it('tells road, forklift and generator diesel apart', () => {
    const step = interview();
    step.yes('vehicles', 'ours', 'diesel_b7_road');
    step.yes('machinery', 'diesel_b7_offroad');
    step.yes('generator', 'diesel_b7_stationary');
    expect(step.keys()).toEqual(['diesel_b7_stationary', 'diesel_b7_road', 'diesel_b7_offroad']);
  });

  it('puts nothing in Scope 1 for staff’s own or hired vehicles', () => {
    const step = interview();
    step.yes('vehicles', 'staff', 'hired');
    expect(step.keys()).toEqual([]);
  });

  it('gives one car two cards when it serves commuting and work trips', () => {
    const step = interview();
    step.yes('commuting', 'travel_car_petrol');
    step.yes('trips', 'travel_car_petrol:s3_cat06');
    expect(step.inventory().footprint.cards.map(({ category }) => category)).toEqual(['s3_cat07', 's3_cat06']);
    step.answer('trips', 'no');
    expect(step.keys()).toEqual(['travel_car_petrol']);
  });
});

describe('entries alone say what is selected', () => {
  it('shows a source from the checklist as Yes with its choices, even after a No', () => {
    const step = interview([DIESEL], { answers: [{ id: 'vehicles', value: 'no' }] });
    expect(step.standing('vehicles').value).toBe('yes');
    expect(chosenIn(step, 'vehicles')).toEqual(['ours', 'diesel_b7_road']);
  });

  it('does not read a figure reported in kg CO2e as livestock or refrigerant', () => {
    const step = interview([{ factorId: 'reported_scope1', quantity: '5' }]);
    expect(QUESTIONS.filter(({ id }) => step.standing(id).value !== null)).toEqual([]);
  });

  it('keeps a card that two questions chose until both let go', () => {
    const step = interview();
    step.yes('heating', 'diesel_b7_stationary');
    expect(step.standing('generator').value).toBeNull();
    step.yes('generator', 'diesel_b7_stationary');
    step.answer('heating', 'no');
    expect(step.inventory().entries).toHaveLength(1);
    step.answer('generator', 'no');
    expect(step.keys()).toEqual([]);
  });
});

describe('taking an answer back', () => {
  it('removes blank entries without asking, down through the follow-ups', () => {
    const step = interview();
    step.yes('vehicles', 'ours', 'diesel_b7_road', 'gasohol_e20_road', 'staff');
    expect(step.toggle('vehicles', 'ours').losing).toEqual([]);
    expect([step.keys(), chosenIn(step, 'vehicles')]).toEqual([[], ['staff']]);
  });

  it.each([{ quantity: '3200' }, { quantity: '0' }, { note: 'Ask Accounts' }, { documentIds: ['d'] }])(
    'asks before No or un-choosing would lose %o',
    (work) => {
      const start = () => interview([{ factorId: 'diesel_b7_road', ...work }]);
      expect(start().answer('vehicles', 'no').losing).toMatchObject([{ id: 'diesel_b7_road' }]);
      expect(start().toggle('vehicles', 'diesel_b7_road').losing).toMatchObject([{ id: 'diesel_b7_road' }]);
    },
  );

  it('keeps figures on Not sure, and drops only blanks', () => {
    const step = interview([DIESEL, { factorId: 'gasohol_e20_road' }]);
    step.answer('vehicles', 'unsure');
    expect([step.keys(), step.standing('vehicles').value]).toEqual([['diesel_b7_road'], 'unsure']);
  });

  it('keeps her own reason when No is tapped again', () => {
    const step = interview([], { answers: [{ id: 'septic', value: 'no', reason: 'City sewer' }] });
    expect(step.answer('septic', 'no').answer.reason).toBe('City sewer');
  });
});

describe('category 3', () => {
  it('adds exactly what follows the chosen fuel and electricity', () => {
    const step = interview([DIESEL, { factorId: 'electricity' }, { factorId: 'biomass_charcoal' }]);
    expect(step.answer('upstream', 'yes').add.map(({ factorId }) => factorId)).toEqual([
      'upstream_diesel',
      'electricity_upstream',
    ]);
  });

  it('follows a fuel that is chosen later, and leaves with the last fuel that it followed', () => {
    const step = interview();
    step.yes('upstream');
    step.yes('vehicles', 'ours', 'diesel_b7_road');
    step.select({ add: ['diesel_b7_offroad'] });
    step.answer('vehicles', 'no');
    expect(step.inventory().entries.map(({ factorId }) => factorId)).toEqual(['upstream_diesel', 'diesel_b7_offroad']);
    step.select({ remove: ['diesel_b7_offroad'] });
    expect([step.keys(), step.standing('upstream').value]).toEqual([[], 'yes']);
  });

  it('keeps following while the mode hides Scope 3', () => {
    const step = interview([], { scopeMode: '12', answers: [{ id: 'upstream', value: 'yes' }] });
    step.yes('electricity');
    expect(step.inventory().entries.map(({ factorId }) => factorId)).toEqual(['electricity', 'electricity_upstream']);
  });

  it('keeps an upstream figure that she typed herself', () => {
    const step = interview([{ factorId: 'diesel_b7_road' }, { factorId: 'upstream_diesel', quantity: '10' }]);
    step.answer('vehicles', 'no');
    expect(step.keys()).toEqual(['upstream_diesel']);
  });

  it('adds no Thai upstream electricity in another country', () => {
    expect(interview([{ factorId: 'electricity' }], { country: 'SG' }).answer('upstream', 'yes').add).toEqual([]);
  });

  it('adds nothing unasked', () => {
    const step = interview();
    step.yes('electricity');
    expect(step.keys()).toEqual(['electricity']);
  });
});

describe('suggestions', () => {
  it('are marked, drop unknown and repeated ids, and never untick or relabel', () => {
    const step = interview([DIESEL, { factorId: 'taxi' }]);
    const change = step.suggest([
      'electricity',
      'unicorn',
      '__proto__',
      'electricity',
      'diesel_b7_road',
      'taxi:s3_cat99',
    ]);
    expect(change).toMatchObject({ add: [{ factorId: 'electricity', suggested: true }], removeEntryIds: [] });
  });

  it('leave out Scope 3 in the mode for Scopes 1 and 2', () => {
    expect(interview([], { scopeMode: '12' }).suggest(['paper_office', 'electricity_upstream']).add).toEqual([]);
  });

  it('make category 3 follow the fuel that was already chosen, and nothing that was not', () => {
    const step = interview([DIESEL]);
    step.suggest(['electricity_upstream']);
    expect(step.keys()).toEqual(['diesel_b7_road', 'upstream_diesel']);
  });

  it('respect a No, and a variant that she chose herself', () => {
    const step = interview();
    step.answer('vehicles', 'no');
    step.answer('upstream', 'no');
    step.yes('water', 'water_pwa');
    step.suggest(['diesel_b7_road', 'water_mwa', 'electricity', 'electricity_upstream']);
    expect(step.keys()).toEqual(['electricity', 'water_pwa']);
  });
});

it('never doubles a card, adds an invalid entry or loses a figure unasked, whatever is tapped', () => {
  const tap = fc.tuple(
    fc.constantFrom(...QUESTIONS),
    fc.constantFrom('yes', 'no', 'unsure', 'choice', 'choice'),
    fc.nat(),
  );
  const property = fc.property(fc.array(tap, { minLength: 10, maxLength: 30 }), (taps) => {
    const step = interview([DIESEL, { factorId: 'electricity', quantity: '1' }]);
    for (const [question, action, index] of taps) {
      const before = step.inventory();
      const choices = choicesUnder(question);
      const change =
        action === 'choice' && choices.length > 0
          ? step.toggle(question.id, choices[index % choices.length].id)
          : step.answer(question.id, action === 'choice' ? 'yes' : action);
      const lost = before.entries.filter(({ id, quantity }) => quantity !== null && change.removeEntryIds.includes(id));
      expect(change.losing.map(({ id }) => id)).toEqual(lost.map(({ factorId }) => factorId));
      for (const entry of change.add) expect(activityProblem(entry, sourcesFor(before.assessment), 'TH')).toBeNull();
    }
    expect(step.inventory().entries).toHaveLength(step.keys().length);
  });
  fc.assert(property, { seed: 2026, numRuns: 40 });
});
