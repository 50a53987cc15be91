import { checkTexts, finalizeTexts } from '@footprint/core/i18n/stepReview';
import type { Locale } from '@footprint/core/i18n/text';
import { expect, type Page } from '@playwright/test';

export const stepReview = (page: Page, locale: Locale = 'en') => {
  const button = (text) => page.getByRole('button', { name: text[locale], exact: true });
  return {
    /** Tonnes, as shown in the donut. */
    total: page.getByTestId('review-total').filter({ visible: true }),
    finalizeButton: button(finalizeTexts.finalize),

    /** Leaves every finding open. */
    async finalize() {
      const [leaveOpen, lock] = [button(checkTexts.leaveOpen), button(finalizeTexts.finalizeNow)];
      await button(finalizeTexts.finalize).click();
      await expect(leaveOpen.or(lock)).toBeVisible();
      while (await leaveOpen.isVisible()) await leaveOpen.click();
      await lock.click();
      await expect(button(finalizeTexts.reopen)).toBeVisible();
    },

    async reopen() {
      await button(finalizeTexts.reopen).click();
      await button(finalizeTexts.reopen).last().click();
      await expect(button(finalizeTexts.finalize)).toBeVisible();
    },
  };
};
