/**
 * Drops what recognition gets wrong most often in Thai: spaces and the marks above and below the line, which older
 * PDFs store as private-use characters.
 */
const fold = (text: string): string =>
  text
    .toLowerCase()
    .replaceAll('ำ', 'า')
    .replace(/[\p{M}\uF700-\uF71A\s.]/gu, '');

/** Whether some part of `text` is within `slips` edits of `phrase` (Sellers' algorithm). */
const nearlyHolds = (text: string, phrase: string, slips: number): boolean => {
  let costs = Array.from({ length: phrase.length + 1 }, (_, index) => index);
  for (const letter of text) {
    const previous = costs;
    let cost = 0;
    costs = previous.map((inserted, index) => {
      const replaced = (previous[index - 1] ?? 0) + (phrase[index - 1] === letter ? 0 : 1);
      return (cost = index === 0 ? 0 : Math.min(replaced, inserted + 1, cost + 1));
    });
    if (cost <= slips) return true;
  }
  return false;
};

export type Matcher = (text: string) => boolean;

/** Matches text that holds one of the Thai phrases, a long one with a slip or two, or that fits `pattern`. */
export const phrases = (thai: string, pattern?: RegExp): Matcher => {
  const folded = thai.split(' ').map(fold);
  return (text) => {
    const plain = fold(text);
    const holds = (phrase: string): boolean =>
      phrase.length < 7 ? plain.includes(phrase) : nearlyHolds(plain, phrase, phrase.length < 12 ? 1 : 2);
    return pattern?.test(text) || folded.some(holds);
  };
};
