import { blotsIn, erase, lettersAmong, type Blot } from './blots';
import { smallPrintIn } from './clutter';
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
  const { letters, letterPx } = lettersAmong(blots);
  if (!letterPx) return null;
  for (const blot of blots) {
    const { pixels, width, height } = blot;
    const [long, short] = [Math.max(width, height), Math.min(width, height)];
    const isStroke = long > 1.7 * letterPx && short < 0.3 * letterPx;
    const isPatch = short > 1.3 * letterPx && pixels.length > 0.6 * short * long;
    if (height > 3.5 * letterPx || isStroke || isPatch) erase(page, blot);
  }
  for (const blot of smallPrintIn(blots, letters, letterPx)) erase(page, blot);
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
