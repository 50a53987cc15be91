import { monthsIn, partsOf, rangeOf, type IsoMonth, type Period } from '../../calculation/dates';
import { sum, type DecimalString } from '../../calculation/decimal';
import { readNumber } from '../../calculation/numbers';
import { problemTexts } from '../../i18n/errors';
import { pasteProblemTexts as problems } from '../../i18n/paste';
import type { Text } from '../../i18n/text';
import type { UnitId } from '../../i18n/units';
import { BLANK, tableOf, yearsMeant, type Cell, type Table } from './cells';

const MAX_CHARACTERS = 5000;

type PastedMonth = { month: IsoMonth; quantity: DecimalString };

type PasteReading =
  | {
      kind: 'months';
      months: PastedMonth[];
      /** A last cell that is the sum of the rest. */ total: DecimalString | null;
    }
  | { kind: 'refused'; reason: Text; /** The cell at fault, as pasted. */ cell: string | null };

type PasteOptions = {
  period: Period;
  unit: UnitId;
  /** Where figures with no month names start. The period's first month by default. */
  startAt?: IsoMonth;
  decimalMark?: string;
};

class Unreadable extends Error {
  constructor(
    readonly reason: Text,
    readonly cell?: Cell,
  ) {
    super(reason.en);
  }
}

type Read = (cell: Cell) => DecimalString;
type Result = { months: PastedMonth[]; total: DecimalString | null };

const ofKind = (cells: Cell[], kind: Cell['kind']): Cell[] => cells.filter((cell) => cell.kind === kind);
const has = (cells: Cell[], kind: Cell['kind']): boolean => cells.some((cell) => cell.kind === kind);

const fromFirst = (cells: Cell[], starts: (cell: Cell) => boolean): Cell[] =>
  cells.slice(Math.max(0, cells.findIndex(starts)));

/** Each month's name with the cells that belong to it, whether the names run down, across or between the figures. */
const recordsOf = ({ rows, loose }: Table): Cell[][] => {
  const across = rows.findIndex(
    (row) =>
      ofKind(row, 'month').length > 1 &&
      !has(
        fromFirst(row, ({ kind }) => kind === 'month'),
        'figure',
      ),
  );
  if (across < 0) {
    return rows.flatMap((row) => {
      if (ofKind(row, 'month').length < 2) return [row];
      const starts = row.flatMap(({ kind }, index) => (kind === 'month' || kind === 'summary' ? index : []));
      return starts.map((start, index) => row.slice(start, starts[index + 1]));
    });
  }
  const used = rows.slice(across).filter((row, index) => index === 0 || has(row, 'figure'));
  const lined = loose
    ? used.map((row, index) => fromFirst(row, ({ kind }) => kind === (index ? 'figure' : 'month')))
    : used;
  const width = Math.max(...lined.map((row) => row.length));
  if (loose && lined.some((row) => row.length !== width)) throw new Unreadable(problems.unaligned);
  return Array.from({ length: width }, (_, column) => lined.map((row) => row[column] ?? BLANK));
};

/** A row above the first month is a heading, unless it is shaped like the rest: then its month is misspelt. */
const withoutHeadings = (records: Cell[][]): Cell[][] => {
  const first = records.findIndex((record) => has(record, 'month'));
  const model = records.find((record) => has(record, 'month') && has(record, 'figure')) ?? [];
  const place = model.findIndex(({ kind }) => kind === 'figure');
  return records.filter((record, index) => {
    const cell = record[place];
    if (index >= first && has(record, 'month') && cell?.kind === 'words' && !has(record, 'figure')) {
      throw new Unreadable(problemTexts.number_unreadable, cell);
    }
    return (
      index >= first || (record.length === model.length && cell?.kind === 'figure' && !/^(20|25)\d\d$/.test(cell.text))
    );
  });
};

const readLabelled = (table: Table, periodMonths: IsoMonth[], read: Read): Result => {
  const records = recordsOf(table);
  const months: PastedMonth[] = [];
  const named = new Set<IsoMonth>();
  const places = new Set<number>();
  let total: DecimalString | null = null;
  for (const record of withoutHeadings(records)) {
    const label = record.find((cell) => cell.kind === 'month');
    const [figure, second] = ofKind(record, 'figure');
    if (!label) {
      if (!figure || has(record, 'summary')) continue;
      total = read(figure);
      if (!sum(months.map(({ quantity }) => quantity)).equals(total)) throw new Unreadable(problems.noMonth, figure);
      continue;
    }
    // A period of a year and a bit holds one month twice.
    const candidates = periodMonths.filter((candidate) => {
      const [year, month] = partsOf(candidate);
      return month === label.month && (label.years.length === 0 || label.years.includes(year));
    });
    const month = candidates.find((candidate) => !named.has(candidate));
    if (candidates.length === 0 && figure) throw new Unreadable(problems.outsidePeriod, label);
    if (!month && figure) throw new Unreadable(problems.repeated, label);
    if (month) named.add(month);
    if (!month || !figure) continue;
    if (!table.loose) places.add(record.indexOf(figure));
    if (second || places.size > 1) throw new Unreadable(problems.severalColumns, label);
    months.push({ month, quantity: read(figure) });
  }
  return { months, total };
};

/** The one row or column of figures, with its blank cells, and without its heading or labelled total. */
const seriesOf = ({ rows }: Table): Cell[] => {
  const firstBare = rows.findIndex((row) => has(row, 'figure') && !has(row, 'words'));
  const heading = rows.slice(0, Math.max(0, firstBare)).map((row) => has(row, 'words') || has(row, 'summary'));
  const body = rows.slice(heading.lastIndexOf(true) + 1);
  const end = body.findIndex(
    (row, index) => has(row, 'summary') && body.slice(0, index).some((above) => has(above, 'figure')),
  );
  const kept = end < 0 ? body : body.slice(0, end);
  const filled = kept.filter((row) => has(row, 'figure'));
  const [first = []] = filled;
  const column = first.findIndex(({ kind }) => kind === 'figure');
  if (filled.length > 1 && filled.some((row) => ofKind(row, 'figure').length > 1 || row[column]?.kind !== 'figure')) {
    throw new Unreadable(problems.severalColumns);
  }
  const cells = ofKind(first, 'figure').length > 1 ? first : kept.map((row) => row[column] ?? BLANK);
  const kinds = cells.map(({ kind }) => kind);
  const [firstFigure, lastFigure] = [kinds.indexOf('figure'), kinds.lastIndexOf('figure')];
  const start =
    kinds
      .slice(0, firstFigure)
      .map((kind) => kind !== 'blank')
      .lastIndexOf(true) + 1;
  const summary = kinds.indexOf('summary', firstFigure);
  return cells.slice(start, summary < 0 ? lastFigure + 1 : summary);
};

/** Whether spaces in one line could be thousands separators, or could hide a blank cell. */
const spacesMislead = (pasted: string, figures: Cell[], monthCount: number): boolean => {
  if (figures.length < 2 || /[\t;]|\S\s*[\r\n]\s*\S/.test(pasted)) return false;
  const groups = figures.filter(
    ({ text }, index) => /^\d{3}\b/.test(text) && /^\d\d?$/.test(figures[index - 1]?.text ?? ''),
  );
  if (groups.length * 2 >= figures.length || figures.some(({ text }) => /^0\d/.test(text))) return true;
  return figures.length < monthCount && (/\S {2,}\S/.test(pasted) || readNumber(pasted).kind === 'value');
};

const readInOrder = (pasted: string, table: Table, openMonths: IsoMonth[], read: Read): Result => {
  let cells = seriesOf(table);
  const figures = ofKind(cells, 'figure');
  if (spacesMislead(pasted, figures, openMonths.length)) throw new Unreadable(problems.spaces);
  if (figures.length === 1 && /,.*,/.test(figures[0]?.text ?? '')) throw new Unreadable(problems.commas, figures[0]);

  const quantities = cells.filter(({ kind }) => kind !== 'blank').map(read);
  const heading = figures[0]?.text ?? '';
  const isYear = /^\d{4}$/.test(heading) && openMonths.some((month) => yearsMeant(heading).includes(partsOf(month)[0]));
  if (isYear && figures.length > openMonths.length && !sum(quantities.slice(0, -1)).equals(quantities.at(-1) ?? '0')) {
    cells = cells.slice(cells.indexOf(figures[0] as Cell) + 1);
    quantities.shift();
  }
  // With only a few figures, a last one that equals their sum is likelier to be chance.
  const [last = '0', ...rest] = [...quantities].reverse();
  const enough = quantities.length > openMonths.length || rest.filter((quantity) => quantity !== '0').length > 2;
  const total = enough && sum(rest).equals(last) ? last : null;
  if (total !== null) cells = cells.slice(0, cells.lastIndexOf(figures.at(-1) as Cell));

  // A figure for every month leaves no doubt, whatever blank rows lie between.
  if (ofKind(cells, 'figure').length === openMonths.length) cells = ofKind(cells, 'figure');
  if (
    figures.length > 0 &&
    cells[0]?.kind === 'blank' &&
    has(table.rows.flat(), 'words') &&
    cells.length !== openMonths.length
  ) {
    throw new Unreadable(problems.blankFirst);
  }
  const months = cells.flatMap((cell, index) => {
    if (cell.kind === 'blank') return [];
    const month = openMonths[index];
    if (!month) throw new Unreadable(problems.tooMany, cell);
    return { month, quantity: read(cell) };
  });
  return { months, total };
};

/** Reads a row or a column of monthly figures, as a spreadsheet copies it. A blank cell leaves its month alone. */
export const readPaste = (pasted: string, { period, unit, startAt, decimalMark }: PasteOptions): PasteReading => {
  if (pasted.length > MAX_CHARACTERS) return { kind: 'refused', reason: problems.tooLong, cell: null };
  const periodMonths = monthsIn(rangeOf(period)).map(({ month }) => month);
  const table = tableOf(
    pasted,
    unit,
    periodMonths.map((month) => partsOf(month)[0]),
  );
  const cells = table.rows.flat();
  // One decimal comma casts doubt on every "1.500" beside it.
  const hasDecimalComma = ofKind(cells, 'figure').some(({ text }) => /,(\d\d?|\d{4,})$|\.\d{3},/.test(text));
  const read: Read = (cell) => {
    const reading = readNumber(cell.text, { decimalMark: hasDecimalComma ? ',' : decimalMark });
    if (reading.kind === 'value') return reading.value;
    throw new Unreadable(reading.kind === 'refused' ? problemTexts[reading.problem] : problems.separators, cell);
  };
  try {
    const result = has(cells, 'month')
      ? readLabelled(table, periodMonths, read)
      : readInOrder(
          pasted,
          table,
          periodMonths.filter((month) => month >= (startAt ?? '')),
          read,
        );
    if (result.months.length === 0) throw new Unreadable(problems.nothing);
    return { kind: 'months', ...result };
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return { kind: 'refused', reason: error.reason, cell: error.cell?.text ?? null };
  }
};

/** Whether text pasted into one month's field holds more than that month. */
export const holdsSeveralCells = (pasted: string): boolean =>
  /\S\s*[\t;\r\n]\s*\S|[\d๐-๙]\S* +\S*[\d๐-๙]/.test(pasted) &&
  !/^\s*\d\d?\s\d{3}([.,]\d+)?\s*$/.test(pasted.replace(/\t/g, ';'));
