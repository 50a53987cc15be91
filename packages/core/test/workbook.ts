import { read, utils } from 'xlsx';

/** A workbook of our own, read back: `rows(sheet)` holds the values, and `shown(sheet)` what a spreadsheet displays. */
export const readWorkbook = (bytes: Uint8Array) => {
  const book = read(bytes, { cellNF: true });
  const rowsOf = (raw: boolean) => (name: string) =>
    utils.sheet_to_json<(string | number)[]>(book.Sheets[name]!, { header: 1, raw, defval: '' });
  const cells = Object.values(book.Sheets).flatMap((sheet) =>
    Object.entries(sheet).flatMap(([address, cell]) => (address.startsWith('!') ? [] : cell)),
  );
  return { names: book.SheetNames, rows: rowsOf(true), shown: rowsOf(false), cells };
};

export const rowNamed = <T>(rows: T[][], label: string) => rows.find(([first]) => first === label)!;

/** The rows after the one that starts with `heading`, up to the one that starts with `total`. */
export const rowsBetween = <T>(rows: T[][], heading: string, total: string) => {
  const below = rows.slice(rows.findIndex(([first]) => first === heading) + 1);
  return below.slice(
    0,
    below.findIndex(([first]) => first === total),
  );
};
