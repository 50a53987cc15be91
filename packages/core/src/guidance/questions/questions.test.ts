import { describe, expect, it } from 'vitest';
import { sampleOrganizations } from '../../../test/cases';
import { interview, sampleAnswers } from '../../../test/interview';
import { inventoryOf } from '../../../test/inventory';
import { cardKey, followsOthers } from '../../calculation/card';
import { latestCatalog, SCOPE3_CATEGORIES } from '../../catalog/catalog';
import { SECTORS } from '../../contract/accounts';
import { keyField } from '../../contract/fields';
import { cardsUnder, choicesUnder } from './progress';
import { questionGroups, QUESTIONS, questionsFor } from './questions';

const { sources } = latestCatalog();
const idsFor = (options) => questionsFor(inventoryOf([], options)).map(({ id }) => id);

describe.each(SECTORS)('the questions for %s', (sector) => {
  it('open with at most 12 for Scopes 1 and 2, electricity first', () => {
    const questions = questionsFor(inventoryOf([], { sector, scopeMode: '12' }));
    expect(questions.length).toBeLessThanOrEqual(12);
    expect(questions[0].id).toBe('electricity');
    expect(questions.filter(({ scope }) => scope === 3)).toEqual([]);
  });

  it('screen all 15 Scope 3 categories in the full mode, asking nothing twice', () => {
    const questions = questionsFor(inventoryOf([], { sector }));
    const categories = questions.filter(({ scope }) => scope === 3).map(({ category }) => category);
    expect([...new Set(categories)].sort()).toEqual(SCOPE3_CATEGORIES);
    expect(new Set(questions).size).toBe(questions.length);
  });
});

it('asks a bank about investments early, and an office last', () => {
  const groupsOf = (sector) =>
    questionGroups(inventoryOf([], { sector })).map((group) => group.questions.map(({ id }) => id));
  expect(groupsOf('finance')[1].slice(0, 2)).toContain('investments');
  expect(groupsOf('office')[2]).toContain('investments');
});

it('asks about what has no factor in its own sector only', () => {
  expect(idsFor({ sector: 'agriculture' })).toEqual(expect.arrayContaining(['livestock', 'rice']));
  expect(idsFor({ sector: 'healthcare' })).toContain('anaesthetics');
  expect(idsFor({ sector: 'office' }).filter((id) => ['livestock', 'rice', 'anaesthetics'].includes(id))).toEqual([]);
});

it('keeps an answered question after the organization changes sector', () => {
  expect(idsFor({ sector: 'office', answers: [{ id: 'livestock', value: 'yes' }] })).toContain('livestock');
});

it('has ids that the API stores, each used once', () => {
  for (const ids of [QUESTIONS, ...QUESTIONS.map(choicesUnder)].map((items) => items.map(({ id }) => id))) {
    expect(new Set(ids).size).toBe(ids.length);
    expect(ids.filter((id) => !keyField.safeParse(id).success)).toEqual([]);
  }
});

it('adds only real cards, in the scope and Scope 3 category that was asked about', () => {
  const cards = new Map(
    sources.flatMap((source) => source.categories.map((category) => [cardKey(source, category), { source, category }])),
  );
  for (const question of QUESTIONS) {
    for (const key of cardsUnder(question)) {
      expect(cards.get(key)?.source.scope, key).toBe(question.scope);
      if (question.scope === 3) expect(cards.get(key).category, key).toBe(question.category);
    }
  }
});

it('leaves no choice without a consequence', () => {
  const idle = QUESTIONS.flatMap(choicesUnder).filter(
    (each) => !(each.adds || each.followUp || each.note || each.notCovered),
  );
  expect(idle).toEqual([]);
});

it('reaches every source in the catalog', () => {
  const reached = new Set(QUESTIONS.flatMap(cardsUnder).map((key) => key.split(':')[0]));
  const followed = new Set(sources.map(({ upstream }) => upstream?.factorId));
  const missed = sources.filter((source) => !(followsOthers(source) ? followed : reached).has(source.id));
  expect(missed.map(({ id }) => id)).toEqual([]);
});

it.each(sampleOrganizations)('finds exactly the sources of the sample $id', ({ id, sector, scopeMode, paperwork }) => {
  const step = interview([], { sector, scopeMode });
  for (const [questionId, ...choiceIds] of sampleAnswers[id]) {
    expect(idsFor({ sector, scopeMode })).toContain(questionId);
    step.yes(questionId, ...choiceIds);
  }
  // Each is in its default category, so the card's key is the factor id: the petrol car is commuting.
  const wanted = new Set(paperwork.map(({ factorId }) => factorId ?? 'memo_own_solar'));
  expect(step.keys().sort()).toEqual([...wanted].sort());
});
