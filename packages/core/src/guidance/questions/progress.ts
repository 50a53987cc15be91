import type { Answer } from '../../contract/responses';
import { isUpstreamCard, selectedCards, type Selection } from '../selection';
import { upstream } from './purchases';
import { QUESTIONS } from './questions';
import type { Choice, Question, Step } from './types';

/** Every choice below a step, at any depth. */
export const choicesUnder = (step: Step): Choice[] =>
  (step.followUp?.choices ?? []).flatMap((choice) => [choice, ...choicesUnder(choice)]);

/** Every card that a step or the choices below it can select. */
export const cardsUnder = (step: Step): string[] => [step, ...choicesUnder(step)].flatMap(({ adds = [] }) => adds);

const OFFERS = QUESTIONS.map((question) => ({ question, keys: new Set(cardsUnder(question)) }));

/** The questions that can select a card, commonest first. */
export const questionsOffering = (key: string): Question[] =>
  OFFERS.filter(({ keys }) => keys.has(key)).map(({ question }) => question);

/** Where a question stands. Entries alone say what is selected, so this can differ from the stored answer. */
export type Standing = {
  question: Question;
  value: Answer['value'];
  /** What was stored, for the report's reason. */
  answer: Answer | undefined;
  chosen: Choice[];
  /** The selected cards that belong to this question. */
  cardKeys: string[];
};

// "Reported in kg CO2e" could be anything, so it answers a question only where the user chose it there.
const speaksForItself = (key: string): boolean => key !== 'reported_scope1' && key !== 'reported_scope2';

/** Reads the standing of any question from one look at the entries and answers. */
export const standingsOf = (selection: Selection): ((question: Question) => Standing) => {
  const cards = selectedCards(selection);
  const answerTo = (question: Question): Answer | undefined => selection.answers.find(({ id }) => id === question.id);
  const wasPicked = (question: Question, choice: Choice): boolean => {
    const answer = answerTo(question);
    return answer?.value === 'yes' && answer.choices.includes(choice.id);
  };

  // A card that several questions offer belongs to those where it was picked, or else to the first.
  const belongsTo = (question: Question, key: string): boolean => {
    const offering = questionsOffering(key);
    const picking = offering.filter((other) =>
      choicesUnder(other).some((choice) => choice.adds?.includes(key) && wasPicked(other, choice)),
    );
    return picking.length > 0 ? picking.includes(question) : speaksForItself(key) && offering[0] === question;
  };

  return (question) => {
    const answer = answerTo(question);
    const cardKeys =
      question === upstream
        ? [...cards.keys()].filter((key) => isUpstreamCard(selection.assessment, key))
        : cardsUnder(question).filter((key) => cards.has(key) && belongsTo(question, key));
    const isChosen = (choice: Choice): boolean =>
      choice.adds
        ? choice.adds.every((key) => cardKeys.includes(key))
        : wasPicked(question, choice) || choicesUnder(choice).some(isChosen);

    let value = answer?.value ?? null;
    if (cardKeys.length > 0 && value !== 'unsure') value = 'yes';
    // Its source was removed elsewhere. Yes adds once, so the question opens again instead.
    if (cardKeys.length === 0 && value === 'yes' && question.adds) value = null;
    return {
      question,
      value,
      answer,
      cardKeys,
      chosen: value === 'yes' ? choicesUnder(question).filter(isChosen) : [],
    };
  };
};

/** A yes that still lacks the choice that would select a source. */
export const awaitsChoice = ({ question, value, chosen, cardKeys }: Standing): boolean => {
  const isOpen = (step: Step): boolean => {
    const taken = step.followUp?.choices.filter((choice) => chosen.includes(choice));
    return taken !== undefined && (taken.length === 0 || taken.some(isOpen));
  };
  if (value !== 'yes' || question.adds || question.notCovered) return false;
  return isOpen(question) || (cardKeys.length === 0 && chosen.some((choice) => choice.pending));
};
