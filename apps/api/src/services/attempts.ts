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

const uncounting = new Set<Promise<unknown>>();

export const uncountAttempt = async ({ db }: Backend, key: string): Promise<void> => {
  const write = db
    .updateTable('attempts')
    .set({ hits: sql`hits - 1` })
    .where('key', '=', sha256(key))
    .where('hits', '>', 0)
    .execute();
  uncounting.add(write);
  await write.finally(() => uncounting.delete(write));
};

/** A success is uncounted after its reply has gone, so the database must stay open a little longer than the port. */
export const attemptsSettled = (): Promise<unknown> => Promise.allSettled(uncounting);

export const forgetAttempts = async ({ db }: Backend, key: string): Promise<void> => {
  await db.deleteFrom('attempts').where('key', '=', sha256(key)).execute();
};
