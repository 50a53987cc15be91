import sharp from 'sharp';
import { blotsIn, lettersAmong } from './blots';
import { eraseSurroundings } from './clutter';
import { imageOf, LONG_SIDE_PX, pictureOf, type Picture } from './picture';

const EDGE_PX = 5;

/** Measures each pixel against its surroundings, which lifts shadows and makes white-on-colour headings dark. */
const whitenPaper = async (picture: Picture): Promise<Picture> => {
  const { width, height } = picture;
  const small = await pictureOf(
    imageOf(picture).resize(Math.max(16, width >> 2), Math.max(16, height >> 2), { fit: 'fill' }),
  );
  const smooth = await pictureOf(imageOf(small).median(13));
  const paper = (await pictureOf(imageOf(smooth).resize(width, height, { fit: 'fill', kernel: 'linear' }))).data;
  const data = Buffer.alloc(width * height);
  // Where the paper meets the desk, the estimate is a few pixels out and would draw a ragged frame.
  const onEdge = (index: number, step: number): boolean =>
    Math.abs((paper[index - step] ?? 0) - (paper[index + step] ?? 0)) > 0.22 * (paper[index] as number) + 4;
  const counts = new Uint32Array(256);
  for (let index = 0; index < data.length; index++) {
    const [pixel, around] = [picture.data[index] as number, paper[index] as number];
    // The constant keeps the grain of a dark desk from passing for ink.
    const shade = (255 * (Math.min(pixel, around) + 24)) / (Math.max(pixel, around) + 24);
    data[index] = onEdge(index, EDGE_PX) || onEdge(index, EDGE_PX * width) ? 255 : shade;
    counts[shade | 0] = (counts[shade | 0] as number) + 1;
  }
  // Stretches faded print: the darkest 0.3% becomes black.
  let seen = 0;
  const black = Math.min(
    170,
    counts.findIndex((count) => (seen += count) > data.length * 0.003),
  );
  const gain = 255 / (235 - black);
  return pictureOf(imageOf({ data, width, height }).linear(gain, -black * gain));
};

/** Above this, a letter's stem would pass for a rule, and its body for a shadow. */
const LARGEST_LETTER_PX = 40;
const GOOD_LETTER_PX = 26;
const MOST_ENLARGED = 2;

/** Opens a photo or scan the way up that its EXIF says, as dark print on white. */
export const openPicture = async (bytes: Uint8Array): Promise<Picture> => {
  const image = sharp(bytes, { failOn: 'error' }).rotate().flatten({ background: 'white' });
  const { width, height } = await image.metadata();
  const cleanedAt = async (longSidePx: number): Promise<Picture> => {
    const picture = await whitenPaper(await pictureOf(image.clone().resize(longSidePx, longSidePx, { fit: 'inside' })));
    eraseSurroundings(picture);
    return picture;
  };
  const longSidePx = Math.min(LONG_SIDE_PX, MOST_ENLARGED * Math.max(width, height));
  const picture = await cleanedAt(longSidePx);
  const { letterPx = 0 } = lettersAmong(blotsIn(picture));
  return letterPx > LARGEST_LETTER_PX ? cleanedAt(Math.ceil((longSidePx * GOOD_LETTER_PX) / letterPx)) : picture;
};
