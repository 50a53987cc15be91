import { localDate } from '@footprint/core/calculation/dates';
import type { Scan } from '@footprint/core/contract/documents';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import { extract } from './extraction/extract';
import type { Row } from './extraction/rows';
import type { BillKind } from './extraction/vocabulary';
import { recognize, type Pass } from './ocr';
import { renderPage, textLayerOf, withPdf } from './pdf';
import { openPicture } from './picture/open';
import { LONG_SIDE_PX } from './picture/picture';
import { isolatePrint, type Print } from './picture/print';
import { straighten } from './picture/straighten';
import type { DocumentFile } from './recognizer';
import { serveJobs } from './workerPool';

/** `deadline` is when the worker will be killed, in milliseconds since the epoch. */
export type RecognitionJob = DocumentFile & { expected: BillKind | null; deadline: number };

const PDF_PAGES = 5;
/** Tesseract's mean confidence in a page that is sideways or upside down stays below this. */
const LEGIBLE = 55;

const FIRST_PASS: Pass = { layout: 'lines', letterPx: 22 };
/** Misreadings change with size and layout, so another pass often succeeds where one failed its checks. */
const LATER_PASSES: Pass[] = [
  { layout: 'scattered', letterPx: 28 },
  { layout: 'lines', letterPx: 16 },
];

/** Readings of a picture, the likeliest first. Each is made only if those before it gave no quantity. */
async function* readingsOfPicture(bytes: Uint8Array): AsyncGenerator<Row[]> {
  const opened = await openPicture(bytes);
  let clearest: { print: Print; confidence: number } | undefined;
  for (const turnDegrees of [0, 90, 270, 180]) {
    const print = await isolatePrint(await straighten(opened, turnDegrees));
    if (!print) return;
    const { rows, confidence } = await recognize(print, FIRST_PASS);
    // Sideways text reads as nonsense, and some of that looks like a quantity.
    yield confidence >= LEGIBLE ? rows : [];
    if (!clearest || confidence > clearest.confidence) clearest = { print, confidence };
    if (confidence >= LEGIBLE) break;
  }
  if (!clearest) return;
  for (const pass of LATER_PASSES) {
    const { rows, confidence } = await recognize(clearest.print, pass);
    yield confidence >= LEGIBLE ? rows : [];
  }
}

/** The text layer first. It may be absent or hold the figures without their labels, so the pages are then drawn. */
async function* readingsOfPdf(pdf: PDFDocumentProxy): AsyncGenerator<Row[]> {
  const numbers = Array.from({ length: Math.min(pdf.numPages, PDF_PAGES) }, (_, index) => index + 1);
  for (const number of numbers) yield await textLayerOf(await pdf.getPage(number));
  const pages = [];
  for (const number of numbers) {
    const readings = readingsOfPicture(await renderPage(pdf, number, LONG_SIDE_PX));
    pages.push(readings);
    yield (await readings.next()).value ?? [];
  }
  for (const readings of pages) yield* readings;
}

const bestOf = async (readings: AsyncGenerator<Row[]>, { expected, deadline }: RecognitionJob): Promise<Scan> => {
  const today = localDate(new Date());
  let best = extract([], expected, today);
  let [started, longestMs] = [Date.now(), 0];
  for await (const rows of readings) {
    const scan = extract(rows, expected, today);
    if (scan.quantity !== null) return scan;
    if (best.text === '' || (scan.date && !best.date)) best = scan;
    longestMs = Math.max(longestMs, Date.now() - started);
    started = Date.now();
    // A blank answer in time is worth more than being killed during another try.
    if (started + 2 * longestMs > deadline) break;
  }
  return best;
};

serveJobs((job: RecognitionJob) =>
  job.mime === 'application/pdf'
    ? withPdf(job.bytes, (pdf) => bestOf(readingsOfPdf(pdf), job))
    : bestOf(readingsOfPicture(job.bytes), job),
);
