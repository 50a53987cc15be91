import { INK, type Picture } from './picture';

/** Touching pixels of ink: a letter, a mark or a blemish. */
export type Blot = { pixels: Int32Array; left: number; top: number; width: number; height: number };

export const blotsIn = ({ data, width }: Picture): Blot[] => {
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

/** Takes the blot's pale rim too, which would otherwise stay as a ghost that Tesseract tries to read. */
export const erase = ({ data, width }: Picture, { pixels }: Blot): void => {
  for (const index of pixels) {
    data[index] = 255;
    for (const step of [-1, 1, -2, 2, -width, width, -2 * width, 2 * width]) {
      if ((data[index + step] ?? 0) >= INK) data[index + step] = 255;
    }
  }
};

const SMALLEST_LETTER_PX = 8;
const FEWEST_LETTERS = 6;

/** The blots that could be letters, and the usual height of one. It is undefined where there is no text. */
export const lettersAmong = (blots: Blot[]): { letters: Blot[]; letterPx: number | undefined } => {
  const letters = blots.filter(({ width, height }) => height >= SMALLEST_LETTER_PX && width > height / 3);
  const heights = letters.map(({ height }) => height).sort((a, b) => a - b);
  return { letters, letterPx: letters.length < FEWEST_LETTERS ? undefined : heights[Math.floor(letters.length * 0.6)] };
};
