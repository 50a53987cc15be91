import type * as z from 'zod/mini';
import type { Storage } from '../../lib/storage';

/** Part of every key. A release that changes a stored schema raises it and carries the older rows over. */
const FORMAT_VERSION = 1;

export type Row = [name: string, text: string];

/** What a row holds, or undefined if it is missing or damaged. */
export const parseRow = <T>(schema: z.ZodMiniType<T>, text: string | null | undefined): T | undefined => {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
};

/** One user's rows. Operations run in the order in which they were asked for. */
export class Disk {
  /** Names rows that can be fetched again and may go, the least missed first. None when nothing is left. */
  expendable: (writing: Row[]) => string[] = () => [];

  private readonly prefix: string;
  private last: Promise<unknown> = Promise.resolve();
  private erased = false;

  constructor(
    private readonly storage: Storage,
    userId: string,
  ) {
    this.prefix = `v${FORMAT_VERSION}/${userId}/`;
  }

  read(startingWith: string): Promise<Map<string, string>> {
    return this.inTurn(async () => {
      const rows = await this.storage.multiGet(await this.keys(startingWith));
      return new Map(rows.map(([key, text]) => [key.slice(this.prefix.length), text ?? '']));
    });
  }

  /** Writes `rows` and only then removes `obsolete`. Resolves to false if the disk refused, even with room made. */
  write(rows: Row[], obsolete: string[] = []): Promise<boolean> {
    return this.inTurn(async () => {
      if (this.erased) return false;
      for (;;) {
        try {
          if (rows.length > 0) await this.storage.multiSet(rows.map(([name, text]) => [this.prefix + name, text]));
          await this.remove(obsolete);
          return true;
        } catch {
          // No platform tells a full disk from another failure.
          const names = this.expendable(rows);
          if (names.length === 0) return false;
          await this.remove(names);
        }
      }
    }).catch(() => false);
  }

  erase(): Promise<void> {
    this.erased = true;
    return this.inTurn(async () => {
      const keys = await this.keys('');
      if (keys.length > 0) await this.storage.multiRemove(keys);
    });
  }

  /** Resolves once everything asked for so far is done. */
  idle(): Promise<void> {
    return this.inTurn(async () => {});
  }

  private async keys(startingWith: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix + startingWith));
  }

  private async remove(names: string[]): Promise<void> {
    if (names.length > 0) await this.storage.multiRemove(names.map((name) => this.prefix + name));
  }

  private inTurn<T>(operation: () => Promise<T>): Promise<T> {
    const result = this.last.then(operation);
    this.last = result.catch(() => {});
    return result;
  }
}
