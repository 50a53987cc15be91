import sharp from 'sharp';
import { renderPage, withPdf } from '../../src/providers/recognition/pdf';

export type Shot = {
  longSidePx?: number;
  skewDegrees?: number;
  /** How much of the light the shadow takes, and how much of the ink has faded: each from 0 to 1. */
  shadow?: number;
  faded?: number;
  shadowDegrees?: number;
  blur?: number;
  desk?: string;
  jpegQuality?: number;
  /** Stored on its side, with the EXIF tag that a phone held upright writes. */
  exifTurned?: boolean;
};

/** A JPEG of a PDF's first page, as if it lay on a desk under a lamp. The frame is 3 by 4. */
export const photograph = async (pdf: Buffer, shot: Shot = {}): Promise<Buffer> => {
  const { longSidePx: height = 1600, skewDegrees = 0, shadow = 0, faded = 0, desk = '#6b5744' } = shot;
  const width = Math.round(height * 0.75);
  const page = await withPdf(pdf, (opened) => renderPage(opened, 1, height));
  const paper = await sharp(page)
    .linear(0.94 - faded, 255 * faded)
    .png({ compressionLevel: 0 })
    .toBuffer();
  const turned = await sharp(paper).rotate(skewDegrees, { background: desk }).png({ compressionLevel: 0 }).toBuffer();
  const margin = Math.round(height * 0.03);
  const shade = `<svg width="${width}" height="${height}">
    <linearGradient id="g" gradientTransform="rotate(${shot.shadowDegrees ?? 30} .5 .5)">
      <stop offset=".35" stop-opacity="0"/><stop offset=".55" stop-opacity="${shadow}"/>
    </linearGradient><rect width="100%" height="100%" fill="url(#g)"/></svg>`;
  const lit = await sharp(turned)
    .resize(width - 2 * margin, height - 2 * margin, { fit: 'contain', background: desk })
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: desk })
    .composite([{ input: Buffer.from(shade) }])
    .png({ compressionLevel: 0 })
    .toBuffer();
  const photo = sharp(lit).blur(Math.max(0.3, shot.blur ?? 0));
  if (shot.exifTurned) photo.rotate(270).withMetadata({ orientation: 6 });
  return photo.jpeg({ quality: shot.jpegQuality ?? 80 }).toBuffer();
};
