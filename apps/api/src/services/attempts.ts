import { sql } from 'kysely';
import { instantIn, now } from '../clock';
import type { Backend } from './backend';
import { sha256 } from './secrets';

// Counts live in the database, so that a limit holds across processes and restarts. Keys name people, so are hashed.

export const countAttempt = (
  { db }: Backend,
  key: string,
  windowMs: number,
): Promise<{ hits: number; resetAt: string }> => {
  const resetAt = instantIn(windowMs);
  const lapsed = sql`attempts."resetAt" <= ${now()}`;
  return db
    .insertInto('attempts')
    .values({ key: sha256(key), hits: 1, resetAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        hits: sql`case when ${lapsed} then 1 else attempts.hits + 1 end`,
        resetAt: sql`case when ${lapsed} then ${resetAt} else attempts."resetAt" end`,
      }),
    )
    .returning(['hits', 'resetAt'])
    .executeTakeFirstOrThrow();
};

export const uncountAttempt = async ({ db }: Backend, key: string): Promise<void> => {
  await db
    .updateTable('attempts')
    .set({ hits: sql`hits - 1` })
    .where('key', '=', sha256(key))
    .where('hits', '>', 0)
    .execute();
};

export const forgetAttempts = async ({ db }: Backend, key: string): Promise<void> => {
  await db.deleteFrom('attempts').where('key', '=', sha256(key)).execute();
};
