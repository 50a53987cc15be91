import { sql } from 'kysely';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { startApi, withDatabase } from './server';

type Api = Awaited<ReturnType<typeof startApi>>;

/** One server for the whole test file. Its fields are there once the tests run. */
export const useApi = (...options: Parameters<typeof startApi>) => {
  const api = {} as Api;
  beforeAll(async () => void Object.assign(api, await startApi(...options)));
  afterAll(() => api.stop());
  return api;
};

export const filesUnder = async (folder: string) => {
  const items = await readdir(folder, { recursive: true, withFileTypes: true }).catch(() => []);
  return items
    .filter((item) => item.isFile())
    .map((item) => join(item.parentPath, item.name))
    .sort();
};

/** Every row and stored file as text, but for the counts of attempts. */
export const everythingStored = (env: Record<string, string>) =>
  withDatabase(env, async (db) => {
    const lines = await filesUnder(join(env.DATA_DIR, 'files'));
    for (const { name } of await db.introspection.getTables()) {
      const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
      if (name !== 'attempts') lines.push(...rows.map((row) => `${name} ${JSON.stringify(row)}`));
    }
    return lines.sort().join('\n');
  });

export const tokenIn = (mail: string) => /#token=([\w-]+)/.exec(mail)![1];

export const latestMail = async (env: Record<string, string>) =>
  readFile((await filesUnder(join(env.DATA_DIR, 'outbox'))).pop()!, 'utf8');

export const times = <T>(count: number, make: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** How often each value occurs. */
export const tally = (values: string[]) =>
  Object.fromEntries([...new Set(values)].map((value) => [value, values.filter((other) => other === value).length]));

export const PAST = '2020-01-01T00:00:00.000Z';
