import { LIMITS } from '@footprint/core/contract/limits';
import sharp from 'sharp';
import { withPdf } from './pdf';
import type { DocumentFile } from './recognizer';
import { serveJobs } from './workerPool';

export type Defect = 'file_corrupt' | 'file_locked' | 'file_too_many_pixels';

sharp.cache(false);

const imageDefect = async (bytes: Uint8Array): Promise<Defect | null> => {
  // Many cameras write JPEGs that draw warnings yet show perfectly, so only errors count.
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata();
  if (width * height > LIMITS.filePixels) return 'file_too_many_pixels';
  // A header can be sound where the picture is cut short. Shrinking decodes all of it cheaply.
  await image.resize(64, 64, { fit: 'fill' }).raw().toBuffer();
  return null;
};

const pdfDefect = (bytes: Uint8Array): Promise<null> => withPdf(bytes, (pdf) => pdf.getPage(1).then(() => null));

serveJobs(async ({ bytes, mime }: DocumentFile): Promise<{ defect: Defect | null }> => {
  const defect = await (mime === 'application/pdf' ? pdfDefect(bytes) : imageDefect(bytes)).catch(
    (error: Error): Defect => (error.name === 'PasswordException' ? 'file_locked' : 'file_corrupt'),
  );
  return { defect };
});
