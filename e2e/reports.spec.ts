import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { sum } from '@footprint/core/calculation/decimal';
import { formatTonnes } from '@footprint/core/calculation/format';
import { buildReport } from '@footprint/core/report/model';
import { reportHtml } from '@footprint/core/report/print/html';
import type { Page } from '@playwright/test';
import { electricity, newDraft, newFinalized, newMember, stamp } from '../apps/api/test/client';
import { publishedBills, publishedPeriod } from '../packages/core/test/cases';
import { inventoryOf } from '../packages/core/test/inventory';
import { officeEntries } from '../packages/core/test/sampleOffice';
import { readWorkbook, rowNamed, rowsBetween } from '../packages/core/test/workbook';
import { expect, openAs, test } from './support/fixtures';
import { pdfOf, printFonts } from './support/pdf';

const YEAR_2026 = { title: 'Year 2026', periodStart: '2026-01-01', periodEnd: '2026-12-31' };

const poppler = (tool: string, pdf: Buffer, ...options: string[]) =>
  execFileSync(tool, [...options, '-', ...(tool === 'pdftotext' ? ['-'] : [])], { input: pdf, maxBuffer: 1e8 });

const pagesOf = (pdf: Buffer) => poppler('pdftotext', pdf, '-layout').toString().split('\f').slice(0, -1);

const exportWorkbook = async (page: Page) => {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export Excel' }).click();
  const file = await download;
  return { fileName: file.suggestedFilename(), ...readWorkbook(readFileSync(await file.path())) };
};

/** A browser without a screen has no print dialog, so this takes what the app hands to it. */
const exportPdf = async (page: Page, name = 'Export PDF') => {
  const printed = await page.evaluateHandle(() => ({
    job: new Promise<{ html: string; title: string; fonts: string[] }>((resolve) => {
      const take = ({ target }: Event) => {
        const { contentWindow, contentDocument, srcdoc } = target as HTMLIFrameElement;
        if (!contentWindow) return;
        contentWindow.print = () =>
          resolve({
            html: srcdoc,
            title: document.title,
            fonts: [...contentDocument!.fonts].map(({ status }) => status),
          });
      };
      document.addEventListener('load', take, true);
    }),
  }));
  await page.getByRole('button', { name }).click();
  return printed.evaluate(({ job }) => job);
};

test('the workbook and the PDF agree with Review and the API, and their rows add up', async ({
  page,
  owner,
  newDevice,
}) => {
  const entries = officeEntries.map((entry) => ({ ...entry, updatedAt: stamp() }));
  const { path } = await newFinalized(owner, entries, YEAR_2026);
  const stored = await owner.ok('GET', path);
  await openAs(page, owner, `/assessment/${stored.id}/review`);

  const book = await exportWorkbook(page);
  expect(book.fileName).toBe('Year 2026 - Siam Test.xlsx');
  expect(book.names).toEqual(['Summary', 'Scope 1', 'Scope 2', 'Scope 3', 'Factors']);
  const summary = book.rows('Summary');
  expect(rowNamed(summary, 'Total')[2]).toBe(stored.totalKg);
  expect(rowNamed(summary, 'Biogenic CO₂')[2]).toBe(stored.biogenicKg);
  const results = [1, 2, 3].flatMap((scope) => {
    const rows = book.rows(`Scope ${scope}`);
    const kg = rowsBetween(rows, 'Source', `Scope ${scope} total`).map((row) => `${row[2]}`);
    expect(sum(kg).toFixed()).toBe(stored[`scope${scope}Kg`]);
    return kg;
  });
  expect([...results, stored.nonKyotoKg].sort()).toEqual(stored.entries.map(({ resultKg }) => resultKg).sort());

  const { html, title, fonts } = await exportPdf(page);
  expect([title, fonts]).toEqual(['Year 2026 - Siam Test', ['loaded', 'loaded']]);
  const pdf = await pdfOf(await newDevice(), html);
  expect(poppler('pdfinfo', pdf).toString()).toContain('(A4)');
  const [first, second] = pagesOf(pdf);
  expect(first).toMatch(/Finalized by Owner.*not independently verified/s);
  expect(second).toMatch(/^\s*Totals by scope/);

  const largest = rowsBetween(summary, 'Totals by source', 'Total').slice(1, 4);
  for (const kg of [
    stored.totalKg,
    stored.scope1Kg,
    stored.scope2Kg,
    stored.scope3Kg,
    ...largest.map((row) => row[2]),
  ]) {
    expect(first).toContain(formatTonnes(kg));
    await expect(page.getByRole('main')).toContainText(formatTonnes(kg));
  }
});

test('a member exports a draft offline, and what she typed stays text', async ({ page, context, owner, newDevice }) => {
  const note = '=1+1 <img src=x> น้ำ 🌱';
  const period = { title: 'สาขา 1.2 / R&D <Q1>', periodStart: '2024-10-01', periodEnd: '2025-09-30' };
  const { id } = await newDraft(owner, [electricity('1500', { note })], period);
  await openAs(page, await newMember(owner), `/assessment/${id}/review`);
  await page.waitForFunction(
    () =>
      performance
        .getEntriesByType('resource')
        .filter((each) => each.initiatorType === 'fetch' && each.name.endsWith('.ttf')).length === 2,
  );
  await context.setOffline(true);

  const book = await exportWorkbook(page);
  expect(book.fileName).toBe('DRAFT - สาขา 1.2 R&D Q1 - Siam Test.xlsx');
  expect(rowNamed(book.rows('Summary'), 'Assessment')[1]).toBe(period.title);
  const row = rowNamed(book.rows('Scope 2'), 'Electricity');
  expect([row[1], row[2], row.at(-1)]).toEqual([0.75, '750', note]);

  const pages = pagesOf(await pdfOf(await newDevice(), (await exportPdf(page)).html));
  expect(pages[0]).toMatch(/1\.2 \/ R&D <Q1>.*1 October 2024 – 30 September 2025/s);
  expect(pages.join()).toContain('=1+1 <img src=x>');
  for (const text of pages) expect(text).toContain('DRAFT · Greenhouse gas report');
});

test('choosing Thai turns the screens and the next PDF to Thai', async ({ page, owner }) => {
  await newFinalized(owner);
  await openAs(page, owner, '/settings');
  await page.getByRole('radio', { name: 'ไทย' }).click();
  await page.getByRole('tab', { name: 'ประวัติ' }).click();
  await page.getByRole('button', { name: /ม.ค. – ธ.ค. 2568.*ยืนยันผลแล้ว/ }).click();
  const { html } = await exportPdf(page, 'ส่งออก PDF');
  expect(html).toMatch(/<html lang="th">.*รายงานการปล่อยก๊าซเรือนกระจก.*1 มกราคม 2568 – 31 ธันวาคม 2568/s);
  expect(html).not.toContain('Total footprint');
});

test('a source whose bills run over a page repeats its heading there', async ({ page }) => {
  const report = buildReport(inventoryOf(publishedBills, publishedPeriod), 'en');
  const pages = pagesOf(await pdfOf(page, reportHtml(report, printFonts())));
  const billed = pages.filter((text) => /^\s*\w{3} 2024 .* = /m.test(text));
  expect(billed.length).toBeGreaterThan(3);
  for (const text of billed) expect(text.search('Dates and site')).toBeLessThan(text.search(/^\s*\w{3} 2024 /m));
  for (const text of billed) expect(text).toContain('Dates and site');
});

for (const locale of ['en', 'th'] as const) {
  test(`Thai marks do not vanish in a PDF: ${locale}`, async ({ page }) => {
    const name = 'ABC น้ำดื่มที่นี่ จำกัด';
    const [WIDTH, HEIGHT] = [1200, 400];
    const inkOf = async (organization: string) => {
      const report = buildReport(inventoryOf([], { name: organization }), locale);
      const pdf = await pdfOf(page, reportHtml(report, printFonts()));
      expect(poppler('pdffonts', pdf).toString().match(/\+\S+/g)?.sort()).toEqual([
        '+IBMPlexSansThai-Regular',
        '+IBMPlexSansThai-SemiBold',
      ]);
      const grey = poppler('pdftoppm', pdf, ...`-gray -r 300 -l 1 -W ${WIDTH} -H ${HEIGHT}`.split(' '));
      return (x: number, y: number) => grey[grey.length - WIDTH * HEIGHT + y * WIDTH + x]! < 128;
    };
    const [marked, bare] = [await inkOf(name), await inkOf(name.replace(/[่้]/g, ''))];

    // Tone marks take no width, so the two pictures differ by the marks alone.
    const rows = Array.from({ length: HEIGHT }, (_, y) => y);
    const columns = Array.from({ length: WIDTH }, (_, x) => rows.filter((y) => marked(x, y) && !bare(x, y)));
    expect(columns.filter((ink, x) => ink.length > 0 && columns[x - 1]?.length === 0)).toHaveLength(4);
    columns.forEach((ink, x) => {
      const [top, bottom] = [ink[0], ink.at(-1)];
      if (top === undefined || bottom === undefined) return;
      expect(
        rows.slice(top - 2, bottom + 2).some((y) => bare(x, y)),
        'the mark touches its vowel',
      ).toBe(false);
      expect(
        rows.slice(bottom).some((y) => bare(x, y)),
        'the mark stands over nothing',
      ).toBe(true);
    });
  });
}
