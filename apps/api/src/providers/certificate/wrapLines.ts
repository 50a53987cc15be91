// Thai has no spaces between words, and pdfkit would break it in the middle of one.
const words = new Intl.Segmenter('th', { granularity: 'word' });
const graphemes = new Intl.Segmenter('th', { granularity: 'grapheme' });

const segmentsOf = (segmenter: Intl.Segmenter, text: string): string[] =>
  [...segmenter.segment(text)].map(({ segment }) => segment);

const ENDS_A_WORD = /^[\s.,;:)\]”’%ๆฯ]/;
const STARTS_A_WORD = /[([“‘]$/;

/** The pieces that stay whole, each with its punctuation and the space after it. */
const unbreakable = (paragraph: string): string[] => {
  const pieces: string[] = [];
  for (const segment of segmentsOf(words, paragraph)) {
    const last = pieces.at(-1);
    if (last && (ENDS_A_WORD.test(segment) || STARTS_A_WORD.test(last))) pieces[pieces.length - 1] += segment;
    else pieces.push(segment);
  }
  return pieces;
};

/** Breaks text between words. A word too long for any line breaks between letters, which keep their marks. */
export const wrapLines = (text: string, width: number, widthOf: (text: string) => number): string[] =>
  text.split(/[\r\n]+/).flatMap((paragraph) => {
    const pieces = unbreakable(paragraph.replace(/\p{Cc}/gu, ' ')).flatMap((piece) =>
      widthOf(piece.trimEnd()) <= width ? piece : segmentsOf(graphemes, piece),
    );
    const lines = [''];
    let used = 0;
    for (const piece of pieces) {
      if (used + widthOf(piece.trimEnd()) > width) {
        lines.push('');
        used = 0;
      }
      lines[lines.length - 1] += piece;
      used += widthOf(piece);
    }
    return lines.map((line) => line.trim());
  });
