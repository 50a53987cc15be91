import { imageOf, INK, LONG_SIDE_PX, pictureOf, type Picture } from './picture';

/** Whitens table rules and the paper's edge, which Tesseract takes for letters or lets spoil a line. */
const eraseRules = ({ data, width, height }: Picture, shortestPx: number): void => {
  const original = Buffer.from(data);
  const sweep = (lines: number, length: number, across: number, along: number): void => {
    for (let line = 1; line < lines - 1; line++) {
      for (let step = 0, run = 0; step <= length; step++) {
        const index = line * across + step * along;
        if (step < length && (original[index] as number) < INK + 30) run++;
        else {
          for (let back = run >= shortestPx ? run : 0; back > 0; back--) {
            const at = index - back * along;
            data[at - across] = data[at] = data[at + across] = 255;
          }
          run = 0;
        }
      }
    }
  };
  sweep(height, width, width, 1);
  sweep(width, height, 1, width);
};

/** Touching pixels of ink: a letter, a mark or a blemish. */
type Blot = { pixels: Int32Array; left: number; top: number; width: number; height: number };

const blotsIn = ({ data, width }: Picture): Blot[] => {
  const seen = new Uint8Array(data.length);
  const queue = new Int32Array(data.length);
  const blots: Blot[] = [];
  let end = 0;
  const visit = (index: number): void => {
    if (seen[index] !== 0 || (data[index] as number) >= INK) return;
    seen[index] = 1;
    queue[end++] = index;
  };
  for (let seed = 0; seed < data.length; seed++) {
    const start = end;
    visit(seed);
    if (end === start) continue;
    const top = (seed / width) | 0;
    let [left, right, bottom] = [width, 0, top];
    for (let next = start; next < end; next++) {
      const index = queue[next] as number;
      left = Math.min(left, index % width);
      right = Math.max(right, index % width);
      bottom = Math.max(bottom, (index / width) | 0);
      visit(index - 1);
      visit(index + 1);
      visit(index - width);
      visit(index + width);
    }
    blots.push({ pixels: queue.subarray(start, end), left, top, width: right - left + 1, height: bottom - top + 1 });
  }
  return blots;
};

const SMALLEST_LETTER_PX = 8;
const FEWEST_LETTERS = 6;
const MOST_COMPARED = 1500;

/** A letter's nearest neighbour is the next in its line, so on a page that lies sideways it is above or below. */
const runsDownwards = (letters: Blot[]): boolean => {
  const centres = letters
    .slice(0, MOST_COMPARED)
    .map((blot) => ({ x: blot.left + blot.width / 2, y: blot.top + blot.height / 2 }));
  const downwards = centres.filter((centre) => {
    let nearest = { across: Infinity, down: Infinity };
    for (const other of centres) {
      const [across, down] = [Math.abs(other.x - centre.x), Math.abs(other.y - centre.y)];
      if (other !== centre && across + down < nearest.across + nearest.down) nearest = { across, down };
    }
    return nearest.down > nearest.across;
  });
  return downwards.length > 0.6 * centres.length;
};

/** The printed part of a page, and the height of its usual letter. */
export type Print = { picture: Picture; letterPx: number; sideways: boolean };

/** Erases what is not text from a level page, and crops to the rest. Null when nothing looks like text. */
export const isolatePrint = async (page: Picture): Promise<Print | null> => {
  eraseRules(page, LONG_SIDE_PX / 32);
  const blots = blotsIn(page);
  const letters = blots.filter(({ width, height }) => height >= SMALLEST_LETTER_PX && width > height / 3);
  const letterPx = letters.map(({ height }) => height).sort((a, b) => a - b)[Math.floor(letters.length * 0.6)];
  if (!letterPx || letters.length < FEWEST_LETTERS) return null;
  for (const { pixels, width, height } of blots) {
    const [long, short] = [Math.max(width, height), Math.min(width, height)];
    const isStroke = long > 1.7 * letterPx && short < 0.3 * letterPx;
    const isPatch = short > 1.3 * letterPx && pixels.length > 0.6 * short * long;
    if (height > 3.5 * letterPx || isStroke || isPatch) for (const index of pixels) page.data[index] = 255;
  }
  const span = (low: (blot: Blot) => number, high: (blot: Blot) => number, limit: number): [number, number] => {
    const from = Math.max(0, letters.reduce((least, blot) => Math.min(least, low(blot)), limit) - letterPx);
    const to = Math.min(limit, letters.reduce((most, blot) => Math.max(most, high(blot)), 0) + letterPx);
    return [from, to - from];
  };
  const [left, width] = span(
    (blot) => blot.left,
    (blot) => blot.left + blot.width,
    page.width,
  );
  const [top, height] = span(
    (blot) => blot.top,
    (blot) => blot.top + blot.height,
    page.height,
  );
  return {
    picture: await pictureOf(imageOf(page).extract({ left, top, width, height })),
    letterPx,
    sideways: runsDownwards(letters),
  };
};
