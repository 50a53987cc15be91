import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export type StoredFile = { name: string; mime: string; bytes: Buffer };

/** Keys are paths with `/`, made by the server from its own ids and never from a user's text. */
export type FileStore = {
  /** Resolves once the file is on the disk. A reader sees all of it or none. */
  write: (key: string, bytes: Buffer) => Promise<void>;
  read: (key: string) => Promise<Buffer>;
  /** Removes a file, or everything under a prefix. */
  remove: (key: string) => Promise<void>;
};

export const folderStore = (folder: string): FileStore => ({
  write: async (key, bytes) => {
    const file = join(folder, key);
    const partial = `${file}.${randomUUID()}.partial`;
    await mkdir(dirname(file), { recursive: true, mode: 0o700 });
    await writeFile(partial, bytes, { flush: true, mode: 0o600 });
    await rename(partial, file);
  },
  read: (key) => readFile(join(folder, key)),
  remove: (key) => rm(join(folder, key), { recursive: true, force: true }),
});
