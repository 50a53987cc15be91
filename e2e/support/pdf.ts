import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';

const font = (weight: string) =>
  readFileSync(
    createRequire(import.meta.url).resolve(
      `@expo-google-fonts/ibm-plex-sans-thai/${weight}/IBMPlexSansThai_${weight}.ttf`,
    ),
    'base64',
  );

/** The two faces that the app embeds in a report. */
export const printFonts = () => ({ regular: font('400Regular'), bold: font('600SemiBold') });

/** What Chromium's print dialog, or Android's WebView, saves for this document. */
export const pdfOf = async (page: Page, html: string) => {
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  return page.pdf({ preferCSSPageSize: true });
};
