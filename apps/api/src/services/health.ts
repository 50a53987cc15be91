import { sql } from 'kysely';
import type { Backend } from './backend';

export const requireDatabase = async ({ db }: Backend): Promise<void> => {
  await sql`select 1`.execute(db);
};
