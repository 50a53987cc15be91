export const PDF_MIME = 'application/pdf';
export const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const EXTENSIONS: Record<string, string> = { [XLSX_MIME]: 'xlsx', 'image/jpeg': 'jpg' };

// ASCII that a file system or a file URL treats specially, and the invisible marks that can disguise an extension.
const UNSAFE = /[^\w .,()&+\-\u00A1-\uFFFF]|[\u200B-\u200F\u2028-\u202E\u2066-\u2069\uFEFF]/g;

// A name may have 255 bytes, and a Thai letter takes three.
const MAX_STEM_BYTES = 200;

const utf8Bytes = (character: string): number => (character < '\u0080' ? 1 : character.length * 3);

/** A name that any phone or computer accepts, ending in the extension of `mime`, from any text. */
export const safeFileName = (name: string, mime: string): string => {
  const extension = EXTENSIONS[mime] ?? mime.slice(mime.indexOf('/') + 1).replace(/\W.*/, '');
  const words = name
    .replace(/\.(pdf|xlsx|jpe?g|png|webp|hei[cf]|gif|tiff?)$/i, '')
    .replace(UNSAFE, ' ')
    .replace(/ +/g, ' ');
  let bytes = 0;
  const stem = [...words].filter((character) => (bytes += utf8Bytes(character)) <= MAX_STEM_BYTES).join('');
  return `${stem.replace(/^[ .]+|[ .]+$/g, '') || 'document'}.${extension}`;
};
