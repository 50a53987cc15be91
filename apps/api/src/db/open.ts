import { Kysely, Migrator } from 'kysely';
import { join } from 'node:path';
import type { Settings } from '../settings';
import * as firstRelease from './migrations/001-first-release';
import type { Db } from './tables';

const MIGRATIONS = { '001-first-release': firstRelease };

/** Connects and migrates. Only the engine in use is loaded. */
export const openDatabase = async ({
  DATABASE_URL,
  DATA_DIR,
}: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>): Promise<Db> => {
  const dialect = DATABASE_URL
    ? (await import('./postgres')).postgresDialect(DATABASE_URL)
    : (await import('./sqlite')).sqliteDialect(join(DATA_DIR, 'footprint.db'));
  const db: Db = new Kysely({ dialect });
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error) throw error;
  return db;
};
