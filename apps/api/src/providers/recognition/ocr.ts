import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Tesseract from 'tesseract.js';
import { cellsOf, rowsOf, type Row, type Word } from './extraction/rows';
import { imageOf } from './picture/picture';
import type { Print } from './picture/print';

const MOST_ENLARGED = 2;
const LANGUAGES = ['tha', 'eng'];
const { resolve } = createRequire(import.meta.url);

/** Tesseract wants all languages in one folder, and downloads them if it is given none. */
const startEngine = async (): Promise<Tesseract.Worker> => {
  const langPath = await mkdtemp(join(tmpdir(), 'footprint-ocr-'));
  try {
    for (const language of LANGUAGES) {
      const file = `${language}.traineddata.gz`;
      await copyFile(resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${file}`), join(langPath, file));
    }
    return await Tesseract.createWorker(LANGUAGES, Tesseract.OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  } finally {
    await rm(langPath, { recursive: true });
  }
};

let engine: Promise<Tesseract.Worker> | undefined;

/** `lines` keeps a label and its value together. `scattered` copes better with a cluttered photo. */
export type Pass = { layout: 'lines' | 'scattered'; letterPx: number };

/** Thai comes in fragments, so the line's own text says where its spaces are. */
const wordsOf = ({ words, text, bbox, rowAttributes }: Tesseract.Line): Word[] => {
  let position = 0;
  return words.map((word) => {
    const start = text.indexOf(word.text, position);
    const spaced = start > position;
    position = start + word.text.length;
    return {
      text: spaced ? ` ${word.text}` : word.text,
      left: word.bbox.x0,
      right: word.bbox.x1,
      middle: (bbox.y0 + bbox.y1) / 2,
      height: rowAttributes.rowHeight,
      confidence: word.confidence,
    };
  });
};

/** `confidence` is the page's mean, from 0 to 100. */
export const recognize = async (
  { picture, letterPx }: Print,
  pass: Pass,
): Promise<{ rows: Row[]; confidence: number }> => {
  const [worker, png] = await Promise.all([
    (engine ??= startEngine()),
    imageOf(picture)
      .resize(Math.ceil(picture.width * Math.min(MOST_ENLARGED, pass.letterPx / letterPx)))
      .greyscale()
      .png({ compressionLevel: 1 })
      .toBuffer(),
  ]);
  await worker.setParameters({
    tessedit_pageseg_mode: pass.layout === 'lines' ? Tesseract.PSM.SINGLE_BLOCK : Tesseract.PSM.SPARSE_TEXT,
    preserve_interword_spaces: '1',
    user_defined_dpi: '300',
    tessedit_do_invert: '0',
    debug_file: '/dev/null',
  });
  const { data } = await worker.recognize(png, {}, { blocks: true, text: false });
  const lines = (data.blocks ?? []).flatMap((block) =>
    block.paragraphs.flatMap((paragraph) => paragraph.lines.map(wordsOf)),
  );
  return { rows: pass.layout === 'lines' ? lines.map(cellsOf) : rowsOf(lines.flat()), confidence: data.confidence };
};
