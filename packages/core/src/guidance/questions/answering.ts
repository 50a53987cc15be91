import { followsOthers } from '../../calculation/card';
import { isAssessed } from '../../calculation/footprint';
import { sourcesFor } from '../../catalog/catalog';
import type { AnswerInput } from '../../contract/responses';
import {
  changeSelection,
  holdsWork,
  isUpstreamCard,
  selectedCards,
  upstreamOf,
  type Selection,
  type SelectionChange,
} from '../selection';
import { cardsUnder, choicesUnder, questionsOffering, standingsOf } from './progress';
import { upstream } from './purchases';
import { QUESTIONS } from './questions';
import type { Choice, Question } from './types';

/** The answer to store, and what it does to the entries. */
export type Reply = SelectionChange & { answer: Omit<AnswerInput, 'updatedAt'> };

/** Of these cards, those that no other question also holds. */
const heldOnlyBy = (selection: Selection, question: Question, keys: string[]): string[] => {
  const standingOf = standingsOf(selection);
  return keys.filter((key) =>
    questionsOffering(key).every((other) => other === question || !standingOf(other).cardKeys.includes(key)),
  );
};

export const replyTo = (selection: Selection, question: Question, value: 'yes' | 'no' | 'unsure'): Reply => {
  const { answer, chosen, cardKeys } = standingsOf(selection)(question);
  const cards = selectedCards(selection);
  if (value === 'yes') {
    const add = question === upstream ? upstreamOf(selection.assessment, cards.keys()) : question.adds;
    return {
      ...changeSelection(selection, { add }),
      answer: { value, choices: chosen.map(({ id }) => id), reason: '' },
    };
  }
  const own = heldOnlyBy(selection, question, cardKeys);
  // Doubt is no reason to lose a figure.
  const remove = value === 'no' ? own : own.filter((key) => !cards.get(key)?.some(holdsWork));
  const reason = answer?.value === value ? answer.reason : '';
  return { ...changeSelection(selection, { remove }), answer: { value, choices: [], reason } };
};

/** Takes a follow-up choice, or takes it back with everything that was chosen below it. */
export const toggleChoice = (selection: Selection, question: Question, choice: Choice): Reply => {
  const { chosen, cardKeys } = standingsOf(selection)(question);
  const yes = (choices: Choice[]): Reply['answer'] => ({
    value: 'yes',
    choices: choices.map(({ id }) => id),
    reason: '',
  });
  if (!chosen.includes(choice)) {
    const add = [...(question.adds ?? []), ...(choice.adds ?? [])];
    return { ...changeSelection(selection, { add }), answer: yes([...chosen, choice]) };
  }
  const dropped = [choice, ...choicesUnder(choice)];
  const own = cardsUnder(choice).filter((key) => cardKeys.includes(key));
  return {
    ...changeSelection(selection, { remove: heldOnlyBy(selection, question, own) }),
    answer: yes(chosen.filter((other) => !dropped.includes(other))),
  };
};

/** Pre-ticks suggested sources. It never unticks, and passes over unknown ids and what the user said No to. */
export const takeSuggestions = (selection: Selection, factorIds: string[]): SelectionChange => {
  const { assessment } = selection;
  const standings = QUESTIONS.map(standingsOf(selection));
  // A guess at the variant must not sit beside the one that she chose herself.
  const settled = standings.filter(
    ({ answer, value, chosen }) => value === 'no' || (answer?.value === 'yes' && chosen.length > 0),
  );
  const fitting = factorIds.filter((id) => {
    const source = sourcesFor(assessment).get(id);
    if (!source || !isAssessed(source, assessment)) return false;
    if (followsOthers(source)) return !settled.some(({ question }) => question === upstream);
    const [home] = questionsOffering(id);
    return !settled.some(({ question }) => question === home);
  });
  const direct = fitting.filter((id) => !isUpstreamCard(assessment, id));
  // Category 3 is suggested as a whole, and follows what is really selected.
  const followers =
    direct.length < fitting.length ? upstreamOf(assessment, [...selectedCards(selection).keys(), ...direct]) : [];
  return changeSelection(selection, { add: [...direct, ...followers], suggested: true });
};
