import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Saves a picture in SCREENSHOT_DIR, or in test-results, which git ignores. */
export const screenshot = async (page: Page, name: string) => {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: join(process.env.SCREENSHOT_DIR ?? 'test-results/screens', `${name}.png`) });
};

/** Fails on anything that axe rates serious or critical. */
export const expectAccessible = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
};

/** What a browser's "very large" text setting does. */
export const doubleTextSize = (page: Page) => page.addStyleTag({ content: 'html { font-size: 200% }' });
