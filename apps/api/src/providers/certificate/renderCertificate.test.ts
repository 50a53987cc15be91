import { certificateKindsOf } from '@footprint/core/contract/offsets';
import { LOCALES } from '@footprint/core/i18n/text';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { inventoryOf } from '../../../../../packages/core/test/inventory';
import { renderPage, withPdf } from '../recognition/pdf';
import { renderCertificate } from './renderCertificate';
import { wrapLines } from './wrapLines';

const NAME = 'ABC น้ำดื่มที่นี่ จำกัด';
const NUMBER = 'TEST-2027-ABCDEFGHJK';
const NEUTRAL = { type: 'neutral', tonnes: 13, priceThbPerTonne: 200, amountThb: 2600, paymentRef: 'PAY-1' };
const PARTIAL = { ...NEUTRAL, type: 'partial', tonnes: 5, amountThb: 1000 };
const ENTRY = { factorId: 'electricity', quantity: '24600', ownFactor: { kgCO2ePerBaseUnit: '0.5', source: 'Test' } };

const render = (kind, locale, { order = NEUTRAL, test = true, ...assessment } = {}) =>
  renderCertificate(kind, locale, {
    inventory: inventoryOf([ENTRY], { name: NAME, status: 'offset', ...assessment }),
    ...{ order, test, number: NUMBER, issuedAt: '2027-01-06T07:00:00.000Z' },
  });

// pdf.js ignores ActualText, and so returns ำ in two pieces.
const bare = (text: string) => text.replace(/\s|\u0E4D|\u0E33|\u0E32/g, '');

const pagesOf = (bytes: Buffer) =>
  withPdf(bytes, (pdf) =>
    Promise.all(
      Array.from({ length: pdf.numPages }, async (_, index) => {
        const { items } = await (await pdf.getPage(index + 1)).getTextContent();
        return bare(items.map((item) => item.str).join(''));
      }),
    ),
  );

const WORDS = {
  en: { notice: 'no money moved and no carbon credit was retired', neutral: /neutral/i, baht: 'THB' },
  th: { notice: 'ไม่มีการหักล้างคาร์บอนเครดิต', neutral: /เป็นกลง|neutral/i, baht: 'บาท' },
};

describe.each(LOCALES)('in %s', (locale) => {
  const { notice, neutral, baht } = WORDS[locale];

  test.each(certificateKindsOf('neutral'))('every page of the %s has its number and the test notice', async (kind) => {
    const pages = await pagesOf(await render(kind, locale, { boundaryNote: 'สาขา\n'.repeat(70) }));
    expect(pages.length).toBeGreaterThan(kind === 'receipt' ? 0 : 1);
    for (const page of pages) for (const words of [NUMBER, notice]) expect(page).toContain(bare(words));
    for (const words of ['13 tCO₂e', `2,600.00 ${baht}`]) expect(pages.join()).toContain(bare(words));
  });

  test('only the declaration says neutral, and a Partial order has none', async () => {
    expect((await pagesOf(await render('declaration', locale))).join()).toMatch(neutral);
    for (const kind of certificateKindsOf('partial')) {
      const text = (await pagesOf(await render(kind, locale, { order: PARTIAL }))).join();
      expect(text).not.toMatch(neutral);
      for (const words of ['5 tCO₂e', '7.30 tCO₂e', `1,000.00 ${baht}`]) expect(text).toContain(bare(words));
    }
    await expect(render('declaration', locale, { order: PARTIAL })).rejects.toThrow('no declaration');
  });

  test('Thai marks do not vanish in a PDF', async () => {
    const bytes = await render('declaration', locale);
    expect(bytes.toString('latin1')).toMatch(/\/FontName \/\w+\+Sarabun-Bold[^>]+\/FontFile2/);
    const marked = await shapesInName(bytes);
    const unmarked = await shapesInName(await render('declaration', locale, { name: NAME.replace(/[่้]/g, '') }));
    // A mark that vanished or ran into its vowel would add no shape of its own.
    expect(marked.length - unmarked.length).toBe(4);
    const highest = [...marked].sort((a, b) => a.bottom - b.bottom).slice(0, 4);
    for (const mark of highest) {
      const beneath = marked.filter(
        (shape) => shape.top > mark.top && shape.left < mark.right && mark.left < shape.right,
      );
      expect(beneath.length, 'a vowel and a consonant').toBeGreaterThanOrEqual(2);
    }
  });
});

test('the declaration names what was covered, and that nobody verified it', async () => {
  const fields = { scopeMode: '12', boundaryNote: 'Head office & <R&D>', test: false };
  const text = (await pagesOf(await render('declaration', 'en', fields))).join();
  const expected = [
    '1 January 2026 – 31 December 2026',
    'Scopes 1 and 2',
    'Scope 3 Not assessed',
    'Operational control',
  ];
  for (const words of [
    ...expected,
    fields.boundaryNote,
    '12.30',
    '2026.1',
    'Exclusions',
    'not independently verified',
  ]) {
    expect(text).toContain(bare(words));
  }
  expect(text).not.toContain(bare('no money moved'));
});

test('lines break between Thai words, and inside a word only when it fits no line', () => {
  const length = (text: string) => text.length;
  expect(wrapLines('การปล่อยก๊าซเรือนกระจก', 10, length)).toEqual(['การปล่อย', 'ก๊าซเรือน', 'กระจก']);
  expect(wrapLines('ABCDEFG (one).\r\ntwo', 6, length)).toEqual(['ABCDEF', 'G', '(one).', 'two']);
});

/** The bounds of each connected patch of ink on the rendered line that holds the organization's name. */
const shapesInName = (bytes: Buffer) =>
  withPdf(bytes, async (pdf) => {
    const scale = 6;
    const page = await pdf.getPage(1);
    const { height: pageHeight } = page.getViewport({ scale: 1 });
    const { transform } = (await page.getTextContent()).items.find((item) => item.str.startsWith('ABC'));
    const top = Math.round((pageHeight - transform[5] - 22) * scale);
    const band = { left: 150 * scale, top, width: 300 * scale, height: 26 * scale };
    const pixels = await sharp(await renderPage(pdf, 1, pageHeight * scale))
      .extract(band)
      .greyscale()
      .raw()
      .toBuffer();
    const ink = new Set([...pixels.keys()].filter((index) => pixels[index] < 128));
    const shapes = [];
    for (const start of ink) {
      const patch = [start];
      ink.delete(start);
      for (const at of patch)
        for (const step of [-1, 1, -band.width, band.width]) if (ink.delete(at + step)) patch.push(at + step);
      const [xs, ys] = [patch.map((at) => at % band.width), patch.map((at) => Math.floor(at / band.width))];
      shapes.push({ left: Math.min(...xs), right: Math.max(...xs), top: Math.min(...ys), bottom: Math.max(...ys) });
    }
    return shapes;
  });
