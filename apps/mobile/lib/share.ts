import { safeFileName } from '@footprint/core/report/fileName';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** `name` may be any text: it is made safe and given the extension of `mime`. */
export type SharedFile = { name: string; mime: string; bytes: Uint8Array };

/** Opens the share sheet, which takes only local files. The system clears the cache when it needs the room. */
export const shareFile = async ({ name, mime, bytes }: SharedFile): Promise<void> => {
  const file = new File(Paths.cache, safeFileName(name, mime));
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
};
