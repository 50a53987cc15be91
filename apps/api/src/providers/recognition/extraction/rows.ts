/** A run of text and where it lies, in any unit of length. `confidence` is from 0 to 100. */
export type Word = { text: string; left: number; right: number; middle: number; height: number; confidence: number };

/** The confidence of a PDF's own text, which recognition never reaches. */
export const CERTAIN = 100;

/** Words with no wide gap between them: a label, a value or a whole sentence. */
export type Cell = { text: string; left: number; right: number; confidence: number };
export type Row = Cell[];

/** Joins the words of one line, given in reading order. */
export const cellsOf = (words: Word[]): Row => {
  const height = words.map((word) => word.height).sort((a, b) => a - b)[words.length >> 1] ?? 0;
  const cells: Cell[] = [];
  for (const { text, left, right, confidence } of words) {
    const last = cells.at(-1);
    // Only a doubt about digits matters: labels are matched loosely.
    const sureness = /\d/.test(text) ? confidence : CERTAIN;
    if (!last || left - last.right > 1.1 * height) {
      cells.push({ text: text.trim(), left, right, confidence: sureness });
    } else {
      last.text += (left - last.right > 0.2 * height && !text.startsWith(' ') ? ' ' : '') + text;
      last.right = Math.max(last.right, right);
      last.confidence = Math.min(last.confidence, sureness);
    }
  }
  return cells;
};

/** Sorts scattered words into lines, top to bottom. */
export const rowsOf = (words: Word[]): Row[] => {
  const lines: [Word, ...Word[]][] = [];
  for (const word of words.toSorted((a, b) => a.middle - b.middle)) {
    const line = lines.at(-1);
    if (line && word.middle - line[0].middle < 0.55 * Math.max(word.height, line[0].height)) line.push(word);
    else lines.push([word]);
  }
  return lines.map((line) => cellsOf(line.sort((a, b) => a.left - b.left)));
};

export const textOf = (rows: Row[]): string => rows.map((row) => row.map((cell) => cell.text).join('  ')).join('\n');
