import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { electricity, finalize, newDraft, newMember, PASSWORD } from '../apps/api/test/client';
import { expect, openAs, test } from './support/fixtures';
import { expectAccessible, screenshot } from './support/screens';

const quantity = (page: Page) => page.getByRole('textbox', { name: /^Total for/ });
const total = (page: Page) => page.getByTestId('footer-figure');
const banner = (page: Page) => page.getByText('Offline – changes will sync').filter({ visible: true });
const cutOffServer = (page: Page) => page.route('**/api/v1/**', (route) => route.abort());

test('a member edits offline, reopens the app with no server, and ends on the owner’s figures', async ({
  page,
  owner,
  newDevice,
}) => {
  const { id, path } = await newDraft(owner, [electricity('1000')]);
  const member = await newDevice();
  await openAs(page, owner, `/assessment/${id}/entries`);
  await openAs(member, await newMember(owner), `/assessment/${id}/entries`);
  await expect(quantity(member)).toHaveValue('1000');

  await member.context().setOffline(true);
  await expect(banner(member)).toBeVisible();
  await quantity(member).fill('3,000');
  await expect(total(member)).toContainText('1.50');
  await screenshot(member, 'offline-en');
  await owner.ok(
    'PUT',
    `${path}/entries/${randomUUID()}`,
    electricity('100', { factorId: 'diesel_b7_road', unit: 'L' }),
  );

  // A browser needs the network to load the app itself, which a phone does not.
  await cutOffServer(member);
  await member.context().setOffline(false);
  await member.reload();
  await expect(quantity(member)).toHaveValue('3000');
  await expect(banner(member)).toBeVisible();
  await expect(total(page)).toContainText('0.55');

  await member.context().setOffline(true);
  await member.unrouteAll();
  await member.context().setOffline(false);
  await expect(banner(member)).toHaveCount(0);
  await expect(total(member)).toContainText('1.55');
  await expect(total(page)).toContainText('1.55');
  expect((await owner.ok('GET', path)).totalKg).toBe('1550');
});

test('a value typed offline while the owner finalized is shown until it is dismissed', async ({ page, owner }) => {
  const { id, path } = await newDraft(owner, [electricity('1000')]);
  await openAs(page, await newMember(owner), `/assessment/${id}/entries`);
  await expect(quantity(page)).toHaveValue('1000');
  await page.context().setOffline(true);
  await quantity(page).fill('1205');
  await finalize(owner, path);
  await page.context().setOffline(false);

  const notice = page.getByRole('alert').filter({ hasText: 'not kept' });
  await expect(notice).toContainText('1,205 kWh');
  await expect(notice).toContainText('finalized');
  await page.reload();
  await expect(notice).toContainText('1,205 kWh');
  await expectAccessible(page);
  await screenshot(page, 'not-kept-en');
  await notice.getByRole('button', { name: 'Dismiss' }).click();
  await expect(notice).toHaveCount(0);
  expect((await owner.ok('GET', path)).totalKg).toBe('500');
});

test('a member who is removed lands on setup, and the figures leave her device', async ({ page, owner }) => {
  const { id } = await newDraft(owner, [electricity('987654')]);
  const member = await newMember(owner);
  await openAs(page, member, `/assessment/${id}/entries`);
  await expect(quantity(page)).toHaveValue('987654');
  await owner.ok('DELETE', `/orgs/${owner.orgId}/members/${member.userId}`);
  await expect(page).toHaveURL(/\/setup$/);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('987654');
});

test('a slow call shows a spinner, and an unknown assessment says so', async ({ page, owner }) => {
  let answer!: () => void;
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await page.route('**/changes?*', (route) => answered.then(() => route.continue()));
  await openAs(page, owner, `/assessment/${randomUUID()}/entries`);
  const spinner = page.getByRole('progressbar', { name: 'Waiting for the server' });
  await expect(spinner).toBeVisible();
  answer();
  await expect(page.getByRole('heading', { name: 'Assessment not found' })).toBeVisible();
  await expect(spinner).toHaveCount(0);
});

test('an edit that meets an ended sign-in is sent once the same user signs in again', async ({ page, owner }) => {
  const { id, path } = await newDraft(owner, [electricity('1000')]);
  const member = await newMember(owner);
  await openAs(page, member, `/assessment/${id}/entries`);
  await expect(quantity(page)).toHaveValue('1000');
  await page.context().setOffline(true);
  await quantity(page).fill('3000');
  await member.ok('POST', '/auth/logout');
  await page.context().setOffline(false);

  await expect(page.getByRole('textbox', { name: /mail/i })).toHaveValue(member.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect.poll(async () => (await owner.ok('GET', path)).totalKg).toBe('1500');
});
