import type { CellObject, Range, RowInfo, WorkSheet } from 'xlsx';
import { Exact, product, tonnesOf } from '../../calculation/decimal';
import type { Cell } from '../section';
import { HEADING_FORMAT, TEXT_FORMAT } from './styles';
import { utils } from './xlsx';

export type SheetCell = Cell | { heading: string } | { date: string };

const MS_PER_DAY = 86_400_000;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);
const LINE_POINTS = 17;

// The file format reads `_x0041_` as "A", and XML forbids the two non-characters.
const asTyped = (text: string): string =>
  text
    .replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    .replace(/\r\n?/g, '\n')
    .replace(/[\uFFFE\uFFFF]/g, '\uFFFD');

const decimals = (places: number): string => (places === 0 ? '#,##0' : `#,##0.${'0'.repeat(places)}`);

/** Text is always a string cell and never a formula, whatever it starts with. */
const cellObject = (cell: SheetCell): CellObject | null => {
  if (typeof cell === 'string') return cell === '' ? null : { t: 's', v: asTyped(cell), z: TEXT_FORMAT };
  if ('heading' in cell) return { t: 's', v: asTyped(cell.heading), z: HEADING_FORMAT };
  // A serial number made in UTC, because xlsx would shift a Date by the device's time zone.
  if ('date' in cell) return { t: 'n', v: (Date.parse(cell.date) - EXCEL_EPOCH) / MS_PER_DAY, z: 'yyyy-mm-dd' };
  if ('kg' in cell) return { t: 'n', v: tonnesOf(cell.kg).toNumber(), z: decimals(2) };
  if ('percent' in cell) return { t: 'n', v: product(cell.percent, '0.01').toNumber(), z: '0.0%' };
  const places = cell.places ?? Math.min(new Exact(cell.number).decimalPlaces(), 10);
  return { t: 'n', v: Number(cell.number), z: decimals(places) };
};

const textOf = (cell: SheetCell): string => (typeof cell === 'string' ? cell : 'heading' in cell ? cell.heading : '');

// Thai vowels and tone marks above and below a letter take no width.
const linesIn = (text: string, width: number): number =>
  text
    .replace(/[\u0E31\u0E34-\u0E3A\u0E47-\u0E4E]/g, '')
    .split('\n')
    .reduce((lines, line) => lines + Math.max(1, Math.ceil(line.length / width)), 0);

/** `spans` runs the row's last cell on to the sheet's last column, or as far as `proseColumns`. */
export type SheetRow = { cells: SheetCell[]; spans?: boolean };

export const prose = (cell: SheetCell): SheetRow => ({ cells: [cell], spans: true });
export const headings = (labels: string[]): SheetRow => ({ cells: labels.map((heading) => ({ heading })) });
export const BLANK: SheetRow = { cells: [] };

/** `widths` are in characters. Excel fits a row to its text unless the row has merged cells, so those get a height. */
export const sheetOf = (rows: SheetRow[], widths: number[], proseColumns = widths.length): WorkSheet => {
  const sheet: WorkSheet = {};
  const merges: Range[] = [];
  const heights: RowInfo[] = [];
  const letters = widths.map((_, column) => utils.encode_col(column));
  rows.forEach(({ cells, spans }, r) => {
    cells.forEach((cell, c) => {
      const object = cellObject(cell);
      if (object) sheet[`${letters[c]}${r + 1}`] = object;
    });
    const last = cells.length - 1;
    if (!spans || last >= proseColumns - 1) return;
    merges.push({ s: { r, c: last }, e: { r, c: proseColumns - 1 } });
    const room = [...widths.slice(0, last), widths.slice(last, proseColumns).reduce((a, b) => a + b)];
    heights[r] = { hpt: LINE_POINTS * Math.max(...cells.map((cell, c) => linesIn(textOf(cell), room[c] ?? 1))) };
  });
  sheet['!ref'] = utils.encode_range({ r: 0, c: 0 }, { r: rows.length - 1, c: widths.length - 1 });
  sheet['!cols'] = widths.map((wch) => ({ wch }));
  sheet['!merges'] = merges;
  sheet['!rows'] = heights;
  return sheet;
};
