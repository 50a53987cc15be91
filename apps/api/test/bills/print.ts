import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export const SARABUN = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/sarabun/400Regular/Sarabun_400Regular.ttf',
);

/**
 * A line of a made-up bill. `|` divides it into equal columns, and a first character sets its style:
 * `#` a title, `+` a ruled table row, `!` a white-on-colour heading row, `~` an unruled table row, `-` a rule.
 * Any other line has its first column on the left and its last on the right.
 */
type Line = string;
export type Paper = { lines: Line[]; widthPt?: number; font?: string };

const MARGIN = 22;
const SIZE = 11;
const PITCH = 22;

const printLine = (pdf: PDFKit.PDFDocument, line: Line, y: number, width: number) => {
  const style = /^[#+!~-]/.exec(line)?.[0] ?? '';
  if (style === '-')
    return void pdf
      .moveTo(MARGIN, y + 11)
      .lineTo(MARGIN + width, y + 11)
      .lineWidth(0.6)
      .stroke('#333');
  const cells = line.slice(style.length).split('|');
  const column = width / cells.length;
  if (style === '!') pdf.rect(MARGIN, y, width, PITCH).fill('#5b2a86');
  cells.forEach((cell, index) => {
    const left = MARGIN + index * column;
    if (style === '+') pdf.rect(left, y, column, PITCH).lineWidth(0.6).stroke('#333');
    const natural = pdf.fontSize(SIZE).widthOfString(cell);
    const room = style || cells.length > 2 ? column - 12 : width - (cells.length - 1) * 70;
    const size = Math.min(style === '#' ? 15 : SIZE, (SIZE * room) / natural);
    const spare = column - pdf.fontSize(size).widthOfString(cell);
    const offset = style ? spare / 2 : index > 0 && index === cells.length - 1 ? spare : 0;
    pdf.fillColor(style === '!' ? 'white' : '#111');
    pdf.text(cell, left + offset, y + 15, { lineBreak: false, baseline: 'alphabetic' });
  });
};

/** A PDF with a text layer, one page for each paper. */
export const printBill = (...papers: Paper[]): Promise<Buffer> => {
  const pdf = new PDFDocument({ autoFirstPage: false });
  for (const { lines, widthPt = 420, font = SARABUN } of papers) {
    pdf.addPage({ size: [widthPt, lines.length * PITCH + 2 * MARGIN], margin: 0 }).font(font);
    lines.forEach((line, index) => printLine(pdf, line, MARGIN + index * PITCH, widthPt - 2 * MARGIN));
  }
  pdf.end();
  return buffer(pdf);
};
