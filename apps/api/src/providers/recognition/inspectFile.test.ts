import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { inspectFile } from './inspectFile';

const noise = () =>
  sharp({ create: { width: 400, height: 300, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 30 } } });
const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } });
const pdfOf = (options = {}) => {
  const pdf = new PDFDocument(options).text('Electricity bill');
  pdf.end();
  return buffer(pdf);
};
const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);

describe('inspectFile', () => {
  it.each([
    ['image/jpeg', 'jpg', () => noise().jpeg().toBuffer()],
    ['image/png', 'png', () => noise().png().toBuffer()],
    ['image/webp', 'webp', () => noise().webp().toBuffer()],
    ['application/pdf', 'pdf', pdfOf],
  ])('knows %s by its content', async (mime, extension, make) => {
    expect(await inspectFile(await make())).toEqual({ mime, extension });
  });

  it('accepts a PDF that only forbids editing', async () => {
    expect(await inspectFile(await pdfOf({ ownerPassword: 'issuer' }))).toMatchObject({ mime: 'application/pdf' });
  });

  it.each([
    ['an empty file', 'file_empty', () => Buffer.alloc(0)],
    ['one byte over 10 MB', 'file_too_large', () => Buffer.alloc(10 * 1024 * 1024 + 1)],
    ['text', 'file_type', () => Buffer.from('1,250 kWh')],
    ['an SVG', 'file_type', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['a GIF', 'file_type', () => noise().gif().toBuffer()],
    ['half a JPEG', 'file_corrupt', () => noise().jpeg().toBuffer().then(firstHalf)],
    ['half a PNG', 'file_corrupt', () => noise().png().toBuffer().then(firstHalf)],
    ['half a PDF', 'file_corrupt', () => pdfOf().then(firstHalf)],
    ['a PDF signature and zeros', 'file_corrupt', () => Buffer.concat([Buffer.from('%PDF-1.7'), Buffer.alloc(9000)])],
    ['a PDF with a password', 'file_locked', () => pdfOf({ userPassword: '01012530' })],
    ['over 50 megapixels', 'file_too_many_pixels', () => blank(10_000, 5_001).jpeg().toBuffer()],
  ])('refuses %s', async (_name, problem, make) => {
    expect(await inspectFile(await make())).toEqual({ problem });
  });
});
