import type { CellObject, Range, RowInfo, WorkSheet } from 'xlsx';
import { Exact, product, tonnesOf } from '../../calculation/decimal';
import type { Cell } from '../section';
import { TEXT_STYLES, type TextStyle } from './styles';
import { utils } from './xlsx';

export type SheetCell = Cell | { text: string; style: TextStyle } | { date: string };

/** `spans` runs the row's last cell on to the sheet's last column of prose. */
export type SheetRow = { cells: SheetCell[]; spans?: boolean };

export const heading = (text: string): SheetCell => ({ text, style: 'heading' });
export const figureHeading = (text: string): SheetCell => ({ text, style: 'figureHeading' });
/** Text that stands in a column of figures. */
export const figureText = (text: string): SheetCell => ({ text, style: 'figure' });
export const prose = (cell: SheetCell): SheetRow => ({ cells: [cell], spans: true });
export const BLANK: SheetRow = { cells: [] };

const MS_PER_DAY = 86_400_000;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);
const MOST_PLACES = 10;
const LINE_POINTS = 18;
const MOST_ROW_POINTS = 409;
// The indent, and what wrapping at a word wastes.
const SLACK_CHARACTERS = 3;

// The file format reads `_x0041_` as "A", and XML forbids the two non-characters.
const asTyped = (text: string): string =>
  text
    .replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    .replace(/\r\n?/g, '\n')
    .replace(/[\uFFFE\uFFFF]/g, '\uFFFD');

/** Text is always a string cell and never a formula, whatever it starts with. */
const textObject = (text: string, style: TextStyle): CellObject | null =>
  text === '' ? null : { t: 's', v: asTyped(text), z: TEXT_STYLES[style].format };

const decimals = (places: number): string => (places === 0 ? '#,##0' : `#,##0.${'0'.repeat(places)}`);

const cellObject = (cell: SheetCell): CellObject | null => {
  if (typeof cell === 'string') return textObject(cell, 'plain');
  if ('text' in cell) return textObject(cell.text, cell.style);
  // A serial number made in UTC, because xlsx would shift a Date by the device's time zone.
  if ('date' in cell) return { t: 'n', v: (Date.parse(cell.date) - EXCEL_EPOCH) / MS_PER_DAY, z: 'yyyy-mm-dd' };
  if ('kg' in cell) return { t: 'n', v: tonnesOf(cell.kg).toNumber(), z: decimals(2) };
  if ('percent' in cell) return { t: 'n', v: product(cell.percent, '0.01').toNumber(), z: '0.0%' };
  const places = cell.places ?? Math.min(new Exact(cell.number).decimalPlaces(), MOST_PLACES);
  return { t: 'n', v: Number(cell.number), z: decimals(places) };
};

// Thai vowels and tone marks above and below a letter take no width.
const linesIn = (text: string, width: number): number =>
  text
    .replace(/[\u0E31\u0E34-\u0E3A\u0E47-\u0E4E]/g, '')
    .split('\n')
    .reduce((lines, line) => lines + Math.max(1, Math.ceil(line.length / (width - SLACK_CHARACTERS))), 0);

/** `widths` are in characters. Each row gets a height, since not every spreadsheet fits a row to its wrapped text. */
export const sheetOf = (rows: SheetRow[], widths: number[], proseColumns = widths.length): WorkSheet => {
  const sheet: WorkSheet = {};
  const merges: Range[] = [];
  const letters = widths.map((_, column) => utils.encode_col(column));
  sheet['!rows'] = rows.map(({ cells, spans }, r): RowInfo => {
    const last = cells.length - 1;
    const merged = spans && last < proseColumns - 1;
    if (merged) merges.push({ s: { r, c: last }, e: { r, c: proseColumns - 1 } });
    const lines = cells.map((cell, c) => {
      const object = cellObject(cell);
      if (object) sheet[`${letters[c]}${r + 1}`] = object;
      if (typeof object?.v !== 'string') return 1;
      const room = widths.slice(c, merged && c === last ? proseColumns : c + 1).reduce((a, b) => a + b);
      return linesIn(object.v, room);
    });
    return { hpt: Math.min(LINE_POINTS * Math.max(1, ...lines), MOST_ROW_POINTS) };
  });
  sheet['!ref'] = utils.encode_range({ r: 0, c: 0 }, { r: rows.length - 1, c: widths.length - 1 });
  sheet['!cols'] = widths.map((wch) => ({ wch }));
  sheet['!merges'] = merges;
  return sheet;
};
