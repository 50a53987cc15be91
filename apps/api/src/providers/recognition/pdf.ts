import { LIMITS } from '@footprint/core/contract/limits';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { CERTAIN, rowsOf, type Row } from './extraction/rows';

const PDFJS = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** Opens a PDF for the length of `use`. pdf.js loads on first need: most documents are photos. */
export const withPdf = async <T>(bytes: Uint8Array, use: (pdf: PDFDocumentProxy) => Promise<T>): Promise<T> => {
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const task = getDocument({
    data: new Uint8Array(bytes),
    cMapUrl: `${PDFJS}/cmaps/`,
    standardFontDataUrl: `${PDFJS}/standard_fonts/`,
    wasmUrl: `${PDFJS}/wasm/`,
    maxImageSize: LIMITS.filePixels,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await use(await task.promise);
  } finally {
    await task.destroy();
  }
};

export const textLayerOf = async (page: PDFPageProxy): Promise<Row[]> => {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return rowsOf(
    items.flatMap((item) => {
      if (!('str' in item) || item.str.trim() === '') return [];
      const [left, middle] = viewport.convertToViewportPoint(item.transform[4], item.transform[5]) as [number, number];
      return [{ text: item.str, left, right: left + item.width, middle, height: item.height, confidence: CERTAIN }];
    }),
  );
};

/** The canvas that pdf.js makes for itself in Node. Its types leave the factory undescribed. */
type CanvasFactory = { create: (width: number, height: number) => { canvas: { toBuffer: (mime: string) => Buffer } } };

/** One page as a JPEG. */
export const renderPage = async (pdf: PDFDocumentProxy, number: number, longSidePx: number): Promise<Buffer> => {
  const page = await pdf.getPage(number);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: longSidePx / Math.max(width, height) });
  const { canvas } = (pdf.canvasFactory as CanvasFactory).create(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas: canvas as never, viewport }).promise;
  return canvas.toBuffer('image/jpeg');
};
