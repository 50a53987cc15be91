import { plainCharacters } from '@footprint/core/calculation/numbers';
import { monthNames } from '@footprint/core/i18n/months';
import type { Cell, Row } from './rows';
import { isHistory } from './vocabulary';

/** Something printed with digits, and the words around it that may say what it is. */
export type Value = {
  form: 'date' | 'month' | 'code' | 'number';
  text: string;
  row: number;
  confidence: number;
  /** The words just before it, and just after it. */
  label: string;
  suffix: string;
  /** The words that start its row or its part of the row, and those at the top of its column. */
  stub: string;
  heading: string;
  /** Other numbers follow the same label, as in a table. */
  inSeries: boolean;
  inHistory: boolean;
};

const MONTH_NAME = Object.values(monthNames)
  .flatMap(({ long, short }) => [...long, ...short.map((name) => `${name.replaceAll('.', '[., ]{0,2}')}\\.?`)])
  .map((name) => name.replace(/\p{M}/gu, '$&?'))
  .join('|');
const YEAR = '(?:[พค]\\. ?ศ\\. ?)?(?:(?:20|25)\\d\\d|\\d\\d)(?![\\d:]|[.,]\\d)';
const FULL_YEAR = '(?:20|25)\\d\\d(?!\\d)';

const FORMS: Record<Value['form'], string[]> = {
  date: [
    `${FULL_YEAR}[-/]\\d\\d[-/]\\d\\d`,
    `\\d\\d? ?[-/] ?\\d\\d? ?[-/] ?${YEAR}`,
    `\\d\\d\\.\\d\\d\\.${YEAR}`,
    `\\d\\d?[ -]?(?:${MONTH_NAME})[ ,-]*${YEAR}`,
    `(?:${MONTH_NAME}) \\d\\d?, ?${FULL_YEAR}`,
  ],
  month: [`\\d\\d? ?[-/] ?${FULL_YEAR}`, `[01]\\d/\\d\\d(?![\\d/])`, `(?:${MONTH_NAME})[ -]?${YEAR}`],
  // Times, percentages, account numbers, and names such as B7, E20 and m3.
  code: [
    '\\d\\d?(?::\\d\\d)+',
    '[\\d.]+ ?%',
    '\\d{8,}',
    '\\d+(?:[-/]\\d+)+',
    '(?<![a-z\\d])[a-wyz]{1,2}-?\\d+(?![.,]?\\d)',
  ],
  number: ['-?\\d+(?:(?:[.,]|, (?=\\d{3}(?!\\d)))\\d+)*'],
};
const VALUE = new RegExp(
  Object.entries(FORMS)
    .map(([form, patterns]) => `(?<${form}>${patterns.join('|')})`)
    .join('|'),
  'giu',
);

type Found = { form: Value['form']; text: string; start: number; end: number };
type ReadCell = Cell & { found: Found[] };

/** Mends what recognition does to Thai: stray spaces, marks after a full stop, and ำ in two parts. */
export const tidy = (text: string): string =>
  plainCharacters(text.replace(/[|[\]_]/g, ' '))
    .replace(/(?<=[ก-๛] ?[./]?) (?=[./]|[ก-๛])/g, '')
    .replace(/(?<=\.)\p{M}+|(?<=[ \d][กมพสตธ])ุ(?=[คพย]\.)/gu, '')
    .replace(/\u0E4D(\p{M}?)\u0E32/gu, '$1ำ');

const readCell = (cell: Cell): ReadCell => {
  const text = tidy(cell.text);
  const found = [...text.matchAll(VALUE)]
    .map(({ 0: match, index, groups }) => ({
      form: Object.keys(FORMS).find((form) => groups?.[form]) as Value['form'],
      text: match,
      start: index,
      end: index + match.length,
    }))
    .filter(({ form, text }) => form !== 'code' || !/^[a-z]/i.test(text));
  return { ...cell, text, found };
};

const hasWords = (text: string): boolean => /[\p{L}@฿]/u.test(text);
const isWording = (cell: ReadCell): boolean => cell.found.length === 0 && hasWords(cell.text);

/** The cell of `row` that lies most squarely over `cell`. */
const cellOver = (row: ReadCell[], cell: Cell): ReadCell | undefined => {
  const overlap = (other: Cell): number => Math.min(other.right, cell.right) - Math.max(other.left, cell.left);
  const [best] = row.toSorted((a, b) => overlap(b) - overlap(a));
  return best && overlap(best) > -0.5 * (cell.right - cell.left) ? best : undefined;
};

/** The edge of a coloured band reads as a row of stray characters. */
const isSmudge = (row: Cell[]): boolean =>
  row.length > 2 && row.every(({ text }) => !/[\p{L}\p{M}]{4}|\d\d|kwh|qty/iu.test(text));

const HEADING_REACH = 9;

/** Climbs the column past its other values, to a heading of up to two lines. */
const headingOver = (rows: ReadCell[][], index: number, cell: Cell): string => {
  const lines: string[] = [];
  // One cell on its line is a title, unless the value too stands alone.
  const alone = rows[index]?.length === 1;
  for (const row of rows.slice(Math.max(0, index - HEADING_REACH), index).reverse()) {
    if (isSmudge(row)) continue;
    const above = cellOver(row, cell);
    if (above && isWording(above) && (row.length > 1 || (lines.length === 0 && alone))) lines.unshift(above.text);
    else if (lines.length > 0) break;
    if (lines.length === 2) break;
  }
  return lines.join(' ');
};

const valuesInRow = (rows: ReadCell[][], row: number, inHistory: (cell: Cell) => boolean): Value[] => {
  const cells = rows[row] ?? [];
  const values: Value[] = [];
  let [words, stub] = ['', ''];
  cells.forEach((cell, column) => {
    if (isWording(cell)) words = `${words} ${cell.text}`;
    cell.found.forEach(({ form, text, start, end }, position) => {
      const label = `${words} ${cell.text.slice(cell.found[position - 1]?.end ?? 0, start)}`.trim();
      const rest = cell.text.slice(end, cell.found[position + 1]?.start).trim();
      const next = position === cell.found.length - 1 ? cells[column + 1] : undefined;
      // A unit may stand in a column of its own, but anything longer there labels the next value.
      const suffix = rest || (next && isWording(next) && next.text.length <= 8 ? next.text : '');
      const previous = values.at(-1);
      const inSeries = !hasWords(label) && previous !== undefined;
      if (inSeries && previous.form === form) previous.inSeries = true;
      if (hasWords(label) && (position === 0 || !stub)) stub = label;
      const heading = headingOver(rows, row, cell);
      const { confidence } = cell;
      values.push({ form, text, row, confidence, label, suffix, stub, heading, inSeries, inHistory: inHistory(cell) });
      // In "ภาษี 7%  726.63" the label is the sum's too.
      words = form === 'code' && text.endsWith('%') ? label : '';
    });
  });
  return values;
};

const HISTORY_ROWS = 8;

/** Every value on the page, in reading order. */
export const valuesIn = (page: Row[]): Value[] => {
  const rows = page.map((row) => row.map(readCell).filter((cell) => /[\p{L}\d@]/u.test(cell.text)));
  const histories = rows.flatMap((row, index) =>
    row.filter((cell) => isHistory(cell.text)).map((cell) => ({ index, left: cell === row[0] ? 0 : cell.left })),
  );
  return rows.flatMap((_, row) =>
    valuesInRow(rows, row, ({ right }) =>
      histories.some(({ index, left }) => row >= index && row <= index + HISTORY_ROWS && right > left),
    ),
  );
};
