import type { Blot } from './blots';
import type { Picture } from './picture';

// Tesseract's time grows with the ink on the page, and a patterned desk or a page of terms can use up a scan's limit.

const TILE_PX = 40;
/** Even bold print leaves more of a tile white than this. */
const BUSY_SHARE = 0.4;

/** Whitens a patterned surface around the paper: the busy tiles that can be reached from the picture's edge. */
export const eraseSurroundings = ({ data, width, height }: Picture): void => {
  const [columns, rows] = [Math.ceil(width / TILE_PX), Math.ceil(height / TILE_PX)];
  const linesOf = (tile: number): Buffer[] => {
    const [left, top] = [(tile % columns) * TILE_PX, Math.floor(tile / columns) * TILE_PX];
    return Array.from({ length: Math.min(TILE_PX, height - top) }, (_, line) => {
      const start = (top + line) * width;
      return data.subarray(start + left, start + Math.min(width, left + TILE_PX));
    });
  };
  const tiles = Array.from({ length: columns * rows }, (_, tile) => tile);
  const reached = new Set(
    tiles.filter((tile) => tile < columns || tile >= tiles.length - columns || (tile + 1) % columns < 2),
  );
  const busy: Buffer[][] = [];
  for (const tile of reached) {
    const lines = linesOf(tile);
    const pixels = Buffer.concat(lines);
    if (pixels.reduce((marked, pixel) => marked + Number(pixel < 235), 0) < BUSY_SHARE * pixels.length) continue;
    busy.push(lines);
    for (const next of [tile - 1, tile + 1, tile - columns, tile + columns]) if (next in tiles) reached.add(next);
  }
  // A few busy tiles at the edge are the print of a closely cropped bill.
  if (busy.length > tiles.length / 6) for (const line of busy.flat()) line.fill(255);
};

/** About two seconds of reading. */
const MOST_LETTERS = 700;
/** Labels and table cells are shorter than this. */
const SENTENCE_LETTERS = 45;

const middleOf = ({ top, height }: Blot): number => top + height / 2;

/** Splits sorted blots wherever `breaks` holds between a group so far and the next blot. */
const grouped = (blots: Blot[], breaks: (group: [Blot, ...Blot[]], next: Blot) => boolean): [Blot, ...Blot[]][] => {
  const groups: [Blot, ...Blot[]][] = [];
  for (const blot of blots) {
    const group = groups.at(-1);
    if (group && !breaks(group, blot)) group.push(blot);
    else groups.push([blot]);
  }
  return groups;
};

/** On a crowded page, the ink of its longest unbroken lines: terms and notices, where no bill puts its figures. */
export const smallPrintIn = (blots: Blot[], letters: Blot[], letterPx: number): Blot[] => {
  const body = letters.filter(({ height }) => height > 0.7 * letterPx).sort((a, b) => middleOf(a) - middleOf(b));
  const rightOf = (run: Blot[]): number =>
    run.slice(-3).reduce((most, { left, width }) => Math.max(most, left + width), 0);
  const runs = grouped(body, ([first], next) => middleOf(next) - middleOf(first) > letterPx)
    .flatMap((line) =>
      grouped(
        line.sort((a, b) => a.left - b.left),
        (run, next) => next.left - rightOf(run) > 1.5 * letterPx,
      ),
    )
    .sort((a, b) => b.length - a.length);
  let left = body.length;
  return runs.flatMap((run) => {
    if (left <= MOST_LETTERS || run.length < SENTENCE_LETTERS) return [];
    left -= run.length;
    const middle = run.reduce((total, blot) => total + middleOf(blot), 0) / run.length;
    const [from, to] = [run[0].left - letterPx, rightOf(run) + letterPx];
    // Thai stacks two marks above a letter and one below.
    const inLine = (offset: number): boolean => offset > -1.5 * letterPx && offset < letterPx;
    return blots.filter((blot) => blot.left >= from && blot.left <= to && inLine(middleOf(blot) - middle));
  });
};
