import { latestCatalog } from '@footprint/core/catalog/catalog';
import { choicesUnder } from '@footprint/core/guidance/questions/progress';
import { QUESTIONS } from '@footprint/core/guidance/questions/questions';
import { commonTexts } from '@footprint/core/i18n/common';
import { stepSourcesTexts as texts } from '@footprint/core/i18n/stepSources';
import type { Locale } from '@footprint/core/i18n/text';
import { expect, type Page } from '@playwright/test';

const questionOf = (id: string) => QUESTIONS.find((question) => question.id === id)!;

/** Step 2, as a user sees it. Questions, choices and sources go by their ids, and are found by their wording. */
export const stepSources = (page: Page, locale: Locale = 'en') => {
  const nameOf = (factorId: string) => latestCatalog().sources.find(({ id }) => id === factorId)!.name[locale];
  const step = {
    next: page.getByRole('button', { name: commonTexts.next[locale], exact: true }),
    suggest: page.getByRole('button', { name: texts.suggest[locale], exact: true }),
    search: page.getByRole('textbox', { name: texts.search[locale] }),
    show: (view: 'questions' | 'checklist') => page.getByRole('tab', { name: texts[view][locale] }).click(),

    question: (id: string) => page.getByRole('group', { name: questionOf(id).ask[locale], exact: true }),
    option: (id: string, value: 'yes' | 'no' | 'unsure') =>
      step.question(id).getByRole('radio', { name: texts[value][locale], exact: true }),
    choice: (id: string, choiceId: string) => {
      const { label } = choicesUnder(questionOf(id)).find((choice) => choice.id === choiceId)!;
      return step.question(id).getByRole('checkbox', { name: label[locale], exact: true });
    },

    /** Answers Yes, then taps each follow-up choice in turn: `yes('vehicles', 'ours', 'diesel_b7_road')`. */
    yes: async (id: string, ...choiceIds: string[]) => {
      await step.option(id, 'yes').click();
      for (const choiceId of choiceIds) await step.choice(id, choiceId).click();
    },

    /** A source's row in the checklist. Its name may be followed by its scope, or by "Suggested". */
    row: (factorId: string) =>
      page.getByRole('checkbox').filter({ has: page.getByText(nameOf(factorId), { exact: true }) }),

    /** Ticks sources by searching the checklist. */
    tick: async (...factorIds: string[]) => {
      await step.show('checklist');
      for (const factorId of factorIds) {
        await step.search.fill(nameOf(factorId));
        await step.row(factorId).click();
        await expect(step.row(factorId)).toBeChecked();
      }
    },
  };
  return step;
};
