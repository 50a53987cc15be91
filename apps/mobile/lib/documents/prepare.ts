import { LIMITS } from '@footprint/core/contract/limits';
import { PDF_MIME } from '@footprint/core/report/fileName';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { RequestError } from '../requestError';
import { bytesAt, releaseUri, type DocumentFile } from './files';

/** A file as the picker or the camera leaves it. */
export type Picked = { uri: string; name: string; size?: number };

/** Recognition reads no more pixels than this, and small print survives it. */
const LONG_SIDE_PX = 2400;
const JPEG_QUALITY = 0.75;
/** Compressing a picture this small would only blur it. */
const SMALL_BYTES = 400_000;
/** A photo may be over the upload limit until it is compressed. One larger than this is not even opened. */
const LARGEST_ORIGINAL_BYTES = 4 * LIMITS.fileBytes;
const HEIF_MIME = 'image/heif';

const SIGNATURES: Record<string, RegExp> = {
  [PDF_MIME]: /^%PDF/,
  'image/jpeg': /^\xFF\xD8\xFF/,
  'image/png': /^\x89PNG/,
  'image/webp': /^RIFF.{4}WEBP/s,
  [HEIF_MIME]: /^.{4}ftyp(hei|mif|avi)/s,
};

const mimeOf = (bytes: Uint8Array): string | undefined => {
  const start = String.fromCharCode(...bytes.subarray(0, 12));
  return Object.keys(SIGNATURES).find((mime) => SIGNATURES[mime]?.test(start));
};

/** Null if the user cancels. */
export const pickFile = async (): Promise<Picked | null> =>
  (await getDocumentAsync({ type: ['image/*', PDF_MIME], base64: false })).assets?.[0] ?? null;

/** Decoding applies the EXIF turn, so the result is upright without it. */
const compressed = async (uri: string, original: DocumentFile): Promise<DocumentFile> => {
  const context = ImageManipulator.manipulate(uri);
  const whole = await context.renderAsync();
  const scale = Math.min(1, LONG_SIDE_PX / Math.max(whole.width, whole.height));
  const [width, height] = [whole.width, whole.height].map((side) => Math.ceil(side * scale)) as [number, number];
  whole.release();
  try {
    if (scale === 1 && original.bytes.length <= SMALL_BYTES && original.mime !== HEIF_MIME) return original;
    if (scale < 1) context.resize({ width, height });
    // JPEG has no transparency, and a browser would fill it with black. Only browsers have `extent`.
    context.extent?.({ width, height, backgroundColor: 'white' });
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return { ...original, mime: 'image/jpeg', bytes: await bytesAt(saved.uri).finally(() => releaseUri(saved.uri)) };
  } finally {
    context.release();
  }
};

/** Judges a file by its content and compresses a picture, with no network. The server looks closer. */
export const prepareFile = async ({ uri, name, size = 0 }: Picked): Promise<DocumentFile> => {
  if (size > LARGEST_ORIGINAL_BYTES) throw new RequestError('file_too_large');
  const bytes = await bytesAt(uri);
  const mime = mimeOf(bytes);
  if (!mime) throw new RequestError(bytes.length === 0 ? 'file_empty' : 'file_type');
  const original = { name: [...name].slice(0, LIMITS.labelCharacters).join(''), mime, bytes };
  const unopenable = (): never => {
    throw new RequestError(mime === HEIF_MIME ? 'file_type' : 'file_corrupt');
  };
  const file = mime === PDF_MIME ? original : await compressed(uri, original).catch(unopenable);
  if (file.bytes.length > LIMITS.fileBytes) throw new RequestError('file_too_large');
  return file;
};
