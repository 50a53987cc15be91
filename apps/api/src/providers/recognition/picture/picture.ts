import sharp, { type Sharp } from 'sharp';

/** One byte of grey for each pixel, row by row. */
export type Picture = { data: Buffer; width: number; height: number };

export const LONG_SIDE_PX = 2400;
/** Darker than this, once the paper is white, is ink. */
export const INK = 170;

sharp.cache(false);

export const imageOf = ({ data, width, height }: Picture): Sharp =>
  sharp(data, { raw: { width, height, channels: 1 } });

export const pictureOf = async (image: Sharp): Promise<Picture> => {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
};
