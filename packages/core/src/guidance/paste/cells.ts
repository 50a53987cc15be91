import { commonEraYear, readDate, readMonthName } from '../../calculation/dateText';
import { BUDDHIST_ERA_OFFSET } from '../../i18n/months';
import { plainCharacters, readNumber } from '../../calculation/numbers';
import { unitTexts, type UnitId } from '../../i18n/units';

/** A `figure` is whatever stands where a number should, readable or not. A `summary` labels a total or a mean. */
export type Cell = { text: string } & (
  | { kind: 'blank' | 'figure' | 'summary' | 'words' }
  | { kind: 'month'; month: number; /** The years that it could mean, or none if it names no year. */ years: number[] }
);

export const BLANK: Cell = { kind: 'blank', text: '' };

/** A two-digit year may be of either era. */
export const yearsMeant = (digits: string): number[] =>
  digits.length === 4
    ? [commonEraYear(Number(digits))]
    : [2000 + Number(digits), 2500 + Number(digits) - BUDDHIST_ERA_OFFSET];

const monthIn = (text: string): Cell | null => {
  const label = (month: number | undefined, year?: string): Cell | null =>
    month && month <= 12 ? { kind: 'month', text, month, years: year ? yearsMeant(year) : [] } : null;
  const named = /^(?:เดือน ?)?([a-zก-๛][a-zก-๛. ]*?)[ '’/-]*(\d{4}|\d\d)?:?$/i.exec(text);
  if (named?.[1]) return label(readMonthName(named[1]), named[2]);
  const numbered = /^(\d{4})[/-](\d\d?)$/.exec(text) ?? /^(\d\d?)[/-](\d{4})$/.exec(text);
  if (numbered) {
    const [month, year] = numbered.slice(1).sort((a, b) => a.length - b.length);
    return label(Number(month), year);
  }
  const date = /[/a-zก-๛-]|^\d\d?\.\d\d?\.\d{4}$/i.test(text) && readDate(text);
  return date && date.kind === 'value' ? label(Number(date.value.slice(5, 7)), date.value.slice(0, 4)) : null;
};

/** Every way that a sheet writes the chosen unit after a figure. Any other word there makes the figure unreadable. */
const spellingsOf = (unit: UnitId): string[] =>
  [unit, ...Object.values(unitTexts[unit]).flatMap(({ en, th }) => [en, th])]
    .flatMap((name) => name.toLowerCase().split(/ ?[()]/))
    .filter(Boolean);

// A number, however damaged, or what a spreadsheet leaves in place of one.
const MEANT_AS_FIGURE = /^[-+−(฿$~≈]? ?\.?\d|^#|^(n\/?a|nan|-?inf(inity)?)$|^(about|approx|ประมาณ)/i;

const cellOf = (raw: string, spellings: string[]): Cell => {
  const text = plainCharacters(plainCharacters(raw).replace(/^"(.*)"$/, '$1'));
  if (/^[-–—]?$/.test(text)) return BLANK;
  const month = monthIn(text);
  if (month) return month;
  if (/^(grand |sub)?(total|sum|average|mean)\b|^(ยอด|ผล)?รวม|^(ค่า)?เฉลี่ย/i.test(text)) return { kind: 'summary', text };
  const [, figure = text, word = ''] = /^([\d., ]*\d) ?(\D.*)$/.exec(text) ?? [];
  if (spellings.includes(word.toLowerCase())) return { kind: 'figure', text: figure };
  return { kind: MEANT_AS_FIGURE.test(text) ? 'figure' : 'words', text };
};

const splitOn = (line: string, delimiter: string): string[] =>
  line.split(new RegExp(`${delimiter}(?=(?:[^"]*"[^"]*")*[^"]*$)`));

/** With no tabs or semicolons, spaces part the cells, and so does any comma that is not inside a number. */
const splitLoosely = (line: string): string[] =>
  splitOn(plainCharacters(line), ' ')
    .map((token) => token.replace(/,$/, ''))
    .flatMap((token) => {
      const [, label, figure] = /^([^\d,"]+|\d{4}-[\d-]+|\d+\/[\d/]+),(.*)$/.exec(token) ?? [];
      const rest = figure ?? token;
      return [...(label ? [label] : []), ...(readNumber(rest).kind === 'refused' ? splitOn(rest, ',') : [rest])];
    });

/** Spaces also part "Jan 2026". The number is a year only if every month is followed by one of `years`. */
const rejoinYears = (rows: Cell[][], years: number[]): Cell[][] => {
  const isYear = (cell?: Cell): boolean =>
    /^(\d\d){1,2}$/.test(cell?.text ?? '') && yearsMeant(cell?.text ?? '').some((year) => years.includes(year));
  const all = rows.every((row) => row.every((cell, index) => cell.kind !== 'month' || isYear(row[index + 1])));
  if (!all) return rows;
  return rows.map((row) =>
    row.flatMap((cell, index) => {
      if (row[index - 1]?.kind === 'month') return [];
      return cell.kind === 'month' ? (monthIn(`${cell.text} ${row[index + 1]?.text}`) ?? cell) : cell;
    }),
  );
};

export type Table = { rows: Cell[][]; /** Parted by spaces, so a blank cell leaves no trace. */ loose: boolean };

export const tableOf = (pasted: string, unit: UnitId, periodYears: number[]): Table => {
  const spellings = spellingsOf(unit);
  const lines = pasted.split(/\r\n|[\n\r\u2028]/);
  const delimiter = ['\t', ';'].find((candidate) => pasted.includes(candidate));
  const cellsOf = (texts: string[]): Cell[] => texts.map((text) => cellOf(text, spellings));
  if (delimiter) return { rows: lines.map((line) => cellsOf(splitOn(line, delimiter))), loose: false };

  // In a column, "1 500" is one figure.
  const isColumn = lines.filter((line) => /[\d๐-๙]/.test(line)).length > 2;
  const rows = lines.map((line) => {
    if (isColumn && readNumber(line).kind === 'value') return cellsOf([line]);
    const cells = cellsOf(splitLoosely(line));
    return cells.filter(
      ({ text }, index) => cells[index - 1]?.kind !== 'figure' || !spellings.includes(text.toLowerCase()),
    );
  });
  const nearYears = periodYears.flatMap((year) => [year - 1, year, year + 1]);
  return { rows: rejoinYears(rows, nearYears), loose: true };
};
