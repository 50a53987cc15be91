import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { newMember, outcomeOf, PASSWORD } from '../apps/api/test/client';
import { expect, openAs, test } from './support/fixtures';
import { expectAccessible } from './support/screens';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const press = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

const signIn = async (page: Page, email: string, password: string) => {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
};

test('a newcomer signs up, sets up her organization and finds no assessments yet', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'ไทย' }).click();
  await expect(page.getByRole('heading', { name: 'เข้าสู่ระบบ' })).toBeVisible();
  await page.getByRole('radio', { name: 'English' }).press('Space');
  await press(page, 'Create an account');
  await field(page, 'E-mail').fill(` ${randomUUID()}@Example.com `);
  await field(page, 'Password').fill('short');
  await press(page, 'Sign up');
  await expect(page.getByRole('alert')).toHaveText('Use 8 to 200 characters.');
  await expectAccessible(page);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Sign up');

  await field(page, 'Organization name').fill('ABC น้ำดื่มที่นี่ จำกัด');
  await press(page, 'Sector');
  await page.getByRole('radio', { name: 'Office' }).click();
  await field(page, 'Number of employees').fill('2.5');
  await press(page, 'Create organization');
  await expect(page.getByRole('alert')).toContainText('whole number');
  await field(page, 'Number of employees').fill('๑,๒๐๐');
  await expect(page.getByRole('button', { name: 'Country: Thailand' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Create organization');

  await expect(page.getByRole('heading', { name: 'No assessments yet' })).toBeVisible();
  await page.reload();
  await expect(page.getByText('1,200 people')).toBeVisible();
});

test('a mailed link signs in once, and offers to set a password', async ({ page, server, owner }) => {
  await page.goto('/sign-in');
  await page.getByRole('radio', { name: 'English' }).click();
  await field(page, 'E-mail').fill(owner.email);
  await press(page, 'Send me a sign-in link');
  await expect(page.getByText('This server does not send mail')).toBeVisible();
  await expectAccessible(page);

  const outbox = join(server.dataDir, 'outbox');
  const mails = readdirSync(outbox).map((name) => readFileSync(join(outbox, name), 'utf8'));
  const link = /http\S+#token=\S+/.exec(mails.find((mail) => mail.includes(owner.email))!)![0];
  await page.goto(link);
  await press(page, 'Sign in here');
  await press(page, 'Set a password');
  await field(page, 'New password').fill('a brand new password');
  await press(page, 'Save');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await owner.ok('POST', '/auth/login', { email: owner.email, password: 'a brand new password' });

  await page.goto(link);
  await press(page, 'Sign in here');
  await expect(page.getByRole('alert')).toContainText('already used');
  await press(page, 'Not now');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the owner changes her details and password, signs out and comes back', async ({ page, owner }) => {
  await openAs(page, owner, '/settings');
  await press(page, 'Profile');
  await field(page, 'Your name').fill('มาลี');
  await page.keyboard.press('Escape');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Profile มาลี' })).toBeVisible();

  await press(page, 'Organization Siam Test · Office');
  await press(page, 'Country');
  await field(page, 'Search').fill('ลาว');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Laos' }).click();
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await owner.ok('GET', '/me')).organization.country).toBe('LA');
  await expectAccessible(page);

  await press(page, 'Change password');
  await field(page, 'Current password').fill('not my password');
  await field(page, 'New password').fill('a brand new password');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('The current password is wrong.');
  await field(page, 'Current password').fill(PASSWORD);
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  await press(page, 'Sign out');
  await signIn(page, owner.email, PASSWORD);
  await expect(page.getByRole('alert')).toContainText('password is wrong');
  expect(outcomeOf(await owner.send('GET', '/me'))).toBe('401 unauthenticated');
  await signIn(page, owner.email, 'a brand new password');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'ไทย' }).click();
  await page.reload();
  await expect(page.getByRole('tab')).toHaveText([/หน้าหลัก/, /ประวัติ/, /ทีม/, /ตั้งค่า/]);
});

test('a member leaves, and the owner deletes the organization and then her account', async ({
  page,
  owner,
  newDevice,
}) => {
  const colleague = await newDevice();
  await openAs(colleague, await newMember(owner), '/settings');
  await press(colleague, 'Leave organization');
  await colleague.getByRole('dialog').getByRole('button', { name: 'Leave organization' }).click();
  await expect(colleague.getByRole('heading', { name: 'Your organization' })).toBeVisible();

  await openAs(page, owner, '/settings');
  await press(page, 'Delete account');
  await expect(page.getByRole('status')).toContainText('delete the organization first');
  await press(page, 'Delete organization');
  await page.getByRole('textbox').fill('Siam');
  await press(page, 'Delete organization');
  await expect(page.getByRole('alert')).toContainText('not the organization’s name');
  await page.getByRole('textbox').fill('Siam Test');
  await press(page, 'Delete organization');
  await expect(page.getByRole('heading', { name: 'Your organization' })).toBeVisible();

  await press(page, 'Delete account');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await signIn(page, owner.email, PASSWORD);
  await expect(page.getByRole('alert')).toContainText('password is wrong');
});

test('a stranger is sent to sign in, and a wrong address leads back', async ({ page }) => {
  await page.goto(`/assessment/${randomUUID()}/entries`);
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await page.goto('/nowhere');
  await press(page, 'Go to Home');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
