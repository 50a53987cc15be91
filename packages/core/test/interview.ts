import { replyTo, takeSuggestions, toggleChoice } from '../src/guidance/questions/answering';
import { choicesUnder, standingsOf } from '../src/guidance/questions/progress';
import { QUESTIONS } from '../src/guidance/questions/questions';
import { changeSelection } from '../src/guidance/selection';
import { idOf, inventoryOf } from './inventory';

const questionOf = (id) => QUESTIONS.find((question) => question.id === id);

/** Step 2 without a screen. Each action applies its change as the app does once the user agrees, and returns it. */
export const interview = (entryFields = [], options = {}) => {
  let entries = inventoryOf(entryFields, options).entries;
  let answers = options.answers ?? [];
  let added = 1000;
  const inventory = () => inventoryOf(entries, { ...options, answers });

  const apply = (change, questionId?) => {
    entries = [
      ...entries.filter(({ id }) => !change.removeEntryIds.includes(id)),
      ...change.add.map((entry) => ({ id: idOf(added++), ...entry })),
    ];
    if (questionId) answers = [...answers.filter(({ id }) => id !== questionId), { id: questionId, ...change.answer }];
    return change;
  };

  const step = {
    inventory,
    keys: () => inventory().footprint.cards.map(({ key }) => key),
    standing: (id) => standingsOf(inventory())(questionOf(id)),
    answer: (id, value) => apply(replyTo(inventory(), questionOf(id), value), id),
    toggle: (id, choiceId) => {
      const choice = choicesUnder(questionOf(id)).find((each) => each.id === choiceId);
      return apply(toggleChoice(inventory(), questionOf(id), choice), id);
    },
    yes: (id, ...choiceIds) => {
      step.answer(id, 'yes');
      for (const choiceId of choiceIds) step.toggle(id, choiceId);
    },
    select: (keys) => apply(changeSelection(inventory(), keys)),
    suggest: (factorIds) => apply(takeSuggestions(inventory(), factorIds)),
  };
  return step;
};

/** How each sample organization answers: a question's id, then the follow-up choices in turn. */
export const sampleAnswers: Record<string, [string, ...string[]][]> = {
  office: [
    ['electricity', 'landlord'],
    ['vehicles', 'ours', 'diesel_b7_road'],
    ['refrigerant', 'refrigerant_r32', 'refrigerant_r22'],
    ['septic'],
    ['upstream'],
    ['commuting', 'travel_car_petrol'],
    ['waste', 'waste_landfill'],
    ['paper'],
    ['flights', 'flight_domestic'],
  ],
  'food-factory': [
    ['electricity', 'utility'],
    ['refrigerant', 'refrigerant_r404a'],
    ['heating', 'lpg_stationary_kg', 'fuel_oil', 'fuel_oil_c'],
    ['machinery', 'diesel_b7_offroad'],
    ['wastewater', 'wastewater_anaerobic'],
    ['extinguishers', 'extinguisher_co2'],
    ['renewables', 'memo_own_solar'],
  ],
  restaurant: [
    ['upstream'],
    ['electricity', 'utility'],
    ['vehicles', 'ours', 'gasohol_e10_road'],
    ['heating', 'lpg_stationary_kg', 'biomass_charcoal'],
    ['goods', 'food_drink'],
    ['water', 'water_pwa'],
    ['services', 'spend_cleaning'],
  ],
};
