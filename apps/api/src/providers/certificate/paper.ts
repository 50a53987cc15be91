import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';
import { wrapLines } from './wrapLines';

const { resolve } = createRequire(import.meta.url);

const FONTS = {
  regular: resolve('@expo-google-fonts/sarabun/400Regular/Sarabun_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/sarabun/700Bold/Sarabun_700Bold.ttf'),
};

// Any less, and the tone marks of one line touch the vowels under the line above.
const LINE_HEIGHT = 1.6;

const LINES_KEPT_TOGETHER = 4;

/** A4, in points. */
export const PAGE = { left: 56, width: 483, top: 84, bottom: 782 };

export type Face = { size: number; color: string; bold?: boolean };
type Cell = { text: string; face: Face; x?: number; width?: number; align?: 'center' | 'right' };

export const lineHeightOf = (face: Face): number => face.size * LINE_HEIGHT;

/** A PDF that is filled from the top down, in Thai or English. */
export class Paper {
  readonly pdf: PDFKit.PDFDocument;
  y = PAGE.top;

  constructor(options: Pick<PDFKit.PDFDocumentOptions, 'lang' | 'info'>) {
    this.pdf = new PDFDocument({ size: 'A4', margin: 0, bufferPages: true, font: FONTS.regular, ...options });
  }

  /** Starts a new page unless this much height is left. */
  reserve(height: number): void {
    if (this.y + height <= PAGE.bottom) return;
    this.pdf.addPage();
    this.y = PAGE.top;
  }

  /** Writes cells side by side. A short row stays on one page, and a long one runs on to the next. */
  row(...cells: Cell[]): void {
    const columns = cells.map((cell) => ({ cell, lines: this.linesOf(cell) }));
    const step = Math.max(...cells.map(({ face }) => lineHeightOf(face)));
    const count = Math.max(...columns.map(({ lines }) => lines.length));
    this.reserve(Math.min(count, LINES_KEPT_TOGETHER) * step);
    for (let index = 0; index < count; index++) {
      this.reserve(step);
      for (const { cell, lines } of columns) this.line({ ...cell, text: lines[index] ?? '' }, this.y);
      this.y += step;
    }
  }

  /** Writes one line at a given height, wherever the flow has reached. */
  line({ text, face, x = PAGE.left, width = PAGE.width, align }: Cell, y: number): void {
    if (text === '') return;
    const spare = width - this.use(face).widthOfString(text);
    const indent = align === 'right' ? spare : align === 'center' ? spare / 2 : 0;
    // The font splits ำ into two glyphs, so copying and searching need the text as it was given.
    this.pdf.markContent('Span', { actual: text });
    this.pdf.text(text, x + indent, y + face.size * 0.1, { lineBreak: false });
    this.pdf.endMarkedContent();
  }

  private linesOf({ text, face, width = PAGE.width }: Cell): string[] {
    this.use(face);
    return wrapLines(text, width, (piece) => this.pdf.widthOfString(piece));
  }

  private use({ size, color, bold }: Face): PDFKit.PDFDocument {
    return this.pdf
      .font(bold ? FONTS.bold : FONTS.regular)
      .fontSize(size)
      .fillColor(color);
  }
}
