import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { newFinalized, newMember } from '../apps/api/test/client';
import { SMALL_PHONE } from './support/chromium';
import { expect, openAs, test } from './support/fixtures';
import { expectAccessible, screenshot } from './support/screens';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('an owner offsets 12,300 kg as 13 t, is declined, pays, and opens the certificate from History', async ({
  page,
  owner,
}) => {
  const { id, path } = await newFinalized(owner);
  const sent: string[] = [];
  page.on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));
  await openAs(page, owner, `/assessment/${id}/review`);
  await button(page, 'Offset').click();

  await test.step('Neutral is 13 t and cannot be edited', async () => {
    await expect(page.getByRole('radio', { name: /Carbon Neutral/ })).toBeChecked();
    await expect(page.getByLabel('Tonnes to buy')).toHaveValue('13');
    await expect(page.getByLabel('Tonnes to buy')).not.toBeEditable();
    await expect(page.getByText('2,600.00 THB')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'offset-en');
  });

  await test.step('a declined card returns it to finalized, with no certificate', async () => {
    await button(page, 'Continue').click();
    await button(page, 'Card that is declined').click();
    await expectAccessible(page);
    await screenshot(page, 'payment-en');
    await button(page, 'Pay 2,600.00 THB').click();
    await expect(page.getByRole('alert')).toContainText('The payment did not go through');
    await screenshot(page, 'declined-en');
    expect((await owner.ok('GET', path)).status).toBe('finalized');
    expect((await owner.send('GET', `${path}/certificate`)).status).toBe(404);
  });

  await test.step('a paid order shows its certificate, and the card number never leaves the form', async () => {
    await button(page, 'Continue').click();
    await button(page, 'Card that pays').click();
    await button(page, 'Pay 2,600.00 THB').click();
    await expect(page.getByTestId('certificate-preview')).toContainText('Carbon Neutral self-declaration');
    await expect(page.getByTestId('certificate-preview')).toContainText('no money moved');
    await expectAccessible(page);
    await screenshot(page, 'certificate-en');
    const kept = await page.evaluate(() => JSON.stringify(localStorage));
    expect(sent.join() + kept).not.toMatch(/4242 ?4242 ?4242|4000 ?0000 ?0000/);
  });

  await test.step('History shows the badge and opens the PDF', async () => {
    await page.goto('/history');
    await button(page, /certificate.*Year 2025/i).click();
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download PDF').click()]);
    const certificate = await owner.ok('GET', `${path}/certificate`);
    expect(download.suggestedFilename()).toMatch(new RegExp(`${certificate.number}\\.pdf$`));
    const pdf = await readFile(await download.path());
    expect(pdf.subarray(0, 5).toString()).toBe('%PDF-');
    expect(pdf.equals(await owner.ok('GET', `/certificates/${certificate.id}/files/declaration?locale=en`))).toBe(true);
  });
});

test('a Partial order in Thai resumes after a reload and gets no declaration', async ({ page, owner }) => {
  const { id } = await newFinalized(owner);
  await page.setViewportSize(SMALL_PHONE);
  await openAs(page, owner, `/assessment/${id}/offset`, 'th');
  await page.getByRole('radio', { name: /ชดเชยบางส่วน/ }).click();
  await page.getByLabel('จำนวนตันที่ซื้อ').fill('14');
  await expect(button(page, 'ดำเนินการต่อ')).toBeDisabled();
  await page.getByLabel('จำนวนตันที่ซื้อ').fill('๕');
  await screenshot(page, 'offset-th');
  await button(page, 'ดำเนินการต่อ').click();
  await expect(button(page, 'ชำระ 1,000.00 บาท')).toBeVisible();
  await page.reload();

  await button(page, 'บัตรที่ชำระผ่าน').click();
  await page.getByLabel('หมายเลขบัตร').fill('5555 5555 5555 4444');
  await button(page, 'ชำระ 1,000.00 บาท').click();
  await expect(page.getByText('ใช้ได้เฉพาะบัตรทดสอบ')).toBeInViewport();
  await screenshot(page, 'payment-th');
  await button(page, 'บัตรที่ชำระผ่าน').click();
  await button(page, 'ชำระ 1,000.00 บาท').click();
  await expect(page.getByTestId('certificate-preview')).toContainText('7.30 tCO₂e');
  await expect(page.getByRole('radio')).toHaveText([/ใบรับเงิน/, /สรุป/]);
  await screenshot(page, 'certificate-th');
});

test('a member who follows a link to Offset is told that only the owner can', async ({ page, owner }) => {
  const { id } = await newFinalized(owner);
  await openAs(page, await newMember(owner), `/assessment/${id}/offset`);
  await expect(page.getByText('Only the owner can do this.')).toBeVisible();
  await expect(button(page, 'Continue')).toHaveCount(0);
});
