import { join } from 'node:path';
import type { Db } from '../db/tables';
import { folderStore, type FileStore } from '../providers/files';
import type { Settings } from '../settings';
import { DraftTotals } from './draftTotals';

export type Providers = { files: FileStore };

/** What every service works with. */
export type Backend = Providers & { db: Db; settings: Settings & { PUBLIC_URL: string }; draftTotals: DraftTotals };

export const createBackend = (db: Db, settings: Backend['settings'], providers?: Partial<Providers>): Backend => ({
  db,
  settings,
  draftTotals: new DraftTotals(),
  files: folderStore(join(settings.DATA_DIR, 'files')),
  ...providers,
});
