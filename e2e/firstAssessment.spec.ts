import { randomUUID } from 'node:crypto';
import type { Locator } from '@playwright/test';
import { PASSWORD } from '../apps/api/test/client';
import { entriesPage } from './support/entries';
import { expect, test } from './support/fixtures';
import { stepPeriod } from './support/stepPeriod';
import { stepReview } from './support/stepReview';
import { stepSources } from './support/stepSources';

test('an office owner with one electricity total reaches Review within 25 taps', async ({ page }) => {
  // The page counts, so no helper can hide a tap. Tapping into a field counts too.
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.addInitScript('addEventListener("pointerdown", () => countTap(), true)');
  const press = (name: string) => page.getByRole('button', { name }).last().click();
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  const type = async (box: Locator, text: string) => {
    await box.click();
    await page.keyboard.insertText(text);
  };

  await page.goto('/');
  await press('Create an account');
  await type(field('E-mail'), `${randomUUID()}@example.com`);
  await type(field('Password'), PASSWORD);
  await press('Sign up');

  await type(field('Organization name'), 'Sample Co., Ltd.');
  await press('Sector');
  await page.getByRole('radio', { name: 'Office' }).click();
  await type(field('Number of employees'), '25');
  await press('Create organization');

  await press('New assessment');
  await stepPeriod(page).complete();
  await stepSources(page).yes('electricity');
  await stepSources(page).next.click();
  await type(entriesPage(page).quantity('electricity'), '100,000');
  await entriesPage(page).review();

  await expect(stepReview(page).total).toContainText('47.50');
  test.info().annotations.push({ type: 'taps', description: String(taps) });
  expect(taps).toBeGreaterThan(0);
  expect(taps).toBeLessThanOrEqual(25);
});
