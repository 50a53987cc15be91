// Writes the sample office's report to docs/samples, with the app's own code. It needs Chromium.
import { mkdirSync, writeFileSync } from 'node:fs';
import { buildReport } from '@footprint/core/report/model';
import { reportHtml } from '@footprint/core/report/print/html';
import { reportWorkbook } from '@footprint/core/report/workbook/workbook';
import { chromium } from '@playwright/test';
import { launchOptions } from '../e2e/support/chromium';
import { pdfOf, printFonts } from '../e2e/support/pdf';
import { finalized, sampleOffice } from '../packages/core/test/sampleOffice';

const WORDS = {
  en: {
    owner: 'Owner',
    name: 'Sample Co., Ltd.',
    title: 'Carbon footprint 2026',
    boundaryNote: 'A rented building in Bangkok, and the company pickup',
  },
  th: {
    owner: 'เจ้าของกิจการ',
    editedByName: 'พนักงานบัญชี',
    name: 'บริษัท ตัวอย่าง จำกัด',
    title: 'คาร์บอนฟุตพริ้นท์ปี 2569',
    boundaryNote: 'อาคารเช่าในกรุงเทพฯ และรถกระบะของบริษัท',
  },
};

const folder = new URL('../docs/samples/', import.meta.url);
mkdirSync(folder, { recursive: true });
const save = (name: string, bytes: Uint8Array): void => {
  writeFileSync(new URL(name, folder), bytes);
  console.log(`docs/samples/${name}`);
};

const browser = await chromium.launch(launchOptions());
for (const locale of ['en', 'th'] as const) {
  const { owner, ...office } = WORDS[locale];
  const report = buildReport(finalized(sampleOffice(office), owner), locale);
  save(`report-${locale}.pdf`, await pdfOf(await browser.newPage(), reportHtml(report, printFonts())));
  if (locale === 'en') save('report-en.xlsx', reportWorkbook(report));
}
await browser.close();
