import { localDate } from '@footprint/core/calculation/dates';
import type { Scan } from '@footprint/core/contract/documents';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import { extract } from './extraction/extract';
import { textOf, type Row } from './extraction/rows';
import { isBillWording, type BillKind } from './extraction/vocabulary';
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

const FIRST_PASS: Pass = { layout: 'lines', letterPx: 22 };
/** Misreadings change with size and layout, so another pass often succeeds where one failed its checks. */
const LATER_PASSES: Pass[] = [
  { layout: 'scattered', letterPx: 28 },
  { layout: 'lines', letterPx: 16 },
];

/** Text that is upside down reads as nonsense, at a confidence of up to 75, and some of it looks like a quantity. */
const legibleRows = async (print: Print, pass: Pass): Promise<Row[]> => {
  const { rows, confidence } = await recognize(print, pass);
  return confidence >= 80 || textOf(rows).split('\n').filter(isBillWording).length >= 2 ? rows : [];
};

/** Readings of a picture, the likeliest first. Each is made only if those before it gave no quantity. */
async function* readingsOfPicture(bytes: Uint8Array): AsyncGenerator<Row[]> {
  const opened = await openPicture(bytes);
  const turned = async (degrees: number): Promise<Print | null> => isolatePrint(await straighten(opened, degrees));
  const asTaken = await turned(0);
  if (!asTaken) return;
  let likeliest: Print | undefined;
  for (const degrees of asTaken.sideways ? [90, 270, 0] : [0, 180]) {
    const print = degrees === 0 ? asTaken : await turned(degrees);
    if (!print) continue;
    const rows = await legibleRows(print, FIRST_PASS);
    yield rows;
    if (!likeliest || rows.length > 0) likeliest = print;
    if (rows.length > 0) break;
  }
  for (const pass of LATER_PASSES) yield await legibleRows(likeliest ?? asTaken, pass);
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
