import { latestCatalog } from '@footprint/core/catalog/catalog';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { photograph } from '../../../test/bills/photograph';
import { printBill } from '../../../test/bills/print';
import { electricityBill } from '../../../test/bills/samples';
import { createLocalRecognizer } from './localRecognizer';

const recognizer = createLocalRecognizer();
afterAll(recognizer.close);

const source = (id) => latestCatalog().sources.find((candidate) => candidate.id === id);
const readPhoto = (bytes) => recognizer.read({ bytes, mime: 'image/jpeg' }, source('electricity'));
const readPdf = (bytes, id = 'electricity') => recognizer.read({ bytes, mime: 'application/pdf' }, source(id));

const pdf = await printBill(electricityBill());
const FOUND = { scan: { quantity: '1250', unit: 'kWh', date: '2025-01-15' } };

describe('the local recognizer', () => {
  it('reads a skewed, shadowed photo that only its EXIF tag turns upright', async () => {
    expect(await readPhoto(await photograph(pdf, { skewDegrees: 5, shadow: 0.5, exifTurned: true }))).toMatchObject(
      FOUND,
    );
  });

  it('reads a bill that was photographed on its side', async () => {
    expect(
      await readPhoto(
        await sharp(await photograph(pdf))
          .rotate(90)
          .toBuffer(),
      ),
    ).toMatchObject(FOUND);
  });

  it('reads a page that is mostly small print', async () => {
    const term = 'ผู้ใช้ไฟฟ้าสามารถชำระเงินได้ที่สำนักงานทุกแห่ง หรือผ่านธนาคาร Please keep this notice for your records';
    const page = await printBill({ widthPt: 595, lines: [...electricityBill().lines, ...Array(29).fill(term)] });
    const outcome = await readPhoto(await photograph(page, { longSidePx: 2400 }));
    expect(outcome).toMatchObject(FOUND);
    expect(outcome.scan.text.split('\n').length).toBeLessThan(20);
  });

  it('reads a close-up, whose letters are as tall as a table rule', async () => {
    const slip = await printBill({ widthPt: 150, lines: ['Date 15/01/2025', 'Usage 1,250 kWh', 'Total 5,831.50 THB'] });
    expect(await readPhoto(await photograph(slip, { longSidePx: 2400 }))).toMatchObject(FOUND);
  });

  it('reads a PDF that is only a picture', async () => {
    const scanned = new PDFDocument().image(await photograph(pdf, { desk: 'white' }), { width: 450 });
    scanned.end();
    expect(await readPdf(await buffer(scanned))).toMatchObject(FOUND);
  });

  it('reads the text layer of the first five pages and no further', async () => {
    const afterBlankPages = (count) => printBill(...Array(count).fill({ lines: [''] }), electricityBill());
    expect(await readPdf(await afterBlankPages(4))).toMatchObject(FOUND);
    expect(await readPdf(await afterBlankPages(5))).toMatchObject({ scan: { quantity: null } });
  });

  it('leaves blank a unit that the source does not allow', async () => {
    expect(await readPdf(pdf, 'diesel_b7_road')).toMatchObject({ scan: { quantity: '1250', unit: null } });
  });

  it('proposes nothing for a picture with no text', async () => {
    const desk = await sharp({ create: { width: 1, height: 900, channels: 3, background: 'brown' } })
      .jpeg()
      .toBuffer();
    expect(await readPhoto(desk)).toEqual({ scan: { quantity: null, unit: null, date: null, month: null, text: '' } });
  });
});
