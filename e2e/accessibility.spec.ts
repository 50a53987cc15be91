import { checkTexts, finalizeTexts } from '@footprint/core/i18n/stepReview';
import type { Locator, Page } from '@playwright/test';
import { electricity, newFinalized, newMember, newOrder, PAID, signUp } from '../apps/api/test/client';
import { officeEntries } from '../packages/core/test/sampleOffice';
import { SMALL_PHONE } from './support/chromium';
import { entriesPage } from './support/entries';
import { expect, openAs, test } from './support/fixtures';
import { doubleTextSize, expectAccessible } from './support/screens';
import { draftWith } from './support/seeding';
import { stepPeriod } from './support/stepPeriod';
import { stepReview } from './support/stepReview';
import { stepSources } from './support/stepSources';

const MAX_TABS = 200;

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** The page itself never scrolls, so this measures each piece of text and each field against the screen's edges. */
const expectNoSidewaysOverflow = async (page: Page) => {
  const outside = await page.evaluate(async () => {
    await document.fonts.ready;
    return [...document.querySelectorAll('[dir=auto], input, textarea')]
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .map((element) => element.textContent || element.ariaLabel);
  });
  expect(outside, `past the edge of ${page.url()}`).toEqual([]);
};

/** `routes` maps each path to words that show only once its content has loaded. */
const expectSound = async (page: Page, routes: Record<string, string>) => {
  for (const [path, words] of Object.entries(routes)) {
    await test.step(path, async () => {
      await page.goto(path);
      await expect(page.getByRole('main')).toContainText(words);
      await expectNoSidewaysOverflow(page);
      await expectAccessible(page);
    });
  }
};

test.describe('axe finds nothing serious, and nothing overflows a small phone', () => {
  test.use({ viewport: SMALL_PHONE });

  test('before there is an organization', async ({ page, server }) => {
    await expectSound(page, {
      '/sign-in': 'Create an account',
      '/sign-up': 'Sign up',
      '/link?token=unused': 'Open in',
    });
    await openAs(page, await signUp(server.url));
    await expectSound(page, { '/setup': 'Organization name', '/join': 'code' });
  });

  test('in the tabs, the offset and the certificate', async ({ page, owner }) => {
    const paid = await newOrder(owner);
    await owner.ok('POST', `${paid.orderPath}/pay`, PAID);
    const year2024 = { title: 'Year 2024', periodStart: '2024-01-01', periodEnd: '2024-12-31' };
    const unpaid = await newFinalized(owner, [electricity('30000')], year2024);
    await newMember(owner, 'Bookkeeper');
    await openAs(page, owner);
    await expectSound(page, {
      '/': '12.30',
      '/history': 'Year 2024',
      '/team': 'Bookkeeper',
      '/settings': owner.email,
      [`/assessment/${unpaid.id}/offset`]: '3,000.00 THB',
      [`/assessment/${paid.id}/certificate`]: 'no money moved',
    });
  });

  test('in the four steps', async ({ page, owner }) => {
    const { id } = await draftWith(owner, officeEntries);
    await openAs(page, owner);
    await expectSound(page, {
      '/assessment/new': 'Step 1 of 4',
      [`/assessment/${id}/period`]: 'Step 1 of 4',
      [`/assessment/${id}/sources`]: 'Step 2 of 4',
      [`/assessment/${id}/entries`]: 'kWh',
      [`/assessment/${id}/review`]: 'By source',
    });
  });
});

test('the wizard reaches a finalized total by keyboard alone', async ({ page, owner }) => {
  const tabTo = async (target: Locator) => {
    const element = (await target.elementHandle())!;
    for (let tabs = 0; tabs < MAX_TABS; tabs++) {
      if (await element.evaluate((node) => node === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  };
  const press = async (target: Locator, key = 'Enter') => {
    await tabTo(target);
    await page.keyboard.press(key);
  };

  await openAs(page, owner);
  await press(button(page, 'New assessment'));
  await press(stepPeriod(page).mode('12'), 'Space');
  await expect(stepPeriod(page).mode('12')).toBeChecked();
  await press(stepPeriod(page).next);
  await press(stepSources(page).option('electricity', 'yes'), 'Space');
  await press(stepSources(page).next);
  await tabTo(entriesPage(page).quantity('electricity'));
  await page.keyboard.type('100000');
  await press(button(page, 'Review'));
  await press(stepReview(page).finalizeButton);

  const [leaveOpen, lock] = [button(page, checkTexts.leaveOpen.en), button(page, finalizeTexts.finalizeNow.en)];
  await expect(leaveOpen.or(lock)).toBeVisible();
  while (await leaveOpen.isVisible()) await press(leaveOpen);
  await press(lock);
  await expect(button(page, finalizeTexts.reopen.en)).toBeVisible();
  await expect(stepReview(page).total).toContainText('47.50');
});

test('the wizard works at 200% text', async ({ page, owner }) => {
  await openAs(page, owner);
  await doubleTextSize(page);
  await button(page, 'New assessment').click();
  await expect(page.getByText('Step 1 of 4')).toHaveCSS('font-size', '26px');
  await expectNoSidewaysOverflow(page);

  await stepPeriod(page).complete();
  await stepSources(page).yes('electricity');
  await expectNoSidewaysOverflow(page);

  await stepSources(page).next.click();
  await entriesPage(page).typeTotal('electricity', '100,000');
  await expect(entriesPage(page).total).toContainText('47.50');
  await expectNoSidewaysOverflow(page);

  await entriesPage(page).review();
  await stepReview(page).finalize();
  await expect(stepReview(page).total).toContainText('47.50');
  await expectNoSidewaysOverflow(page);
});
