import type { ScopeMode } from '@footprint/core/calculation/footprint';
import { commonTexts } from '@footprint/core/i18n/common';
import { modeNames, stepPeriodTexts as texts } from '@footprint/core/i18n/stepPeriod';
import { stepSourcesTexts } from '@footprint/core/i18n/stepSources';
import type { Locale } from '@footprint/core/i18n/text';
import { expect, type Page } from '@playwright/test';

type Filling = { title?: string; periodStart?: string; periodEnd?: string; scopeMode?: ScopeMode };

/** Step 1, as a user sees it. */
export const stepPeriod = (page: Page, locale: Locale = 'en') => {
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  const step = {
    title: field(texts.title[locale]),
    from: field(texts.from[locale]),
    to: field(texts.to[locale]),
    next: page.getByRole('button', { name: commonTexts.next[locale], exact: true }),
    mode: (mode: ScopeMode) => page.getByRole('radio', { name: modeNames[mode][locale] }),

    /** Fills in what is given, and goes on to Step 2. Gives the assessment's id. */
    complete: async ({ title, periodStart, periodEnd, scopeMode }: Filling = {}) => {
      if (periodStart) await step.from.fill(periodStart);
      if (periodEnd) await step.to.fill(periodEnd);
      if (title) await step.title.fill(title);
      if (scopeMode) await step.mode(scopeMode).click();
      await step.next.click();
      await expect(page.getByRole('heading', { name: stepSourcesTexts.heading[locale] })).toBeVisible();
      return /assessment\/([\w-]+)/.exec(page.url())![1]!;
    },
  };
  return step;
};
