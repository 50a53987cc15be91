import { del, delMany, get, keys, set } from 'idb-keyval';
import type { DocumentFile, FileKey } from './files';

// IndexedDB, because localStorage holds about 5 MB in all and a blob: address ends with its page.
const prefixOf = (userId: string): string => `uploads/${userId}/`;
const nameOf = ({ userId, id }: FileKey): string => prefixOf(userId) + id;

const blobOf = (bytes: Uint8Array, type: string): Blob => new Blob([bytes.slice()], { type });

export const bytesAt = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const keepFile = (key: FileKey, bytes: Uint8Array): Promise<void> => set(nameOf(key), bytes);

export const keptBytes = (key: FileKey): Promise<Uint8Array | undefined> => get(nameOf(key));

export const formPartOf = async (key: FileKey, mime: string): Promise<Blob | undefined> => {
  const bytes = await keptBytes(key);
  return bytes && blobOf(bytes, mime);
};

export const dropFile = (key: FileKey): Promise<void> => del(nameOf(key));

export const dropFilesOf = async (userId: string): Promise<void> =>
  delMany((await keys<string>()).filter((name) => name.startsWith(prefixOf(userId))));

export const displayUri = ({ bytes, mime }: DocumentFile): string => URL.createObjectURL(blobOf(bytes, mime));

export const releaseUri = (uri: string): void => URL.revokeObjectURL(uri);
