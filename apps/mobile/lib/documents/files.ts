import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '../ids';

export type DocumentFile = { name: string; mime: string; bytes: Uint8Array };

/** Names a file that waits for the server. */
export type FileKey = { userId: string; id: string };

// The picker and the camera write to the cache, which the system may clear at any time.
const folderOf = (userId: string): Directory => new Directory(Paths.document, 'uploads', userId);
const fileOf = ({ userId, id }: FileKey): File => new File(folderOf(userId), id);

export const bytesAt = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

export const keepFile = async (key: FileKey, bytes: Uint8Array): Promise<void> => {
  const file = fileOf(key);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
};

export const keptBytes = async (key: FileKey): Promise<Uint8Array | undefined> => {
  const file = fileOf(key);
  return file.exists ? file.bytes() : undefined;
};

/** React Native's FormData takes a file by its address, and Android refuses a part with no type. */
export const formPartOf = async (key: FileKey, mime: string): Promise<Blob | undefined> => {
  const file = fileOf(key);
  return file.exists ? ({ uri: file.uri, name: key.id, type: mime } as unknown as Blob) : undefined;
};

export const dropFile = async (key: FileKey): Promise<void> => {
  const file = fileOf(key);
  if (file.exists) file.delete();
};

export const dropFilesOf = async (userId: string): Promise<void> => {
  const folder = folderOf(userId);
  if (folder.exists) folder.delete();
};

/** An address at which `Image` can show these bytes, until it is released. */
export const displayUri = ({ bytes }: DocumentFile): string => {
  const file = new File(Paths.cache, `shown-${newId()}.jpg`);
  file.create();
  file.write(bytes);
  return file.uri;
};

/** Deletes a working copy, so that no bill lingers in the cache after signing out. */
export const releaseUri = (uri: string): void => {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
};
