import { mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { photograph } from '../apps/api/test/bills/photograph';
import { printBill } from '../apps/api/test/bills/print';
import { electricityBill } from '../apps/api/test/bills/samples';
import { electricity, newDraft } from '../apps/api/test/client';
import { SMALL_PHONE } from './support/chromium';
import { entriesPage } from './support/entries';
import { expect, openAs, test, type Owner } from './support/fixtures';
import { expectAccessible, screenshot } from './support/screens';

test.use({ serverSettings: { AI_PROVIDER: 'local' } });

const fileOf = (name: string, bytes: Buffer) => ({ name, buffer: bytes });
const billPdf = async (bill = {}) => fileOf('บิล มกราคม.pdf', await printBill(electricityBill(bill)));

const openCard = async (
  page: Page,
  owner: Owner,
  entry = electricity(null),
  period = {},
  locale: 'en' | 'th' = 'en',
) => {
  const { id, path } = await newDraft(owner, [entry], period);
  await openAs(page, owner, `/assessment/${id}/entries`, locale);
  const { card, total, sheet } = entriesPage(page, locale);
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const choose = async (file: ReturnType<typeof fileOf>, by = 'Choose a file') => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(by).click()]);
    // Playwright takes seconds to pass a large buffer, and no time to pass a path.
    const path = join(mkdtempSync(test.info().outputPath('file-')), file.name);
    writeFileSync(path, file.buffer);
    await chooser.setFiles(path);
  };
  const saved = () => owner.ok('GET', path);
  return {
    card: card(entry.factorId),
    total,
    sheet: sheet(),
    button,
    choose,
    saved,
    filled: async () => (await saved()).entries.filter(({ quantity }) => quantity !== null),
    quantity: page.getByLabel('Quantity used', { exact: true }),
    scan: async (file: ReturnType<typeof fileOf>) => {
      await button('Scan document').click();
      await choose(file);
    },
  };
};

test('acceptance check 5: a scanned photo is only a proposal, and the corrected figure is the one that counts', async ({
  page,
  owner,
}) => {
  const step = await openCard(page, owner);
  const shot = { longSidePx: 3000, skewDegrees: 4, shadow: 0.4, exifTurned: true };
  await step.scan(fileOf('IMG_0042.jpg', await photograph(await printBill(electricityBill()), shot)));

  await expect(step.quantity).toHaveValue('1250', { timeout: 25_000 });
  await expect(step.sheet).toContainText('Not confirmed yet');
  await expect(step.sheet.getByLabel('Date on the bill', { exact: true })).toHaveValue('15 Jan 2025');
  await expect(step.sheet.getByRole('img', { name: 'IMG_0042.jpg' }).first()).toBeVisible();
  await expect(step.total).toContainText('0.00');
  expect(await step.saved()).toMatchObject({ totalKg: '0' });
  await screenshot(page, 'scan-proposal-en');
  await expectAccessible(page);

  await step.quantity.fill('1,205');
  await step.button('Confirm').click();
  await expect(step.card).toContainText('602.5 kg');
  await expect
    .poll(step.filled)
    .toMatchObject([{ quantity: '1205', resultKg: '602.5', from: '2025-01-01', to: '2025-01-31' }]);

  const [{ documentIds }] = await step.filled();
  const { width, height } = await sharp(await owner.ok('GET', `/documents/${documentIds[0]}`)).metadata();
  expect({ width, height }, 'compressed, and upright').toEqual({ width: 1800, height: 2400 });
});

test('a scanned month does not silently replace a half-year total', async ({ page, owner }) => {
  const step = await openCard(page, owner, electricity('6000'), { periodEnd: '2025-06-30' });
  await step.scan(await billPdf({ kwh: 1000 }));
  await expect(step.quantity).toHaveValue('1000');
  await step.button('Confirm').click();
  await expect(step.sheet).toContainText('6,000 kWh');
  await expect(step.total).toContainText('3.00');
  await screenshot(page, 'scan-rival-en');
  await step.button('Count both').click();
  await expect.poll(async () => (await step.filled()).map(({ quantity }) => quantity).sort()).toEqual(['1000', '6000']);
});

test('a bill from outside the period waits until its month is corrected, in Thai on a small phone', async ({
  page,
  owner,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  const step = await openCard(page, owner, electricity(null), {}, 'th');
  await step.button('สแกนเอกสาร').click();
  await screenshot(page, 'scan-choose-th');
  await step.choose(
    fileOf('bill.jpg', await photograph(await printBill(electricityBill({ date: '05/01/2569' })))),
    'เลือกไฟล์',
  );
  await expect(step.sheet).toContainText('ยังไม่ได้ยืนยัน', { timeout: 25_000 });
  await screenshot(page, 'scan-proposal-th');
  await step.button('ยืนยัน').click();
  await expect(step.sheet.getByRole('alert').last()).toContainText('ม.ค. 2569 อยู่นอกช่วงเวลาประเมิน');
  await screenshot(page, 'scan-outside-th');
  await step.button(/^ประจำเดือน/).click();
  await page.getByRole('radio', { name: 'ธันวาคม 2568' }).click();
  await step.button('ยืนยัน').click();
  await expect.poll(step.filled).toMatchObject([{ quantity: '1250', from: '2025-12-01', to: '2025-12-31' }]);
});

test('a scan with no quantity leaves it blank, and one in another unit leaves the unit blank', async ({
  page,
  owner,
}) => {
  const step = await openCard(page, owner, electricity(null, { factorId: 'diesel_b7_road', unit: 'L' }));
  await step.scan(await billPdf());
  await expect(step.button('Unit: Choose')).toBeVisible();
  await step.button('Confirm').click();
  await expect(step.sheet).toContainText('Choose a unit.');
  await step.button('Close').click();

  await step.scan(
    fileOf('slip.pdf', await printBill({ lines: ['ดีเซล B7', 'วันที่ 15/01/2568', 'รวมเป็นเงิน|1,000.00 บาท'] })),
  );
  await expect(step.sheet).toContainText('could not be read with certainty', { timeout: 25_000 });
  await expect(step.quantity).toHaveValue('');
  await screenshot(page, 'scan-unsure-en');
  await step.quantity.fill('33.4');
  await step.button('Confirm').click();
  await expect.poll(step.filled).toMatchObject([{ quantity: '33.4', unit: 'L', from: '2025-01-15', to: '2025-01-15' }]);
});

test('a failed reading gets a notice, and a late one does not overwrite what she typed', async ({ page, owner }) => {
  const step = await openCard(page, owner);
  let answer = () => {};
  const typed = new Promise<void>((resolve) => (answer = resolve));
  await page.route('**/ai/ocr', (route) => typed.then(() => route.continue()));
  const busy = { status: 429, json: { error: { code: 'recognition_busy', message: '' } } };
  await page.route('**/ai/ocr', (route) => route.fulfill(busy), { times: 1 });
  await step.scan(await billPdf());
  await expect(step.sheet).toContainText('The reader is busy.');
  await step.button('Try again').click();
  await expect(step.sheet).toContainText('Reading the document');
  await step.quantity.fill('1205');
  answer();
  await expect(step.sheet.getByLabel('Date on the bill', { exact: true })).toHaveValue('15 Jan 2025');
  await expect(step.quantity).toHaveValue('1205');
});

test('a refused camera falls back to the file picker', async ({ page, owner }) => {
  const step = await openCard(page, owner);
  await step.button('Scan document').click();
  await step.choose(await billPdf(), 'Take a photo');
  await expect(step.quantity).toHaveValue('1250');
});

test('a photo from the camera is attached, reopened and removed', async ({ page, owner, context }) => {
  await context.grantPermissions(['camera']);
  const step = await openCard(page, owner, electricity('100'));
  await step.button('Attach a document').click();
  await step.button('Take a photo').click();
  await expect(step.button('Capture')).toBeEnabled();
  await screenshot(page, 'scan-camera-en');
  await step.button('Capture').click();
  await expect.poll(async () => (await step.saved()).documents).toMatchObject([{ mime: 'image/jpeg' }]);
  await expect(step.card).not.toContainText('waiting to upload');

  await step.button(/^Photo of/).click();
  await expect(step.sheet.getByRole('img').first()).toBeVisible();
  await step.button('Enlarge').click();
  await screenshot(page, 'scan-document-en');
  await expectAccessible(page);
  await step.button('Close').click();
  await step.button(/^Remove Photo of/).click();
  await step.button('Remove').last().click();
  await expect.poll(step.filled).toMatchObject([{ quantity: '100', documentIds: [] }]);
});

test('a file attached offline outlasts a restart and a lost reply, and is stored once', async ({
  page,
  owner,
  context,
  server,
}) => {
  const step = await openCard(page, owner);
  const file = await billPdf();
  await expect(step.button('Scan document')).toBeEnabled();
  await context.setOffline(true);
  await expect(step.button('Scan document')).toBeDisabled();
  await expect(step.card).toContainText('Scanning needs a connection');
  await step.card.getByRole('textbox').first().fill('1250');
  await step.button('Attach a document').click();
  await step.choose(file);
  await expect(step.card).toContainText('waiting to upload');
  await screenshot(page, 'scan-offline-en');

  await page.route('**/documents', (route) => route.abort());
  await context.setOffline(false);
  await expect.poll(step.filled, 'the quantity does not wait for the file').toMatchObject([{ quantity: '1250' }]);
  await page.reload();
  await expect(step.card).toContainText('waiting to upload');

  // The server stores the next upload, but the app is told that a proxy failed.
  const storing = page.waitForResponse('**/documents');
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) {
        XMLHttpRequest.prototype.send = send;
        Object.defineProperty(this, 'status', { value: 502 });
      }
      send.call(this, body);
    };
  });
  await page.unroute('**/documents');
  await storing;
  await page.waitForResponse('**/documents');
  await expect(step.card).not.toContainText('waiting to upload');
  const { documents, entries } = await step.saved();
  expect(documents).toMatchObject([{ id: entries[0].documentIds[0], name: file.name }]);
  expect(
    readdirSync(server.dataDir, { recursive: true }).filter((name) =>
      `${name}`.includes(`${entries[0].assessmentId}/documents/`),
    ),
  ).toHaveLength(1);

  await step.button(file.name).click();
  const [download] = await Promise.all([page.waitForEvent('download'), step.button(/Open the file/).click()]);
  expect(readFileSync(await download.path())).toEqual(file.buffer);
});

test('signing out asks about a waiting file, and then clears it from the device', async ({ page, owner }) => {
  const step = await openCard(page, owner, electricity('100'));
  const kept = () =>
    page.evaluate(
      () =>
        new Promise((resolve) => {
          const opening = indexedDB.open('keyval-store');
          opening.onsuccess = () => {
            const counting = opening.result.transaction('keyval').objectStore('keyval').count();
            counting.onsuccess = () => resolve(counting.result);
          };
        }),
    );
  await page.route('**/documents', (route) => route.abort());
  await step.button('Attach a document').click();
  await step.choose(await billPdf());
  await expect.poll(async () => (await step.filled())[0].documentIds).toHaveLength(1);
  expect(await kept()).toBe(1);
  await page.goto('/settings');
  await step.button('Sign out').click();
  await page
    .getByRole('alertdialog')
    .or(page.getByRole('dialog'))
    .getByRole('button', { name: /Sign out/ })
    .click();
  await expect.poll(kept).toBe(0);
});

test('a bad file is refused with its reason, and a mislabelled one is judged by its content', async ({
  page,
  owner,
}) => {
  const step = await openCard(page, owner);
  const locked = new PDFDocument({ userPassword: '01012530' });
  locked.end();
  const { buffer: pdf } = await billPdf();
  const refusals: [string, Buffer, string][] = [
    ['empty.jpg', Buffer.alloc(0), 'This file is empty.'],
    ['notes.jpg', Buffer.from('1,250 kWh'), 'Use a photo'],
    ['broken.jpg', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]), 'This file is damaged'],
    ['large.pdf', Buffer.concat([pdf, Buffer.alloc(10 * 1024 * 1024)]), 'at most 10 MB'],
    ['locked.pdf', await buffer(locked), 'This PDF has a password.'],
    ['half.pdf', pdf.subarray(0, 900), 'This file is damaged'],
  ];
  await step.button('Scan document').click();
  for (const [name, bytes, reason] of refusals) {
    await step.choose(fileOf(name, bytes));
    await expect(step.sheet.getByRole('alert')).toContainText(reason);
  }
  await screenshot(page, 'scan-refused-en');
  await step.choose(fileOf('really-a-pdf.jpg', pdf));
  await expect(step.quantity).toHaveValue('1250');
  expect((await step.saved()).documents).toMatchObject([{ mime: 'application/pdf' }]);
});
