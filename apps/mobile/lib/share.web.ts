import { safeFileName } from '@footprint/core/report/fileName';
import type { SharedFile } from './share';

// Safari reads the blob only after the user has agreed to the download.
const KEEP_BLOB_MS = 60_000;

/** A browser downloads the file instead. */
export const shareFile = async ({ name, mime, bytes }: SharedFile): Promise<void> => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mime }));
  link.download = safeFileName(name, mime);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_BLOB_MS);
};
